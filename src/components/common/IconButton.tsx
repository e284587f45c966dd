import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '../../styles/theme';
import type { ColorName } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  /** `floating` is for a button over a map or an image. */
  variant?: 'muted' | 'floating' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'muted',
  color,
  isDisabled,
  style,
}: Props): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const createStyles = ({ colors, radii, shadows, sizes }: Theme) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radii.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    muted: { backgroundColor: colors.surfaceMuted },
    floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
    plain: {},
  });
