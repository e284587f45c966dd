import { setImmediate } from 'node:timers/promises';
import { pronounceWords, type Dictionary } from './pronunciation.js';
import type { Phrase } from './vocabulary.js';

/** A large city has 40,000 phrases; other jobs get the event loop between batches. */
const PHRASES_PER_BATCH = 500;

/** Returns PocketSphinx's files for a unigram model, in which a phrase is one word with underscores. */
export async function createLanguageModel(
  phrases: Iterable<Phrase>,
  dictionary: Dictionary,
): Promise<{ arpaFile: string; dictionaryFile: string }> {
  const unigramsByToken = new Map([
    ['<s>', '-99 <s> 0'],
    ['</s>', '-1 </s> 0'],
  ]);
  const dictionaryLines: string[] = [];

  for (const { text, probability } of phrases) {
    const token = text.replaceAll(' ', '_');
    if (!token || unigramsByToken.has(token)) continue;

    unigramsByToken.set(token, `${Math.log10(probability).toFixed(3)} ${token} 0`);
    pronounceWords(text.toLowerCase().split(' '), dictionary).forEach((phonemes, index) => {
      dictionaryLines.push(
        index === 0 ? `${token} ${phonemes}` : `${token}(${index + 1}) ${phonemes}`,
      );
    });
    if (unigramsByToken.size % PHRASES_PER_BATCH === 0) await setImmediate();
  }

  const arpaLines = [
    ['\\data\\', `ngram 1=${unigramsByToken.size}`, 'ngram 2=1', ''],
    ['\\1-grams:', ...unigramsByToken.values(), ''],
    ['\\2-grams:', '-1 <s> </s>', ''],
    ['\\end\\', ''],
  ].flat();
  return { arpaFile: arpaLines.join('\n'), dictionaryFile: `${dictionaryLines.join('\n')}\n` };
}
