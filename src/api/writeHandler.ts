import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { FileStorage } from '../services/files';

export interface WriteContext {
  client: AxiosInstance;
  queryClient: QueryClient;
  fileStorage: FileStorage;
  reportProgress(fraction: number): void;
}

export interface WriteHandler<Write> {
  /**
   * Makes the request, which must be safe to repeat. When the server may answer a write that has
   * a `newId` with an existing record (a duplicate or a merge), resolves to that record's id.
   */
  send(write: Write, context: WriteContext): Promise<string | void>;
  /** Names the write to the user if the server refuses it. */
  describe(write: Write): string;
  /** True when a 404 means that the write has already taken effect. */
  isRemoval?: boolean;
}

/** One handler for each `type` of a resource's writes. */
export type WriteHandlers<Write extends { type: string }> = {
  [Type in Write['type']]: WriteHandler<Extract<Write, { type: Type }>>;
};
