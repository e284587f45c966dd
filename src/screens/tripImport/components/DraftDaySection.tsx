import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftDay, StopFields } from '../../../api/schema';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Section } from '../../../components/common/Section';
import { addCalendarDays } from '../../../dates/calendarDates';
import { useCalendarFormatters } from '../../../dates/useCalendarFormatters';
import { joinDetails } from '../../../places/describePlace';
import { StopNumber } from '../../trips/components/StopNumber';

interface Props {
  day: DraftDay;
  /** Empty until the user has chosen it. */
  startDate: string;
}

export function DraftDaySection({ day, startDate }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useCalendarFormatters();
  const date =
    startDate && formatCalendarDate(addCalendarDays(startDate, day.dayOffset), 'weekdayMonthDay');

  return (
    <Section
      title={joinDetails(t('tripImport.preview.day', { dayNumber: day.dayOffset + 1 }), date)}
    >
      <Card>
        {day.stops.length === 0 && (
          <Row title={t('tripImport.preview.freeDay')} titleColor="textMuted" />
        )}
        {day.stops.map((stop, index) => (
          <DraftStopRow key={index} stop={stop} number={index + 1} />
        ))}
      </Card>
    </Section>
  );
}

function DraftStopRow({ stop, number }: { stop: StopFields; number: number }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useCalendarFormatters();
  const isExact = stop.lat !== null && !stop.isApproximate;
  const badge = stop.isApproximate ? (
    <Badge tone="warning" label={t('tripImport.preview.approximate')} />
  ) : (
    <Badge tone="neutral" label={t('tripImport.preview.unlocated')} />
  );

  return (
    <Row
      title={stop.name}
      subtitle={joinDetails(stop.time && formatTime(stop.time), stop.note || stop.address)}
      leading={<StopNumber number={number} />}
      trailing={isExact && <Icon name="location" size={18} color="success" />}
    >
      {!isExact && badge}
    </Row>
  );
}
