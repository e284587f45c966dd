import { randomUUID } from 'node:crypto';
import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createPlace } from '../places/placeRequests.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import { app, createUser, sendRequest, uploadFile } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import { connectAssistant } from './oauthFlow.js';

const ITINERARY = {
  title: 'Portland weekend',
  destination: 'Portland, Oregon',
  days: [
    { date: '2027-04-16', stops: [{ name: "Luigi's", time: '19:00' }, { name: 'Rose Garden' }] },
  ],
  flights: [{ flightNo: 'PA 69', depart: { airportCode: 'SFO' }, arrive: { airportCode: 'PDX' } }],
  hotels: [{ hotelName: 'Hotel Alder' }],
};
const PINNED_LOCATION = {
  lat: 45.6,
  lon: -122.7,
  address: null,
  isApproximate: false,
  externalRef: null,
  placeId: null,
};

const serverUrl = await app.listen({ host: '127.0.0.1', port: 0 });

async function connectClient(user) {
  const { accessToken } = await connectAssistant(user);
  const requestInit = { headers: { authorization: `Bearer ${accessToken}` } };
  const client = new Client({ name: 'test', version: '1.0.0' });
  await client.connect(
    new StreamableHTTPClientTransport(new URL('/mcp', serverUrl), { requestInit }),
  );
  onTestFinished(() => client.close());
  return client;
}

/** Returns the tool's output, or `{ error }` with the text that the assistant reads. */
async function callTool(client, name, input = {}) {
  const { isError, content, structuredContent } = await client.callTool({ name, arguments: input });
  return isError ? { error: content[0].text } : structuredContent;
}

async function getTrip(user, tripId) {
  return (await sendRequest(user, 'GET', `/trips/${tripId}`)).json();
}

beforeAll(() => importSampleIndex(db));

it('offers five tools', async () => {
  const client = await connectClient(await createUser());

  const { tools } = await client.listTools();

  expect(tools.map(tool => tool.name)).toEqual([
    'list_saved_places',
    'search_venues',
    'list_trips',
    'get_trip',
    'save_trip',
  ]);
});

it('refuses a JSON-RPC batch', async () => {
  const { accessToken } = await connectAssistant(await createUser());
  const batch = [{ jsonrpc: '2.0', id: 1, method: 'tools/list' }];

  const response = await sendRequest({ token: accessToken }, 'POST', '/mcp', batch);

  expect(response.json().code).toBe('validation_failed');
});

it('sends security headers with a response of the MCP transport', async () => {
  const { accessToken } = await connectAssistant(await createUser());
  const message = { jsonrpc: '2.0', id: 1, method: 'tools/list' };

  const response = await sendRequest({ token: accessToken }, 'POST', '/mcp', message);

  expect(response.json().jsonrpc).toBe('2.0');
  expect(response.headers['x-content-type-options']).toBe('nosniff');
});

describe('list_saved_places', () => {
  it("returns the user's own places in a city", async () => {
    const user = await createUser();
    await createPlace(user, { externalRef: 'sample:luigis' });
    const place = await createPlace(user, { externalRef: 'sample:kissa-aoi' });
    await createPlace(await createUser(), { externalRef: 'sample:sushi-hayate' });

    const { places } = await callTool(await connectClient(user), 'list_saved_places', {
      city: 'tokyo, japan',
    });

    expect(places).toMatchObject([{ placeId: place.id, name: 'Kissa Aoi' }]);
  });

  it('returns the places of a list', async () => {
    const user = await createUser();
    const listId = randomUUID();
    const place = await createPlace(user, { externalRef: 'sample:luigis' });
    await createPlace(user, { externalRef: 'sample:kissa-aoi' });
    await sendRequest(user, 'POST', '/lists', {
      id: listId,
      name: 'Date night',
      kind: 'date_night',
    });
    await sendRequest(user, 'POST', `/lists/${listId}/places`, { placeIds: [place.id] });

    const { places } = await callTool(await connectClient(user), 'list_saved_places', {
      list: 'date Night',
    });

    expect(places).toMatchObject([{ name: "Luigi's" }]);
  });

  it('omits sources', async () => {
    const user = await createUser();
    await createPlace(user, { externalRef: 'sample:luigis' });

    const { places } = await callTool(await connectClient(user), 'list_saved_places');

    expect(places[0]).not.toHaveProperty('sources');
  });
});

describe('search_venues', () => {
  it('finds a venue by name in an area', async () => {
    const client = await connectClient(await createUser());

    const { venues } = await callTool(client, 'search_venues', {
      query: 'kissa aoi',
      area: 'Tokyo',
    });

    expect(venues[0].externalRef).toBe('sample:kissa-aoi');
  });
});

describe('save_trip', () => {
  it('creates a trip that is marked as from an assistant', async () => {
    const user = await createUser();

    const { tripId } = await callTool(await connectClient(user), 'save_trip', ITINERARY);

    expect(await getTrip(user, tripId)).toMatchObject({
      importedFrom: 'assistant',
      days: [{ stops: [{ externalRef: 'sample:luigis', time: '19:00' }, { name: 'Rose Garden' }] }],
    });
  });

  it('reports the stops that it could not locate', async () => {
    const client = await connectClient(await createUser());

    const { unlocatedStops } = await callTool(client, 'save_trip', ITINERARY);

    expect(unlocatedStops).toEqual([{ date: '2027-04-16', name: 'Rose Garden' }]);
  });

  it('updates the trip that tripId names', async () => {
    const client = await connectClient(await createUser());
    const { tripId } = await callTool(client, 'save_trip', ITINERARY);

    await callTool(client, 'save_trip', { ...ITINERARY, tripId, title: 'Portland in April' });

    expect((await callTool(client, 'list_trips')).trips).toMatchObject([
      { tripId, title: 'Portland in April' },
    ]);
  });

  it('keeps the documents of an updated trip', async () => {
    const user = await createUser();
    const client = await connectClient(user);
    const { tripId } = await callTool(client, 'save_trip', ITINERARY);
    const fileKey = (await uploadFile(user, '%PDF-1.4\n%%EOF')).json().key;
    await sendRequest(user, 'POST', `/trips/${tripId}/documents`, {
      id: randomUUID(),
      fileKey,
      name: 'Ticket.pdf',
    });

    await callTool(client, 'save_trip', { tripId, title: 'Updated', days: ITINERARY.days });

    expect((await getTrip(user, tripId)).documents).toMatchObject([{ name: 'Ticket.pdf' }]);
  });

  it.each([{}, { flights: [], hotels: [] }])(
    'keeps the bookings on an update with %j',
    async bookings => {
      const client = await connectClient(await createUser());
      const { tripId } = await callTool(client, 'save_trip', ITINERARY);

      await callTool(client, 'save_trip', {
        tripId,
        title: 'New',
        days: ITINERARY.days,
        ...bookings,
      });

      const { flights, hotels } = ITINERARY;
      expect(await callTool(client, 'get_trip', { tripId })).toMatchObject({
        title: 'New',
        flights,
        hotels,
      });
    },
  );

  it.each([
    ['repeats', { lat: 45.6, lon: -122.7, note: 'Table for 4', time: '19:00' }],
    ['omits', {}],
  ])("keeps the user's edits of a stop when an update %s them", async (_, fields) => {
    const user = await createUser();
    const client = await connectClient(user);
    const { tripId } = await callTool(client, 'save_trip', ITINERARY);
    const [{ id }] = (await getTrip(user, tripId)).days[0].stops;
    await sendRequest(user, 'PATCH', `/trips/${tripId}/stops/${id}`, {
      note: 'Table for 4',
      location: PINNED_LOCATION,
    });
    const days = [{ date: '2027-04-17', stops: [{ name: "Luigi's", ...fields }] }];

    await callTool(client, 'save_trip', { ...ITINERARY, tripId, days });

    expect((await getTrip(user, tripId)).days).toMatchObject([
      { date: '2027-04-17', stops: [{ ...PINNED_LOCATION, note: 'Table for 4', time: '19:00' }] },
    ]);
  });

  it('accepts the output of get_trip without changing the trip', async () => {
    const client = await connectClient(await createUser());
    const { tripId } = await callTool(client, 'save_trip', ITINERARY);
    const itinerary = await callTool(client, 'get_trip', { tripId });

    const result = await callTool(client, 'save_trip', itinerary);

    expect(await callTool(client, 'get_trip', { tripId: result.tripId })).toEqual(itinerary);
  });

  it.each([
    ['days[0].stops[0].time', { date: '2027-04-16', stops: [{ name: "Luigi's", time: '7 pm' }] }],
    ['days[0].date', { date: 'April 16', stops: [] }],
    ['activities', { date: '2027-04-16', stops: [], activities: [{ name: "Luigi's" }] }],
  ])('names the invalid field %s', async (expectedField, day) => {
    const client = await connectClient(await createUser());

    const { error } = await callTool(client, 'save_trip', { ...ITINERARY, days: [day] });

    expect(error).toContain(expectedField);
  });

  it('explains that a new trip needs a plan', async () => {
    const client = await connectClient(await createUser({ planTier: 'none' }));

    const { error } = await callTool(client, 'save_trip', ITINERARY);

    expect(error).toContain('active Bitepin plan');
  });
});

describe("another user's id", () => {
  it('is refused by get_trip', async () => {
    const { tripId } = await callTool(
      await connectClient(await createUser()),
      'save_trip',
      ITINERARY,
    );

    const result = await callTool(await connectClient(await createUser()), 'get_trip', { tripId });

    expect(result).toEqual({ error: `No trip with id=${tripId}` });
  });

  it('is refused by save_trip, which leaves the trip unchanged', async () => {
    const owner = await createUser();
    const { tripId } = await callTool(await connectClient(owner), 'save_trip', ITINERARY);

    const result = await callTool(await connectClient(await createUser()), 'save_trip', {
      ...ITINERARY,
      tripId,
      title: 'Changed',
    });

    expect(result).toEqual({ error: `No trip with id=${tripId}` });
    expect((await getTrip(owner, tripId)).title).toBe(ITINERARY.title);
  });

  it("is refused as a stop's placeId", async () => {
    const place = await createPlace(await createUser(), { externalRef: 'sample:luigis' });
    const days = [{ date: '2027-04-16', stops: [{ name: 'Dinner', placeId: place.id }] }];

    const result = await callTool(await connectClient(await createUser()), 'save_trip', {
      ...ITINERARY,
      days,
    });

    expect(result).toEqual({ error: `No saved place with id=${place.id}` });
  });
});
