import type { RoutePlugin } from '../dependencies.js';
import { getFlightSchedule, saveFlight } from './flights.js';
import { saveHotel } from './hotels.js';
import {
  flightEndpointsSchema,
  flightFieldsSchema,
  flightScheduleSchema,
  hotelFieldsSchema,
  itemParamsSchema,
  tripSchema,
} from './schemas.js';
import { editTrip } from './writeTrips.js';

export const bookingRoutes: RoutePlugin = async (app, { db }) => {
  // Stores nothing: the flight editor shows the time zones and the duration before a save.
  app.post(
    '/flight-schedule',
    {
      schema: {
        operationId: 'getFlightSchedule',
        body: flightEndpointsSchema,
        response: { 200: flightScheduleSchema },
      },
    },
    ({ body }) => getFlightSchedule(body),
  );

  app.put(
    '/trips/:id/flights/:itemId',
    {
      schema: {
        operationId: 'saveTripFlight',
        params: itemParamsSchema,
        body: flightFieldsSchema,
        response: { 200: tripSchema },
      },
    },
    ({ user, params, body }) =>
      editTrip(db, user.id, params.id, (tx, trip) =>
        saveFlight(tx, trip.id, { ...body, id: params.itemId }),
      ),
  );

  app.put(
    '/trips/:id/hotels/:itemId',
    {
      schema: {
        operationId: 'saveTripHotel',
        params: itemParamsSchema,
        body: hotelFieldsSchema,
        response: { 200: tripSchema },
      },
    },
    ({ user, params, body }) =>
      editTrip(db, user.id, params.id, (tx, trip) =>
        saveHotel(tx, trip.id, { ...body, id: params.itemId }),
      ),
  );
};
