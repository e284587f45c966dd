import getPort from 'get-port';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';
import pg from 'pg';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { buildApp } from '../../src/app.js';
import { createSmtpMailer } from '../../src/auth/mailer.js';
import { startWorker } from '../../src/jobs/startWorker.js';
import { checkFileStore } from '../../src/operations/checks.js';
import {
  analyzeSample,
  createUniqueLink,
  getQuotaUsed,
  getSource,
  listSources,
  listStoredFiles,
  recoverSourcesNow,
  submitSample,
  submitScreenshot,
  submitUrl,
} from '../sources/sourceRequests.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import {
  app,
  createUser,
  dependencies,
  filesDirectory,
  runDelayedJobs,
  runPendingJobs,
  uploadFile,
  workerDependencies,
} from '../support/testApp.js';
import { databaseUrl, db } from '../support/testDatabase.js';

const PDF = '%PDF-1.4\n'.padEnd(100_000);
const WAIT_OPTIONS = { timeout: 40_000 };

let user;

await importSampleIndex(db);
await checkFileStore(dependencies.fileStore);
const apiUrl = await app.listen({ host: '127.0.0.1', port: 0 });

beforeEach(async () => {
  vi.restoreAllMocks();
  user = await createUser();
});

it('answers 503 to a code request while the SMTP server is down', async () => {
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${await getPort()}`, 'no-reply@bitepin.test');
  const appWithoutSmtp = await buildApp({ ...dependencies, mailer });

  const response = await appWithoutSmtp.inject({
    method: 'POST',
    url: '/auth/code/request',
    payload: { email: user.email },
  });

  expect([response.statusCode, response.json().code]).toEqual([503, 'email_unavailable']);
});

it('frees the pool slot of a connection that is lost before BEGIN', async () => {
  const pool = db.$client;
  pool.once('acquire', client => client.end());

  await expect(db.transaction(vi.fn())).rejects.toThrow('begin');

  expect(pool.idleCount).toBe(pool.totalCount);
});

describe('a failing file store', () => {
  /** Replaces the store's directory with a regular file while `action` runs. */
  async function runWithoutFileStore(action) {
    const movedDirectory = `${filesDirectory}-moved`;
    await rename(filesDirectory, movedDirectory);
    await writeFile(filesDirectory, '');
    try {
      return await action();
    } finally {
      await rm(filesDirectory);
      await rename(movedDirectory, filesDirectory);
    }
  }

  it('answers an upload with 503 and accepts it after the recovery', async () => {
    const key = randomUUID();

    const failedResponse = await runWithoutFileStore(() => uploadFile(user, PDF, key));
    await uploadFile(user, PDF, key);

    expect(failedResponse.statusCode).toBe(503);
    expect(await listStoredFiles(user)).toMatchObject([{ path: join(user.id, key) }]);
  });

  it('publishes a video without its thumbnail', async () => {
    const source = await runWithoutFileStore(() => analyzeSample(user));

    expect(source).toMatchObject({ status: 'needs_review', thumbnailKey: null });
  });

  it('delays a screenshot until the recovery', async () => {
    vi.spyOn(workerDependencies.textRecognizer, 'recognizeText').mockResolvedValue([]);
    const id = await submitScreenshot(user);

    await runWithoutFileStore(runPendingJobs);
    await runDelayedJobs();

    expect((await getSource(user, id)).status).toBe('no_place');
  });
});

describe('an upload that is cut off', () => {
  const PARTIAL_BODY = `--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n${PDF.slice(0, 50_000)}`;

  function createUploadHeaders() {
    return {
      authorization: `Bearer ${user.token}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    };
  }

  it('is refused when the body ends before its closing boundary', async () => {
    const response = await fetch(`${apiUrl}/files`, {
      method: 'POST',
      headers: createUploadHeaders(),
      body: PARTIAL_BODY,
    });

    expect([response.status, await listStoredFiles(user)]).toEqual([400, []]);
  });

  it('is stored in full when it is repeated after a closed connection', async () => {
    const key = randomUUID();
    const clientRequest = createRequest(`${apiUrl}/files?id=${key}`, {
      method: 'POST',
      headers: createUploadHeaders(),
    });
    clientRequest.write(PARTIAL_BODY);
    const [serverRequest, serverResponse] = await once(app.server, 'request');
    await vi.waitUntil(() => serverRequest.readableDidRead, WAIT_OPTIONS);
    clientRequest.destroy();
    await Promise.all([once(clientRequest, 'error'), once(serverResponse, 'close')]);

    const response = await uploadFile(user, PDF, key);

    expect(response.json().sizeBytes).toBe(PDF.length);
  });
});

describe('a running worker', () => {
  beforeEach(() => startWorker(workerDependencies).stop);

  /** Ends every other connection to this test file's database. */
  async function dropConnections() {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
    await client.end();
  }

  /** Repeats the request after a 503, as the app's write queue does. */
  async function submitUntilAnswered() {
    const [url, id] = [createUniqueLink(), randomUUID()];
    await vi.waitUntil(
      async () => (await submitUrl(user, url, id)).statusCode !== 503,
      WAIT_OPTIONS,
    );
  }

  async function listStatusesAfterRecovery() {
    await recoverSourcesNow(user);
    return (await listSources(user)).map(source => source.status);
  }

  it('loses and doubles no source when PostgreSQL connections are dropped under load', async () => {
    for (let round = 0; round < 2; round++) {
      const submissions = Array.from({ length: 15 }, submitUntilAnswered);
      await Promise.race(submissions);
      await dropConnections();
      await Promise.all(submissions);
    }

    await expect
      .poll(listStatusesAfterRecovery, { ...WAIT_OPTIONS, interval: 2_000 })
      .toEqual(Array(30).fill('needs_review'));
    expect(await getQuotaUsed(user)).toBe(30);
  });

  it('publishes a caption while a video job hangs', async () => {
    const downloads = new EventTarget();
    const downloadSpy = vi
      .spyOn(workerDependencies.videoFetcher, 'downloadVideo')
      .mockReturnValue(once(downloads, 'end').then(() => null));
    await submitSample(user, 'recipe');
    await vi.waitUntil(() => downloadSpy.mock.calls.length > 0, WAIT_OPTIONS);

    const id = await submitSample(user, 'captionOnly');

    await expect
      .poll(() => getSource(user, id), WAIT_OPTIONS)
      .toMatchObject({ status: 'needs_review' });
    downloads.dispatchEvent(new Event('end'));
  });
});
