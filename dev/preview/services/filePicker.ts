import {
  PermissionDeniedError,
  UNKNOWN_MIME,
  type StoredFile,
  type FilePicker,
} from '../../../src/services/files';
import { useDeviceStore } from '../deviceStore';
import { storeUpload } from './fileStorage';
import { storeImage } from './storeImage';

function chooseFiles(attributes: { accept: string; multiple: boolean }): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function storePickedImage(file: File): Promise<StoredFile> {
  return storeImage(file).catch(() =>
    storeUpload(new Blob([file], { type: UNKNOWN_MIME }), file.name),
  );
}

export const filePicker: FilePicker = {
  async pickImages(maxCount) {
    if (!useDeviceStore.getState().hasPhotoPermission) {
      throw new PermissionDeniedError('hasPhotoPermission is false');
    }
    const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
    return Promise.all(files.slice(0, maxCount).map(storePickedImage));
  },
  async pickPdf() {
    const [file] = await chooseFiles({ accept: 'application/pdf', multiple: false });
    return file ? storeUpload(file, file.name) : null;
  },
};
