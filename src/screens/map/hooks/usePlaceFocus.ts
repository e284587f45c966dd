import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { Place } from '../../../api/schema';
import type { TabParamList } from '../../../navigation/tabParams';
import { selectPlaces } from '../../../places/filterPlaces';

/** Calls `onFocus` with newly saved places, and with those that the route's parameters name. */
export function usePlaceFocus(places: Place[], onFocus: (focusedPlaces: Place[]) => void): void {
  const focusPlaceIds = useRoute<RouteProp<TabParamList, 'Map'>>().params?.focusPlaceIds;
  const latestCreatedAt = useRef(places[0]?.createdAt ?? '');
  const focusPlaces = useEffectEvent((placeIds: string[]) => {
    const focusedPlaces = selectPlaces(places, placeIds);
    if (focusedPlaces.length > 0) onFocus(focusedPlaces);
  });

  useEffect(() => {
    const newPlaces = places.filter(place => place.createdAt > latestCreatedAt.current);
    if (!newPlaces[0]) return;
    latestCreatedAt.current = newPlaces[0].createdAt;
    focusPlaces(newPlaces.map(place => place.id));
  }, [places]);

  useEffect(() => {
    if (focusPlaceIds) focusPlaces(focusPlaceIds);
  }, [focusPlaceIds]);
}
