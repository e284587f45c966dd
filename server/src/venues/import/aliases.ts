import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import transliterate from 'any-ascii';
import { once, uniqBy } from 'es-toolkit';
import { toRomaji } from 'wanakana';
import { normalizeName } from '../names.js';
import { shortenLongVowels } from '../romanization.js';
import type { VenueRecord } from './records.js';

const MAX_ALIAS_COUNT = 12;
const MAX_ROMANIZED_NAME_LENGTH = 60;
const JAPANESE_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const HANGUL_PATTERN = /\p{sc=Hangul}/u;
const INSTAGRAM_HANDLE_PATTERN = /^(?:.*instagram\.com\/|@)?([\w.]{3,30})\/?(?:\?.*)?$/;
/** The label of a home page's domain. A subdomain or a path is often a directory's listing. */
const HOME_PAGE_PATTERN =
  /^https?:\/\/(?:www\.)?([a-z][a-z\d-]{4,62})(?:\.[a-z]{2,3})?\.[a-z]+\/?$/i;

/** Loaded on first use: the IPADIC dictionary takes about a second and 300 MB. */
const loadJapaneseTokenizer = once(async () => {
  const { default: kuromoji } = await import('kuromoji');
  const manifestPath = createRequire(import.meta.url).resolve('kuromoji/package.json');
  const builder = kuromoji.builder({ dicPath: join(dirname(manifestPath), 'dict') });
  return promisify(builder.build.bind(builder))();
});

async function romanizeName(name: string): Promise<string | undefined> {
  if (name.length > MAX_ROMANIZED_NAME_LENGTH) return undefined;
  if (HANGUL_PATTERN.test(name)) return transliterate(name).toLowerCase();
  if (!JAPANESE_PATTERN.test(name)) return undefined;
  const tokenizer = await loadJapaneseTokenizer();
  return tokenizer
    .tokenize(name.normalize('NFKC'))
    .map(({ surface_form: text, reading }) =>
      JAPANESE_PATTERN.test(text) ? shortenLongVowels(toRomaji(reading ?? text)) : text,
    )
    .filter(word => word.trim())
    .join(' ');
}

/** Removes from `aliases` the repetitions of each other and of `name`. */
export function removeRedundantAliases(name: string, aliases: string[]): string[] {
  if (aliases.length === 0) return aliases;
  return uniqBy([name, ...aliases], normalizeName).slice(1, 1 + MAX_ALIAS_COUNT);
}

/** The other names by which a post may refer to the venue. */
export async function listAliases(record: VenueRecord): Promise<string[]> {
  const aliases = [
    ...record.altNames,
    await romanizeName(record.name),
    INSTAGRAM_HANDLE_PATTERN.exec(record.instagram ?? '')?.[1],
    HOME_PAGE_PATTERN.exec(record.website ?? '')?.[1],
  ];
  return removeRedundantAliases(
    record.name,
    aliases.filter(alias => alias !== undefined),
  );
}
