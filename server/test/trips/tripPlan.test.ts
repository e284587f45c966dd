import { beforeEach, expect, it } from 'vitest';
import { TRIP_LIMITS } from '../../src/trips/limits.js';
import { saveTripPlan } from '../../src/trips/writeTrips.js';
import { createUser } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import {
  attachDocument,
  buildFlight,
  buildHotel,
  buildStop,
  buildTrip,
  fetchTrip,
  getStopNamesByDay,
  storeDocumentFile,
} from './tripFixtures.js';

let user;
let plan;

beforeEach(async () => {
  user = await createUser();
  plan = buildTrip({
    destination: 'Tokyo',
    importedFrom: 'assistant',
    days: [{ date: '2031-04-05', stops: [buildStop('Sushi'), buildStop('Market')] }],
    flights: [buildFlight('PDX 2031-04-03 11:40', 'HND 2031-04-04 14:35')],
    hotels: [buildHotel()],
  });
});

function savePlan(owner, overrides = {}) {
  return db.transaction(tx => saveTripPlan(tx, owner.id, { ...plan, ...overrides }));
}

it('creates a trip with its stops, flights and hotels', async () => {
  const trip = await savePlan(user);

  expect(trip).toMatchObject({
    importedFrom: 'assistant',
    flights: plan.flights,
    hotels: plan.hotels,
  });
  expect(getStopNamesByDay(trip)).toEqual([[], [], ['Sushi', 'Market']]);
});

it('replaces the dates, stops and bookings of an existing trip', async () => {
  await savePlan(user);

  const trip = await savePlan(user, {
    endDate: '2031-04-03',
    days: [{ date: '2031-04-03', stops: [buildStop('Ramen')] }],
    flights: [],
  });

  expect(trip).toMatchObject({ flights: [], hotels: plan.hotels });
  expect(getStopNamesByDay(trip)).toEqual([['Ramen']]);
});

it("keeps a trip readable when a venue's address exceeds addressLength", async () => {
  const stops = [buildStop('Sushi', { address: 'a'.repeat(TRIP_LIMITS.addressLength + 1) })];

  const trip = await savePlan(user, { days: [{ date: plan.startDate, stops }] });

  const { days } = await fetchTrip(user, trip);
  expect(days[0].stops[0].address).toHaveLength(TRIP_LIMITS.addressLength);
});

it('keeps the documents of an existing trip', async () => {
  const document = await storeDocumentFile(user);
  await attachDocument(user, await savePlan(user), document);

  const trip = await savePlan(user, { title: 'Revised' });

  expect(trip.documents).toMatchObject([document]);
});

it('leaves an existing trip unchanged when the new plan is refused', async () => {
  const trip = await savePlan(user);

  await expect(savePlan(user, { endDate: '2031-04-04' })).rejects.toMatchObject({
    code: 'conflict',
  });

  expect(await fetchTrip(user, trip)).toEqual(trip);
});

it("refuses the id of another user's trip", async () => {
  await savePlan(user);

  await expect(savePlan(await createUser())).rejects.toMatchObject({ code: 'not_found' });
});
