import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../api/account';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Text } from '../../../components/common/Text';
import { useFormatters } from '../../../i18n/formatters';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useStyles, type Theme } from '../../../styles/theme';

/** Quota usage and its reset date. Without a plan, or at the limit, it links to the Paywall. */
export function QuotaCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { data: account } = useAccount();
  if (!account) return null;

  const openPaywall = (): void => navigation.navigate('Paywall');
  if (!account.hasActivePlan) {
    return (
      <Notice
        icon="lock-closed-outline"
        message={t('inbox.noPlan')}
        action={<Button variant="text" label={t('inbox.seePlans')} onPress={openPaywall} />}
      />
    );
  }

  const { used, limit, resetsAt } = account.quota;
  const usage = t('inbox.quota', { used, limit });
  const date = formatDate(resetsAt, { month: 'short', day: 'numeric', timeZone: account.timeZone });
  const isExhausted = used >= limit;
  return (
    <View style={styles.card}>
      <View style={styles.labels}>
        <Text style={styles.usage}>{usage}</Text>
        <Text variant="secondary" color="textMuted">
          {t('inbox.quotaResets', { date })}
        </Text>
      </View>
      <ProgressBar fraction={used / limit} accessibilityLabel={usage} />
      {isExhausted && (
        <Text variant="secondary" color="textMuted">
          {t('inbox.quotaReached', { date })}
        </Text>
      )}
      {isExhausted && account.planTier !== 'yearly' && (
        <Button label={t('inbox.upgrade')} onPress={openPaywall} />
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      padding: 14,
      gap: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.surfaceMuted,
    },
    labels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
    usage: { fontWeight: '700' },
  });
