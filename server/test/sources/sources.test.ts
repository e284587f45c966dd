import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createSampleLink, createSampleShortLink } from '../../dev/samples/posts.js';
import { MediaError } from '../../src/clues/mediaError.js';
import { sources } from '../../src/db/schema/sources.js';
import { runSourceJob } from '../../src/sources/jobs/runSourceJob.js';
import { EXPIRED_PLAN, NO_PLAN } from '../billing/billingFixtures.js';
import { advanceClock } from '../support/clock.js';
import {
  app,
  createUser,
  dependencies,
  sendRequest,
  uploadFile,
  workerDependencies,
} from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import { getQuotaUsed, listSources, submitSample, submitUrl } from './sourceRequests.js';

const VIDEO_URL = createSampleLink('captionOnly');
const BLOCKED_ERROR = new MediaError('platform_blocked', 'HTTP Error 429');

async function insertSources(user, status, sourceCount) {
  const rows = Array.from({ length: sourceCount }, () => ({
    id: randomUUID(),
    userId: user.id,
    kind: 'video_link',
    status,
  }));
  await db.insert(sources).values(rows);
  return rows.map(row => row.id);
}

afterEach(() => {
  vi.restoreAllMocks();
});

describe('POST /sources', () => {
  it('queues the link in shared text, without its tracking parameters', async () => {
    const response = await submitUrl(await createUser(), `So good! ${VIDEO_URL}?_t=abc&_r=1 #food`);

    expect(response.json()).toMatchObject({
      kind: 'video_link',
      url: VIDEO_URL,
      platform: 'tiktok_like',
      status: 'queued',
      errorCode: null,
    });
  });

  it.each([
    ['no plan', NO_PLAN],
    ['an expired plan', EXPIRED_PLAN],
  ])('answers 402 with %s', async (_description, plan) => {
    const response = await submitUrl(await createUser(plan), VIDEO_URL);

    expect([response.statusCode, response.json().code]).toEqual([402, 'plan_required']);
  });

  it.each(['', 'best ramen', 'https://example.com/video/1', 'https://www.tiktok.com/@chef', '\0'])(
    'refuses %j as an unsupported link',
    async url => {
      const response = await submitUrl(await createUser(), url);

      expect([response.statusCode, response.json().code]).toEqual([422, 'unsupported_link']);
    },
  );

  it('refuses a body with both a url and an imageKey', async () => {
    const body = { id: randomUUID(), url: VIDEO_URL, imageKey: randomUUID() };

    const response = await sendRequest(await createUser(), 'POST', '/sources', body);

    expect(response.json().message).toContain('exactly one of url and imageKey');
  });

  it('refuses a PDF as a screenshot', async () => {
    const user = await createUser();
    const imageKey = (await uploadFile(user, '%PDF-1.4\n')).json().key;

    const response = await sendRequest(user, 'POST', '/sources', { id: randomUUID(), imageKey });

    expect(response.json().code).toBe('unsupported_file_type');
  });

  it("answers 404 for another user's imageKey", async () => {
    const imageKey = (await uploadFile(await createUser(), '%PDF-1.4\n')).json().key;

    const response = await sendRequest(await createUser(), 'POST', '/sources', {
      id: randomUUID(),
      imageKey,
    });

    expect(response.statusCode).toBe(404);
  });

  it("answers 404 for the id of another user's source", async () => {
    const id = await submitSample(await createUser());

    const response = await submitUrl(await createUser(), VIDEO_URL, id);

    expect(response.statusCode).toBe(404);
  });

  it('refuses a source beyond 1,000 unfinished ones', async () => {
    const user = await createUser();
    await insertSources(user, 'needs_review', 1_000);

    const response = await submitUrl(user, VIDEO_URL);

    expect(response.json()).toMatchObject({ code: 'limit_exceeded', reason: 'inbox_full' });
  });
});

describe('duplicates', () => {
  it.each([
    ['other tracking parameters', `${VIDEO_URL}?is_from_webapp=1`],
    ['its short link', createSampleShortLink('captionOnly')],
  ])('returns the existing source for a video shared again with %s', async (_description, url) => {
    const user = await createUser();
    const existingSource = (await submitUrl(user, VIDEO_URL)).json();

    const response = await submitUrl(user, url);

    expect(response.json()).toEqual(existingSource);
  });

  it.each([
    [29, 1],
    [31, 2],
  ])('holds, after a second share %i days later, %i source(s)', async (dayCount, expectedCount) => {
    const user = await createUser();
    await submitUrl(user, VIDEO_URL);
    advanceClock({ days: dayCount });

    await submitUrl(user, VIDEO_URL);

    expect(await listSources(user)).toHaveLength(expectedCount);
  });

  it('recognizes a short link that could not be resolved the first time', async () => {
    const [user, shortLink] = [await createUser(), createSampleShortLink('captionOnly')];
    vi.spyOn(dependencies.videoFetcher, 'resolveShortLink').mockRejectedValueOnce(BLOCKED_ERROR);
    const existingSource = (await submitUrl(user, shortLink)).json();

    const response = await submitUrl(user, shortLink);

    expect(response.json().id).toBe(existingSource.id);
  });

  describe('a short link that only its job resolves, to a video that was shared before', () => {
    let user, existingSource;

    beforeEach(async () => {
      user = await createUser();
      existingSource = (await submitUrl(user, createSampleLink('removed'))).json();
      vi.spyOn(dependencies.videoFetcher, 'resolveShortLink').mockRejectedValueOnce(BLOCKED_ERROR);
      const { id } = (await submitUrl(user, createSampleShortLink('removed'))).json();

      await runSourceJob(workerDependencies, 'analyze_caption', id);
    });

    it('leaves only the existing source', async () => {
      expect(await listSources(user)).toEqual([existingSource]);
    });

    it('is not counted', async () => {
      expect(await getQuotaUsed(user)).toBe(1);
    });
  });

  it('counts concurrent shares of one video once', async () => {
    const user = await createUser();

    await Promise.all(Array.from({ length: 8 }, () => submitUrl(user, VIDEO_URL)));

    expect(await getQuotaUsed(user)).toBe(1);
  });

  it('answers every copy of a repeated request with the same source', async () => {
    const [user, id] = [await createUser(), randomUUID()];

    const responses = await Promise.all([1, 2, 3].map(() => submitUrl(user, VIDEO_URL, id)));

    expect(responses.map(response => response.json().id)).toEqual([id, id, id]);
  });

  it("does not treat another user's share as a duplicate", async () => {
    await submitUrl(await createUser(), VIDEO_URL);
    const id = randomUUID();

    const response = await submitUrl(await createUser(), VIDEO_URL, id);

    expect(response.json().id).toBe(id);
  });
});

describe('GET /sources', () => {
  function pollSources(user, etag = '') {
    const headers = { authorization: `Bearer ${user.token}`, 'if-none-match': etag };
    return app.inject({ url: '/sources', headers });
  }

  it('holds every unfinished source and the 50 newest finished ones, newest first', async () => {
    const user = await createUser();
    const unfinishedIds = await insertSources(user, 'needs_correction', 60);
    const finishedIds = await insertSources(user, 'saved', 70);

    const ids = (await listSources(user)).map(source => source.id);

    expect(ids).toEqual([...unfinishedIds, ...finishedIds.slice(-50)].reverse());
  });

  it('returns the older finished sources at nextCursor', async () => {
    const user = await createUser();
    await insertSources(user, 'needs_review', 1);
    const [oldestId] = await insertSources(user, 'no_place', 51);
    const { nextCursor } = (await pollSources(user)).json();

    const response = await sendRequest(user, 'GET', `/sources?cursor=${nextCursor}`);

    expect(response.json()).toMatchObject({ sources: [{ id: oldestId }], nextCursor: null });
  });

  it('answers an unchanged poll with 304 after one query', async () => {
    const user = await createUser();
    const { etag } = (await pollSources(user)).headers;
    const querySpy = vi.spyOn(db.$client, 'query');

    const response = await pollSources(user, etag);

    expect([response.statusCode, querySpy.mock.calls.length]).toEqual([304, 1]);
  });

  it.each([
    ['added', user => submitSample(user)],
    ['deleted', (user, id) => sendRequest(user, 'DELETE', `/sources/${id}`)],
  ])('answers a poll with 200 after a source is %s', async (_description, changeSources) => {
    const user = await createUser();
    const id = await submitSample(user);
    const { etag } = (await pollSources(user)).headers;

    await changeSources(user, id);

    expect((await pollSources(user, etag)).statusCode).toBe(200);
  });

  it("does not accept another account's ETag", async () => {
    const { etag } = (await pollSources(await createUser())).headers;

    const response = await pollSources(await createUser(), etag);

    expect(response.statusCode).toBe(200);
  });
});
