import { openTab } from '../support/controls';
import { createUser, expect, test } from '../support/fixtures';

test('a share made offline', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser({ state: 'demo' }));
  await openTab(page, 'Inbox');
  await expect(page.getByText('Waiting for you')).toBeVisible();
  await phone.setOffline(true);

  await phone.shareSampleLink('spokenOnly');

  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await captureScreen('share-offline');
});
