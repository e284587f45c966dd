import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatters } from '../../../i18n/formatters';
import { useServices } from '../../../services/ServicesContext';
import { mapPalettes } from '../../../styles/mapPalette';
import { useStyles, useTheme, type Theme } from '../../../styles/theme';
import { layOutDayMap, type Size } from '../dayMapLayout';
import type { LocatedStop } from '../stops';
import { STOP_NUMBER_SIZE, StopNumber } from './StopNumber';

const NORTH_ARROW_PATH = 'M6 0 L12 14 L6 11 L0 14 Z';

interface Props {
  stops: LocatedStop[];
  /** Makes the pins buttons. */
  onStopPress?(stopId: string): void;
  style?: StyleProp<ViewStyle>;
}

function createGridPath({ width, height }: Size, cellSize: number): string {
  const listOffsets = (length: number) =>
    Array.from({ length: Math.ceil(length / cellSize) }, (_, index) => (index + 0.5) * cellSize);
  return [
    ...listOffsets(width).map(x => `M${x} 0 V${height}`),
    ...listOffsets(height).map(y => `M0 ${y} H${width}`),
  ].join(' ');
}

/** Replaces map tiles, which are not available offline. A grid cell is one scale bar wide. */
export function OfflineDayMap({ stops, onStopPress, style }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      aria-hidden={!onStopPress}
      testID="offline-day-map"
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.frame, style]}
    >
      {size.width > 0 && <Drawing stops={stops} size={size} onStopPress={onStopPress} />}
    </View>
  );
}

function Drawing({ stops, size, onStopPress }: Props & { size: Size }): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles(createStyles);
  const { formatDistance } = useFormatters();
  const { usesMetricSystem } = useServices().getDeviceLocale();
  const { pins, scaleBar } = layOutDayMap(stops, size, usesMetricSystem);

  return (
    <>
      <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
        <Path
          d={createGridPath(size, scaleBar.lengthPoints)}
          stroke={mapPalettes[scheme].road}
          strokeWidth={1.5}
        />
        <Polyline
          points={pins.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={2.5}
          strokeDasharray="3 6"
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.north}>
        <Svg width={12} height={14}>
          <Path d={NORTH_ARROW_PATH} fill={colors.textMuted} />
        </Svg>
        <Text variant="badge" color="textMuted">
          {t('trips.day.north')}
        </Text>
      </View>
      <View style={styles.scale}>
        <View style={[styles.scaleBar, { width: scaleBar.lengthPoints }]} />
        <Text variant="badge" color="textMuted">
          {formatDistance(scaleBar.meters)}
        </Text>
      </View>
      {pins.map(({ stop, x, y }) => (
        <View key={stop.id} style={[styles.pinAnchor, { left: x, top: y }]}>
          {onStopPress ? (
            <Touchable accessibilityLabel={stop.name} onPress={() => onStopPress(stop.id)}>
              <StopNumber number={stop.number} isPin style={styles.pin} />
            </Touchable>
          ) : (
            <StopNumber number={stop.number} isPin style={styles.pin} />
          )}
        </View>
      ))}
    </>
  );
}

const createStyles = ({ colors, radii, scheme, sizes, spacing }: Theme) =>
  StyleSheet.create({
    frame: {
      borderRadius: radii.card,
      overflow: 'hidden',
      backgroundColor: mapPalettes[scheme].land,
    },
    north: { position: 'absolute', top: spacing.md, right: spacing.lg, alignItems: 'center' },
    scale: {
      position: 'absolute',
      left: spacing.lg,
      bottom: spacing.md,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    scaleBar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: colors.textMuted },
    pinAnchor: { position: 'absolute', margin: -sizes.touchTarget / 2 },
    pin: { margin: (sizes.touchTarget - STOP_NUMBER_SIZE) / 2 },
  });
