import { FileStorage } from '@flystorage/file-storage';
import { LocalStorageAdapter } from '@flystorage/local-fs';
import type { FileStoreConfig } from '../config.js';

export type FileStore = FileStorage;

export async function createFileStore(config: FileStoreConfig): Promise<FileStore> {
  if ('S3_BUCKET' in config) {
    // Imported on demand, because the AWS SDK is slow to load.
    const { createS3Adapter } = await import('./s3Adapter.js');
    return new FileStorage(createS3Adapter(config));
  }
  return new FileStorage(new LocalStorageAdapter(config.FILES_DIRECTORY));
}
