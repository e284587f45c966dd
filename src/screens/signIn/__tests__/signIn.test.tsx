import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { createDeferredResponse } from '../../../../test/support/deferredResponse';
import { createErrorResponse } from '../../../../test/support/fakeApi';
import { pressButton } from '../../../../test/support/pressControl';
import { buildAccount, renderApp } from '../../../../test/support/renderApp';

const EMAIL = 'ana@example.com';

function renderSignedOut(routes = {}, account = {}) {
  const session = { token: 'token', account: buildAccount(account) };
  return renderApp({
    isSignedOut: true,
    account,
    routes: { 'POST /auth/code/verify': session, 'POST /auth/login': session, ...routes },
  });
}

async function submitEmail(email = EMAIL) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Email me a code');
}

async function enterCode(code = '123456') {
  await submitEmail();
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

async function submitPassword() {
  fireEvent.changeText(screen.getByLabelText('Email'), EMAIL);
  await pressButton('Use a password instead');
  fireEvent.changeText(await screen.findByLabelText('Password'), 'my password');
  await pressButton('Sign in');
}

async function pressReturnKeyWhileBusy(fieldLabel) {
  await screen.findByRole('button', { busy: true });
  await act(async () => fireEvent(screen.getByLabelText(fieldLabel), 'submitEditing'));
}

function advanceClock(seconds) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + seconds * 1_000);
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

it('rejects a malformed address without a request', async () => {
  const { api } = await renderSignedOut();

  await submitEmail('ana@example');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

it('keeps the address and offers Retry when offline', async () => {
  const { api } = await renderSignedOut();
  api.isReachable = false;

  await submitEmail();

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('shows a spinner while the request is pending', async () => {
  const response = createDeferredResponse();
  await renderSignedOut({ 'POST /auth/code/request': response.promise });

  await submitEmail();

  expect(await screen.findByRole('button', { name: 'Email me a code', busy: true })).toBeDisabled();
  response.resolve();
  await screen.findByText('Check your email');
});

it("ignores the keyboard's Send key while a code request is pending", async () => {
  const response = createDeferredResponse();
  const { api } = await renderSignedOut({ 'POST /auth/code/request': response.promise });
  await submitEmail();

  await pressReturnKeyWhileBusy('Email');
  response.resolve();

  await screen.findByText('Check your email');
  expect(api.findRequests('POST /auth/code/request')).toHaveLength(1);
});

it('keeps the code and offers Retry after a timeout', async () => {
  await renderSignedOut({
    'POST /auth/code/verify': () => Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)),
  });

  await enterCode();

  expect(await screen.findByRole('button', { name: 'Retry', disabled: false })).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});

it('submits a pasted code without its spaces, with the time zone', async () => {
  const { api } = await renderSignedOut();

  await enterCode(' 123 456 ');

  await screen.findByRole('tab', { name: 'Map' });
  expect(api.findRequests('POST /auth/code/verify')[0].body).toEqual({
    email: EMAIL,
    code: '123456',
    timeZone: 'America/Los_Angeles',
  });
});

it('opens the Paywall after a sign-in without a plan', async () => {
  await renderSignedOut({}, { planTier: 'none', hasActivePlan: false });

  await enterCode();

  expect(await screen.findByText('Never lose a craving')).toBeOnTheScreen();
});

it.each([
  { reason: 'mismatch', expectedText: /isn’t right/ },
  { reason: 'expired', expectedText: /has expired/ },
])(
  'names the cause of a code that is refused with reason=$reason',
  async ({ reason, expectedText }) => {
    await renderSignedOut({
      'POST /auth/code/verify': createErrorResponse(401, 'invalid_code', { reason }),
    });

    await enterCode();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('offers Resend only after 30 seconds', async () => {
  const { api } = await renderSignedOut();
  await submitEmail();
  await screen.findByText(/Resend in \d+ s/);

  advanceClock(30);
  await pressButton('Resend code');

  await waitFor(() => expect(api.findRequests('POST /auth/code/request')).toHaveLength(2));
});

it('signs in with a password', async () => {
  await renderSignedOut();

  await submitPassword();

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

it('shows a wrong password under its field', async () => {
  await renderSignedOut({ 'POST /auth/login': createErrorResponse(401, 'invalid_credentials') });

  await submitPassword();

  expect(await screen.findByRole('alert')).toHaveTextContent(/don’t match/);
});

it("ignores the keyboard's Go key while a password is being checked", async () => {
  const response = createDeferredResponse();
  const { api } = await renderSignedOut({ 'POST /auth/login': response.promise });
  await submitPassword();

  await pressReturnKeyWhileBusy('Password');
  response.resolve(createErrorResponse(401, 'invalid_credentials'));

  await screen.findByText(/don’t match/);
  expect(api.findRequests('POST /auth/login')).toHaveLength(1);
});

it('counts a lockout down to its end', async () => {
  const retryAt = new Date(Date.now() + 600_000).toISOString();
  await renderSignedOut({
    'POST /auth/login': createErrorResponse(423, 'account_locked', { retryAt }),
  });
  await submitPassword();
  await screen.findByText(/Try again in 10 minutes/);

  advanceClock(600);

  expect(await screen.findByText('You can try again now.')).toBeOnTheScreen();
});
