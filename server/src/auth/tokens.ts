import { hash, randomBytes } from 'node:crypto';
import { addDays, differenceInDays } from 'date-fns';
import { and, eq, ne } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { authTokens } from '../db/schema/auth.js';

const TOKEN_BYTES = 32;
const TOKEN_LIFETIME_DAYS = 365;
const TOKEN_RENEWAL_INTERVAL_DAYS = 7;

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns a new bearer token for `userId`. Only its hash is stored. */
export async function issueToken(db: Queryable, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const expiresAt = addDays(new Date(), TOKEN_LIFETIME_DAYS);
  await db.insert(authTokens).values({ tokenHash: hashToken(token), userId, expiresAt });
  return token;
}

/** Extends the lifetime of a token in use, with at most one write per renewal interval. */
export async function renewToken(
  db: Queryable,
  tokenHash: string,
  currentExpiresAt: Date,
): Promise<void> {
  const expiresAt = addDays(new Date(), TOKEN_LIFETIME_DAYS);
  if (differenceInDays(expiresAt, currentExpiresAt) < TOKEN_RENEWAL_INTERVAL_DAYS) return;
  await db.update(authTokens).set({ expiresAt }).where(eq(authTokens.tokenHash, tokenHash));
}

export async function revokeToken(db: Queryable, tokenHash: string): Promise<void> {
  await db.delete(authTokens).where(eq(authTokens.tokenHash, tokenHash));
}

export async function revokeOtherTokens(
  db: Queryable,
  userId: string,
  currentTokenHash: string,
): Promise<void> {
  await db
    .delete(authTokens)
    .where(and(eq(authTokens.userId, userId), ne(authTokens.tokenHash, currentTokenHash)));
}
