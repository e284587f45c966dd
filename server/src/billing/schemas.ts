import { z } from 'zod';
import { planTier } from '../db/schema/users.js';

export const planTierSchema = z.enum(planTier.enumValues);
export const planIdSchema = planTierSchema.exclude(['none']).meta({ id: 'PlanId' });

export const priceSchema = z
  .object({
    amount: z.number().describe('In the major unit, such as 4.99.'),
    currency: z.string().describe('ISO 4217.'),
  })
  .meta({ id: 'Price' });

export const planSchema = z
  .object({ id: planIdSchema, monthlyVideoLimit: z.int(), price: priceSchema })
  .meta({ id: 'Plan' });

export const entitlementsSchema = z
  .object({
    planId: planIdSchema.nullable().describe('The active plan.'),
    unlockedGuideIds: z.array(z.uuid()),
  })
  .meta({ id: 'Entitlements' });

export type PlanId = z.infer<typeof planIdSchema>;
export type Plan = z.infer<typeof planSchema>;
export type Entitlements = z.infer<typeof entitlementsSchema>;
