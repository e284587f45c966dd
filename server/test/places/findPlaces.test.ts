import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { findPlaceRows, listPlaceRows } from '../../src/places/findPlaces.js';
import { createUser, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import { createPlace, insertPlaces, POSITION } from './placeRequests.js';

it('finds only the place with the name, whatever its case and accents', async () => {
  const user = await createUser();
  await insertPlaces(user, 10);
  const { id } = await createPlace(user, { name: 'Luigi’s Café' });

  const rows = await findPlaceRows(db, user.id, { names: ['LUIGIS CAFE'] });

  expect(rows).toMatchObject([{ id }]);
});

it.each([
  ['PATCH', ''],
  ['PUT', '/venue'],
])('finds a place by the name that %s /places/{id}%s gave it', async (method, suffix) => {
  const user = await createUser();
  const { id } = await createPlace(user);

  await sendRequest(user, method, `/places/${id}${suffix}`, { name: 'Night Cart', ...POSITION });

  expect(await findPlaceRows(db, user.id, { names: ['Night Cart'] })).toMatchObject([{ id }]);
});

it('saves a name of ligatures, which normalization lengthens', async () => {
  const name = range(200)
    .map(index => (index % 3 ? String.fromCodePoint(0x3300 + (index % 87)) : 'ﷺ'))
    .join('');

  const place = await createPlace(await createUser(), { name });

  expect(place.name).toBe(name);
});

it('lists a place without a city when it is within the scope', async () => {
  const user = await createUser();
  await insertPlaces(user, 10);
  const { id } = await createPlace(user);
  const area = { cityNames: [], scope: { ...POSITION, radiusMeters: 1000 } };

  const rows = await listPlaceRows(db, user.id, { area, offset: 0, limit: 100 });

  expect(rows).toMatchObject([{ id }]);
});

it('lists each place on exactly one page', async () => {
  const user = await createUser();
  const placeIds = await insertPlaces(user, 5);

  const firstPage = await listPlaceRows(db, user.id, { offset: 0, limit: 3 });
  const secondPage = await listPlaceRows(db, user.id, { offset: 3, limit: 3 });

  expect([...firstPage, ...secondPage].map(row => row.id)).toEqual(placeIds.toSorted());
});
