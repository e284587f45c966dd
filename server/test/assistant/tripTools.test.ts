import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { createPlace } from '../places/placeRequests.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import { createUser, sendRequest, uploadFile } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import { callTool, connectClient } from './mcpClient.js';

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

async function getTrip(user, tripId) {
  return (await sendRequest(user, 'GET', `/trips/${tripId}`)).json();
}

beforeAll(() => importSampleIndex(db));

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
