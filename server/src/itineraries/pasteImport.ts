import { uniq } from 'es-toolkit';
import type { Queryable } from '../db/client.js';
import { ApiError } from '../http/errors.js';
import { calendarDateSchema, type StopFields, type Trip } from '../trips/schemas.js';
import { saveTripPlan } from '../trips/writeTrips.js';
import { findCityAt } from '../venues/cities.js';
import { convertHotel } from './format.js';
import { locateStops } from './locateStops.js';
import { parseItinerary } from './parseItinerary.js';
import { shiftDate } from './schedule.js';
import type { ItineraryPreview, TripImport } from './schemas.js';

/** An area is named early in a text, and every word looked up is a chance of a false match. */
const MAX_AREA_TEXT_LENGTH = 200;

async function findFirstCity(db: Queryable, stops: StopFields[]): Promise<string | null> {
  const { lat = null, lon = null } = stops.find(stop => stop.lat !== null) ?? {};
  return lat === null || lon === null ? null : findCityAt(db, { lat, lon });
}

export async function previewItinerary(
  db: Queryable,
  userId: string,
  text: string,
): Promise<ItineraryPreview> {
  const { title, destination, introduction, days, flights, hotels, ...details } =
    parseItinerary(text);
  const stopsByDay = await locateStops(
    db,
    userId,
    days.map(({ stops, city, theme }) => ({
      stops,
      areaNames: [city, destination],
      areaHints: [theme, title, introduction.join(' ')].map(hint =>
        hint?.slice(0, MAX_AREA_TEXT_LENGTH),
      ),
    })),
  );
  const draft = {
    destination: destination || (await findFirstCity(db, stopsByDay.flat())),
    days: uniq(days.map(day => day.dayOffset)).map(dayOffset => ({
      dayOffset,
      stops: stopsByDay.filter((_, index) => days[index]?.dayOffset === dayOffset).flat(),
    })),
    flights: flights ?? [],
    hotels: hotels?.map(convertHotel) ?? [],
  };
  return { ...details, title: title || draft.destination, draft };
}

export function importTrip(
  db: Queryable,
  userId: string,
  { draft, ...fields }: TripImport,
): Promise<Trip> {
  const days = draft.days.map(({ dayOffset, stops }) => ({
    date: shiftDate(fields.startDate, dayOffset),
    stops,
  }));
  const endDate = shiftDate(fields.startDate, Math.max(...draft.days.map(day => day.dayOffset)));
  if (!calendarDateSchema.safeParse(endDate).success) {
    throw new ApiError('validation_failed', `endDate=${endDate} is outside the supported years`);
  }
  return db.transaction(tx =>
    saveTripPlan(tx, userId, { ...draft, ...fields, days, endDate, importedFrom: 'assistant' }),
  );
}
