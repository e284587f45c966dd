import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { Calendar } from '../../../components/dates/Calendar';
import { countDates, type DateRange } from '../../../dates/calendarDates';
import { useCalendarFormatters } from '../../../dates/useCalendarFormatters';

interface Props {
  value: DateRange | null;
  onChange(range: DateRange): void;
  error?: string;
}

/** The first tap selects one day, and the second extends the range to another. */
export function DateRangePicker({ value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useCalendarFormatters();
  const [isAwaitingEnd, setIsAwaitingEnd] = useState(false);

  function selectDate(date: string): void {
    Keyboard.dismiss();
    const isEnd = value !== null && isAwaitingEnd && date >= value.startDate;
    onChange({ startDate: isEnd ? value.startDate : date, endDate: date });
    setIsAwaitingEnd(!isEnd);
  }

  function describeSelection(): string {
    if (!value) return t('trips.editor.pickStart');
    const detail = isAwaitingEnd
      ? t('trips.editor.pickEnd')
      : t('trips.dayCount', { count: countDates(value) });
    return `${formatDateRange(value)} · ${detail}`;
  }

  return (
    <Section title={t('trips.editor.dates')}>
      {error ? (
        <Notice tone="danger" message={error} />
      ) : (
        <Notice
          icon="calendar-outline"
          tone={value ? 'accent' : 'neutral'}
          message={describeSelection()}
        />
      )}
      <Calendar selection={value} onDatePress={selectDate} />
    </Section>
  );
}
