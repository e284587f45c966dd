import assert from 'node:assert';
import { addMinutes, isFuture } from 'date-fns';
import type { Queryable } from '../db/client.js';
import { authChallenges, type ChallengeRow } from '../db/schema/auth.js';
import { ApiError } from '../http/errors.js';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MINUTES = 10;

export type ChallengeKey = Pick<ChallengeRow, 'email' | 'purpose'>;

/** Resolves to the error to answer with, or to null for a valid credential. */
type CredentialCheck = (tx: Queryable, challenge: ChallengeRow) => Promise<ApiError | null>;

/** In a transaction, this also locks the row until the transaction ends. */
export async function upsertChallenge(
  db: Queryable,
  { email, purpose }: ChallengeKey,
  changes: Partial<ChallengeRow> = {},
): Promise<ChallengeRow> {
  const set = { ...changes, updatedAt: new Date() };
  const [challenge] = await db
    .insert(authChallenges)
    .values({ ...set, email, purpose })
    .onConflictDoUpdate({ target: [authChallenges.email, authChallenges.purpose], set })
    .returning();
  assert(challenge);
  return challenge;
}

export function requireNoLockout({ lockedUntil }: ChallengeRow): void {
  if (lockedUntil && isFuture(lockedUntil)) {
    throw new ApiError('account_locked', `Locked after ${MAX_FAILURE_COUNT} failed attempts`, {
      retryAt: lockedUntil.toISOString(),
    });
  }
}

/** Returns `error`, with `retryAt` added when this failure starts a lockout. */
async function recordFailure(
  tx: Queryable,
  challenge: ChallengeRow,
  error: ApiError,
): Promise<ApiError> {
  const failureCount = challenge.failureCount + 1;
  if (failureCount < MAX_FAILURE_COUNT) {
    await upsertChallenge(tx, challenge, { failureCount });
    return error;
  }
  const lockedUntil = addMinutes(new Date(), LOCKOUT_MINUTES);
  await upsertChallenge(tx, challenge, { failureCount: 0, lockedUntil });
  return new ApiError(error.code, error.message, {
    ...error.details,
    retryAt: lockedUntil.toISOString(),
  });
}

/** Runs one `checkCredential` at a time per `key`, so concurrent attempts are counted exactly. */
export async function checkWithLockout(
  db: Queryable,
  key: ChallengeKey,
  checkCredential: CredentialCheck,
): Promise<void> {
  // Throwing the failure inside the transaction would roll its count back.
  const failure = await db.transaction(async tx => {
    const challenge = await upsertChallenge(tx, key);
    requireNoLockout(challenge);

    const error = await checkCredential(tx, challenge);
    if (error) return recordFailure(tx, challenge, error);
    await upsertChallenge(tx, key, { failureCount: 0 });
    return null;
  });
  if (failure) throw failure;
}
