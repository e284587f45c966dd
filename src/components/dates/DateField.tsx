import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendarFormatters } from '../../dates/useCalendarFormatters';
import { useStyles, type Theme } from '../../styles/theme';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Sheet } from '../layout/Sheet';
import { Calendar } from './Calendar';

interface Props {
  label: string;
  /** `YYYY-MM-DD`. */
  value: string | null;
  onChange(date: string): void;
  /** Selects the first month shown while `value` is null. Defaults to today. */
  initialDate?: string | null;
  error?: string;
}

/** A field that opens a calendar in a sheet. */
export function DateField({ label, value, onChange, initialDate, error }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatCalendarDate } = useCalendarFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = value
    ? formatCalendarDate(value, isThisYear(parseISO(value)) ? 'weekdayMonthDay' : 'monthDayYear')
    : t('trips.calendar.chooseDate');

  function selectDate(date: string): void {
    setIsSheetOpen(false);
    onChange(date);
  }

  return (
    <View style={styles.container}>
      <Text variant="label" color="textMuted" aria-hidden>
        {label}
      </Text>
      <Touchable
        accessibilityLabel={`${label}, ${text}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.field, Boolean(error) && styles.invalid]}
      >
        <Icon name="calendar-outline" size={18} color="textMuted" />
        <Text color={value ? 'text' : 'textMuted'} style={styles.value}>
          {text}
        </Text>
      </Touchable>
      {error ? <FieldError message={error} /> : null}
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <Calendar
            selection={value ? { startDate: value, endDate: value } : null}
            initialDate={initialDate}
            onDatePress={selectDate}
          />
        </Sheet>
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.sm },
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.control,
      paddingHorizontal: spacing.md,
      borderWidth: 1.5,
      borderRadius: radii.control,
      borderColor: colors.surfaceMuted,
      backgroundColor: colors.surfaceMuted,
    },
    invalid: { borderColor: colors.danger },
    value: { flex: 1 },
  });
