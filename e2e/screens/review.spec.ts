import { addAnalyzedLink, createUser, expect, getSampleLink, test } from '../support/fixtures';
import { openInboxRow } from '../support/sourceSteps';

const SCREEN_NAMES_BY_BADGE = {
  'Video unavailable': 'review-failed',
  'No place saved': 'review-no-place',
  ', Saved': 'review-saved',
  Queued: 'review-queued',
};

test('one confident place', async ({ page, phone, captureScreen }) => {
  const user = await createUser();
  await addAnalyzedLink(user, await getSampleLink('ambiguousChain'));
  await addAnalyzedLink(user, await getSampleLink('captionOnly'));
  await phone.launchApp(user);
  await expect(page.getByText('Review your first place')).toBeVisible();
  await captureScreen('map-first-review');
  await openInboxRow(page, 'Place found');
  await captureScreen('review');

  await phone.setOffline(true);
  await page.getByRole('button', { name: 'Save to my map' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('review-offline');

  await phone.setOffline(false);
  await page.getByRole('button', { name: 'Save to my map' }).click();
  await expect(page.getByRole('button', { name: 'Review next' })).toBeVisible();
  await captureScreen('review-confirmed');
});

test('several places', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser({ state: 'demo' }));
  await openInboxRow(page, '4 places found');
  await captureScreen('review-several');

  await page.getByRole('checkbox', { name: 'Casa Sol' }).click();
  await captureScreen('review-branch-picker');

  await page.getByRole('radio').first().click();
  await page.getByRole('button', { name: 'Clues' }).click();
  await captureScreen('review-clues');
});

test('a screenshot that needs correction, and Manual search', async ({
  page,
  phone,
  captureScreen,
}) => {
  await phone.launchApp(await createUser({ state: 'demo' }));
  await openInboxRow(page, 'Needs correction');
  await captureScreen('review-ambiguous');

  await page.getByRole('button', { name: 'View the screenshot' }).click();
  await captureScreen('review-screenshot');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Search instead' }).click();
  await expect(page.getByText('Not here? Pin it yourself')).toBeVisible();
  await captureScreen('search');

  await page.getByRole('textbox', { name: 'Restaurant name' }).fill('Cevichería Doña Inés');
  await page.getByRole('textbox', { name: 'City or neighborhood' }).fill('Lima');
  await expect(page.getByText('Not listed yet')).toBeVisible();
  await captureScreen('search-not-listed');

  await page.getByRole('button', { name: 'Pin it yourself' }).click();
  await captureScreen('search-pin');
});

test('sources with nothing to confirm', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser({ state: 'demo' }));
  for (const [badge, screenName] of Object.entries(SCREEN_NAMES_BY_BADGE)) {
    await openInboxRow(page, badge);
    await captureScreen(screenName);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});
