import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../../components/common/Text';
import { useStyles, type Theme } from '../../../styles/theme';

export const STOP_NUMBER_SIZE = 32;

interface Props {
  number: number;
  /** Draws it like a map marker. */
  isPin?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StopNumber({ number, isPin = false, style }: Props): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.circle, isPin && styles.pin, style]}>
      <Text variant="label" color={isPin ? 'onAccent' : 'accentText'} maxFontSizeMultiplier={1.3}>
        {number}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, radii, shadows }: Theme) =>
  StyleSheet.create({
    circle: {
      width: STOP_NUMBER_SIZE,
      height: STOP_NUMBER_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.accentMuted,
      alignItems: 'center',
      justifyContent: 'center',
    },
    pin: {
      borderWidth: 2,
      borderColor: colors.white,
      backgroundColor: colors.accent,
      boxShadow: shadows.raised,
    },
  });
