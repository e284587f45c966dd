import './map.css';
import { map as createMap, type LatLng, type Map as LeafletMap } from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import type { MapViewProps, Region } from '../../../src/services/map';
import { fitRegion, getVisibleRegion } from './camera';
import { MapLayers } from './MapLayers';

const MAP_OPTIONS = {
  attributionControl: false,
  zoomControl: false,
  keyboard: false,
  // The basemap is redrawn on "move", which Leaflet does not emit during a CSS zoom animation.
  zoomAnimation: false,
  trackResize: false,
  zoomSnap: 0,
  wheelPxPerZoomLevel: 120,
  minZoom: 1,
  maxZoom: 19,
};

export function LeafletMapView({ ref, ...props }: MapViewProps): ReactElement {
  const { initialRegion, isInteractive, bottomInset = 0, onRegionChange, onPress, style } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  // A screen in the background has no size, so its region is applied once it is displayed.
  const pendingRegionRef = useRef<Region | null>(initialRegion);
  const [map, setMap] = useState<LeafletMap>();

  useImperativeHandle(ref, () => ({
    moveToRegion(region) {
      if (map?.getContainer().clientHeight) fitRegion(map, region, bottomInset);
      else pendingRegionRef.current = region;
    },
  }));

  const handleResize = useEffectEvent((resizedMap: LeafletMap) => {
    if (!resizedMap.getContainer().clientHeight) return;
    resizedMap.invalidateSize();
    if (pendingRegionRef.current) fitRegion(resizedMap, pendingRegionRef.current, bottomInset);
    pendingRegionRef.current = null;
    setMap(resizedMap);
  });
  const reportRegion = useEffectEvent((movedMap: LeafletMap) =>
    onRegionChange?.(getVisibleRegion(movedMap, bottomInset)),
  );
  const reportPress = useEffectEvent(({ lat, lng }: LatLng) => onPress?.({ lat, lon: lng }));

  useEffect(() => {
    const newMap = createMap(containerRef.current as HTMLDivElement, MAP_OPTIONS);
    newMap.on('moveend', () => reportRegion(newMap));
    newMap.on('click', event => reportPress(event.latlng.wrap()));
    const observer = new ResizeObserver(() => handleResize(newMap));
    observer.observe(newMap.getContainer());
    return () => {
      observer.disconnect();
      newMap.off('moveend').remove();
    };
  }, []);

  return (
    <View style={style} pointerEvents={isInteractive ? 'auto' : 'none'} testID="map">
      <div ref={containerRef} />
      {map && <MapLayers map={map} {...props} />}
    </View>
  );
}
