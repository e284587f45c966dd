import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { Trip } from '../../api/schema';
import { rescheduleStops } from '../../api/trips/tripDays';
import { TRIP_LIMITS } from '../../api/trips/tripLimits';
import { FormTextField } from '../../components/common/FormTextField';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { showToast } from '../../components/layout/Toast';
import { countDates, type DateRange } from '../../dates/calendarDates';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DateRangePicker } from './components/DateRangePicker';
import { EditorScreen } from './components/EditorScreen';
import { TripLoader } from './components/TripLoader';
import { createTextRules, findLimitError } from './formRules';
import { useEditor } from './hooks/useEditor';

interface FormValues {
  title: string;
  destination: string;
  dates: DateRange | null;
}

export function TripEditorScreen({
  route,
}: StaticScreenProps<{ tripId: string } | undefined>): ReactElement {
  if (!route.params) return <TripForm />;
  return <TripLoader tripId={route.params.tripId}>{trip => <TripForm trip={trip} />}</TripLoader>;
}

function TripForm({ trip }: { trip?: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editor = useEditor();
  const [isConfirmingShortening, setIsConfirmingShortening] = useState(false);
  const { control, handleSubmit, formState } = useForm<FormValues>({
    defaultValues: {
      title: trip?.title ?? '',
      destination: trip?.destination ?? '',
      dates: trip ? { startDate: trip.startDate, endDate: trip.endDate } : null,
    },
  });
  const { field: datesField, fieldState: datesState } = useController({
    control,
    name: 'dates',
    rules: { validate: validateDates },
  });
  const reschedule = trip && datesField.value && rescheduleStops(trip, datesField.value);
  const displacedStopCount = reschedule?.displacedStopCount ?? 0;

  function validateDates(dates: DateRange | null): string | undefined {
    if (!dates) return t('trips.editor.datesRequired');
    const limit = TRIP_LIMITS.stopsPerDay;
    if (trip && rescheduleStops(trip, dates).dayOrders.some(day => day.stopIds.length > limit)) {
      return t('trips.editor.shortenOverflow', { limit });
    }
    return findLimitError('daysPerTrip', countDates(dates));
  }

  function saveTrip({ title, destination, dates }: FormValues): void {
    if (!dates) return;
    const fields = { title: title.trim(), destination: destination.trim() || null, ...dates };
    if (trip) {
      const { dayOrders, isShifted } = rescheduleStops(trip, dates);
      editor.saveAndClose([{ type: 'updateTrip', tripId: trip.id, fields, dayOrders }]);
      if (isShifted) showToast({ message: t('trips.editor.shiftNotice') });
    } else {
      const newId = createUuid();
      editor.saveAndClose([{ type: 'createTrip', newId, fields }], () =>
        navigation.replace('TripDetail', { tripId: newId }),
      );
    }
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(trip ? 'trips.editor.editTitle' : 'trips.list.newTrip')}
      hasChanges={formState.isDirty}
      saveLabel={trip ? undefined : t('trips.editor.create')}
      onSave={handleSubmit(
        displacedStopCount > 0 ? () => setIsConfirmingShortening(true) : saveTrip,
      )}
    >
      <FormTextField
        control={control}
        name="title"
        rules={createTextRules(TRIP_LIMITS.titleLength, t('trips.editor.nameRequired'))}
        label={t('trips.editor.name')}
        placeholder={t('trips.editor.namePlaceholder')}
      />
      <FormTextField
        control={control}
        name="destination"
        rules={createTextRules(TRIP_LIMITS.titleLength)}
        label={t('trips.editor.destination')}
        placeholder={t('trips.editor.destinationPlaceholder')}
        autoCapitalize="words"
      />
      <DateRangePicker
        value={datesField.value}
        onChange={datesField.onChange}
        error={datesState.error?.message}
      />
      {isConfirmingShortening && (
        <ConfirmSheet
          title={t('trips.editor.shortenTitle')}
          message={t('trips.editor.shortenMessage', { count: displacedStopCount })}
          confirmLabel={t('trips.editor.shortenConfirm')}
          onConfirm={handleSubmit(saveTrip)}
          onClose={() => setIsConfirmingShortening(false)}
        />
      )}
    </EditorScreen>
  );
}
