import type { ErrorCode } from '../api/errors';
import type { StoredFile } from '../services/files';

/** The fields of a write that the queue reads. */
export interface BaseWrite {
  type: string;
  /** The client-generated UUID of the record that the write creates. */
  newId?: string;
  /** Removed from the device when the write leaves the queue. */
  file?: StoredFile;
}

export interface QueuedWrite<Write> {
  id: string;
  write: Write;
  state: 'pending' | 'awaiting_plan' | 'refused';
  /** Epoch milliseconds before which the write is not sent, so that it can be undone. */
  notBefore: number;
  errorCode?: ErrorCode;
}

/** Replaces the UUID `newId` wherever `write` refers to it, leaving the path of its file alone. */
export function replaceId<Write>(write: Write, newId: string, serverId: string): Write {
  return JSON.parse(JSON.stringify(write), (_key, value) => (value === newId ? serverId : value));
}

/** The oldest pending write that does not refer to a record whose creation is held back. */
export function findNextWrite<Write extends BaseWrite>(
  entries: QueuedWrite<Write>[],
): QueuedWrite<Write> | undefined {
  const uncreatedIds: string[] = [];
  for (const entry of entries) {
    const isBlocked = uncreatedIds.some(id => JSON.stringify(entry.write).includes(id));
    if (entry.state === 'pending' && !isBlocked) return entry;
    if (entry.write.newId) uncreatedIds.push(entry.write.newId);
  }
  return undefined;
}
