import { hasSyllabicScript } from '../venues/names.js';
import { getWordCount, MAX_WORD_RARITY } from '../venues/vocabulary.js';
import { AREA_ABBREVIATIONS, HANDLE_AFFIXES, isTopicWord } from './lexicon.js';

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

/** Viterbi search for the cheapest sequence of words. */
function segmentLetters(letters: string): string[] {
  let best = { cost: 0, words: [] as string[] };
  const bestByPrefixLength = [best];
  for (let end = 1; end <= letters.length; end += 1) {
    best = { cost: Infinity, words: [] };
    bestByPrefixLength.forEach((prefix, start) => {
      const word = letters.slice(start, end);
      const wordCost =
        getKnownWordCost(word) ?? COSTS.unknownWord + COSTS.unknownLetter * word.length;
      const cost = prefix.cost + wordCost;
      if (cost < best.cost) best = { cost, words: [...prefix.words, word] };
    });
    bestByPrefixLength.push(best);
  }
  return best.words;
}

/** Restores the spaces in a normalized part of a handle or hashtag: `eatatmos` is "eat at mos". */
export function segmentTag(text: string): string[] {
  if (hasSyllabicScript(text)) return [text];
  return text.split(/(\d+)/).flatMap(segmentLetters);
}
