import type { McpServer } from '@modelcontextprotocol/sdk/server/mcp.js';
import { omit, pick } from 'es-toolkit';
import { z } from 'zod';
import { itinerarySchema, type Itinerary } from '../../itineraries/format.js';
import { getTrip, listTrips } from '../../trips/readTrips.js';
import type { StopFields, Trip } from '../../trips/schemas.js';
import { saveItinerary } from './saveItinerary.js';
import { createToolResult, READ_ONLY_ANNOTATIONS, type ToolContext } from './toolResult.js';

const tripIdSchema = z.uuid().describe('From list_trips or save_trip.');
const getTripSchema = z.strictObject({ tripId: tripIdSchema });
const saveTripSchema = itinerarySchema.extend({ tripId: tripIdSchema.optional() });

function summarizeTrip(trip: Trip): object {
  return { tripId: trip.id, ...pick(trip, ['title', 'destination', 'startDate', 'endDate']) };
}

/** The trip as `save_trip` takes it back. The format has no documents. */
function convertToItinerary(trip: Trip): Itinerary & { tripId: string } {
  return {
    tripId: trip.id,
    title: trip.title,
    destination: trip.destination,
    days: trip.days.map(({ date, stops }) => ({
      date,
      stops: stops.map(stop => omit(stop, ['id', 'isApproximate'])),
    })),
    flights: trip.flights.map(flight => ({
      ...pick(flight, ['carrier', 'flightNo', 'note']),
      depart: omit(flight.depart, ['timeZone']),
      arrive: omit(flight.arrive, ['timeZone']),
    })),
    hotels: trip.hotels.map(hotel => omit(hotel, ['id', 'timeZone'])),
  };
}

function listStops(trip: Trip, isIncluded: (stop: StopFields) => boolean): object[] {
  return trip.days.flatMap(({ date, stops }) =>
    stops.filter(isIncluded).map(({ name }) => ({ date, name })),
  );
}

async function listTripSummaries({ db, userId }: ToolContext): Promise<object> {
  const trips = await listTrips(db, userId);
  return { trips: trips.map(summarizeTrip) };
}

async function saveTrip(
  { db, userId }: ToolContext,
  { tripId, ...itinerary }: z.infer<typeof saveTripSchema>,
): Promise<object> {
  const trip = await saveItinerary(db, userId, itinerary, tripId);
  return {
    ...summarizeTrip(trip),
    unlocatedStops: listStops(trip, stop => stop.lat === null),
    approximateStops: listStops(trip, stop => stop.isApproximate),
  };
}

export function registerTripTools(server: McpServer, context: ToolContext): void {
  server.registerTool(
    'list_trips',
    {
      title: 'List trips',
      description: "Lists the user's trips in Bitepin, with their ids and dates.",
      annotations: READ_ONLY_ANNOTATIONS,
    },
    () => createToolResult(context, listTripSummaries(context)),
  );

  server.registerTool(
    'get_trip',
    {
      title: 'Read a trip',
      description: "Returns a trip's days, stops, flights and hotels, in the format of save_trip.",
      inputSchema: getTripSchema,
      annotations: READ_ONLY_ANNOTATIONS,
    },
    ({ tripId }) =>
      createToolResult(
        context,
        getTrip(context.db, context.userId, tripId).then(convertToItinerary),
      ),
  );

  server.registerTool(
    'save_trip',
    {
      title: 'Save a trip',
      description:
        "Saves a trip to the user's Trips tab. The trip runs from the first to the last date in days. " +
        'With tripId it replaces all days and stops of that trip, so call get_trip first. ' +
        'A stop with an unchanged name keeps its location, time and note where you omit them. ' +
        'flights and hotels replace the stored lists, unless they are empty or omitted. ' +
        'The result lists unlocatedStops, which are saved as text, and approximateStops, which use your coordinates. ' +
        'To correct them, call search_venues and save again with the returned tripId.',
      inputSchema: saveTripSchema,
      annotations: { readOnlyHint: false, destructiveHint: true, openWorldHint: false },
    },
    input => createToolResult(context, saveTrip(context, input)),
  );
}
