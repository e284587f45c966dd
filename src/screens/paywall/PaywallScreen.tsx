import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getActivePlanId, useAccount } from '../../api/account';
import { usePlans, usePurchasePlan } from '../../api/purchases';
import type { Account, PlanId } from '../../api/schema';
import { formatPrice } from '../../billing/prices';
import { SectionLoadingState } from '../../components/common/SectionLoadingState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useFormatters } from '../../i18n/formatters';
import { PaywallHero } from './components/PaywallHero';
import { PlanPicker, PlanPickerSkeleton } from './components/PlanPicker';
import { PurchaseButton } from './components/PurchaseButton';
import { RestoreButton } from './components/RestoreButton';
import { useCloseOnPlanChange } from './hooks/useCloseOnPlanChange';
import { useUnavailableLabel } from './hooks/useUnavailableLabel';

function getTitleKey(account: Account | undefined): 'first' | 'change' | 'expired' {
  if (!account || account.planTier === 'none') return 'first';
  return account.hasActivePlan ? 'change' : 'expired';
}

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { data: account } = useAccount();
  const plansQuery = usePlans();
  const purchase = usePurchasePlan();
  const [chosenPlanId, setChosenPlanId] = useState<PlanId>();
  const activePlanId = account && getActivePlanId(account);
  useCloseOnPlanChange(activePlanId);

  const plans = plansQuery.data;
  const plan = plans?.find(({ id }) => id === chosenPlanId) ?? plans?.[0];
  const unavailableLabel = useUnavailableLabel(plan?.id, account);
  return (
    <Screen
      header={
        <Header backIcon="close" action={<RestoreButton isDisabled={purchase.isPending} />} />
      }
      footer={
        plan && (
          <PurchaseButton
            label={unavailableLabel ?? t(`paywall.plans.${plan.id}.continue`)}
            terms={t('paywall.terms', {
              price: formatPrice(plan.price, locale),
              period: t(`paywall.plans.${plan.id}.period`),
            })}
            isLoading={purchase.isPending}
            isDisabled={unavailableLabel !== null}
            error={purchase.error}
            onPress={() => purchase.mutate(plan.id)}
          />
        )
      }
    >
      <PaywallHero title={t(`paywall.titles.${getTitleKey(account)}`)} />
      {plans ? (
        <PlanPicker
          plans={plans}
          activePlanId={activePlanId}
          selectedPlanId={plan?.id}
          onSelect={setChosenPlanId}
        />
      ) : (
        <SectionLoadingState query={plansQuery} skeleton={<PlanPickerSkeleton />} />
      )}
    </Screen>
  );
}
