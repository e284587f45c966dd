import {
  createEmail,
  failSignIns,
  getApiGlob,
  requestSignInCode,
  stallRequests,
  submitPassword,
} from '../support/accountSteps';
import { captureColorSchemes } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { createServerClient, expect, getLastEmail, test } from '../support/fixtures';

const MAX_CODE_REQUEST_COUNT = 5;

test.beforeEach(({ phone }) => phone.launchApp(null));

test('sign in', async ({ page, phone, captureScreen }) => {
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await captureScreen('sign-in');

  await requestSignInCode(page, 'ana@example');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-invalid-email');

  await phone.setOffline(true);
  await requestSignInCode(page, 'ana@example.com');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen('sign-in-offline');

  await stallRequests(page, '/auth/code/request');
  await pressButton(page, 'Retry');
  await captureScreen('sign-in-pending');
  await expect(page.getByText('taking longer than usual')).toBeVisible();
  await captureScreen('sign-in-timeout');
});

test('code entry', async ({ page, captureScreen }) => {
  const email = createEmail();
  await requestSignInCode(page, email);
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill('481');
  await captureScreen('sign-in-code');

  await codeField.fill('481000');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await captureScreen('sign-in-code-wrong');

  await failSignIns(email, 3);
  await codeField.fill('481000');
  await expect(page.getByText('Too many wrong tries')).toBeVisible();
  await captureScreen('sign-in-code-locked');
});

test('expired code', async ({ page, captureScreen }) => {
  await page.route(getApiGlob('/auth/code/verify'), route =>
    route.fulfill({ status: 401, json: { code: 'invalid_code', reason: 'expired' } }),
  );
  await requestSignInCode(page, createEmail());
  await page.getByRole('textbox', { name: '6-digit code' }).fill('481000');
  await expect(page.getByText('That code has expired')).toBeVisible();
  await captureScreen('sign-in-code-expired');
});

test('rate-limited code request', async ({ page, captureScreen }) => {
  const email = createEmail();
  for (let count = 0; count < MAX_CODE_REQUEST_COUNT; count++) {
    await createServerClient().post('/auth/code/request', { email });
  }
  await requestSignInCode(page, email);
  await expect(page.getByText('Too many tries in a short time')).toBeVisible();
  await captureScreen('sign-in-rate-limited');
});

test('password sign-in', async ({ page, captureScreen }) => {
  const email = createEmail();
  await pressButton(page, 'Use a password instead');
  await expect(page.getByText('Welcome back')).toBeVisible();
  await captureScreen('sign-in-password');

  await submitPassword(page, email, 'wrong password');
  await expect(page.getByText('don’t match')).toBeVisible();
  await captureScreen('sign-in-password-wrong');

  await failSignIns(email, 4);
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Too many wrong tries')).toBeVisible();
  await captureScreen('sign-in-password-locked');
});

for (const language of ['en', 'es']) {
  test(`sign-in email in ${language}`, async ({ page }) => {
    const email = createEmail();
    await createServerClient().post('/auth/code/request', { email, language });
    await page.goto('about:blank');
    await page.setContent((await getLastEmail(email)).html);
    await captureColorSchemes(page, `sign-in-email-${language}`);
  });
}
