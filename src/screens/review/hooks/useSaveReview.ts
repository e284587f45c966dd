import { useTranslation } from 'react-i18next';
import { getErrorCode, getErrorMessage } from '../../../api/errors';
import type { NewPlaceInput, Place } from '../../../api/schema';
import { useConfirmSource, useWaitingSources } from '../../../api/sources/sourceQueries';
import { showToast } from '../../../components/layout/Toast';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { convertToNewPlace, type VenueChoice } from '../../venueSearch/venueChoice';

interface ReviewSaver {
  saveChoices(choices: VenueChoice[]): void;
  isSaving: boolean;
  errorMessage: string | null;
}

/** Confirms a source, then shows its one place, or the map for several. */
export function useSaveReview(sourceId: string): ReviewSaver {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { mutate, isPending, error } = useConfirmSource(sourceId);
  const nextSource = useWaitingSources().find(({ id }) => id !== sourceId);

  function showSavedPlaces(places: Place[], newPlaces: NewPlaceInput[]): void {
    const placeIds = [...new Set(places.map(({ id }) => id))];
    if (placeIds[0] && placeIds.length === 1) {
      navigation.replace('PlaceDetail', { placeId: placeIds[0], isJustSaved: true });
      const isMerged = newPlaces.every(({ id }) => id !== placeIds[0]);
      showToast({ message: isMerged ? t('review.merged') : t('review.saved', { count: 1 }) });
      return;
    }
    navigation.popTo('Tabs', { screen: 'Map', params: { focusPlaceIds: placeIds } });
    const action = nextSource && {
      label: t('review.next'),
      onPress: () => navigation.navigate('Review', { sourceId: nextSource.id }),
    };
    showToast({ message: t('review.saved', { count: placeIds.length }), action });
  }

  return {
    saveChoices: choices =>
      mutate(choices.map(convertToNewPlace), {
        onSuccess: ({ places }, newPlaces) => showSavedPlaces(places, newPlaces),
      }),
    isSaving: isPending,
    errorMessage:
      error &&
      (getErrorCode(error) === 'offline' ? t('review.needsConnection') : getErrorMessage(error)),
  };
}
