import { buildSource } from '../../../test/support/buildSource';
import { fetchSourceList } from '../sources/sourceList';
import { getPollInterval } from '../sources/sourceQueries';

it.each([
  [{ status: 'processing' }, 1_000],
  [{ status: 'processing', step: 'waiting_to_retry' }, 15_000],
  [{ status: 'queued', errorCode: 'quota_exceeded' }, false],
  [{ status: 'needs_review' }, false],
])('gives %j the poll interval %p', (fields, expectedInterval) => {
  expect(getPollInterval([buildSource(fields)])).toBe(expectedInterval);
});

it('keeps the cached list when the server answers 304 to its ETag', async () => {
  const cachedList = { sources: [], nextCursor: null, pageCount: 1, etag: '"7"' };
  const client = {
    get: async (_url, { headers }) => ({
      status: headers['If-None-Match'] === '"7"' ? 304 : 200,
      headers: {},
    }),
  };

  expect(await fetchSourceList(client, cachedList)).toBe(cachedList);
});
