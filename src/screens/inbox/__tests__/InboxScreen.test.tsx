import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildSource } from '../../../../test/support/buildSource';
import { createErrorResponse } from '../../../../test/support/fakeApi';
import { pressButton, pressControl } from '../../../../test/support/pressControl';
import { renderApp } from '../../../../test/support/renderApp';

const VIDEO_URL = 'https://www.tiktok.com/@chef/video/123';

async function openInbox(sources, routes = {}) {
  const app = await renderApp({
    routes: { 'GET /sources': { sources, nextCursor: null }, ...routes },
  });
  await pressControl('tab', /Inbox/);
  await screen.findByText(sources[0]?.title ?? 'Nothing here yet');
  return app;
}

function shareLink({ shareReceiver }, text = VIDEO_URL) {
  shareReceiver.deliverShare({ id: randomUUID(), kind: 'text', text });
}

it.each([
  [{ status: 'queued' }, 'Queued'],
  [{ status: 'queued', errorCode: 'quota_exceeded' }, 'Monthly limit reached'],
  [{ status: 'processing', step: 'reading_text' }, 'Watching the video…'],
  [{ status: 'needs_review' }, 'Place found'],
  [{ status: 'needs_correction' }, 'Needs correction'],
  [{ status: 'saved' }, 'Saved'],
  [{ status: 'no_place' }, 'No place saved'],
  [{ status: 'failed', errorCode: 'video_unavailable' }, 'Video unavailable'],
])('shows %j as "%s"', async (fields, expectedBadge) => {
  await openInbox([buildSource(fields)]);

  expect(screen.getByText(expectedBadge)).toBeVisible();
});

it('loads older sources on request', async () => {
  const [newSource, oldSource] = [
    buildSource(),
    buildSource({ title: 'Old video', status: 'saved' }),
  ];
  await openInbox([newSource], {
    'GET /sources': ({ params }) =>
      params?.cursor
        ? { sources: [oldSource], nextCursor: null }
        : { sources: [newSource], nextCursor: '1' },
  });

  await pressButton('Show older');

  expect(await screen.findByText('Old video')).toBeVisible();
});

it('sends each of five shares in a row once, in order', async () => {
  const { api, services } = await openInbox([], {
    'POST /sources': ({ body }) => buildSource({ id: body.id }),
  });
  const urls = [1, 2, 3, 4, 5].map(digit => VIDEO_URL + digit);

  urls.forEach(url => shareLink(services, url));

  await waitFor(() =>
    expect(api.findRequests('POST /sources').map(({ body }) => body.url)).toEqual(urls),
  );
});

it('still shows a link shared offline after a restart', async () => {
  const { api, services, restartApp } = await openInbox([]);
  api.isReachable = false;
  shareLink(services);
  await waitFor(async () => expect(await services.shareReceiver.listPendingShares()).toEqual([]));

  await restartApp();
  await pressControl('tab', /Inbox/);

  expect(await screen.findByText('TikTok video')).toBeVisible();
});

it('shows an unsent link although the Inbox has never been loaded', async () => {
  const { api, services } = await renderApp({
    routes: { 'GET /sources': createErrorResponse(500, 'internal_error') },
  });
  api.isReachable = false;

  shareLink(services);

  expect(await screen.findByText('TikTok video')).toBeVisible();
});

it('tells the user that a shared link is a duplicate', async () => {
  const existingSource = buildSource();
  const { services } = await openInbox([existingSource], { 'POST /sources': existingSource });

  shareLink(services);

  expect(await screen.findByText('You’ve already added this video.')).toBeVisible();
});

it('names the cause of a write that the server refused', async () => {
  const { services } = await openInbox([], {
    'POST /sources': createErrorResponse(422, 'unsupported_link'),
  });
  shareLink(services);

  await pressButton('1 change couldn’t be saved');

  expect(await screen.findByText(/isn’t a link to a TikTok/)).toBeVisible();
});

it('sends a write that was answered with 401 after the next sign-in', async () => {
  const { account, api, services, restartApp } = await openInbox([], {
    'POST /sources': createErrorResponse(401, 'unauthorized'),
  });
  shareLink(services);
  await screen.findByText(/You’ve been signed out/);
  const createSource = jest.fn(({ body }) => buildSource({ id: body.id }));
  api.routes['POST /sources'] = createSource;

  await services.tokenStore.write(JSON.stringify({ token: 'new-token', userId: account.id }));
  await restartApp();

  await waitFor(() => expect(createSource).toHaveBeenCalledTimes(1));
});
