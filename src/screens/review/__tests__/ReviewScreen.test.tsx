import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPlace } from '../../../../test/support/buildPlace';
import { buildCandidate, buildSource } from '../../../../test/support/buildSource';
import { pressButton, pressControl } from '../../../../test/support/pressControl';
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

async function openReview(sourceFields, { searchResults = [], account } = {}) {
  const source = buildSource({ title: 'Shared video', ...sourceFields });
  const app = await renderApp({
    account,
    routes: {
      'GET /sources': { sources: [source], nextCursor: null },
      'GET /places/search': { results: searchResults, area: source.area },
      'POST /sources/:id/confirm': () => new Promise(() => {}),
    },
  });
  await pressControl('tab', /Inbox/);
  await pressButton(/^Shared video/);
  return app;
}

function buildMergeResult() {
  return { source: buildSource({ status: 'saved' }), places: [buildPlace()] };
}

function waitForConfirmedPlaces(api) {
  return waitFor(() => api.findRequests('POST /sources/:id/confirm')[0].body.places);
}

it('preselects a confident candidate', async () => {
  const { api } = await openReview({ mentions: [CONFIDENT_MENTION] });

  await pressButton('Save to my map');

  expect(await waitForConfirmedPlaces(api)).toMatchObject([{ externalRef: 'kumo' }]);
});

it('preselects none of several equally likely branches', async () => {
  await openReview({ status: 'needs_correction', mentions: [AMBIGUOUS_MENTION] });

  expect(await screen.findByRole('button', { name: 'Save to my map' })).toBeDisabled();
});

it('saves a picked branch together with the confident mentions', async () => {
  const { api } = await openReview({ mentions: [CONFIDENT_MENTION, AMBIGUOUS_MENTION] });

  await pressControl('checkbox', /Casa Sol, 2 locations match/);
  await pressControl('radio', /Alberta/);
  await pressButton('Save 2 places');

  expect(await waitForConfirmedPlaces(api)).toMatchObject([
    { externalRef: 'kumo' },
    { externalRef: 'alberta' },
  ]);
});

it('adds a searched venue beside the suggested one', async () => {
  const { api } = await openReview({ mentions: [CONFIDENT_MENTION] }, { searchResults: [ALBERTA] });

  await pressButton('Add another');
  fireEvent.changeText(await screen.findByLabelText('Restaurant name'), 'casa');
  await pressButton(/Alberta/);
  await pressButton('Save 2 places');

  expect(await waitForConfirmedPlaces(api)).toMatchObject([
    { externalRef: 'kumo' },
    { externalRef: 'alberta' },
  ]);
});

it('prefills Manual search with the suggested name and area', async () => {
  const { api } = await openReview({ status: 'no_place', mentions: [], suggestedName: 'Nori Bar' });

  await pressButton('Search by name');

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
  await pressButton('Search by name');
  await pressButton('Pin it yourself');

  fireEvent.changeText(await screen.findByLabelText('Maps link (optional)'), 'geo:45.1,-122.2');
  fireEvent.changeText(screen.getByLabelText('Restaurant name'), '');
  await screen.findByDisplayValue('Nori Bar East');
  await pressButton('Use this spot');
  await pressButton('Save to my map');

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

  await pressButton('Save to my map');

  expect(await screen.findByText('Saving a place needs a connection.')).toBeVisible();
});

it('restores a discarded source on Undo', async () => {
  await openReview({});
  await pressButton('Discard');
  await screen.findByText('No place saved');

  await pressButton('Undo');

  expect(await screen.findByText('Place found')).toBeVisible();
});

it('says that a confirm was merged into an existing place', async () => {
  const { api } = await openReview({});
  api.routes['POST /sources/:id/confirm'] = buildMergeResult();

  await pressButton('Save to my map');

  expect(await screen.findByText('Added to a place you’d already saved')).toBeVisible();
});

it.each([
  ['monthly', 1],
  ['yearly', 0],
])('at the limit of a %s plan, shows %i upgrade buttons', async (planTier, expectedCount) => {
  await openReview({ status: 'queued', errorCode: 'quota_exceeded' }, { account: { planTier } });
  await screen.findByText(/monthly limit resets/);

  expect(screen.queryAllByRole('button', { name: 'See plans' })).toHaveLength(expectedCount);
});

it.each([
  { status: 'failed', errorCode: 'video_unavailable' },
  { status: 'processing', step: 'waiting_to_retry' },
])('opens the image picker from a video with %j', async sourceFields => {
  const { services } = await openReview(sourceFields);

  await pressButton('Add a screenshot');

  expect(services.filePicker.pickImages).toHaveBeenCalled();
});

it("hides the confirm's toast on opening the next source", async () => {
  const { api } = await openReview({});
  api.routes['POST /sources/:id/confirm'] = buildMergeResult();
  await pressButton('Save to my map');

  await pressButton(/^Review next/);

  await screen.findByText('Is this the place?');
  expect(screen.queryByText(/already saved/)).not.toBeOnTheScreen();
});
