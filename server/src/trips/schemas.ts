import { z } from 'zod';
import { createTextSchema, latitudeSchema, longitudeSchema } from '../http/schemas.js';
import { TRIP_LIMITS } from './limits.js';

const SUPPORTED_YEAR_PATTERN = /^(19|20|21)/;
const AIRPORT_CODE_PATTERN = /^[A-Z]{3}$/;

export const calendarDateSchema = z.iso
  .date()
  .regex(SUPPORTED_YEAR_PATTERN, 'Expected a year from 1900 to 2199');
export const localTimeSchema = z.iso.time({ precision: -1 }).describe('HH:mm');
export const airportCodeSchema = z.string().trim().toUpperCase().regex(AIRPORT_CODE_PATTERN);

const idSchema = z.uuid().toLowerCase();
const nameSchema = createTextSchema(TRIP_LIMITS.nameLength).min(1);
const noteSchema = createTextSchema(TRIP_LIMITS.noteLength);

const locationShape = {
  address: createTextSchema(TRIP_LIMITS.addressLength).nullable(),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
};

const hasBothCoordinatesOrNone = z.refine<{ lat: number | null; lon: number | null }>(
  ({ lat, lon }) => (lat === null) === (lon === null),
  'Expected both lat and lon, or neither',
);

const localMomentSchema = z.object({
  date: calendarDateSchema.nullable(),
  time: localTimeSchema.nullable(),
});
const flightEndpointSchema = localMomentSchema.extend({
  airportCode: airportCodeSchema.nullable(),
});
const timeZoneShape = { timeZone: z.string().nullable().describe('IANA; null when unknown.') };

const tripFieldsSchema = z.object({
  title: createTextSchema(TRIP_LIMITS.titleLength).min(1),
  destination: createTextSchema(TRIP_LIMITS.titleLength).nullable(),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
});

const stopLocationSchema = z
  .object({
    ...locationShape,
    isApproximate: z.boolean().describe("True for an assistant's unverified coordinates."),
    externalRef: createTextSchema(TRIP_LIMITS.nameLength).nullable(),
    placeId: idSchema.nullable(),
  })
  .check(hasBothCoordinatesOrNone);

const stopFieldsSchema = stopLocationSchema
  .safeExtend({ name: nameSchema, time: localTimeSchema.nullable(), note: noteSchema })
  .meta({ id: 'StopFields' });

export const flightFieldsSchema = z
  .object({
    carrier: createTextSchema(TRIP_LIMITS.titleLength),
    flightNo: createTextSchema(20),
    depart: flightEndpointSchema,
    arrive: flightEndpointSchema,
    note: noteSchema,
  })
  .meta({ id: 'FlightFields' });

export const hotelFieldsSchema = z
  .object({
    hotelName: nameSchema,
    ...locationShape,
    checkIn: localMomentSchema,
    checkOut: localMomentSchema,
    note: noteSchema,
  })
  .check(hasBothCoordinatesOrNone)
  .meta({ id: 'HotelFields' });

const tripStopSchema = stopFieldsSchema.safeExtend({ id: idSchema }).meta({ id: 'TripStop' });

const tripDaySchema = z
  .object({ date: calendarDateSchema, stops: z.array(tripStopSchema) })
  .meta({ id: 'TripDay' });

export const flightEndpointsSchema = flightFieldsSchema.pick({ depart: true, arrive: true });

export const flightScheduleSchema = z
  .object({
    depart: flightEndpointSchema.extend(timeZoneShape),
    arrive: flightEndpointSchema.extend(timeZoneShape),
    durationMinutes: z.number().nullable(),
  })
  .meta({ id: 'FlightSchedule' });

const tripFlightSchema = flightFieldsSchema
  .extend({ id: idSchema, ...flightScheduleSchema.shape })
  .meta({ id: 'TripFlight' });

const tripHotelSchema = hotelFieldsSchema
  .safeExtend({ id: idSchema, ...timeZoneShape })
  .meta({ id: 'TripHotel' });

export const newDocumentSchema = z.object({ id: idSchema, fileKey: idSchema, name: nameSchema });
export const documentChangesSchema = newDocumentSchema.pick({ name: true });

const tripDocumentSchema = newDocumentSchema
  .extend({ mime: z.string(), sizeBytes: z.number() })
  .meta({ id: 'TripDocument' });

const importedFromSchema = z.enum(['assistant', 'manual']);

export const tripSchema = tripFieldsSchema
  .extend({
    id: idSchema,
    importedFrom: importedFromSchema,
    days: z.array(tripDaySchema).describe('One entry per date, from startDate to endDate.'),
    flights: z.array(tripFlightSchema),
    hotels: z.array(tripHotelSchema),
    documents: z.array(tripDocumentSchema),
  })
  .meta({ id: 'Trip' });

/** A whole trip without its documents. `days` may omit dates that have no stop. */
export const tripPlanSchema = tripFieldsSchema
  .extend({
    id: idSchema,
    importedFrom: importedFromSchema,
    days: z
      .array(
        z.object({
          date: calendarDateSchema,
          stops: z.array(stopFieldsSchema).max(TRIP_LIMITS.stopsPerTrip),
        }),
      )
      .max(TRIP_LIMITS.daysPerTrip),
    flights: z.array(flightFieldsSchema).max(TRIP_LIMITS.flightsPerTrip),
    hotels: z.array(hotelFieldsSchema).max(TRIP_LIMITS.hotelsPerTrip),
  })
  .meta({ id: 'TripPlan' });

const dayOrderSchema = z
  .object({ date: calendarDateSchema, stopIds: z.array(idSchema).max(TRIP_LIMITS.stopsPerTrip) })
  .meta({ id: 'DayOrder' });
const dayOrdersSchema = z.array(dayOrderSchema).max(TRIP_LIMITS.daysPerTrip);

export const stopOrderSchema = z.object({ dayOrders: dayOrdersSchema });

export const newTripSchema = tripFieldsSchema
  .partial({ destination: true })
  .extend({ id: idSchema });

export const tripChangesSchema = tripFieldsSchema.extend({ dayOrders: dayOrdersSchema }).partial();

export const newStopsSchema = z.object({
  date: calendarDateSchema,
  stops: z.array(tripStopSchema).min(1).max(TRIP_LIMITS.stopsPerTrip),
});

export const stopChangesSchema = z
  .object({
    name: nameSchema,
    time: localTimeSchema.nullable(),
    note: noteSchema,
    location: stopLocationSchema,
  })
  .partial()
  .meta({ id: 'StopChanges' });

export const itemParamsSchema = z.object({ id: idSchema, itemId: idSchema });

export type DayOrder = z.infer<typeof dayOrderSchema>;
export type FlightEndpoints = z.infer<typeof flightEndpointsSchema>;
export type FlightSchedule = z.infer<typeof flightScheduleSchema>;
export type FlightFields = z.infer<typeof flightFieldsSchema>;
export type HotelFields = z.infer<typeof hotelFieldsSchema>;
export type NewDocument = z.infer<typeof newDocumentSchema>;
export type NewTrip = z.infer<typeof newTripSchema>;
export type StopChanges = z.infer<typeof stopChangesSchema>;
export type StopFields = z.infer<typeof stopFieldsSchema>;
export type Trip = z.infer<typeof tripSchema>;
export type TripChanges = z.infer<typeof tripChangesSchema>;
export type TripDay = z.infer<typeof tripDaySchema>;
export type TripFlight = z.infer<typeof tripFlightSchema>;
export type TripHotel = z.infer<typeof tripHotelSchema>;
export type TripPlan = z.infer<typeof tripPlanSchema>;
