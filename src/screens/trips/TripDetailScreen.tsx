import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trip } from '../../api/schema';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Text } from '../../components/common/Text';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { clampDate } from '../../dates/calendarDates';
import { useCalendarFormatters } from '../../dates/useCalendarFormatters';
import { useToday } from '../../dates/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useOfflineStatus } from '../../offline/documents/useOfflineStatus';
import { spacing } from '../../styles/tokens';
import { BookingsView } from './components/BookingsView';
import { DaysView } from './components/DaysView';
import { ItemMenu } from './components/ItemMenu';
import { OfflineBadge } from './components/OfflineBadge';
import { TripLoader } from './components/TripLoader';

const SEGMENTS = ['days', 'bookings'] as const;
type Segment = (typeof SEGMENTS)[number];

export function TripDetailScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  return <TripLoader tripId={route.params.tripId}>{trip => <TripDetail trip={trip} />}</TripLoader>;
}

function TripDetail({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [segment, setSegment] = useState<Segment>('days');
  const [chosenDate, setChosenDate] = useState<string>();
  const defaultDate = today > trip.endDate ? trip.startDate : today;
  const selectedDate = clampDate(chosenDate ?? defaultDate, trip);

  return (
    <Screen isScrollable={false} header={<TripHeader trip={trip} />}>
      <View style={styles.segments}>
        <SegmentedControl<Segment>
          segments={SEGMENTS.map(value => ({ value, label: t(`trips.detail.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'days' ? (
        <DaysView trip={trip} selectedDate={selectedDate} onSelectDate={setChosenDate} />
      ) : (
        <BookingsView trip={trip} />
      )}
    </Screen>
  );
}

function TripHeader({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateRange } = useCalendarFormatters();
  const offlineStatus = useOfflineStatus(trip);
  const { id: tripId, title } = trip;

  const menu = (
    <ItemMenu
      name={title}
      actions={[
        {
          label: t('trips.editor.editTitle'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('TripEditor', { tripId }),
        },
      ]}
      deletion={{
        label: t('trips.detail.delete'),
        warning: t('trips.detail.deleteMessage'),
        successMessage: t('trips.detail.deleted'),
        write: { type: 'deleteTrip', tripId, name: title },
      }}
    />
  );

  return (
    <>
      <Header title={title} action={menu} />
      <View style={styles.summary}>
        <Text variant="secondary" color="textMuted">
          {formatDateRange(trip)}
        </Text>
        <OfflineBadge status={offlineStatus} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 24,
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
