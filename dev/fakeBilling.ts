import type { AxiosInstance } from 'axios';
import { v4 as createUuid } from 'uuid';
import type { Plan } from '../src/api/schema';
import { BillingError, type Billing, type BillingFailure } from '../src/billing/billing';
import { createServerBilling } from '../src/billing/serverBilling';

const FIXED_PLANS: Plan[] = [
  { id: 'yearly', monthlyVideoLimit: 300, price: { amount: 39.99, currency: 'USD' } },
  { id: 'monthly', monthlyVideoLimit: 50, price: { amount: 6.99, currency: 'USD' } },
  { id: 'weekly', monthlyVideoLimit: 50, price: { amount: 2.99, currency: 'USD' } },
];

/** Only the dev server's fake verifier accepts this format. */
function createReceipt(productId: string): string {
  return `fake:${productId}:${createUuid()}`;
}

/**
 * A store that succeeds instantly. While `getForcedFailure` returns a failure, `purchase`,
 * `restore` and `unlockGuide` throw it.
 */
export function createFakeBilling(
  client: AxiosInstance,
  getForcedFailure: () => BillingFailure | null = () => null,
): Billing {
  const serverBilling = createServerBilling(client);

  function throwForcedFailure(): void {
    const failure = getForcedFailure();
    if (failure) throw new BillingError(failure);
  }

  return {
    listPlans: async () => FIXED_PLANS,
    listGuides: () => serverBilling.listGuides(),
    async purchase(planId) {
      throwForcedFailure();
      return { planId, unlockedGuideIds: [], receipts: [createReceipt(planId)] };
    },
    async restore() {
      throwForcedFailure();
      return serverBilling.restore();
    },
    async unlockGuide(guideId) {
      throwForcedFailure();
      const guide = (await serverBilling.listGuides()).find(({ id }) => id === guideId);
      if (!guide) throw new BillingError('unavailable');
      return {
        planId: null,
        unlockedGuideIds: [guideId],
        receipts: [createReceipt(guide.priceId)],
      };
    },
  };
}
