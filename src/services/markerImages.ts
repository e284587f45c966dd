import type { Theme } from '../styles/theme';
import type { MarkerAppearance } from './map';

/** A higher number is drawn as a dot. */
export const MAX_MARKER_NUMBER = 20;

/** Descending. From the smallest threshold on, a count is rounded down and drawn as "20+". */
export const CLUSTER_COUNT_THRESHOLDS = [500, 100, 50, 20];

/** The base name of the file that `npm run generate:assets` writes for `appearance`. */
export function getMarkerImageName(appearance: MarkerAppearance, scheme: Theme['scheme']): string {
  switch (appearance.kind) {
    case 'number':
      return `number-${appearance.number <= MAX_MARKER_NUMBER ? appearance.number : 'overflow'}`;
    case 'cluster': {
      const threshold = CLUSTER_COUNT_THRESHOLDS.find(minCount => appearance.count >= minCount);
      return `cluster-${threshold ?? appearance.count}`;
    }
    default: {
      const name = `${appearance.kind}-${scheme}`;
      return appearance.isSelected ? `${name}-selected` : name;
    }
  }
}

/** The selected pin is drawn above the other markers. */
export function getMarkerZIndex(appearance: MarkerAppearance): number {
  return 'isSelected' in appearance && appearance.isSelected ? 1 : 0;
}
