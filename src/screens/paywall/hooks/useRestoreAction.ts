import { t } from 'i18next';
import { getErrorMessage } from '../../../api/errors';
import { useRestorePurchases } from '../../../api/purchases';
import { BillingError, type PurchaseState } from '../../../billing/billing';
import { showToast } from '../../../components/layout/Toast';

function showRestoredState({ planId, unlockedGuideIds }: PurchaseState): void {
  if (planId) return showToast({ message: t(`paywall.plans.${planId}.activated`) });
  const hasGuides = unlockedGuideIds.length > 0;
  showToast({
    message: t(hasGuides ? 'paywall.restore.guidesOnly' : 'paywall.restore.nothing'),
    isError: !hasGuides,
  });
}

function showRestoreError(error: Error): void {
  const message =
    error instanceof BillingError ? t(`paywall.restore.${error.reason}`) : getErrorMessage(error);
  showToast({ message, isError: true });
}

/** Restores purchases and shows the outcome in a toast. */
export function useRestoreAction(): { isRestoring: boolean; restorePurchases(): void } {
  const { isPending, mutate } = useRestorePurchases();
  return {
    isRestoring: isPending,
    restorePurchases: () =>
      mutate(undefined, { onSuccess: showRestoredState, onError: showRestoreError }),
  };
}
