import { EXPIRED_PLAN, failRequests } from '../support/accountSteps';
import { openTab, pressButton } from '../support/controls';
import { createUser, expect, test } from '../support/fixtures';
import { openAddSheet } from '../support/sourceSteps';

const TEXT_BY_BILLING_FAILURE = {
  cancelled: 'Purchase cancelled',
  unavailable: 'Purchases aren’t available',
  refused: 'Payment declined',
};

async function getAccount(user) {
  return (await user.api.get('/account')).data;
}

test('acceptance 1: Add opens the Paywall for an account without a plan', async ({
  page,
  phone,
}) => {
  await phone.launchApp(await createUser({ state: 'new' }));

  await openAddSheet(page);

  await expect(
    page.getByRole('radio', { name: 'Yearly, $39.99 a year, 300 videos' }),
  ).toBeChecked();
});

test('acceptance 5: a link past the monthly limit stays queued and is not counted', async ({
  page,
  phone,
}) => {
  const user = await createUser({ state: 'limit' });
  await phone.launchApp(user);

  await phone.shareSampleLink('captionOnly');

  await expect(page.getByRole('button', { name: 'Monthly limit reached' })).toBeVisible();
  expect((await user.api.get('/sources')).data.sources).toMatchObject([{ status: 'queued' }]);
  expect((await getAccount(user)).quota.used).toBe(50);
});

test('an upgrade starts the link that the limit blocked', async ({ page, phone }) => {
  await phone.launchApp(await createUser({ state: 'limit' }));
  await phone.shareSampleLink('captionOnly');
  await expect(page.getByRole('button', { name: 'Monthly limit reached' })).toBeVisible();

  await pressButton(page, /^Upgrade/);
  await pressButton(page, 'Continue with Yearly');

  await expect(page.getByRole('button', { name: 'Place found' })).toBeVisible();
  await expect(page.getByText('51 / 300 videos this month')).toBeVisible();
});

test('a purchase continues to the Add sheet', async ({ page, phone }) => {
  await phone.launchApp(await createUser({ state: 'new' }));
  await openAddSheet(page);

  await pressButton(page, 'Continue with Yearly');

  await expect(page.getByRole('textbox', { name: 'Video link' })).toBeVisible();
});

for (const [billingFailure, expectedText] of Object.entries(TEXT_BY_BILLING_FAILURE)) {
  test(`the billing failure ${billingFailure} is described and grants no plan`, async ({
    page,
    phone,
  }) => {
    const user = await createUser({ state: 'new' });
    await phone.launchApp(user, { billingFailure });
    await openAddSheet(page);

    await pressButton(page, 'Continue with Yearly');

    await expect(page.getByText(expectedText)).toBeVisible();
    expect((await getAccount(user)).hasActivePlan).toBe(false);
  });
}

test('a purchase whose report failed is granted after a restart', async ({ page, phone }) => {
  const user = await createUser({ state: 'new' });
  await phone.launchApp(user);
  await failRequests(page, '/billing/receipts');
  await openAddSheet(page);
  await pressButton(page, 'Continue with Yearly');
  await expect(page.getByText('Your purchase is safe')).toBeVisible();

  await page.unrouteAll();
  await phone.restartApp();

  await expect.poll(() => getAccount(user)).toMatchObject({ planTier: 'yearly' });
});

test('an expired plan keeps saved data readable and leads Add to the Paywall', async ({
  page,
  phone,
}) => {
  await phone.launchApp(await createUser({ state: 'demo', ...EXPIRED_PLAN }));

  await openTab(page, 'Lists');
  await expect(page.getByRole('button', { name: 'Date night' })).toBeVisible();
  await openAddSheet(page);

  await expect(page.getByRole('heading', { name: 'Your plan has ended' })).toBeVisible();
});
