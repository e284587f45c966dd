import { t } from 'i18next';
import { useEffect } from 'react';
import { ACCOUNT_QUERY_KEY, useAccount, useUpdateTimeZone } from '../../../api/account';
import { getErrorCode } from '../../../api/errors';
import { useReceiptReport } from '../../../api/purchases';
import { SOURCES_QUERY_KEY } from '../../../api/sources/sourceList';
import { useSession } from '../../../auth/SessionContext';
import { showToast } from '../../../components/layout/Toast';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { subscribeToResume } from '../../../offline/connectivity';
import { useServices } from '../../../services/ServicesContext';
import { paywallStore } from '../paywallStore';

/** Keeps the account, its purchases and the work that waits for a plan in step with the server. */
export function useAccountSync(): void {
  useTimeZoneSync();
  useReceiptSync();
  useBlockedWorkRelease();
  useScheduledPaywall();
  usePaywallOnPlanRequired();
}

function useTimeZoneSync(): void {
  const { getDeviceLocale } = useServices();
  const { mutate: updateTimeZone } = useUpdateTimeZone();
  const storedTimeZone = useAccount().data?.timeZone;
  useEffect(() => {
    const syncTimeZone = (): void => {
      const { timeZone } = getDeviceLocale();
      if (storedTimeZone && timeZone !== storedTimeZone) updateTimeZone(timeZone);
    };
    syncTimeZone();
    return subscribeToResume(syncTimeZone);
  }, [getDeviceLocale, storedTimeZone, updateTimeZone]);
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

/** Covers a plan that has ended since the account was last fetched. */
function usePaywallOnPlanRequired(): void {
  const { client, queryClient } = useSession();
  const navigation = useAppNavigation();
  useEffect(() => {
    const interceptorId = client.interceptors.response.use(undefined, (error: unknown) => {
      if (getErrorCode(error) === 'plan_required') {
        void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
        navigation.navigate('Paywall');
      }
      throw error;
    });
    return () => client.interceptors.response.eject(interceptorId);
  }, [client, navigation, queryClient]);
}
