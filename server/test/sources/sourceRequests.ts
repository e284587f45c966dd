import { subMinutes } from 'date-fns';
import { and, eq, isNotNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { getSampleScreenshotPath } from '../../dev/samples/mediaPaths.js';
import { createSampleLink } from '../../dev/samples/posts.js';
import { sources } from '../../src/db/schema/sources.js';
import { enqueueJob } from '../../src/jobs/enqueueJob.js';
import { dependencies, runPendingJobs, sendRequest, uploadFile } from '../support/testApp.js';

let nextSerial = 1;

export function submitUrl(user, url, id = randomUUID()) {
  return sendRequest(user, 'POST', '/sources', { id, url });
}

export function createUniqueLink(sampleName = 'captionOnly') {
  return createSampleLink(sampleName, nextSerial++);
}

/** Submits a new video of the sample post `sampleName` and returns the source's id. */
export async function submitSample(user, sampleName = 'captionOnly') {
  const id = randomUUID();
  await submitUrl(user, createUniqueLink(sampleName), id);
  return id;
}

export function readScreenshot(sampleName = 'clearVenue') {
  return readFile(getSampleScreenshotPath(sampleName));
}

export async function submitScreenshot(user, sampleName = 'clearVenue') {
  const id = randomUUID();
  const upload = await uploadFile(user, await readScreenshot(sampleName));
  await sendRequest(user, 'POST', '/sources', { id, imageKey: upload.json().key });
  return id;
}

export async function getSource(user, id) {
  return (await sendRequest(user, 'GET', `/sources/${id}`)).json();
}

export async function listSources(user) {
  return (await sendRequest(user, 'GET', '/sources')).json().sources;
}

/** Submits a sample post, runs the jobs that are due, and returns the source. */
export async function analyzeSample(user, sampleName = 'captionOnly') {
  const id = await submitSample(user, sampleName);
  await runPendingJobs();
  return getSource(user, id);
}

export async function getQuotaUsed(user) {
  return (await sendRequest(user, 'GET', '/account')).json().quota.used;
}

export async function runPeriodicJob(jobName) {
  await enqueueJob(dependencies.db, jobName, {});
  await runPendingJobs();
}

/** Makes the heartbeats stale and enqueues the recovery, which otherwise takes up to 90 s. */
export async function recoverSourcesNow(user) {
  await dependencies.db
    .update(sources)
    .set({ heartbeatAt: subMinutes(new Date(), 1) })
    .where(and(eq(sources.userId, user.id), isNotNull(sources.jobName)));
  await enqueueJob(dependencies.db, 'recover_stalled_sources', {});
}

export async function listStoredFiles(user) {
  const entries = await dependencies.fileStore.list('', { deep: true }).toArray();
  return entries.filter(entry => entry.isFile && entry.path.startsWith(user.id));
}
