import { latLngBounds, type Map as LeafletMap } from 'leaflet';
import type { Region } from '../../../src/services/map';

const MOVE_DURATION_SECONDS = 0.3;

/** Fits `region` into the part of the map above `bottomInset`. */
export function fitRegion(
  map: LeafletMap,
  { lat, lon, latDelta, lonDelta }: Region,
  bottomInset: number,
): void {
  const bounds = latLngBounds(
    [lat - latDelta / 2, lon - lonDelta / 2],
    [lat + latDelta / 2, lon + lonDelta / 2],
  );
  map.fitBounds(bounds, { paddingBottomRight: [0, bottomInset], duration: MOVE_DURATION_SECONDS });
}

/** The region above `bottomInset`, which is also what MapKit and Google Maps report. */
export function getVisibleRegion(map: LeafletMap, bottomInset: number): Region {
  const bounds = latLngBounds(
    map.containerPointToLatLng([0, 0]),
    map.containerPointToLatLng(map.getSize().subtract([0, bottomInset])),
  );
  const center = bounds.getCenter().wrap();
  return {
    lat: center.lat,
    lon: center.lng,
    latDelta: bounds.getNorth() - bounds.getSouth(),
    lonDelta: bounds.getEast() - bounds.getWest(),
  };
}
