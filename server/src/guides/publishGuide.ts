import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { isNotNil } from 'es-toolkit';
import type { Queryable } from '../db/client.js';
import { guidePlaces, guides } from '../db/schema/guides.js';
import { findMergeTarget } from '../places/mergeRule.js';
import { locateVenue } from '../venues/locate.js';
import { getVenuesByExternalRefs } from '../venues/lookup.js';
import { formatRowName, GuideFileError, type GuideFile, type GuideRow } from './guideFile.js';
import type { GuidePlace } from './schemas.js';

type ResolvedPlace = Omit<GuidePlace, 'id'>;

async function resolveRow(
  db: Queryable,
  row: GuideRow,
): Promise<ResolvedPlace | { problem: string }> {
  const { name, tip, externalRef, area, lat, lon, address = null, cuisine = null } = row;
  if (externalRef) {
    const [venue] = await getVenuesByExternalRefs(db, [externalRef]);
    return venue ? { ...venue, tip } : { problem: `no venue has externalRef=${externalRef}` };
  }
  if (isNotNil(lat) && isNotNil(lon)) {
    return { externalRef: null, name, lat, lon, address, cuisine, tip };
  }

  const venue = await locateVenue(db, { name, area, address });
  if (venue) return { ...venue, tip };
  return {
    problem: `matches no venue, or several, in ${area || 'the index'}; add address, externalRef, or lat and lon`,
  };
}

/** Throws one error that names every row that is unresolved or would merge into an earlier one. */
async function resolveRows(db: Queryable, file: GuideFile): Promise<GuidePlace[]> {
  const places: GuidePlace[] = [];
  const problems: string[] = [];
  for (const [rowIndex, row] of file.places.entries()) {
    const rowName = `${formatRowName(rowIndex)} ("${row.name}")`;
    const result = await resolveRow(db, { ...row, area: row.area || file.area });
    if ('problem' in result) {
      problems.push(`${rowName}: ${result.problem}`);
      continue;
    }
    const place = { ...result, id: randomUUID() };
    if (findMergeTarget(place, places)) problems.push(`${rowName}: repeats an earlier row`);
    else places.push(place);
  }
  if (problems.length > 0) throw new GuideFileError(problems);
  return places;
}

/** Returns the guide's id. An existing `priceId` replaces that guide's content and keeps its unlocks. */
export async function publishGuide(db: Queryable, file: GuideFile): Promise<string> {
  const places = await resolveRows(db, file);
  const fields = {
    priceId: file.priceId,
    priceAmount: file.price.amount,
    priceCurrency: file.price.currency,
    title: file.title,
    creator: file.creator,
    description: file.description,
    coverCuisines: file.coverCuisines,
    placeCount: places.length,
  };

  return db.transaction(async tx => {
    const [guide] = await tx
      .insert(guides)
      .values({ ...fields, publishedAt: new Date() })
      .onConflictDoUpdate({ target: guides.priceId, set: fields })
      .returning();
    assert(guide);
    await tx.delete(guidePlaces).where(eq(guidePlaces.guideId, guide.id));
    await tx
      .insert(guidePlaces)
      .values(places.map((place, position) => ({ ...place, position, guideId: guide.id })));
    return guide.id;
  });
}
