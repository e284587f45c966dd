import { z } from 'zod';
import { createTextSchema, latitudeSchema, longitudeSchema } from '../http/schemas.js';
import { getFlightDurationMinutes } from '../trips/flights.js';
import { TRIP_LIMITS } from '../trips/limits.js';
import {
  airportCodeSchema,
  calendarDateSchema,
  localTimeSchema,
  type HotelFields,
} from '../trips/schemas.js';

const shortTextSchema = createTextSchema(TRIP_LIMITS.titleLength);
const nameSchema = createTextSchema(TRIP_LIMITS.nameLength).min(1);
const noteSchema = createTextSchema(TRIP_LIMITS.noteLength).default('');

const locationShape = {
  address: createTextSchema(TRIP_LIMITS.addressLength).nullish(),
  lat: latitudeSchema.nullish().describe('Used only if Bitepin cannot find the place by name.'),
  lon: longitudeSchema.nullish(),
};

const stopSchema = z.strictObject({
  name: nameSchema.describe("The place's own name, without any description."),
  time: localTimeSchema.nullish().describe('Local time, 24-hour HH:mm.'),
  note: createTextSchema(TRIP_LIMITS.noteLength).optional(),
  ...locationShape,
  placeId: z.uuid().toLowerCase().nullish().describe('From list_saved_places.'),
  externalRef: createTextSchema(TRIP_LIMITS.nameLength).nullish().describe('From search_venues.'),
});

export const itineraryDaySchema = z.strictObject({
  date: calendarDateSchema.describe('YYYY-MM-DD'),
  city: shortTextSchema.nullish().describe('Where this day is spent, if not at the destination.'),
  stops: z.array(stopSchema).max(TRIP_LIMITS.stopsPerDay).describe('In visiting order.'),
});

const momentSchema = z.strictObject({
  date: calendarDateSchema.nullable().default(null),
  time: localTimeSchema.nullable().default(null).describe('Local time, 24-hour HH:mm.'),
});

const flightEndpointSchema = momentSchema.extend({
  airportCode: airportCodeSchema.nullable().default(null).describe('IATA code.'),
});

export const itineraryFlightSchema = z
  .strictObject({
    carrier: shortTextSchema.default(''),
    flightNo: createTextSchema(20).default(''),
    depart: flightEndpointSchema.prefault({}),
    arrive: flightEndpointSchema.prefault({}),
    note: noteSchema,
  })
  .refine(flight => (getFlightDurationMinutes(flight) ?? Infinity) > 0, {
    path: ['arrive', 'date'],
    error: "Expected an arrival after the departure, each in its airport's local time",
    when: ({ issues }) => issues.length === 0,
  });

export const itineraryHotelSchema = z
  .strictObject({
    hotelName: nameSchema,
    ...locationShape,
    checkIn: momentSchema.prefault({}),
    checkOut: momentSchema.prefault({}),
    note: noteSchema,
  })
  .refine(
    ({ checkIn, checkOut }) => !checkIn.date || !checkOut.date || checkIn.date <= checkOut.date,
    {
      path: ['checkOut', 'date'],
      error: 'Expected a date on or after checkIn.date',
      when: ({ issues }) => issues.length === 0,
    },
  );

/** What the prompt asks an assistant for, the paste import reads and `save_trip` takes. */
export const itinerarySchema = z.strictObject({
  title: shortTextSchema.min(1),
  destination: shortTextSchema.nullish().describe('City and country. Stops are looked up there.'),
  days: z.array(itineraryDaySchema).min(1).max(TRIP_LIMITS.daysPerTrip),
  flights: z.array(itineraryFlightSchema).max(TRIP_LIMITS.flightsPerTrip).optional(),
  hotels: z.array(itineraryHotelSchema).max(TRIP_LIMITS.hotelsPerTrip).optional(),
});

export type Itinerary = z.infer<typeof itinerarySchema>;
export type ItineraryDay = z.infer<typeof itineraryDaySchema>;
export type ItineraryHotel = z.infer<typeof itineraryHotelSchema>;
export type ItineraryStop = z.infer<typeof stopSchema>;

/** Drops a coordinate that lacks the other, or that is 0, which assistants write for "unknown". */
export function convertHotel({ address = null, lat, lon, ...fields }: ItineraryHotel): HotelFields {
  return { ...fields, address, ...(lat && lon ? { lat, lon } : { lat: null, lon: null }) };
}
