import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../styles/theme';

// The library's own background and handle have untranslated labels and the role of a slider.

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={styles.handle} />;
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    background: {
      pointerEvents: 'none',
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 5,
      marginVertical: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
  });
