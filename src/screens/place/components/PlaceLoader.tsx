import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlace } from '../../../api/places/placeQueries';
import type { Place } from '../../../api/schema';
import { MissingRecordScreen } from '../../../components/layout/MissingRecordScreen';

interface Props {
  placeId: string;
  children(place: Place): ReactElement;
}

/** Renders a screen of one place, or the reason why the place is not there. */
export function PlaceLoader({ placeId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const placeQuery = usePlace(placeId);
  return placeQuery.data ? (
    children(placeQuery.data)
  ) : (
    <MissingRecordScreen query={placeQuery} deletedMessage={t('place.missing')} />
  );
}
