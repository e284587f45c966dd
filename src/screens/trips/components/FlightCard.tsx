import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { FlightFields } from '../../../api/schema';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useCalendarFormatters } from '../../../dates/useCalendarFormatters';
import { useStyles, useTheme, type Theme } from '../../../styles/theme';
import { formatFlightDuration, formatFlightName } from '../flights';

const MISSING_VALUE = '–';

interface Props {
  flight: FlightFields & { durationMinutes?: number | null };
  onPress?(): void;
}

interface EndpointText {
  airport: string;
  time: string;
  date: string;
}

export function FlightCard({ flight, onPress }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const { formatCalendarDate, formatTime } = useCalendarFormatters();
  const formatEndpoint = ({ airportCode, time, date }: FlightFields['depart']): EndpointText => ({
    airport: airportCode ?? MISSING_VALUE,
    time: time ? formatTime(time) : MISSING_VALUE,
    date: date ? formatCalendarDate(date, 'weekdayMonthDay') : MISSING_VALUE,
  });
  const name = formatFlightName(flight);
  const departure = formatEndpoint(flight.depart);
  const arrival = formatEndpoint(flight.arrive);

  const card = (
    <View style={styles.card}>
      <View style={styles.row}>
        <Text variant="chip" color="onNavy" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        {flight.durationMinutes ? (
          <Text variant="secondary" color="onNavyMuted">
            {formatFlightDuration(flight.durationMinutes)}
          </Text>
        ) : null}
      </View>
      <View style={styles.row}>
        <View style={styles.departure}>
          <Endpoint {...departure} />
        </View>
        <View aria-hidden style={[styles.row, styles.route]}>
          <DottedLine />
          <Icon name="airplane" size={22} color="accent" />
          <DottedLine />
        </View>
        <View style={styles.arrival}>
          <Endpoint {...arrival} />
        </View>
      </View>
      {flight.note ? (
        <Text variant="secondary" color="onNavyMuted" numberOfLines={3}>
          {flight.note}
        </Text>
      ) : null}
    </View>
  );
  if (!onPress) return card;
  const label = [name, ...Object.values(departure), ...Object.values(arrival)].join(', ');
  return (
    <Touchable accessibilityLabel={label} onPress={onPress}>
      {card}
    </Touchable>
  );
}

function Endpoint({ airport, time, date }: EndpointText): ReactElement {
  return (
    <>
      <Text variant="title" color="onNavy" maxFontSizeMultiplier={1.3}>
        {airport}
      </Text>
      <Text variant="rowTitle" color="onNavy">
        {time}
      </Text>
      <Text variant="secondary" color="onNavyMuted">
        {date}
      </Text>
    </>
  );
}

/** iOS does not draw a dotted border on one side of a view. */
function DottedLine(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.route}>
      <Svg width="100%" height={2}>
        <Line
          x1={1}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.onNavyMuted}
          strokeOpacity={0.6}
          strokeWidth={1.5}
          strokeDasharray="1.5 3"
        />
      </Svg>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { padding: 18, gap: spacing.md, borderRadius: radii.card, backgroundColor: colors.navy },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    name: { flex: 1, fontWeight: '700' },
    departure: { flexShrink: 1 },
    route: { flex: 1, overflow: 'hidden' },
    arrival: { flexShrink: 1, alignItems: 'flex-end' },
  });
