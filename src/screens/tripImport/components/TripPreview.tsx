import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { getErrorMessage } from '../../../api/errors';
import { useImportTrip } from '../../../api/itineraries';
import type { ItineraryPreview } from '../../../api/schema';
import { TRIP_LIMITS } from '../../../api/trips/tripLimits';
import { Button } from '../../../components/common/Button';
import { FormTextField } from '../../../components/common/FormTextField';
import { Notice } from '../../../components/common/Notice';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useRequirePlan } from '../../paywall/hooks/useRequirePlan';
import { DraftBookings } from './DraftBookings';
import { DraftDaySection } from './DraftDaySection';
import { DraftMap } from './DraftMap';
import { DraftSummary } from './DraftSummary';
import { SkippedTexts } from './SkippedTexts';
import { StartDateField } from './StartDateField';

interface Props {
  preview: ItineraryPreview;
  onBack(): void;
  onSaved(tripId: string): void;
}

export function TripPreview({ preview, onBack, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const requirePlan = useRequirePlan();
  const { mutate: importTrip, isPending, error } = useImportTrip();
  // One id for every attempt, so that a retry after a lost response creates no second trip.
  const [id] = useState(() => createUuid());
  const { control, handleSubmit, watch, formState } = useForm({
    defaultValues: { title: preview.title ?? '', startDate: preview.startDate ?? '' },
  });
  const { draft, skippedTexts } = preview;
  const startDate = watch('startDate');
  useBackHandler(onBack, useIsFocused());

  const saveTrip = handleSubmit(values =>
    requirePlan(() => importTrip({ ...values, id, draft }, { onSuccess: () => onSaved(id) })),
  );
  // The date field may be scrolled out of view, so its error is shown beside Save.
  const errorMessage = formState.errors.startDate?.message ?? (error && getErrorMessage(error));
  const footer = (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button label={t('tripImport.preview.save')} isLoading={isPending} onPress={saveTrip} />
    </>
  );

  return (
    <Screen
      header={<Header title={t('tripImport.preview.title')} onBack={onBack} />}
      footer={footer}
    >
      <DraftSummary draft={draft} startDate={startDate} />
      <FormTextField
        control={control}
        name="title"
        label={t('tripImport.preview.nameLabel')}
        maxLength={TRIP_LIMITS.titleLength}
        rules={{ validate: title => title.trim() !== '' || t('tripImport.preview.nameRequired') }}
      />
      <Controller
        control={control}
        name="startDate"
        rules={{ required: t('tripImport.preview.startDateRequired') }}
        render={({ field }) => (
          <StartDateField preview={preview} value={field.value || null} onChange={field.onChange} />
        )}
      />
      {skippedTexts.length > 0 && <SkippedTexts texts={skippedTexts} onEdit={onBack} />}
      <DraftMap draft={draft} />
      {draft.days.map(day => (
        <DraftDaySection key={day.dayOffset} day={day} startDate={startDate} />
      ))}
      <DraftBookings draft={draft} />
    </Screen>
  );
}
