import { t } from 'i18next';
import { useEffect } from 'react';
import { ACCOUNT_QUERY_KEY, useAccount } from '../../../api/account';
import { getErrorCode } from '../../../api/errors';
import { useReceiptReport } from '../../../api/purchases';
import { SOURCES_QUERY_KEY } from '../../../api/sources/sourceList';
import { useSession } from '../../../auth/SessionContext';
import { hideToast, showToast } from '../../../components/layout/Toast';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useTimeZoneSync } from '../../settings/hooks/useTimeZoneSync';
import { paywallStore } from '../paywallStore';

/** Synchronizes the time zone, the receipts and the writes that await a plan with the server. */
export function useAccountSync(): void {
  useTimeZoneSync();
  useReceiptSync();
  useBlockedWorkRelease();
  useScheduledPaywall();
  usePaywallOnPlanRequired();
}

function useReceiptSync(): void {
  const { data: outcomes } = useReceiptReport();
  useEffect(() => {
    if (outcomes?.includes('refused'))
      showToast({ message: t('errors.purchase_refused'), isError: true });
  }, [outcomes]);
}

function useBlockedWorkRelease(): void {
  const { queryClient, writeQueue } = useSession();
  const { data: account, dataUpdatedAt } = useAccount();
  const monthlyLimit = account?.quota.limit;

  useEffect(() => {
    if (account?.hasActivePlan) writeQueue.releaseWritesAwaitingPlan();
  }, [account, dataUpdatedAt, writeQueue]);

  useEffect(() => {
    // A new limit makes the server start the links that the previous one blocked.
    void queryClient.invalidateQueries({ queryKey: SOURCES_QUERY_KEY }, { cancelRefetch: false });
  }, [monthlyLimit, queryClient]);
}

function useScheduledPaywall(): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (!paywallStore.getState().isScheduled) return;
    paywallStore.setState({ isScheduled: false });
    navigation.navigate('Paywall');
  }, [navigation]);
}

/** Opens the Paywall on a 402, which means that the plan expired after the account was fetched. */
function usePaywallOnPlanRequired(): void {
  const { client, queryClient } = useSession();
  const navigation = useAppNavigation();
  useEffect(() => {
    const interceptorId = client.interceptors.response.use(undefined, (error: unknown) => {
      if (getErrorCode(error) === 'plan_required') {
        void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
        // The refused write's optimistic success toast may still be visible.
        hideToast();
        navigation.navigate('Paywall');
      }
      throw error;
    });
    return () => client.interceptors.response.eject(interceptorId);
  }, [client, navigation, queryClient]);
}
