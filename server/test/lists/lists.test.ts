import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { lists } from '../../src/db/schema/lists.js';
import { MAX_PLACES_PER_LIST } from '../../src/lists/listEntries.js';
import { MAX_LISTS_PER_USER } from '../../src/lists/lists.js';
import { getSavedPlaces, insertPlaces } from '../places/placeRequests.js';
import { createUser, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import { addPlaces, createList, getLists } from './listRequests.js';

let user, list, firstId, secondId, thirdId, unlistedId;

const getPlaceIds = async () => (await getLists(user))[0].placeIds;
const movePlace = (placeId, index) =>
  sendRequest(user, 'PATCH', `/lists/${list.id}/places/${placeId}`, { index });
const removePlace = placeId => sendRequest(user, 'DELETE', `/lists/${list.id}/places/${placeId}`);

beforeEach(async () => {
  user = await createUser();
  [firstId, secondId, thirdId, unlistedId] = await insertPlaces(user, 4);
  list = await createList(user, { placeIds: [firstId, secondId, thirdId] });
});

describe('lists', () => {
  it('creates a private, empty list with a trimmed name', async () => {
    expect(await createList(user, { name: ' Brunch ' })).toMatchObject({
      name: 'Brunch',
      isShared: false,
      shareUrl: null,
      placeIds: [],
    });
  });

  it.each([' ', 'a'.repeat(61)])('rejects the name "%s"', async name => {
    expect(await createList(user, { name })).toMatchObject({ code: 'validation_failed' });
  });

  it('keeps a later rename when the creation is repeated', async () => {
    await sendRequest(user, 'PATCH', `/lists/${list.id}`, { name: 'Anniversary' });

    await createList(user, { id: list.id });

    expect(await getLists(user)).toEqual([{ ...list, name: 'Anniversary' }]);
  });

  it('keeps the places of a deleted list', async () => {
    await sendRequest(user, 'DELETE', `/lists/${list.id}`);

    expect(await getLists(user)).toEqual([]);
    expect(await getSavedPlaces(user)).toHaveLength(4);
  });

  it("refuses the id of another user's list", async () => {
    const body = await createList(await createUser(), { id: list.id });

    expect(body).toMatchObject({ code: 'not_found' });
  });

  it('refuses a list beyond MAX_LISTS_PER_USER', async () => {
    const buildRow = () => ({ id: randomUUID(), userId: user.id, name: 'List', kind: 'custom' });
    await db.insert(lists).values(Array.from({ length: MAX_LISTS_PER_USER - 1 }, buildRow));

    expect(await createList(user)).toMatchObject({ code: 'limit_exceeded' });
  });
});

describe('list entries', () => {
  it('appends only the places that the list lacks', async () => {
    await addPlaces(user, list, [unlistedId, firstId, unlistedId]);

    expect(await getPlaceIds()).toEqual([firstId, secondId, thirdId, unlistedId]);
  });

  it('appends after the last entry when removals left gaps', async () => {
    await removePlace(firstId);
    await removePlace(secondId);

    await addPlaces(user, list, [firstId]);

    expect(await getPlaceIds()).toEqual([thirdId, firstId]);
  });

  it('gives the same order when a move is repeated', async () => {
    await movePlace(firstId, 1);

    await movePlace(firstId, 1);

    expect(await getPlaceIds()).toEqual([secondId, firstId, thirdId]);
  });

  it('moves to the end when the list has become shorter than the index', async () => {
    await removePlace(secondId);

    await movePlace(firstId, 2);

    expect(await getPlaceIds()).toEqual([thirdId, firstId]);
  });

  it('keeps all of a concurrent addition, removal and move', async () => {
    await Promise.all([
      addPlaces(user, list, [unlistedId]),
      removePlace(secondId),
      movePlace(thirdId, 0),
    ]);

    expect(await getPlaceIds()).toEqual([thirdId, firstId, unlistedId]);
  });

  it('does not restore a removed place by moving it', async () => {
    await removePlace(firstId);

    await movePlace(firstId, 1);

    expect(await getPlaceIds()).toEqual([secondId, thirdId]);
  });

  it('removes a deleted place from the list', async () => {
    await sendRequest(user, 'DELETE', `/places/${secondId}`);

    expect(await getPlaceIds()).toEqual([firstId, thirdId]);
  });

  it('refuses places beyond MAX_PLACES_PER_LIST', async () => {
    const placeIds = await insertPlaces(user, MAX_PLACES_PER_LIST);

    expect(await addPlaces(user, list, placeIds)).toMatchObject({ code: 'limit_exceeded' });
  });

  it("adds nothing when one of the places is another user's", async () => {
    const [foreignId] = await insertPlaces(await createUser(), 1);

    const body = await addPlaces(user, list, [unlistedId, foreignId]);

    expect(body).toMatchObject({ code: 'not_found' });
    expect(await getLists(user)).toEqual([list]);
  });
});
