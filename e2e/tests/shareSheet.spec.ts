import { openTab } from '../support/controls';
import { createUser, expect, getScreenshotPath, test } from '../support/fixtures';

test('a shared screenshot reaches the Inbox', async ({ page, phone }) => {
  await phone.launchApp(await createUser());

  await phone.shareImage(getScreenshotPath('clearVenue'));

  await expect(page.getByText('Place found')).toBeVisible();
});

test('five shares made offline all arrive after a restart', async ({ page, phone }) => {
  const user = await createUser();
  await phone.launchApp(user);
  await openTab(page, 'Inbox');
  await expect(page.getByText('0 / 50 videos')).toBeVisible();
  await phone.setOffline(true);
  for (const name of ['captionOnly', 'topList', 'ambiguousChain', 'recipe', 'removed']) {
    await phone.shareSampleLink(name);
  }
  await expect(page.getByText('Waiting for connection')).toHaveCount(5);

  await phone.restartApp();
  await phone.setOffline(false);

  await expect.poll(async () => (await user.api.get('/sources')).data.sources).toHaveLength(5);
});
