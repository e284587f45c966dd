import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { areas, venues } from '../../src/db/schema/venues.js';
import { resolveArea } from '../../src/venues/areas.js';
import { listAttributions } from '../../src/venues/attributions.js';
import { importDistricts } from '../../src/venues/import/districts.js';
import { importAreas } from '../../src/venues/import/importAreas.js';
import { db } from '../support/testDatabase.js';
import {
  formatLines,
  getVenue,
  importRows,
  searchNames,
  VENUE,
  writeInput,
} from './importSupport.js';

describe('a repeated import', () => {
  it('changes nothing', async () => {
    await importRows([VENUE]);

    expect(await importRows([VENUE])).toMatchObject({ added: 0, updated: 0, unchanged: 1 });
  });

  it('replaces the name of a renamed venue', async () => {
    await importRows([VENUE]);

    await importRows([{ ...VENUE, name: 'Little Fold' }]);

    expect([await searchNames('kumo'), await searchNames('fold')]).toEqual([[], ['Little Fold']]);
  });

  it('keeps the last of two rows with one externalRef', async () => {
    await importRows([VENUE, { ...VENUE, name: 'Little Fold' }]);

    expect(await getVenue('osm:n1')).toMatchObject({ name: 'Little Fold' });
  });
});

describe('two publishers', () => {
  const PERMIT = {
    ...VENUE,
    externalRef: 'permit:7',
    name: 'KUMO RAMEN LLC',
    lat: 45.5181,
    address: '418 SE ALDER ST',
  };

  it('are merged under the first externalRef, with the fields of both', async () => {
    await importRows([VENUE]);

    await importRows([PERMIT]);

    expect(await db.select().from(venues)).toMatchObject([
      { ...VENUE, address: '418 SE Alder St' },
    ]);
  });

  it('stay merged when both are imported again', async () => {
    await importRows([VENUE, PERMIT]);

    expect(await importRows([VENUE, PERMIT])).toMatchObject({ added: 0, unchanged: 1, merged: 1 });
  });

  it.each([
    ['another name', { name: 'Kumo Sushi' }],
    ['a branch 500 m away', { lat: 45.5224 }],
  ])('are not merged for %s', async (_, fields) => {
    expect(await importRows([VENUE, { ...PERMIT, ...fields }])).toMatchObject({ added: 2 });
  });

  it('are both credited', async () => {
    await importRows([VENUE]);
    await importRows([PERMIT], { attribution: 'City permits' });

    const attributions = await listAttributions(db);

    expect(attributions.slice(0, 2)).toMatchObject([
      { text: expect.stringContaining('OpenStreetMap') },
      { text: 'City permits' },
    ]);
  });
});

describe('neighborhoods', () => {
  const NEIGHBORHOOD = {
    name: 'Buckman/Central Eastside',
    city: 'Portland',
    lat: 45.517,
    lon: -122.653,
  };

  it('apply to venues imported earlier', async () => {
    await importRows([VENUE]);

    await importAreas(db, await writeInput(formatLines([NEIGHBORHOOD])));

    expect(await getVenue('osm:n1')).toMatchObject({ neighborhood: NEIGHBORHOOD.name });
  });

  it('are found by each part of a combined name', async () => {
    await importAreas(db, await writeInput(formatLines([NEIGHBORHOOD])));

    expect(await resolveArea(db, 'central eastside')).toMatchObject({ city: 'Portland' });
  });

  it('are stored once when imported twice', async () => {
    const path = await writeInput(formatLines([NEIGHBORHOOD]));

    await importAreas(db, path);
    await importAreas(db, path);

    expect(await db.$count(areas, eq(areas.kind, 'neighborhood'))).toBe(1);
  });

  it("include GeoNames' districts of large cities", async () => {
    await importDistricts(db);

    expect(await resolveArea(db, 'Shibuya')).toMatchObject({ kind: 'neighborhood', city: 'Tokyo' });
  });
});
