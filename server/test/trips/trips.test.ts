import { beforeEach, describe, expect, it } from 'vitest';
import { updateUser } from '../../src/account/users.js';
import { trips } from '../../src/db/schema/trips.js';
import { TRIP_LIMITS } from '../../src/trips/limits.js';
import { EXPIRED_PLAN } from '../billing/billingFixtures.js';
import { createUser, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import {
  addStops,
  buildStop,
  buildTrip,
  createTrip,
  fetchTrip,
  getStopNamesByDay,
} from './tripFixtures.js';

let user;

beforeEach(async () => {
  user = await createUser();
});

async function fetchTrips() {
  return (await sendRequest(user, 'GET', '/trips')).json().trips;
}

describe('creating a trip', () => {
  it.each([
    ['a single day', ['2031-04-03']],
    ['the start of daylight saving time', ['2031-03-08', '2031-03-09', '2031-03-10']],
    ['the end of daylight saving time', ['2031-11-01', '2031-11-02', '2031-11-03']],
    ['a leap day', ['2032-02-28', '2032-02-29', '2032-03-01']],
    ['the end of a year', ['2031-12-31', '2032-01-01']],
  ])('returns one day per date for %s', async (_, expectedDates) => {
    const trip = await createTrip(user, {
      startDate: expectedDates[0],
      endDate: expectedDates.at(-1),
    });

    expect(trip.days.map(day => day.date)).toEqual(expectedDates);
  });

  it('stores one trip when the request is sent twice concurrently', async () => {
    const body = buildTrip();

    await Promise.all([createTrip(user, body), createTrip(user, body)]);

    expect(await fetchTrips()).toMatchObject([{ id: body.id, importedFrom: 'manual' }]);
  });

  it('answers 402 without an active plan', async () => {
    await updateUser(db, user.id, EXPIRED_PLAN);

    expect(await createTrip(user)).toMatchObject({ code: 'plan_required' });
  });

  it.each([
    ['a blank title', { title: '  ' }],
    ['a date that does not exist', { startDate: '2031-02-30' }],
    ['the year 0', { startDate: '0000-01-01', endDate: '0000-01-02' }],
    ['an end before the start', { endDate: '2031-04-02' }],
  ])('rejects %s', async (_, overrides) => {
    expect(await createTrip(user, overrides)).toMatchObject({ code: 'validation_failed' });
  });

  it('rejects a trip longer than daysPerTrip', async () => {
    const error = await createTrip(user, { startDate: '2031-01-01', endDate: '2031-04-01' });

    expect(error).toMatchObject({ code: 'limit_exceeded', reason: 'daysPerTrip' });
  });

  it('rejects a trip beyond tripsPerUser', async () => {
    const buildRow = () => buildTrip({ userId: user.id, importedFrom: 'manual' });
    await db.insert(trips).values(Array.from({ length: TRIP_LIMITS.tripsPerUser }, buildRow));

    expect(await createTrip(user)).toMatchObject({
      code: 'limit_exceeded',
      reason: 'tripsPerUser',
    });
  });
});

describe('listing trips', () => {
  it('returns whole trips by start date', async () => {
    const laterTrip = await createTrip(user, { startDate: '2031-04-05' });
    const earlierTrip = await createTrip(user, { endDate: '2031-04-03' });
    await addStops(user, laterTrip, '2031-04-05', [buildStop('Sushi')]);
    await addStops(user, earlierTrip, '2031-04-03', [buildStop('Ramen')]);

    expect((await fetchTrips()).map(getStopNamesByDay)).toEqual([[['Ramen']], [['Sushi']]]);
  });

  it('works after the plan has expired', async () => {
    await createTrip(user);
    await updateUser(db, user.id, EXPIRED_PLAN);

    expect(await fetchTrips()).toHaveLength(1);
  });
});

describe('editing a trip', () => {
  const lastDayStop = buildStop('Sushi');
  let trip;

  beforeEach(async () => {
    trip = (await addStops(user, await createTrip(user), '2031-04-05', [lastDayStop])).json();
  });

  const patchTrip = async changes =>
    (await sendRequest(user, 'PATCH', `/trips/${trip.id}`, changes)).json();

  it('changes only the fields that are sent', async () => {
    expect(await patchTrip({ title: 'Hanami' })).toEqual({ ...trip, title: 'Hanami' });
  });

  it('refuses dates that leave a stop outside the trip', async () => {
    const error = await patchTrip({ endDate: '2031-04-04' });

    expect(error).toMatchObject({ code: 'conflict', reason: 'stop_outside_trip' });
    expect(await fetchTrip(user, trip)).toEqual(trip);
  });

  it('shortens the trip when the request moves the affected stops', async () => {
    const dayOrders = [{ date: '2031-04-04', stopIds: [lastDayStop.id] }];

    const shortenedTrip = await patchTrip({ endDate: '2031-04-04', dayOrders });

    expect(getStopNamesByDay(shortenedTrip)).toEqual([[], ['Sushi']]);
  });

  it('answers 404 to another user', async () => {
    const response = await sendRequest(await createUser(), 'PATCH', `/trips/${trip.id}`, {});

    expect(response.statusCode).toBe(404);
  });

  it('deletes the trip', async () => {
    await sendRequest(user, 'DELETE', `/trips/${trip.id}`);

    expect(await fetchTrips()).toEqual([]);
  });
});
