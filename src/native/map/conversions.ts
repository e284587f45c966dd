import type { LatLng, Region as NativeRegion } from 'react-native-maps';
import type { Coordinates, Region } from '../../services/map';

/** MapKit raises an exception for a region beyond a pole. */
const MAX_LATITUDE_DEGREES = 89;
/** Google Maps wraps a span of 360 degrees around to 0. */
const MAX_LONGITUDE_DELTA_DEGREES = 359;

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

export function convertToNativeRegion(region: Region): NativeRegion {
  const maxLatitudeDelta = 2 * Math.max(0, MAX_LATITUDE_DEGREES - Math.abs(region.lat));
  return {
    ...convertToLatLng(region),
    latitudeDelta: Math.min(region.latDelta, maxLatitudeDelta),
    longitudeDelta: Math.min(region.lonDelta, MAX_LONGITUDE_DELTA_DEGREES),
  };
}

export function convertToRegion(region: NativeRegion): Region {
  return {
    ...convertToCoordinates(region),
    latDelta: region.latitudeDelta,
    // Android reports east minus west, which is negative across the antimeridian.
    lonDelta: region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta,
  };
}
