import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateRange } from '../../dates/calendarDates';
import { useCalendarFormatters } from '../../dates/useCalendarFormatters';
import { useStyles, type Theme } from '../../styles/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Two digits still fit the circle at this scale. */
const MAX_FONT_SCALE = 1.6;

interface Props {
  date: string;
  isToday: boolean;
  selection: DateRange | null;
  onPress(): void;
}

export function CalendarDay({ date, isToday, selection, onPress }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const { formatCalendarDate } = useCalendarFormatters();
  const isSelected = selection !== null && date >= selection.startDate && date <= selection.endDate;
  const isStart = date === selection?.startDate;
  const isEnd = date === selection?.endDate;
  const isBound = isStart || isEnd;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={formatCalendarDate(date, 'full')}
      onPress={onPress}
      style={styles.cell}
    >
      {isSelected && (
        <View style={[styles.band, isStart && styles.bandStart, isEnd && styles.bandEnd]} />
      )}
      <View style={[styles.circle, isToday && styles.today, isBound && styles.bound]}>
        <Text
          variant={isBound ? 'rowTitle' : 'body'}
          color={isBound ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatCalendarDate(date, 'day')}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, sizes }: Theme) =>
  StyleSheet.create({
    cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    band: {
      position: 'absolute',
      top: 2,
      bottom: 2,
      left: 0,
      right: 0,
      backgroundColor: colors.accentMuted,
    },
    bandStart: { left: '50%' },
    bandEnd: { right: '50%' },
    circle: {
      width: 40,
      height: 40,
      borderRadius: 20,
      overflow: 'hidden',
      alignItems: 'center',
      justifyContent: 'center',
    },
    today: { borderWidth: 1.5, borderColor: colors.accent },
    bound: { backgroundColor: colors.accent },
  });
