import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaces } from '../../api/places/placeQueries';
import { LoadingState } from '../../components/common/LoadingState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PlaceRow } from '../place/components/PlaceRow';
import { NoPlacesState } from './components/NoPlacesState';
import { PlaceBrowser } from './components/PlaceBrowser';
import { ViewModeButton } from './components/ViewModeButton';

export function AllPlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const placesQuery = usePlaces();
  const [isMapView, setIsMapView] = useState(false);
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('lists.allPlaces')}
          action={<ViewModeButton isMapView={isMapView} onChange={setIsMapView} />}
        />
      }
    >
      {placesQuery.data ? (
        <PlaceBrowser
          places={placesQuery.data}
          searchLabel={t('lists.detail.searchAll')}
          renderRow={place => (
            <PlaceRow
              place={place}
              onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
            />
          )}
          emptyState={<NoPlacesState />}
          isMapView={isMapView}
          onLeaveMapView={() => setIsMapView(false)}
        />
      ) : (
        <LoadingState query={placesQuery} />
      )}
    </Screen>
  );
}
