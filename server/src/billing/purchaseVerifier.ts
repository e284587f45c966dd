import type { PlanId } from './schemas.js';

/** `transactionId` is the store's id for one payment. A renewal has a new one. */
export type VerifiedPurchase =
  | { kind: 'plan'; transactionId: string; planId: PlanId; expiresAt: Date }
  | { kind: 'guide'; transactionId: string; priceId: string };

export interface PurchaseVerifier {
  /**
   * Resolves to null for an invalid `receipt`, which the app then discards. Rejects when the
   * store is unreachable, so that the app sends `receipt` again.
   */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}

/** The verifier of a deployment without a store, where operators grant access with the CLI. */
export const refusingPurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: async () => null,
};
