import { groupBy } from 'es-toolkit';
import type { Clues } from '../clues/clues.js';
import type { Queryable } from '../db/client.js';
import { listAddressKeys } from '../venues/addresses.js';
import type { Coordinates } from '../venues/geo.js';
import { findVenuesByKeys, getVenuesByExternalRefs } from '../venues/lookup.js';
import { listNgrams, splitWords } from '../venues/names.js';
import { createNameKeys } from '../venues/venueKeys.js';
import type { MatchResult } from './matchResult.js';

export interface MatchOptions {
  /** The cities of the user's places: a weak prior when the clues name no area. */
  savedCities?: Coordinates[];
}

export async function matchClues(
  db: Queryable,
  clues: Clues,
  _options: MatchOptions = {},
): Promise<MatchResult> {
  const text = [clues.caption, clues.transcript, clues.ocrText, ...clues.locationHints].join('\n');
  const keys = listNgrams(splitWords(text), 5).flatMap(createNameKeys);
  const hits = await findVenuesByKeys(db, { keys, limitPerKey: 3 });
  const venues = await getVenuesByExternalRefs(
    db,
    hits.map(hit => hit.externalRef),
  );
  const addressKeys = listAddressKeys(text);
  const mentions = Object.values(groupBy(venues, venue => venue.name)).map(branches => {
    const addressed = branches.filter(venue =>
      listAddressKeys(venue.address ?? '').some(key => addressKeys.includes(key)),
    );
    const candidates = addressed.length > 0 ? addressed : branches;
    const isConfident = candidates.length === 1;
    return {
      isConfident,
      candidates: candidates.map(venue => ({ ...venue, confidence: isConfident ? 0.9 : 0.6 })),
    };
  });
  const uncertainStatus = mentions.length > 0 ? 'needs_correction' : 'no_place';
  return {
    status: mentions.some(mention => mention.isConfident) ? 'needs_review' : uncertainStatus,
    mentions,
    matchedTexts: venues.map(venue => venue.name).filter(name => text.includes(name)),
    suggestedName: venues[0]?.name ?? null,
    area: null,
    announcedPlaceCount: null,
  };
}
