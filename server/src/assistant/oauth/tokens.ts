import { differenceInSeconds } from 'date-fns';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { hashToken } from '../../auth/tokens.js';
import type { Queryable } from '../../db/client.js';
import {
  assistantConnections,
  assistantTokens,
  type AssistantConnectionRow,
  type AssistantTokenRow,
} from '../../db/schema/assistant.js';

export interface StoredToken {
  connection: AssistantConnectionRow;
  expiresAt: Date;
}

interface NewToken extends Pick<AssistantTokenRow, 'kind' | 'expiresAt'> {
  value: string;
}

/** Two conversations of one assistant can refresh concurrently, which is not a replay. */
const REFRESH_REPLAY_GRACE_SECONDS = 60;

export async function insertTokens(
  db: Queryable,
  connectionId: string,
  tokens: NewToken[],
): Promise<void> {
  await db.insert(assistantTokens).values(
    tokens.map(({ value, ...fields }) => ({
      ...fields,
      connectionId,
      tokenHash: hashToken(value),
    })),
  );
}

export async function findToken(
  db: Queryable,
  kind: AssistantTokenRow['kind'],
  value: string,
): Promise<StoredToken | undefined> {
  const [token] = await db
    .select({ connection: assistantConnections, expiresAt: assistantTokens.expiresAt })
    .from(assistantTokens)
    .innerJoin(assistantConnections, eq(assistantConnections.id, assistantTokens.connectionId))
    .where(and(eq(assistantTokens.tokenHash, hashToken(value)), eq(assistantTokens.kind, kind)));
  return token;
}

/** Deletes the connection that `value` belongs to, and with it every token of that connection. */
export async function revokeConnectionByToken(db: Queryable, value: string): Promise<void> {
  const connectionIds = db
    .select({ id: assistantTokens.connectionId })
    .from(assistantTokens)
    .where(eq(assistantTokens.tokenHash, hashToken(value)));
  await db.delete(assistantConnections).where(inArray(assistantConnections.id, connectionIds));
}

/**
 * Redeems a code or a refresh token, and returns false if it was used before. A replay means that
 * two parties hold the value, so it also revokes the connection.
 */
export async function redeemToken(db: Queryable, value: string): Promise<boolean> {
  const now = new Date();
  const hasValue = eq(assistantTokens.tokenHash, hashToken(value));
  const { rowCount } = await db
    .update(assistantTokens)
    .set({ redeemedAt: now })
    .where(and(hasValue, isNull(assistantTokens.redeemedAt)));
  if (rowCount) return true;

  const [token] = await db.select().from(assistantTokens).where(hasValue);
  const isConcurrentRefresh =
    token?.kind === 'refresh' &&
    differenceInSeconds(now, token.redeemedAt ?? now) < REFRESH_REPLAY_GRACE_SECONDS;
  if (!isConcurrentRefresh) await revokeConnectionByToken(db, value);
  return false;
}
