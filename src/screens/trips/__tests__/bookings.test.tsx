import { act, screen, waitFor } from '@testing-library/react-native';
import { buildTrip } from '../../../../test/support/buildTrip';
import { createDeferredResponse } from '../../../../test/support/deferredResponse';
import { createErrorResponse } from '../../../../test/support/fakeApi';
import { pressButton, pressControl } from '../../../../test/support/pressControl';
import { fillFields, openBookings, waitForRequestBody } from '../../../../test/support/tripScreens';

const PUT_FLIGHT = 'PUT /trips/:id/flights/:itemId';
const PUT_HOTEL = 'PUT /trips/:id/hotels/:itemId';

describe('flights', () => {
  const flight = {
    id: 'flight-1',
    carrier: 'Pacific Air',
    flightNo: 'PA 70',
    depart: { airportCode: 'NRT', date: '2099-04-05', time: '19:53', timeZone: 'Asia/Tokyo' },
    arrive: { airportCode: 'EWR', date: '2099-04-05', time: '18:59', timeZone: 'America/New_York' },
    durationMinutes: 726,
    note: '',
  };
  const trip = buildTrip({ flights: [flight] });
  const answerWithDuration = durationMinutes => ({
    routes: { 'POST /flight-schedule': ({ body }) => ({ ...body, durationMinutes }) },
  });

  it("shows each airport's local date and time", async () => {
    await openBookings(trip);

    expect(
      await screen.findByLabelText(/NRT, 7:53\sPM, Sun, Apr 5, EWR, 6:59\sPM, Sun, Apr 5/),
    ).toBeOnTheScreen();
  });

  it('shifts no date or time when another field is edited', async () => {
    const { api } = await openBookings(trip, answerWithDuration(726));
    await pressButton(/^Pacific Air/);

    await fillFields({ Note: 'Seat 32A' });
    await pressButton('Save');

    expect(await waitForRequestBody(api, PUT_FLIGHT)).toMatchObject({
      depart: { date: '2099-04-05', time: '19:53' },
      arrive: { date: '2099-04-05', time: '18:59' },
    });
  });

  it('does not save a flight whose arrival precedes its departure', async () => {
    const { api } = await openBookings(trip, answerWithDuration(-60));
    await pressButton(/^Pacific Air/);

    await pressButton('Save');

    await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
    expect(await screen.findByText(/land before it takes off/)).toBeOnTheScreen();
    expect(api.findRequests(PUT_FLIGHT)).toEqual([]);
  });

  it('does not save a form that was discarded during the schedule request', async () => {
    const schedule = createDeferredResponse();
    const { api } = await openBookings(trip, {
      routes: { 'POST /flight-schedule': schedule.promise },
    });
    await pressButton(/^Pacific Air/);
    await fillFields({ Note: 'Seat 32A' });
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Save', busy: true });
    await pressButton('Back');
    await pressButton('Discard changes');

    await act(async () => schedule.resolve(flight));

    expect(await screen.findByRole('tab', { name: 'Bookings' })).toBeOnTheScreen();
    expect(api.findRequests(PUT_FLIGHT)).toEqual([]);
  });

  describe('in the editor of a refused flight', () => {
    beforeEach(async () => {
      await openBookings(buildTrip(), {
        routes: { [PUT_FLIGHT]: createErrorResponse(400, 'validation_failed') },
      });
      await pressButton('Add a flight');
      await fillFields({ From: 'pdx', To: 'hnd ', Airline: 'Pacific Air' });
      await pressButton('Save');
      await screen.findByText('The flight from PDX to HND wasn’t saved.');
      await pressButton('Edit');
      await screen.findByLabelText('Airline');
    });

    it('keeps the field values', () => {
      expect(screen.getByLabelText('Airline')).toHaveDisplayValue('Pacific Air');
    });

    it('offers no removal', () => {
      expect(screen.queryByLabelText('Remove flight')).toBeNull();
    });
  });
});

it("clears a hotel's coordinates when its name changes", async () => {
  const unsetDateTime = { date: null, time: null };
  const hotel = {
    id: 'hotel-1',
    hotelName: 'Hotel Kawabe',
    address: null,
    lat: 35.7,
    lon: 139.79,
    checkIn: unsetDateTime,
    checkOut: unsetDateTime,
    note: '',
  };
  const { api } = await openBookings(buildTrip({ hotels: [hotel] }));
  await pressButton(/^Hotel Kawabe/);

  await fillFields({ 'Hotel name': 'Ryokan Sumida' });
  await pressButton('Save');

  expect(await waitForRequestBody(api, PUT_HOTEL)).toMatchObject({ lat: null, lon: null });
});

describe('a new hotel', () => {
  let api;

  beforeEach(async () => {
    ({ api } = await openBookings(buildTrip()));
    await pressButton('Add a hotel');
    await fillFields({ 'Hotel name': 'Hotel Kawabe', 'Check-in time': '15.00' });
  });

  it("defaults to the trip's dates", async () => {
    await pressButton('Save');

    expect(await waitForRequestBody(api, PUT_HOTEL)).toMatchObject({
      checkIn: { date: '2099-04-03', time: '15:00' },
      checkOut: { date: '2099-04-05', time: null },
    });
  });

  it('rejects a check-in after the check-out', async () => {
    await pressButton(/^Check-in date/);
    await pressControl('checkbox', /April 9,/);

    await pressButton('Save');

    expect(await screen.findByText('Check-out can’t be before check-in.')).toBeOnTheScreen();
  });
});
