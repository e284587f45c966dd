import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { MAX_UPLOAD_BYTES } from '../../../api/uploadFile';
import { useEnqueueWrite } from '../../../api/writeHooks';
import { PermissionDeniedError, type StoredFile } from '../../../services/files';
import { useServices } from '../../../services/ServicesContext';
import { useShowAddedSource } from './useShowAddedSource';

export const MAX_SCREENSHOT_COUNT = 10;

interface ScreenshotAdder {
  /** Opens the picker and queues each usable image as a source of its own. */
  addScreenshots(): Promise<void>;
  errorMessage: string | null;
}

/** Opens the Inbox when every chosen file was queued; otherwise `errorMessage` names the cause. */
export function useAddScreenshots(): ScreenshotAdder {
  const { t } = useTranslation();
  const { filePicker, fileStorage } = useServices();
  const enqueueWrite = useEnqueueWrite();
  const showAddedSource = useShowAddedSource();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function validateFile({ name, mime, sizeBytes }: StoredFile): string | null {
    if (sizeBytes > MAX_UPLOAD_BYTES) return t('addSource.fileTooLarge', { name });
    return mime.startsWith('image/') ? null : t('addSource.notAnImage', { name });
  }

  async function queueFiles(files: StoredFile[]): Promise<void> {
    const fileErrors: string[] = [];
    for (const file of files) {
      const fileError = validateFile(file);
      if (fileError) {
        fileErrors.push(fileError);
        await fileStorage.remove(file.path);
      } else {
        enqueueWrite({
          type: 'addScreenshot',
          newId: createUuid(),
          file,
          createdAt: new Date().toISOString(),
        });
      }
    }
    const count = files.length - fileErrors.length;
    if (fileErrors.length > 0) {
      setErrorMessage(
        [...fileErrors, count > 0 ? t('addSource.othersAdded', { count }) : ''].join(' ').trim(),
      );
    } else if (count > 0) {
      showAddedSource();
    }
  }

  async function addScreenshots(): Promise<void> {
    setErrorMessage(null);
    try {
      await queueFiles(await filePicker.pickImages(MAX_SCREENSHOT_COUNT));
    } catch (error) {
      setErrorMessage(
        t(
          error instanceof PermissionDeniedError
            ? 'addSource.photosDenied'
            : 'addSource.pickFailed',
        ),
      );
    }
  }

  return { addScreenshots, errorMessage };
}
