import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPlace, buildPlaceRoutes } from '../../../../test/support/buildPlace';
import { buildCandidate, buildSource } from '../../../../test/support/buildSource';
import { pressButton } from '../../../../test/support/pressControl';
import { renderApp } from '../../../../test/support/renderApp';

const source = buildSource({ keywords: '' });
const place = buildPlace({
  sources: [source],
  openingHours: 'Tu-Su 11:30-14:30,17:00-22:00; Mo off',
});

let api, services;

const getRequestBodies = route => api.findRequests(route).map(request => request.body);

beforeEach(async () => {
  ({ api, services } = await renderApp({ routes: buildPlaceRoutes([place]) }));
  await pressButton(/^Kumo Ramen ·/);
  await screen.findByLabelText('Note');
});

it('opens the original video', async () => {
  await pressButton(/Watch the original/);

  expect(services.externalApps.openUrl).toHaveBeenCalledWith(source.url);
});

it('shows the opening hours in words', () => {
  expect(screen.getByText('Tue–Sun 11:30–14:30, 17:00–22:00 Mon closed')).toBeOnTheScreen();
});

it('saves a note that is typed just before leaving', async () => {
  fireEvent.changeText(screen.getByLabelText('Note'), 'Spicy miso ');

  await pressButton('Back');

  await waitFor(() =>
    expect(getRequestBodies('PATCH /places/:id')).toEqual([{ note: 'Spicy miso' }]),
  );
});

it('restores a deleted place on Undo without a request', async () => {
  await pressButton('Delete place');
  await screen.findByText('Share a food video to get your first pin.');

  await pressButton('Undo');

  expect(await screen.findByTestId('marker-want')).toBeOnTheScreen();
  expect(api.findRequests('DELETE /places/:id')).toEqual([]);
});

it('adds the place to a list created in the picker', async () => {
  await pressButton('Add to a list');
  await pressButton('New list');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Noodles');
  await pressButton('Create list');

  await waitFor(() =>
    expect(getRequestBodies('POST /lists/:id/places')).toEqual([{ placeIds: [place.id] }]),
  );
});

describe('Edit', () => {
  beforeEach(() => pressButton('Edit place'));

  it('renames the place', async () => {
    fireEvent.changeText(await screen.findByLabelText('Name'), ' Cloud Noodles ');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Cloud Noodles' })).toBeOnTheScreen();
  });

  it('asks before discarding a typed name', async () => {
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Cloud Noodles');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the name of a newly matched venue', async () => {
    const venue = buildCandidate({ name: 'Kumo Sushi' });
    api.routes['GET /places/search'] = { results: [venue], area: null };
    api.routes['PUT /places/:id/venue'] = { ...place, ...venue };
    await pressButton(/Match another restaurant/);

    await pressButton(/^Kumo Sushi/);

    expect(await screen.findByDisplayValue('Kumo Sushi')).toBeOnTheScreen();
  });
});
