import {
  createEmail,
  enterEmailedCode,
  failSignIns,
  requestSignInCode,
  submitPassword,
} from '../support/accountSteps';
import { pressButton } from '../support/controls';
import { createUser, expect, test } from '../support/fixtures';

test('a new user signs in by emailed code and arrives at the Paywall', async ({ page, phone }) => {
  const email = createEmail();
  await phone.launchApp(null);

  await requestSignInCode(page, email);
  await enterEmailedCode(page, email);

  await expect(page.getByRole('heading', { name: 'Never lose a craving' })).toBeVisible();
});

test('a password that is set in Settings signs in after a sign-out', async ({ page, phone }) => {
  const user = await createUser({ hasPassword: false });
  await phone.launchApp(user);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Set a password/);
  await page.getByRole('textbox', { name: 'New password' }).fill('spicy miso ramen');
  await pressButton(page, 'Email me a code');
  await enterEmailedCode(page, user.email);
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await pressButton(page, 'Use a password instead');
  await submitPassword(page, user.email, 'spicy miso ramen');

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('the fifth wrong password shows when the lockout ends', async ({ page, phone }) => {
  const { email } = await createUser();
  await failSignIns(email, 4);
  await phone.launchApp(null);

  await pressButton(page, 'Use a password instead');
  await submitPassword(page, email, 'wrong');

  await expect(page.getByRole('alert')).toContainText('Try again in 10 minutes');
});

test('deleting the account signs out and revokes the token', async ({ page, phone }) => {
  const user = await createUser({ state: 'demo' });
  await phone.launchApp(user);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete everything');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await expect(user.api.get('/places')).rejects.toMatchObject({ status: 401 });
});
