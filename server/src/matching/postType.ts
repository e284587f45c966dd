import { partition } from 'es-toolkit';
import type { Span } from './extractSpans.js';
import { isFoodWord, isSightseeingWord } from './lexicon.js';
import type { MatchContext } from './matchContext.js';
import type { Features } from './weights.js';

const MIN_TOPIC_HASHTAG_COUNT = 4;
const MIN_FOOD_HASHTAG_SHARE = 0.25;
const DECISIVE_RECIPE_CUE_COUNT = 2;
const RECIPE_PATTERN =
  /(?<!(?:family|secret|traditional|original|old|authentic|their|our|['’]s) )recipe|ingredients ?:|\b(?:tbsp|tsp|tablespoons?|teaspoons?|\d cups?|\d cloves|preheat|simmer for|bake (?:at|for)|whisk\b|homebak|how to make|let['’]s make|at home|homecook|recette|rezept|receta)|レシピ|레시피/gi;

const BRANCH_PATTERN =
  /\b(?:(?:new|newest|latest|second|third|2nd|3rd)(?: \w+){0,2} (?:location|outpost|branch)|locations|branches)\b/i;

/** Emoji of food and drink, and the characters for "eat" and "taste". */
const FOOD_SYMBOL_PATTERN =
  /[\u{1F32D}-\u{1F330}\u{1F345}-\u{1F37F}\u{1F942}-\u{1F944}\u{1F950}-\u{1F96F}\u{1F9C0}-\u{1F9CB}☕食味맛]/gu;

const NUMBER_WORDS = 'two three four five six seven eight nine ten'.split(' ');
const SMALLEST_NUMBER_WORD = 2;
const COUNT = String.raw`(?<![\w$£€.,/#-])([2-9]|[12]\d|${NUMBER_WORDS.join('|')})`;
const PLACE_NOUNS =
  'spots|places|restaurants|caf[eé]s|bars|bakeries|shops|joints|eateries|pizzerias|gems';
const PLACE_COUNT_PATTERNS = [
  // "A top 5 burger" ranks one place.
  String.raw`(?<!\b(?:a|in the|of the) )\b(?:top|best) ?${COUNT}\b`,
  String.raw`${COUNT} (?:(?!(?:star|michelin|course|hour|minute|day|year|of|other|more)s?\b)[\p{L}-]+ ){0,3}(?:${PLACE_NOUNS})\b`,
  String.raw`${COUNT}(?:選|곳)`,
].map(pattern => new RegExp(pattern, 'iu'));

function isAboutFood({ words }: Span): boolean {
  return words.some(isFoodWord) || (words.length === 2 && isFoodWord(words.join('')));
}

export function describePostType({ post, spans, postWords }: MatchContext): Features {
  const recipeCueCount = post.text.match(RECIPE_PATTERN)?.length ?? 0;
  const foodSymbolCount = new Set(post.text.match(FOOD_SYMBOL_PATTERN)).size;
  const foodWordCount = [...postWords].filter(isFoodWord).length;
  const sightWordCount = [...postWords].filter(isSightseeingWord).length;

  const [hashtags, otherSpans] = partition(spans, span => span.form === 'hashtag');
  const hasFoodInProse = foodSymbolCount > 0 || otherSpans.some(isAboutFood);
  // Food creators put a few food hashtags under their other posts too.
  const hasFoodHashtags =
    hashtags.length < MIN_TOPIC_HASHTAG_COUNT ||
    hashtags.filter(isAboutFood).length >= hashtags.length * MIN_FOOD_HASHTAG_SHARE;
  return {
    recipe: Math.min(1, recipeCueCount / DECISIVE_RECIPE_CUE_COUNT),
    announcesBranches: BRANCH_PATTERN.test(post.text),
    noFoodWords: !hasFoodInProse,
    otherTopic: !hasFoodInProse && !hasFoodHashtags,
    sightseeing: sightWordCount > Math.max(1, foodWordCount + foodSymbolCount),
  };
}

/** The number in "top 5" or "4 taco spots". */
export function parseAnnouncedPlaceCount(text: string): number | null {
  const count = PLACE_COUNT_PATTERNS.map(pattern => pattern.exec(text)?.[1]).find(Boolean);
  if (!count) return null;
  return Number(count) || NUMBER_WORDS.indexOf(count.toLowerCase()) + SMALLEST_NUMBER_WORD;
}
