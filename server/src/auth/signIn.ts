import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { hashSync, verify } from '@node-rs/argon2';
import { findUserByEmail } from '../account/users.js';
import { getCurrentMonth } from '../billing/quota.js';
import type { Queryable } from '../db/client.js';
import { users, type UserRow } from '../db/schema/users.js';
import { ApiError } from '../http/errors.js';
import { consumeIpRateLimit } from '../http/rateLimit.js';
import { verifyCode } from './codes.js';
import { checkWithLockout } from './lockout.js';

/** Limits attempts that are spread over many addresses, which the lockout does not count. */
const IP_RATE_LIMIT = { name: 'sign_ins_per_ip', maxRequests: 300, windowSeconds: 600 };

/** Verified when there is no stored hash, so that response time does not reveal an account. */
const DUMMY_PASSWORD_HASH = hashSync(randomUUID());

interface SignInRequest {
  email: string;
  ipAddress: string;
  timeZone?: string;
}

async function upsertUser(db: Queryable, email: string, timeZone?: string): Promise<UserRow> {
  const [user] = await db
    .insert(users)
    .values({ email, timeZone, quotaMonth: getCurrentMonth(timeZone ?? 'UTC') })
    .onConflictDoUpdate({ target: users.email, set: { email, timeZone } })
    .returning();
  assert(user);
  return user;
}

/** Returns the user of `email`. The first verified code creates the account. */
export async function authenticateWithCode(
  db: Queryable,
  { email, code, ipAddress, timeZone }: SignInRequest & { code: string },
): Promise<UserRow> {
  await consumeIpRateLimit(db, IP_RATE_LIMIT, ipAddress);
  await verifyCode(db, { email, purpose: 'sign_in' }, code);
  return upsertUser(db, email, timeZone);
}

export async function authenticateWithPassword(
  db: Queryable,
  { email, password, ipAddress, timeZone }: SignInRequest & { password: string },
): Promise<UserRow> {
  await consumeIpRateLimit(db, IP_RATE_LIMIT, ipAddress);
  await checkWithLockout(db, { email, purpose: 'sign_in' }, async tx => {
    const user = await findUserByEmail(tx, email);
    if (await verify(user?.passwordHash ?? DUMMY_PASSWORD_HASH, password)) return null;
    return new ApiError('invalid_credentials', 'The email or the password does not match');
  });
  return upsertUser(db, email, timeZone);
}
