import { describe, expect, it } from 'vitest';
import { compareNames } from '../../src/matching/compareNames.js';
import { groupMentions } from '../../src/matching/groupMentions.js';
import { inferDistricts } from '../../src/matching/inferDistricts.js';
import { parseAnnouncedPlaceCount } from '../../src/matching/postType.js';
import { scoreVenues } from '../../src/matching/scoreVenues.js';
import { segmentTag } from '../../src/matching/segmentTag.js';
import { listNameVariants } from '../../src/venues/venueKeys.js';
import { createContext, findSpan } from './builders.js';

/** Scores `venues`, which stand 1 km apart unless they say otherwise, against every span. */
function scoreCaption(caption, venues) {
  const context = createContext(caption);
  const results = venues.map((fields, index) => ({
    venue: { externalRef: `ref:${index}`, aliases: [], lat: 45 + index / 100, lon: 0, ...fields },
    spans: context.spans,
    isFoundByPosition: true,
  }));
  return scoreVenues(context, results);
}

describe('extractSpans', () => {
  it.each([
    ['we loved House of Noodles so much', 'House of Noodles', 'name'],
    ['📍 little fold, portland', 'little fold', 'name'],
    ['Little Fold 2604 SE Belmont St', 'Little Fold', 'name'],
    ['we loved little fold so much', 'little fold', 'fragment'],
    ['Hope you like it', 'Hope', 'fragment'],
    ['thanks @little.fold.', '@little.fold', 'handle'],
    ['#fyp#littlefold', '#littlefold', 'hashtag'],
    ['오늘 하늘국수에서 먹었어요', '하늘국수', 'fragment'],
  ])('reads in "%s" the span "%s" as a %s', (caption, text, form) => {
    expect(findSpan(createContext(caption), text).form).toBe(form);
  });

  it.each([
    ['an email address', 'write to hello@kumo.example', '@kumo.example'],
    ['words across punctuation', 'so little, fold it', 'little, fold'],
  ])('makes no span of %s', (_, caption, text) => {
    expect(findSpan(createContext(caption), text)).toBeUndefined();
  });

  it.each([
    ['📍 Location: Baan Mali', 'pinned'],
    ['Baan Mali\n12 Oak St', 'pinned'],
    ['📍 반말리 (Baan Mali)', 'pinned'],
    ['Baan Maliでランチ', 'afterPreposition'],
    ['2. Baan Mali', 'numbered'],
    ['【Baan Mali】', 'bracketed'],
    ['a spot called Baan Mali', 'introduced'],
    ['Baan Mali ($14)', 'beforePrice'],
    ['by the owners of Baan Mali', 'namedAsContext'],
    ['Royal Baan Mali', 'endOfLongerName'],
  ])('finds in %j the cue %s', (caption, feature) => {
    expect(findSpan(createContext(caption), 'Baan Mali').getFeatures()[feature]).toBe(true);
  });
});

it.each([
  ['eatatzelmo', ['eatat', 'zelmo']],
  ['goldenspoonpdx', ['golden', 'spoon', 'pdx']],
  ['sushi35west', ['sushi', '35', 'west']],
])('segments the tag %s', (tag, expected) => {
  expect(segmentTag(tag)).toEqual(expected);
});

describe('compareNames', () => {
  const compare = (text, name, aliases = []) => {
    const context = createContext(text);
    return compareNames(findSpan(context, text), listNameVariants({ name, aliases }), context);
  };

  it.each([
    ['Baanmali', 'The Baan Mali LLC', 'exactName'],
    ['Fern Flint', 'Fern & Flint', 'exactName'],
    ['Baan Mali', 'Zelmo Inc dba Baan Mali', 'secondaryName'],
    ['Baan Mali', 'Baan Mali Thai Restaurant', 'sameCoreName'],
    ['Zelmo Deli', "Zelmo's Delicatessen", 'inflected'],
    ['Zelmo Pizza', 'Zelmo Pizzeria', 'inflected'],
    ['하늘국수', '하늘국수 강남점', 'sameCoreName'],
    ['Dim Sum', 'Dim Sum', 'topicWordsOnly'],
    ['Zaytoun', 'Zaytoon', 'misspelled'],
    ['@zelmouptown', 'Zelmo', 'addedWords'],
    ['Zelmo', 'Royal Zelmo', 'omittedFirstWord'],
    ['Kumo Ramen', 'Kumo Sushi', 'conflictingWords'],
  ])('finds between "%s" and "%s" the relation %s', (text, name, feature) => {
    expect(compare(text, name)[feature]).toBe(true);
  });

  it('recognizes a romanization with a long vowel', () => {
    expect(compare('Kuumoji', '空文字', ['kumoji']).otherRomanization).toBe(true);
  });

  it('does not take another word for a misspelling', () => {
    expect(compare('Batter', 'Butter')).toBeUndefined();
  });
});

describe('scoreVenues', () => {
  it.each([
    ['the closer name', '📍 Kumo Ramen', { name: 'Kumo Sushi' }, { name: 'Kumo Ramen' }],
    ['the same postcode', '📍 Zelmo, E2 7AB', { address: 'N1 9AA' }, { address: 'E2 7AB' }],
    ['the same postal district', '📍 Zelmo, E2', { address: 'N1 9AA' }, { address: 'E2 7AB' }],
    [
      'the ward of its address',
      '📍 Zelmo, Mapo',
      { address: '서울 강남구' },
      { address: '서울 마포구' },
    ],
  ])('ranks the venue with %s first', (_, caption, other, expected) => {
    const [best] = scoreCaption(caption, [
      { name: 'Zelmo', ...other },
      { name: 'Zelmo', ...expected },
    ]);

    expect(best.venue).toMatchObject(expected);
  });
});

describe('inferDistricts', () => {
  function inferAreaNames(venues) {
    const context = createContext('📍 Zelmo Wharf');
    const results = venues.map(fields => ({
      venue: { aliases: [], lat: 45, lon: 0, ...fields },
      keys: ['zelmowharf'],
      spans: context.spans,
    }));
    return inferDistricts(context, results).map(({ area }) => area.name);
  }
  const names = ['Kumo Zelmo Wharf', 'Casa Sol (Zelmo Wharf)', 'Baan Mali Zelmo Wharf'];

  it('takes the words that neighboring businesses share for a district', () => {
    expect(inferAreaNames(names.map(name => ({ name })))).toEqual(['Zelmo Wharf']);
  });

  it('ignores businesses that are far apart', () => {
    expect(inferAreaNames(names.map((name, index) => ({ name, lat: 45 + index / 10 })))).toEqual(
      [],
    );
  });

  it('ignores the branches of a chain', () => {
    expect(inferAreaNames(Array(3).fill({ name: 'Zelmo Wharf' }))).toEqual([]);
  });
});

describe('groupMentions', () => {
  const group = (caption, venues) => groupMentions(scoreCaption(caption, venues));

  it('keeps three candidates of a Mention', () => {
    const [{ candidates }] = group('📍 Baan Mali', Array(5).fill({ name: 'Baan Mali' }));

    expect(candidates).toHaveLength(3);
  });

  it('treats a name with a suffix as an equally likely branch', () => {
    const groups = group('📍 Baan Mali', [{ name: 'Baan Mali' }, { name: 'Baan Mali Uptown' }]);

    expect(groups).toMatchObject([{ isConfident: false }]);
  });

  it("takes a handle's suffix as a confirmation of the venue's city", () => {
    const groups = group('pizza @zelmony', [{ name: 'Zelmo', city: 'New York City' }]);

    expect(groups).toMatchObject([{ isConfident: true }]);
  });

  it('counts two permits of one venue once', () => {
    const groups = group('📍 Baan Mali', [
      { name: 'Baan Mali' },
      { name: 'Baan Mali Ltd', lat: 45 },
    ]);

    expect(groups).toMatchObject([{ isConfident: true, candidates: [{ externalRef: 'ref:0' }] }]);
  });
});

it.each([
  ['Top 5 ramen in Tokyo', 5],
  ['4 taco spots worth the line', 4],
  ['three of us ate here', null],
  ['Three cozy cafes', 3],
  ['a top 5 burger', null],
  ['2 Michelin star restaurants are overrated', null],
  ['15 minute garlic spaghetti', null],
])('reads from "%s" the announced count %s', (caption, expected) => {
  expect(parseAnnouncedPlaceCount(caption)).toBe(expected);
});
