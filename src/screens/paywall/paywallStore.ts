import { createStore } from 'zustand';
import type { Account } from '../../api/schema';

interface PaywallState {
  /** Whether the Paywall opens once the signed-in screens have mounted. */
  isScheduled: boolean;
  /** What the user was doing. It is not a route parameter, because those must be serializable. */
  interruptedAction: (() => void) | null;
}

export const paywallStore = createStore<PaywallState>(() => ({
  isScheduled: false,
  interruptedAction: null,
}));

export function schedulePaywallUnlessSubscribed(account: Account): void {
  paywallStore.setState({ isScheduled: !account.hasActivePlan, interruptedAction: null });
}
