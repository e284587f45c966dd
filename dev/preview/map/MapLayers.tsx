import { circleMarker, polyline, type Map as LeafletMap } from 'leaflet';
import { useEffect, type ReactElement } from 'react';
import type { MapViewProps } from '../../../src/services/map';
import { mapPalettes } from '../../../src/styles/mapPalette';
import { useTheme } from '../../../src/styles/theme';
import { useDeviceStore } from '../deviceStore';
import { ImageMarker } from './ImageMarker';
import { useBasemap } from './useBasemap';

const USER_LOCATION_STYLE = {
  radius: 8,
  color: '#FFFFFF',
  fillColor: '#0A84FF',
  fillOpacity: 1,
  interactive: false,
};

export function MapLayers({
  map,
  markers,
  route,
  isInteractive,
  showsUserLocation,
  onMarkerPress,
}: MapViewProps & { map: LeafletMap }): ReactElement[] {
  const { colors, scheme } = useTheme();
  const position = useDeviceStore(state => state.position);
  useBasemap(map, mapPalettes[scheme]);

  useEffect(() => {
    if (!route) return undefined;
    const layer = polyline(
      route.map(({ lat, lon }) => [lat, lon]),
      { color: colors.accentText, weight: 2.5, dashArray: [2, 6], interactive: false },
    ).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, route, colors.accentText]);

  useEffect(() => {
    if (!showsUserLocation) return undefined;
    const layer = circleMarker([position.lat, position.lon], USER_LOCATION_STYLE).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, position, showsUserLocation]);

  return markers.map(marker => (
    <ImageMarker
      key={marker.id}
      map={map}
      marker={marker}
      scheme={scheme}
      isInteractive={isInteractive}
      onPress={onMarkerPress}
    />
  ));
}
