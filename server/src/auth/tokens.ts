import { hash, randomBytes } from 'node:crypto';
import { addDays } from 'date-fns';
import type { Queryable } from '../db/client.js';
import { authTokens } from '../db/schema/auth.js';

const TOKEN_BYTES = 32;
const TOKEN_LIFETIME_DAYS = 365;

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
