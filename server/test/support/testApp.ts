// Importing this module gives the test file the real app on its own database.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addYears } from 'date-fns';
import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { afterAll } from 'vitest';
import { fakePurchaseVerifier } from '../../dev/fakePurchaseVerifier.js';
import { offlineVideoFetcher } from '../../dev/offlineVideoFetcher.js';
import { buildApp } from '../../src/app.js';
import { issueToken } from '../../src/auth/tokens.js';
import { createTextRecognizer } from '../../src/clues/ocr/textRecognizer.js';
import { parseConfig, parseWorkerConfig } from '../../src/config.js';
import { users } from '../../src/db/schema/users.js';
import { createFileStore } from '../../src/files/fileStore.js';
import { createQueueOptions } from '../../src/jobs/queueOptions.js';
import { createTasks } from '../../src/jobs/tasks.js';
import { databaseUrl, db, logger } from './testDatabase.js';

export const sentEmails = [];
export const filesDirectory = await mkdtemp(join(tmpdir(), 'bitepin-test-'));

export const dependencies = {
  config: parseConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://127.0.0.1',
    PUBLIC_URL: 'http://localhost:3000',
  }),
  logger,
  db,
  mailer: { sendEmail: async email => void sentEmails.push(email) },
  fileStore: await createFileStore({ FILES_DIRECTORY: filesDirectory }),
  purchaseVerifier: fakePurchaseVerifier,
  videoFetcher: offlineVideoFetcher,
};

const workerConfig = parseWorkerConfig({ DATABASE_URL: databaseUrl });

export const workerDependencies = {
  ...dependencies,
  config: workerConfig,
  textRecognizer: createTextRecognizer(workerConfig),
};

export const app = await buildApp(dependencies);

afterAll(async () => {
  await app.close();
  await workerDependencies.textRecognizer.close();
  await rm(filesDirectory, { recursive: true });
});

/** Inserts a user, by default with an active monthly plan, and returns its row with a `token`. */
export async function createUser(overrides = {}) {
  const [user] = await db
    .insert(users)
    .values({
      email: `${randomUUID()}@example.com`,
      planTier: 'monthly',
      planExpiresAt: addYears(new Date(), 1),
      quotaMonth: new Date().toISOString().slice(0, 'YYYY-MM'.length),
      ...overrides,
    })
    .returning();
  return { ...user, token: await issueToken(db, user.id) };
}

export function sendRequest(user, method, url, payload) {
  return app.inject({ method, url, payload, headers: { authorization: `Bearer ${user.token}` } });
}

export function uploadFile(user, content, key = randomUUID()) {
  const form = new FormData();
  form.set('file', new Blob([content]), 'upload');
  return sendRequest(user, 'POST', `/files?id=${key}`, form);
}

/** Runs the jobs that are due, and the jobs that those enqueue. */
export function runPendingJobs() {
  return runOnce(createQueueOptions(workerDependencies), createTasks(workerDependencies));
}

/** Runs every enqueued job now, also one that is scheduled for later. */
export async function runDelayedJobs() {
  await db.execute(sql`
    SELECT FROM graphile_worker.reschedule_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs), run_at := now()
    )`);
  await runPendingJobs();
}
