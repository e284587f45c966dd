import { closeSheet, openTab, pressButton } from '../support/controls';
import { createUser, expect, test } from '../support/fixtures';
import { getRow, submitListName } from '../support/placeSteps';

test.beforeEach(async ({ page, phone }) => {
  await phone.launchApp(await createUser({ state: 'demo' }));
  await openTab(page, 'Lists');
  await expect(getRow(page, 'Date night')).toBeVisible();
});

test('the Lists tab', async ({ page, captureScreen }) => {
  await captureScreen('lists');
  await page.getByRole('button', { name: 'All places' }).click();
  await captureScreen('lists-all-places');
  await pressButton(page, 'Back');

  await pressButton(page, 'New list');
  await pressButton(page, 'Create list');
  await captureScreen('lists-new');
  await submitListName(page, 'Noodles');
  await captureScreen('list-empty');
  await pressButton(page, 'Add places');
  await page.getByRole('checkbox', { name: 'Maison Pluie' }).click();
  await captureScreen('list-add-places');
});

test('a list', async ({ page, captureScreen }) => {
  await getRow(page, 'Date night').click();
  await captureScreen('list');
  await pressButton(page, 'Map view');
  await captureScreen('list-map');
  await pressButton(page, 'List view');

  await pressButton(page, 'Actions for Kumo Sushi');
  await captureScreen('list-entry-menu');
  await closeSheet(page);
  await pressButton(page, 'More actions');
  await captureScreen('list-menu');
  await pressButton(page, 'Reorder places');
  await captureScreen('list-reorder');
  await pressButton(page, 'Done');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete list');
  await captureScreen('list-delete');
});
