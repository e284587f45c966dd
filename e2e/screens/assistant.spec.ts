import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { test } from '../support/assistant';
import { captureColorSchemes } from '../support/captureScreen';
import { openTab } from '../support/controls';
import { createUser, expect } from '../support/fixtures';

function readAnswer(name: string): string {
  return readFileSync(
    path.resolve(__dirname, `../../server/test/itineraries/answers/${name}.txt`),
    'utf8',
  );
}

async function openFromTrips(page: Page, buttonName: string): Promise<void> {
  await openTab(page, 'Trips');
  await page.getByRole('button', { name: buttonName }).click();
}

test('the prompt and the answer', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser({ state: 'demo' }));
  await openFromTrips(page, 'Plan with an AI assistant');
  await expect(page.getByText('Include my places')).toBeVisible();
  await captureScreen('import-empty');

  await page.getByRole('button', { name: 'Include my places' }).click();
  await expect(page.getByRole('radio', { name: 'No list' })).toBeVisible();
  await captureScreen('import-lists');

  await page.getByRole('radio', { name: 'Tokyo' }).click();
  await page.getByLabel('Your assistant’s answer').fill(readAnswer('fenced-json').slice(0, 400));
  await page.getByRole('button', { name: 'Preview the trip' }).click();
  await expect(page.getByText('The answer is cut off')).toBeVisible();
  await captureScreen('import-unreadable');

  await phone.setOffline(true);
  await page.getByRole('button', { name: 'Preview the trip' }).click();
  await expect(page.getByText('Connect to the internet')).toBeVisible();
  await captureScreen('import-offline');
});

test('the preview of a JSON answer', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser());
  await phone.shareText(readAnswer('fenced-json'));
  await expect(page.getByText('Check your trip')).toBeVisible();
  await captureScreen('import-preview');

  await page.getByText('Check-out').scrollIntoViewIfNeeded();
  await captureScreen('import-preview-bookings');
});

test('the preview of an answer with ambiguous dates', async ({ page, phone, captureScreen }) => {
  const answer = readAnswer('headings-and-bullets')
    .replace('April 3, 2027', '03/04')
    .replace(' – April 4, 2027', '');
  await phone.launchApp(await createUser());
  await phone.shareText(answer);
  await expect(page.getByText('The dates can be read two ways')).toBeVisible();
  await captureScreen('import-preview-dates');

  await page.getByRole('button', { name: 'lines aren’t in the trip' }).click();
  await expect(page.getByText('Get a Suica card')).toBeVisible();
  await captureScreen('import-preview-skipped');
});

test('connecting and disconnecting', async ({ page, phone, assistant, captureScreen }) => {
  const user = await createUser();
  await assistant.connect(user);
  await assistant.consentPage.close();
  await phone.launchApp(user);
  await openFromTrips(page, 'Connect an assistant');
  await expect(page.getByText('Trip Bot')).toBeVisible();
  await captureScreen('assistant-connected');

  await page.getByRole('button', { name: 'Disconnect Trip Bot' }).click();
  await expect(page.getByText('Disconnect Trip Bot?')).toBeVisible();
  await captureScreen('assistant-disconnect');
});

test('no connection yet', async ({ page, phone, captureScreen }) => {
  await phone.launchApp(await createUser());
  await openTab(page, 'Trips');
  await expect(page.getByRole('button', { name: 'Connect an assistant' })).toBeVisible();
  await phone.setOffline(true);
  await openFromTrips(page, 'Connect an assistant');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('assistant-offline');

  await phone.setOffline(false);
  await expect(page.getByText('How to connect')).toBeVisible();
  await captureScreen('assistant-empty');
});

test('while the server has not answered', async ({ page, phone, captureScreen }) => {
  await page.route(/assistant\/connections|itineraries\/preview/, () => {});
  await phone.launchApp(await createUser());
  await openFromTrips(page, 'Connect an assistant');
  await captureScreen('assistant-loading');

  await phone.shareText(readAnswer('fenced-json'));
  await captureScreen('import-loading');
});

test('the consent pages', async ({ assistant: { consentPage, requestAccess } }) => {
  const user = await createUser();
  await requestAccess(user);
  await captureColorSchemes(consentPage, 'consent-email');

  await consentPage.getByRole('textbox').fill(user.email);
  await consentPage.keyboard.press('Enter');
  await expect(consentPage.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await captureColorSchemes(consentPage, 'consent-code');

  await consentPage.goto(`${consentPage.url()}&client_id=second`);
  await captureColorSchemes(consentPage, 'consent-invalid');
});

test.describe('in Spanish at 320 pt', () => {
  test.use({ locale: 'es-ES', viewport: { width: 320, height: 693 } });

  test('an error on the consent page', async ({ assistant: { consentPage, requestAccess } }) => {
    await requestAccess(await createUser());
    await consentPage.getByRole('textbox').fill('ana@ejemplo');
    await consentPage.keyboard.press('Enter');
    await expect(consentPage.getByRole('alert')).toBeVisible();
    await captureColorSchemes(consentPage, 'consent-error');
  });
});
