import type { AxiosInstance } from 'axios';
import type { Entitlements, Guide, Plan } from '../api/schema';
import { BillingError, type Billing } from './billing';

/** The `Billing` of a build without a store: purchases reject, and `restore` reads the server. */
export function createServerBilling(client: AxiosInstance): Billing {
  return {
    async listPlans() {
      const { data } = await client.get<{ plans: Plan[] }>('/billing/plans');
      return data.plans;
    },
    async listGuides() {
      const { data } = await client.get<{ guides: Guide[] }>('/guides');
      return data.guides;
    },
    async restore() {
      const { data } = await client.get<Entitlements>('/billing/entitlements');
      return { ...data, receipts: [] };
    },
    purchase: () => Promise.reject(new BillingError('unavailable')),
    unlockGuide: () => Promise.reject(new BillingError('unavailable')),
  };
}
