import { openGuideCatalog } from '../support/accountSteps';
import { pressButton } from '../support/controls';
import { createUser, expect, test } from '../support/fixtures';

async function openGuide(page) {
  await openGuideCatalog(page);
  await pressButton(page, /^Portland after dark/);
}

test("acceptance 11: an unlock makes a guide's places visible and copyable", async ({
  page,
  phone,
}) => {
  const user = await createUser({ state: 'new' });
  await phone.launchApp(user);
  await openGuide(page);
  await expect(page.getByRole('img', { name: '10 places, hidden' })).toBeVisible();

  await pressButton(page, 'Unlock for $4.99');
  await expect(page.getByText('Pork and chive, pan-fried.')).toBeVisible();
  await pressButton(page, 'Save all 10 places');
  await pressButton(page, /^Save as “Portland after dark”/);
  await pressButton(page, /^View$/);

  await expect(page.getByRole('button', { name: /^Dumpling Comet/ })).toBeVisible();
  expect((await user.api.get('/places')).data.places).toHaveLength(10);
});

test("one of a guide's places is copied into a list that the user names", async ({
  page,
  phone,
}) => {
  const user = await createUser();
  await phone.launchApp(user);
  await openGuide(page);
  await pressButton(page, 'Unlock for $4.99');

  await pressButton(page, 'Save Dumpling Comet');
  await pressButton(page, 'New list');
  await page.getByRole('textbox', { name: 'Name' }).fill('Late snacks');
  await pressButton(page, 'Create list');

  await expect(page.getByRole('button', { name: 'Dumpling Comet is saved' })).toBeVisible();
  expect((await user.api.get('/lists')).data.lists).toMatchObject([
    { name: 'Late snacks', placeIds: [expect.any(String)] },
  ]);
});
