import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripDraft } from '../../../api/schema';
import { Section } from '../../../components/common/Section';
import { FlightCard } from '../../trips/components/FlightCard';
import { HotelCard } from '../../trips/components/HotelCard';

export function DraftBookings({ draft: { flights, hotels } }: { draft: TripDraft }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {flights.length > 0 && (
        <Section title={t('tripImport.preview.flights')}>
          {flights.map((flight, index) => (
            <FlightCard key={index} flight={flight} />
          ))}
        </Section>
      )}
      {hotels.length > 0 && (
        <Section title={t('tripImport.preview.hotels')}>
          {hotels.map((hotel, index) => (
            <HotelCard key={index} hotel={hotel} />
          ))}
        </Section>
      )}
    </>
  );
}
