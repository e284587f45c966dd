import { add } from 'date-fns';
import { PERIOD_BY_PLAN_ID } from '../src/billing/plans.js';
import type { PurchaseVerifier } from '../src/billing/purchaseVerifier.js';
import { planIdSchema } from '../src/billing/schemas.js';

/** `fake:<plan id or guide price id>:<transaction id>`, as the app's fake Billing writes it. */
const FAKE_RECEIPT_PATTERN = /^fake:([\w.-]+):([\w-]{1,64})$/;

export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyReceipt(receipt) {
    const [, productId, transactionId] = FAKE_RECEIPT_PATTERN.exec(receipt) ?? [];
    if (!productId || !transactionId) return null;

    const planId = planIdSchema.safeParse(productId).data;
    if (!planId) return { kind: 'guide', transactionId, priceId: productId };
    const expiresAt = add(new Date(), PERIOD_BY_PLAN_ID[planId]);
    return { kind: 'plan', transactionId, planId, expiresAt };
  },
};
