import { useRef, useState, type RefObject } from 'react';
import { fitRegion } from '../../../geo/regions';
import { selectAroundFirst } from '../../../places/placeGeometry';
import type { Coordinates, MapHandle, Region } from '../../../services/map';

/** A larger region is left as it is, because a margin could push it past the pole. */
const MAX_MARGIN_LAT_DELTA = 20;

export interface MapViewport {
  mapRef: RefObject<MapHandle | null>;
  initialRegion: Region;
  /** The region at the end of the last camera movement. */
  region: Region;
  setRegion(region: Region): void;
  /** Moves the map so that `region` is clear of the controls at its top. */
  showRegion(region: Region): void;
  /** Shows the first of `points` with those in the same city, or the world when there is none. */
  showPoints(points: Coordinates[]): void;
}

function addTopMargin(region: Region, coveredFraction: number): Region {
  if (region.latDelta > MAX_MARGIN_LAT_DELTA) return region;
  const latDelta = region.latDelta / (1 - coveredFraction);
  return { ...region, latDelta, lat: region.lat + (latDelta - region.latDelta) / 2 };
}

/** `coveredFraction` is the part of the map's height that controls cover at its top. */
export function useMapViewport(
  getInitialPoints: () => Coordinates[],
  coveredFraction = 0,
): MapViewport {
  const mapRef = useRef<MapHandle>(null);
  const [initialRegion] = useState(() =>
    addTopMargin(fitRegion(getInitialPoints()), coveredFraction),
  );
  const [region, setRegion] = useState(initialRegion);
  const showRegion = (target: Region): void =>
    mapRef.current?.moveToRegion(addTopMargin(target, coveredFraction));
  return {
    mapRef,
    initialRegion,
    region,
    setRegion,
    showRegion,
    showPoints: points => showRegion(fitRegion(selectAroundFirst(points))),
  };
}
