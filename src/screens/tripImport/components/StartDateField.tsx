import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItineraryPreview } from '../../../api/schema';
import { Chip } from '../../../components/common/Chip';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { Notice } from '../../../components/common/Notice';
import { DateField } from '../../../components/dates/DateField';
import { useCalendarFormatters } from '../../../dates/useCalendarFormatters';

interface Props {
  preview: ItineraryPreview;
  value: string | null;
  onChange(date: string): void;
}

/** The trip's first day, with the reason when the answer leaves it in doubt. */
export function StartDateField({ preview, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useCalendarFormatters();
  const { dateStatus, startDate, suggestedStartDates, draft } = preview;
  const isChanged = value !== startDate;
  const hasBookings = draft.flights.length + draft.hotels.length > 0;

  return (
    <>
      <DateField
        label={t('tripImport.preview.startDateLabel')}
        value={value}
        initialDate={suggestedStartDates[0]}
        onChange={onChange}
      />
      {!isChanged && dateStatus !== 'stated' && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          message={t(`tripImport.dateNotices.${dateStatus}`)}
        />
      )}
      {isChanged && hasBookings && (
        <Notice message={t('tripImport.dateNotices.bookingsUnchanged')} />
      )}
      {suggestedStartDates.length > 0 && (
        <ChipGroup>
          {suggestedStartDates.map(date => (
            <Chip
              key={date}
              label={formatCalendarDate(date, 'weekdayMonthDay')}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
