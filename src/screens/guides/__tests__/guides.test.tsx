import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../../dev/fakeBilling';
import { buildPlace } from '../../../../test/support/buildPlace';
import { createErrorResponse } from '../../../../test/support/fakeApi';
import { pressButton, pressControl } from '../../../../test/support/pressControl';
import { renderApp } from '../../../../test/support/renderApp';

const COPY_ROUTE = 'POST /guides/:id/copy';

const GUIDE = {
  id: 'guide-1',
  title: 'Portland after dark',
  creator: 'Nora Vance',
  description: 'Late kitchens.',
  coverCuisines: [],
  placeCount: 2,
  priceId: 'guide.portland',
  price: { amount: 4.99, currency: 'USD' },
  isUnlocked: true,
};

const LOCKED_CATALOG = { 'GET /guides': { guides: [{ ...GUIDE, isUnlocked: false }] } };

const GUIDE_PLACES = [
  { id: 'place-1', name: 'Kumo Ramen', lat: 45.51, lon: -122.66, tip: 'Get the spicy miso.' },
  { id: 'place-2', name: 'Night Cart', lat: 45.52, lon: -122.68, tip: 'Cash only.' },
];

const LIST = { id: 'list-1', name: 'Date night', kind: 'date_night', placeIds: [] };

async function openCatalog(routes = {}, options = {}) {
  const app = await renderApp({
    ...options,
    routes: {
      'GET /guides': { guides: [GUIDE] },
      'GET /guides/:id/places': { places: GUIDE_PLACES },
      'GET /lists': { lists: [LIST] },
      [COPY_ROUTE]: { places: [] },
      ...routes,
    },
  });
  await pressControl('tab', 'Lists');
  await pressControl('tab', 'Guides');
  return app;
}

async function openGuide(routes, options) {
  const app = await openCatalog(routes, options);
  await pressButton(/^Portland after dark/);
  return app;
}

it('shows an empty state without guides', async () => {
  await openCatalog({ 'GET /guides': { guides: [] } });

  expect(await screen.findByText('No guides yet')).toBeOnTheScreen();
});

it('loads the catalog again on Retry', async () => {
  const { api } = await openCatalog({ 'GET /guides': createErrorResponse(500, 'internal_error') });
  await screen.findByText(/went wrong on our side/);
  api.routes['GET /guides'] = { guides: [GUIDE] };

  await pressButton('Retry');

  expect(await screen.findByText(GUIDE.title)).toBeOnTheScreen();
});

it("does not request a locked guide's places", async () => {
  const { api } = await openGuide(LOCKED_CATALOG);

  await screen.findByRole('button', { name: 'Unlock for $4.99' });

  expect(api.findRequests('GET /guides/:id/places')).toEqual([]);
});

it('shows the tips and markers after an unlock without a plan', async () => {
  const { api } = await openGuide(LOCKED_CATALOG, { account: { hasActivePlan: false } });
  api.routes['POST /billing/receipts'] = () => {
    api.routes['GET /guides'] = { guides: [GUIDE] };
  };

  await pressButton('Unlock for $4.99');

  expect(await screen.findByText('Get the spicy miso.')).toBeOnTheScreen();
  expect(screen.getAllByTestId('marker-number')).toHaveLength(2);
});

it('does not call the store for a guide that was unlocked on another device', async () => {
  const unlockGuide = jest.fn();
  const { api } = await openGuide(LOCKED_CATALOG, {
    services: { createBilling: client => ({ ...createFakeBilling(client), unlockGuide }) },
  });
  await screen.findByRole('button', { name: 'Unlock for $4.99' });
  api.routes['GET /guides'] = { guides: [GUIDE] };

  await pressButton('Unlock for $4.99');

  await screen.findByText('Get the spicy miso.');
  expect(unlockGuide).not.toHaveBeenCalled();
});

it('offers another list when every place is already saved', async () => {
  const places = GUIDE_PLACES.map(({ name, lat, lon }) =>
    buildPlace({ name, lat, lon, externalRef: null }),
  );

  await openGuide({ 'GET /places': { places, nextCursor: null } });

  expect(await screen.findByRole('button', { name: 'Add to another list' })).toBeOnTheScreen();
});

it('describes a refused unlock', async () => {
  await openGuide(LOCKED_CATALOG, {
    services: { createBilling: client => createFakeBilling(client, () => 'refused') },
  });

  await pressButton('Unlock for $4.99');

  expect(await screen.findByText('Payment declined')).toBeOnTheScreen();
});

it('copies one place into an existing list', async () => {
  const { api } = await openGuide();

  await pressButton('Save Night Cart');
  await pressButton(/^Date night/);

  await screen.findByText('Saved to Date night');
  expect(api.findRequests(COPY_ROUTE)[0].body).toEqual({
    guidePlaceIds: ['place-2'],
    listId: LIST.id,
  });
});

it('copies every place into a new list that is named after the guide', async () => {
  const { api } = await openGuide();

  await pressButton('Save all 2 places');
  await pressButton('Save as “Portland after dark”');

  await screen.findByText('Saved to Portland after dark');
  expect(api.findRequests(COPY_ROUTE)[0].body).toMatchObject({
    guidePlaceIds: ['place-1', 'place-2'],
    newListName: GUIDE.title,
  });
});

it('says that copying needs a connection', async () => {
  const { api } = await openGuide();
  await pressButton('Save all 2 places');
  api.isReachable = false;

  await pressButton(/^Date night/);

  expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
});
