import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildSource } from '../../../../test/support/buildSource';
import { createErrorResponse } from '../../../../test/support/fakeApi';
import { pressButton, pressControl } from '../../../../test/support/pressControl';
import { buildAccount, renderApp } from '../../../../test/support/renderApp';
import { setLanguagePreference } from '../../../i18n/language';
import { DOCUMENTS_DIRECTORY } from '../../../services/files';

async function openSettings(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await screen.findByText('ana@example.com');
  return app;
}

async function submitNewPassword(password) {
  await pressButton('Set a password');
  fireEvent.changeText(await screen.findByLabelText('New password'), password);
  await pressButton('Email me a code');
}

async function confirmAccountDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete everything');
}

beforeEach(() => setLanguagePreference('device'));

it('shows the use of the monthly quota', async () => {
  await openSettings();

  expect(screen.getByText('0 / 50 videos this month')).toBeOnTheScreen();
});

it("shows the app's version", async () => {
  await openSettings();

  expect(screen.getByText('Bitepin 1.0.0')).toBeOnTheScreen();
});

it('shows when an expired plan ended', async () => {
  await openSettings({ account: { hasActivePlan: false, planExpiresAt: '2020-06-15T12:00:00Z' } });

  expect(screen.getByText(/^Ended Jun \d+, 2020/)).toBeOnTheScreen();
});

it('keeps the chosen language across a restart', async () => {
  const { restartApp } = await openSettings();
  await pressButton(/^Language/);

  await pressControl('radio', 'Español');
  await restartApp();

  expect(await screen.findByRole('tab', { name: 'Mapa' })).toBeOnTheScreen();
});

it("opens a data publisher's page", async () => {
  const attribution = { text: '© Open Data', url: 'https://example.com/license' };
  const { services } = await openSettings({
    routes: { 'GET /places/attributions': { attributions: [attribution] } },
  });

  await pressButton(/^Data and credits/);
  await pressButton(attribution.text);

  expect(services.externalApps.openUrl).toHaveBeenCalledWith(attribution.url);
});

it('requests no code for a password that is too short', async () => {
  const { api } = await openSettings();

  await submitNewPassword('1234567');

  await screen.findByText('Use at least 8 characters.');
  expect(api.findRequests('POST /account/password/code')).toEqual([]);
});

it('saves a password with the emailed code', async () => {
  const { api } = await openSettings({
    routes: { 'PUT /account/password': buildAccount({ hasPassword: true }) },
  });
  await submitNewPassword('my password');

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  await screen.findByRole('button', { name: 'Change password' });
  expect(api.findRequests('PUT /account/password')[0].body).toEqual({
    code: '123456',
    password: 'my password',
  });
});

it('stays signed in after a wrong password code', async () => {
  const { services } = await openSettings({
    routes: { 'PUT /account/password': createErrorResponse(401, 'invalid_code') },
  });
  await submitNewPassword('my password');

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  await screen.findByText(/That code isn’t right/);
  expect(await services.tokenStore.read()).not.toBeNull();
});

it('revokes the token on sign-out', async () => {
  const { api } = await openSettings();

  await pressButton('Sign out');
  const sheet = within(await screen.findByLabelText('Sign out?'));
  fireEvent.press(sheet.getByRole('button', { name: 'Sign out' }));

  await screen.findByLabelText('Email');
  expect(api.findRequests('POST /auth/logout')).toHaveLength(1);
});

it('signs out offline after a warning about unsent writes', async () => {
  const { api, services } = await renderApp();
  api.isReachable = false;
  services.shareReceiver.deliverShare({ id: randomUUID(), kind: 'text', text: buildSource().url });
  await screen.findByRole('tab', { name: /Inbox/, selected: true });
  await pressControl('tab', 'Map');
  await pressButton('Settings');

  await pressButton('Sign out');
  await screen.findByText(/^1 change on this phone/);
  await pressButton('Sign out anyway');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it('clears the device after deleting the account', async () => {
  const { services } = await openSettings();

  await confirmAccountDeletion();

  await screen.findByText('Your account has been deleted');
  expect(await services.tokenStore.read()).toBeNull();
  expect(services.fileStorage.remove).toHaveBeenCalledWith(DOCUMENTS_DIRECTORY);
});

it('stays signed in when the deletion fails', async () => {
  const { services } = await openSettings({
    routes: { 'DELETE /account': createErrorResponse(500, 'internal_error') },
  });

  await confirmAccountDeletion();

  await screen.findByText(/went wrong on our side/);
  expect(await services.tokenStore.read()).not.toBeNull();
});

it('clears the device when a repeated deletion answers 401', async () => {
  const { services } = await openSettings({
    routes: { 'DELETE /account': createErrorResponse(401, 'unauthorized') },
  });

  await confirmAccountDeletion();

  await waitFor(() =>
    expect(services.fileStorage.remove).toHaveBeenCalledWith(DOCUMENTS_DIRECTORY),
  );
});

it("sends the device's time zone when the account has another", async () => {
  const { api } = await renderApp({ account: { timeZone: 'Europe/Madrid' } });

  await waitFor(() =>
    expect(api.findRequests('PATCH /account')[0].body).toEqual({ timeZone: 'America/Los_Angeles' }),
  );
});
