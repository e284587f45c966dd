import { BILLING_FAILURES } from '../../src/billing/billing';
import { paywall } from '../../src/i18n/en/paywall';
import { EXPIRED_PLAN, failRequests, stallRequests } from '../support/accountSteps';
import { pressButton } from '../support/controls';
import { createUser, expect, test } from '../support/fixtures';
import { openAddSheet } from '../support/sourceSteps';

test('Paywall and its failures', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser({ state: 'new' }));
  await openAddSheet(page);
  await expect(page.getByRole('radio', { name: 'Yearly' })).toBeVisible();
  await captureScreen('paywall');

  for (const billingFailure of BILLING_FAILURES) {
    await phone.setState({ billingFailure });
    await pressButton(page, 'Continue with Yearly');
    await expect(page.getByText(paywall.failures[billingFailure].title)).toBeVisible();
    await captureScreen(`paywall-${billingFailure}`);
  }

  await phone.setState({ billingFailure: null });
  await failRequests(page, '/billing/receipts');
  await pressButton(page, 'Continue with Yearly');
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await captureScreen('paywall-unsent-receipt');
});

test('Paywall for a change of plan', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser());
  await pressButton(page, 'Settings');
  await pressButton(page, /^Monthly plan/);
  await expect(page.getByRole('radio', { name: 'Current' })).toBeVisible();
  await captureScreen('paywall-change');

  await page.getByRole('radio', { name: 'Weekly' }).click();
  await expect(page.getByRole('button', { name: 'Available from' })).toBeDisabled();
  await captureScreen('paywall-shorter-plan');
});

test('Paywall after an expired plan', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser(EXPIRED_PLAN));
  await openAddSheet(page);
  await expect(page.getByText('Your plan has ended')).toBeVisible();
  await captureScreen('paywall-expired');

  await pressButton(page, 'Restore purchases');
  await expect(page.getByText('no purchases to restore')).toBeVisible();
  await captureScreen('paywall-nothing-to-restore');
});

test('Paywall without data', async ({ page, phone, captureScreen }) => {
  await failRequests(page, '/billing/plans');
  await phone.launchApp(await createUser({ state: 'new' }), { usesReleaseBilling: true });
  await pressButton(page, 'Settings');
  await pressButton(page, /^No plan yet/);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('paywall-error');

  await stallRequests(page, '/billing/plans');
  await pressButton(page, 'Retry');
  await captureScreen('paywall-loading');
});
