import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FlightSchedule } from '../../../api/schema';
import { FormTextField } from '../../../components/common/FormTextField';
import { Notice } from '../../../components/common/Notice';
import { DateField } from '../../../components/dates/DateField';
import { TimeField } from '../../../components/dates/TimeField';
import {
  formatFlightDuration,
  getTimeZoneCity,
  isArrivalTooEarly,
  parseAirportCode,
  type FlightFormValues,
} from '../flights';
import { FieldPair } from './FieldPair';

const ENDPOINT_NAMES = ['depart', 'arrive'] as const;

interface Props {
  form: UseFormReturn<FlightFormValues>;
  schedule: FlightSchedule;
  /** False while the server has not looked the airports up. */
  isResolved: boolean;
}

export function FlightScheduleFields({ form, schedule, isResolved }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;

  /** Sets the arrival date to `date` if it equals the current departure date. */
  function moveSameDayArrival(date: string): void {
    if (getValues('arrive.date') === getValues('depart.date'))
      setValue('arrive.date', date, { shouldValidate: true });
  }

  function describeTimeZone({
    airportCode,
    timeZone,
  }: FlightSchedule['depart']): string | undefined {
    if (timeZone) return t('trips.flight.timeZone', { name: getTimeZoneCity(timeZone) });
    return airportCode && isResolved
      ? t('trips.flight.unknownTimeZone', { airportCode })
      : undefined;
  }

  return (
    <>
      <FieldPair>
        {ENDPOINT_NAMES.map(endpointName => (
          <FormTextField
            key={endpointName}
            control={control}
            name={`${endpointName}.airportCode`}
            rules={{
              validate: text => parseAirportCode(text) !== null || t('trips.flight.airportInvalid'),
            }}
            label={t(`trips.flight.${endpointName}.airport`)}
            placeholder={t('trips.flight.airportPlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        ))}
      </FieldPair>
      <FieldPair>
        {ENDPOINT_NAMES.map(endpointName => (
          <Controller
            key={endpointName}
            control={control}
            name={`${endpointName}.date`}
            rules={{ required: t('trips.bookings.dateRequired') }}
            render={({ field, fieldState }) => (
              <DateField
                label={t(`trips.flight.${endpointName}.date`)}
                value={field.value}
                error={fieldState.error?.message}
                onChange={date => {
                  if (endpointName === 'depart') moveSameDayArrival(date);
                  field.onChange(date);
                }}
              />
            )}
          />
        ))}
      </FieldPair>
      <FieldPair>
        {ENDPOINT_NAMES.map(endpointName => (
          <TimeField
            key={endpointName}
            control={control}
            name={`${endpointName}.time`}
            label={t(`trips.flight.${endpointName}.time`)}
            hint={describeTimeZone(schedule[endpointName])}
          />
        ))}
      </FieldPair>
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
