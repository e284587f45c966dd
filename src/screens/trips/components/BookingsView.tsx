import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Trip } from '../../../api/schema';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { addItemWithinLimit } from '../formRules';
import { useRefusedFlights } from '../hooks/useRefusedFlights';
import { BookingSection } from './BookingSection';
import { DirectionsIconButton } from './DirectionsIconButton';
import { DocumentsSection } from './DocumentsSection';
import { FlightCard } from './FlightCard';
import { HotelCard } from './HotelCard';
import { TripScrollView } from './TripScrollView';

export function BookingsView({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const { id: tripId, flights, hotels } = trip;
  const refusedFlights = useRefusedFlights(tripId);
  const openFlightEditor = (flightId?: string) =>
    navigation.navigate('FlightEditor', { tripId, flightId });
  const openHotelEditor = (hotelId?: string) =>
    navigation.navigate('HotelEditor', { tripId, hotelId });

  return (
    <TripScrollView bottomInset={insets.bottom}>
      {refusedFlights.map(({ entryId, flight }) => (
        <Notice
          key={entryId}
          tone="danger"
          message={t('trips.flight.notSaved', {
            from: flight.depart.airportCode,
            to: flight.arrive.airportCode,
          })}
          action={
            <Button
              variant="text"
              label={t('common.edit')}
              onPress={() => openFlightEditor(flight.id)}
            />
          }
        />
      ))}
      <BookingSection
        kind="flight"
        title={t('trips.bookings.flights')}
        isEmpty={flights.length === 0}
        onAdd={() => addItemWithinLimit('flightsPerTrip', flights.length, openFlightEditor)}
      >
        {flights.map(flight => (
          <FlightCard key={flight.id} flight={flight} onPress={() => openFlightEditor(flight.id)} />
        ))}
      </BookingSection>
      <BookingSection
        kind="hotel"
        title={t('trips.bookings.hotels', { count: Math.max(hotels.length, 1) })}
        isEmpty={hotels.length === 0}
        onAdd={() => addItemWithinLimit('hotelsPerTrip', hotels.length, openHotelEditor)}
      >
        {hotels.map(hotel => (
          <HotelCard
            key={hotel.id}
            hotel={hotel}
            actions={<DirectionsIconButton destination={{ ...hotel, name: hotel.hotelName }} />}
            onPress={() => openHotelEditor(hotel.id)}
          />
        ))}
      </BookingSection>
      <DocumentsSection trip={trip} />
    </TripScrollView>
  );
}
