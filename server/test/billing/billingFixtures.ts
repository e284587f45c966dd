import { randomUUID } from 'node:crypto';
import { sendRequest } from '../support/testApp.js';

export const NO_PLAN = { planTier: 'none', planExpiresAt: null };
export const EXPIRED_PLAN = { planExpiresAt: new Date('2020-01-01') };

export function createReceipt(productId) {
  return `fake:${productId}:${randomUUID()}`;
}

export function sendReceipt(user, receipt) {
  return sendRequest(user, 'POST', '/billing/receipts', { receipt });
}
