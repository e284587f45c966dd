import { memoize } from 'es-toolkit';
import type { Place } from '../api/schema';
import { place as spanishText } from '../i18n/es/place';

const SPANISH_NAMES_BY_TOKEN: Partial<Record<string, string>> = spanishText.cuisines;

export type CuisineFields = Pick<Place, 'cuisine' | 'category'>;

/** Splits a value of the index, such as `ice_cream;coffee_shop`. The category is the fallback. */
export function listCuisineTokens({ cuisine, category }: CuisineFields): string[] {
  return (cuisine ?? category)?.split(';').map(token => token.trim().toLowerCase()) ?? [];
}

/** The English and Spanish name of each cuisine. Memoized, because many places share a value. */
export const getCuisineSearchText = memoize(
  (place: CuisineFields): string =>
    listCuisineTokens(place)
      .flatMap(token => [token, SPANISH_NAMES_BY_TOKEN[token]])
      .join(' '),
  { getCacheKey: ({ cuisine, category }) => cuisine ?? category },
);
