import type { MapStyleElement } from 'react-native-maps';
import { mapPalettes } from '../../styles/mapPalette';
import type { Theme } from '../../styles/theme';

/** Applies on Android. Apple Maps has no custom colors and follows the system's color scheme. */
export function createGoogleMapStyle({ scheme, colors }: Theme): MapStyleElement[] {
  const { land, road, water, park } = mapPalettes[scheme];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textMuted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: road }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}
