import { t } from 'i18next';
import type { Place, TripStop } from '../../api/schema';
import type { Coordinates, MapMarker } from '../../services/map';

/** A stop that has coordinates, with its number among all the stops of its day. */
export type LocatedStop = TripStop & Coordinates & { number: number };

export function hasCoordinates(stop: TripStop): stop is TripStop & Coordinates {
  return stop.lat !== null && stop.lon !== null;
}

/** False for a text stop and for one with an assistant's unverified coordinates. */
export function hasExactLocation(stop: TripStop): stop is TripStop & Coordinates {
  return hasCoordinates(stop) && !stop.isApproximate;
}

export function describeLocationProblem(stop: TripStop): string | null {
  if (stop.isApproximate) return t('trips.stop.approximate');
  return hasCoordinates(stop) ? null : t('trips.stop.notLocated');
}

export function listLocatedStops(stops: TripStop[]): LocatedStop[] {
  return stops.flatMap((stop, index) =>
    hasCoordinates(stop) ? [{ ...stop, number: index + 1 }] : [],
  );
}

export function createStopMarker({ id, lat, lon, name, number }: LocatedStop): MapMarker {
  return { id, lat, lon, appearance: { kind: 'number', number }, accessibilityLabel: name };
}

/** Also finds a venue that was saved from a video after the stop was added. */
export function findSavedPlace(stop: TripStop, places: Place[] = []): Place | undefined {
  return places.find(
    ({ id, externalRef }) =>
      id === stop.placeId || (externalRef !== null && externalRef === stop.externalRef),
  );
}

/** Sorts the stops that have a time. The others keep their positions. */
export function sortStopsByTime(stops: TripStop[]): TripStop[] {
  const timedStops = stops
    .filter(stop => stop.time)
    .sort((first, second) => String(first.time).localeCompare(String(second.time)));
  return stops.map(stop => (stop.time ? (timedStops.shift() ?? stop) : stop));
}

export function moveStop(stops: TripStop[], stop: TripStop, toIndex: number): TripStop[] {
  const otherStops = stops.filter(({ id }) => id !== stop.id);
  return [...otherStops.slice(0, toIndex), stop, ...otherStops.slice(toIndex)];
}
