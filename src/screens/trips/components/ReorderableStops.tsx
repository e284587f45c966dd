import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TripDay, TripStop } from '../../../api/schema';
import { createDayOrder } from '../../../api/trips/tripDays';
import { useEnqueueWrite } from '../../../api/writeHooks';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { spacing } from '../../../styles/tokens';
import { moveStop, sortStopsByTime } from '../stops';
import { StopCard } from './StopCard';

export function ReorderableStops({
  tripId,
  day: { date, stops },
}: {
  tripId: string;
  day: TripDay;
}): ReactElement {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();
  const stopsByTime = sortStopsByTime(stops);
  const isSortedByTime = stops.every((stop, index) => stop === stopsByTime[index]);

  function saveOrder(orderedStops: TripStop[]): void {
    enqueueWrite({ type: 'orderStops', tripId, dayOrders: [createDayOrder(date, orderedStops)] });
  }

  return (
    <>
      {stops.map((stop, index) => (
        <StopCard
          key={stop.id}
          tripId={tripId}
          stop={stop}
          number={index + 1}
          previousStop={stops[index - 1]}
          actions={
            <View style={styles.buttons}>
              <IconButton
                icon="arrow-up"
                accessibilityLabel={t('trips.day.moveUp', { name: stop.name })}
                isDisabled={index === 0}
                onPress={() => saveOrder(moveStop(stops, stop, index - 1))}
              />
              <IconButton
                icon="arrow-down"
                accessibilityLabel={t('trips.day.moveDown', { name: stop.name })}
                isDisabled={index === stops.length - 1}
                onPress={() => saveOrder(moveStop(stops, stop, index + 1))}
              />
            </View>
          }
        />
      ))}
      {!isSortedByTime && (
        <Button
          variant="text"
          icon="time-outline"
          label={t('trips.day.sortByTime')}
          onPress={() => saveOrder(stopsByTime)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: spacing.xs } });
