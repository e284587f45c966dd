import { upperFirst } from 'es-toolkit';
import { t } from 'i18next';
import type { Place } from '../api/schema';
import { selectFoodArt } from '../components/art/selectFoodArt';
import type { ThumbnailContent } from '../components/art/Thumbnail';
import type { MapMarker } from '../services/map';
import { listCuisineTokens, type CuisineFields } from './cuisines';

const OPENING_HOURS_TOKEN_PATTERN = /\b(?:Mo|Tu|We|Th|Fr|Sa|Su|PH|off)\b/g;

export function joinDetails(...details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** The first cuisine, in the user's language. */
export function formatCuisine(place: CuisineFields): string | null {
  const [token] = listCuisineTokens(place);
  if (!token) return null;
  return t(`place.cuisines.${token}`, { defaultValue: upperFirst(token.replaceAll('_', ' ')) });
}

export function formatAddress({ address, city }: Pick<Place, 'address' | 'city'>): string | null {
  return address && city && !address.endsWith(city) ? `${address}, ${city}` : address || city;
}

/** One line for each rule of an OpenStreetMap `opening_hours` value, with localized day names. */
export function formatOpeningHours(openingHours: string): string {
  return openingHours
    .replace(OPENING_HOURS_TOKEN_PATTERN, token =>
      t(`place.hoursTokens.${token}`, { defaultValue: token }),
    )
    .replaceAll('-', '–')
    .replace(/,\s*/g, ', ')
    .replace(/\s*;\s*/g, '\n')
    .trim();
}

export function getPlaceThumbnail({ cuisine, name, category, sources }: Place): ThumbnailContent {
  return {
    fileKey: sources.flatMap(source => source.thumbnailKey ?? source.imageKeys)[0],
    art: selectFoodArt(cuisine, name, sources[0]?.title, category),
  };
}

export function buildPlaceMarker(
  { id, name, lat, lon, visitState }: Place,
  isSelected = false,
): MapMarker {
  return {
    id,
    lat,
    lon,
    appearance: { kind: visitState, isSelected },
    accessibilityLabel: `${name}, ${t(`place.visitStates.${visitState}`)}`,
  };
}
