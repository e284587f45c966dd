import { useMemo } from 'react';
import { usePlaces } from '../../../api/places/placeQueries';
import type { GuidePlace, Place } from '../../../api/schema';

/** Equal for a guide's place and the user's copy of it. */
function getIdentityKey({ externalRef, name, lat, lon }: GuidePlace | Place): string {
  return externalRef ?? `${name}@${lat},${lon}`;
}

/** Returns a predicate that is true for a guide's place of which the user has a copy. */
export function useIsPlaceSaved(): (place: GuidePlace) => boolean {
  const savedPlaces = usePlaces().data;
  const savedKeys = useMemo(() => new Set(savedPlaces?.map(getIdentityKey)), [savedPlaces]);
  return place => savedKeys.has(getIdentityKey(place));
}
