import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FlightSchedule } from '../../../api/schema';
import { FormField } from '../../../components/common/FormField';
import { Notice } from '../../../components/common/Notice';
import { DateField } from '../../../components/dates/DateField';
import { TimeField } from '../../../components/dates/TimeField';
import {
  FLIGHT_ENDS,
  formatFlightDuration,
  getTimeZoneCity,
  isArrivalTooEarly,
  parseAirportCode,
  type FlightFormValues,
} from '../flights';
import { FieldPair } from './FieldPair';

interface Props {
  form: UseFormReturn<FlightFormValues>;
  schedule: FlightSchedule;
  /** False while the server has not looked the airports up. */
  isResolved: boolean;
}

export function FlightScheduleFields({ form, schedule, isResolved }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;

  function describeTimeZone({
    airportCode,
    timeZone,
  }: FlightSchedule['depart']): string | undefined {
    if (timeZone) return t('trips.flight.timeZone', { name: getTimeZoneCity(timeZone) });
    return airportCode && isResolved ? t('trips.flight.unknownTimeZone') : undefined;
  }

  /** An arrival on the date of the departure follows it to `date`. */
  function moveSameDayArrival(date: string): void {
    if (getValues('arrive.date') === getValues('depart.date'))
      setValue('arrive.date', date, { shouldValidate: true });
  }

  return (
    <>
      <FieldPair>
        {FLIGHT_ENDS.map(end => (
          <FormField
            key={end}
            control={control}
            name={`${end}.airportCode`}
            rules={{
              validate: text => parseAirportCode(text) !== null || t('trips.flight.airportInvalid'),
            }}
            label={t(`trips.flight.${end}.airport`)}
            placeholder={t('trips.flight.airportPlaceholder')}
            hint={describeTimeZone(schedule[end])}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        ))}
      </FieldPair>
      {FLIGHT_ENDS.map(end => (
        <FieldPair key={end}>
          <Controller
            control={control}
            name={`${end}.date`}
            rules={{ required: t('trips.bookings.dateRequired') }}
            render={({ field, fieldState }) => (
              <DateField
                label={t(`trips.flight.${end}.date`)}
                value={field.value}
                error={fieldState.error?.message}
                onChange={date => {
                  if (end === 'depart') moveSameDayArrival(date);
                  field.onChange(date);
                }}
              />
            )}
          />
          <TimeField control={control} name={`${end}.time`} label={t(`trips.flight.${end}.time`)} />
        </FieldPair>
      ))}
      <ScheduleNotice schedule={schedule} />
    </>
  );
}

function ScheduleNotice({ schedule }: { schedule: FlightSchedule }): ReactElement {
  const { t } = useTranslation();
  if (isArrivalTooEarly(schedule))
    return <Notice tone="danger" message={t('trips.flight.arrivesTooEarly')} />;
  if (!schedule.durationMinutes) return <Notice message={t('trips.flight.localTimesHint')} />;
  const duration = formatFlightDuration(schedule.durationMinutes);
  return (
    <Notice
      tone="success"
      icon="time-outline"
      message={t('trips.flight.flightTime', { duration })}
    />
  );
}
