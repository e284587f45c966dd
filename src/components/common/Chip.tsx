import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme, type Theme } from '../../styles/theme';
import type { ColorName } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  /** When set, true or false, the chip is a checkbox; otherwise it is a button. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  dotColor?: ColorName;
  color?: ColorName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  dotColor,
  color = 'text',
  accessibilityLabel = label,
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const labelColor = isSelected ? 'background' : color;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
        {icon && <Icon name={icon} size={15} color={labelColor} />}
        <Text variant="chip" color={labelColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={labelColor} />}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes }: Theme) =>
  StyleSheet.create({
    touchTarget: { minHeight: sizes.touchTarget, maxWidth: 260, justifyContent: 'center' },
    chip: {
      minHeight: 36,
      paddingHorizontal: 14,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
    },
    selected: { backgroundColor: colors.text, borderColor: colors.text },
    dot: { width: 9, height: 9, borderRadius: radii.pill },
    label: { flexShrink: 1 },
  });
