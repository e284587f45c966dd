import { randomUUID } from 'node:crypto';
import { sources } from '../../src/db/schema/sources.js';
import { savePlaces } from '../../src/places/savePlaces.js';
import { sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';

export const POSITION = { lat: 45.5179, lon: -122.6614 };

export function buildNewPlace(overrides = {}) {
  return { id: randomUUID(), name: 'Corner Cart', ...POSITION, ...overrides };
}

export async function createPlace(user, overrides) {
  return (await sendRequest(user, 'POST', '/places', buildNewPlace(overrides))).json();
}

export async function getSavedPlaces(user) {
  return (await sendRequest(user, 'GET', '/places')).json().places;
}

/** Saves `newPlace` as a confirm does, linked to a new video with `caption`. */
export async function savePlaceFromVideo(user, newPlace, caption) {
  const sourceId = randomUUID();
  await db.insert(sources).values({
    id: sourceId,
    userId: user.id,
    kind: 'video_link',
    url: 'https://www.tiktok.com/@chef/video/1',
    status: 'saved',
    clues: { caption, transcript: '', ocrText: '', locationHints: [] },
  });
  const [place] = await savePlaces(db, user.id, [newPlace], { sourceId });
  return place;
}

/** Inserts `placeCount` places in one statement and returns their ids. */
export async function insertPlaces(user, placeCount) {
  const { rows } = await db.$client.query(
    `INSERT INTO places (id, user_id, name, name_key, lat, lon)
     SELECT gen_random_uuid(), $1, 'Place ' || n, 'place' || n, 0, 0
     FROM generate_series(1, $2) n RETURNING id`,
    [user.id, placeCount],
  );
  return rows.map(row => row.id);
}
