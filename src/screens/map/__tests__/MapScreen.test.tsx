import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildList, buildPlace, buildPlaceRoutes } from '../../../../test/support/buildPlace';
import { buildSource } from '../../../../test/support/buildSource';
import { createErrorResponse } from '../../../../test/support/fakeApi';
import { pressButton, pressControl } from '../../../../test/support/pressControl';
import { renderApp } from '../../../../test/support/renderApp';

const kumo = buildPlace();
const luigis = buildPlace({
  name: 'Luigi’s',
  cuisine: 'pizza',
  lat: 45.523,
  lon: -122.677,
  visitState: 'visited',
});
const kissa = buildPlace({
  name: 'Kissa Aoi',
  city: 'Tokyo',
  lat: 35.67,
  lon: 139.767,
  sources: [{ keywords: 'thick toast', imageKeys: [] }],
});

async function renderMap(places = [kumo, luigis, kissa]) {
  const app = await renderApp({
    routes: buildPlaceRoutes(places, [buildList({ placeIds: [luigis.id] })]),
  });
  await screen.findByText('2 places here');
  return app;
}

function waitForMarkers(expectedLabels) {
  const getLabels = () =>
    screen.queryAllByTestId(/^marker-/).map(marker => marker.props.accessibilityLabel);
  return waitFor(() => expect(getLabels()).toEqual(expectedLabels));
}

it('shows the empty state when there is no place', async () => {
  await renderApp();

  expect(await screen.findByText('Share a food video to get your first pin.')).toBeOnTheScreen();
});

it('opens a waiting source from the empty state', async () => {
  await renderApp({ routes: { 'GET /sources': { sources: [buildSource()], nextCursor: null } } });

  await pressButton('Review your first place');

  expect(await screen.findByText('Is this the place?')).toBeOnTheScreen();
});

it('loads the places on Retry after an error', async () => {
  const { api } = await renderApp({
    routes: { 'GET /places': createErrorResponse(500, 'internal_error') },
  });
  await screen.findByText('That didn’t load');
  Object.assign(api.routes, buildPlaceRoutes([kumo]));

  await pressButton('Retry');

  await waitForMarkers(['Kumo Ramen, Want to visit']);
});

it('joins the pages of places', async () => {
  const answerPage = ({ params }) =>
    params.cursor
      ? { places: [luigis], nextCursor: null }
      : { places: [kumo], nextCursor: kumo.id };

  await renderApp({ routes: { 'GET /places': answerPage } });

  expect(await screen.findByText('2 places here')).toBeOnTheScreen();
});

it.each([
  ['City', /^Tokyo/, 'Kissa Aoi, Want to visit'],
  ['List', /^Date night/, 'Luigi’s, Visited'],
])('moves to the places of the %s filter', async (chipName, optionName, expectedLabel) => {
  await renderMap();

  await pressControl('checkbox', chipName);
  await pressControl('radio', optionName);

  await waitForMarkers([expectedLabel]);
});

it("finds a place outside the viewport by its video's words", async () => {
  await renderMap();

  fireEvent.changeText(screen.getByLabelText(/^Search your places/), 'toast');

  expect(await screen.findByText('Kissa Aoi')).toBeOnTheScreen();
});

it('zooms into a pressed cluster', async () => {
  await renderMap([kumo, { ...luigis, lat: kumo.lat, lon: kumo.lon + 0.0003 }]);

  fireEvent.press(await screen.findByTestId('marker-cluster'));

  await waitForMarkers(['Kumo Ramen, Want to visit', 'Luigi’s, Visited']);
});

it('does not ask for the location at launch', async () => {
  const { services } = await renderMap();

  expect(services.location.requestPosition).not.toHaveBeenCalled();
});

it('lists the nearest place first, with distances, once located', async () => {
  const { services } = await renderMap();
  services.location.requestPosition.mockResolvedValue({
    status: 'granted',
    coordinates: { lat: 45.522, lon: -122.672 },
  });

  await pressButton('Show my location');

  const subtitles = await screen.findAllByText(/ mi$/);
  expect(subtitles.map(text => text.props.children)).toEqual(['Pizza · 0.3 mi', 'Ramen · 0.6 mi']);
});

it('centers on the last pin when the location is denied', async () => {
  await renderMap();

  await pressButton('Show my location');

  await waitForMarkers(['Kumo Ramen, Want to visit']);
});

it('hides the distances once the location permission is revoked', async () => {
  const { services } = await renderMap();
  services.location.requestPosition.mockResolvedValueOnce({ status: 'granted', coordinates: kumo });
  await pressButton('Show my location');
  await screen.findByText('Ramen · 0.1 mi');

  await pressButton('Show my location');

  expect(await screen.findByText('Ramen · Portland')).toBeOnTheScreen();
});

it("clears the city filter when that city's last place is deleted", async () => {
  await renderMap();
  await pressControl('checkbox', 'City');
  await pressControl('radio', /^Tokyo/);
  await pressButton(/^Kissa Aoi ·/);

  await pressButton('Delete place');

  expect(await screen.findByText('Your pins are elsewhere on the map.')).toBeOnTheScreen();
});
