import { openTab, pressButton } from '../support/controls';
import {
  addAnalyzedLink,
  createUser,
  expect,
  getSampleLink,
  getScreenshotPath,
  test,
} from '../support/fixtures';
import {
  addList,
  addSamplePlace,
  getPin,
  getRow,
  openList,
  submitListName,
} from '../support/placeSteps';

let user, luigis;

test.beforeEach(async ({ page, phone }) => {
  user = await createUser();
  await addSamplePlace(user, 'kumo-ramen');
  await addSamplePlace(user, 'maison-pluie');
  await addSamplePlace(user, 'little-fold');
  luigis = await addSamplePlace(user, 'luigis');
  await addList(user, 'Pizza', [luigis]);
  await addAnalyzedLink(user, await getSampleLink('captionOnly'));

  await phone.launchApp(user);
  await openTab(page, 'Inbox');
  await expect(page.getByText('Place found')).toBeVisible();
  await openTab(page, 'Lists');
  await expect(getRow(page, 'Pizza')).toBeVisible();
  await phone.setOffline(true);
});

async function openPlace(page, name) {
  await openTab(page, 'Lists');
  await page.getByRole('button', { name: 'All places' }).click();
  await getRow(page, name).click();
}

/** Two writes. */
async function markVisitedWithNote(page, name, note) {
  await openPlace(page, name);
  await openTab(page, 'Visited');
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

/** Eight writes, which leave "Weekend" with Luigi's, Kumo Ramen and Little Fold. */
async function buildWeekendList(page) {
  await openTab(page, 'Lists');
  await pressButton(page, 'New list');
  await submitListName(page, 'Saturday');
  await pressButton(page, 'Add places');
  for (const name of ['Kumo Ramen', 'Maison Pluie', "Luigi's", 'Little Fold']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButton(page, 'Done');
  await pressButton(page, "Actions for Luigi's");
  await pressButton(page, 'Move to the top');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit list');
  await submitListName(page, 'Weekend');
  await pressButton(page, 'Actions for Maison Pluie');
  await pressButton(page, 'Remove from this list');
  await pressButton(page, 'Back');
}

/** Lets the server process the first `POST /sources`, then drops its response. Returns the posted ids. */
async function dropFirstSourceResponse(page) {
  const postedIds = [];
  await page.route('**/sources', async route => {
    if (route.request().method() !== 'POST') return route.continue();
    postedIds.push(route.request().postDataJSON().id);
    if (postedIds.length > 1) return route.continue();
    expect((await route.fetch()).status()).toBe(200);
    return route.abort('connectionreset');
  });
  return postedIds;
}

test('a cold start without a network shows the map, the lists and the Inbox', async ({
  page,
  phone,
}) => {
  await phone.restartApp();

  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(getPin(page, 'Kumo Ramen')).toBeVisible();
  await openTab(page, 'Inbox');
  await expect(page.getByText('Place found')).toBeVisible();
  await openList(page, 'Pizza');
  await expect(getRow(page, "Luigi's")).toBeVisible();
});

test('20 offline writes survive a restart and a lost response, and each takes effect once', async ({
  page,
  phone,
}) => {
  await markVisitedWithNote(page, 'Kumo Ramen', 'Spicy miso');
  await markVisitedWithNote(page, "Luigi's", 'Corner booth');
  await markVisitedWithNote(page, 'Maison Pluie', 'Before 10');
  await openList(page, 'Pizza');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete list');
  await page
    .getByRole('dialog', { name: 'Delete' })
    .getByRole('button', { name: 'Delete list' })
    .click();
  await buildWeekendList(page);
  await openPlace(page, 'Little Fold');
  await pressButton(page, 'Delete place');
  await pressButton(page, 'Back');
  await phone.shareSampleLink('removed');
  await phone.shareSampleLink('corrupt');
  await phone.shareImage(getScreenshotPath('ambiguousVenue'));
  await phone.shareImage(getScreenshotPath('clearVenue'));
  const banner = page.getByRole('status').filter({ hasText: '20 changes will sync later' });
  await expect(banner).toBeVisible();

  await phone.restartApp();
  await expect(banner).toBeVisible();
  const postedSourceIds = await dropFirstSourceResponse(page);
  await phone.setOffline(false);

  const fetchBody = async path => (await user.api.get(path)).data;
  await expect
    .poll(async () => (await fetchBody('/sources')).sources.map(({ kind }) => kind))
    .toEqual(['screenshot', 'screenshot', 'video_link', 'video_link', 'video_link']);
  expect(postedSourceIds).toHaveLength(5);
  expect(postedSourceIds[1]).toBe(postedSourceIds[0]);
  expect((await fetchBody('/account')).quota.used).toBe(3);
  const places = (await fetchBody('/places')).places.sort((a, b) => a.name.localeCompare(b.name));
  expect(places).toMatchObject([
    { name: 'Kumo Ramen', visitState: 'visited', note: 'Spicy miso' },
    { name: "Luigi's", visitState: 'visited', note: 'Corner booth' },
    { name: 'Maison Pluie', visitState: 'visited', note: 'Before 10' },
  ]);
  expect((await fetchBody('/lists')).lists).toMatchObject([
    { name: 'Weekend', placeIds: [luigis.id, places[0].id] },
  ]);
});

test('a refused write is shown and does not block later ones', async ({ page, phone }) => {
  await markVisitedWithNote(page, "Luigi's", 'Corner booth');
  await markVisitedWithNote(page, 'Kumo Ramen', 'Spicy miso');
  await user.api.delete(`/places/${luigis.id}`);

  await phone.setOffline(false);

  await expect(page.getByRole('button', { name: '2 changes couldn’t be saved' })).toBeVisible();
  await expect
    .poll(async () => (await user.api.get('/places')).data.places)
    .toContainEqual(expect.objectContaining({ note: 'Spicy miso' }));
});
