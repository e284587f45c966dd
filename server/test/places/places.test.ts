import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { MAX_KEYWORDS_LENGTH } from '../../src/places/keywords.js';
import { listSavedCities, PLACES_PAGE_SIZE } from '../../src/places/readPlaces.js';
import { MAX_PLACES_PER_USER, savePlaces } from '../../src/places/savePlaces.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import { createUser, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import {
  buildNewPlace,
  createPlace,
  getSavedPlaces,
  insertPlaces,
  POSITION,
  savePlaceFromVideo,
} from './placeRequests.js';

const KUMO_RAMEN = { externalRef: 'sample:kumo-ramen' };
const KUMO_SUSHI = { externalRef: 'sample:kumo-sushi' };
const METERS_PER_DEGREE = 111_195;

const getLatitudeNorthBy = meters => POSITION.lat + meters / METERS_PER_DEGREE;

let user;

beforeAll(() => importSampleIndex(db));
beforeEach(async () => {
  user = await createUser();
});

describe('adding a place', () => {
  it("copies the venue's details", async () => {
    const place = await createPlace(user, KUMO_RAMEN);

    expect(place).toMatchObject({
      name: 'Kumo Ramen',
      address: '418 SE Alder St',
      cuisine: 'ramen',
      visitState: 'want',
    });
  });

  it('finds the city around a manual pin', async () => {
    const place = await createPlace(user);

    expect(place).toMatchObject({ externalRef: null, city: 'Portland' });
  });

  it('answers 402 without a plan', async () => {
    const userWithoutPlan = await createUser({ planTier: 'none' });

    expect(await createPlace(userWithoutPlan)).toMatchObject({ code: 'plan_required' });
  });

  it('answers 404 for a venue that the index lacks', async () => {
    expect(await createPlace(user, { externalRef: 'sample:unknown' })).toMatchObject({
      code: 'not_found',
    });
  });

  it.each([{ name: '   ' }, { lat: 91 }, { lon: -181 }])('rejects %o', async fields => {
    expect(await createPlace(user, fields)).toMatchObject({ code: 'validation_failed' });
  });

  it('keeps later edits when the request is repeated', async () => {
    const { id } = await createPlace(user);
    await sendRequest(user, 'PATCH', `/places/${id}`, { name: 'Renamed' });

    await createPlace(user, { id: id.toUpperCase() });

    expect(await getSavedPlaces(user)).toMatchObject([{ id, name: 'Renamed' }]);
  });

  it('refuses a place beyond MAX_PLACES_PER_USER', async () => {
    await insertPlaces(user, MAX_PLACES_PER_USER);

    expect(await createPlace(user)).toMatchObject({ code: 'limit_exceeded' });
  });
});

describe('the merge rule', () => {
  it('merges on externalRef after the place was renamed and moved', async () => {
    const { id } = await createPlace(user, KUMO_RAMEN);
    await sendRequest(user, 'PATCH', `/places/${id}`, {
      name: 'Noodles',
      coordinates: { lat: 1, lon: 1 },
    });

    expect(await createPlace(user, KUMO_RAMEN)).toMatchObject({ id, name: 'Noodles' });
  });

  it.each([
    { name: 'LUIGIS CAFE', meters: 49, expectedCount: 1 },
    { name: 'Luigi’s Café', meters: 51, expectedCount: 2 },
    { name: 'The stall next door', meters: 0, expectedCount: 2 },
  ])(
    'leaves $expectedCount places for $name at $meters m from "Luigi’s Café"',
    async ({ name, meters, expectedCount }) => {
      await createPlace(user, { name: 'Luigi’s Café' });

      await createPlace(user, { name, lat: getLatitudeNorthBy(meters) });

      expect(await getSavedPlaces(user)).toHaveLength(expectedCount);
    },
  );

  it('keeps the note and the visit state', async () => {
    const { id } = await createPlace(user);
    await sendRequest(user, 'PATCH', `/places/${id}`, { note: 'Go early', visitState: 'visited' });

    const place = await createPlace(user, { note: 'Another note' });

    expect(place).toMatchObject({ id, note: 'Go early', visitState: 'visited' });
  });

  it('adds the new source to the existing place', async () => {
    await savePlaceFromVideo(user, buildNewPlace(), 'first video');

    const place = await savePlaceFromVideo(user, buildNewPlace(), 'second video');

    expect(place.sources).toMatchObject([{ title: 'second video' }, { title: 'first video' }]);
  });

  it('merges duplicates within one call and answers in input order', async () => {
    const newPlaces = [buildNewPlace(), buildNewPlace({ name: 'Other' }), buildNewPlace()];

    const places = await savePlaces(db, user.id, newPlaces);

    expect(places.map(place => place.id)).toEqual([
      newPlaces[0].id,
      newPlaces[1].id,
      newPlaces[0].id,
    ]);
  });

  it('creates one place for concurrent requests', async () => {
    await Promise.all([createPlace(user), createPlace(user), createPlace(user)]);

    expect(await getSavedPlaces(user)).toHaveLength(1);
  });

  it("does not merge into another user's place", async () => {
    await createPlace(await createUser(), KUMO_RAMEN);
    const id = randomUUID();

    expect(await createPlace(user, { id, ...KUMO_RAMEN })).toMatchObject({ id });
  });
});

describe('editing a place', () => {
  let placeUrl;

  beforeEach(async () => {
    placeUrl = `/places/${(await createPlace(user, { ...KUMO_RAMEN, note: 'Go early' })).id}`;
  });

  it('changes only the fields in the request', async () => {
    const response = await sendRequest(user, 'PATCH', placeUrl, { visitState: 'visited' });

    expect(response.json()).toMatchObject({ visitState: 'visited', note: 'Go early' });
  });

  it.each([
    [500, 200],
    [501, 400],
  ])('answers a note of %i characters with %i', async (length, expectedStatus) => {
    const response = await sendRequest(user, 'PATCH', placeUrl, { note: 'a'.repeat(length) });

    expect(response.statusCode).toBe(expectedStatus);
  });

  it('rejects a request without a field', async () => {
    expect((await sendRequest(user, 'PATCH', placeUrl, {})).statusCode).toBe(400);
  });

  it('updates the city when the pin moves', async () => {
    const coordinates = { lat: 35.69, lon: 139.7 };

    const response = await sendRequest(user, 'PATCH', placeUrl, { coordinates });

    expect(response.json()).toMatchObject({ ...coordinates, city: 'Tokyo' });
  });

  it('keeps the note when another venue is matched', async () => {
    const response = await sendRequest(user, 'PUT', `${placeUrl}/venue`, KUMO_SUSHI);

    expect(response.json()).toMatchObject({ ...KUMO_SUSHI, name: 'Kumo Sushi', note: 'Go early' });
  });

  it("drops the old venue's details when the new one is not in the index", async () => {
    const response = await sendRequest(user, 'PUT', `${placeUrl}/venue`, {
      name: 'Corner Cart',
      ...POSITION,
    });

    expect(response.json()).toMatchObject({
      name: 'Corner Cart',
      externalRef: null,
      address: null,
      website: null,
    });
  });

  it('refuses to match a venue that another place has', async () => {
    await createPlace(user, KUMO_SUSHI);

    const response = await sendRequest(user, 'PUT', `${placeUrl}/venue`, KUMO_SUSHI);

    expect(response.json()).toMatchObject({ code: 'conflict', reason: 'venue_already_saved' });
  });

  it('deletes the place', async () => {
    await sendRequest(user, 'DELETE', placeUrl);

    expect(await getSavedPlaces(user)).toEqual([]);
  });
});

describe('reading places', () => {
  it('returns every place once across pages', async () => {
    const placeIds = await insertPlaces(user, PLACES_PAGE_SIZE + 1);

    const firstPage = (await sendRequest(user, 'GET', '/places')).json();
    const lastPage = (
      await sendRequest(user, 'GET', `/places?cursor=${firstPage.nextCursor}`)
    ).json();

    expect([...firstPage.places, ...lastPage.places].map(({ id }) => id)).toEqual(placeIds.sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it('gives a source the distinct folded words of its clues', async () => {
    const place = await savePlaceFromVideo(
      user,
      buildNewPlace(),
      'Beto’s BIRRIA, #birria & consommé',
    );

    expect(place.sources[0].keywords).toBe('betos birria consomme');
  });

  it('limits the keywords to MAX_KEYWORDS_LENGTH', async () => {
    const caption = Array.from({ length: 500 }, (_, index) => `word${index}`).join(' ');

    const place = await savePlaceFromVideo(user, buildNewPlace(), caption);

    expect(place.sources[0].keywords).toHaveLength(MAX_KEYWORDS_LENGTH);
  });

  it('lists each saved city once', async () => {
    await createPlace(user, KUMO_RAMEN);
    await createPlace(user, KUMO_SUSHI);

    expect(await listSavedCities(db, user.id)).toEqual([
      { city: 'Portland', lat: expect.closeTo(45.52), lon: expect.closeTo(-122.67) },
    ]);
  });
});

describe("another user's place", () => {
  it.each([
    ['GET', '', undefined],
    ['PATCH', '', { note: 'Changed' }],
    ['PUT', '/venue', KUMO_SUSHI],
    ['DELETE', '', undefined],
  ])('answers %s /places/:id%s with 404 and stays unchanged', async (method, suffix, body) => {
    const place = await createPlace(user);

    const response = await sendRequest(
      await createUser(),
      method,
      `/places/${place.id}${suffix}`,
      body,
    );

    expect(response.statusCode).toBe(404);
    expect(await getSavedPlaces(user)).toEqual([place]);
  });

  it('answers 404 when a new place reuses its id', async () => {
    const { id } = await createPlace(user);

    expect(await createPlace(await createUser(), { id })).toMatchObject({ code: 'not_found' });
  });
});
