import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekStartByLocale } from 'weekstart';
import {
  addCalendarDays,
  listDates,
  toCalendarDate,
  type DateRange,
} from '../../dates/calendarDates';
import { useCalendarFormatters } from '../../dates/useCalendarFormatters';
import { useToday } from '../../dates/useToday';
import { useFormatters } from '../../i18n/formatters';
import { useStyles, type Theme } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { CalendarDay } from './CalendarDay';

interface Props {
  /** A single date has equal bounds. */
  selection: DateRange | null;
  /** Selects the first month shown while there is no `selection`. Defaults to today. */
  initialDate?: string | null;
  onDatePress(date: string): void;
}

function listWeeks(month: Date, locale: string): string[][] {
  const weekStartsOn = getWeekStartByLocale(locale);
  return eachWeekOfInterval({ start: month, end: endOfMonth(month) }, { weekStartsOn })
    .map(toCalendarDate)
    .map(startDate => listDates({ startDate, endDate: addCalendarDays(startDate, 6) }));
}

export function Calendar({ selection, initialDate, onDatePress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { locale } = useFormatters();
  const { formatCalendarDate } = useCalendarFormatters();
  const today = useToday();
  const [month, setMonth] = useState(() =>
    startOfMonth(parseISO(selection?.startDate ?? initialDate ?? today)),
  );
  const weeks = listWeeks(month, locale);

  return (
    <View>
      <View style={styles.header}>
        <Text variant="rowTitle" aria-live="polite" style={styles.column}>
          {formatCalendarDate(toCalendarDate(month), 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('trips.calendar.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t('trips.calendar.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0]?.map(date => (
          <Text key={date} variant="badge" color="textMuted" isCentered style={styles.column}>
            {formatCalendarDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        {weeks.map(week => (
          <View key={week[0]} style={styles.week}>
            {week.map(date =>
              isSameMonth(parseISO(date), month) ? (
                <CalendarDay
                  key={date}
                  date={date}
                  isToday={date === today}
                  selection={selection}
                  onPress={() => onDatePress(date)}
                />
              ) : (
                <View key={date} style={styles.column} />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    weekdays: { paddingVertical: spacing.sm },
    // Six weeks high in every month, so that the month buttons of a sheet do not move.
    grid: { height: 6 * sizes.touchTarget },
    // Overlaps the screen margin, so that a cell is 44 pt wide on a 320 pt screen.
    week: { flexDirection: 'row', marginHorizontal: -10 },
    column: { flex: 1 },
  });
