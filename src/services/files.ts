/** A file in the app's own storage. */
export interface StoredFile {
  /** Relative to the documents directory, which iOS moves on an update. */
  path: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/** Holds picked and shared files until they are uploaded. */
export const UPLOADS_DIRECTORY = 'uploads';

/** Holds downloaded trip documents. */
export const DOCUMENTS_DIRECTORY = 'trip-documents';

/** Every `path` and `directory` is relative to the documents directory. */
export interface FileStorage {
  /** Resolves to null when the file does not exist. */
  getSizeBytes(path: string): Promise<number | null>;
  /** A URI for `Image` or `PdfView`. It is not stable across launches. */
  getUri(path: string): Promise<string>;
  /** The paths of the files in `directory`; empty when it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Writes `path` only after a complete 200 response; otherwise rejects and leaves no file. */
  download(request: { url: string; headers: Record<string, string>; path: string }): Promise<void>;
  copy(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a whole directory, if it exists. */
  remove(path: string): Promise<void>;
  /** A multipart body with `file` in the field named `file`. */
  createUploadBody(file: StoredFile): Promise<FormData>;
}

export const UNKNOWN_MIME = 'application/octet-stream';

export class PermissionDeniedError extends Error {}

/** Picked files are copied into `UPLOADS_DIRECTORY`. May reject with `PermissionDeniedError`. */
export interface FilePicker {
  /**
   * Resolves to resized JPEG files, or to an empty array on cancel. A file that cannot be decoded
   * is returned unchanged, with `UNKNOWN_MIME`.
   */
  pickImages(maxCount: number): Promise<StoredFile[]>;
  /** Resolves to null on cancel. */
  pickPdf(): Promise<StoredFile | null>;
}

/** One item from the system share sheet. `id` is a UUID that is stable across launches. */
export type IncomingShare =
  | { id: string; kind: 'text'; text: string }
  | { id: string; kind: 'image'; file: StoredFile }
  | { id: string; kind: 'unreadable' };

/** Keeps each share on the device until it is acknowledged, so none is lost while signed out. */
export interface ShareReceiver {
  /** Oldest first. An image is a resized JPEG file in `UPLOADS_DIRECTORY`. */
  listPendingShares(): Promise<IncomingShare[]>;
  /** Removes the share from the pending list. Its image file now belongs to the caller. */
  acknowledgeShare(id: string): Promise<void>;
  /** Calls `listener` when a share may have arrived. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
