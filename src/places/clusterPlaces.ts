import { noop } from 'es-toolkit';
import Supercluster from 'supercluster';
import type { Place } from '../api/schema';
import type { Coordinates, Region } from '../services/map';
import { filterByRegion, scaleRegion } from './placeGeometry';

export const MAX_MARKER_COUNT = 150;

/** Just over the width of a cluster's marker. */
const CLUSTER_RADIUS_POINTS = 48;
const RADIUS_GROWTH_FACTOR = 1.5;
/** Markers just outside the screen are mounted too, so that a short pan reveals no gap. */
const OVERSCAN_FACTOR = 1.2;

export interface PlaceCluster extends Coordinates {
  count: number;
  listPlaces(): Place[];
}

/** `radius` is a fraction of the world's width. */
function groupPlaces(places: Place[], radius: number): (Place | PlaceCluster)[] {
  // One zoom level, because every filter change builds a new index and the map shows only one.
  const index = new Supercluster<Place, Coordinates>({
    minZoom: 0,
    maxZoom: 0,
    extent: 1,
    radius,
    // A cluster keeps the position of its first place. Those lie `radius` apart; centroids do not.
    map: ({ lat, lon }) => ({ lat, lon }),
    reduce: noop,
  }).load(
    places.map(place => ({
      type: 'Feature',
      properties: place,
      geometry: { type: 'Point', coordinates: [place.lon, place.lat] },
    })),
  );
  const features = index.getClusters([-180, -90, 180, 90], 0);
  // One marker is reserved for the selected place.
  if (features.length >= MAX_MARKER_COUNT)
    return groupPlaces(places, radius * RADIUS_GROWTH_FACTOR);

  return features.map(({ properties }) => {
    if (!('cluster' in properties)) return properties;
    return {
      lat: properties.lat,
      lon: properties.lon,
      count: properties.point_count,
      listPlaces: () =>
        index.getLeaves(properties.cluster_id, Infinity).map(leaf => leaf.properties),
    };
  });
}

/** Groups the places in `region` whose pins would overlap on a map `widthPoints` wide. */
export function clusterPlaces(
  places: Place[],
  region: Region,
  widthPoints: number,
): (Place | PlaceCluster)[] {
  const radius = (CLUSTER_RADIUS_POINTS / widthPoints) * (region.lonDelta / 360);
  return groupPlaces(filterByRegion(places, scaleRegion(region, OVERSCAN_FACTOR)), radius);
}
