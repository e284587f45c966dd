import { and, desc, eq, exists, gt } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { assistantClients, assistantConnections, assistantTokens } from '../db/schema/assistant.js';
import { createNotFoundError } from '../http/errors.js';
import type { AssistantConnection } from './schemas.js';

/** Newest first. Omits a connection that has expired or whose code was never exchanged. */
export async function listConnections(
  db: Queryable,
  userId: string,
): Promise<AssistantConnection[]> {
  const unexpiredRefreshTokens = db
    .select()
    .from(assistantTokens)
    .where(
      and(
        eq(assistantTokens.connectionId, assistantConnections.id),
        eq(assistantTokens.kind, 'refresh'),
        gt(assistantTokens.expiresAt, new Date()),
      ),
    );
  const rows = await db
    .select({ connection: assistantConnections, clientName: assistantClients.name })
    .from(assistantConnections)
    .innerJoin(assistantClients, eq(assistantClients.id, assistantConnections.clientId))
    .where(and(eq(assistantConnections.userId, userId), exists(unexpiredRefreshTokens)))
    .orderBy(desc(assistantConnections.createdAt));

  return rows.map(({ connection, clientName }) => ({
    id: connection.id,
    clientName,
    redirectHost: new URL(connection.redirectUri).hostname,
    createdAt: connection.createdAt.toISOString(),
    lastUsedAt: connection.lastUsedAt?.toISOString() ?? null,
  }));
}

export async function recordConnectionUse(db: Queryable, connectionId: string): Promise<void> {
  await db
    .update(assistantConnections)
    .set({ lastUsedAt: new Date() })
    .where(eq(assistantConnections.id, connectionId));
}

export async function deleteConnection(
  db: Queryable,
  userId: string,
  connectionId: string,
): Promise<void> {
  const { rowCount } = await db
    .delete(assistantConnections)
    .where(and(eq(assistantConnections.id, connectionId), eq(assistantConnections.userId, userId)));
  if (!rowCount) throw createNotFoundError('assistant connection', connectionId);
}

export async function revokeAssistantConnections(db: Queryable, userId: string): Promise<void> {
  await db.delete(assistantConnections).where(eq(assistantConnections.userId, userId));
}
