import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetListMembership } from '../../api/lists/listQueries';
import { usePlaces } from '../../api/places/placeQueries';
import type { List, Place } from '../../api/schema';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PlaceRow } from '../place/components/PlaceRow';
import { ListLoader } from './components/ListLoader';
import { NoPlacesState } from './components/NoPlacesState';
import { PlaceBrowser } from './components/PlaceBrowser';

export function AddPlacesToListScreen({
  route,
}: StaticScreenProps<{ listId: string }>): ReactElement {
  return (
    <ListLoader listId={route.params.listId}>{list => <PlaceChecklist list={list} />}</ListLoader>
  );
}

/** Each tap is saved at once, so leaving the screen loses nothing. */
function PlaceChecklist({ list }: { list: List }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setListMembership = useSetListMembership();
  const { data: places = [] } = usePlaces();

  function renderRow(place: Place): ReactElement {
    const isSelected = list.placeIds.includes(place.id);
    return (
      <PlaceRow
        place={place}
        hasBadge={false}
        selection={{ role: 'checkbox', isSelected }}
        onPress={() => setListMembership(list, place.id, !isSelected)}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('lists.detail.addTo', { name: list.name })} />}
      footer={places.length > 0 && <Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <PlaceBrowser
        places={places}
        searchLabel={t('lists.detail.searchAll')}
        renderRow={renderRow}
        emptyState={<NoPlacesState />}
      />
    </Screen>
  );
}
