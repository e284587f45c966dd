import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles, useTheme, type Theme } from '../../styles/theme';
import { toneColors, type Tone } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A text button at the end of the notice. */
  action?: ReactNode;
}

/** An inline message. Screen readers announce one whose `tone` is `danger`. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = tone === 'danger' ? 'alert-circle' : 'information-circle-outline',
  action,
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = toneColors[tone];
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        {title ? (
          <Text variant="label" color={tone === 'neutral' ? 'text' : foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={foreground}>
          {message}
        </Text>
      </View>
      {action}
    </View>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    notice: {
      paddingHorizontal: 14,
      borderRadius: radii.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    text: { flex: 1, paddingVertical: spacing.md },
  });
