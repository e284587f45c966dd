import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { useStyles, type Theme } from '../../../styles/theme';

export function ConnectionAddress({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Section title={t('assistant.addressTitle')}>
      <View style={styles.field}>
        <Icon name="link-outline" color="textMuted" />
        <Text selectable style={styles.url}>
          {url}
        </Text>
      </View>
    </Section>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
    url: { flex: 1 },
  });
