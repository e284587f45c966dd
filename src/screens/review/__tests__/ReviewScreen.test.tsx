import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCandidate, buildSource } from '../../../../test/support/buildSource';
import { renderApp } from '../../../../test/support/renderApp';

const KUMO = buildCandidate({ externalRef: 'kumo' });
const HAWTHORNE = buildCandidate({
  externalRef: 'hawthorne',
  name: 'Casa Sol',
  address: '1 Hawthorne Blvd',
  confidence: 0.6,
});
const ALBERTA = buildCandidate({
  externalRef: 'alberta',
  name: 'Casa Sol',
  address: '2 Alberta St',
  confidence: 0.6,
});
const CONFIDENT_MENTION = { isConfident: true, candidates: [KUMO] };
const AMBIGUOUS_MENTION = { isConfident: false, candidates: [HAWTHORNE, ALBERTA] };

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function openReview(sourceFields, searchResults = []) {
  const source = buildSource({ title: 'Shared video', ...sourceFields });
  const app = await renderApp({
    routes: {
      'GET /sources': { sources: [source], nextCursor: null },
      'GET /places/search': { results: searchResults, area: source.area },
      'POST /sources/:id/confirm': () => new Promise(() => {}),
    },
  });
  await pressControl(/Inbox/, 'tab');
  await pressControl(/^Shared video/);
  return app;
}

function waitForConfirmedPlaces(api) {
  return waitFor(() => api.findRequests('POST /sources/:id/confirm')[0].body.places);
}

it('preselects a confident candidate', async () => {
  const { api } = await openReview({ mentions: [CONFIDENT_MENTION] });

  await pressControl('Save to my map');

  expect(await waitForConfirmedPlaces(api)).toMatchObject([{ externalRef: 'kumo' }]);
});

it('preselects none of several equally likely branches', async () => {
  await openReview({ status: 'needs_correction', mentions: [AMBIGUOUS_MENTION] });

  expect(await screen.findByRole('button', { name: 'Save to my map' })).toBeDisabled();
});

it('saves a picked branch together with the confident mentions', async () => {
  const { api } = await openReview({ mentions: [CONFIDENT_MENTION, AMBIGUOUS_MENTION] });

  await pressControl(/Casa Sol, 2 locations match/, 'checkbox');
  await pressControl(/Alberta/, 'radio');
  await pressControl('Save 2 places');

  expect(await waitForConfirmedPlaces(api)).toMatchObject([
    { externalRef: 'kumo' },
    { externalRef: 'alberta' },
  ]);
});

it('adds a searched venue beside the suggested one', async () => {
  const { api } = await openReview({ mentions: [CONFIDENT_MENTION] }, [ALBERTA]);

  await pressControl('Add another');
  fireEvent.changeText(await screen.findByLabelText('Restaurant name'), 'casa');
  await pressControl(/Alberta/);
  await pressControl('Save 2 places');

  expect(await waitForConfirmedPlaces(api)).toMatchObject([
    { externalRef: 'kumo' },
    { externalRef: 'alberta' },
  ]);
});

it('prefills Manual search with the suggested name and area', async () => {
  const { api } = await openReview({ status: 'no_place', mentions: [], suggestedName: 'Nori Bar' });

  await pressControl('Search by name');

  await waitFor(() =>
    expect(api.findRequests('GET /places/search')[0].params).toMatchObject({
      q: 'Nori Bar',
      area: 'Portland',
    }),
  );
});

it('saves an unindexed restaurant at the coordinates of a maps link', async () => {
  const { api } = await openReview({ status: 'no_place', mentions: [], suggestedName: 'Nori Bar' });
  api.routes['POST /places/maps-link'] = { lat: 45.1, lon: -122.2, name: 'Nori Bar East' };
  await pressControl('Search by name');
  await pressControl('Pin it yourself');

  fireEvent.changeText(await screen.findByLabelText('Maps link (optional)'), 'geo:45.1,-122.2');
  fireEvent.changeText(screen.getByLabelText('Restaurant name'), '');
  await screen.findByDisplayValue('Nori Bar East');
  await pressControl('Use this spot');
  await pressControl('Save to my map');

  expect(await waitForConfirmedPlaces(api)).toMatchObject([
    { name: 'Nori Bar East', lat: 45.1, lon: -122.2 },
  ]);
});

it('says that the index does not cover the area', async () => {
  await openReview({
    status: 'no_place',
    mentions: [],
    area: { name: 'Lima', lat: -12, lon: -77, isCovered: false },
  });

  expect(await screen.findByText(/don’t have restaurants listed for Lima/)).toBeVisible();
});

it('says that saving needs a connection', async () => {
  const { api } = await openReview({});
  api.isReachable = false;

  await pressControl('Save to my map');

  expect(await screen.findByText('Saving a place needs a connection.')).toBeVisible();
});

it('restores a discarded source on Undo', async () => {
  await openReview({});
  await pressControl('Discard');
  await screen.findByText('No place saved');

  await pressControl('Undo');

  expect(await screen.findByText('Place found')).toBeVisible();
});
