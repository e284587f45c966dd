import { CORRUPT_IMAGE, nativeModules, setPlatform } from './support/nativeModules';
import { PermissionDeniedError } from '../../services/files';
import { filePicker } from '../files/filePicker';
import { directories, readStoredFile, writeDeviceFile } from './support/fileSystemModule';

const { ImagePicker, ImageResizer, RNDocumentPicker } = nativeModules;

function answerImagePicker(response) {
  ImagePicker.launchImageLibrary.mockImplementation((_options, callback) => callback(response));
}

function createAsset(fileName) {
  const path = `${directories.caches}/${fileName}`;
  writeDeviceFile(path, fileName);
  return {
    uri: `file://${path}`,
    fileName,
    type: 'image/heic',
    width: 3024,
    height: 4032,
    fileSize: 2_400_000,
  };
}

function answerDocumentPicker(document) {
  RNDocumentPicker.pick.mockResolvedValue([{ type: 'application/pdf', error: null, ...document }]);
  RNDocumentPicker.keepLocalCopy.mockImplementation(async ({ files: [{ uri, fileName }] }) => {
    const path = `${directories.caches}/7D3A/${fileName}`;
    writeDeviceFile(path, '%PDF-');
    return [{ status: 'success', sourceUri: uri, localUri: `file://${path}` }];
  });
}

describe.each(['ios', 'android'])('pickImages on %s', platform => {
  beforeEach(() => setPlatform(platform));

  it('stores each image as a JPEG, in the selected order', async () => {
    answerImagePicker({ assets: ['b.heic', 'a.png'].map(createAsset) });

    const files = await filePicker.pickImages(10);

    expect(files.map(({ name, path }) => [name, readStoredFile(path)])).toEqual([
      ['b.jpg', 'JPEG of b.heic'],
      ['a.jpg', 'JPEG of a.png'],
    ]);
  });

  it('resolves to an empty array on cancel', async () => {
    answerImagePicker({ didCancel: true });

    expect(await filePicker.pickImages(10)).toEqual([]);
  });
});

describe('pickImages', () => {
  it('scales the short side down to 1080 pixels and drops the metadata', async () => {
    const asset = createAsset('a.heic');
    answerImagePicker({ assets: [asset] });

    await filePicker.pickImages(1);

    const [, width, height, , , mode, onlyScaleDown, , , keepMeta] =
      ImageResizer.createResizedImage.mock.lastCall;
    expect({ width, height, mode, onlyScaleDown, keepMeta }).toEqual({
      width: 1080,
      height: 1080,
      mode: 'cover',
      onlyScaleDown: true,
      keepMeta: false,
    });
  });

  it('returns a file that cannot be decoded unchanged, beside the others', async () => {
    answerImagePicker({ assets: ['corrupt.heic', 'a.png'].map(createAsset) });
    writeDeviceFile(`${directories.caches}/corrupt.heic`, CORRUPT_IMAGE);

    expect(await filePicker.pickImages(10)).toMatchObject([
      { name: 'corrupt.heic', mime: 'application/octet-stream' },
      { name: 'a.jpg', mime: 'image/jpeg' },
    ]);
  });

  it('returns at most maxCount images', async () => {
    answerImagePicker({ assets: ['a.png', 'b.png', 'c.png'].map(createAsset) });

    expect(await filePicker.pickImages(2)).toHaveLength(2);
  });

  it('rejects with PermissionDeniedError when access is denied', async () => {
    answerImagePicker({ errorCode: 'permission' });

    await expect(filePicker.pickImages(10)).rejects.toBeInstanceOf(PermissionDeniedError);
  });

  it("rejects with the library's message on another error", async () => {
    answerImagePicker({ errorCode: 'others', errorMessage: 'Activity error' });

    await expect(filePicker.pickImages(10)).rejects.toThrow('Activity error');
  });
});

describe('pickPdf', () => {
  it('stores an iOS document under its own name', async () => {
    answerDocumentPicker({
      uri: 'file:///tmp/app.bitepin-Inbox/Boarding%20pass.pdf',
      name: 'Boarding pass.pdf',
      nativeType: 'com.adobe.pdf',
      size: 5,
    });

    const file = await filePicker.pickPdf();

    expect(file).toMatchObject({ name: 'Boarding pass.pdf', mime: 'application/pdf' });
    expect(readStoredFile(file.path)).toBe('%PDF-');
  });

  it('measures and names a document for which an Android provider reports neither', async () => {
    setPlatform('android');
    answerDocumentPicker({ uri: 'content://downloads/document/7', name: null, size: null });

    expect(await filePicker.pickPdf()).toMatchObject({
      name: expect.stringMatching(/\.pdf$/),
      sizeBytes: 5,
    });
  });

  it('resolves to null on cancel', async () => {
    const error = new Error('user canceled the document picker');
    RNDocumentPicker.pick.mockRejectedValue(Object.assign(error, { code: 'OPERATION_CANCELED' }));

    expect(await filePicker.pickPdf()).toBeNull();
  });

  it('rejects when the document cannot be copied', async () => {
    answerDocumentPicker({ uri: 'content://drive/7', name: 'a.pdf', size: 5 });
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', sourceUri: 'content://drive/7', copyError: 'No space left on device' },
    ]);

    await expect(filePicker.pickPdf()).rejects.toThrow('No space left on device');
  });
});
