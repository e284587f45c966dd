import { randomUUID } from 'node:crypto';
import { addCalendarDays, getToday } from '../../src/dates/calendarDates';
import { failRequests, stallRequests } from '../support/accountSteps';
import { getButton, openTab, pressButton } from '../support/controls';
import { createUser, expect, test } from '../support/fixtures';
import {
  fillFields,
  openBookings,
  openTrip,
  pressCalendarDay,
  selectDay,
} from '../support/tripSteps';

const LONG_NAME = 'La Muy Antigua Taberna de los Hermanos Fernández del Mercado';

test('the trips list', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser({ state: 'demo' }));
  await openTab(page, 'Trips');
  await expect(page.getByText('Ready offline')).toBeVisible();
  await captureScreen('trips');

  await pressButton(page, 'Add a trip');
  await captureScreen('trips-add-sheet');
});

test('the trips list without data', async ({ page, phone, captureScreen }) => {
  await stallRequests(page, '/trips');
  await phone.launchApp(await createUser());
  await openTab(page, 'Trips');
  await captureScreen('trips-loading');

  await failRequests(page, '/trips');
  await phone.restartApp();
  await openTab(page, 'Trips');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('trips-error');
});

test('a new trip', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser());
  await openTab(page, 'Trips');
  await expect(page.getByText('Where to next?')).toBeVisible();
  await captureScreen('trips-empty');

  await pressButton(page, 'New trip');
  await pressButton(page, 'Create trip');
  await captureScreen('trip-editor-errors');

  await fillFields(page, { 'Trip name': 'Lisbon with Ana', City: 'Lisbon' });
  await pressButton(page, 'Next month');
  await pressCalendarDay(page, 11);
  await pressCalendarDay(page, 19);
  await captureScreen('trip-editor');

  await pressButton(page, 'Create trip');
  await captureScreen('trip-day-empty');

  await pressButton(page, 'Add stops');
  await captureScreen('trip-add-stops-empty');

  await pressButton(page, 'Back');
  await openBookings(page);
  await captureScreen('trip-bookings-empty');
});

test("a trip's days", async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser({ state: 'demo' }));
  await openTrip(page, 'Tokyo in spring');
  await selectDay(page, 3);
  await captureScreen('trip-days');

  await pressButton(page, 'Open the day’s map');
  await captureScreen('trip-day-map');

  await phone.setOffline(true);
  await expect(page.getByTestId('offline-day-map').last()).toBeVisible();
  await captureScreen('trip-day-map-offline');

  await pressButton(page, 'Back');
  await captureScreen('trip-days-offline');

  await phone.setOffline(false);
  await pressButton(page, 'Reorder');
  await pressButton(page, 'Move Sushi Hayate earlier');
  await getButton(page, 'Sort by time').scrollIntoViewIfNeeded();
  await captureScreen('trip-reorder');
});

test('adding and editing stops', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser({ state: 'demo' }));
  await openTrip(page, 'Tokyo in spring');
  await selectDay(page, 2);
  await pressButton(page, /^1\. Pick up transit cards/);
  await captureScreen('trip-stop-editor');

  await pressButton(page, 'Back');
  await pressButton(page, /^2\. Udon Shirakumo/);
  await pressButton(page, /^Change location/);
  await expect(getButton(page, /^Udon Shirakumo/)).toBeVisible();
  await captureScreen('trip-stop-location');

  await pressButton(page, 'Back');
  await pressButton(page, 'Remove stop');
  await captureScreen('trip-stop-removed');

  await pressButton(page, 'Add stops');
  await page.getByRole('checkbox', { name: 'Kissa Aoi' }).click();
  await captureScreen('trip-add-stops');

  await fillFields(page, { 'Search or type any stop': 'Sushi' });
  await expect(page.getByText('More places')).toBeVisible();
  await captureScreen('trip-add-stops-search');

  await phone.setOffline(true);
  await fillFields(page, { 'Search or type any stop': 'Ramen' });
  await expect(page.getByText('Can’t search for more places')).toBeVisible();
  await captureScreen('trip-add-stops-offline');
});

test('shortening and deleting a trip', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser({ state: 'demo' }));
  await openTrip(page, 'Tokyo in spring');
  await pressButton(page, 'More actions');
  await captureScreen('trip-menu');

  await pressButton(page, 'Edit trip');
  await pressCalendarDay(page, 3);
  await pressCalendarDay(page, 6);
  await pressButton(page, 'Save');
  await captureScreen('trip-shorten');

  await pressButton(page, 'Shorten and move stops');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete trip');
  await captureScreen('trip-delete');
});

test('a trip in progress, with long names', async ({ page, phone, captureScreen }) => {
  const user = await createUser();
  const id = randomUUID();
  const startDate = addCalendarDays(getToday(), -2);
  const location = { address: LONG_NAME, lat: 40.4154, lon: -3.7089 };
  const dateTime = { date: startDate, time: '22:45' };
  await user.api.post('/trips', {
    id,
    title: LONG_NAME,
    startDate,
    endDate: addCalendarDays(startDate, 13),
  });
  await user.api.post(`/trips/${id}/stops`, {
    date: startDate,
    stops: [
      {
        ...location,
        id,
        name: LONG_NAME,
        note: LONG_NAME,
        time: '22:45',
        isApproximate: true,
        externalRef: null,
        placeId: null,
      },
    ],
  });
  await user.api.put(`/trips/${id}/hotels/${id}`, {
    ...location,
    hotelName: LONG_NAME,
    checkIn: dateTime,
    checkOut: { date: null, time: null },
    note: 'Booking 88213',
  });
  await user.api.put(`/trips/${id}/flights/${id}`, {
    carrier: LONG_NAME,
    flightNo: 'IB 6402',
    note: 'Seat 32A',
    depart: { ...dateTime, airportCode: 'MEX' },
    arrive: { date: addCalendarDays(startDate, 1), time: '16:20', airportCode: 'MAD' },
  });
  await phone.launchApp(user);
  await openTab(page, 'Trips');
  await expect(page.getByText('Happening now')).toBeVisible();
  await captureScreen('trips-long-names');

  await openTrip(page, LONG_NAME);
  await selectDay(page, 1);
  await captureScreen('trip-days-long-names');

  await openBookings(page);
  await captureScreen('trip-bookings-long-names');

  await phone.setOffline(true);
  await user.api.delete(`/trips/${id}`);
  await phone.setOffline(false);
  await expect(page.getByText('This is no longer here')).toBeVisible();
  await captureScreen('trip-missing');
});
