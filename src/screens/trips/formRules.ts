import { t } from 'i18next';
import { TRIP_LIMITS } from '../../api/trips/tripLimits';
import { showToast } from '../../components/layout/Toast';

type CountLimitName = Extract<keyof typeof TRIP_LIMITS, `${string}Per${string}`>;

/** The rules of a text field, which is required if it has a `requiredMessage`. */
export function createTextRules(
  maxLength: number,
  requiredMessage?: string,
): { validate(text: string): string | undefined } {
  return {
    validate(text) {
      const { length } = text.trim();
      if (length > maxLength) return t('trips.tooLong', { limit: maxLength });
      return length === 0 ? requiredMessage : undefined;
    },
  };
}

/** The message for a `count` above the limit; undefined otherwise. */
export function findLimitError(limitName: CountLimitName, count: number): string | undefined {
  const limit = TRIP_LIMITS[limitName];
  return count > limit ? t(`trips.limits.${limitName}`, { limit }) : undefined;
}

/** Calls `addItem` if one more item fits the limit, and otherwise names the limit in a toast. */
export function addItemWithinLimit(
  limitName: CountLimitName,
  currentCount: number,
  addItem: () => void,
): void {
  const message = findLimitError(limitName, currentCount + 1);
  if (message) showToast({ message, isError: true });
  else addItem();
}
