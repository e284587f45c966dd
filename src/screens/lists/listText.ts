import { t } from 'i18next';
import type { Place } from '../../api/schema';
import { joinDetails } from '../../places/describePlace';

/** Such as "64 places · 21 visited". */
export function formatPlaceCounts(places: Place[]): string {
  const visitedCount = places.filter(place => place.visitState === 'visited').length;
  return joinDetails(
    t('lists.placeCount', { count: places.length }),
    visitedCount > 0 ? t('lists.visitedCount', { count: visitedCount }) : null,
  );
}
