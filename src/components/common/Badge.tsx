import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme, type Theme } from '../../styles/theme';
import { toneColors, type Tone } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = toneColors[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={13} color={foreground} />}
        <Text variant="badge" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    // Keeps the badge as wide as its label inside a column.
    container: { flexDirection: 'row' },
    badge: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: 9,
      paddingVertical: spacing.xs,
      borderRadius: radii.small,
    },
    label: { flexShrink: 1 },
  });
