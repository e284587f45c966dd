import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStyles, type Theme } from '../../styles/theme';
import { Touchable } from './Touchable';

const KNOB_TRAVEL = 20;
const ANIMATION_DURATION_MS = 150;

interface Props {
  isOn: boolean;
  onChange(isOn: boolean): void;
  accessibilityLabel: string;
  isDisabled?: boolean;
}

export function Toggle({ isOn, onChange, accessibilityLabel, isDisabled }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const knobPosition = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? KNOB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
      ],
    }),
    [isOn],
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.touchTarget}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.knob, knobPosition]} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, shadows, sizes }: Theme) =>
  StyleSheet.create({
    touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    track: { width: 51, padding: 2, borderRadius: radii.pill, backgroundColor: colors.border },
    trackOn: { backgroundColor: colors.accent },
    knob: {
      width: 27,
      height: 27,
      borderRadius: radii.pill,
      backgroundColor: colors.white,
      boxShadow: shadows.raised,
    },
  });
