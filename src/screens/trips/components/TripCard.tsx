import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trip } from '../../../api/schema';
import { listStops } from '../../../api/trips/tripDays';
import { CoverMosaic } from '../../../components/art/CoverMosaic';
import { Badge } from '../../../components/common/Badge';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { countDaysBetween } from '../../../dates/calendarDates';
import { useCalendarFormatters } from '../../../dates/useCalendarFormatters';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useOfflineStatus } from '../../../offline/documents/useOfflineStatus';
import { joinDetails } from '../../../places/describePlace';
import { useStyles, type Theme } from '../../../styles/theme';
import { useTripCover } from '../hooks/useTripCover';
import { OfflineBadge } from './OfflineBadge';

/** A large card until the trip has ended, and a compact row afterwards. */
export function TripCard({ trip, today }: { trip: Trip; today: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { formatDateRange } = useCalendarFormatters();
  const offlineStatus = useOfflineStatus(trip);
  const coverTiles = useTripCover(trip);

  const summary = joinDetails(
    formatDateRange(trip),
    t('trips.stopCount', { count: listStops(trip).length }),
  );
  const origin = trip.importedFrom === 'assistant' ? t('trips.list.fromAssistant') : null;
  const offlineLabel = offlineStatus === 'verifying' ? null : t(`trips.offline.${offlineStatus}`);
  const pressProps = {
    accessibilityLabel: joinDetails(trip.title, summary, offlineLabel, origin),
    onPress: () => navigation.navigate('TripDetail', { tripId: trip.id }),
  };
  const originBadge = origin && <Badge label={origin} tone="accent" icon="sparkles" />;

  if (trip.endDate < today) {
    return (
      <Row
        {...pressProps}
        title={trip.title}
        subtitle={summary}
        leading={<CoverMosaic tiles={coverTiles.slice(0, 1)} style={styles.smallCover} />}
        hasChevron
      >
        {originBadge}
      </Row>
    );
  }

  const daysUntilStart = countDaysBetween(today, trip.startDate);
  return (
    <Touchable {...pressProps} style={styles.card}>
      <CoverMosaic tiles={coverTiles} style={styles.cover} />
      <View style={styles.countdown}>
        <Text variant="badge">
          {daysUntilStart > 0
            ? t('trips.list.startsIn', { count: daysUntilStart })
            : t('trips.list.currentDay', {
                dayNumber: 1 - daysUntilStart,
                dayCount: trip.days.length,
              })}
        </Text>
      </View>
      <View>
        <Text variant="section" numberOfLines={2}>
          {trip.title}
        </Text>
        <Text color="textMuted">{summary}</Text>
      </View>
      <View style={styles.badges}>
        <OfflineBadge status={offlineStatus} />
        {originBadge}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.sm, marginBottom: spacing.sm },
    cover: { height: 168 },
    smallCover: { width: 60, height: 60, borderRadius: radii.control },
    countdown: {
      position: 'absolute',
      top: spacing.md,
      left: spacing.md,
      paddingHorizontal: 10,
      paddingVertical: 5,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    badges: { minHeight: 24, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  });
