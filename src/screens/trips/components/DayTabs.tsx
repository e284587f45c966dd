import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TabList } from '../../../components/common/TabList';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useCalendarFormatters } from '../../../dates/useCalendarFormatters';
import { useToday } from '../../../dates/useToday';
import { useStyles, type Theme } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';

const MIN_TAB_WIDTH = 54;
const MAX_TAB_WIDTH = 72;

interface Props {
  dates: string[];
  selectedDate: string;
  onSelect(date: string): void;
}

/** Spans the screen's width, and scrolls to keep the selected day in view. */
export function DayTabs({ dates, selectedDate, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatCalendarDate } = useCalendarFormatters();
  const { fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const today = useToday();
  const scrollViewRef = useRef<ScrollView>(null);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const tabWidth = Math.max(
    MIN_TAB_WIDTH * fontScale,
    Math.min(visibleWidth / dates.length, MAX_TAB_WIDTH),
  );
  const scrollOffset = Math.max(
    (dates.indexOf(selectedDate) + 0.5) * tabWidth - visibleWidth / 2,
    0,
  );

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [isMotionReduced, scrollOffset]);

  return (
    <View onLayout={event => setVisibleWidth(event.nativeEvent.layout.width - 2 * spacing.lg)}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <TabList style={styles.tabs}>
          {dates.map((date, index) => {
            const isSelected = date === selectedDate;
            const weekdayColor = date === today ? 'accentText' : 'textMuted';
            return (
              <Touchable
                key={date}
                role="tab"
                aria-selected={isSelected}
                accessibilityLabel={t('trips.day.tabLabel', {
                  dayNumber: index + 1,
                  date: formatCalendarDate(date, 'weekdayMonthDay'),
                })}
                onPress={() => onSelect(date)}
                style={[styles.tab, { width: tabWidth }, isSelected && styles.selected]}
              >
                <Text
                  variant="secondary"
                  color={isSelected ? 'border' : weekdayColor}
                  numberOfLines={1}
                >
                  {date === today ? t('trips.day.today') : formatCalendarDate(date, 'weekday')}
                </Text>
                <Text variant="rowTitle" color={isSelected ? 'background' : 'text'}>
                  {formatCalendarDate(date, 'day')}
                </Text>
              </Touchable>
            );
          })}
        </TabList>
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    tabs: { flexDirection: 'row', paddingHorizontal: spacing.lg },
    tab: { alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.control },
    selected: { backgroundColor: colors.text },
  });
