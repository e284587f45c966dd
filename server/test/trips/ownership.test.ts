import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { createUser, sendRequest } from '../support/testApp.js';
import {
  addStops,
  attachDocument,
  buildFlight,
  buildHotel,
  buildStop,
  createTrip,
  fetchTrip,
  putFlight,
  putHotel,
  storeDocumentFile,
} from './tripFixtures.js';

const DATE = '2031-04-03';
const ITEM_ID = '00000000-0000-4000-8000-000000000001';
const FLIGHT = buildFlight('PDX 2031-04-03', 'HND 2031-04-04');

let owner;
let otherUser;
let trip;

beforeAll(async () => {
  owner = await createUser();
  otherUser = await createUser();
  trip = await createTrip(owner);
  await addStops(owner, trip, DATE, [buildStop('Cafe', { id: ITEM_ID, lat: 35.7, lon: 139.8 })]);
  await putFlight(owner, trip, FLIGHT, ITEM_ID);
  await putHotel(owner, trip, buildHotel(), ITEM_ID);
  await attachDocument(owner, trip, { ...(await storeDocumentFile(owner)), id: ITEM_ID });
  trip = await fetchTrip(owner, trip);
});

it.each([
  ['GET', '', undefined],
  ['PATCH', '', { title: 'Changed' }],
  ['DELETE', '', undefined],
  ['POST', '/stops', { date: DATE, stops: [buildStop('Changed')] }],
  ['PUT', '/stop-order', { dayOrders: [{ date: '2031-04-04', stopIds: [ITEM_ID] }] }],
  ['PATCH', `/stops/${ITEM_ID}`, { name: 'Changed' }],
  ['POST', `/stops/${ITEM_ID}/place`, { newPlaceId: randomUUID() }],
  ['DELETE', `/stops/${ITEM_ID}`, undefined],
  ['PUT', `/flights/${ITEM_ID}`, { ...FLIGHT, note: 'Changed' }],
  ['DELETE', `/flights/${ITEM_ID}`, undefined],
  ['PUT', `/hotels/${ITEM_ID}`, buildHotel({ note: 'Changed' })],
  ['DELETE', `/hotels/${ITEM_ID}`, undefined],
  ['PATCH', `/documents/${ITEM_ID}`, { name: 'Changed' }],
  ['DELETE', `/documents/${ITEM_ID}`, undefined],
])("answers 404 to another user's %s /trips/:id%s", async (method, path, body) => {
  const response = await sendRequest(otherUser, method, `/trips/${trip.id}${path}`, body);

  expect(response.statusCode).toBe(404);
  expect(await fetchTrip(owner, trip)).toEqual(trip);
});

it("omits another user's trips from the list", async () => {
  const response = await sendRequest(await createUser(), 'GET', '/trips');

  expect(response.json()).toEqual({ trips: [] });
});

it("refuses to create a trip with the id of another user's trip", async () => {
  expect(await createTrip(otherUser, { id: trip.id })).toMatchObject({ code: 'not_found' });
});

it("refuses to attach a document to another user's trip", async () => {
  const response = await attachDocument(otherUser, trip, await storeDocumentFile(otherUser));

  expect(response.statusCode).toBe(404);
});

it("refuses to attach another user's file", async () => {
  const response = await attachDocument(
    otherUser,
    await createTrip(otherUser),
    await storeDocumentFile(owner),
  );

  expect(response.statusCode).toBe(404);
});

it("refuses a stop that links another user's place", async () => {
  const placeId = randomUUID();
  await sendRequest(owner, 'POST', '/places', { id: placeId, name: 'Bar', lat: 1, lon: 1 });

  const response = await addStops(otherUser, await createTrip(otherUser), DATE, [
    buildStop('Bar', { placeId }),
  ]);

  expect(response.statusCode).toBe(404);
});
