import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';

/** Separate from the session's storage, so that a sign-out does not lose an unreported payment. */
const storage = createAsyncStorage('receipts-v1');

export interface StoredReceipt {
  key: string;
  receipt: string;
}

async function listUserKeys(userId: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(`${userId}:`));
}

export function storeReceipts(userId: string, receipts: string[]): Promise<void> {
  return storage.setMany(
    Object.fromEntries(receipts.map(receipt => [`${userId}:${createUuid()}`, receipt])),
  );
}

export async function listStoredReceipts(userId: string): Promise<StoredReceipt[]> {
  const receiptsByKey = await storage.getMany(await listUserKeys(userId));
  return Object.entries(receiptsByKey).flatMap(([key, receipt]) =>
    receipt ? { key, receipt } : [],
  );
}

export function deleteStoredReceipt(key: string): Promise<void> {
  return storage.removeItem(key);
}

export async function deleteStoredReceipts(userId: string): Promise<void> {
  await storage.removeMany(await listUserKeys(userId));
}
