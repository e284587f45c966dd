/** Captions write "Tōkyō" and "rāmen" without their long vowels. */
const LONG_VOWEL_PATTERN = /(?<=o)[ou]|(?<=u)u|(?<=a)a|(?<=e)e/g;
/** Romanization spells these consonants in two ways, depending on their position. */
const KOREAN_CONSONANT_VARIANTS: Record<string, string> = { r: 'l', k: 'g', t: 'd', p: 'b' };

export function shortenLongVowels(text: string): string {
  return text.replace(LONG_VOWEL_PATTERN, '');
}

export function normalizeKoreanConsonants(text: string): string {
  return text.replace(/[rktp]/g, letter => KOREAN_CONSONANT_VARIANTS[letter] ?? letter);
}
