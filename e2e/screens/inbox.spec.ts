import { failRequests, stallRequests } from '../support/accountSteps';
import { openTab } from '../support/controls';
import { createUser, expect, test } from '../support/fixtures';
import {
  getScreenshotPicker,
  openAddSheet,
  openInboxRow,
  submitLink,
} from '../support/sourceSteps';

test('a full Inbox and the Add sheet', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser({ state: 'demo' }));
  await openAddSheet(page);
  await captureScreen('add');

  await submitLink(page, 'https://example.com/best-ramen');
  await phone.pickFiles(getScreenshotPicker(page), {
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('ramen'),
  });
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen('add-errors');

  await page.keyboard.press('Escape');
  await openTab(page, 'Inbox');
  await expect(page.getByText('Waiting for you')).toBeVisible();
  await captureScreen('inbox');
});

test('the Inbox while loading, failed and empty', async ({ page, phone, captureScreen }) => {
  await stallRequests(page, '/sources');
  await phone.launchApp(await createUser());
  await openTab(page, 'Inbox');
  await captureScreen('inbox-loading');

  await failRequests(page, '/sources');
  await phone.restartApp();
  await openTab(page, 'Inbox');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('inbox-error');

  await page.unrouteAll();
  await phone.restartApp();
  await openTab(page, 'Inbox');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await captureScreen('inbox-empty');
});

test('the Inbox at the monthly limit', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser({ state: 'limit' }));
  await phone.shareSampleLink('captionOnly');
  await expect(page.getByText('Monthly limit reached')).toBeVisible();
  await captureScreen('inbox-limit');

  await openInboxRow(page, 'Monthly limit reached');
  await captureScreen('review-limit');
});

test('a write that the server refused', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser());
  await openAddSheet(page);
  await submitLink(page, 'https://www.tiktok.com/music/summer-123');
  await page.getByRole('button', { name: '1 change couldn’t be saved' }).click();
  await captureScreen('refused-writes');
});
