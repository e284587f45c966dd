const WORD_PATTERN = /[\p{L}\d]+(?:['’]\p{L}+)*/gu;
const MINOR_WORDS = new Set('AND AT BY DE DES DI DU ET IN OF ON THE TO'.split(' '));
const VOWELLESS_ABBREVIATIONS = new Set(
  'BLVD CT DR HWY JR LN LTD MR MRS MT PKWY PL RD SQ ST'.split(' '),
);
/** Initialisms such as BBQ and NYC, compass points, Roman numerals, and codes such as W1K or 25B. */
const UPPER_CASE_PATTERN = /^(?:[B-DF-HJ-NP-TV-XZ]+|NYC?|USA|UK|VIC|[NS]E|I{2,3}|IV|.*\d.*)$/;
const ORDINAL_PATTERN = /^\d+(?:ST|ND|RD|TH)$/;
/** The first letter, also after "Mc" and after an elision as in "L'Artusi" or "O'Neill". */
const CAPITAL_POSITION_PATTERN = /^.|(?<=^(?:mc|[dlo]['’])).(?=..)/gu;

function convertWord(word: string, offset: number): string {
  if (word !== word.toUpperCase()) return word;
  if (ORDINAL_PATTERN.test(word) || (offset > 0 && MINOR_WORDS.has(word)))
    return word.toLowerCase();
  if (UPPER_CASE_PATTERN.test(word) && !VOWELLESS_ABBREVIATIONS.has(word)) return word;
  return word.toLowerCase().replace(CAPITAL_POSITION_PATTERN, letter => letter.toUpperCase());
}

/** Converts each upper-case word to normal case, because publishers mix cases in one address. */
export function formatAddressCase(address: string): string {
  return address.replace(WORD_PATTERN, convertWord);
}

/** Converts an ALL-CAPS name to normal case. Any other name is as its owner styles it. */
export function formatNameCase(name: string): string {
  return name === name.toUpperCase() ? name.replace(WORD_PATTERN, convertWord) : name;
}
