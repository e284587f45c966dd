import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Queryable } from '../../src/db/client.js';
import { guidePlaces, guides, guideUnlocks } from '../../src/db/schema/guides.js';
import { listEntries, lists } from '../../src/db/schema/lists.js';
import { places, placeSources } from '../../src/db/schema/places.js';
import { sources } from '../../src/db/schema/sources.js';
import {
  tripDocuments,
  tripFlights,
  tripHotels,
  trips,
  tripStops,
} from '../../src/db/schema/trips.js';
import { saveFile } from '../../src/files/files.js';
import type { FileStore } from '../../src/files/fileStore.js';
import { addNameKey } from '../../src/places/nameKey.js';
import { EMPTY_CLUES } from '../../src/sources/analysis/analysis.js';
import { getSampleScreenshotPath } from '../samples/mediaPaths.js';

const RECORD_NAMES = [
  'image',
  'pdf',
  'savedSource',
  'failedSource',
  'listedPlace',
  'place',
  'list',
  'trip',
  'stop',
  'flight',
  'hotel',
  'document',
  'guide',
  'guidePlace',
  'client',
  'connection',
] as const;

export const EXAMPLE_COORDINATES = { lat: 45.52, lon: -122.68 };
export const EXAMPLE_DATE = '2030-05-01';
export const EXAMPLE_IMAGE = await readFile(getSampleScreenshotPath('clearVenue'));

export type RecordIds = Record<(typeof RECORD_NAMES)[number], string>;

interface RecordOwner {
  userId: string;
  privateText: string;
  ids: RecordIds;
}

export function generateRecordIds(): RecordIds {
  return Object.fromEntries(RECORD_NAMES.map(name => [name, randomUUID()])) as RecordIds;
}

export function getShareSlug(ids: RecordIds): string {
  return ids.list.replaceAll('-', '');
}

async function insertSourcesAndPlaces(
  db: Queryable,
  { userId, privateText, ids }: RecordOwner,
): Promise<void> {
  const clues = { ...EMPTY_CLUES, caption: privateText };
  await db.insert(sources).values([
    { id: ids.savedSource, userId, kind: 'video_link', status: 'saved', clues },
    { id: ids.failedSource, userId, kind: 'video_link', status: 'failed', clues },
  ]);
  await db.insert(places).values(
    [
      { id: ids.listedPlace, userId, name: privateText, lat: 45.5, lon: -122.6 },
      { id: ids.place, userId, name: privateText, lat: 45.6, lon: -122.7 },
    ].map(addNameKey),
  );
  await db.insert(placeSources).values({ placeId: ids.place, sourceId: ids.savedSource });
  await db.insert(lists).values({
    id: ids.list,
    userId,
    name: privateText,
    kind: 'custom',
    shareSlug: getShareSlug(ids),
  });
  await db.insert(listEntries).values({ listId: ids.list, placeId: ids.listedPlace, position: 0 });
}

async function insertTrip(db: Queryable, { userId, privateText, ids }: RecordOwner): Promise<void> {
  const dates = { startDate: EXAMPLE_DATE, endDate: EXAMPLE_DATE };
  const item = { tripId: ids.trip, note: privateText };
  await db
    .insert(trips)
    .values({ id: ids.trip, userId, title: privateText, importedFrom: 'manual', ...dates });
  await db.insert(tripStops).values({
    ...item,
    ...EXAMPLE_COORDINATES,
    id: ids.stop,
    name: privateText,
    date: EXAMPLE_DATE,
    position: 0,
    isApproximate: false,
  });
  await db.insert(tripFlights).values({ ...item, id: ids.flight, carrier: '', flightNo: '' });
  await db.insert(tripHotels).values({ ...item, id: ids.hotel, hotelName: privateText });
  await db
    .insert(tripDocuments)
    .values({ tripId: ids.trip, id: ids.document, fileKey: ids.pdf, name: privateText });
}

/** Publishes a guide that only this user has unlocked, so that its places are private too. */
async function insertGuide(
  db: Queryable,
  { userId, privateText, ids }: RecordOwner,
): Promise<void> {
  await db.insert(guides).values({
    id: ids.guide,
    priceId: `guide.${ids.guide}`,
    priceAmount: 4.99,
    priceCurrency: 'USD',
    title: 'Late kitchens',
    creator: 'Nora Vance',
    description: '',
    coverCuisines: [],
    placeCount: 1,
  });
  await db.insert(guidePlaces).values({
    ...EXAMPLE_COORDINATES,
    id: ids.guidePlace,
    guideId: ids.guide,
    position: 0,
    name: privateText,
    tip: '',
  });
  await db.insert(guideUnlocks).values({ userId, guideId: ids.guide });
}

export async function insertExampleRecords(
  db: Queryable,
  fileStore: FileStore,
  owner: RecordOwner,
): Promise<void> {
  const { userId, privateText, ids } = owner;
  const pdf = Buffer.from(`%PDF-1.7\n${privateText}`);
  await saveFile(db, fileStore, { userId, key: ids.pdf, mime: 'application/pdf', content: pdf });
  await saveFile(db, fileStore, {
    userId,
    key: ids.image,
    mime: 'image/jpeg',
    content: EXAMPLE_IMAGE,
  });
  await insertSourcesAndPlaces(db, owner);
  await insertTrip(db, owner);
  await insertGuide(db, owner);
}
