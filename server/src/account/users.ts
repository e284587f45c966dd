import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { users, type UserRow } from '../db/schema/users.js';
import { ApiError } from '../http/errors.js';

/** The row is missing when the account was deleted after the request's token was checked. */
function requireUser([user]: UserRow[], userId: string): UserRow {
  if (!user) throw new ApiError('unauthorized', `No user with id=${userId}`);
  return user;
}

export async function getUser(db: Queryable, userId: string): Promise<UserRow> {
  return requireUser(await db.select().from(users).where(eq(users.id, userId)), userId);
}

/**
 * Serializes the user's writes until `tx` ends. NO KEY UPDATE does not block the foreign key
 * checks of other transactions' inserts.
 */
export async function lockUser(tx: Queryable, userId: string): Promise<UserRow> {
  const rows = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  return requireUser(rows, userId);
}

/** Runs `write` in a transaction that holds the lock on the user's row. */
export function runWithUserLock<Result>(
  db: Queryable,
  userId: string,
  write: (tx: Queryable, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async tx => write(tx, await lockUser(tx, userId)));
}

export async function updateUser(
  db: Queryable,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  const rows = await db.update(users).set(changes).where(eq(users.id, userId)).returning();
  return requireUser(rows, userId);
}

export async function findUserByEmail(db: Queryable, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}
