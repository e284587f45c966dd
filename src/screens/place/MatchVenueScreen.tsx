import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorBody } from '../../api/errors';
import { useReplacePlaceVenue } from '../../api/places/placeQueries';
import type { Place } from '../../api/schema';
import { showToast } from '../../components/layout/Toast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { VenueChoice } from '../venueSearch/venueChoice';
import { VenueSearch } from '../venueSearch/VenueSearch';
import { PlaceLoader } from './components/PlaceLoader';

export function MatchVenueScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
  return (
    <PlaceLoader placeId={route.params.placeId}>
      {place => <PlaceVenueSearch place={place} />}
    </PlaceLoader>
  );
}

function isAlreadySavedError(error: unknown): boolean {
  return getErrorBody(error)?.reason === 'venue_already_saved';
}

function PlaceVenueSearch({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const replacement = useReplacePlaceVenue(place.id);

  function finishEdit(): void {
    showToast({ message: t('place.edit.saved') });
    navigation.goBack();
  }

  function applyChoice({ externalRef, name, lat, lon }: VenueChoice): void {
    replacement.mutate(externalRef ? { externalRef } : { name, lat, lon }, {
      onSuccess: finishEdit,
      onError(error) {
        if (isAlreadySavedError(error))
          showToast({ message: t('place.alreadySaved'), isError: true });
      },
    });
  }

  return (
    <VenueSearch
      title={t('place.edit.matchVenue')}
      initialQuery={place.name}
      near={place}
      isBusy={replacement.isPending}
      error={isAlreadySavedError(replacement.error) ? null : replacement.error}
      onSelect={applyChoice}
    />
  );
}
