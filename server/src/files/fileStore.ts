import { S3Client } from '@aws-sdk/client-s3';
import { AwsS3StorageAdapter } from '@flystorage/aws-s3';
import { FileStorage } from '@flystorage/file-storage';
import { LocalStorageAdapter } from '@flystorage/local-fs';
import type { FileStoreConfig } from '../config.js';

const S3_CONNECTION_TIMEOUT_MS = 3_000;
const S3_SOCKET_TIMEOUT_MS = 10_000;

export type FileStore = FileStorage;

export function createFileStore(config: FileStoreConfig): FileStore {
  if (!('S3_BUCKET' in config)) {
    return new FileStorage(new LocalStorageAdapter(config.FILES_DIRECTORY));
  }
  const client = new S3Client({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    },
    forcePathStyle: true,
    requestHandler: {
      connectionTimeout: S3_CONNECTION_TIMEOUT_MS,
      socketTimeout: S3_SOCKET_TIMEOUT_MS,
    },
  });
  return new FileStorage(new AwsS3StorageAdapter(client, { bucket: config.S3_BUCKET }));
}
