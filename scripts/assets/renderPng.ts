import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../../e2e/support/chromium';

export interface PngRequest {
  path: string;
  /** Centered in a square of `sizePoints`. */
  html: string;
  sizePoints: number;
  scale: number;
  /** Writes no alpha channel. */
  isOpaque?: boolean;
}

const PAGE_CSS = 'body { margin: 0; display: grid; place-items: center }';

export async function renderPngs(requests: PngRequest[], css = ''): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  await page.setContent(`<!doctype html><style>${PAGE_CSS} ${css}</style>`);
  for (const { path, html, sizePoints, scale, isOpaque } of requests) {
    await page.setViewportSize({ width: sizePoints * scale, height: sizePoints * scale });
    await page.evaluate(body => Object.assign(document.body, body), {
      innerHTML: html,
      style: `height: ${sizePoints}px; zoom: ${scale}`,
    });
    await page.screenshot({ path, omitBackground: !isOpaque });
  }
  await browser.close();
}
