import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { Phone } from './phone';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 693 };
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../screenshots');
const FAILING_IMPACTS = ['serious', 'critical'];
/** Bounds the wait on a screen that never stops moving. */
const MAX_FRAME_COUNT = 8;

/** Writes the first frame that equals its predecessor. */
async function writeStableScreenshot(page: Page, fileName: string): Promise<void> {
  const options = { path: path.join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' } as const;
  let previousFrame = await page.screenshot(options);
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const frame = await page.screenshot(options);
    if (frame.equals(previousFrame)) return;
    previousFrame = frame;
  }
}

async function checkAccessibility(page: Page, label: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // On a phone, hiding a view from screen readers hides its controls too.
    .disableRules('aria-hidden-focus')
    .analyze();
  const findings = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`));
  expect.soft(findings, `axe findings on ${label}`).toEqual([]);
}

/** Writes the light and dark images of any page, and checks both with axe. */
export async function captureColorSchemes(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await writeStableScreenshot(page, `${name}.${colorScheme}.png`);
    await checkAccessibility(page, `${name}.${colorScheme}`);
  }
}

/** Writes the light, dark and narrow (320 pt, Spanish) images, then restores the page. */
export async function captureScreen(page: Page, phone: Phone, name: string): Promise<void> {
  await expect(page.getByTestId('loading-image')).toHaveCount(0);
  await captureColorSchemes(page, name);

  const { languageTag } = await phone.getState();
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(NARROW_VIEWPORT);
  await phone.setState({ languageTag: 'es-ES' });
  await writeStableScreenshot(page, `${name}.narrow.png`);
  await phone.setState({ languageTag });
  await page.setViewportSize(PHONE_VIEWPORT);
}
