import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { List, Place } from '../../src/api/schema';
import { openTab } from './controls';
import type { TestUser } from './users';

export async function addSamplePlace({ api }: TestUser, slug: string): Promise<Place> {
  return (await api.post('/places', { id: randomUUID(), externalRef: `sample:${slug}` })).data;
}

export async function addList({ api }: TestUser, name: string, places: Place[]): Promise<List> {
  const { data: list } = await api.post('/lists', { id: randomUUID(), name, kind: 'custom' });
  if (places.length === 0) return list;
  return (await api.post(`/lists/${list.id}/places`, { placeIds: places.map(({ id }) => id) }))
    .data;
}

export function getPin(page: Page, name: string): Locator {
  return page.getByTestId('map').getByRole('button', { name });
}

/** The row of a place, or the card of a list. */
export function getRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name} ·`) });
}

export async function openList(page: Page, name: string): Promise<void> {
  await openTab(page, 'Lists');
  await getRow(page, name).click();
}

/** Fills and submits the open list form. */
export async function submitListName(page: Page, name: string): Promise<void> {
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill(name);
  await nameField.press('Enter');
}
