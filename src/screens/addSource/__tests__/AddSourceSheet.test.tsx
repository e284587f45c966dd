import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSource } from '../../../../test/support/buildSource';
import { pressButton } from '../../../../test/support/pressControl';
import { renderApp } from '../../../../test/support/renderApp';
import { PermissionDeniedError } from '../../../services/files';

const VIDEO_URL = 'https://www.tiktok.com/@chef/video/123';
const SCREENSHOT = { path: 'uploads/a.jpg', name: 'a.jpg', mime: 'image/jpeg', sizeBytes: 1_000 };

async function openAddSheet() {
  const app = await renderApp({
    routes: { 'POST /sources': ({ body }) => buildSource({ id: body.id, status: 'queued' }) },
  });
  await pressButton('Add a place');
  await screen.findByLabelText('Video link');
  return app;
}

async function submitLink(text) {
  fireEvent.changeText(screen.getByLabelText('Video link'), text);
  await pressButton('Find the restaurant');
}

it('sends a pasted link without the spaces around it', async () => {
  const { api } = await openAddSheet();

  await submitLink(`  ${VIDEO_URL}\n`);

  await waitFor(() => expect(api.findRequests('POST /sources')[0].body.url).toBe(VIDEO_URL));
});

it('confirms a pasted link with a toast', async () => {
  await openAddSheet();

  await submitLink(VIDEO_URL);

  expect(await screen.findByText('Added to Bitepin')).toBeVisible();
});

it('keeps an unsupported link in the field and names the cause', async () => {
  await openAddSheet();

  await submitLink('https://example.com/ramen');

  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t a link to a TikTok/);
  expect(screen.getByLabelText('Video link')).toHaveDisplayValue('https://example.com/ramen');
});

it('creates one source for each chosen screenshot', async () => {
  const { api, services } = await openAddSheet();
  services.filePicker.pickImages.mockResolvedValue([
    SCREENSHOT,
    { ...SCREENSHOT, path: 'uploads/b.jpg' },
  ]);

  await pressButton(/^Choose screenshots/);

  await waitFor(() => expect(api.findRequests('POST /sources')).toHaveLength(2));
});

it('names a file over 20 MB and still adds the others', async () => {
  const { services } = await openAddSheet();
  services.filePicker.pickImages.mockResolvedValue([
    SCREENSHOT,
    { ...SCREENSHOT, name: 'huge.jpg', sizeBytes: 21 * 1024 * 1024 },
  ]);

  await pressButton(/^Choose screenshots/);

  expect(
    await screen.findByText(
      'File too large: “huge.jpg” is over 20 MB. The other screenshot was added.',
    ),
  ).toBeVisible();
});

it('explains a denied photo permission', async () => {
  const { services } = await openAddSheet();
  services.filePicker.pickImages.mockRejectedValue(new PermissionDeniedError());

  await pressButton(/^Choose screenshots/);

  expect(await screen.findByText(/Allow access in your phone’s settings/)).toBeVisible();
});

it('closes when a shared itinerary opens the trip import', async () => {
  const { services } = await openAddSheet();

  services.shareReceiver.deliverShare({ id: 'share', kind: 'text', text: 'Day 1\nDay 2' });

  await waitFor(() => expect(screen.queryByLabelText('Video link')).not.toBeOnTheScreen());
});

it('offers a manual pin before anything is typed into Search by name', async () => {
  await openAddSheet();
  await pressButton(/^Search by name/);

  await pressButton('Pin it yourself');

  expect(await screen.findByLabelText('Maps link (optional)')).toBeOnTheScreen();
});
