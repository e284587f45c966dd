import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../../api/errors';
import { useRestorePurchases } from '../../../api/purchases';
import { BillingError, type PurchaseState } from '../../../billing/billing';
import { Button } from '../../../components/common/Button';
import { showToast } from '../../../components/layout/Toast';

/** Restores purchases and shows the outcome in a toast. */
export function RestoreButton({ isDisabled }: { isDisabled?: boolean }): ReactElement {
  const { t } = useTranslation();
  const restore = useRestorePurchases();

  function showRestoredState({ planId, unlockedGuideIds }: PurchaseState): void {
    if (planId) showToast({ message: t(`paywall.plans.${planId}.activated`) });
    else if (unlockedGuideIds.length > 0) showToast({ message: t('paywall.restore.guidesOnly') });
    else showToast({ message: t('paywall.restore.nothing'), isError: true });
  }

  function showError(error: Error): void {
    const message =
      error instanceof BillingError ? t(`paywall.restore.${error.reason}`) : getErrorMessage(error);
    showToast({ message, isError: true });
  }

  return (
    <Button
      variant="text"
      label={t('paywall.restore.label')}
      isLoading={restore.isPending}
      isDisabled={isDisabled}
      onPress={() =>
        restore.mutate(undefined, { onSuccess: showRestoredState, onError: showError })
      }
      style={styles.button}
    />
  );
}

// Makes a large label wrap within a 320 pt header.
const styles = StyleSheet.create({ button: { maxWidth: 200 } });
