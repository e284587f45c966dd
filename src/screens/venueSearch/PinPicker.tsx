import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import type { MapsLocation } from '../../api/schema';
import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import { Notice } from '../../components/common/Notice';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { fitRegion } from '../../geo/regions';
import type { Coordinates, MapHandle, Region } from '../../services/map';
import { spacing } from '../../styles/tokens';
import { MapsLinkField } from './components/MapsLinkField';
import { PinMap } from './components/PinMap';
import { MAX_VENUE_NAME_LENGTH } from './venueChoice';

/** On a map that spans more, the pin itself covers several blocks. */
const MAX_PIN_LAT_DELTA = 0.06;

interface Props {
  title: string;
  initialRegion: Region;
  /** When set, even to '', the screen also asks for the name. */
  initialName?: string;
  isBusy?: boolean;
  error?: unknown;
  onConfirm(pin: Coordinates & { name: string }): void;
  onBack?(): void;
}

/** A whole screen that positions a pin by moving the map or from a pasted maps link. */
export function PinPicker({
  title,
  initialRegion,
  initialName,
  isBusy,
  error,
  onConfirm,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState(initialRegion);
  const form = useForm({ defaultValues: { name: initialName ?? '' } });
  const isZoomedIn = region.latDelta <= MAX_PIN_LAT_DELTA;

  function movePin(coordinates: Coordinates): void {
    const pinRegion = fitRegion([coordinates]);
    setRegion(pinRegion);
    mapRef.current?.moveToRegion(pinRegion);
  }

  function applyMapsLocation(location: MapsLocation): void {
    Keyboard.dismiss();
    if (location.name && !form.getValues('name')) form.setValue('name', location.name);
    movePin(location);
  }

  const confirmPin = form.handleSubmit(({ name }) => {
    if (isZoomedIn) onConfirm({ name: name.trim(), lat: region.lat, lon: region.lon });
  });

  return (
    <Screen
      isScrollable={false}
      header={<Header title={title} onBack={onBack} />}
      footer={
        <>
          {form.formState.isSubmitted && !isZoomedIn && (
            <Notice tone="danger" message={t('venueSearch.pin.zoomIn')} />
          )}
          {error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null}
          <Button label={t('venueSearch.pin.confirm')} isLoading={isBusy} onPress={confirmPin} />
        </>
      }
    >
      <View style={styles.content}>
        {initialName !== undefined && (
          <FormTextField
            control={form.control}
            name="name"
            label={t('venueSearch.name')}
            autoCapitalize="words"
            maxLength={MAX_VENUE_NAME_LENGTH}
            rules={{ validate: name => name.trim() !== '' || t('venueSearch.pin.nameRequired') }}
          />
        )}
        <MapsLinkField onLocated={applyMapsLocation} />
        <PinMap
          mapRef={mapRef}
          initialRegion={initialRegion}
          onRegionChange={setRegion}
          onLocated={movePin}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
