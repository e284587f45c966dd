import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSource } from '../../../../test/support/buildSource';
import { renderApp } from '../../../../test/support/renderApp';
import { PermissionDeniedError } from '../../../services/files';

const VIDEO_URL = 'https://www.tiktok.com/@chef/video/123';
const SCREENSHOT = { path: 'uploads/a.jpg', name: 'a.jpg', mime: 'image/jpeg', sizeBytes: 1_000 };

async function openAddSheet() {
  const app = await renderApp({
    routes: { 'POST /sources': ({ body }) => buildSource({ id: body.id, status: 'queued' }) },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Add a place' }));
  await screen.findByLabelText('Video link');
  return app;
}

function submitLink(text) {
  fireEvent.changeText(screen.getByLabelText('Video link'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Find the restaurant' }));
}

function chooseScreenshots() {
  fireEvent.press(screen.getByRole('button', { name: /Choose screenshots/ }));
}

it('sends a pasted link without the spaces around it', async () => {
  const { api } = await openAddSheet();

  submitLink(`  ${VIDEO_URL}\n`);

  await waitFor(() => expect(api.findRequests('POST /sources')[0].body.url).toBe(VIDEO_URL));
});

it('keeps an unsupported link in the field and names the cause', async () => {
  await openAddSheet();

  submitLink('https://example.com/ramen');

  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t a link to a TikTok/);
  expect(screen.getByLabelText('Video link')).toHaveDisplayValue('https://example.com/ramen');
});

it('creates one source for each chosen screenshot', async () => {
  const { api, services } = await openAddSheet();
  services.filePicker.pickImages.mockResolvedValue([
    SCREENSHOT,
    { ...SCREENSHOT, path: 'uploads/b.jpg' },
  ]);

  chooseScreenshots();

  await waitFor(() => expect(api.findRequests('POST /sources')).toHaveLength(2));
});

it('names a file over 20 MB and still adds the others', async () => {
  const { services } = await openAddSheet();
  services.filePicker.pickImages.mockResolvedValue([
    SCREENSHOT,
    { ...SCREENSHOT, name: 'huge.jpg', sizeBytes: 21 * 1024 * 1024 },
  ]);

  chooseScreenshots();

  expect(
    await screen.findByText(
      'File too large: “huge.jpg” is over 20 MB. The other screenshot was added.',
    ),
  ).toBeVisible();
});

it('explains a denied photo permission', async () => {
  const { services } = await openAddSheet();
  services.filePicker.pickImages.mockRejectedValue(new PermissionDeniedError());

  chooseScreenshots();

  expect(await screen.findByText(/Allow access in your phone’s settings/)).toBeVisible();
});
