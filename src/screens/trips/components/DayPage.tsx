import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TripDay } from '../../../api/schema';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { spacing } from '../../../styles/tokens';
import { DayMap } from './DayMap';
import { ReorderableStops } from './ReorderableStops';
import { StopCard } from './StopCard';
import { TripScrollView } from './TripScrollView';

export function DayPage({ tripId, day }: { tripId: string; day: TripDay }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const [isReordering, setIsReordering] = useState(false);
  const addAction = {
    label: t('trips.day.addStops'),
    onPress: () => navigation.navigate('AddStops', { tripId, date: day.date }),
  };

  if (day.stops.length === 0) {
    return (
      <TripScrollView>
        <EmptyState art="compass" message={t('trips.day.emptyMessage')} action={addAction} />
      </TripScrollView>
    );
  }

  return (
    <>
      <TripScrollView>
        <DayMap tripId={tripId} day={day} />
        {isReordering ? (
          <ReorderableStops tripId={tripId} day={day} />
        ) : (
          day.stops.map((stop, index) => (
            <StopCard
              key={stop.id}
              tripId={tripId}
              stop={stop}
              number={index + 1}
              previousStop={day.stops[index - 1]}
            />
          ))
        )}
      </TripScrollView>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        {isReordering ? (
          <Button
            label={t('common.done')}
            onPress={() => setIsReordering(false)}
            style={styles.primaryButton}
          />
        ) : (
          <Button {...addAction} icon="add" style={styles.primaryButton} />
        )}
        {!isReordering && day.stops.length > 1 && (
          <Button
            variant="secondary"
            label={t('trips.day.reorder')}
            onPress={() => setIsReordering(true)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  primaryButton: { flex: 1 },
});
