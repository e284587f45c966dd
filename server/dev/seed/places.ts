import { randomUUID } from 'node:crypto';
import { subDays, subYears } from 'date-fns';
import type { Queryable } from '../../src/db/client.js';
import { places, placeSources } from '../../src/db/schema/places.js';
import { sources } from '../../src/db/schema/sources.js';
import { addPlacesToList } from '../../src/lists/listEntries.js';
import { createList } from '../../src/lists/lists.js';
import { shareList } from '../../src/lists/sharing.js';
import { addNameKey } from '../../src/places/nameKey.js';
import { getVenuesByExternalRefs } from '../../src/venues/lookup.js';
import {
  CAPTIONS_BY_SLUG,
  DEMO_LISTS,
  DEMO_PLACE_SLUGS,
  NOTES_BY_SLUG,
  UNINDEXED_PLACES,
  VISITED_SLUGS,
} from './demoPlaces.js';

const EXTERNAL_REF_PREFIX = 'sample:';
const DAYS_BETWEEN_PLACES = 3;

async function insertSavedVideo(
  db: Queryable,
  { id: placeId, userId, createdAt }: { id: string; userId: string; createdAt: Date },
  caption: string,
): Promise<void> {
  const sourceId = randomUUID();
  const videoId = String(createdAt.getTime());
  await db.insert(sources).values({
    id: sourceId,
    userId,
    kind: 'video_link',
    platform: 'tiktok_like',
    url: `https://www.tiktok.com/@bitepin.samples/video/${videoId}`,
    videoId,
    status: 'saved',
    clues: { caption, transcript: '', ocrText: '', locationHints: [] },
    countedInQuota: true,
    createdAt,
  });
  await db.insert(placeSources).values({ placeId, sourceId });
}

/** Adds places in Portland and Tokyo, and four lists. Requires the sample index. */
export async function seedPlaces(db: Queryable, userId: string): Promise<void> {
  const externalRefs = DEMO_PLACE_SLUGS.map(slug => EXTERNAL_REF_PREFIX + slug);
  const demoPlaces = (await getVenuesByExternalRefs(db, externalRefs)).map(venue => {
    const slug = venue.externalRef.slice(EXTERNAL_REF_PREFIX.length);
    return {
      ...venue,
      slug,
      id: randomUUID(),
      userId,
      visitState: VISITED_SLUGS.includes(slug) ? ('visited' as const) : ('want' as const),
      note: NOTES_BY_SLUG[slug],
      createdAt: subDays(new Date(), (DEMO_PLACE_SLUGS.indexOf(slug) + 1) * DAYS_BETWEEN_PLACES),
    };
  });
  const unindexedPlaces = UNINDEXED_PLACES.map(place => ({
    ...place,
    id: randomUUID(),
    userId,
    city: 'Portland',
    createdAt: subYears(new Date(), 1),
  }));
  await db.insert(places).values([...demoPlaces, ...unindexedPlaces].map(addNameKey));

  for (const place of demoPlaces.toReversed()) {
    const caption = CAPTIONS_BY_SLUG[place.slug];
    if (caption) await insertSavedVideo(db, place, caption);
  }

  for (const { name, kind, isShared, slugs } of DEMO_LISTS) {
    const list = await createList(db, userId, { id: randomUUID(), name, kind });
    const placeIds = slugs.flatMap(slug => demoPlaces.find(place => place.slug === slug)?.id ?? []);
    await addPlacesToList(db, userId, list.id, placeIds);
    if (isShared) await shareList(db, userId, list.id);
  }
}
