import { createApiClient } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import { refetchWrittenQueries, sendWrite } from '../api/sendWrite';
import type { Write } from '../api/writeTypes';
import { subscribeToResume } from '../offline/connectivity';
import { openJsonStorage } from '../offline/jsonStorage';
import { persistQueries, restoreQueries } from '../offline/queryPersistence';
import type { QueuedWrite } from '../offline/queuedWrites';
import { WriteQueue } from '../offline/writeQueue';
import type { AppServices } from '../services/appServices';
import type { Credentials, Session } from './SessionContext';

const WRITE_QUEUE_STORAGE_KEY = 'writeQueue';

interface SessionListeners {
  onTokenRejected(): void;
  onStorageError(error: unknown): void;
}

/** Restores the user's cache and write queue from the device, and starts sending. */
export async function openSession(
  { token, userId }: Credentials,
  { apiBaseUrl, fileStorage }: AppServices,
  { onTokenRejected, onStorageError }: SessionListeners,
): Promise<Session> {
  const client = createApiClient(apiBaseUrl, { token, onTokenRejected });
  const queryClient = createQueryClient();
  const storage = openJsonStorage(`user-${userId}-v1`);
  const storedWrites = await storage.read<QueuedWrite<Write>[]>(WRITE_QUEUE_STORAGE_KEY);
  await restoreQueries(queryClient, storage).catch(onStorageError);

  const writeQueue = new WriteQueue<Write>(storedWrites ?? [], {
    saveEntries: entries => storage.write(WRITE_QUEUE_STORAGE_KEY, entries),
    sendWrite: (write, reportProgress) =>
      sendWrite(write, { client, queryClient, fileStorage, reportProgress }),
    removeFile: fileStorage.remove,
    onWritesSent: () => refetchWrittenQueries(queryClient),
    onStorageError,
  });
  const stopPersisting = persistQueries(queryClient, storage, onStorageError);
  const stopResuming = subscribeToResume(() => writeQueue.resumeSending());
  writeQueue.resumeSending();

  function close(): void {
    stopPersisting();
    stopResuming();
    writeQueue.stop();
    queryClient.clear();
  }
  return { token, userId, client, queryClient, writeQueue, storage, close };
}
