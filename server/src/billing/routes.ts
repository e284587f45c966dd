import { z } from 'zod';
import type { RoutePlugin } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { consumeRateLimit } from '../http/rateLimit.js';
import { getEntitlements, redeemPurchase } from './entitlements.js';
import { PLANS } from './plans.js';
import { entitlementsSchema, planSchema } from './schemas.js';

const MAX_RECEIPT_LENGTH = 100_000;
const RECEIPT_RATE_LIMIT = { name: 'receipts_per_user', maxRequests: 60, windowSeconds: 600 };

export const billingRoutes: RoutePlugin = async (app, { db, purchaseVerifier }) => {
  app.get(
    '/billing/plans',
    {
      schema: {
        operationId: 'listPlans',
        response: { 200: z.object({ plans: z.array(planSchema) }) },
      },
    },
    async () => ({ plans: Object.values(PLANS) }),
  );

  app.get(
    '/billing/entitlements',
    { schema: { operationId: 'getEntitlements', response: { 200: entitlementsSchema } } },
    request => getEntitlements(db, request.user.id),
  );

  app.post(
    '/billing/receipts',
    {
      schema: {
        operationId: 'redeemReceipt',
        body: z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
        response: { 200: entitlementsSchema },
      },
    },
    async ({ user, body }) => {
      await consumeRateLimit(db, RECEIPT_RATE_LIMIT, user.id);
      const purchase = await purchaseVerifier.verifyReceipt(body.receipt);
      if (!purchase) throw new ApiError('purchase_refused', 'The verifier refused the receipt');

      await redeemPurchase(db, user.id, purchase);
      return getEntitlements(db, user.id);
    },
  );
};
