import { copyFile, mkdir, moveFile, writeFile } from '@dr.pogodin/react-native-fs';
import ShareMenu, { type SharedItem } from 'react-native-share-menu';
import { v4 as createUuid } from 'uuid';
import { getQueueDirectory } from './shareQueue';

/** Orders the entries that are created within one millisecond. */
let sequenceNumber = 0;

/** Resolves to the kind of the queue entry. */
async function copySharedImage(uri: string, path: string): Promise<'image' | 'unreadable'> {
  try {
    // With a file:// URI, the sending app could name one of our private files.
    if (!uri.startsWith('content://')) throw new Error('The URI scheme is not "content"');
    await copyFile(uri, path);
    return 'image';
  } catch (error) {
    console.warn(`Cannot copy the shared image ${uri}`, error);
    await writeFile(path, '');
    return 'unreadable';
  }
}

async function writeSharedText(text: string, path: string): Promise<'text'> {
  await writeFile(path, text);
  return 'text';
}

/**
 * Moves the share in the Android activity's current intent, if it has one, into the queue.
 * Images are copied at once, because the permission to read their URIs ends with the activity.
 */
export async function enqueueShareIntent(): Promise<void> {
  // getInitialShare clears the intent, so each share is read once.
  const item = await new Promise<SharedItem | null>(resolve => ShareMenu.getInitialShare(resolve));
  if (!item?.data) return;

  const directory = await getQueueDirectory();
  await mkdir(directory);
  const writeContent = item.mimeType === 'text/plain' ? writeSharedText : copySharedImage;
  for (const content of [item.data].flat()) {
    const sortKey = `${Date.now()}-${String(sequenceNumber++).padStart(6, '0')}`;
    const pathWithoutKind = `${directory}/${sortKey}_${createUuid()}`;
    const kind = await writeContent(content, pathWithoutKind);
    await moveFile(pathWithoutKind, `${pathWithoutKind}.${kind}`);
  }
}
