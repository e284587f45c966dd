import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { lookUpVenues } from '../../src/matching/lookUpVenues.js';
import { matchClues } from '../../src/matching/matchClues.js';
import { arbitraryPostText } from '../support/arbitraryPostText.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import { databaseUrl, db } from '../support/testDatabase.js';
import { createClues, createContext } from './builders.js';

await importSampleIndex(db);

function match(clues, options) {
  return matchClues(db, createClues(clues), options);
}

async function listConfidentRefs(clues) {
  const { mentions } = await match(clues);
  return mentions
    .filter(mention => mention.isConfident)
    .map(({ candidates }) => candidates[0].externalRef);
}

async function getTopConfidence(clues, options) {
  return (await match(clues, options)).mentions[0].candidates[0].confidence;
}

describe('a confident Mention', () => {
  it.each([
    ['prose', 'Maison Pluie in Portland has the flakiest croissant', 'maison-pluie'],
    ['a pin', 'soup dumplings 📍 Little Fold #portlandfood', 'little-fold'],
    ['a handle with affixes', 'pizza night @eatatluigis_pdx', 'luigis'],
    ['a handle without the type word', 'pancakes at @goldenspoon #pdxeats', 'golden-spoon-diner'],
    ['a hashtag', 'best tacos #birriadonbeto #portland', 'birria-don-beto'],
    ['styled letters', '𝑴𝒂𝒊𝒔𝒐𝒏 𝑷𝒍𝒖𝒊𝒆 is my favorite Portland bakery', 'maison-pluie'],
    ['a name without its accents', 'lunch at Creperie Brume, Portland', 'creperie-brume'],
    ["a city's possessive", "Maison Pluie is Portland's best bakery", 'maison-pluie'],
    ['a misspelled name', '📍 Trattoria Nebia, Portland', 'trattoria-nebbia'],
    ['a caption without capitals', 'dinner at zaytoun table in portland', 'zaytoun-table'],
    ['Japanese without spaces', '東京の「鮨はやて」でランチを食べました', 'sushi-hayate'],
    [
      'a location tag',
      { caption: 'so good #portland', locationHints: ['Copper Heron'] },
      'copper-heron',
    ],
    ['subtitles', { transcript: "we're at hungry walrus in portland" }, 'hungry-walrus'],
    ['misread on-screen text', { ocrText: 'Khachapurl Corner - Portland' }, 'khachapuri-corner'],
  ])('comes from %s', async (_, clues, slug) => {
    expect(await listConfidentRefs(clues)).toEqual([`sample:${slug}`]);
  });

  it.each([
    ['its city', 'richest broth in Portland, go early @kumoramen', 'kumo-ramen'],
    ['its suburb', 'dinner at Kumo Ramen in Beaverton #portland', 'kumo-ramen-beaverton'],
    ['its street address', '📍 Casa Sol, 4012 North Mississippi Avenue', 'casa-sol-mississippi'],
    ['its street', 'dinner at Casa Sol on Hawthorne #portland', 'casa-sol-hawthorne'],
    ['its neighborhood', '📍 Butter Lane Bakery, Sellwood', 'butter-lane-bakery-sellwood'],
    ['a maps link', 'Casa Sol https://maps.apple.com/?ll=45.5121,-122.6262', 'casa-sol-hawthorne'],
  ])('is the branch that %s selects', async (_, clues, slug) => {
    expect(await listConfidentRefs(clues)).toEqual([`sample:${slug}`]);
  });
});

describe('needs_correction', () => {
  it('offers branches that no clue separates as equally likely', async () => {
    const { status, mentions } = await match('burrito night at Casa Sol in Portland');

    const [first, second] = mentions[0].candidates;
    expect([status, second.name, second.confidence]).toEqual([
      'needs_correction',
      'Casa Sol',
      first.confidence,
    ]);
  });

  it.each([
    ['an address without a name', 'the best pizza is at 12 Oak St, Portland', "Luigi's"],
    ['a maps link without a name', 'pizza geo:45.5231,-122.6765', "Luigi's"],
    ['a name with a further word', '📍 Maison Pluie Annex, Portland', 'Maison Pluie'],
    ['a name at another address', '📍 Maison Pluie, 77 Elm St, Portland', 'Maison Pluie'],
    ['a new branch', 'croissants at the second location 📍 Maison Pluie, Portland', 'Maison Pluie'],
    ['a name in another neighborhood', '📍 Maison Pluie, Sellwood, Portland', 'Maison Pluie'],
    [
      'recognized speech alone',
      {
        transcript: 'we are at Golden Spoon Diner in Portland',
        transcriptOrigin: 'speech_recognition',
      },
      'Golden Spoon Diner',
    ],
    [
      'a misheard name',
      {
        transcript: 'we are at copper herring in portland',
        transcriptOrigin: 'speech_recognition',
      },
      'Copper Heron',
    ],
  ])('results from %s', async (_, clues, name) => {
    const { status, mentions } = await match(clues);

    expect([status, mentions[0]?.candidates[0].name]).toEqual(['needs_correction', name]);
  });
});

it.each([
  ['empty clues', ''],
  ['ordinary words that are also a name', 'give the dough a little fold and let it rest #portland'],
  [
    'a recipe that tags a restaurant',
    'Garlic noodles recipe @baanmali. Ingredients: 2 tbsp oil #portland',
  ],
  ['a venue named only as context', 'New Portland bar from the team behind Copper Heron'],
  [
    "the creator's own handle",
    { caption: 'more pizza soon @luigis #portland', creatorHandle: 'luigis' },
  ],
  ['a former tenant', 'New Portland bar in the old Copper Heron space'],
  ['a comparison', 'My Portland brunch is cheaper than Copper Heron'],
  ['a namesake in another city', '📍 Little Fold, Seattle'],
  ['a namesake in another city of the same name', 'dinner at Little Fold in Portland, Maine'],
])('ends as no_place for %s', async (_, clues) => {
  expect(await match(clues)).toMatchObject({ status: 'no_place', mentions: [] });
});

it.each([
  'Portland tacos\n1. Tacos El Faro\n2. Casa Sol\n3. Birria Don Beto',
  'Where I ate in Portland: Tacos El Faro, Casa Sol and Birria Don Beto.',
  '🌮 Tacos El Faro - al pastor\n🌯 Casa Sol - huge\n🥣 Birria Don Beto - rich #pdxeats',
])('lists the venues of %j in order', async caption => {
  const { mentions } = await match(caption);

  expect(mentions.map(({ candidates }) => candidates[0].name)).toEqual([
    'Tacos El Faro',
    'Casa Sol',
    'Birria Don Beto',
  ]);
});

it('is confident of each unique name in a list of headings', async () => {
  const refs = await listConfidentRefs(
    'Maison Pluie - croissants\nCopper Heron - brunch\nZaytoun Table - dinner\n#portland',
  );

  expect(refs).toEqual(['sample:maison-pluie', 'sample:copper-heron', 'sample:zaytoun-table']);
});

it('makes a Mention of each branch whose address is given', async () => {
  const refs = await listConfidentRefs(
    '📍 Casa Sol\n3645 SE Hawthorne Blvd\n4012 N Mississippi Ave',
  );

  expect(refs).toEqual(['sample:casa-sol-hawthorne', 'sample:casa-sol-mississippi']);
});

it('raises the confidence when channels agree', async () => {
  const caption = 'Copper Heron has the best brunch #portland';

  expect(await getTopConfidence({ caption, transcript: 'copper heron' })).toBeGreaterThan(
    await getTopConfidence(caption),
  );
});

it("raises the confidence in a city of the user's places", async () => {
  const savedCities = [{ lat: 45.52, lon: -122.67 }];

  expect(await getTopConfidence('📍 Little Fold', { savedCities })).toBeGreaterThan(
    await getTopConfidence('📍 Little Fold'),
  );
});

it('returns the matched texts verbatim', async () => {
  const { matchedTexts } = await match('richest broth in PORTLAND @kumoramen, 418 SE Alder St');

  expect(matchedTexts).toEqual(['@kumoramen', '418 SE Alder St', 'PORTLAND']);
});

describe('lookUpVenues', () => {
  it.each([
    ['its whole name in lower-case prose', 'we love little fold', 'Little Fold'],
    ['one identifying word of a marked name', '📍 Nebbia Wine Room', 'Trattoria Nebbia'],
    ['the start of a handle', '@luigisofficial', "Luigi's"],
    ['its sound', '📍 Koomo Rahmen', 'Kumo Ramen'],
    ['its address', '12 Oak Street', "Luigi's"],
  ])('finds a venue by %s', async (_, caption, name) => {
    const results = await lookUpVenues(db, createContext(caption));

    expect(results.map(({ venue }) => venue.name)).toContain(name);
  });

  it('does not look up an everyday word of prose', async () => {
    expect(await lookUpVenues(db, createContext('a little spicy'))).toEqual([]);
  });
});

describe('the area', () => {
  it.each([
    ['inside a hashtag', '#bestportlandeats', 'Portland'],
    ["in a handle's suffix", '@noodlebar_ldn', 'London'],
    ['in Korean', '도쿄에서 먹은 라멘', 'Tokyo'],
    ["of the address, not the cuisine's", '📍 12 Elm St, Seattle #tokyo #tokyofood', 'Seattle'],
    ['of the prose, not the style', 'New York style pizza in Denver', 'Denver'],
  ])('is the city %s', async (_, caption, name) => {
    expect((await match(caption)).area).toMatchObject({ name });
  });

  it('is not read into a word that contains an abbreviation', async () => {
    expect((await match('#kimchi #granola')).area).toBeNull();
  });

  it('says when the index does not cover it', async () => {
    expect((await match('brunch in Seattle')).area).toMatchObject({ isCovered: false });
  });
});

it.each([
  ['a pin', 'Best Smash Burgers ever 📍 Otter & Oak, Seattle', 'Otter & Oak'],
  ['prose', 'Sunday Brunch at Zelmo Kitchen in Seattle', 'Zelmo Kitchen'],
  ['a handle', 'dumplings from @silverfoxcafe_nyc', 'Silver Fox Cafe'],
  ['a handle that the prose spells out', 'Zelmo’s is back! Thanks @zelmosofficial', 'Zelmo’s'],
  ['a location tag', { caption: 'BEST BURGER?', locationHints: ['OTTER BAR'] }, 'Otter Bar'],
  ['a post without a name', 'wait for the cheese pull #fyp', null],
])('suggests the name of an unindexed restaurant from %s', async (_, clues, expected) => {
  expect((await match(clues)).suggestedName).toBe(expected);
});

it("suggests the indexed name for a chain's handle", async () => {
  const { status, suggestedName } = await match('burritos at @casasol #portland');

  expect([status, suggestedName]).toEqual(['needs_correction', 'Casa Sol']);
});

describe('ill-formed input', () => {
  it('yields candidates in descending order of confidence for any text', async () => {
    const arbitraryClues = fc.record({
      caption: arbitraryPostText,
      transcript: arbitraryPostText,
      transcriptOrigin: fc.constantFrom('subtitles', 'speech_recognition'),
      ocrText: arbitraryPostText,
      locationHints: fc.array(arbitraryPostText, { maxLength: 2 }),
    });
    const property = fc.asyncProperty(arbitraryClues, async clues => {
      for (const { candidates } of (await match(clues)).mentions) {
        const confidences = candidates.map(({ confidence }) => confidence);
        expect(confidences).toEqual(confidences.filter(value => value >= 0).sort((a, b) => b - a));
      }
    });

    await fc.assert(property, { seed: 1, numRuns: 100 });
  });

  it.each([
    'a',
    '1 ',
    '#a',
    '📍',
    'あ',
    '가',
    'Portland ',
    '📍 Casa Sol, 12 Oak St\n',
    '@kumoramen ',
  ])('finishes on %j repeated 100,000 times', async piece => {
    const text = piece.repeat(100_000);

    await expect(match({ caption: text, transcript: text, ocrText: text })).resolves.toBeDefined();
  });
});

it('prints one prediction per case from the match-clues command', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'bitepin-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const casesPath = join(directory, 'cases.ndjson');
  await writeFile(
    casesPath,
    JSON.stringify({ id: 'a', clues: { caption: '📍 Kissa Aoi, Tokyo' } }),
  );

  const { stdout } = await execa('tsx', ['src/cli/main.ts', 'match-clues', casesPath], {
    preferLocal: true,
    env: { DATABASE_URL: databaseUrl },
  });

  expect(JSON.parse(stdout)).toMatchObject({ id: 'a', status: 'needs_review' });
});
