import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../styles/theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
}

export function ProgressBar({ fraction, accessibilityLabel }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const percent = Math.ceil(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    track: { borderRadius: radii.pill, backgroundColor: colors.border },
    fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
  });
