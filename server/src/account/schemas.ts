import { z } from 'zod';
import { planTierSchema } from '../billing/schemas.js';

const MAX_TIME_ZONE_LENGTH = 64;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .trim()
  .max(MAX_TIME_ZONE_LENGTH)
  .refine(isTimeZone, 'Expected an IANA time zone, such as Europe/Madrid');

export const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    hasPassword: z.boolean(),
    timeZone: z.string(),
    planTier: planTierSchema.describe('Remains set after the plan has expired.'),
    planExpiresAt: z.iso.datetime().nullable(),
    hasActivePlan: z.boolean(),
    quota: z.object({
      used: z.int(),
      limit: z.int().describe('0 without an active plan.'),
      resetsAt: z.iso.datetime(),
    }),
  })
  .meta({ id: 'Account' });

export type Account = z.infer<typeof accountSchema>;
