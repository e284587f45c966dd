import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../api/schema';
import { useTrips } from '../../../api/trips/tripQueries';
import { MissingRecordScreen } from '../../../components/layout/MissingRecordScreen';

interface Props {
  tripId: string;
  /** Renders the screen. Returns undefined when the trip lacks the item that the screen shows. */
  children(trip: Trip): ReactElement | undefined;
}

/** Gives every screen of a trip its loading, error and deleted states. */
export function TripLoader({ tripId, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const query = useTrips();
  const trip = query.data?.find(({ id }) => id === tripId);
  const content = trip && children(trip);
  if (content) return content;

  // After a deletion on this device, the screen stays mounted during its exit transition.
  if (!isFocused) return null;
  return <MissingRecordScreen query={query} deletedMessage={t('trips.missing')} />;
}
