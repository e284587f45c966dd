import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { issueToken } from '../../src/auth/tokens.js';
import { venues } from '../../src/db/schema/venues.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import { createUser, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import {
  createBuyer,
  createGuide,
  getGuidePlaces,
  INDEXED_ROW,
  UNINDEXED_ROW,
} from './guideFixtures.js';

await importSampleIndex(db);
const guide = await createGuide();
const guidePlaceIds = (await getGuidePlaces(await createBuyer(guide), guide)).map(({ id }) => id);

function copyPlaces(user, overrides = {}, guideId = guide.id) {
  const body = { guidePlaceIds, listId: randomUUID(), newListName: 'Late', ...overrides };
  return sendRequest(user, 'POST', `/guides/${guideId}/copy`, body);
}

async function getCollection(user, name) {
  return (await sendRequest(user, 'GET', `/${name}`)).json()[name];
}

it('lists a locked guide with its price and none of its places', async () => {
  const guides = await getCollection(await createUser(), 'guides');

  expect(guides).toContainEqual({
    ...guide,
    title: 'Portland after dark',
    creator: 'Nora Vance',
    description: 'Late kitchens.',
    coverCuisines: [],
    placeCount: 2,
    price: { amount: 4.99, currency: 'USD' },
    isUnlocked: false,
  });
});

it("hides a locked guide's places from a subscriber", async () => {
  const user = await createUser({ planTier: 'yearly' });

  const response = await sendRequest(user, 'GET', `/guides/${guide.id}/places`);

  expect([response.statusCode, response.json().code]).toEqual([403, 'guide_locked']);
});

it('refuses to copy from a locked guide', async () => {
  expect((await copyPlaces(await createUser())).statusCode).toBe(403);
});

it("refuses to copy a locked guide's places through an unlocked guide", async () => {
  const otherGuide = await createGuide();

  const response = await copyPlaces(await createBuyer(otherGuide), {}, otherGuide.id);

  expect(response.statusCode).toBe(404);
});

it("returns the places and tips on a buyer's other device", async () => {
  const user = await createBuyer(guide);

  const places = await getGuidePlaces({ token: await issueToken(db, user.id) }, guide);

  expect(places).toMatchObject([INDEXED_ROW, UNINDEXED_ROW]);
});

it('copies every place into a new list without a plan', async () => {
  const user = await createBuyer(guide);

  const { places } = (await copyPlaces(user)).json();

  expect(await getCollection(user, 'lists')).toMatchObject([
    { name: 'Late', placeIds: [places[0].id, places[1].id] },
  ]);
});

it("saves the tip as a new place's note", async () => {
  const user = await createBuyer(guide);

  await copyPlaces(user, { guidePlaceIds: [guidePlaceIds[0]] });

  expect(await getCollection(user, 'places')).toMatchObject([
    { externalRef: 'sample:maison-pluie', note: INDEXED_ROW.tip },
  ]);
});

it('creates no duplicates when a copy is repeated concurrently', async () => {
  const user = await createBuyer(guide);
  const listId = randomUUID();

  await Promise.all([copyPlaces(user, { listId }), copyPlaces(user, { listId })]);

  expect(await getCollection(user, 'places')).toHaveLength(2);
  expect((await getCollection(user, 'lists')).flatMap(list => list.placeIds)).toHaveLength(2);
});

it('keeps the note of a place that is already saved', async () => {
  const user = await createBuyer(guide);
  const [place] = (await copyPlaces(user)).json().places;
  await sendRequest(user, 'PATCH', `/places/${place.id}`, { note: 'My own note' });

  const response = await copyPlaces(user);

  expect(response.json().places[0]).toMatchObject({ id: place.id, note: 'My own note' });
});

it.each([undefined, 'Late'])(
  "saves nothing into another user's list, with newListName=%s",
  async newListName => {
    const listId = randomUUID();
    await copyPlaces(await createBuyer(guide), { listId });
    const user = await createBuyer(guide);

    const response = await copyPlaces(user, { listId, newListName });

    expect(response.statusCode).toBe(404);
    expect(await getCollection(user, 'places')).toEqual([]);
  },
);

it('copies a place whose venue has left the index', async () => {
  const oldGuide = await createGuide({ places: [{ name: 'Little Fold', tip: 'Soup dumplings.' }] });
  const user = await createBuyer(oldGuide);
  const [{ id, lat, lon }] = await getGuidePlaces(user, oldGuide);
  await db.delete(venues).where(eq(venues.externalRef, 'sample:little-fold'));

  const response = await copyPlaces(user, { guidePlaceIds: [id] }, oldGuide.id);

  expect(response.json().places).toMatchObject([{ name: 'Little Fold', lat, lon }]);
});
