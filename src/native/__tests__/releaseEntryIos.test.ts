import { writeExtensionShare } from './support/nativeModules';
import { screen } from '@testing-library/react-native';
import { mountReleaseEntry } from './support/mountReleaseEntry';

it('takes a link from the Share Extension to the Inbox', async () => {
  const url = 'https://www.instagram.com/reel/C8abcdefghi/';
  const id = writeExtensionShare('text', url);

  const api = await mountReleaseEntry();

  expect(await screen.findByText('Place found')).toBeVisible();
  expect(api.findRequests('POST /sources')).toMatchObject([{ body: { id, url } }]);
});
