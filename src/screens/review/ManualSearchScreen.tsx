import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePlaces } from '../../api/places/placeQueries';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { VenueSearch } from '../venueSearch/VenueSearch';

type Props = StaticScreenProps<{
  sourceId: string;
  query: string;
  area: string;
  itemIndex?: number;
}>;

export function ManualSearchScreen({ route }: Props): ReactElement {
  const { sourceId, query, area, itemIndex } = route.params;
  const navigation = useAppNavigation();
  const newestPlace = usePlaces().data?.[0];
  return (
    <VenueSearch
      initialQuery={query}
      initialArea={area}
      near={newestPlace}
      onSelect={choice =>
        navigation.popTo('Review', { sourceId, manualChoice: { choice, itemIndex } })
      }
    />
  );
}
