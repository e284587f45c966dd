import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaces } from '../../../api/places/placeQueries';
import type { TripStop } from '../../../api/schema';
import { useSaveStopAsPlace } from '../../../api/trips/tripQueries';
import { IconButton } from '../../../components/common/IconButton';
import { showErrorToast, showToast } from '../../../components/layout/Toast';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRequirePlan } from '../../paywall/hooks/useRequirePlan';
import { findSavedPlace, hasExactLocation } from '../stops';
import { DirectionsIconButton } from './DirectionsIconButton';

interface Props {
  tripId: string;
  stop: TripStop;
}

export function StopActions({ tripId, stop }: Props): ReactElement {
  // Approximate coordinates must not become a Place or a maps app's destination.
  if (!hasExactLocation(stop))
    return <DirectionsIconButton destination={{ name: stop.name, address: stop.address }} />;
  return (
    <>
      <BookmarkButton tripId={tripId} stop={stop} />
      <DirectionsIconButton destination={stop} />
    </>
  );
}

function BookmarkButton({ tripId, stop }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requirePlan = useRequirePlan();
  const saveStopAsPlace = useSaveStopAsPlace(tripId);
  const savedPlace = findSavedPlace(stop, usePlaces().data);

  function saveStop(): void {
    saveStopAsPlace.mutate(stop.id, {
      onSuccess: () => showToast({ message: t('trips.stop.saved') }),
      onError: showErrorToast,
    });
  }

  return (
    <IconButton
      variant="plain"
      color="accentText"
      icon={savedPlace ? 'bookmark' : 'bookmark-outline'}
      accessibilityLabel={t(savedPlace ? 'trips.stop.openPlace' : 'trips.stop.save', {
        name: stop.name,
      })}
      isDisabled={saveStopAsPlace.isPending}
      onPress={() =>
        savedPlace
          ? navigation.navigate('PlaceDetail', { placeId: savedPlace.id })
          : requirePlan(saveStop)
      }
    />
  );
}
