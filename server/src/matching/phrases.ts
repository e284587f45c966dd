import { hasSyllabicScript, tokenizeText, type Token } from '../venues/names.js';
import { createWordSet, getWordCount, isOrdinaryWord } from '../venues/vocabulary.js';
import { CONNECTING_WORDS, isFunctionWord } from './lexicon.js';
import type { Post } from './post.js';

/** What may stand between two words of one name. */
const WORD_GAP_PATTERN = /^(?:[ \u00A0\u3000]{0,2}|[-.·・]| ?\+ ?|['’] | ['’])$/;
const CAPITALIZED_PATTERN = /^(?!I(?:$|['’]))(?:\d|.*\p{Lu})/u;
/** The case markers and copulas that Korean appends to a noun. */
const KOREAN_PARTICLE_PATTERN =
  /(?<=[가-힣]{3})(?:은|는|을|를|에서|에|의|입니다|이에요|예요)(?![가-힣])/g;
const MIN_EVERYDAY_WORD_COUNT = 100;
/** Words that end a name even in a line of capitals. */
const SEPARATING_WORDS = createWordSet('at in with near');
const ABBREVIATIONS = createWordSet('st mr mrs ms dr mt no');

export interface Word extends Token {
  isCapitalized: boolean;
}

/** Splits `items` before each item for which `isBoundary` holds. */
function splitAt<Item>(
  items: Item[],
  isBoundary: (previous: Item, item: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous && !isBoundary(previous, item)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** Splits `text` at punctuation, emoji, line breaks, changes of script and street addresses. */
export function splitPhrases({ text, addresses }: Pick<Post, 'text' | 'addresses'>): Word[][] {
  const textWithoutParticles = text.replace(KOREAN_PARTICLE_PATTERN, particle =>
    ' '.repeat(particle.length),
  );
  const words = tokenizeText(textWithoutParticles).map(token => ({
    ...token,
    isCapitalized: CAPITALIZED_PATTERN.test(text.slice(token.start, token.end)),
  }));
  return splitAt(words, (previous, word) => {
    if (hasSyllabicScript(previous.word) !== hasSyllabicScript(word.word)) return true;
    if (addresses.some(({ start }) => start === word.start)) return true;
    const gap = text.slice(previous.end, word.start);
    return !WORD_GAP_PATTERN.test(gap) && !(gap === '. ' && ABBREVIATIONS.has(previous.word));
  });
}

/** "and" joins two names as often as it belongs to one. */
function addConjuncts(run: Word[]): Word[][] {
  const index = run.findIndex(
    ({ word, start, end }) => word === 'and' && end - start === word.length,
  );
  return index > 0 && index < run.length - 1
    ? [run, run.slice(0, index), run.slice(index + 1)]
    : [run];
}

/** The longest runs of capitalized words in `phrase`. */
export function findProperNouns(phrase: Word[]): Word[][] {
  const canBeInName = ({ isCapitalized, word }: Word): boolean =>
    !SEPARATING_WORDS.has(word) && (isCapitalized || CONNECTING_WORDS.has(word));
  const isSentenceStart = (word: Word): boolean =>
    word === phrase[0] &&
    phrase.length > 1 &&
    getWordCount(word.word) >= MIN_EVERYDAY_WORD_COUNT &&
    isOrdinaryWord(word.word);
  return splitAt(phrase, (previous, word) => !canBeInName(previous) || !canBeInName(word))
    .filter(run => run.every(canBeInName))
    .flatMap(addConjuncts)
    .map(run =>
      run.slice(
        run.findIndex(word => word.isCapitalized),
        run.findLastIndex(word => word.isCapitalized) + 1,
      ),
    )
    .flatMap(([first, ...rest]) => {
      if (!first) return [];
      if (!isSentenceStart(first)) return [[first, ...rest]];
      if (rest.length === 0) return [];
      // "Try Zelmo" starts with a verb, and "Little Zelmo" does not.
      const canBeVerb =
        isFunctionWord(first.word) && first.word !== 'the' && rest[0]?.isCapitalized;
      return canBeVerb ? [[first, ...rest], rest] : [[first, ...rest]];
    });
}
