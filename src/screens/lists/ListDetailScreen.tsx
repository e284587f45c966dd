import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { List, Place } from '../../api/schema';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PlaceRow } from '../place/components/PlaceRow';
import { ListEntrySheet } from './components/ListEntrySheet';
import { ListLoader } from './components/ListLoader';
import { ListMenu } from './components/ListMenu';
import { ListSummary } from './components/ListSummary';
import { PlaceBrowser } from './components/PlaceBrowser';
import { SharingCard } from './components/SharingCard';
import { ViewModeButton } from './components/ViewModeButton';

export function ListDetailScreen({ route }: StaticScreenProps<{ listId: string }>): ReactElement {
  return (
    <ListLoader listId={route.params.listId}>
      {(list, places) => <ListDetail list={list} places={places} />}
    </ListLoader>
  );
}

function ListDetail({ list, places }: { list: List; places: Place[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isMapView, setIsMapView] = useState(false);
  const [menuPlace, setMenuPlace] = useState<Place | null>(null);

  const headerActions = (
    <>
      {(places.length > 0 || isMapView) && (
        <ViewModeButton isMapView={isMapView} onChange={setIsMapView} />
      )}
      <ListMenu list={list} />
    </>
  );
  const renderRow = (place: Place): ReactElement => (
    <PlaceRow
      place={place}
      onPress={() => navigation.push('PlaceDetail', { placeId: place.id })}
      actions={
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          color="textMuted"
          accessibilityLabel={t('lists.detail.placeActions', { name: place.name })}
          onPress={() => setMenuPlace(place)}
        />
      }
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<Header title={isMapView ? list.name : undefined} action={headerActions} />}
      footer={
        !isMapView && (
          <Button
            icon="add"
            label={t('lists.detail.addPlaces')}
            onPress={() => navigation.navigate('AddPlacesToList', { listId: list.id })}
          />
        )
      }
    >
      <PlaceBrowser
        places={places}
        searchLabel={t('lists.detail.search')}
        renderRow={renderRow}
        header={
          <>
            <ListSummary list={list} places={places} />
            <SharingCard list={list} />
          </>
        }
        emptyState={
          <EmptyState
            art="paella"
            title={t('lists.detail.emptyTitle')}
            message={t('lists.detail.empty')}
          />
        }
        isMapView={isMapView}
        onLeaveMapView={() => setIsMapView(false)}
      />
      {menuPlace && (
        <ListEntrySheet list={list} place={menuPlace} onClose={() => setMenuPlace(null)} />
      )}
    </Screen>
  );
}
