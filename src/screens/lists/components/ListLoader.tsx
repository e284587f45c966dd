import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { List, Place } from '../../../api/schema';
import { MissingRecordScreen } from '../../../components/layout/MissingRecordScreen';
import { selectPlaces } from '../../../places/filterPlaces';
import { useListsAndPlaces } from '../hooks/useListsAndPlaces';

interface Props {
  listId: string;
  /** `places` are in the list's order. */
  children(list: List, places: Place[]): ReactElement;
}

/** Renders a screen of one list, or the reason why the list is not there. */
export function ListLoader({ listId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { data, ...query } = useListsAndPlaces();
  const list = data && (data.lists.find(({ id }) => id === listId) ?? null);
  const places = useMemo(
    () => (data && list ? selectPlaces(data.places, list.placeIds) : []),
    [data, list],
  );
  if (list) return children(list, places);
  return (
    <MissingRecordScreen
      query={{ ...query, data: list }}
      deletedMessage={t('lists.detail.missing')}
    />
  );
}
