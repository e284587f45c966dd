import { openTab } from '../support/controls';
import {
  addAnalyzedLink,
  createUser,
  expect,
  getSampleLink,
  getScreenshotPath,
  test,
} from '../support/fixtures';
import {
  getScreenshotPicker,
  openAddSheet,
  openInboxRow,
  submitLink,
} from '../support/sourceSteps';

async function createUserWithSamples(...sampleNames: string[]) {
  const user = await createUser();
  for (const name of sampleNames) await addAnalyzedLink(user, await getSampleLink(name));
  return { ...user, listPlaces: async () => (await user.api.get('/places')).data.places };
}

test('acceptance 2: a shared link is queued, then waits for review with candidates', async ({
  page,
  phone,
}) => {
  await phone.launchApp(await createUser());
  await openTab(page, 'Inbox');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  // A caption is matched within milliseconds, so polls are held back until Queued has been seen.
  let releasePolls = () => {};
  const pollsReleased = new Promise<void>(resolve => (releasePolls = resolve));
  await page.route('**/sources', async route => {
    if (route.request().method() === 'GET') await pollsReleased;
    await route.continue();
  });

  await phone.shareSampleLink('captionOnly');

  await expect(page.getByText('Queued')).toBeVisible();
  releasePolls();
  await openInboxRow(page, 'Kumo Ramen, Place found');
  await expect(page.getByRole('radio', { name: 'Kumo Ramen, 418 SE Alder St' })).toBeChecked();
});

test('acceptance 3: a confirm adds a pin whose place links to the original', async ({
  page,
  phone,
}) => {
  await phone.launchApp(await createUserWithSamples('captionOnly'));

  await openInboxRow(page, 'Place found');
  await page.getByRole('button', { name: 'Save to my map' }).click();

  await page.getByRole('button', { name: /Watch the original, / }).click();
  expect((await phone.getState()).openedUrls).toEqual([await getSampleLink('captionOnly')]);
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Map');
  await expect(page.getByRole('button', { name: 'Kumo Ramen, Want to visit' })).toBeInViewport();
});

test('acceptance 4: a result of Manual search is saved with its coordinates', async ({
  page,
  phone,
}) => {
  const user = await createUserWithSamples('ambiguousChain');
  const { data } = await user.api.get('/places/search', { params: { q: 'Tacos El Faro' } });
  const { lat, lon } = data.results[0];
  await phone.launchApp(user);

  await openInboxRow(page, 'Needs correction');
  await page.getByRole('button', { name: 'Search instead' }).click();
  await page.getByRole('textbox', { name: 'Restaurant name' }).fill('tacos el fa');
  await page.getByRole('button', { name: 'Tacos El Faro' }).click();
  await page.getByRole('button', { name: 'Save to my map' }).click();

  await expect.poll(user.listPlaces).toMatchObject([{ name: 'Tacos El Faro', lat, lon }]);
});

test('acceptance 6: three screenshots each get a status and use no quota', async ({
  page,
  phone,
}) => {
  const user = await createUser();
  await phone.launchApp(user);
  const names = ['clearVenue', 'ambiguousVenue', 'noVenue'] as const;

  await openAddSheet(page);
  await phone.pickFiles(getScreenshotPicker(page), names.map(getScreenshotPath));

  for (const badge of ['Place found', 'Needs correction', 'No place saved']) {
    await expect(page.getByText(badge)).toBeVisible();
  }
  await expect(page.getByText('0 / 50 videos this month')).toBeVisible();
  expect((await user.api.get('/account')).data.quota.used).toBe(0);
});

test('acceptance 12: a removed video fails as unavailable and creates no place', async ({
  page,
  phone,
}) => {
  const user = await createUserWithSamples();
  await phone.launchApp(user);

  await openAddSheet(page);
  await submitLink(page, await getSampleLink('removed'));

  await expect(page.getByText('Video unavailable')).toBeVisible();
  expect(await user.listPlaces()).toEqual([]);
});

test('a list video saves its places, with the branch that the user picks', async ({
  page,
  phone,
}) => {
  const user = await createUserWithSamples('topList');
  await phone.launchApp(user);

  await openInboxRow(page, '4 places found');
  await page.getByRole('checkbox', { name: 'Casa Sol' }).click();
  await page.getByRole('radio', { name: 'Mississippi' }).click();
  await page.getByRole('button', { name: 'Save 4 places' }).click();

  await expect(page.getByText('4 places here')).toBeVisible();
  expect(await user.listPlaces()).toContainEqual(
    expect.objectContaining({ externalRef: 'sample:casa-sol-mississippi' }),
  );
});

test('the next waiting source is one tap away after a confirm', async ({ page, phone }) => {
  await phone.launchApp(await createUserWithSamples('ambiguousChain', 'captionOnly'));
  await openInboxRow(page, 'Place found');
  await page.getByRole('button', { name: 'Save to my map' }).click();

  await page.getByRole('button', { name: 'Review next' }).click();

  await expect(page.getByRole('radio', { name: 'Casa Sol' })).toHaveCount(2);
});

test('a share scrolls the Inbox to the top', async ({ page, phone }) => {
  await phone.launchApp(await createUser({ state: 'demo' }));
  await openTab(page, 'Inbox');
  const quotaText = page.getByText('videos this month');
  await quotaText.hover();
  await page.mouse.wheel(0, 400);
  await expect(quotaText).not.toBeInViewport();

  await phone.shareSampleLink('blocked');

  await expect(quotaText).toBeInViewport();
});

test('a corrupt video fails with its cause', async ({ page, phone }) => {
  await phone.launchApp(await createUser());

  await phone.shareSampleLink('corrupt');

  await expect(page.getByText('Video is damaged')).toBeVisible();
});

const BAD_FILES = [
  { sizeBytes: 100, expectedMessage: '“menu.jpg” isn’t an image.' },
  { sizeBytes: 21 * 1024 * 1024, expectedMessage: 'File too large: “menu.jpg” is over 20 MB.' },
];

for (const { sizeBytes, expectedMessage } of BAD_FILES) {
  test(`a chosen file of ${sizeBytes} bytes of text is refused with its cause`, async ({
    page,
    phone,
  }) => {
    await phone.launchApp(await createUser());
    const file = { name: 'menu.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(sizeBytes, 'a') };

    await openAddSheet(page);
    await phone.pickFiles(getScreenshotPicker(page), file);

    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  });
}
