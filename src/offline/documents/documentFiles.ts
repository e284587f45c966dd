import type { TripDocument } from '../../api/schema';
import { DOCUMENTS_DIRECTORY, type FileStorage } from '../../services/files';

export function isPdf({ mime }: TripDocument): boolean {
  return mime === 'application/pdf';
}

/** Relative to the documents directory. The MIME subtype serves as the file extension. */
export function getDocumentPath({ fileKey, mime }: Pick<TripDocument, 'fileKey' | 'mime'>): string {
  return `${DOCUMENTS_DIRECTORY}/${fileKey}.${mime.split('/')[1]}`;
}

/** Whether the device holds the document's file at the size that the server reports. */
export async function verifyDocumentFile(
  fileStorage: FileStorage,
  document: TripDocument,
): Promise<boolean> {
  return (await fileStorage.getSizeBytes(getDocumentPath(document))) === document.sizeBytes;
}

/** Rejects, leaving no file, unless the download passes verification. */
export async function downloadDocumentFile(
  fileStorage: FileStorage,
  document: TripDocument,
  request: { url: string; headers: Record<string, string> },
  signal: AbortSignal,
): Promise<void> {
  const path = getDocumentPath(document);
  await fileStorage.download({ ...request, path });
  // A captive portal answers 200 too. `signal` aborts on sign-out, which has to leave no file.
  if (signal.aborted || !(await verifyDocumentFile(fileStorage, document))) {
    await fileStorage.remove(path);
    throw new Error(
      `The download of path=${path} was aborted or is not sizeBytes=${document.sizeBytes}`,
    );
  }
}

/** Removes every downloaded file that belongs to none of `documents`. */
export async function removeOrphanedFiles(
  fileStorage: FileStorage,
  documents: TripDocument[],
): Promise<void> {
  for (const path of await fileStorage.listFiles(DOCUMENTS_DIRECTORY)) {
    if (!documents.some(({ fileKey }) => path.includes(fileKey))) await fileStorage.remove(path);
  }
}
