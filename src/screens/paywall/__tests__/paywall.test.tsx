import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../../../../dev/fakeBilling';
import { buildSource } from '../../../../test/support/buildSource';
import { createErrorResponse } from '../../../../test/support/fakeApi';
import { pressButton, pressControl } from '../../../../test/support/pressControl';
import { renderApp } from '../../../../test/support/renderApp';
import { createServerBilling } from '../../../billing/serverBilling';

const NO_PLAN = { planTier: 'none', planExpiresAt: null, hasActivePlan: false };
const YEARLY_PLAN = { planTier: 'yearly', hasActivePlan: true };
const RECEIPT_ROUTE = 'POST /billing/receipts';
const FAILING_REPORT = { routes: { [RECEIPT_ROUTE]: createErrorResponse(500, 'internal_error') } };

function activatePlan({ api, account }) {
  api.routes['GET /account'] = { ...account, ...YEARLY_PLAN };
}

/** Opens the Paywall from the Add button. The fake API grants the yearly plan for any receipt. */
async function openPaywall(options = {}) {
  const app = await renderApp({ account: NO_PLAN, ...options });
  app.api.routes[RECEIPT_ROUTE] ??= () => activatePlan(app);
  await pressControl('tab', 'Inbox');
  await screen.findByRole('button', { name: 'See plans' });
  await pressButton('Add a place');
  await screen.findByRole('radio', { name: /Yearly/ });
  return app;
}

async function openPaywallWithPurchaseMock() {
  const purchase = jest.fn();
  const createBilling = client => ({ ...createFakeBilling(client), purchase });
  return { ...(await openPaywall({ services: { createBilling } })), purchase };
}

it('does not sell a shorter plan before the paid one ends', async () => {
  await renderApp({ account: YEARLY_PLAN });
  await pressButton('Settings');
  await pressButton(/^Yearly plan/);

  await pressControl('radio', /Weekly/);

  expect(
    await screen.findByRole('button', { name: /^Available from Jan 1\d, 2100/ }),
  ).toBeDisabled();
});

it("formats prices for the device's region", async () => {
  const getDeviceLocale = () => ({ languageTag: 'en-CA', timeZone: 'America/Los_Angeles' });

  await openPaywall({ services: { getDeviceLocale } });

  expect(
    screen.getByRole('radio', { name: 'Yearly, US$39.99 a year, 300 videos a month, Save 52%' }),
  ).toBeChecked();
});

it('reports the receipt of the selected plan', async () => {
  const { api } = await openPaywall();

  await pressControl('radio', /Weekly/);
  await pressButton('Continue with Weekly');

  await waitFor(() => expect(api.findRequests(RECEIPT_ROUTE)[0].body.receipt).toMatch(/:weekly:/));
});

it('continues the interrupted action after a purchase', async () => {
  await openPaywall();

  await pressButton('Continue with Yearly');

  expect(await screen.findByLabelText('Video link')).toBeOnTheScreen();
});

it('discards the interrupted action when the Paywall is closed', async () => {
  await openPaywall();
  await pressButton('Close');

  await pressButton('See plans');
  await pressButton('Continue with Yearly');

  await screen.findByText('Your yearly plan is active');
  expect(screen.queryByLabelText('Video link')).toBeNull();
});

it.each([
  { failure: 'cancelled', expectedText: 'Purchase cancelled' },
  { failure: 'unavailable', expectedText: 'Purchases aren’t available' },
  { failure: 'refused', expectedText: 'Payment declined' },
])('describes the billing failure $failure', async ({ failure, expectedText }) => {
  await openPaywall({
    services: { createBilling: client => createFakeBilling(client, () => failure) },
  });

  await pressButton('Continue with Yearly');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('does not call the store while offline', async () => {
  const { api, purchase } = await openPaywallWithPurchaseMock();
  api.isReachable = false;

  await pressButton('Continue with Yearly');

  await screen.findByText(/Connect to the internet/);
  expect(purchase).not.toHaveBeenCalled();
});

it('does not call the store for a plan that was bought on another device', async () => {
  const { purchase, ...app } = await openPaywallWithPurchaseMock();
  activatePlan(app);

  await pressButton('Continue with Yearly');

  await screen.findByLabelText('Video link');
  expect(purchase).not.toHaveBeenCalled();
});

it('offers no second purchase while a receipt is unsent', async () => {
  await openPaywall(FAILING_REPORT);

  await pressButton('Continue with Yearly');

  await screen.findByText('Your purchase is safe');
  expect(screen.queryByRole('button', { name: 'Continue with Yearly' })).toBeNull();
});

it('continues the interrupted action once an unsent receipt is accepted', async () => {
  const app = await openPaywall(FAILING_REPORT);
  await pressButton('Continue with Yearly');
  await screen.findByText('Your purchase is safe');
  app.api.routes[RECEIPT_ROUTE] = () => activatePlan(app);

  await pressButton('Try now');

  expect(await screen.findByLabelText('Video link')).toBeOnTheScreen();
});

it('sends an unsent receipt again after a restart', async () => {
  const { api, restartApp } = await openPaywall(FAILING_REPORT);
  await pressButton('Continue with Yearly');
  await screen.findByText('Your purchase is safe');
  const [{ body }] = api.findRequests(RECEIPT_ROUTE);
  api.requests.length = 0;

  await restartApp();

  await waitFor(() => expect(api.findRequests(RECEIPT_ROUTE)).toMatchObject([{ body }]));
});

it('tells the user when the server refuses a receipt', async () => {
  await openPaywall({ routes: { [RECEIPT_ROUTE]: createErrorResponse(422, 'purchase_refused') } });

  await pressButton('Continue with Yearly');

  expect(await screen.findByText('We couldn’t verify that purchase.')).toBeOnTheScreen();
});

describe('with the release Billing', () => {
  const options = {
    services: { createBilling: createServerBilling },
    routes: {
      'GET /billing/plans': {
        plans: [{ id: 'yearly', monthlyVideoLimit: 300, price: { amount: 30, currency: 'EUR' } }],
      },
      'GET /billing/entitlements': { planId: 'yearly', unlockedGuideIds: [] },
    },
  };

  it('says that purchases are unavailable', async () => {
    await openPaywall(options);

    await pressButton('Continue with Yearly');

    expect(await screen.findByText('Purchases aren’t available')).toBeOnTheScreen();
  });

  it('loads the plans again on Retry', async () => {
    const { api } = await renderApp({
      account: NO_PLAN,
      services: options.services,
      routes: { 'GET /billing/plans': createErrorResponse(500, 'internal_error') },
    });
    await pressButton('Settings');
    await pressButton(/^No plan yet/);
    await screen.findByText(/went wrong on our side/);
    Object.assign(api.routes, options.routes);

    await pressButton('Retry');

    expect(await screen.findByRole('radio', { name: /Yearly/ })).toBeOnTheScreen();
  });

  it("restores an operator's grant", async () => {
    activatePlan(await openPaywall(options));

    await pressButton('Restore purchases');

    expect(await screen.findByLabelText('Video link')).toBeOnTheScreen();
  });
});

describe('after a share is answered with 402', () => {
  let api;

  beforeEach(async () => {
    const app = await renderApp();
    const { account, services } = app;
    api = app.api;
    api.routes['POST /sources'] = () => {
      api.routes['GET /account'] = { ...account, hasActivePlan: false };
      api.routes['POST /sources'] = ({ body }) => buildSource({ id: body.id });
      return createErrorResponse(402, 'plan_required');
    };
    api.routes[RECEIPT_ROUTE] = () => activatePlan(app);
    services.shareReceiver.deliverShare({
      id: randomUUID(),
      kind: 'text',
      text: buildSource().url,
    });
    await screen.findByText('Your plan has ended');
  });

  it("hides the share's success toast", () => {
    expect(screen.queryByText('Added to Bitepin')).toBeNull();
  });

  it('sends the share again after a purchase', async () => {
    await pressButton('Continue with Yearly');

    await waitFor(() => expect(api.findRequests('POST /sources')).toHaveLength(2));
  });
});
