import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findStop } from '../../api/trips/tripDays';
import { showToast } from '../../components/layout/Toast';
import type { VenueChoice } from '../venueSearch/venueChoice';
import { VenueSearch } from '../venueSearch/VenueSearch';
import { TripLoader } from './components/TripLoader';
import { useEditor } from './hooks/useEditor';
import { createStopLocation, findSearchOrigin } from './stopOptions';
import { hasCoordinates } from './stops';

export function StopLocationScreen({
  route,
}: StaticScreenProps<{ tripId: string; stopId: string }>): ReactElement {
  const { tripId, stopId } = route.params;
  const { t } = useTranslation();
  const editor = useEditor();

  function saveLocation(choice: VenueChoice): void {
    const changes = { location: createStopLocation(choice) };
    editor.saveAndClose([{ type: 'updateStop', tripId, stopId, name: choice.name, changes }]);
    showToast({ message: t('trips.stop.located') });
  }

  return (
    <TripLoader tripId={tripId}>
      {trip => {
        const match = findStop(trip, stopId);
        if (!match) return undefined;
        const origin = hasCoordinates(match.stop) ? match.stop : findSearchOrigin(trip, match.date);
        return (
          <VenueSearch
            title={t('trips.stop.locate')}
            initialQuery={match.stop.name}
            initialArea={origin ? '' : (trip.destination ?? '')}
            near={origin}
            onSelect={saveLocation}
          />
        );
      }}
    </TripLoader>
  );
}
