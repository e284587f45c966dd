import { openTab, pressButton } from '../support/controls';
import { createUser, expect, test } from '../support/fixtures';
import { addList, addSamplePlace, getPin, getRow, openList } from '../support/placeSteps';
import { openAddSheet } from '../support/sourceSteps';

let user, list;

test.beforeEach(async ({ phone }) => {
  user = await createUser();
  const places = [await addSamplePlace(user, 'kumo-ramen'), await addSamplePlace(user, 'luigis')];
  list = await addList(user, 'Date night', places);
  await phone.launchApp(user);
});

test('acceptance 7: marking a place visited changes its pin, and the Visited filter shows it', async ({
  page,
}) => {
  await expect(getPin(page, 'Kumo Ramen')).toHaveAttribute('src', /want-/);
  await getPin(page, 'Kumo Ramen').click();
  await pressButton(page, 'Details');

  await openTab(page, 'Visited');
  await pressButton(page, 'Back');
  await page.getByRole('checkbox', { name: 'Visited' }).click();

  await expect(getPin(page, "Luigi's")).toBeHidden();
  await expect(getPin(page, 'Kumo Ramen')).toHaveAttribute('src', /visited-/);
});

test('acceptance 8: Directions lists the installed maps apps and opens the chosen one at the place', async ({
  page,
  phone,
}) => {
  await getRow(page, 'Kumo Ramen').click();

  await pressButton(page, 'Directions');
  const appRows = page.getByRole('dialog').getByRole('button').filter({ hasText: /\w/ });
  await expect(appRows).toHaveText([/Apple Maps/, /Google Maps/, /Waze/]);
  await pressButton(page, 'Waze');

  await expect
    .poll(async () => (await phone.getState()).openedUrls)
    .toEqual(['waze://?ll=45.517900,-122.661400&navigate=yes']);
});

test('acceptance 9: the link of a private list is not found, and a shared list has a page', async ({
  browser,
  page,
  phone,
}) => {
  const { data: formerlySharedList } = await user.api.put(`/lists/${list.id}/share`, {});
  await user.api.delete(`/lists/${list.id}/share`);
  await phone.restartApp();
  const visitorPage = await browser.newPage({ javaScriptEnabled: false });
  const privateResponse = await visitorPage.goto(formerlySharedList.shareUrl);
  expect(privateResponse.status()).toBe(404);
  await expect(visitorPage.getByRole('heading')).toHaveText('List not found');

  await openList(page, 'Date night');
  await page.getByRole('switch', { name: 'Share this list' }).click();
  await expect.poll(async () => (await phone.getState()).sharedUrls).toHaveLength(1);
  await visitorPage.goto((await phone.getState()).sharedUrls[0]);

  await expect(visitorPage.getByRole('heading')).toHaveText('Date night');
  await expect(visitorPage.getByRole('listitem')).toHaveText([/Kumo Ramen/, /Luigi's/]);
  await visitorPage.close();
});

test('a place added by name in another city is in view on the map', async ({ page }) => {
  await openAddSheet(page);
  await page.getByRole('button', { name: 'Search by name' }).click();

  await page.getByRole('textbox').first().fill('kissa aoi');
  await page.getByRole('button', { name: /^Kissa Aoi/ }).click();
  await expect(page.getByRole('heading', { name: 'Kissa Aoi' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getPin(page, 'Kissa Aoi')).toBeInViewport();
});
