import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdatePlace } from '../../api/places/placeQueries';
import type { Place } from '../../api/schema';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FormTextField } from '../../components/common/FormTextField';
import { IconTile } from '../../components/common/IconTile';
import { MapSnippet } from '../../components/common/MapSnippet';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { DiscardChangesGuard } from '../../components/layout/DiscardChangesGuard';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../components/layout/Toast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { buildPlaceMarker } from '../../places/describePlace';
import { MAX_VENUE_NAME_LENGTH } from '../venueSearch/venueChoice';
import { PlaceLoader } from './components/PlaceLoader';

const MAX_ADDRESS_LENGTH = 300;

export function EditPlaceScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
  return (
    <PlaceLoader placeId={route.params.placeId}>{place => <PlaceForm place={place} />}</PlaceLoader>
  );
}

function PlaceForm({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updatePlace = useUpdatePlace(place);
  const isSaved = useRef(false);
  const { control, handleSubmit, formState } = useForm({
    values: { name: place.name, address: place.address ?? '' },
    resetOptions: { keepDirtyValues: true },
  });

  const savePlace = handleSubmit(({ name, address }) => {
    if (formState.isDirty) {
      updatePlace({ name: name.trim(), address: address.trim() || null });
      showToast({ message: t('place.edit.saved') });
    }
    isSaved.current = true;
    navigation.goBack();
  });

  return (
    <Screen
      header={<Header title={t('place.edit.title')} />}
      footer={<Button label={t('common.save')} onPress={savePlace} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('place.edit.name')}
        autoCapitalize="words"
        maxLength={MAX_VENUE_NAME_LENGTH}
        rules={{ validate: name => name.trim() !== '' || t('place.edit.nameRequired') }}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('place.edit.address')}
        autoCapitalize="words"
        maxLength={MAX_ADDRESS_LENGTH}
      />
      <Section title={t('place.edit.location')}>
        <MapSnippet markers={[buildPlaceMarker(place)]} />
      </Section>
      <Card>
        <Row
          title={t('place.edit.movePin')}
          subtitle={t('place.edit.movePinHint')}
          leading={<IconTile icon="move-outline" />}
          hasChevron
          onPress={() => navigation.navigate('MovePin', { placeId: place.id })}
        />
        <Row
          title={t('place.edit.matchVenue')}
          subtitle={t('place.edit.matchVenueHint')}
          leading={<IconTile icon="search" />}
          hasChevron
          onPress={() => navigation.navigate('MatchVenue', { placeId: place.id })}
        />
      </Card>
      <DiscardChangesGuard hasChanges={formState.isDirty} isSaved={() => isSaved.current} />
    </Screen>
  );
}
