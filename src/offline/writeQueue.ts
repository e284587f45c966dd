import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';
import { getErrorCode, isTransientError } from '../api/errors';
import {
  findNextWrite,
  isSupersededBy,
  refersToId,
  replaceId,
  type BaseWrite,
  type QueuedWrite,
} from './queuedWrites';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
/** After this many 500 responses a write counts as refused, so that it blocks no later one. */
const MAX_SERVER_ERROR_COUNT = 5;

export interface WriteQueueDependencies<Write> {
  saveEntries(entries: QueuedWrite<Write>[]): Promise<void>;
  /** Resolves to the server's id when that replaces the write's `newId`. */
  sendWrite(write: Write, reportProgress: (fraction: number) => void): Promise<string | undefined>;
  removeFile(path: string): Promise<void>;
  /** Called after the last of a run of accepted writes. */
  onWritesSent(): void;
  onStorageError(error: unknown): void;
}

interface WriteQueueState<Write> {
  entries: QueuedWrite<Write>[];
  serverIdsByNewId: Record<string, string>;
  upload: { newId?: string; fraction: number } | null;
}

/** One user's writes: persisted before they are sent, and sent in order, one at a time. */
export class WriteQueue<Write extends BaseWrite> {
  readonly store: StoreApi<WriteQueueState<Write>>;
  private lastSave: Promise<boolean> = Promise.resolve(true);
  private lastRun: Promise<unknown> = Promise.resolve();
  private timer?: ReturnType<typeof setTimeout>;
  private sendingEntryId?: string;
  private retryCount = 0;
  private serverErrorCount = 0;
  private isRunScheduled = false;
  private isStopped = false;

  constructor(
    storedEntries: QueuedWrite<Write>[],
    private readonly dependencies: WriteQueueDependencies<Write>,
  ) {
    // Undo does not outlive a restart, so no stored write is delayed.
    const entries = storedEntries.map(entry => ({ ...entry, notBefore: 0 }));
    this.store = createStore<WriteQueueState<Write>>(() => ({
      entries,
      serverIdsByNewId: {},
      upload: null,
    }));
  }

  /** Appends `write` and returns the id of its entry. */
  enqueueWrite(write: Write, delayMs = 0): string {
    // A new record must not wait for an earlier write's Undo delay.
    if (write.newId) this.endDelays();
    const id = createUuid();
    const notBefore = delayMs > 0 ? Date.now() + delayMs : 0;
    this.setEntries([...this.entries, { id, write, state: 'pending', notBefore }]);
    this.resumeSending();
    return id;
  }

  /** Removes an entry and its dependents. Returns false when it has been sent or is being sent. */
  cancelWrite(entryId: string): boolean {
    const entry = this.entries.find(({ id }) => id === entryId);
    if (!entry || entryId === this.sendingEntryId) return false;
    void this.removeEntry(entry);
    const { newId } = entry.write;
    if (newId) this.cancelWrites(({ write }) => refersToId(write, newId));
    this.resumeSending();
    return true;
  }

  retryWrite(entryId: string): void {
    this.updateEntries(entry => entry.id === entryId, { state: 'pending' });
    this.resumeSending();
  }

  /** Sends again the writes that the server answered with 402. */
  releaseWritesAwaitingPlan(): void {
    this.updateEntries(entry => entry.state === 'awaiting_plan', { state: 'pending' });
    this.resumeSending();
  }

  /** Sends every pending write now, ending any Undo. Rejects if one cannot be delivered. */
  async flushWrites(): Promise<void> {
    this.endDelays();
    const error = await this.scheduleRun();
    if (error) throw error;
  }

  /** Resolves to whether the current entries have been written to the device's storage. */
  waitUntilSaved(): Promise<boolean> {
    return this.lastSave;
  }

  /** Starts sending without waiting for the retry delay. */
  resumeSending(): void {
    void this.scheduleRun();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private get entries(): QueuedWrite<Write>[] {
    return this.store.getState().entries;
  }

  private setEntries(entries: QueuedWrite<Write>[]): void {
    if (this.isStopped) return;
    this.store.setState({ entries });
    this.lastSave = this.dependencies.saveEntries(entries).then(
      () => true,
      error => {
        this.dependencies.onStorageError(error);
        return false;
      },
    );
  }

  private updateEntries(
    isMatch: (entry: QueuedWrite<Write>) => boolean,
    changes: Partial<QueuedWrite<Write>>,
  ): void {
    if (!this.entries.some(isMatch)) return;
    this.setEntries(this.entries.map(entry => (isMatch(entry) ? { ...entry, ...changes } : entry)));
  }

  private endDelays(): void {
    this.updateEntries(entry => entry.notBefore > 0, { notBefore: 0 });
  }

  private cancelWrites(isMatch: (entry: QueuedWrite<Write>) => boolean): void {
    this.entries.filter(isMatch).forEach(({ id }) => this.cancelWrite(id));
  }

  /** Removes `entry`, and points later writes at `serverId` if that replaces its `newId`. */
  private async removeEntry(
    { id, write: { newId, file } }: QueuedWrite<Write>,
    serverId?: string,
  ): Promise<void> {
    let entries = this.entries.filter(entry => entry.id !== id);
    if (newId && serverId) {
      entries = entries.map(entry => ({
        ...entry,
        write: replaceId(entry.write, newId, serverId),
      }));
      this.store.setState(state => ({
        serverIdsByNewId: { ...state.serverIdsByNewId, [newId]: serverId },
      }));
    }
    this.setEntries(entries);
    // While the stored queue still holds the entry, a restart would need its file.
    if (file && !this.isStopped && (await this.lastSave)) {
      await this.dependencies.removeFile(file.path).catch(this.dependencies.onStorageError);
    }
  }

  /** Runs after the current run. Resolves to the error that interrupted sending, if any. */
  private scheduleRun(): Promise<unknown> {
    if (!this.isRunScheduled) this.lastRun = this.lastRun.then(() => this.sendDueWrites());
    this.isRunScheduled = true;
    return this.lastRun;
  }

  private async sendDueWrites(): Promise<unknown> {
    this.isRunScheduled = false;
    clearTimeout(this.timer);
    let sentCount = 0;
    try {
      while (await this.sendNextWrite()) sentCount += 1;
      if (sentCount > 0) this.dependencies.onWritesSent();
      return undefined;
    } catch (error) {
      this.resumeAfter(Math.min(MIN_RETRY_DELAY_MS * 2 ** this.retryCount++, MAX_RETRY_DELAY_MS));
      return error;
    }
  }

  /** Resolves to false when no write is due. Rejects when the write has to be retried. */
  private async sendNextWrite(): Promise<boolean> {
    const entry = findNextWrite(this.entries);
    if (!entry || this.isStopped) return false;
    if (entry.notBefore > Date.now()) {
      this.resumeAfter(entry.notBefore - Date.now());
      return false;
    }

    this.sendingEntryId = entry.id;
    try {
      await this.lastSave;
      const serverId = await this.dependencies.sendWrite(entry.write, fraction =>
        this.store.setState({ upload: { newId: entry.write.newId, fraction } }),
      );
      await this.removeEntry(entry, serverId);
      // Retrying one of these would put its older values over the ones just accepted.
      this.cancelWrites(
        ({ state, write }) => state === 'refused' && isSupersededBy(write, entry.write),
      );
    } catch (error) {
      if (this.shouldRetry(error)) throw error;
      const errorCode = getErrorCode(error);
      const state = errorCode === 'plan_required' ? 'awaiting_plan' : 'refused';
      this.updateEntries(({ id }) => id === entry.id, { state, errorCode });
    } finally {
      this.sendingEntryId = undefined;
      this.store.setState({ upload: null });
    }
    this.retryCount = 0;
    this.serverErrorCount = 0;
    return true;
  }

  private shouldRetry(error: unknown): boolean {
    const errorCode = getErrorCode(error);
    if (errorCode === 'internal_error') return ++this.serverErrorCount < MAX_SERVER_ERROR_COUNT;
    return errorCode === 'unauthorized' || isTransientError(error);
  }

  private resumeAfter(delayMs: number): void {
    if (!this.isStopped) this.timer = setTimeout(() => this.resumeSending(), delayMs);
  }
}
