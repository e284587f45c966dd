import type { StoredFile } from '../services/files';
import type { WriteContext } from './writeHandler';

export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;
/** Enough for 20 MB on a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

/** Uploads `file` under `fileKey`, a UUID from the client, so that a repeat stores nothing new. */
export async function uploadFile(
  fileKey: string,
  file: StoredFile,
  { client, fileStorage, reportProgress }: WriteContext,
): Promise<void> {
  await client.postForm('/files', await fileStorage.createUploadBody(file), {
    params: { id: fileKey },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => reportProgress(progress),
  });
}
