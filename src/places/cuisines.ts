import type { Place } from '../api/schema';

export type CuisineFields = Pick<Place, 'cuisine' | 'category'>;

/** Splits a value of the index, such as `ice_cream;coffee_shop`. The category is the fallback. */
export function listCuisineTokens({ cuisine, category }: CuisineFields): string[] {
  return (cuisine ?? category)?.split(';').map(token => token.trim().toLowerCase()) ?? [];
}
