import { useTranslation } from 'react-i18next';
import type { Account, PlanId } from '../../../api/schema';
import { useFormatters } from '../../../i18n/formatters';

const PLAN_TIERS_BY_LENGTH: Account['planTier'][] = ['none', 'weekly', 'monthly', 'yearly'];

/** Why buying `planId` now would add nothing to what `account` has paid for, or else null. */
export function useUnavailableLabel(planId?: PlanId, account?: Account): string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (!planId || !account?.hasActivePlan || !account.planExpiresAt) return null;
  if (planId === account.planTier) return t('paywall.alreadyActive');

  const isShorter =
    PLAN_TIERS_BY_LENGTH.indexOf(planId) < PLAN_TIERS_BY_LENGTH.indexOf(account.planTier);
  const date = formatDate(account.planExpiresAt, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  return isShorter ? t('paywall.availableFrom', { date }) : null;
}
