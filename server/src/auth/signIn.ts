import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { hashSync, verify } from '@node-rs/argon2';
import type { Account } from '../account/schemas.js';
import { serializeAccount } from '../account/serializeAccount.js';
import { findUserByEmail, updateUser } from '../account/users.js';
import { getCurrentMonth } from '../billing/quota.js';
import type { Queryable } from '../db/client.js';
import { users, type UserRow } from '../db/schema/users.js';
import { ApiError } from '../http/errors.js';
import { consumeIpRateLimit } from '../http/rateLimit.js';
import { verifyCode } from './codes.js';
import { checkWithLockout } from './lockout.js';
import { issueToken } from './tokens.js';

/** Limits attempts that are spread over many addresses, which the lockout does not count. */
const IP_RATE_LIMIT = { name: 'sign_ins_per_ip', maxRequests: 300, windowSeconds: 600 };

/** Verified when there is no stored hash, so that response time does not reveal an account. */
const DUMMY_PASSWORD_HASH = hashSync(randomUUID());

interface SignInRequest {
  email: string;
  ipAddress: string;
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'The email or the password does not match');
}

/** Returns the user of `email`. The first verified code creates the account, in `timeZone`. */
export async function authenticateWithCode(
  db: Queryable,
  { email, code, ipAddress, timeZone = 'UTC' }: SignInRequest & { code: string; timeZone?: string },
): Promise<UserRow> {
  await consumeIpRateLimit(db, IP_RATE_LIMIT, ipAddress);
  await verifyCode(db, { email, purpose: 'sign_in' }, code);

  const [user] = await db
    .insert(users)
    .values({ email, timeZone, quotaMonth: getCurrentMonth(timeZone) })
    // Unlike DO NOTHING, an update returns the existing row.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  assert(user);
  return user;
}

export async function authenticateWithPassword(
  db: Queryable,
  { email, password, ipAddress }: SignInRequest & { password: string },
): Promise<UserRow> {
  await consumeIpRateLimit(db, IP_RATE_LIMIT, ipAddress);
  const user = await findUserByEmail(db, email);
  await checkWithLockout(db, { email, purpose: 'sign_in' }, async () => {
    const isMatch = await verify(user?.passwordHash ?? DUMMY_PASSWORD_HASH, password);
    return isMatch ? null : createCredentialsError();
  });
  assert(user);
  return user;
}

/** Issues a token for an authenticated `user` and stores the device's `timeZone`. */
export function startSession(
  db: Queryable,
  user: UserRow,
  timeZone = user.timeZone,
): Promise<{ token: string; account: Account }> {
  return db.transaction(async tx => {
    const updatedUser = await updateUser(tx, user.id, { timeZone });
    // A password change since the authentication could not revoke this token.
    if (updatedUser.passwordHash !== user.passwordHash) throw createCredentialsError();
    return { token: await issueToken(tx, user.id), account: serializeAccount(updatedUser) };
  });
}
