import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { List, Place } from '../../../api/schema';
import { MissingRecordScreen } from '../../../components/layout/MissingRecordScreen';
import { useListPlaces } from '../hooks/useListPlaces';

interface Props {
  listId: string;
  children(list: List, places: Place[]): ReactElement;
}

/** Renders a screen of one list, or the reason why the list is not there. */
export function ListLoader({ listId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useListPlaces(listId);
  if (query.data) return children(query.data.list, query.data.places);
  return <MissingRecordScreen query={query} deletedMessage={t('lists.detail.missing')} />;
}
