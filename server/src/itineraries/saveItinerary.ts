import { randomUUID } from 'node:crypto';
import type { Queryable } from '../db/client.js';
import { getTrip } from '../trips/readTrips.js';
import { tripPlanSchema, type HotelFields, type Trip } from '../trips/schemas.js';
import { saveTripPlan } from '../trips/writeTrips.js';
import type { Itinerary, ItineraryHotel } from './format.js';
import { locateStops } from './locateStops.js';

export function convertHotel({
  address = null,
  lat = null,
  lon = null,
  ...fields
}: ItineraryHotel): HotelFields {
  const coordinates = lat && lon ? { lat, lon } : { lat: null, lon: null };
  return { ...fields, address, ...coordinates };
}

/**
 * Creates a trip, or replaces the plan of the trip `tripId`. That trip keeps its documents, and
 * its destination, flights and hotels where `itinerary` omits them.
 */
export async function saveItinerary(
  db: Queryable,
  userId: string,
  itinerary: Itinerary,
  tripId?: string,
): Promise<Trip> {
  const existingTrip = tripId ? await getTrip(db, userId, tripId) : undefined;
  const destination = itinerary.destination ?? existingTrip?.destination ?? null;
  const stopsByDay = await locateStops(
    db,
    userId,
    itinerary.days.map(({ stops, city }) => ({ stops, areaNames: [city, destination] })),
  );
  const dates = itinerary.days.map(day => day.date).toSorted();
  const plan = tripPlanSchema.parse({
    id: tripId ?? randomUUID(),
    importedFrom: 'assistant',
    title: itinerary.title,
    destination,
    startDate: dates[0],
    endDate: dates.at(-1),
    days: itinerary.days.map(({ date }, index) => ({ date, stops: stopsByDay[index] })),
    flights: itinerary.flights ?? existingTrip?.flights ?? [],
    hotels: itinerary.hotels?.map(convertHotel) ?? existingTrip?.hotels ?? [],
  });
  return db.transaction(tx => saveTripPlan(tx, userId, plan));
}
