import type { Entitlements, Guide, Plan, PlanId } from '../api/schema';

export const BILLING_FAILURES = ['cancelled', 'unavailable', 'refused'] as const;

export type BillingFailure = (typeof BILLING_FAILURES)[number];

export class BillingError extends Error {
  constructor(readonly reason: BillingFailure) {
    super(`Billing failed with reason=${reason}`);
  }
}

/** The plan and the guides that a call bought or restored. */
export interface PurchaseState extends Entitlements {
  /** The store's proofs of purchase. The server grants access once the app has reported them. */
  receipts: string[];
}

/** The store. Its failures are `BillingError`s. */
export interface Billing {
  listPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseState>;
  restore(): Promise<PurchaseState>;
  listGuides(): Promise<Guide[]>;
  unlockGuide(guideId: string): Promise<PurchaseState>;
}
