import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trip } from '../../api/schema';
import { listStopsOn } from '../../api/trips/tripDays';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useCalendarFormatters } from '../../dates/useCalendarFormatters';
import { fitRegion } from '../../geo/regions';
import { useIsOnline } from '../../offline/connectivity';
import { useServices } from '../../services/ServicesContext';
import { radii, spacing } from '../../styles/tokens';
import { OfflineDayMap } from './components/OfflineDayMap';
import { StopCard } from './components/StopCard';
import { TripLoader } from './components/TripLoader';
import { createStopMarker, listLocatedStops } from './stops';

export function DayMapScreen({
  route,
}: StaticScreenProps<{ tripId: string; date: string }>): ReactElement {
  const { tripId, date } = route.params;
  return <TripLoader tripId={tripId}>{trip => <FullDayMap trip={trip} date={date} />}</TripLoader>;
}

function FullDayMap({ trip, date }: { trip: Trip; date: string }): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { formatCalendarDate } = useCalendarFormatters();
  const isOnline = useIsOnline();
  const [selectedStopId, setSelectedStopId] = useState<string>();
  const stops = listLocatedStops(listStopsOn(trip, date));
  const selectedStop = stops.find(({ id }) => id === selectedStopId) ?? stops[0];
  const header = <Header title={formatCalendarDate(date, 'weekdayMonthDay')} />;

  if (!selectedStop) {
    return (
      <Screen header={header}>
        <EmptyState art="map" message={t('trips.day.emptyMapMessage')} />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={<StopCard tripId={trip.id} stop={selectedStop} number={selectedStop.number} />}
    >
      <View style={styles.frame}>
        {isOnline ? (
          <MapView
            isInteractive
            initialRegion={fitRegion(stops)}
            markers={stops.map(createStopMarker)}
            route={stops}
            onMarkerPress={setSelectedStopId}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <OfflineDayMap
            stops={stops}
            onStopPress={setSelectedStopId}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
