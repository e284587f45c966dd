import { render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { App } from '../../src/App';
import { installFakeApi } from './fakeApi';
import { createTestServices } from './testServices';

export function buildAccount(overrides = {}) {
  return {
    id: randomUUID(),
    email: 'ana@example.com',
    hasPassword: false,
    timeZone: 'America/Los_Angeles',
    planTier: 'monthly',
    planExpiresAt: '2100-01-15T12:00:00.000Z',
    hasActivePlan: true,
    quota: { used: 0, limit: 50, resetsAt: '2100-02-01T08:00:00.000Z' },
    ...overrides,
  };
}

/**
 * Mounts the whole app for a new user, on test services and a fake API with empty collections.
 * `routes`, `account` and `services` override the defaults.
 */
export async function renderApp(options = {}) {
  const account = buildAccount(options.account);
  const services = { ...createTestServices(), ...options.services };
  const api = installFakeApi({
    'GET /account': account,
    'GET /sources': { sources: [], nextCursor: null },
    'GET /places': { places: [], nextCursor: null },
    'GET /lists': { lists: [] },
    'GET /trips': { trips: [] },
    ...options.routes,
  });
  if (!options.isSignedOut) {
    await services.tokenStore.write(JSON.stringify({ token: 'token', userId: account.id }));
  }

  async function launchApp() {
    render(<App services={services} />);
    await screen.findAllByRole('button');
  }
  async function restartApp() {
    screen.unmount();
    await launchApp();
  }

  await launchApp();
  return { account, api, services, restartApp };
}
