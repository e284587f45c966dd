import { subDays } from 'date-fns';
import { and, eq, lt, notExists } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { assistantClients, assistantConnections, assistantTokens } from '../db/schema/assistant.js';

const UNUSED_CLIENT_RETENTION_DAYS = 7;

/**
 * Deletes expired tokens, connections without a token, and clients that no user ever approved.
 * An approved client stays, because an assistant reuses its `client_id` when it reconnects.
 */
export async function deleteExpiredAssistantRecords(db: Queryable): Promise<void> {
  const now = new Date();
  await db.delete(assistantTokens).where(lt(assistantTokens.expiresAt, now));

  const connectionTokens = db
    .select()
    .from(assistantTokens)
    .where(eq(assistantTokens.connectionId, assistantConnections.id));
  await db.delete(assistantConnections).where(notExists(connectionTokens));

  await db
    .delete(assistantClients)
    .where(
      and(
        eq(assistantClients.wasApproved, false),
        lt(assistantClients.createdAt, subDays(now, UNUSED_CLIENT_RETENTION_DAYS)),
      ),
    );
}
