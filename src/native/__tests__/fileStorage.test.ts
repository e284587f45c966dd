import { nativeModules } from './support/nativeModules';
import { readdirSync } from 'node:fs';
import { fileStorage } from '../files/fileStorage';
import { directories, readStoredFile, writeDeviceFile } from './support/fileSystemModule';

const { downloadFile, onDownloadResumable } = nativeModules.ReactNativeFs;
const PATH = 'trip-documents/ticket.pdf';
const REQUEST = {
  url: 'https://api.bitepin.test/files/1',
  headers: { Authorization: 'Bearer token' },
  path: PATH,
};

function storeFile(path, content) {
  writeDeviceFile(`${directories.documents}/${path}`, content);
}

function answerDownload(content) {
  downloadFile.mockImplementation(async ({ jobId, toFile }) => {
    writeDeviceFile(toFile, content);
    return { jobId, statusCode: 200, bytesWritten: content.length };
  });
}

describe('download', () => {
  it('writes the response to a request with the given headers', async () => {
    answerDownload('PDF');

    await fileStorage.download(REQUEST);

    expect(readStoredFile(PATH)).toBe('PDF');
    expect(downloadFile.mock.lastCall[0]).toMatchObject({
      fromUrl: REQUEST.url,
      headers: REQUEST.headers,
    });
  });

  it('replaces an existing file', async () => {
    storeFile(PATH, 'truncated');
    answerDownload('PDF');

    await fileStorage.download(REQUEST);

    expect(readStoredFile(PATH)).toBe('PDF');
  });

  it('rejects an error status, for which the library resolves', async () => {
    downloadFile.mockResolvedValue({ jobId: 1, statusCode: 404, bytesWritten: 0, body: '{}' });

    await expect(fileStorage.download(REQUEST)).rejects.toThrow('status 404');
  });

  it('leaves no partial file when Android loses the connection', async () => {
    downloadFile.mockImplementation(async ({ toFile }) => {
      writeDeviceFile(toFile, 'PD');
      throw new Error('unexpected end of stream');
    });

    await expect(fileStorage.download(REQUEST)).rejects.toThrow('unexpected end of stream');

    expect(await fileStorage.getSizeBytes(PATH)).toBeNull();
    expect(readdirSync(directories.caches)).toEqual([]);
  });

  it('rejects when iOS offers to resume and never settles', async () => {
    downloadFile.mockImplementation(
      ({ jobId }) => new Promise(() => onDownloadResumable.mock.lastCall[0]({ jobId })),
    );

    await expect(fileStorage.download(REQUEST)).rejects.toThrow('interrupted');
  });
});

it('returns the size of a file', async () => {
  storeFile(PATH, 'PDF');

  expect(await fileStorage.getSizeBytes(PATH)).toBe(3);
});

it('lists paths relative to the documents directory', async () => {
  storeFile(PATH, 'PDF');

  expect(await fileStorage.listFiles('trip-documents')).toEqual([PATH]);
});

it('copies into a directory that does not exist yet', async () => {
  storeFile('uploads/1.pdf', 'PDF');

  await fileStorage.copy('uploads/1.pdf', PATH);

  expect(['uploads/1.pdf', PATH].map(readStoredFile)).toEqual(['PDF', 'PDF']);
});

it('removes a whole directory', async () => {
  storeFile(PATH, 'PDF');

  await fileStorage.remove('trip-documents');

  expect(await fileStorage.listFiles('trip-documents')).toEqual([]);
});

it('ignores the removal of a missing file', async () => {
  await expect(fileStorage.remove(PATH)).resolves.toBeUndefined();
});

it('percent-encodes a file URI', async () => {
  expect(await fileStorage.getUri('uploads/50% #1.pdf')).toBe(
    `file://${directories.documents}/uploads/50%25%20%231.pdf`,
  );
});

it("describes an upload in React Native's FormData format", async () => {
  const append = jest.spyOn(FormData.prototype, 'append');

  await fileStorage.createUploadBody({
    path: PATH,
    name: 'Ticket.pdf',
    mime: 'application/pdf',
    sizeBytes: 3,
  });

  expect(append).toHaveBeenCalledWith('file', {
    uri: `file://${directories.documents}/${PATH}`,
    name: 'Ticket.pdf',
    type: 'application/pdf',
  });
});
