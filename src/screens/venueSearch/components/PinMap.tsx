import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PinGlyph } from '../../../components/art/PinGlyph';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import type { Coordinates, MapHandle, MapMarker, Region } from '../../../services/map';
import { useServices } from '../../../services/ServicesContext';
import { useStyles, type Theme } from '../../../styles/theme';
import { useUserLocation } from '../../map/hooks/useUserLocation';

const NO_MARKERS: MapMarker[] = [];

interface Props {
  mapRef: Ref<MapHandle>;
  initialRegion: Region;
  onRegionChange(region: Region): void;
  onLocated(coordinates: Coordinates): void;
}

/** A map that moves under a pin fixed at its center. */
export function PinMap({ mapRef, initialRegion, onRegionChange, onLocated }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { MapView } = useServices();
  const { requestPosition, isLocating } = useUserLocation();

  async function locateUser(): Promise<void> {
    const position = await requestPosition();
    if (position) onLocated(position);
  }

  return (
    <View style={styles.frame}>
      <MapView
        ref={mapRef}
        isInteractive
        initialRegion={initialRegion}
        markers={NO_MARKERS}
        onRegionChange={onRegionChange}
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={styles.hint}>
          <Text variant="badge" isCentered>
            {t('venueSearch.pin.hint')}
          </Text>
        </View>
        <PinGlyph />
      </View>
      <IconButton
        variant="floating"
        icon="navigate-outline"
        accessibilityLabel={t('venueSearch.pin.locate')}
        isDisabled={isLocating}
        onPress={locateUser}
        style={styles.locateButton}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    frame: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
    overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    hint: {
      position: 'absolute',
      top: spacing.md,
      maxWidth: '92%',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    locateButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  });
