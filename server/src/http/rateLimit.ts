import { normalizeIP } from '@fastify/rate-limit';
import { addSeconds } from 'date-fns';
import { lte, sql } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { rateLimits } from '../db/schema/auth.js';
import { ApiError } from './errors.js';

export interface RateLimitRule {
  name: string;
  maxRequests: number;
  windowSeconds: number;
}

/**
 * Counts one request by `subject` and throws `rate_limited` past `rule.maxRequests`. The count is
 * in PostgreSQL, so it holds across processes. A rollback would undo it: call it outside a transaction.
 */
export async function consumeRateLimit(
  db: Queryable,
  rule: RateLimitRule,
  subject: string,
): Promise<void> {
  const now = new Date();
  const resetsAt = addSeconds(now, rule.windowSeconds);
  const hasWindowEnded = lte(rateLimits.resetsAt, now);
  const [window] = await db
    .insert(rateLimits)
    .values({ subject, ruleName: rule.name, requestCount: 1, resetsAt })
    .onConflictDoUpdate({
      target: [rateLimits.subject, rateLimits.ruleName],
      set: {
        requestCount: sql`CASE WHEN ${hasWindowEnded} THEN 1 ELSE ${rateLimits.requestCount} + 1 END`,
        resetsAt: sql`CASE WHEN ${hasWindowEnded} THEN excluded.resets_at ELSE ${rateLimits.resetsAt} END`,
      },
    })
    .returning();

  if (window && window.requestCount > rule.maxRequests) {
    throw new ApiError(
      'rate_limited',
      `${rule.name} allows ${rule.maxRequests} requests in ${rule.windowSeconds} s`,
      { retryAt: window.resetsAt.toISOString() },
    );
  }
}

/** Counts an IPv6 client by its /64 subnet, in which it can choose any address. */
export function consumeIpRateLimit(
  db: Queryable,
  rule: RateLimitRule,
  ipAddress: string,
): Promise<void> {
  return consumeRateLimit(db, rule, normalizeIP(ipAddress));
}
