import { subMinutes } from 'date-fns';
import { randomUUID } from 'node:crypto';
import { sources, type SourceRow } from '../../src/db/schema/sources.js';
import type { WorkerDependencies } from '../../src/dependencies.js';
import { readFileContent, saveFile } from '../../src/files/files.js';
import { enqueueSourceJob, type SourceChanges } from '../../src/sources/jobs/sourceQueue.js';
import { confirmSource } from '../../src/sources/review.js';
import { getSourceTemplate, type Sample } from './sourceTemplates.js';

/** Keeps the queued and the processing source in those states long enough to be seen. */
const PENDING_JOB_DELAY_SECONDS = 180;

type DemoSource = Sample & {
  ageMinutes: number;
  /** Confirms the top candidate. */
  isSaved?: boolean;
  /** Returns the source to a state before its publication. */
  pendingState?: SourceChanges;
};

/** Oldest first. */
const DEMO_SOURCES: DemoSource[] = [
  { screenshot: 'clearVenue', ageMinutes: 9_000, isSaved: true },
  { post: 'captionOnly', ageMinutes: 5_000, isSaved: true },
  { post: 'recipe', ageMinutes: 3_000 },
  { post: 'removed', ageMinutes: 1_500 },
  { screenshot: 'ambiguousVenue', ageMinutes: 70 },
  { post: 'topList', ageMinutes: 12 },
  { post: 'onScreenOnly', ageMinutes: 5 },
  {
    post: 'ambiguousChain',
    ageMinutes: 1,
    pendingState: { status: 'processing', step: 'waiting_for_video', jobName: 'analyze_video' },
  },
  {
    post: 'captionOnly',
    ageMinutes: 0,
    pendingState: { status: 'queued', jobName: 'analyze_caption' },
  },
];

async function copyFile(
  { db, fileStore }: WorkerDependencies,
  template: SourceRow,
  key: string,
  userId: string,
): Promise<string> {
  const content = await readFileContent(fileStore, { userId: template.userId, key });
  const copy = await saveFile(db, fileStore, {
    userId,
    key: randomUUID(),
    mime: 'image/jpeg',
    content,
  });
  return copy.key;
}

async function copySource(
  dependencies: WorkerDependencies,
  template: SourceRow,
  userId: string,
  { ageMinutes, isSaved, pendingState }: DemoSource,
): Promise<void> {
  const { db } = dependencies;
  const { sequenceNumber, imageKey, thumbnailKey, ...columns } = template;
  const id = randomUUID();
  await db.insert(sources).values({
    ...columns,
    ...(pendingState && {
      ...pendingState,
      errorCode: null,
      attemptCount: 0,
      heartbeatAt: new Date(),
    }),
    id,
    userId,
    imageKey: imageKey && (await copyFile(dependencies, template, imageKey, userId)),
    thumbnailKey: thumbnailKey && (await copyFile(dependencies, template, thumbnailKey, userId)),
    createdAt: subMinutes(new Date(), ageMinutes),
  });

  if (pendingState?.jobName) {
    await enqueueSourceJob(db, id, pendingState.jobName, {
      delaySeconds: PENDING_JOB_DELAY_SECONDS,
    });
  }
  const externalRef = template.match?.mentions[0]?.candidates[0]?.externalRef;
  if (isSaved && externalRef) {
    await confirmSource(db, userId, id, [{ id: randomUUID(), externalRef }]);
  }
}

/** Gives the user a source in every status. */
export async function seedSources(dependencies: WorkerDependencies, userId: string): Promise<void> {
  for (const [index, demoSource] of DEMO_SOURCES.entries()) {
    const template = await getSourceTemplate(dependencies, demoSource, index);
    await copySource(dependencies, template, userId, demoSource);
  }
}
