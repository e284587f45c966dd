import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { useStyles, type Theme } from '../../../styles/theme';

export function AccountSummary({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.summary}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="section" color="onAccent" allowFontScaling={false}>
          {email.charAt(0).toUpperCase()}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="secondary" color="textMuted">
          {t('settings.signedInAs')}
        </Text>
        <Text variant="rowTitle" selectable>
          {email}
        </Text>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.xs,
    },
    avatar: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
    text: { flex: 1 },
  });
