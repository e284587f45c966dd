import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TripDraft } from '../../../api/schema';
import { Art } from '../../../components/art/Art';
import { Badge } from '../../../components/common/Badge';
import { Row } from '../../../components/common/Row';
import { addCalendarDays } from '../../../dates/calendarDates';
import { useCalendarFormatters } from '../../../dates/useCalendarFormatters';
import { joinDetails } from '../../../places/describePlace';
import { radii } from '../../../styles/tokens';

interface Props {
  draft: TripDraft;
  /** Empty until the user has chosen it. */
  startDate: string;
}

export function DraftSummary({ draft, startDate }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useCalendarFormatters();
  const stops = draft.days.flatMap(day => day.stops);
  const locatedCount = stops.filter(stop => stop.lat !== null).length;
  const lastDayOffset = Math.max(...draft.days.map(day => day.dayOffset));
  const dates =
    startDate && formatDateRange({ startDate, endDate: addCalendarDays(startDate, lastDayOffset) });

  return (
    <Row
      title={joinDetails(
        t('tripImport.preview.dayCount', { count: lastDayOffset + 1 }),
        t('tripImport.preview.stopCount', { count: stops.length }),
      )}
      subtitle={joinDetails(draft.destination, dates)}
      leading={<Art name="luggage" style={styles.art} />}
    >
      {locatedCount > 0 && (
        <Badge
          tone="success"
          icon="location"
          label={t('tripImport.preview.locatedCount', { count: locatedCount })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ art: { width: 72, height: 72, borderRadius: radii.control } });
