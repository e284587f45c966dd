import type { Page } from '@playwright/test';
import { openTab } from './controls';

export async function openTrip(page: Page, title: string): Promise<void> {
  await openTab(page, 'Trips');
  await page.getByRole('button', { name: title }).click();
}

export function selectDay(page: Page, dayNumber: number): Promise<void> {
  return page.getByRole('tab', { name: `Day ${dayNumber},` }).click();
}

export function openBookings(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Bookings' }).click();
}

/** Presses a day of the month that the calendar shows. */
export function pressCalendarDay(page: Page, dayOfMonth: number): Promise<void> {
  return page.getByRole('checkbox', { name: new RegExp(` ${dayOfMonth},`) }).click();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    const field = page.getByRole('textbox', { name, exact: true });
    await field.fill(value);
    await field.blur();
  }
}
