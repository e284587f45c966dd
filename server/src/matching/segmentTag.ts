import { LRUCache } from 'lru-cache';
import { hasSyllabicScript } from '../venues/names.js';
import { getWordCount, MAX_WORD_RARITY } from '../venues/vocabulary.js';
import { AREA_ABBREVIATIONS, HANDLE_AFFIXES, isTopicWord } from './lexicon.js';

const MAX_CACHED_TAG_COUNT = 5000;
const MAX_KNOWN_WORD_LENGTH = 14;
/** By word length. Almost any short run of letters is in the frequency list. */
const MIN_WORD_COUNTS = [Infinity, Infinity, 20_000, 300, 30];

/** Negative log probabilities. */
const COSTS = { word: 1.5, lexiconWord: 3, unknownWord: 5, unknownLetter: 1.2 };

function getKnownWordCost(word: string): number | undefined {
  if (word.length > MAX_KNOWN_WORD_LENGTH) return undefined;
  if (AREA_ABBREVIATIONS.has(word)) return COSTS.word;
  if (isTopicWord(word) || HANDLE_AFFIXES.has(word)) return COSTS.lexiconWord;
  const count = getWordCount(word);
  if (count < (MIN_WORD_COUNTS[word.length] ?? 1)) return undefined;
  return COSTS.word + MAX_WORD_RARITY - Math.log10(count);
}

export function isKnownWord(word: string): boolean {
  return getKnownWordCost(word) !== undefined;
}

function getWordCost(word: string): number {
  return getKnownWordCost(word) ?? COSTS.unknownWord + COSTS.unknownLetter * word.length;
}

/** Viterbi search for the cheapest sequence of words. */
function segmentLetters(letters: string): string[] {
  let best = { cost: 0, words: [] as string[] };
  const bestByPrefixLength = [best];
  for (let end = 1; end <= letters.length; end += 1) {
    const costs = bestByPrefixLength.map(
      (prefix, start) => prefix.cost + getWordCost(letters.slice(start, end)),
    );
    const cost = Math.min(...costs);
    const start = costs.indexOf(cost);
    best = {
      cost,
      words: [...(bestByPrefixLength[start]?.words ?? []), letters.slice(start, end)],
    };
    bestByPrefixLength.push(best);
  }
  return best.words;
}

/** A tag is segmented again for each venue that it is compared with. */
const wordsByTag = new LRUCache<string, string[]>({
  max: MAX_CACHED_TAG_COUNT,
  memoMethod: text => text.split(/(\d+)/).flatMap(segmentLetters),
});

/** Restores the spaces in a normalized part of a handle or hashtag: `eatatmos` is "eat at mos". */
export function segmentTag(text: string): string[] {
  return hasSyllabicScript(text) ? [text] : [...wordsByTag.memo(text)];
}
