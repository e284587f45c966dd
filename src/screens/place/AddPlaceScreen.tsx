import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreatePlace, usePlaces } from '../../api/places/placeQueries';
import { showToast } from '../../components/layout/Toast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { convertToNewPlace, type VenueChoice } from '../venueSearch/venueChoice';
import { VenueSearch } from '../venueSearch/VenueSearch';

/** Adds a place by its name, without a video. */
export function AddPlaceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const newestPlace = usePlaces().data?.[0];
  const creation = useCreatePlace();

  function saveChoice(choice: VenueChoice): void {
    creation.mutate(convertToNewPlace(choice), {
      onSuccess(place, newPlace) {
        navigation.replace('PlaceDetail', { placeId: place.id });
        showToast({ message: t(place.id === newPlace.id ? 'place.saved' : 'place.alreadySaved') });
      },
    });
  }

  return (
    <VenueSearch
      near={newestPlace}
      isBusy={creation.isPending}
      error={creation.error}
      onSelect={saveChoice}
    />
  );
}
