import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { runWithUserLock } from '../../src/account/users.js';
import { files } from '../../src/db/schema/files.js';
import { sources } from '../../src/db/schema/sources.js';
import { tripDocuments } from '../../src/db/schema/trips.js';
import { deleteOrphanedFiles } from '../../src/files/fileDeletion.js';
import { listStoredFiles, readScreenshot, runPeriodicJob } from '../sources/sourceRequests.js';
import { advanceClock } from '../support/clock.js';
import { createUser, runDelayedJobs, sendRequest, uploadFile } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import { attachDocument, createTrip, fetchTrip, storeDocumentFile } from '../trips/tripFixtures.js';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const screenshot = await readScreenshot();

let user;

function createPdf(sizeBytes) {
  return Buffer.from('%PDF-1.4\n'.padEnd(sizeBytes));
}

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

beforeEach(async () => {
  user = await createUser();
});

describe('POST /files', () => {
  it.each([
    ['image/jpeg', () => screenshot],
    ['image/png', () => createImage(8, 8).png().toBuffer()],
    ['image/webp', () => createImage(8, 8).webp().toBuffer()],
    ['application/pdf', () => createPdf(100)],
  ])('detects %s from the content', async (mime, createContent) => {
    const [content, key] = [await createContent(), randomUUID()];

    const response = await uploadFile(user, content, key);

    expect(response.json()).toEqual({ key, mime, sizeBytes: content.length });
  });

  it('accepts a file of exactly 20 MB', async () => {
    const response = await uploadFile(user, createPdf(MAX_FILE_BYTES));

    expect(response.json().sizeBytes).toBe(MAX_FILE_BYTES);
  });

  it.each([
    ['a file 1 byte over 20 MB', 'file_too_large', () => createPdf(MAX_FILE_BYTES + 1)],
    ['a file of 21 MB', 'file_too_large', () => createPdf(21 * 1024 * 1024)],
    ['an empty file', 'unsupported_file_type', () => ''],
    ['an HTML page', 'unsupported_file_type', () => '<html><script>alert(1)</script>'],
    ['a GIF', 'unsupported_file_type', () => createImage(8, 8).gif().toBuffer()],
    ['a truncated JPEG', 'unreadable_file', () => screenshot.subarray(0, screenshot.length / 2)],
    [
      'an image 20,001 pixels high',
      'image_too_large',
      () => createImage(1, 20_001).png().toBuffer(),
    ],
  ])('refuses %s with %s', async (_description, expectedCode, createContent) => {
    const response = await uploadFile(user, await createContent());

    expect([response.json().code, await listStoredFiles(user)]).toEqual([expectedCode, []]);
  });

  it.each([
    ['a JSON body', { file: 'x' }],
    ['a form without a file', new FormData()],
  ])('answers 400 for %s', async (_description, body) => {
    expect((await sendRequest(user, 'POST', '/files', body)).statusCode).toBe(400);
  });

  it('answers 402 without a plan', async () => {
    const response = await uploadFile(await createUser({ planTier: 'none' }), screenshot);

    expect(response.statusCode).toBe(402);
  });

  it("refuses a file beyond the account's 5 GB", async () => {
    const row = { userId: user.id, mime: 'application/pdf', sizeBytes: 1024 ** 3 };
    await db.insert(files).values(Array.from({ length: 5 }, () => ({ ...row, key: randomUUID() })));

    const response = await uploadFile(user, screenshot);

    expect(response.json()).toMatchObject({ code: 'limit_exceeded', reason: 'storage_full' });
  });

  it('keeps the first file when a key is uploaded again', async () => {
    const firstFile = (await uploadFile(user, screenshot)).json();

    const response = await uploadFile(user, createPdf(100), firstFile.key);

    expect(response.json()).toEqual(firstFile);
  });

  it("answers 404 for the key of another user's file", async () => {
    const { key } = (await uploadFile(user, screenshot)).json();

    const response = await uploadFile(await createUser(), createPdf(100), key);

    expect(response.statusCode).toBe(404);
  });
});

describe('GET /files/:key', () => {
  it('returns the content with its type to the owner', async () => {
    const { key } = (await uploadFile(user, screenshot, randomUUID().toUpperCase())).json();

    const response = await sendRequest(user, 'GET', `/files/${key}`);

    expect([response.headers['content-type'], response.rawPayload.equals(screenshot)]).toEqual([
      'image/jpeg',
      true,
    ]);
  });

  it('answers 404 to another user', async () => {
    const { key } = (await uploadFile(user, screenshot)).json();

    const response = await sendRequest(await createUser(), 'GET', `/files/${key}`);

    expect(response.statusCode).toBe(404);
  });
});

describe('the clean-up of orphaned files', () => {
  async function hasBlockedStatement() {
    const { rowCount } = await db.$client.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount > 0;
  }

  async function runCleanupAfterDays(dayCount) {
    advanceClock({ days: dayCount });
    await runPeriodicJob('delete_orphaned_files');
    await runDelayedJobs();
  }

  it.each([
    [6, 1],
    [8, 0],
  ])(
    'leaves, %i days after an unreferenced upload, %i file(s)',
    async (dayCount, expectedCount) => {
      await uploadFile(user, screenshot);

      await runCleanupAfterDays(dayCount);

      expect(await listStoredFiles(user)).toHaveLength(expectedCount);
    },
  );

  it('keeps a file that a source references', async () => {
    const imageKey = (await uploadFile(user, screenshot)).json().key;
    await db
      .insert(sources)
      .values({ id: randomUUID(), userId: user.id, kind: 'screenshot', imageKey });

    await runCleanupAfterDays(8);

    expect(await listStoredFiles(user)).toHaveLength(1);
  });

  it('keeps a file that is being attached to a trip', async () => {
    const [trip, document] = [await createTrip(user), await storeDocumentFile(user)];
    advanceClock({ days: 8 });

    let cleanup;
    await runWithUserLock(db, user.id, async tx => {
      await tx.insert(tripDocuments).values({ ...document, tripId: trip.id });
      cleanup = deleteOrphanedFiles(db);
      await vi.waitUntil(hasBlockedStatement, { timeout: 20_000 });
    });
    await cleanup;

    expect((await fetchTrip(user, trip)).documents).toMatchObject([document]);
  });

  it('keeps a file that a trip document references', async () => {
    await attachDocument(user, await createTrip(user), await storeDocumentFile(user));

    await runCleanupAfterDays(8);

    expect(await listStoredFiles(user)).toHaveLength(1);
  });
});
