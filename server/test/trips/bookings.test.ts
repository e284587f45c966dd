import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { findAirport } from '../../src/trips/airports.js';
import { createUser, sendRequest } from '../support/testApp.js';
import {
  addStops,
  buildFlight,
  buildHotel,
  buildStop,
  createTrip,
  fetchTrip,
  putFlight,
  putHotel,
} from './tripFixtures.js';

const OUTBOUND_FLIGHT = buildFlight('PDX 2031-04-03 11:40', 'HND 2031-04-04 14:35');

let user;
let trip;

beforeEach(async () => {
  user = await createUser();
  trip = await createTrip(user);
});

describe('airports', () => {
  it('returns the time zone of a code in any case', async () => {
    const flight = buildFlight('pdx 2031-04-03', 'hnd 2031-04-04');

    const response = await sendRequest(user, 'POST', '/flight-schedule', flight);

    expect(response.json().arrive).toMatchObject({ airportCode: 'HND', timeZone: 'Asia/Tokyo' });
  });

  it('finds an airport that is listed in two time zones with the same offsets', () => {
    expect(findAirport('BSL')).toEqual({ code: 'BSL', timeZone: 'Europe/Paris' });
  });

  it('returns null for a code that is listed with different offsets', () => {
    expect(findAirport('SHO')).toBeNull();
  });
});

describe('flights', () => {
  it('accepts an arrival at an earlier local time across the date line', async () => {
    const response = await putFlight(
      user,
      trip,
      buildFlight('NRT 2031-04-05 19:53', 'EWR 2031-04-05 18:59'),
    );

    expect(response.json().flights).toMatchObject([
      {
        depart: { date: '2031-04-05', time: '19:53', timeZone: 'Asia/Tokyo' },
        arrive: { date: '2031-04-05', time: '18:59', timeZone: 'America/New_York' },
        durationMinutes: 12 * 60 + 6,
      },
    ]);
  });

  it.each([
    ['an arrival on the previous date', 'AKL 2031-04-04 10:00', 'HNL 2031-04-03 19:45', 525],
    ['a change to daylight saving time', 'LAX 2031-03-08 22:00', 'JFK 2031-03-09 07:30', 330],
    ['a missing time', 'PDX 2031-04-03 11:40', 'HND 2031-04-04', null],
    ['an unknown airport', 'PDX 2031-04-03 11:40', 'QQQ 2031-04-03 09:00', null],
  ])('computes the duration with %s', async (_, departure, arrival, expectedMinutes) => {
    const response = await putFlight(user, trip, buildFlight(departure, arrival));

    expect(response.json().flights[0].durationMinutes).toBe(expectedMinutes);
  });

  it('rejects a later local time that is an earlier instant', async () => {
    const response = await putFlight(
      user,
      trip,
      buildFlight('PDX 2031-04-03 11:40', 'HND 2031-04-03 14:35'),
    );

    expect(response.json()).toMatchObject({ reason: 'arrival_before_departure' });
  });

  it('changes nothing when a flight is saved as it was read', async () => {
    const { flights } = (await putFlight(user, trip, OUTBOUND_FLIGHT)).json();

    const response = await putFlight(user, trip, flights[0], flights[0].id);

    expect(response.json().flights).toEqual(flights);
  });

  it('orders flights by the instant of departure', async () => {
    await putFlight(user, trip, buildFlight('SFO 2031-04-05 14:00', 'PDX 2031-04-05 15:45'));
    await putFlight(user, trip, buildFlight('NRT 2031-04-05 17:00', 'SFO 2031-04-05 10:30'));

    const { flights } = await fetchTrip(user, trip);

    expect(flights.map(flight => flight.depart.airportCode)).toEqual(['NRT', 'SFO']);
  });

  it('deletes a flight', async () => {
    const flightId = randomUUID();
    await putFlight(user, trip, OUTBOUND_FLIGHT, flightId);

    await sendRequest(user, 'DELETE', `/trips/${trip.id}/flights/${flightId}`);

    expect((await fetchTrip(user, trip)).flights).toEqual([]);
  });
});

describe('hotels', () => {
  it('replaces the hotel that has the same id', async () => {
    const hotelId = randomUUID();
    const editedHotel = buildHotel({ note: 'Room 402' });
    await putHotel(user, trip, buildHotel(), hotelId);

    const response = await putHotel(user, trip, editedHotel, hotelId);

    expect(response.json().hotels).toMatchObject([editedHotel]);
  });

  it('takes the time zone from its coordinates', async () => {
    const response = await putHotel(user, trip, buildHotel({ lat: 38.71, lon: -9.14 }));

    expect(response.json().hotels[0].timeZone).toBe('Europe/Lisbon');
  });

  it('takes the time zone from the inbound flight without coordinates', async () => {
    await putFlight(user, trip, OUTBOUND_FLIGHT);

    const response = await putHotel(user, trip, buildHotel());

    expect(response.json().hotels[0].timeZone).toBe('Asia/Tokyo');
  });

  it('takes the time zone from a located stop without a flight', async () => {
    await addStops(user, trip, '2031-04-04', [buildStop('Market', { lat: 37.57, lon: 127 })]);

    const response = await putHotel(user, trip, buildHotel());

    expect(response.json().hotels[0].timeZone).toBe('Asia/Seoul');
  });

  it('rejects a check-out before the check-in', async () => {
    const response = await putHotel(
      user,
      trip,
      buildHotel({ checkOut: { date: '2031-04-03', time: null } }),
    );

    expect(response.json()).toMatchObject({ reason: 'check_out_before_check_in' });
  });

  it('deletes a hotel', async () => {
    const hotelId = randomUUID();
    await putHotel(user, trip, buildHotel(), hotelId);

    await sendRequest(user, 'DELETE', `/trips/${trip.id}/hotels/${hotelId}`);

    expect((await fetchTrip(user, trip)).hotels).toEqual([]);
  });
});
