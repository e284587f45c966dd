import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../api/schema';
import { useTrips } from '../../../api/trips/tripQueries';
import { EmptyState } from '../../../components/common/EmptyState';
import { LoadingState } from '../../../components/common/LoadingState';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface Props {
  tripId: string;
  /** Renders the screen. Returns undefined when the trip lacks the item that the screen shows. */
  children(trip: Trip): ReactElement | undefined;
}

/** Gives every screen of a trip its loading, error and deleted states. */
export function TripLoader({ tripId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const query = useTrips();
  const trip = query.data?.find(({ id }) => id === tripId);
  const content = trip && children(trip);
  if (content) return content;

  return (
    <Screen header={<Header />}>
      {!query.data && <LoadingState query={query} />}
      {query.data && isFocused && (
        <EmptyState
          art="luggage"
          title={t('trips.missing.title')}
          message={t('trips.missing.message')}
          action={{ label: t('trips.missing.action'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
