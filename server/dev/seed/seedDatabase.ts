import { findUserByEmail, updateUser } from '../../src/account/users.js';
import { guides } from '../../src/db/schema/guides.js';
import type { WorkerDependencies } from '../../src/dependencies.js';
import { importSampleIndex } from '../sampleIndex.js';
import { seedGuides } from './guides.js';
import { createDevUser, getPlanAndQuota, TEST_LOGINS } from './users.js';

/** Adds the sample data and the test logins that the database lacks. */
export async function seedDatabase(dependencies: WorkerDependencies): Promise<void> {
  const { db } = dependencies;
  if ((await db.$count(guides)) === 0) {
    await importSampleIndex(db);
    await db.transaction(seedGuides);
  }

  for (const { email, state } of TEST_LOGINS) {
    const user = await findUserByEmail(db, email);
    const planAndQuota = getPlanAndQuota(state);
    if (!user) {
      // The address is set last, so that an interrupted start leaves no half-seeded login.
      const { id } = await createDevUser(dependencies, state);
      await updateUser(db, id, { email });
    } else if (user.quotaMonth < planAndQuota.quotaMonth) {
      // A new month would otherwise reset the quota that the login is meant to show.
      await updateUser(db, user.id, planAndQuota);
    }
  }
}
