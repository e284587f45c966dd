/**
 * Pending shares are files named `<sort key>_<UUID>.<kind>` in one directory. The iOS Share
 * Extension (ShareQueue.swift) and `enqueueShareIntent` on Android write them.
 */
import { DocumentDirectoryPath, pathForGroup, readFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { IncomingShare } from '../../services/files';
import { getFileUri, listFileNames, removeIfExists } from '../files/fileStorage';
import { storeImage } from '../files/storeImage';

const APP_GROUP_ID = 'group.app.bitepin';
const ENTRY_NAME_PATTERN = /^[\d-]+_([0-9a-f-]{36})\.(text|image|unreadable)$/;

interface QueueEntry {
  id: string;
  kind: string;
  path: string;
}

export async function getQueueDirectory(): Promise<string> {
  const parent = Platform.OS === 'ios' ? await pathForGroup(APP_GROUP_ID) : DocumentDirectoryPath;
  return `${parent}/shares`;
}

async function listEntries(): Promise<QueueEntry[]> {
  const directory = await getQueueDirectory();
  const fileNames = await listFileNames(directory);
  return fileNames.sort().flatMap(fileName => {
    const [, id, kind] = ENTRY_NAME_PATTERN.exec(fileName) ?? [];
    return id && kind ? [{ id, kind, path: `${directory}/${fileName}` }] : [];
  });
}

async function readEntry({ id, kind, path }: QueueEntry): Promise<IncomingShare> {
  try {
    if (kind === 'text') return { id, kind, text: await readFile(path) };
    if (kind === 'image') return { id, kind, file: await storeImage(id, getFileUri(path)) };
  } catch (error) {
    console.warn(`Cannot read the share at ${path}`, error);
  }
  return { id, kind: 'unreadable' };
}

export async function readQueuedShares(): Promise<IncomingShare[]> {
  const shares: IncomingShare[] = [];
  for (const entry of await listEntries()) shares.push(await readEntry(entry));
  return shares;
}

export async function removeQueuedShare(shareId: string): Promise<void> {
  const entry = (await listEntries()).find(({ id }) => id === shareId);
  if (entry) await removeIfExists(entry.path);
}
