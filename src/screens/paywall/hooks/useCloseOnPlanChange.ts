import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanId } from '../../../api/schema';
import { showToast } from '../../../components/layout/Toast';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { paywallStore } from '../paywallStore';

/**
 * Closes the Paywall and continues the interrupted action when the server reports another plan,
 * whether bought, restored or granted. `activePlanId` is undefined until the account has loaded.
 */
export function useCloseOnPlanChange(activePlanId: PlanId | null | undefined): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const previousPlanIdRef = useRef(activePlanId);

  const closePaywall = useEffectEvent((planId: PlanId) => {
    const { interruptedAction } = paywallStore.getState();
    navigation.goBack();
    showToast({ message: t(`paywall.plans.${planId}.activated`) });
    interruptedAction?.();
  });

  useEffect(() => {
    const previousPlanId = previousPlanIdRef.current;
    previousPlanIdRef.current = activePlanId;
    if (activePlanId && previousPlanId !== undefined && activePlanId !== previousPlanId) {
      closePaywall(activePlanId);
    }
  }, [activePlanId]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        paywallStore.setState({ interruptedAction: null }),
      ),
    [navigation],
  );
}
