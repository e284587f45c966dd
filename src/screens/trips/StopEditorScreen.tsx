import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trip, TripStop } from '../../api/schema';
import { createDayOrder, findStop, listStopsOn } from '../../api/trips/tripDays';
import { TRIP_LIMITS } from '../../api/trips/tripLimits';
import type { TripWrite } from '../../api/trips/tripWrites';
import { Card } from '../../components/common/Card';
import { FieldError } from '../../components/common/FieldError';
import { FormTextField } from '../../components/common/FormTextField';
import { IconTile } from '../../components/common/IconTile';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { TimeField } from '../../components/dates/TimeField';
import { showToast } from '../../components/layout/Toast';
import { listDates } from '../../dates/calendarDates';
import { parseTime } from '../../dates/parseTime';
import { useCalendarFormatters } from '../../dates/useCalendarFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles/tokens';
import { DayTabs } from './components/DayTabs';
import { EditorScreen } from './components/EditorScreen';
import { NoteField } from './components/NoteField';
import { TripLoader } from './components/TripLoader';
import { createTextRules, findLimitError } from './formRules';
import { useEditor } from './hooks/useEditor';
import { describeLocationProblem, hasExactLocation } from './stops';

interface FormValues {
  name: string;
  date: string;
  time: string;
  note: string;
}

export function StopEditorScreen({
  route,
}: StaticScreenProps<{ tripId: string; stopId: string }>): ReactElement {
  return (
    <TripLoader tripId={route.params.tripId}>
      {trip => {
        const match = findStop(trip, route.params.stopId);
        return match && <StopForm trip={trip} {...match} />;
      }}
    </TripLoader>
  );
}

function StopForm({
  trip,
  stop,
  date,
}: {
  trip: Trip;
  stop: TripStop;
  date: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatCalendarDate, formatTime } = useCalendarFormatters();
  const editor = useEditor();
  const ids = { tripId: trip.id, stopId: stop.id };
  const { control, handleSubmit, formState } = useForm<FormValues>({
    defaultValues: {
      name: stop.name,
      date,
      time: stop.time ? formatTime(stop.time) : '',
      note: stop.note,
    },
  });
  const validateDate = (newDate: string) =>
    newDate === date || findLimitError('stopsPerDay', listStopsOn(trip, newDate).length + 1);
  const { field: dateField, fieldState: dateState } = useController({
    control,
    name: 'date',
    rules: { validate: validateDate },
  });

  function saveStop(values: FormValues): void {
    const changes = {
      name: values.name.trim(),
      time: parseTime(values.time),
      note: values.note.trim(),
    };
    const writes: TripWrite[] = [{ type: 'updateStop', ...ids, name: changes.name, changes }];
    if (values.date !== date) {
      const dayOrder = createDayOrder(values.date, [...listStopsOn(trip, values.date), stop]);
      writes.push({ type: 'orderStops', tripId: trip.id, dayOrders: [dayOrder] });
      showToast({
        message: t('trips.stop.moved', {
          date: formatCalendarDate(values.date, 'weekdayMonthDay'),
        }),
      });
    }
    editor.saveAndClose(writes);
  }

  function removeStop(): void {
    editor.removeAndClose(
      {
        type: 'deleteTripItem',
        tripId: trip.id,
        collection: 'stops',
        itemId: stop.id,
        name: stop.name,
      },
      t('trips.stop.removed', { name: stop.name }),
    );
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('trips.stop.editTitle')}
      hasChanges={formState.isDirty}
      onSave={handleSubmit(saveStop)}
      removal={{ label: t('trips.stop.remove'), onPress: removeStop }}
    >
      <FormTextField
        control={control}
        name="name"
        rules={createTextRules(TRIP_LIMITS.nameLength, t('trips.stop.nameRequired'))}
        label={t('trips.stop.name')}
      />
      <TimeField control={control} name="time" label={t('trips.stop.time')} />
      <NoteField control={control} name="note" placeholder={t('trips.optional')} />
      <Section title={t('trips.stop.day')}>
        <View style={styles.fullWidth}>
          <DayTabs
            dates={listDates(trip)}
            selectedDate={dateField.value}
            onSelect={dateField.onChange}
          />
        </View>
        {dateState.error?.message ? <FieldError message={dateState.error.message} /> : null}
      </Section>
      <Card>
        <Row
          title={t(hasExactLocation(stop) ? 'trips.stop.relocate' : 'trips.stop.locate')}
          subtitle={describeLocationProblem(stop) ?? stop.address}
          leading={<IconTile icon="location-outline" />}
          hasChevron
          onPress={() => navigation.navigate('StopLocation', ids)}
        />
      </Card>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -spacing.lg } });
