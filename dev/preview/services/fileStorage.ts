import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';
import { UPLOADS_DIRECTORY, type FileStorage, type StoredFile } from '../../../src/services/files';

const blobsByPath = createStore('preview-files', 'blobs');

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, blobsByPath);
  if (!blob) throw new Error(`No file at path "${path}"`);
  return blob;
}

async function listFiles(directory: string): Promise<string[]> {
  const paths = await keys<string>(blobsByPath);
  return paths.filter(path => path.startsWith(`${directory}/`));
}

export async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (response.status !== 200) throw new Error(`GET ${url} answered status ${response.status}`);
  return response.blob();
}

export async function storeUpload(blob: Blob, name: string): Promise<StoredFile> {
  const path = `${UPLOADS_DIRECTORY}/${createUuid()}`;
  await set(path, blob, blobsByPath);
  return { path, name, mime: blob.type, sizeBytes: blob.size };
}

export const fileStorage: FileStorage = {
  listFiles,
  async getSizeBytes(path) {
    const blob = await get<Blob>(path, blobsByPath);
    return blob?.size ?? null;
  },
  async getUri(path) {
    return URL.createObjectURL(await readBlob(path));
  },
  async download({ url, headers, path }) {
    await set(path, await fetchBlob(url, { headers, cache: 'no-store' }), blobsByPath);
  },
  async copy(sourcePath, destinationPath) {
    await set(destinationPath, await readBlob(sourcePath), blobsByPath);
  },
  async remove(path) {
    await delMany([path, ...(await listFiles(path))], blobsByPath);
  },
  async createUploadBody(file) {
    const body = new FormData();
    body.append('file', await readBlob(file.path), file.name);
    return body;
  },
};
