import { add, type Duration } from 'date-fns';
import type { PurchaseVerifier } from '../src/billing/purchaseVerifier.js';
import { planIdSchema, type PlanId } from '../src/billing/schemas.js';

/** `fake:<plan id or guide price id>:<transaction id>`, as the app's fake Billing writes it. */
const FAKE_RECEIPT_PATTERN = /^fake:([\w.-]+):([\w-]{1,64})$/;

const DURATION_BY_PLAN_ID: Record<PlanId, Duration> = {
  weekly: { weeks: 1 },
  monthly: { months: 1 },
  yearly: { years: 1 },
};

export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyReceipt(receipt) {
    const [, productId, transactionId] = FAKE_RECEIPT_PATTERN.exec(receipt) ?? [];
    if (!productId || !transactionId) return null;

    const planId = planIdSchema.safeParse(productId).data;
    if (!planId) return { kind: 'guide', transactionId, priceId: productId };
    const expiresAt = add(new Date(), DURATION_BY_PLAN_ID[planId]);
    return { kind: 'plan', transactionId, planId, expiresAt };
  },
};
