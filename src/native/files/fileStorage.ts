import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  copyFile,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import type { FileStorage } from '../../services/files';

function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

export function getFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) await unlink(absolutePath);
}

export async function listFileNames(absoluteDirectory: string): Promise<string[]> {
  return (await exists(absoluteDirectory)) ? readdir(absoluteDirectory) : [];
}

/** Moves a file to `path`, which is relative to the documents directory. */
export async function moveIntoStorage(absoluteSourcePath: string, path: string): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  const parentDirectory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  await mkdir(parentDirectory, { NSURLIsExcludedFromBackupKey: true });
  // On iOS, moveFile rejects when the destination exists.
  await removeIfExists(absolutePath);
  await moveFile(absoluteSourcePath, absolutePath);
}

/** Creates `path` only after `writeContent` has resolved. */
async function writeAtomically(
  path: string,
  writeContent: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = `${CachesDirectoryPath}/${createUuid()}`;
  try {
    await writeContent(temporaryPath);
    await moveIntoStorage(temporaryPath, path);
  } finally {
    await removeIfExists(temporaryPath);
  }
}

async function downloadToFile(
  fromUrl: string,
  headers: Record<string, string>,
  toFile: string,
): Promise<void> {
  const { statusCode } = await new Promise<DownloadResultT>((resolve, reject) => {
    // When iOS could resume an interrupted download, it calls this and never settles `promise`.
    const resumable = () => reject(new Error(`The download of ${fromUrl} was interrupted`));
    const { promise } = downloadFile({ fromUrl, toFile, headers, cacheable: false, resumable });
    promise.then(resolve, reject);
  });
  if (statusCode !== 200) throw new Error(`GET ${fromUrl} answered status ${statusCode}`);
}

export const fileStorage: FileStorage = {
  async getSizeBytes(path) {
    const absolutePath = getAbsolutePath(path);
    return (await exists(absolutePath)) ? (await stat(absolutePath)).size : null;
  },
  getUri: async path => getFileUri(getAbsolutePath(path)),
  async listFiles(directory) {
    const fileNames = await listFileNames(getAbsolutePath(directory));
    return fileNames.map(fileName => `${directory}/${fileName}`);
  },
  download: ({ url, headers, path }) =>
    writeAtomically(path, temporaryPath => downloadToFile(url, headers, temporaryPath)),
  copy: (sourcePath, destinationPath) =>
    writeAtomically(destinationPath, temporaryPath =>
      copyFile(getAbsolutePath(sourcePath), temporaryPath),
    ),
  remove: path => removeIfExists(getAbsolutePath(path)),
  async createUploadBody({ path, name, mime }) {
    const body = new FormData();
    body.append('file', { uri: getFileUri(getAbsolutePath(path)), name, type: mime });
    return body;
  },
};
