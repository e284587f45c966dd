import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { API_PATH_PREFIX } from '../../dev/preview/apiProxy.mts';
import { openTab, pressButton } from './controls';
import { createServerClient, getLastEmail } from './users';

export const EXPIRED_PLAN = { planExpiresAt: '2026-03-15T12:00:00.000Z' };

/** An address without an account. */
export function createEmail(): string {
  return `ana-${randomUUID().slice(0, 8)}@example.com`;
}

export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Email me a code');
}

export async function enterEmailedCode(page: Page, email: string): Promise<void> {
  const { code } = await getLastEmail(email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(String(code));
}

export async function submitPassword(page: Page, email: string, password: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Sign in');
}

export async function failSignIns(email: string, failureCount: number): Promise<void> {
  for (let count = 0; count < failureCount; count++) {
    await createServerClient().post(
      '/auth/login',
      { email, password: 'wrong' },
      { validateStatus: status => status === 401 },
    );
  }
}

export async function openGuideCatalog(page: Page): Promise<void> {
  await openTab(page, 'Lists');
  await page.getByText('Guides', { exact: true }).click();
}

export function getApiGlob(path: string): string {
  return `**${API_PATH_PREFIX}${path}`;
}

/** Makes the app's requests to `path` answer 500 until `page.unrouteAll()`. */
export async function failRequests(page: Page, path: string): Promise<void> {
  await page.route(getApiGlob(path), route =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Injected' } }),
  );
}

/** Leaves the app's requests to `path` unanswered. */
export async function stallRequests(page: Page, path: string): Promise<void> {
  await page.route(getApiGlob(path), () => undefined);
}
