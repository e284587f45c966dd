import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../styles/theme';
import { Icon } from '../common/Icon';

/** The want-to-visit pin, for use outside a map. */
export function PinGlyph(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.pin}>
      <Icon name="restaurant" size={17} color="onAccent" />
    </View>
  );
}

const createStyles = ({ colors, radii, shadows }: Theme) =>
  StyleSheet.create({
    pin: {
      width: 36,
      height: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: 2.5,
      borderColor: colors.white,
      backgroundColor: colors.accent,
      boxShadow: shadows.floating,
    },
  });
