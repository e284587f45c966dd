import { randomUUID } from 'node:crypto';
import { closeSheet, openTab, pressButton } from '../support/controls';
import { addAnalyzedLink, createUser, expect, getSampleLink, test } from '../support/fixtures';
import { addList, addSamplePlace, getPin, getRow, openList } from '../support/placeSteps';
import { openAddSheet } from '../support/sourceSteps';

const LONG_PLACE_NAME = 'The Extraordinarily Patient Noodle House & Late Night Bakery';
const LONG_LIST_NAME = 'Everywhere we promised to take my in-laws when they visit us';

test('Place detail and Edit', async ({ page, phone, captureScreen }) => {
  const user = await createUser();
  const source = await addAnalyzedLink(user, await getSampleLink('captionOnly'));
  const newPlace = {
    id: randomUUID(),
    externalRef: 'sample:kumo-ramen',
    note: 'Get the spicy miso. Go before 6.',
  };
  const { places } = (await user.api.post(`/sources/${source.id}/confirm`, { places: [newPlace] }))
    .data;
  await addList(user, 'Date night', places);
  await addList(user, 'Portland', places);
  await phone.launchApp(user);
  await getRow(page, 'Kumo Ramen').click();
  await expect(page.getByText('Watch the original')).toBeVisible();
  await captureScreen('place');

  await pressButton(page, 'Directions');
  await expect(page.getByText('Waze')).toBeVisible();
  await captureScreen('place-directions');
  await closeSheet(page);
  await pressButton(page, 'Add to a list');
  await captureScreen('place-list-picker');
  await closeSheet(page);
  await page.getByText('Website').scrollIntoViewIfNeeded();
  await captureScreen('place-scrolled');

  await pressButton(page, 'Edit place');
  await captureScreen('place-edit');
  await page.getByRole('button', { name: 'Move the pin' }).click();
  await captureScreen('place-move-pin');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Match another' }).click();
  await expect(page.getByText('Beaverton')).toBeVisible();
  await captureScreen('place-match-venue');

  await user.api.delete(`/places/${newPlace.id}`);
  await phone.setOffline(true);
  await expect(page.getByRole('status')).toBeVisible();
  await phone.setOffline(false);
  await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();
  await captureScreen('place-deleted-elsewhere');
});

test('60-character names', async ({ page, phone, captureScreen }) => {
  const user = await createUser();
  const place = await addSamplePlace(user, 'little-fold');
  await user.api.patch(`/places/${place.id}`, { name: LONG_PLACE_NAME });
  await addList(user, LONG_LIST_NAME, [place]);
  await phone.launchApp(user);

  await getPin(page, LONG_PLACE_NAME).click();
  await captureScreen('long-name-place-sheet');
  await openTab(page, 'Lists');
  await captureScreen('long-name-lists');
  await openList(page, LONG_LIST_NAME);
  await captureScreen('long-name-list');
  await getRow(page, LONG_PLACE_NAME).click();
  await captureScreen('long-name-place');
  await pressButton(page, 'Delete place');
  await captureScreen('long-name-undo');
});

test('Add by name', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser());
  await openAddSheet(page);
  await page.getByRole('button', { name: 'Search by name' }).click();
  await captureScreen('place-add-by-name');
});

test('a place from several videos', async ({ page, phone, captureScreen }) => {
  const user = await createUser();
  for (const sampleName of ['recipe', 'ambiguousChain', 'captionOnly']) {
    const source = await addAnalyzedLink(user, await getSampleLink(sampleName));
    const places = [{ id: randomUUID(), externalRef: 'sample:kumo-ramen' }];
    await user.api.post(`/sources/${source.id}/confirm`, { places });
  }
  await phone.launchApp(user);
  await getRow(page, 'Kumo Ramen').click();
  await page.getByText('garlic spaghetti').scrollIntoViewIfNeeded();
  await captureScreen('place-several-videos');
});
