import { useQueries, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useFileRequest } from '../../api/files';
import { UNPERSISTED_QUERY_OPTIONS } from '../../api/queryClient';
import type { TripDocument } from '../../api/schema';
import { useQueuedWrites } from '../../api/writeHooks';
import { useServices } from '../../services/ServicesContext';
import { useIsOnline } from '../connectivity';
import { downloadDocumentFile, getDocumentPath, verifyDocumentFile } from './documentFiles';

const DOWNLOAD_RETRY_INTERVAL_MS = 30_000;

type DocumentStatus =
  'verifying' | 'stored' | 'upload_pending' | 'downloading' | 'download_failed' | 'missing';

export interface DocumentState {
  document: TripDocument;
  status: DocumentStatus;
  /** Relative to the documents directory; null until the file can be opened. */
  localPath: string | null;
  retryDownload(): void;
}

const getVerificationKey = ({ fileKey, mime }: TripDocument) => [
  'documentVerification',
  fileKey,
  mime,
];

function getStatus(
  verification?: UseQueryResult<boolean>,
  download?: UseQueryResult<null>,
): DocumentStatus {
  if (verification?.isPending) return 'verifying';
  if (verification?.data) return 'stored';
  if (download?.isFetching) return 'downloading';
  return download?.isError ? 'download_failed' : 'missing';
}

/** The paths of the picked files that are still in the write queue, by file key. */
function useUploadPaths(): Map<string, string> {
  const uploads = useQueuedWrites().flatMap(({ write }) =>
    write.type === 'attachDocument' ? [write] : [],
  );
  return new Map(uploads.map(({ newId, file }) => [newId, file.path]));
}

/**
 * Verifies each document's file, again on every return to the foreground, and downloads the missing
 * ones if `shouldDownload`. Both are queries, so that all callers share one download per file.
 */
export function useDocumentStates(
  documents: TripDocument[],
  { shouldDownload = false } = {},
): DocumentState[] {
  const { fileStorage } = useServices();
  const queryClient = useQueryClient();
  const getFileRequest = useFileRequest();
  const isOnline = useIsOnline();
  const uploadPaths = useUploadPaths();

  const verifications = useQueries({
    queries: documents.map(document => ({
      ...UNPERSISTED_QUERY_OPTIONS,
      queryKey: getVerificationKey(document),
      queryFn: () => verifyDocumentFile(fileStorage, document),
      enabled: !uploadPaths.has(document.fileKey),
    })),
  });

  const downloads = useQueries({
    queries: documents.map((document, index) => ({
      ...UNPERSISTED_QUERY_OPTIONS,
      queryKey: ['documentDownload', document.fileKey],
      async queryFn({ signal }: { signal: AbortSignal }) {
        await downloadDocumentFile(fileStorage, document, getFileRequest(document.fileKey), signal);
        await queryClient.invalidateQueries({ queryKey: getVerificationKey(document) });
        return null;
      },
      enabled: shouldDownload && isOnline && verifications[index]?.data === false,
      staleTime: 0,
      refetchInterval: DOWNLOAD_RETRY_INTERVAL_MS,
    })),
  });

  return documents.map((document, index) => {
    const uploadPath = uploadPaths.get(document.fileKey) ?? null;
    const status = uploadPath
      ? 'upload_pending'
      : getStatus(verifications[index], downloads[index]);
    return {
      document,
      status,
      localPath: status === 'stored' ? getDocumentPath(document) : uploadPath,
      retryDownload: () => downloads[index]?.refetch({ cancelRefetch: false }),
    };
  });
}
