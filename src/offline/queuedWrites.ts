import { isEqual, isSubset, pickBy } from 'es-toolkit';
import type { ErrorCode } from '../api/errors';
import type { StoredFile } from '../services/files';

/** The fields of a write that the queue reads. */
export interface BaseWrite {
  type: string;
  /** The client-generated UUID of the record that the write creates. */
  newId?: string;
  /** Removed from the device when the write leaves the queue. */
  file?: StoredFile;
  /** The new values of an existing record's fields. */
  changes?: object;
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

export function refersToId(write: BaseWrite, id: string): boolean {
  return JSON.stringify(write).includes(id);
}

/** Whether `newer` sets, on the same record, every field that `older` sets. */
export function isSupersededBy(older: BaseWrite, newer: BaseWrite): boolean {
  const getRecordIds = (write: BaseWrite): object =>
    pickBy(write, (_value, key) => String(key).endsWith('Id'));
  return (
    older.changes !== undefined &&
    older.type === newer.type &&
    isEqual(getRecordIds(older), getRecordIds(newer)) &&
    isSubset(Object.keys(newer.changes ?? {}), Object.keys(older.changes))
  );
}

/** The oldest pending write that does not refer to a record whose creation is held back. */
export function findNextWrite<Write extends BaseWrite>(
  entries: QueuedWrite<Write>[],
): QueuedWrite<Write> | undefined {
  const uncreatedIds: string[] = [];
  for (const entry of entries) {
    const isBlocked = uncreatedIds.some(id => refersToId(entry.write, id));
    if (entry.state === 'pending' && !isBlocked) return entry;
    if (entry.write.newId) uncreatedIds.push(entry.write.newId);
  }
  return undefined;
}
