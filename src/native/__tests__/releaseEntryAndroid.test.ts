import { setLaunchIntent, setPlatform } from './support/nativeModules';
import { screen } from '@testing-library/react-native';
import { mountReleaseEntry } from './support/mountReleaseEntry';

it('takes a link from a SEND intent to the Inbox', async () => {
  const url = 'https://www.tiktok.com/@chef/video/123';
  setPlatform('android');
  setLaunchIntent({ mimeType: 'text/plain', data: url });

  const api = await mountReleaseEntry();

  expect(await screen.findByText('Place found')).toBeVisible();
  expect(api.findRequests('POST /sources')).toMatchObject([{ body: { url } }]);
});
