import { randomUUID } from 'node:crypto';
import { parseGuideFile } from '../../src/guides/guideFile.js';
import { publishGuide } from '../../src/guides/publishGuide.js';
import { createReceipt, NO_PLAN, sendReceipt } from '../billing/billingFixtures.js';
import { createUser, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';

export const INDEXED_ROW = { name: 'Maison Pluie', tip: 'Come for the second bake.' };
export const UNINDEXED_ROW = { name: 'Night Cart', lat: 45.52, lon: -122.68, tip: 'Cash only.' };

export function buildGuideFile(overrides = {}) {
  return {
    title: 'Portland after dark',
    creator: 'Nora Vance',
    description: 'Late kitchens.',
    priceId: `guide.${randomUUID()}`,
    price: { amount: 4.99, currency: 'USD' },
    area: 'Portland',
    places: [INDEXED_ROW, UNINDEXED_ROW],
    ...overrides,
  };
}

export async function createGuide(overrides) {
  const file = parseGuideFile(buildGuideFile(overrides));
  return { id: await publishGuide(db, file), priceId: file.priceId };
}

/** Returns a user without a plan who has bought `guide`. */
export async function createBuyer(guide) {
  const user = await createUser(NO_PLAN);
  await sendReceipt(user, createReceipt(guide.priceId));
  return user;
}

export async function getGuidePlaces(user, guide) {
  return (await sendRequest(user, 'GET', `/guides/${guide.id}/places`)).json().places;
}
