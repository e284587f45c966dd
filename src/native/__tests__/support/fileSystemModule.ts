import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'bitepin-device-'));

export const directories = {
  documents: `${rootDirectory}/Documents`,
  caches: `${rootDirectory}/Caches`,
  appGroup: `${rootDirectory}/AppGroup`,
  contentProvider: `${rootDirectory}/ContentProvider`,
};

export function writeDeviceFile(absolutePath, content) {
  fs.mkdirSync(path.dirname(absolutePath), { recursive: true });
  fs.writeFileSync(absolutePath, content);
}

export function readStoredFile(relativePath) {
  return fs.readFileSync(`${directories.documents}/${relativePath}`, 'utf8');
}

export function createContentUri(name, content) {
  writeDeviceFile(`${directories.contentProvider}/media/${name}`, content);
  return `content://media/${name}`;
}

/** ReactNativeFs on a temporary directory. As on iOS, a move or copy never overwrites. */
export const fileSystemModule = {
  getConstants: () => ({
    DocumentDirectoryPath: directories.documents,
    CachesDirectoryPath: directories.caches,
  }),
  pathForGroup: async () => directories.appGroup,
  exists: async filePath => fs.existsSync(filePath),
  stat: async filePath => ({ size: fs.statSync(filePath).size }),
  mkdir: async directory => fs.mkdirSync(directory, { recursive: true }),
  unlink: async filePath => fs.rmSync(filePath, { recursive: true }),
  // Neither platform sorts a directory listing.
  readDir: async directory =>
    fs
      .readdirSync(directory)
      .reverse()
      .map(name => ({ name })),
  readFile: async filePath => fs.readFileSync(filePath, 'base64'),
  writeFile: async (filePath, base64) => fs.writeFileSync(filePath, base64, 'base64'),
  async copyFile(source, destination) {
    const sourcePath = source.replace('content:/', directories.contentProvider);
    fs.copyFileSync(sourcePath, destination, fs.constants.COPYFILE_EXCL);
  },
  async moveFile(source, destination) {
    await fileSystemModule.copyFile(source, destination);
    fs.rmSync(source);
  },
  downloadFile: jest.fn(),
  onDownloadResumable: jest.fn(() => ({ remove: jest.fn() })),
};

beforeEach(() => {
  Object.values(directories).forEach(directory => fs.mkdirSync(directory, { recursive: true }));
});

afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));
