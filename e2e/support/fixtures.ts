import { test as baseTest, expect, type ConsoleMessage } from '@playwright/test';
import { API_PATH_PREFIX } from '../../dev/preview/apiProxy.mts';
import { captureScreen } from './captureScreen';
import { Phone } from './phone';

export { expect };
export { getSampleLink, getScreenshotPath } from './samples';
export { addAnalyzedLink, createServerClient, createUser, getLastEmail } from './users';

interface Fixtures {
  phone: Phone;
  captureScreen(name: string): Promise<void>;
}

/** Chromium logs every API request that fails or is refused, which the app is expected to handle. */
function isFailedApiRequest(message: ConsoleMessage): boolean {
  const { url } = message.location();
  const isApiUrl =
    url.includes(`${API_PATH_PREFIX}/`) || !url.startsWith(String(process.env.E2E_PREVIEW_URL));
  return isApiUrl && message.text().startsWith('Failed to load resource');
}

export const test = baseTest.extend<Fixtures>({
  baseURL: process.env.E2E_PREVIEW_URL,

  async page({ page }, provide) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !isFailedApiRequest(message)) errors.push(message.text());
    });
    await provide(page);
    expect(errors, 'page errors and console errors').toEqual([]);
  },

  async phone({ page }, provide) {
    await provide(new Phone(page));
  },

  async captureScreen({ page, phone }, provide) {
    await provide(name => captureScreen(page, phone, name));
  },
});
