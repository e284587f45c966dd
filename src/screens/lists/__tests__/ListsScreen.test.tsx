import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildList, buildPlace, buildPlaceRoutes } from '../../../../test/support/buildPlace';
import { pressButton, pressControl } from '../../../../test/support/pressControl';
import { renderApp } from '../../../../test/support/renderApp';

const SHARE_URL = 'http://127.0.0.1/l/slug';
const places = [buildPlace(), buildPlace({ name: 'Luigi’s', visitState: 'visited' })];
const list = buildList({ placeIds: places.map(({ id }) => id) });

let api, services;

function waitForRows(expectedNames) {
  const getNames = () =>
    screen.queryAllByText(/^(Kumo Ramen|Luigi’s)$/).map(text => text.props.children);
  return waitFor(() => expect(getNames()).toEqual(expectedNames));
}

async function shareList() {
  api.isReachable = true;
  api.routes['PUT /lists/:id/share'] = { ...list, isShared: true, shareUrl: SHARE_URL };
  await pressControl('switch', 'Share this list');
}

// Offline, so that the screens show the queued writes and not the fake API's fixed list.
beforeEach(async () => {
  ({ api, services } = await renderApp({ routes: buildPlaceRoutes(places, [list]) }));
  await pressControl('tab', 'Lists');
  await screen.findByText('2 places · 1 visited');
  api.isReachable = false;
});

it('requires a name for a new list', async () => {
  await pressButton('New list');
  fireEvent.changeText(await screen.findByLabelText('Name'), '  ');

  await pressButton('Create list');

  expect(await screen.findByText('Give the list a name.')).toBeOnTheScreen();
});

it('creates a list of the selected kind', async () => {
  api.isReachable = true;
  await pressButton('New list');
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Osaka ');
  await pressControl('checkbox', 'Trip');

  await pressButton('Create list');

  await waitFor(() =>
    expect(api.findRequests('POST /lists')).toMatchObject([
      { body: { name: 'Osaka', kind: 'trip' } },
    ]),
  );
});

describe('an open list', () => {
  beforeEach(() => pressButton(/^Date night/));

  it('filters its places by visit state', async () => {
    await pressControl('checkbox', 'Visited');

    await waitForRows(['Luigi’s']);
  });

  it('reorders its places', async () => {
    await pressButton('More actions');
    await pressButton('Reorder places');

    await pressButton('Move Kumo Ramen down');

    await waitForRows(['Luigi’s', 'Kumo Ramen']);
  });

  it('restores a removed place at its position on Undo', async () => {
    await pressButton('Actions for Kumo Ramen');
    await pressButton('Remove from this list');
    await waitForRows(['Luigi’s']);

    await pressButton('Undo');

    await waitForRows(['Kumo Ramen', 'Luigi’s']);
  });

  it('is deleted after a confirmation, and its places stay', async () => {
    await pressButton('More actions');
    await pressButton('Delete list');
    await screen.findByText('Its places stay on your map.');

    await pressButton('Delete list');

    expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
    expect(screen.getByText('2 places · 1 visited')).toBeOnTheScreen();
  });

  it('opens the system share sheet when sharing is turned on', async () => {
    await shareList();

    await waitFor(() =>
      expect(services.externalApps.shareLink).toHaveBeenCalledWith({
        title: list.name,
        url: SHARE_URL,
      }),
    );
  });

  it('warns offline that the link of a shared list outlives its deletion', async () => {
    await shareList();
    await screen.findByText('Copy link');
    api.isReachable = false;
    onlineManager.setOnline(false);

    await pressButton('More actions');
    await pressButton('Delete list');

    expect(await screen.findByText(/keeps working until you’re back online/)).toBeOnTheScreen();
  });

  it('stays private, and says why, when sharing is turned on offline', async () => {
    await pressControl('switch', 'Share this list');

    expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});
