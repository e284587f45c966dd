import { once as memoizeOnce } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';
import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { parseFileStoreConfig } from '../../src/config.js';
import { createFileStore } from '../../src/files/fileStore.js';
import {
  createUniqueLink,
  getQuotaUsed,
  getSource,
  listSources,
  readScreenshot,
  recoverSourcesNow,
  submitSample,
} from '../sources/sourceRequests.js';
import { skipUnlessInstalled } from '../support/executables.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import { createUser } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import {
  buildDirectory,
  killProcesses,
  spawnEntryPoint,
  startApi,
  temporaryDirectory,
  WAIT_OPTIONS,
} from './processes.js';
import { startSeaweedFs } from './seaweedFs.js';

const WORKER_EXECUTABLES = ['ffmpeg', 'ffprobe', 'pocketsphinx_batch'];
const DEV_CONTENT_PATTERN = /from '[./]+\/dev\/|bitepin-dev-password|bitepin\.test|fakePurchase/;

let user;

// Started first, because it takes several seconds to accept requests.
const seaweedFs = await startSeaweedFs();
await importSampleIndex(db);

afterAll(seaweedFs.stop);

beforeEach(async () => {
  user = await createUser();
});

function fetchAsUser(api, path, options = {}) {
  return fetch(api.url + path, {
    ...options,
    headers: { authorization: `Bearer ${user.token}`, ...options.headers },
  });
}

function postJson(api, path, body) {
  return fetchAsUser(api, path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

async function waitForStatus(sourceId, status) {
  await expect.poll(() => getSource(user, sourceId), WAIT_OPTIONS).toMatchObject({ status });
}

it('builds without anything from dev/', async () => {
  const paths = (await readdir(buildDirectory, { recursive: true })).filter(path =>
    path.endsWith('.js'),
  );

  const contents = await Promise.all(
    paths.map(path => readFile(join(buildDirectory, path), 'utf8')),
  );

  expect(paths.filter((_path, index) => DEV_CONTENT_PATTERN.test(contents[index]))).toEqual([]);
});

describe('the API process', () => {
  afterEach(killProcesses);

  it("refuses the dev verifier's receipts", async () => {
    const api = await startApi();

    const response = await postJson(api, '/billing/receipts', {
      receipt: `fake:yearly:${randomUUID()}`,
    });

    expect((await response.json()).code).toBe('purchase_refused');
  });

  it('answers a request in progress before it exits on SIGTERM', async () => {
    const api = await startApi();
    const request = createRequest(`${api.url}/account`, {
      method: 'PATCH',
      headers: {
        authorization: `Bearer ${user.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(request, 'continue');

    api.subprocess.kill('SIGTERM');
    await vi.waitFor(() => expect(fetch(`${api.url}/health`)).rejects.toThrow(), WAIT_OPTIONS);
    const [response] = await once(request.end('{"timeZone": "Asia/Tokyo"}'), 'response');

    expect([response.statusCode, (await api.subprocess).exitCode]).toEqual([200, 0]);
  });
});

describe('the worker process', () => {
  beforeEach(context => skipUnlessInstalled(context, ...WORKER_EXECUTABLES));
  afterEach(killProcesses);

  it('refuses to start without an executable, and names it', async () => {
    const result = await spawnEntryPoint('worker.js', { YT_DLP_PATH: 'missing-yt-dlp' });

    expect([result.exitCode, result.stderr]).toEqual([1, 'Executables not found: missing-yt-dlp']);
  });

  it('finishes its job before it exits on SIGTERM', async () => {
    const id = await submitSample(user);
    const markerPath = join(temporaryDirectory, id);
    const worker = spawnEntryPoint('worker.js', { FAKE_WAIT_FOR_FILE: markerPath });
    await waitForStatus(id, 'processing');

    worker.kill('SIGTERM');
    await writeFile(markerPath, '');

    expect([(await worker).exitCode, (await getSource(user, id)).status]).toEqual([
      0,
      'needs_review',
    ]);
  });

  it('finishes the source of a worker that was killed mid-job, and counts it once', async () => {
    const id = await submitSample(user);
    spawnEntryPoint('worker.js', { FAKE_WAIT_FOR_FILE: join(temporaryDirectory, id) });
    await waitForStatus(id, 'processing');
    await killProcesses();

    spawnEntryPoint('worker.js');
    await recoverSourcesNow(user);

    await waitForStatus(id, 'needs_review');
    expect(await getQuotaUsed(user)).toBe(1);
  });

  it('fails a source whose video crashes the worker every time', async () => {
    const environment = { FAKE_CRASH_ON_DOWNLOAD: 'true', FAKE_CAPTION: 'wait for it' };
    const id = await submitSample(user);
    for (let crashCount = 0; crashCount < 3; crashCount++) {
      await spawnEntryPoint('worker.js', environment);
      await recoverSourcesNow(user);
    }

    spawnEntryPoint('worker.js', environment);

    await waitForStatus(id, 'failed');
  });
});

describe('two API processes and two workers on an S3 store', () => {
  const startCluster = memoizeOnce(async () => {
    const environment = { ...(await seaweedFs.createBucket()), FILES_DIRECTORY: undefined };
    spawnEntryPoint('worker.js', environment);
    spawnEntryPoint('worker.js', environment);
    const apis = await Promise.all([startApi(environment), startApi(environment)]);
    return { apis, fileStore: await createFileStore(parseFileStoreConfig(environment)) };
  });
  let apis, fileStore;

  async function uploadScreenshot(api) {
    const form = new FormData();
    form.set('file', new Blob([await readScreenshot()]));
    const response = await fetchAsUser(api, '/files', { method: 'POST', body: form });
    return (await response.json()).key;
  }

  function postToBothApis(requestCount, path, createBody) {
    return Promise.all(
      Array.from({ length: requestCount }, (_, index) =>
        postJson(apis[index % 2], path, createBody()),
      ),
    );
  }

  beforeEach(async context => {
    skipUnlessInstalled(context, 'weed', ...WORKER_EXECUTABLES);
    ({ apis, fileStore } = await startCluster());
  });
  afterAll(killProcesses);

  it('analyze a screenshot that one API received and the other submitted', async () => {
    const id = randomUUID();

    await postJson(apis[1], '/sources', { id, imageKey: await uploadScreenshot(apis[0]) });

    await waitForStatus(id, 'needs_review');
  });

  it('process exactly the remaining quota', async () => {
    user = await createUser({ quotaUsed: 40 });

    await postToBothApis(20, '/sources', () => ({ id: randomUUID(), url: createUniqueLink() }));

    await expect
      .poll(async () => (await listSources(user)).map(source => source.status), WAIT_OPTIONS)
      .toEqual([...Array(10).fill('queued'), ...Array(10).fill('needs_review')]);
  });

  it('share the limit of 5 code requests for an address', async () => {
    const responses = await postToBothApis(8, '/auth/code/request', () => ({ email: user.email }));

    expect(responses.filter(response => response.ok)).toHaveLength(5);
  });

  it("purge a deleted account's files", async () => {
    const path = `${user.id}/${await uploadScreenshot(apis[0])}`;
    expect(await fileStore.fileExists(path)).toBe(true);

    await fetchAsUser(apis[1], '/account', { method: 'DELETE' });

    await expect.poll(() => fileStore.fileExists(path), WAIT_OPTIONS).toBe(false);
  });
});
