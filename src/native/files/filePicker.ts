import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';
import {
  PermissionDeniedError,
  UNKNOWN_MIME,
  UPLOADS_DIRECTORY,
  type FilePicker,
  type StoredFile,
} from '../../services/files';
import { moveIntoStorage } from './fileStorage';
import { storeImage } from './storeImage';

/** Moves a temporary file into the uploads directory. */
async function storeUnchanged(fileUri: string, name: string, mime: string): Promise<StoredFile> {
  const sourcePath = decodeURIComponent(fileUri);
  // An Android provider may report no size, so it is read from the file.
  const { size } = await stat(sourcePath);
  const path = `${UPLOADS_DIRECTORY}/${createUuid()}`;
  await moveIntoStorage(sourcePath, path);
  return { path, name, mime, sizeBytes: size };
}

function storeAsset({ uri = '', fileName }: Asset): Promise<StoredFile> {
  const id = createUuid();
  const name = fileName ?? id;
  return storeImage(id, uri, name).catch(() => storeUnchanged(uri, name, UNKNOWN_MIME));
}

async function storePdf({ uri, name }: DocumentPickerResponse): Promise<StoredFile> {
  const fileName = `${createUuid()}.pdf`;
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Cannot copy ${uri}: ${copy.copyError}`);
  return storeUnchanged(copy.localUri, name ?? fileName, 'application/pdf');
}

export const filePicker: FilePicker = {
  async pickImages(maxCount) {
    const {
      assets = [],
      errorCode,
      errorMessage = '',
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
    });
    if (errorCode === 'permission') throw new PermissionDeniedError('Photo access is denied');
    if (errorCode)
      throw new Error(`launchImageLibrary failed with errorCode "${errorCode}" ${errorMessage}`);

    // Android's fallback picker ignores `selectionLimit`.
    const selectedAssets = assets.slice(0, maxCount);
    // The conversions run in sequence, because a decoded photo can take 50 MB.
    const files: StoredFile[] = [];
    for (const asset of selectedAssets) files.push(await storeAsset(asset));
    return files;
  },
  async pickPdf() {
    try {
      const [document] = await pick({ type: types.pdf });
      return await storePdf(document);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
