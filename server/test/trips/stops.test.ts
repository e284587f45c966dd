import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { updateUser } from '../../src/account/users.js';
import { TRIP_LIMITS } from '../../src/trips/limits.js';
import { EXPIRED_PLAN } from '../billing/billingFixtures.js';
import { createUser, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import { addStops, buildStop, createTrip, fetchTrip, getStopNamesByDay } from './tripFixtures.js';

const FIRST_DATE = '2031-04-03';
const SECOND_DATE = '2031-04-04';
const COORDINATES = { lat: 35.7106, lon: 139.7925 };
const cafe = buildStop('Cafe', COORDINATES);
const market = buildStop('Market');
const sushi = buildStop('Sushi');

let user;
let trip;

beforeEach(async () => {
  user = await createUser();
  trip = await createTrip(user, { endDate: SECOND_DATE });
  await addStops(user, trip, FIRST_DATE, [cafe, market]);
});

const sendTripRequest = async (method, path, body) =>
  (await sendRequest(user, method, `/trips/${trip.id}${path}`, body)).json();
const fetchStopNames = async () => getStopNamesByDay(await fetchTrip(user, trip));
const fetchPlaces = async () => (await sendRequest(user, 'GET', '/places')).json().places;

describe('adding stops', () => {
  it('appends to the day', async () => {
    await addStops(user, trip, FIRST_DATE, [sushi]);

    expect(await fetchStopNames()).toEqual([['Cafe', 'Market', 'Sushi'], []]);
  });

  it('ignores a repeated request', async () => {
    await addStops(user, trip, FIRST_DATE, [cafe, market]);

    expect(await fetchStopNames()).toEqual([['Cafe', 'Market'], []]);
  });

  it('refuses a date outside the trip', async () => {
    const response = await addStops(user, trip, '2031-04-09', [sushi]);

    expect(response.json()).toMatchObject({ reason: 'stop_outside_trip' });
  });

  it('adds no stop of a request that exceeds stopsPerDay', async () => {
    const stops = Array.from({ length: TRIP_LIMITS.stopsPerDay - 1 }, () => buildStop('Extra'));

    const response = await addStops(user, trip, FIRST_DATE, stops);

    expect(response.json()).toMatchObject({ code: 'limit_exceeded', reason: 'stopsPerDay' });
    expect(await fetchStopNames()).toEqual([['Cafe', 'Market'], []]);
  });

  it.each([
    ['a latitude without a longitude', { lat: 35.7 }],
    ['a time that is not HH:mm', { time: '25:00' }],
  ])('rejects %s', async (_, overrides) => {
    const response = await addStops(user, trip, FIRST_DATE, [buildStop('Sushi', overrides)]);

    expect(response.statusCode).toBe(400);
  });
});

describe('ordering stops', () => {
  const orderDay = (date, stops) =>
    sendTripRequest('PUT', '/stop-order', {
      dayOrders: [{ date, stopIds: stops.map(stop => stop.id) }],
    });

  it('reorders a day', async () => {
    await orderDay(FIRST_DATE, [market, cafe]);

    expect(await fetchStopNames()).toEqual([['Market', 'Cafe'], []]);
  });

  it('moves a stop to another day', async () => {
    await addStops(user, trip, SECOND_DATE, [sushi]);

    await orderDay(SECOND_DATE, [sushi, cafe]);

    expect(await fetchStopNames()).toEqual([['Market'], ['Sushi', 'Cafe']]);
  });

  it('keeps a stop that a stale order omits', async () => {
    await addStops(user, trip, FIRST_DATE, [sushi]);

    await orderDay(FIRST_DATE, [market, cafe]);

    expect(await fetchStopNames()).toEqual([['Market', 'Cafe', 'Sushi'], []]);
  });

  it('ignores unknown and repeated ids', async () => {
    await orderDay(FIRST_DATE, [sushi, market, cafe, market]);

    expect(await fetchStopNames()).toEqual([['Market', 'Cafe'], []]);
  });
});

describe('editing a stop', () => {
  it('changes only the fields that are sent', async () => {
    const changes = { time: '09:00', note: 'Thick toast' };

    const { days } = await sendTripRequest('PATCH', `/stops/${cafe.id}`, changes);

    expect(days[0].stops).toEqual([{ ...cafe, ...changes }, market]);
  });

  it('gives a text stop a location', async () => {
    const location = {
      ...COORDINATES,
      address: '1 Asakusa',
      isApproximate: false,
      externalRef: null,
      placeId: null,
    };

    const { days } = await sendTripRequest('PATCH', `/stops/${market.id}`, { location });

    expect(days[0].stops[1]).toEqual({ ...market, ...location });
  });

  it('deletes a stop', async () => {
    await sendRequest(user, 'DELETE', `/trips/${trip.id}/stops/${cafe.id}`);

    expect(await fetchStopNames()).toEqual([['Market'], []]);
  });
});

describe('saving a stop to the map', () => {
  const saveAsPlace = (stop, newPlaceId = randomUUID()) =>
    sendTripRequest('POST', `/stops/${stop.id}/place`, { newPlaceId });

  it('creates no place until it is requested', async () => {
    expect(await fetchPlaces()).toEqual([]);
  });

  it('creates a place and links the stop to it', async () => {
    const { days } = await saveAsPlace(cafe);

    expect(await fetchPlaces()).toMatchObject([
      { id: days[0].stops[0].placeId, name: 'Cafe', ...COORDINATES },
    ]);
  });

  it('links to the existing place with the same name and position', async () => {
    const placeId = randomUUID();
    await sendRequest(user, 'POST', '/places', { id: placeId, name: 'Cafe', ...COORDINATES });

    const { days } = await saveAsPlace(cafe);

    expect(days[0].stops[0].placeId).toBe(placeId);
  });

  it("uses the stop's own fields when the index no longer has its venue", async () => {
    const stop = buildStop('Closed Bar', { ...COORDINATES, externalRef: 'removed_1' });
    await addStops(user, trip, SECOND_DATE, [stop]);

    await saveAsPlace(stop);

    expect(await fetchPlaces()).toMatchObject([{ name: 'Closed Bar', externalRef: null }]);
  });

  it('refuses a stop without coordinates', async () => {
    expect(await saveAsPlace(market)).toMatchObject({ reason: 'stop_not_located' });
  });

  it('answers 402 without an active plan', async () => {
    await updateUser(db, user.id, EXPIRED_PLAN);

    expect(await saveAsPlace(cafe)).toMatchObject({ code: 'plan_required' });
  });

  it('keeps the stop when its place is deleted', async () => {
    const placeId = randomUUID();
    await saveAsPlace(cafe, placeId);

    await sendRequest(user, 'DELETE', `/places/${placeId}`);

    expect((await fetchTrip(user, trip)).days[0].stops[0]).toEqual(cafe);
  });
});
