import { AxiosError } from 'axios';
import { WriteQueue } from '../writeQueue';

const NETWORK_ERROR = new AxiosError('Network Error', AxiosError.ERR_NETWORK);

function createApiError(code) {
  return new AxiosError(code, undefined, undefined, null, { data: { code, message: code } });
}

function createQueue(storedEntries = []) {
  const dependencies = {
    saveEntries: jest.fn(async () => {}),
    sendWrite: jest.fn(async () => undefined),
    removeFile: jest.fn(async () => {}),
    onWritesSent: jest.fn(),
    onStorageError: jest.fn(),
  };
  const queue = new WriteQueue(storedEntries, dependencies);
  return {
    queue,
    ...dependencies,
    getSentTypes: () => dependencies.sendWrite.mock.calls.map(([write]) => write.type),
    getEntries: () => queue.store.getState().entries,
  };
}

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('does not send a write before it is stored', async () => {
  const { queue, saveEntries, sendWrite } = createQueue();
  saveEntries.mockReturnValue(new Promise(() => {}));

  queue.enqueueWrite({ type: 'first' });
  await advanceTime();

  expect(sendWrite).not.toHaveBeenCalled();
});

it('reports a storage failure and still sends the write', async () => {
  const { queue, saveEntries, onStorageError, getSentTypes } = createQueue();
  saveEntries.mockRejectedValueOnce(new Error('disk full'));

  queue.enqueueWrite({ type: 'first' });
  await advanceTime();

  expect(onStorageError).toHaveBeenCalledTimes(1);
  expect(getSentTypes()).toEqual(['first']);
});

it('keeps the order when the first write has to be retried', async () => {
  const { queue, sendWrite, getSentTypes } = createQueue();
  sendWrite.mockRejectedValueOnce(NETWORK_ERROR).mockRejectedValueOnce(NETWORK_ERROR);

  queue.enqueueWrite({ type: 'first' });
  queue.enqueueWrite({ type: 'second' });
  await advanceTime(5_000);

  expect(getSentTypes()).toEqual(['first', 'first', 'first', 'second']);
});

it('keeps a write pending after a 401', async () => {
  const { queue, sendWrite, getEntries } = createQueue();
  sendWrite.mockRejectedValue(createApiError('unauthorized'));

  queue.enqueueWrite({ type: 'first' });
  await advanceTime();

  expect(getEntries()).toMatchObject([{ state: 'pending' }]);
});

it('sends later writes after a refused one', async () => {
  const { queue, sendWrite, getEntries } = createQueue();
  sendWrite.mockRejectedValueOnce(createApiError('not_found'));

  queue.enqueueWrite({ type: 'first' });
  queue.enqueueWrite({ type: 'second' });
  await advanceTime();

  expect(getEntries()).toMatchObject([
    { write: { type: 'first' }, state: 'refused', errorCode: 'not_found' },
  ]);
});

it.each([
  ['the same field', { placeId: 'a', changes: { note: 'new' } }, 0],
  ['another field', { placeId: 'a', changes: { name: 'new' } }, 1],
  ['another record', { placeId: 'b', changes: { note: 'new' } }, 1],
])(
  'after a refused edit, an accepted edit of %s (%j) leaves %d entries',
  async (_description, fields, expectedCount) => {
    const { queue, sendWrite, getEntries } = createQueue();
    sendWrite.mockRejectedValueOnce(createApiError('conflict'));

    queue.enqueueWrite({ type: 'updatePlace', placeId: 'a', changes: { note: 'old' } });
    queue.enqueueWrite({ type: 'updatePlace', ...fields });
    await advanceTime();

    expect(getEntries()).toHaveLength(expectedCount);
  },
);

it('cancels the writes that depend on a cancelled creation', async () => {
  const { queue, sendWrite, getSentTypes } = createQueue();
  sendWrite.mockRejectedValueOnce(createApiError('limit_exceeded'));
  const entryId = queue.enqueueWrite({ type: 'createTrip', newId: 'trip-id' });
  queue.enqueueWrite({ type: 'addStop', tripId: 'trip-id' });
  await advanceTime();

  queue.cancelWrite(entryId);
  await advanceTime();

  expect(getSentTypes()).toEqual(['createTrip']);
});

it('sends a new record without waiting for an earlier Undo delay', async () => {
  const { queue, getSentTypes } = createQueue();
  queue.enqueueWrite({ type: 'delete' }, 5_000);

  queue.enqueueWrite({ type: 'addLink', newId: 'source-id' });
  await advanceTime();

  expect(getSentTypes()).toEqual(['delete', 'addLink']);
});

it('marks a write as refused after five 500 responses', async () => {
  const { queue, sendWrite, getEntries } = createQueue();
  sendWrite.mockRejectedValue(createApiError('internal_error'));

  queue.enqueueWrite({ type: 'first' });
  await advanceTime(120_000);

  expect([sendWrite.mock.calls.length, getEntries()[0].state]).toEqual([5, 'refused']);
});

it('holds the writes that refer to a record awaiting a plan, and sends them after it', async () => {
  const { queue, sendWrite, getSentTypes } = createQueue();
  sendWrite.mockRejectedValueOnce(createApiError('plan_required'));
  queue.enqueueWrite({ type: 'createTrip', newId: 'trip-id' });
  queue.enqueueWrite({ type: 'addStop', tripId: 'trip-id' });
  queue.enqueueWrite({ type: 'unrelated' });
  await advanceTime();

  queue.releaseWritesAwaitingPlan();
  await advanceTime();

  expect(getSentTypes()).toEqual(['createTrip', 'unrelated', 'createTrip', 'addStop']);
});

it('points later writes at the existing id that the server answered with', async () => {
  const { queue, sendWrite } = createQueue();
  sendWrite.mockResolvedValueOnce('existing-id');

  queue.enqueueWrite({ type: 'addLink', newId: 'new-id' });
  queue.enqueueWrite({ type: 'discardSource', sourceId: 'new-id' });
  await advanceTime();

  expect(sendWrite.mock.lastCall[0]).toEqual({ type: 'discardSource', sourceId: 'existing-id' });
});

it('never sends a delayed write that is cancelled in time', async () => {
  const { queue, sendWrite } = createQueue();
  const entryId = queue.enqueueWrite({ type: 'delete' }, 5_000);
  await advanceTime(4_000);

  queue.cancelWrite(entryId);
  await advanceTime(5_000);

  expect(sendWrite).not.toHaveBeenCalled();
});

it('sends a delayed write when its delay has passed', async () => {
  const { queue, getSentTypes } = createQueue();

  queue.enqueueWrite({ type: 'delete' }, 5_000);
  await advanceTime(5_000);

  expect(getSentTypes()).toEqual(['delete']);
});

it('sends a delayed write at once on a flush', async () => {
  const { queue, getSentTypes } = createQueue();
  queue.enqueueWrite({ type: 'delete' }, 5_000);

  await queue.flushWrites();

  expect(getSentTypes()).toEqual(['delete']);
});

it('rejects a flush that cannot deliver a write', async () => {
  const { queue, sendWrite } = createQueue();
  sendWrite.mockRejectedValue(NETWORK_ERROR);
  queue.enqueueWrite({ type: 'first' });

  await expect(queue.flushWrites()).rejects.toBe(NETWORK_ERROR);
});

it('makes one attempt for writes that are enqueued together while the server is unreachable', async () => {
  const { queue, sendWrite } = createQueue();
  sendWrite.mockRejectedValue(NETWORK_ERROR);

  ['first', 'second', 'third'].forEach(type => queue.enqueueWrite({ type }));
  await advanceTime();

  expect(sendWrite).toHaveBeenCalledTimes(1);
});

it('removes the file of a write once it is sent', async () => {
  const { queue, removeFile } = createQueue();

  queue.enqueueWrite({ type: 'upload', file: { path: 'uploads/a.jpg' } });
  await advanceTime();

  expect(removeFile).toHaveBeenCalledWith('uploads/a.jpg');
});

it('stores nothing after it is stopped', async () => {
  const { queue, saveEntries } = createQueue();

  queue.stop();
  queue.enqueueWrite({ type: 'first' });
  await advanceTime();

  expect(saveEntries).not.toHaveBeenCalled();
});
