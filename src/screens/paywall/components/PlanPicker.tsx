import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Plan, PlanId } from '../../../api/schema';
import { getYearlySavingsPercent } from '../../../billing/prices';
import type { BadgeProps } from '../../../components/common/Badge';
import { SkeletonBlock } from '../../../components/common/Skeleton';
import { PLAN_CARD_HEIGHT, PlanCard } from './PlanCard';

interface Props {
  plans: Plan[];
  activePlanId?: PlanId | null;
  selectedPlanId?: PlanId;
  onSelect(planId: PlanId): void;
}

export function PlanPicker({ plans, activePlanId, selectedPlanId, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const percent = getYearlySavingsPercent(plans);

  function getBadge(planId: PlanId): BadgeProps | undefined {
    if (planId === activePlanId) return { tone: 'success', label: t('paywall.current') };
    if (planId === 'yearly' && percent > 0)
      return { tone: 'accent', label: t('paywall.savings', { percent }) };
    return undefined;
  }

  return (
    <View role="radiogroup" aria-label={t('paywall.plansLabel')} style={styles.plans}>
      {plans.map(plan => (
        <PlanCard
          key={plan.id}
          plan={plan}
          badge={getBadge(plan.id)}
          isSelected={plan.id === selectedPlanId}
          onSelect={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

export function PlanPickerSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.plans}>
      <SkeletonBlock height={PLAN_CARD_HEIGHT} />
      <SkeletonBlock height={PLAN_CARD_HEIGHT} />
      <SkeletonBlock height={PLAN_CARD_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({ plans: { gap: 10 } });
