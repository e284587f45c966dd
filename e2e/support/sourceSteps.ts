import type { Locator, Page } from '@playwright/test';
import { openTab } from './controls';

export async function openAddSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add a place' }).click();
}

export async function submitLink(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Video link' }).fill(text);
  await page.getByRole('button', { name: 'Find the restaurant' }).click();
}

export function getScreenshotPicker(page: Page): Locator {
  return page.getByRole('button', { name: 'Choose screenshots' });
}

/** Opens the first Inbox row whose title or badge contains `text`. */
export async function openInboxRow(page: Page, text: string): Promise<void> {
  await openTab(page, 'Inbox');
  await page.getByRole('button', { name: text }).first().click();
}
