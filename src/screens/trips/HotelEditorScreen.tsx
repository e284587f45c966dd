import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { Trip, TripHotel } from '../../api/schema';
import { TRIP_LIMITS } from '../../api/trips/tripLimits';
import { FormTextField } from '../../components/common/FormTextField';
import { DateField } from '../../components/dates/DateField';
import { TimeField } from '../../components/dates/TimeField';
import { parseTime } from '../../dates/parseTime';
import { useCalendarFormatters } from '../../dates/useCalendarFormatters';
import { EditorScreen } from './components/EditorScreen';
import { FieldPair } from './components/FieldPair';
import { NoteField } from './components/NoteField';
import { TripLoader } from './components/TripLoader';
import { createTextRules } from './formRules';
import { useEditor } from './hooks/useEditor';

const STAY_BOUNDS = ['checkIn', 'checkOut'] as const;

interface DateTimeValues {
  date: string | null;
  time: string;
}

interface FormValues {
  hotelName: string;
  address: string;
  checkIn: DateTimeValues;
  checkOut: DateTimeValues;
  note: string;
}

export function HotelEditorScreen({
  route,
}: StaticScreenProps<{ tripId: string; hotelId?: string }>): ReactElement {
  const { tripId, hotelId } = route.params;
  return (
    <TripLoader tripId={tripId}>
      {trip => <HotelForm trip={trip} hotel={trip.hotels.find(({ id }) => id === hotelId)} />}
    </TripLoader>
  );
}

function parseHotel(values: FormValues, previousHotel?: TripHotel): TripHotel {
  const hotelName = values.hotelName.trim();
  const address = values.address.trim() || null;
  // The coordinates of another name or address would send directions to the wrong building.
  const isSameHotel = previousHotel?.hotelName === hotelName && previousHotel.address === address;
  const location = isSameHotel ? previousHotel : undefined;
  return {
    id: previousHotel?.id ?? createUuid(),
    hotelName,
    address,
    lat: location?.lat ?? null,
    lon: location?.lon ?? null,
    timeZone: location?.timeZone ?? null,
    checkIn: { date: values.checkIn.date, time: parseTime(values.checkIn.time) },
    checkOut: { date: values.checkOut.date, time: parseTime(values.checkOut.time) },
    note: values.note.trim(),
  };
}

function HotelForm({ trip, hotel }: { trip: Trip; hotel?: TripHotel }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useCalendarFormatters();
  const editor = useEditor();
  const getDateTimeValues = ({ date, time }: TripHotel['checkIn']): DateTimeValues => ({
    date,
    time: time ? formatTime(time) : '',
  });
  const { control, handleSubmit, formState } = useForm<FormValues>({
    defaultValues: {
      hotelName: hotel?.hotelName ?? '',
      address: hotel?.address ?? '',
      checkIn: getDateTimeValues(hotel?.checkIn ?? { date: trip.startDate, time: null }),
      checkOut: getDateTimeValues(hotel?.checkOut ?? { date: trip.endDate, time: null }),
      note: hotel?.note ?? '',
    },
  });

  function validateCheckOutDate(date: string | null, { checkIn }: FormValues): string | undefined {
    return date && checkIn.date && date < checkIn.date
      ? t('trips.hotel.checkOutTooEarly')
      : undefined;
  }

  function saveHotel(values: FormValues): void {
    editor.saveAndClose([{ type: 'saveHotel', tripId: trip.id, hotel: parseHotel(values, hotel) }]);
  }

  function removeHotel({ id, hotelName }: TripHotel): void {
    editor.removeAndClose(
      {
        type: 'deleteTripItem',
        tripId: trip.id,
        collection: 'hotels',
        itemId: id,
        name: hotelName,
      },
      t('trips.hotel.removed'),
    );
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(hotel ? 'trips.hotel.editTitle' : 'trips.hotel.add')}
      hasChanges={formState.isDirty}
      onSave={handleSubmit(saveHotel)}
      removal={hotel && { label: t('trips.hotel.remove'), onPress: () => removeHotel(hotel) }}
    >
      <FormTextField
        control={control}
        name="hotelName"
        rules={createTextRules(TRIP_LIMITS.nameLength, t('trips.hotel.nameRequired'))}
        label={t('trips.hotel.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address"
        rules={createTextRules(TRIP_LIMITS.addressLength)}
        label={t('trips.hotel.address')}
        placeholder={t('trips.optional')}
        autoCapitalize="words"
      />
      {STAY_BOUNDS.map(bound => (
        <FieldPair key={bound}>
          <Controller
            control={control}
            name={`${bound}.date`}
            rules={
              bound === 'checkIn' ? { deps: 'checkOut.date' } : { validate: validateCheckOutDate }
            }
            render={({ field, fieldState }) => (
              <DateField
                label={t(`trips.hotel.${bound}.date`)}
                initialDate={trip.startDate}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <TimeField
            control={control}
            name={`${bound}.time`}
            label={t(`trips.hotel.${bound}.time`)}
          />
        </FieldPair>
      ))}
      <NoteField control={control} name="note" placeholder={t('trips.hotel.notePlaceholder')} />
    </EditorScreen>
  );
}
