import { icon, marker as createMarker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import type { MapMarker } from '../../../src/services/map';
import { getMarkerImageName, getMarkerZIndex } from '../../../src/services/markerImages';
import type { Theme } from '../../../src/styles/theme';

const MARKERS_DIRECTORY = '../../../src/native/map/markers';
const imageUrlsByPath = import.meta.glob<string>('../../../src/native/map/markers/*.png', {
  eager: true,
  import: 'default',
});

/** Leaflet adds a marker's y coordinate to its z-index. */
const Z_INDEX_STEP = 10_000;

function getImageUrl(fileName: string): string {
  const url = imageUrlsByPath[`${MARKERS_DIRECTORY}/${fileName}.png`];
  if (!url) throw new Error(`No marker image has the name "${fileName}"`);
  return url;
}

interface ImageMarkerProps {
  map: LeafletMap;
  marker: MapMarker;
  scheme: Theme['scheme'];
  isInteractive: boolean;
  onPress?(markerId: string): void;
}

export function ImageMarker({
  map,
  marker,
  scheme,
  isInteractive,
  onPress,
}: ImageMarkerProps): null {
  const { lat, lon, appearance, accessibilityLabel } = marker;
  const imageName = getMarkerImageName(appearance, scheme);
  const zIndex = getMarkerZIndex(appearance);
  const reportPress = useEffectEvent(() => onPress?.(marker.id));

  useEffect(() => {
    // Leaflet does not repeat markers across the antimeridian.
    const getNearestCopy = () => ({
      lat,
      lng: lon + 360 * Math.round((map.getCenter().lng - lon) / 360),
    });
    const layer = createMarker(getNearestCopy(), {
      icon: icon({ iconUrl: getImageUrl(imageName), className: 'image-marker' }),
      alt: accessibilityLabel,
      interactive: isInteractive,
      keyboard: isInteractive,
      autoPanOnFocus: false,
      zIndexOffset: zIndex * Z_INDEX_STEP,
    });
    const moveToNearestCopy = () => layer.setLatLng(getNearestCopy());
    layer.on('click', () => reportPress()).addTo(map);
    layer.getElement()?.setAttribute('srcset', `${getImageUrl(`${imageName}@3x`)} 3x`);
    map.on('moveend', moveToNearestCopy);
    return () => {
      map.off('moveend', moveToNearestCopy);
      layer.remove();
    };
  }, [map, lat, lon, imageName, zIndex, accessibilityLabel, isInteractive]);

  return null;
}
