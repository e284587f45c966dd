import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdatePlace } from '../../api/places/placeQueries';
import type { Place } from '../../api/schema';
import { showToast } from '../../components/layout/Toast';
import { fitRegion } from '../../geo/regions';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PinPicker } from '../venueSearch/PinPicker';
import { PlaceLoader } from './components/PlaceLoader';

export function MovePinScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
  return (
    <PlaceLoader placeId={route.params.placeId}>
      {place => <PlacePinPicker place={place} />}
    </PlaceLoader>
  );
}

function PlacePinPicker({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updatePlace = useUpdatePlace(place);
  return (
    <PinPicker
      title={t('place.edit.movePin')}
      initialRegion={fitRegion([place])}
      onConfirm={({ lat, lon }) => {
        updatePlace({ coordinates: { lat, lon } });
        showToast({ message: t('place.edit.saved') });
        navigation.goBack();
      }}
    />
  );
}
