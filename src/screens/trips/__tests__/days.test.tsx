import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPlace } from '../../../../test/support/buildPlace';
import { buildStop, buildTrip } from '../../../../test/support/buildTrip';
import { pressButton, pressControl } from '../../../../test/support/pressControl';
import {
  fillFields,
  openTrip,
  openTripsTab,
  setConnectivity,
  waitForRequestBody,
} from '../../../../test/support/tripScreens';
import { addCalendarDays, getToday } from '../../../dates/calendarDates';

const cafe = buildStop('Cafe', { lat: 35.67, lon: 139.76, time: '15:00' });
const market = buildStop('Market');
const sushi = buildStop('Sushi', { lat: 35.66, lon: 139.77, time: '12:00' });
const ramen = buildStop('Ramen');
const trip = buildTrip({ stopsByDay: [[cafe, market, sushi], [], [ramen]] });

describe('the trips list', () => {
  it('shows a trip that an assistant saved when the app returns to the foreground', async () => {
    const { api } = await openTripsTab([]);
    await screen.findByText('Where to next?');
    act(() => focusManager.setFocused(false));
    api.routes['GET /trips'] = { trips: [buildTrip({ importedFrom: 'assistant' })] };

    act(() => focusManager.setFocused(true));

    expect(await screen.findByText('From your assistant')).toBeOnTheScreen();
  });

  it.each([
    ['Past', -1],
    ['Happening now', 0],
    ['Upcoming', 1],
  ])('lists a trip under "%s" when it is %i days from today', async (heading, offsetDays) => {
    const date = addCalendarDays(getToday(), offsetDays);

    await openTripsTab([buildTrip({ startDate: date, endDate: date })]);

    expect(await screen.findByText(heading)).toBeOnTheScreen();
  });
});

describe('the trip editor', () => {
  it('creates a trip with the tapped dates', async () => {
    const month = getToday().slice(0, 'YYYY-MM'.length);
    const { api } = await openTripsTab([]);
    await pressButton('New trip');

    await fillFields({ 'Trip name': ' Lisbon ' });
    await pressControl('checkbox', / 1,/);
    await pressControl('checkbox', / 4,/);
    await pressButton('Create trip');

    expect(await waitForRequestBody(api, 'POST /trips')).toMatchObject({
      title: 'Lisbon',
      startDate: `${month}-01`,
      endDate: `${month}-04`,
    });
  });

  it('asks before it moves the stops of a removed day', async () => {
    const { api } = await openTrip(trip);
    await pressButton('More actions');
    await pressButton('Edit trip');
    await pressControl('checkbox', /April 3,/);
    await pressControl('checkbox', /April 4,/);

    await pressButton('Save');
    await screen.findByText(/1 stop is on a day you’re removing/);
    await pressButton('Shorten and move stops');

    const { dayOrders } = await waitForRequestBody(api, 'PATCH /trips/:id');
    expect(dayOrders).toContainEqual({ date: '2099-04-04', stopIds: ['Ramen'] });
  });
});

describe('a day', () => {
  it('opens on today during the trip', async () => {
    const dates = {
      startDate: addCalendarDays(getToday(), -1),
      endDate: addCalendarDays(getToday(), 1),
    };

    await openTrip(buildTrip({ ...dates, stopsByDay: [[cafe], [ramen]] }));

    expect(await screen.findByText('Ramen')).toBeOnTheScreen();
  });

  it('draws the offline map with the stop numbers of the list', async () => {
    const { api } = await openTrip(trip);

    setConnectivity(api, false);

    const map = await screen.findByTestId('offline-day-map', { includeHiddenElements: true });
    act(() => map.props.onLayout({ nativeEvent: { layout: { width: 358, height: 210 } } }));
    expect(map).toHaveTextContent(['N', '0.2 mi', '1', '3'].join(''));
  });

  it.each([
    ['Move Sushi earlier', ['Cafe', 'Sushi', 'Market']],
    ['Sort by time', ['Sushi', 'Market', 'Cafe']],
  ])('saves the order after "%s"', async (buttonName, stopIds) => {
    const { api } = await openTrip(trip);
    await pressButton('Reorder');

    await pressButton(buttonName);

    expect(await waitForRequestBody(api, 'PUT /trips/:id/stop-order')).toEqual({
      dayOrders: [{ date: '2099-04-03', stopIds }],
    });
  });

  it('saves a stop to the map', async () => {
    const place = buildPlace({ name: 'Cafe' });
    const linkedTrip = buildTrip({ stopsByDay: [[{ ...cafe, placeId: place.id }]] });
    const { api } = await openTrip(trip, {
      routes: { 'POST /trips/:id/stops/Cafe/place': linkedTrip },
    });
    api.routes['GET /places'] = { places: [place], nextCursor: null };

    await pressButton('Save Cafe to my map');

    expect(await screen.findByLabelText('Open saved place Cafe')).toBeOnTheScreen();
  });

  it('does not offer to save a stop with approximate coordinates', async () => {
    await openTrip(buildTrip({ stopsByDay: [[{ ...cafe, isApproximate: true }]] }));

    await screen.findByText('Approximate location');

    expect(screen.queryByLabelText('Save Cafe to my map')).toBeNull();
  });

  it('replaces its full map with an empty state when the last located stop is removed', async () => {
    await openTrip(buildTrip({ stopsByDay: [[cafe]] }));
    await pressButton('Open the day’s map');
    await pressButton(/^1\. Cafe/);

    await pressButton('Remove stop');

    expect(await screen.findByText('No stops on the map for this day.')).toBeOnTheScreen();
  });
});

describe('adding stops', () => {
  const SEARCH_LABEL = 'Search or type any stop';

  async function selectTextStop(text) {
    // A role query is slow on a day with 50 stops.
    fireEvent.press(await screen.findByLabelText('Add stops'));
    await fillFields({ [SEARCH_LABEL]: text });
    await pressControl('checkbox', new RegExp(text));
  }

  it('adds a whole list in its order', async () => {
    const places = [
      buildPlace({ name: 'Bar', externalRef: 'bar' }),
      buildPlace({ name: 'Deli', externalRef: 'deli' }),
    ];
    const list = {
      id: 'list-1',
      name: 'Ginza',
      kind: 'city',
      placeIds: [places[1].id, places[0].id],
    };
    const { api } = await openTrip(trip, {
      routes: { 'GET /places': { places, nextCursor: null }, 'GET /lists': { lists: [list] } },
    });
    await pressButton('Add stops');

    await pressControl('checkbox', 'Ginza, 2 places');
    await pressButton('Add 2 stops');

    const { stops } = await waitForRequestBody(api, 'POST /trips/:id/stops');
    expect(stops.map(stop => stop.placeId)).toEqual(list.placeIds);
  });

  it('clears the search when its text is selected as a stop', async () => {
    await openTrip(trip);

    await selectTextStop('Walk by the river');

    expect(await screen.findByRole('checkbox', { name: /^Walk by the river/ })).toBeChecked();
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });

  it('adds a stop once after a double tap', async () => {
    const { api } = await openTrip(trip);
    setConnectivity(api, false);
    await selectTextStop('Walk by the river');

    const addButton = screen.getByLabelText('Add 1 stop');
    act(() => [addButton, addButton].forEach(button => fireEvent.press(button)));

    expect(await screen.findAllByLabelText(/^\d\. Walk by the river/)).toHaveLength(1);
  });

  it('rejects a stop above the limit per day', async () => {
    const stops = Array.from({ length: 50 }, (_, index) => buildStop(`Stop ${index}`));
    await openTrip(buildTrip({ stopsByDay: [stops] }));
    await selectTextStop('One more');

    expect(await screen.findByText('A day can have up to 50 stops.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add 1 stop')).toBeDisabled();
  });
});

describe('the stop editor', () => {
  let api;

  beforeEach(async () => {
    ({ api } = await openTrip(trip));
    await pressButton(/^2\. Market/);
  });

  it('parses a 12-hour time', async () => {
    await fillFields({ Time: '7pm' });

    await pressButton('Save');

    expect(await waitForRequestBody(api, 'PATCH /trips/:id/stops/Market')).toMatchObject({
      time: '19:00',
    });
  });

  it('keeps an unreadable time in its field, with an example', async () => {
    await fillFields({ Time: 'after lunch' });

    await pressButton('Save');

    expect(await screen.findByText('Enter a time like 7pm or 19:30.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('after lunch');
  });

  it('moves the stop to the end of another day', async () => {
    await pressControl('tab', /^Day 3/);

    await pressButton('Save');

    expect(await waitForRequestBody(api, 'PUT /trips/:id/stop-order')).toEqual({
      dayOrders: [{ date: '2099-04-05', stopIds: ['Ramen', 'Market'] }],
    });
  });

  it('shows the new date of a moved stop in a toast', async () => {
    await pressControl('tab', /^Day 3/);

    await pressButton('Save');

    expect(await screen.findByText('Moved to Sun, Apr 5')).toBeOnTheScreen();
  });

  it('restores a removed stop on Undo, without a request', async () => {
    await pressButton('Remove stop');

    await pressButton('Undo');

    expect(await screen.findByLabelText(/^2\. Market/)).toBeOnTheScreen();
    expect(api.findRequests('DELETE /trips/:id/stops/Market')).toEqual([]);
  });

  it('asks before it discards a typed note', async () => {
    await fillFields({ Note: 'Cash only' });

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
