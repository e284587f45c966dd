import { compact, memoize, uniqBy } from 'es-toolkit';
import type { Queryable } from '../db/client.js';
import { createNotFoundError } from '../http/errors.js';
import { listPlaces } from '../places/readPlaces.js';
import type { Place } from '../places/schemas.js';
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

interface SavedPlace extends Place {
  normalizedName: string;
}

/** Beyond a day trip's range, an assistant's coordinates are swapped or invented. */
const MAX_APPROXIMATE_DISTANCE_METERS = 500_000;
const MAX_AREA_SAMPLE_SIZE = 20;
const MIN_VENUES_TO_INFER_AREA = 2;

const NO_LOCATION = {
  lat: null,
  lon: null,
  isApproximate: false,
  externalRef: null,
  placeId: null,
};

/** For an itinerary that names no area: where most of its uniquely named venues are. */
async function inferCenter(
  db: Queryable,
  stops: ItineraryStop[],
): Promise<Coordinates | undefined> {
  const venues: Venue[] = [];
  for (const { name, address } of uniqBy(stops, stop => normalizeName(stop.name)).slice(
    0,
    MAX_AREA_SAMPLE_SIZE,
  )) {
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
  savedPlaces: SavedPlace[],
): Promise<Place | Venue | undefined> {
  if (stop.placeId) {
    const place = savedPlaces.find(({ id }) => id === stop.placeId);
    if (!place) throw createNotFoundError('saved place', stop.placeId);
    return place;
  }
  const [referencedVenue] = await getVenuesByExternalRefs(
    db,
    stop.externalRef ? [stop.externalRef] : [],
  );
  if (referencedVenue) return referencedVenue;

  const normalizedName = normalizeName(stop.name);
  const namesakes = savedPlaces
    .filter(place => place.normalizedName === normalizedName)
    .filter(
      place =>
        centers.length === 0 || centers.some(center => isInCircle(place, getMetroScope(center))),
    );
  if (namesakes.length === 1) return namesakes[0];

  for (const near of centers) {
    const venue = await locateVenue(db, {
      name: stop.name,
      address: stop.address,
      area: near.text,
      near,
    });
    if (venue) return venue;
  }
  return undefined;
}

function getApproximateLocation(
  { lat, lon }: ItineraryStop,
  centers: AreaCenter[],
): Partial<StopFields> {
  // Assistants write 0 for a coordinate that they do not know.
  if (!lat || !lon) return {};
  const isPlausible =
    centers.length === 0 ||
    centers.some(
      center => getDistanceMeters(center, { lat, lon }) <= MAX_APPROXIMATE_DISTANCE_METERS,
    );
  return isPlausible ? { lat, lon, isApproximate: true } : {};
}

async function locateStop(
  db: Queryable,
  stop: ItineraryStop,
  centers: AreaCenter[],
  savedPlaces: SavedPlace[],
): Promise<StopFields> {
  const fields = {
    name: stop.name,
    time: stop.time ?? null,
    note: stop.note,
    address: stop.address || null,
  };
  const location = await findStopLocation(db, stop, centers, savedPlaces);
  if (!location) return { ...fields, ...NO_LOCATION, ...getApproximateLocation(stop, centers) };

  const { lat, lon, externalRef } = location;
  const place =
    'id' in location ? location : savedPlaces.find(saved => saved.externalRef === externalRef);
  const address = location.address ?? fields.address;
  return {
    ...fields,
    address,
    lat,
    lon,
    isApproximate: false,
    externalRef,
    placeId: place?.id ?? null,
  };
}

/** Returns each day's stops, in order. A stop that cannot be located has no coordinates. */
export async function locateStops(
  db: Queryable,
  userId: string,
  days: DayToLocate[],
): Promise<StopFields[][]> {
  const places = await listPlaces(db, userId);
  const savedPlaces = places.map(place => ({
    ...place,
    normalizedName: normalizeName(place.name),
  }));
  const findArea = memoize(async (text: string): Promise<AreaCenter | undefined> => {
    const area = await resolveArea(db, text);
    return area ? { lat: area.lat, lon: area.lon, text } : undefined;
  });
  const findAreas = async (texts: OptionalText[] = []): Promise<AreaCenter[]> =>
    compact(await Promise.all(compact(texts).map(text => findArea(text))));
  const findInferredCenter = memoize(() =>
    inferCenter(
      db,
      days.flatMap(day => day.stops),
    ),
  );

  const stopsByDay: StopFields[][] = [];
  for (const day of days) {
    const namedAreas = await findAreas(day.areaNames);
    const areas =
      namedAreas.length > 0
        ? namedAreas
        : [...(await findAreas(day.areaHints)), await findInferredCenter()];
    const centers = uniqBy(compact(areas), ({ lat, lon }) => `${lat},${lon}`);
    const stops: StopFields[] = [];
    for (const stop of day.stops) stops.push(await locateStop(db, stop, centers, savedPlaces));
    stopsByDay.push(stops);
  }
  return stopsByDay;
}
