import { createEmail, EXPIRED_PLAN, failRequests, stallRequests } from '../support/accountSteps';
import { openTab, pressButton } from '../support/controls';
import { createUser, expect, test } from '../support/fixtures';

const USER_OPTIONS_BY_SCREEN = {
  settings: { planTier: 'yearly', quotaUsed: 84 },
  'settings-limit-long-email': {
    state: 'limit',
    email: `maria.de.los.angeles.fernandez.y.roca.${createEmail()}`,
  },
  'settings-no-plan': { state: 'new', hasPassword: false },
  'settings-expired': EXPIRED_PLAN,
};

for (const [screenName, userOptions] of Object.entries(USER_OPTIONS_BY_SCREEN)) {
  test(screenName, async ({ page, phone, captureScreen }) => {
    await phone.launchApp(await createUser(userOptions));
    await pressButton(page, 'Settings');
    await expect(page.getByText('Signed in as')).toBeVisible();
    await captureScreen(screenName);
  });
}

test("Settings' screens", async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser());
  await pressButton(page, 'Settings');
  await pressButton(page, /^Language/);
  await expect(page.getByRole('radio', { name: 'Español' })).toBeVisible();
  await captureScreen('settings-language');

  await pressButton(page, 'Back');
  await pressButton(page, /^Data and credits/);
  await expect(page.getByText('GeoNames')).toBeVisible();
  await captureScreen('settings-attributions');

  await pressButton(page, 'Back');
  await pressButton(page, 'Change password');
  await page.getByRole('textbox', { name: 'New password' }).fill('spicy miso ramen');
  await captureScreen('settings-password');

  await pressButton(page, 'Email me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen('settings-password-code');
});

test('credits without data', async ({ page, phone, captureScreen }) => {
  await failRequests(page, '/places/attributions');
  await phone.launchApp(await createUser());
  await pressButton(page, 'Settings');
  await pressButton(page, /^Data and credits/);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('settings-attributions-error');

  await stallRequests(page, '/places/attributions');
  await pressButton(page, 'Retry');
  await captureScreen('settings-attributions-loading');
});

test('sign-out and account deletion', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser());
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await expect(page.getByText('Sign out?')).toBeVisible();
  await captureScreen('settings-sign-out');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete account');
  await expect(page.getByText('This removes everything')).toBeVisible();
  await captureScreen('settings-delete');

  await phone.setOffline(true);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete everything');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('settings-delete-offline');

  await pressButton(page, 'Cancel');
  await phone.shareSampleLink('captionOnly');
  await openTab(page, 'Map');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Sign out anyway' })).toBeVisible();
  await captureScreen('settings-sign-out-unsent');
});
