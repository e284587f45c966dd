import type { StaticScreenProps } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { Trip, TripFlight } from '../../api/schema';
import { createFlightScheduleQuery } from '../../api/trips/flightSchedule';
import { TRIP_LIMITS } from '../../api/trips/tripLimits';
import { useSession } from '../../auth/SessionContext';
import { FormTextField } from '../../components/common/FormTextField';
import { useCalendarFormatters } from '../../dates/useCalendarFormatters';
import { useIsOnline } from '../../offline/connectivity';
import { EditorScreen } from './components/EditorScreen';
import { FieldPair } from './components/FieldPair';
import { FlightScheduleFields } from './components/FlightScheduleFields';
import { NoteField } from './components/NoteField';
import { TripLoader } from './components/TripLoader';
import {
  createUnresolvedSchedule,
  formatFlightName,
  isArrivalTooEarly,
  parseEndpoints,
  type EndpointValues,
  type FlightFormValues,
} from './flights';
import { createTextRules } from './formRules';
import { useEditor } from './hooks/useEditor';
import { useRefusedFlights } from './hooks/useRefusedFlights';

interface FormProps {
  trip: Trip;
  flight?: TripFlight;
  /** The refused write that a save replaces. */
  refusedEntryId?: string;
}

export function FlightEditorScreen({
  route,
}: StaticScreenProps<{ tripId: string; flightId?: string }>): ReactElement {
  const { tripId, flightId } = route.params;
  const refused = useRefusedFlights(tripId).find(({ flight }) => flight.id === flightId);
  return (
    <TripLoader tripId={tripId}>
      {trip => (
        <FlightForm
          trip={trip}
          flight={refused?.flight ?? trip.flights.find(({ id }) => id === flightId)}
          refusedEntryId={refused?.entryId}
        />
      )}
    </TripLoader>
  );
}

function FlightForm({ trip, flight, refusedEntryId }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { client, queryClient, writeQueue } = useSession();
  const { formatTime } = useCalendarFormatters();
  const editor = useEditor();
  const isOnline = useIsOnline();

  const suggestedDate = trip.flights.length === 0 ? trip.startDate : trip.endDate;
  const getEndpointValues = (endpoint?: TripFlight['depart']): EndpointValues => ({
    airportCode: endpoint?.airportCode ?? '',
    date: endpoint ? endpoint.date : suggestedDate,
    time: endpoint?.time ? formatTime(endpoint.time) : '',
  });
  const form = useForm<FlightFormValues>({
    defaultValues: {
      carrier: flight?.carrier ?? '',
      flightNo: flight?.flightNo ?? '',
      depart: getEndpointValues(flight?.depart),
      arrive: getEndpointValues(flight?.arrive),
      note: flight?.note ?? '',
    },
  });

  const endpoints = parseEndpoints(form.watch());
  const unresolvedSchedule = createUnresolvedSchedule(endpoints);
  const scheduleQuery = createFlightScheduleQuery(client, endpoints);
  const { data: resolvedSchedule } = useQuery({
    ...scheduleQuery,
    placeholderData: keepPreviousData,
  });

  async function saveFlight({ carrier, flightNo, note }: FlightFormValues): Promise<void> {
    const schedule = isOnline
      ? await queryClient.fetchQuery(scheduleQuery).catch(() => unresolvedSchedule)
      : unresolvedSchedule;
    // The error is already shown under the times, where the keyboard may cover it.
    if (isArrivalTooEarly(schedule)) return Keyboard.dismiss();
    const savedFlight = {
      id: flight?.id ?? createUuid(),
      carrier: carrier.trim(),
      flightNo: flightNo.trim().toUpperCase(),
      note: note.trim(),
      ...schedule,
    };
    if (refusedEntryId) writeQueue.cancelWrite(refusedEntryId);
    editor.saveAndClose([{ type: 'saveFlight', tripId: trip.id, flight: savedFlight }]);
  }

  function removeFlight(removedFlight: TripFlight): void {
    editor.removeAndClose(
      {
        type: 'deleteTripItem',
        tripId: trip.id,
        collection: 'flights',
        itemId: removedFlight.id,
        name: formatFlightName(removedFlight),
      },
      t('trips.flight.removed'),
    );
  }

  // Undo cannot restore a refused write, so the sync banner's Discard removes it instead.
  const isRemovable = flight && !refusedEntryId;
  return (
    <EditorScreen
      editor={editor}
      title={t(flight ? 'trips.flight.editTitle' : 'trips.flight.add')}
      hasChanges={form.formState.isDirty}
      isSaving={form.formState.isSubmitting}
      onSave={form.handleSubmit(saveFlight)}
      removal={
        isRemovable
          ? { label: t('trips.flight.remove'), onPress: () => removeFlight(flight) }
          : undefined
      }
    >
      <FlightScheduleFields
        form={form}
        schedule={resolvedSchedule ?? unresolvedSchedule}
        isResolved={resolvedSchedule !== undefined}
      />
      <FieldPair>
        <FormTextField
          control={form.control}
          name="carrier"
          rules={createTextRules(TRIP_LIMITS.titleLength)}
          label={t('trips.flight.carrier')}
          placeholder={t('trips.optional')}
          autoCapitalize="words"
        />
        <FormTextField
          control={form.control}
          name="flightNo"
          rules={createTextRules(TRIP_LIMITS.flightNoLength)}
          label={t('trips.flight.flightNo')}
          placeholder={t('trips.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldPair>
      <NoteField
        control={form.control}
        name="note"
        placeholder={t('trips.flight.notePlaceholder')}
      />
    </EditorScreen>
  );
}
