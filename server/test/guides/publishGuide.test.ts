import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { seedGuides } from '../../dev/seed/guides.js';
import { guides } from '../../src/db/schema/guides.js';
import { parseGuideFile } from '../../src/guides/guideFile.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import { db } from '../support/testDatabase.js';
import {
  buildGuideFile,
  createBuyer,
  createGuide,
  getGuidePlaces,
  INDEXED_ROW,
  UNINDEXED_ROW,
} from './guideFixtures.js';

const UNKNOWN_ROW = { name: 'Nonexistent Noodles', tip: 'Tip.' };

await importSampleIndex(db);

it('resolves every row of the sample guides', async () => {
  await expect(seedGuides(db)).resolves.toBeUndefined();
});

it('resolves a name in any case', async () => {
  const guide = await createGuide({ places: [{ name: ' MAISON pluie ', tip: 'Tip.' }] });

  const [place] = await getGuidePlaces(await createBuyer(guide), guide);

  expect(place).toMatchObject({ name: 'Maison Pluie', externalRef: 'sample:maison-pluie' });
});

it('names each row that is unknown, ambiguous or repeated', async () => {
  const places = [
    INDEXED_ROW,
    UNKNOWN_ROW,
    { name: 'Casa Sol', tip: 'Tip.' },
    { name: 'Gone', externalRef: 'sample:gone', tip: 'Tip.' },
    INDEXED_ROW,
  ];

  const error = await createGuide({ places }).catch(reason => reason);

  expect(error.message.split('\n').slice(1)).toEqual([
    expect.stringContaining('row 2 ("Nonexistent Noodles"): matches no venue, or several'),
    expect.stringContaining('row 3 ("Casa Sol"): matches no venue, or several'),
    expect.stringContaining('row 4 ("Gone"): no venue has externalRef=sample:gone'),
    expect.stringContaining('row 5 ("Maison Pluie"): repeats an earlier row'),
  ]);
});

it('refuses two rows that a copy would merge into one place', async () => {
  const nearbyRow = { ...UNINDEXED_ROW, name: 'NIGHT CART', lat: UNINDEXED_ROW.lat + 0.0001 };

  await expect(createGuide({ places: [UNINDEXED_ROW, nearbyRow] })).rejects.toThrow(
    'repeats an earlier row',
  );
});

it('publishes nothing when a row is unresolved', async () => {
  const priceId = 'guide.incomplete';

  await expect(createGuide({ priceId, places: [INDEXED_ROW, UNKNOWN_ROW] })).rejects.toThrow();

  expect(await db.$count(guides, eq(guides.priceId, priceId))).toBe(0);
});

it('replaces the places and keeps the unlocks when a priceId is published again', async () => {
  const guide = await createGuide();
  const user = await createBuyer(guide);

  await createGuide({ priceId: guide.priceId, places: [UNINDEXED_ROW] });

  expect(await getGuidePlaces(user, guide)).toMatchObject([UNINDEXED_ROW]);
});

it.each([
  { overrides: { title: ' ' }, expectedText: 'title: Too small' },
  { overrides: { price: { amount: 1, currency: '$' } }, expectedText: 'price.currency: Expected' },
  { overrides: { places: [INDEXED_ROW, { name: 'Cart' }] }, expectedText: 'places, row 2, tip:' },
  { overrides: { places: [{ ...INDEXED_ROW, lat: 45 }] }, expectedText: 'both lat and lon' },
  { overrides: { places: [{ ...INDEXED_ROW, lng: 45 }] }, expectedText: 'Unrecognized key: "lng"' },
  { overrides: { places: Array(201).fill(INDEXED_ROW) }, expectedText: 'places: Too big' },
])('rejects an invalid file with $expectedText', ({ overrides, expectedText }) => {
  expect(() => parseGuideFile(buildGuideFile(overrides))).toThrow(expectedText);
});
