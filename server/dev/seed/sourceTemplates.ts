// A hidden account holds sources that the real pipeline analyzes once. Demo accounts copy them.
import { readFile } from 'node:fs/promises';
import { getCurrentMonth } from '../../src/billing/quota.js';
import type { SourceRow } from '../../src/db/schema/sources.js';
import { users } from '../../src/db/schema/users.js';
import type { WorkerDependencies } from '../../src/dependencies.js';
import { saveFile } from '../../src/files/files.js';
import { createSource } from '../../src/sources/createSource.js';
import { runSourceJob } from '../../src/sources/jobs/runSourceJob.js';
import { findSourceRow } from '../../src/sources/readSources.js';
import { getSampleScreenshotPath } from '../samples/mediaPaths.js';
import { createSampleLink, type SamplePostName } from '../samples/posts.js';
import type { SampleScreenshotName } from '../samples/screenshots.js';

const TEMPLATE_ID_PREFIX = '00000000-0000-4000-8000-';
const TEMPLATE_USER_ID = `${TEMPLATE_ID_PREFIX}000000000000`;
/** Far above the serials of the preview's sample links, so that those are not duplicates. */
const FIRST_TEMPLATE_SERIAL = 999_900;

export type Sample = { post: SamplePostName } | { screenshot: SampleScreenshotName };

async function addSource(
  dependencies: WorkerDependencies,
  id: string,
  sample: Sample,
  serial: number,
): Promise<void> {
  const { db, fileStore } = dependencies;
  const userId = TEMPLATE_USER_ID;
  await db
    .insert(users)
    .values({
      id: userId,
      email: 'source-templates@bitepin.test',
      planTier: 'yearly',
      planExpiresAt: new Date('2100-01-01'),
      quotaMonth: getCurrentMonth('UTC'),
    })
    .onConflictDoNothing();

  if ('post' in sample) {
    await createSource(dependencies, userId, { id, url: createSampleLink(sample.post, serial) });
  } else {
    const content = await readFile(getSampleScreenshotPath(sample.screenshot));
    await saveFile(db, fileStore, { userId, key: id, mime: 'image/jpeg', content });
    await createSource(dependencies, userId, { id, imageKey: id });
  }
}

/** Returns the analyzed source number `index`, adding and analyzing `sample` on the first call. */
export async function getSourceTemplate(
  dependencies: WorkerDependencies,
  sample: Sample,
  index: number,
): Promise<SourceRow> {
  const serial = FIRST_TEMPLATE_SERIAL + index;
  const id = TEMPLATE_ID_PREFIX + String(serial).padStart(12, '0');
  for (;;) {
    const source = await findSourceRow(dependencies.db, TEMPLATE_USER_ID, id);
    if (!source) await addSource(dependencies, id, sample, serial);
    else if (source.jobName) await runSourceJob(dependencies, source.jobName, id);
    else return source;
  }
}
