import { randomUUID } from 'node:crypto';
import { pick, zip } from 'es-toolkit';
import { lockUser } from '../../account/users.js';
import type { Queryable } from '../../db/client.js';
import { convertHotel, type Itinerary, type ItineraryStop } from '../../itineraries/format.js';
import { locateStops } from '../../itineraries/locateStops.js';
import { getTrip } from '../../trips/readTrips.js';
import type { StopFields, Trip } from '../../trips/schemas.js';
import { saveTripPlan } from '../../trips/writeTrips.js';

const LOCATION_KEYS = ['lat', 'lon', 'address', 'placeId', 'externalRef'] as const;

/** Returns the stop of `trip` with this name: on `date`, or else the only one on another day. */
function findStoredStop(
  trip: Trip,
  date: string,
  { name, time }: ItineraryStop,
): StopFields | undefined {
  const sameNameStops = trip.days.flatMap(day =>
    day.stops
      .filter(stop => stop.name.toLowerCase() === name.toLowerCase())
      .map(stop => ({ ...stop, date: day.date })),
  );
  const sameDayStops = sameNameStops.filter(stop => stop.date === date);
  const movedStop = sameNameStops.length === 1 ? sameNameStops[0] : undefined;
  return sameDayStops.find(stop => stop.time === time) ?? sameDayStops[0] ?? movedStop;
}

/** Keeps the stored time and note where `input` omits them, and the location unless it differs. */
function mergeStop(input: ItineraryStop, located: StopFields, stored: StopFields): StopFields {
  const { time = stored.time, note = stored.note } = input;
  const keepsLocation =
    stored.lat !== null && LOCATION_KEYS.every(key => !input[key] || input[key] === stored[key]);
  const location = keepsLocation ? pick(stored, [...LOCATION_KEYS, 'isApproximate']) : {};
  return { ...located, ...location, time, note };
}

/** Creates a trip, or replaces the days of the trip `tripId` and keeps what `itinerary` omits. */
export async function saveItinerary(
  db: Queryable,
  userId: string,
  { title, destination, days, flights = [], hotels = [] }: Itinerary,
  tripId?: string,
): Promise<Trip> {
  const area = destination ?? (tripId ? (await getTrip(db, userId, tripId)).destination : null);
  const daysToLocate = days.map(({ stops, city }) => ({ stops, areaNames: [city, area] }));
  const locatedStopsByDay = await locateStops(db, userId, daysToLocate);
  const [startDate = '', ...laterDates] = days.map(day => day.date).toSorted();

  return db.transaction(async tx => {
    // Read under the lock, so that an edit made in the app during `locateStops` is kept.
    await lockUser(tx, userId);
    const storedTrip = tripId ? await getTrip(tx, userId, tripId) : undefined;
    const mergedDays = days.map(({ date, stops }, dayIndex) => ({
      date,
      stops: zip(stops, locatedStopsByDay[dayIndex] ?? []).map(([input, located]) => {
        const stored = storedTrip && findStoredStop(storedTrip, date, input);
        return stored ? mergeStop(input, located, stored) : located;
      }),
    }));
    return saveTripPlan(tx, userId, {
      id: storedTrip?.id ?? randomUUID(),
      importedFrom: 'assistant',
      title,
      destination: area,
      startDate,
      endDate: laterDates.at(-1) ?? startDate,
      days: mergedDays,
      // An assistant may send [] for "no change", which must not delete the user's bookings.
      flights: flights.length > 0 ? flights : (storedTrip?.flights ?? []),
      hotels: hotels.length > 0 ? hotels.map(convertHotel) : (storedTrip?.hotels ?? []),
    });
  });
}
