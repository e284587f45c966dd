import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession, type Session } from '../auth/SessionContext';
import type { Billing, PurchaseState } from '../billing/billing';
import {
  deleteStoredReceipt,
  listStoredReceipts,
  storeReceipts,
  type StoredReceipt,
} from '../billing/storedReceipts';
import { useBilling } from '../billing/useBilling';
import { ACCOUNT_QUERY_KEY, getActivePlanId } from './account';
import { getErrorCode } from './errors';
import { GUIDES_QUERY_KEY } from './guides';
import type { Loadable } from './loadable';
import { UNPERSISTED_QUERY_OPTIONS } from './queryClient';
import type { Account, Guide, Plan, PlanId } from './schema';

const RECEIPT_REPORT_QUERY_KEY = ['receiptReport'];
const RESEND_INTERVAL_MS = 15_000;
const EMPTY_PURCHASE_STATE: PurchaseState = { planId: null, unlockedGuideIds: [], receipts: [] };

type ReceiptOutcome = 'accepted' | 'refused' | 'unsent';
type BillingMutation<Variables> = UseMutationResult<PurchaseState, Error, Variables>;

/** Rejects when the account or the guides cannot be fetched. */
async function refetchEntitlements({ queryClient }: Session): Promise<void> {
  await Promise.all(
    [ACCOUNT_QUERY_KEY, GUIDES_QUERY_KEY].map(queryKey =>
      queryClient.invalidateQueries({ queryKey }, { throwOnError: true }),
    ),
  );
}

/** The receipt stays on the device until the server has refused it or the app shows its effect. */
async function reportReceipt(
  session: Session,
  { key, receipt }: StoredReceipt,
): Promise<ReceiptOutcome> {
  try {
    await session.client.post('/billing/receipts', { receipt });
    await refetchEntitlements(session);
    await deleteStoredReceipt(key);
    return 'accepted';
  } catch (error) {
    if (getErrorCode(error) !== 'purchase_refused') return 'unsent';
    await deleteStoredReceipt(key);
    return 'refused';
  }
}

async function reportStoredReceipts(session: Session): Promise<ReceiptOutcome[]> {
  const storedReceipts = await listStoredReceipts(session.userId);
  return Promise.all(storedReceipts.map(storedReceipt => reportReceipt(session, storedReceipt)));
}

/** Reports the stored receipts at launch, on resume, and at an interval while one is unsent. */
export function useReceiptReport(): UseQueryResult<ReceiptOutcome[]> {
  const session = useSession();
  return useQuery({
    ...UNPERSISTED_QUERY_OPTIONS,
    queryKey: RECEIPT_REPORT_QUERY_KEY,
    queryFn: () => reportStoredReceipts(session),
    refetchInterval: ({ state }) => (state.data?.includes('unsent') ? RESEND_INTERVAL_MS : false),
    // A second refusal must notify observers although it equals the first.
    structuralSharing: false,
  });
}

function useBillingMutation<Variables>(
  callStore: (billing: Billing, variables: Variables) => Promise<PurchaseState>,
): BillingMutation<Variables> {
  const session = useSession();
  const billing = useBilling();
  return useMutation({
    async mutationFn(variables) {
      // Offline, this rejects before the store charges. It also fetches entitlements from another
      // device or an operator, so that `callStore` can skip a product that the user already owns.
      await refetchEntitlements(session);
      const state = await callStore(billing, variables);
      await storeReceipts(session.userId, state.receipts);
      session.queryClient.setQueryData(
        RECEIPT_REPORT_QUERY_KEY,
        await reportStoredReceipts(session),
      );
      return state;
    },
  });
}

export function usePlans(): Loadable<Plan[]> {
  const billing = useBilling();
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.listPlans() });
}

export function usePurchasePlan(): BillingMutation<PlanId> {
  const queryClient = useQueryClient();
  return useBillingMutation(async (billing, planId) => {
    const account = queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY);
    const isActive = account && getActivePlanId(account) === planId;
    return isActive ? EMPTY_PURCHASE_STATE : billing.purchase(planId);
  });
}

export function useUnlockGuide(): BillingMutation<string> {
  const queryClient = useQueryClient();
  return useBillingMutation(async (billing, guideId) => {
    const guides = queryClient.getQueryData<Guide[]>(GUIDES_QUERY_KEY);
    const isUnlocked = guides?.find(({ id }) => id === guideId)?.isUnlocked;
    return isUnlocked ? EMPTY_PURCHASE_STATE : billing.unlockGuide(guideId);
  });
}

export function useRestorePurchases(): BillingMutation<void> {
  return useBillingMutation(billing => billing.restore());
}
