import { hash } from '@node-rs/argon2';
import { getUser, updateUser } from '../account/users.js';
import { revokeAssistantConnections } from '../assistant/connections.js';
import type { Queryable } from '../db/client.js';
import type { UserRow } from '../db/schema/users.js';
import type { AuthenticatedUser } from './authentication.js';
import { verifyCode } from './codes.js';
import { revokeOtherTokens } from './tokens.js';

/** Sets the password after verifying `code`, and revokes every token but the caller's. */
export async function setPassword(
  db: Queryable,
  caller: AuthenticatedUser,
  { code, password }: { code: string; password: string },
): Promise<UserRow> {
  const { email } = await getUser(db, caller.id);
  await verifyCode(db, { email, purpose: 'password_change' }, code);

  const passwordHash = await hash(password);
  return db.transaction(async tx => {
    const user = await updateUser(tx, caller.id, { passwordHash });
    await revokeOtherTokens(tx, caller.id, caller.tokenHash);
    await revokeAssistantConnections(tx, caller.id);
    return user;
  });
}
