import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HotelFields } from '../../../api/schema';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useCalendarFormatters } from '../../../dates/useCalendarFormatters';
import { joinDetails } from '../../../places/describePlace';
import { spacing } from '../../../styles/tokens';

interface Props {
  hotel: HotelFields;
  actions?: ReactNode;
  onPress?(): void;
}

export function HotelCard({ hotel, actions, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row
        title={hotel.hotelName}
        accessibilityLabel={joinDetails(hotel.hotelName, hotel.address)}
        leading={<IconTile icon="bed-outline" tone="neutral" />}
        actions={actions}
        onPress={onPress}
        style={styles.header}
      >
        {/* A `subtitle` would be truncated. */}
        {hotel.address ? (
          <Text variant="secondary" color="textMuted">
            {hotel.address}
          </Text>
        ) : null}
      </Row>
      <View style={styles.columns}>
        <LabeledDateTime label={t('trips.hotel.checkIn.title')} {...hotel.checkIn} />
        <LabeledDateTime label={t('trips.hotel.checkOut.title')} {...hotel.checkOut} />
      </View>
      {hotel.note ? (
        <Text variant="secondary" color="textMuted" selectable>
          {hotel.note}
        </Text>
      ) : null}
    </Card>
  );
}

function LabeledDateTime({
  label,
  date,
  time,
}: HotelFields['checkIn'] & { label: string }): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate, formatTime } = useCalendarFormatters();
  const parts = [date && formatCalendarDate(date, 'monthDay'), time && formatTime(time)];
  return (
    <View accessible style={styles.column}>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <Text style={styles.value}>
        {parts.filter(Boolean).join(', ') || t('trips.hotel.notSet')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: 14, gap: spacing.xs },
  header: { gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  value: { fontWeight: '700' },
});
