import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Trip } from '../../../api/schema';
import { addCalendarDays } from '../../../dates/calendarDates';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../styles/tokens';
import { DayPage } from './DayPage';
import { DayTabs } from './DayTabs';

/** Every mounted page holds a native map, so only the neighbors of the current one are mounted. */
const MOUNTED_PAGE_DISTANCE = 1;

interface Props {
  trip: Trip;
  selectedDate: string;
  onSelectDate(date: string): void;
}

export function DaysView({ trip, selectedDate, onSelectDate }: Props): ReactElement {
  const { Pager } = useServices();
  const dates = trip.days.map(day => day.date);
  const pageIndex = dates.indexOf(selectedDate);
  return (
    <>
      <DayTabs dates={dates} selectedDate={selectedDate} onSelect={onSelectDate} />
      <Pager
        // The native pager loses its position when pages are added or removed.
        key={`${trip.startDate}/${trip.endDate}`}
        pageIndex={pageIndex}
        onPageChange={index => onSelectDate(addCalendarDays(trip.startDate, index))}
        style={styles.pager}
      >
        {trip.days.map((day, index) => (
          <View key={day.date} collapsable={false} style={styles.page}>
            {Math.abs(index - pageIndex) <= MOUNTED_PAGE_DISTANCE && (
              <DayPage tripId={trip.id} day={day} />
            )}
          </View>
        ))}
      </Pager>
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, marginTop: spacing.md },
  page: { width: '100%', height: '100%' },
});
