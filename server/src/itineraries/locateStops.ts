import { compact, memoize, uniqBy } from 'es-toolkit';
import type { Queryable } from '../db/client.js';
import type { PlaceRow } from '../db/schema/places.js';
import { createNotFoundError } from '../http/errors.js';
import { findPlaceRows } from '../places/findPlaces.js';
import type { StopFields } from '../trips/schemas.js';
import { getMetroScope, resolveArea } from '../venues/areas.js';
import { getDistanceMeters, isInCircle, type Coordinates } from '../venues/geo.js';
import { locateVenue } from '../venues/locate.js';
import { getVenuesByExternalRefs } from '../venues/lookup.js';
import { normalizeName } from '../venues/names.js';
import type { Venue } from '../venues/schemas.js';
import type { ItineraryStop } from './format.js';

type OptionalText = string | null | undefined;

interface DayToLocate {
  stops: ItineraryStop[];
  /** The day's city and the trip's destination. */
  areaNames: OptionalText[];
  /** Free text that may mention the area. It is read if `areaNames` resolves to none. */
  areaHints?: OptionalText[];
}

interface AreaCenter extends Coordinates {
  /** The text that named the area; absent if it was inferred. */
  text?: string;
}

/** Beyond a day trip's range, an assistant's coordinates are swapped or invented. */
const MAX_APPROXIMATE_DISTANCE_METERS = 500_000;
const MAX_AREA_SAMPLE_SIZE = 20;
const MIN_VENUES_TO_INFER_AREA = 2;

const NO_LOCATION = { lat: null, lon: null, externalRef: null, placeId: null };

/** For an itinerary that names no area: where most of its uniquely named venues are. */
async function inferCenter(db: Queryable, days: DayToLocate[]): Promise<Coordinates | undefined> {
  const stops = days.flatMap(day => day.stops);
  const distinctStops = uniqBy(stops, stop => normalizeName(stop.name));
  const venues: Venue[] = [];
  for (const { name, address } of distinctStops.slice(0, MAX_AREA_SAMPLE_SIZE)) {
    const venue = await locateVenue(db, { name, address });
    if (venue) venues.push(venue);
  }
  return venues.find(center => {
    const nearbyCount = venues.filter(venue => isInCircle(venue, getMetroScope(center))).length;
    return nearbyCount >= MIN_VENUES_TO_INFER_AREA && nearbyCount > venues.length / 2;
  });
}

/** Tries the stop's ids, then its name among the user's places, then its name in the index. */
async function findStopLocation(
  db: Queryable,
  stop: ItineraryStop,
  centers: AreaCenter[],
  userId: string,
): Promise<PlaceRow | Venue | undefined> {
  if (stop.placeId) {
    const [place] = await findPlaceRows(db, userId, { ids: [stop.placeId] });
    if (!place) throw createNotFoundError('saved place', stop.placeId);
    return place;
  }
  const [referencedVenue] = await getVenuesByExternalRefs(db, compact([stop.externalRef]));
  if (referencedVenue) return referencedVenue;

  const sameNamePlaces = await findPlaceRows(db, userId, { names: [stop.name] });
  const scopes = centers.map(getMetroScope);
  const nearbyPlaces = sameNamePlaces.filter(
    place => scopes.length === 0 || scopes.some(scope => isInCircle(place, scope)),
  );
  if (nearbyPlaces.length === 1) return nearbyPlaces[0];

  const { name, address } = stop;
  for (const near of centers) {
    const venue = await locateVenue(db, { name, address, area: near.text, near });
    if (venue) return venue;
  }
  return undefined;
}

function getApproximateLocation(stop: ItineraryStop, centers: AreaCenter[]): Partial<StopFields> {
  const { lat, lon } = stop;
  // Assistants write 0 for a coordinate that they do not know.
  if (!lat || !lon) return {};
  const distances = centers.map(center => getDistanceMeters(center, { lat, lon }));
  const isTooFar = centers.length > 0 && Math.min(...distances) > MAX_APPROXIMATE_DISTANCE_METERS;
  return isTooFar ? {} : { lat, lon, isApproximate: true };
}

async function locateStop(
  db: Queryable,
  stop: ItineraryStop,
  centers: AreaCenter[],
  userId: string,
): Promise<StopFields> {
  const { name, time = null, note = '' } = stop;
  const fields = { name, time, note, address: stop.address || null, isApproximate: false };
  const location = await findStopLocation(db, stop, centers, userId);
  if (!location) return { ...fields, ...NO_LOCATION, ...getApproximateLocation(stop, centers) };

  const { lat, lon, externalRef } = location;
  const [place] =
    'id' in location
      ? [location]
      : await findPlaceRows(db, userId, { externalRefs: [location.externalRef] });
  const address = location.address ?? fields.address;
  return { ...fields, address, lat, lon, externalRef, placeId: place?.id ?? null };
}

/** Returns each day's stops, in order. A stop that cannot be located has no coordinates. */
export async function locateStops(
  db: Queryable,
  userId: string,
  days: DayToLocate[],
): Promise<StopFields[][]> {
  const findArea = memoize(async (text: string): Promise<AreaCenter | undefined> => {
    const area = await resolveArea(db, text);
    return area ? { lat: area.lat, lon: area.lon, text } : undefined;
  });
  const findAreas = async (texts: OptionalText[] = []): Promise<AreaCenter[]> =>
    compact(await Promise.all(compact(texts).map(text => findArea(text))));
  const findInferredCenter = memoize(() => inferCenter(db, days));

  const stopsByDay: StopFields[][] = [];
  for (const day of days) {
    const namedAreas = await findAreas(day.areaNames);
    const areas =
      namedAreas.length > 0
        ? namedAreas
        : [...(await findAreas(day.areaHints)), await findInferredCenter()];
    const centers = uniqBy(compact(areas), ({ lat, lon }) => `${lat},${lon}`);
    const stops: StopFields[] = [];
    for (const stop of day.stops) stops.push(await locateStop(db, stop, centers, userId));
    stopsByDay.push(stops);
  }
  return stopsByDay;
}
