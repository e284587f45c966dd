import type { Place, VisitState } from '../api/schema';
import { getCuisineSearchText } from './cuisines';

const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'’]/g;
const TERM_SEPARATOR_PATTERN = /[\s#@,.;:!?¡¿"“”()&/_-]+/;

/** A place matches when it meets every criterion that is set. */
export interface PlaceFilter {
  query?: string;
  visitState?: VisitState;
  city?: string;
  placeIds?: string[];
}

/** A cached place is immutable, so its text is built once. */
const searchTextsByPlace = new WeakMap<Place, string>();

/** "Luigi’s Café" becomes "luigis cafe". The server folds a source's `keywords` the same way. */
function foldText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(ACCENT_OR_APOSTROPHE_PATTERN, '');
}

function getSearchText(place: Place): string {
  let searchText = searchTextsByPlace.get(place);
  if (searchText === undefined) {
    const { name, note, address, neighborhood, city } = place;
    const cuisines = getCuisineSearchText(place);
    searchText = foldText([name, cuisines, note, address, neighborhood, city].join(' '));
    searchTextsByPlace.set(place, searchText);
  }
  return searchText;
}

function containsTerm(place: Place, term: string): boolean {
  return (
    getSearchText(place).includes(term) ||
    place.sources.some(source => source.keywords.includes(term))
  );
}

/** Keeps the order of `places`. Every term of `query` must occur, in any field and any order. */
export function filterPlaces(
  places: Place[],
  { query = '', visitState, city, placeIds }: PlaceFilter,
): Place[] {
  const terms = foldText(query).split(TERM_SEPARATOR_PATTERN).filter(Boolean);
  const allowedIds = placeIds && new Set(placeIds);
  return places.filter(
    place =>
      (!visitState || place.visitState === visitState) &&
      (!city || place.city === city) &&
      (!allowedIds || allowedIds.has(place.id)) &&
      terms.every(term => containsTerm(place, term)),
  );
}

/** The places that `placeIds` names, in that order. */
export function selectPlaces(places: Place[], placeIds: string[]): Place[] {
  const placesById = new Map(filterPlaces(places, { placeIds }).map(place => [place.id, place]));
  return placeIds.flatMap(placeId => placesById.get(placeId) ?? []);
}
