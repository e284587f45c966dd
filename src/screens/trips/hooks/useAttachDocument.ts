import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { TRIP_LIMITS } from '../../../api/trips/tripLimits';
import { MAX_UPLOAD_BYTES } from '../../../api/uploadFile';
import { useEnqueueWrite } from '../../../api/writeHooks';
import { showToast } from '../../../components/layout/Toast';
import { PermissionDeniedError, type StoredFile } from '../../../services/files';
import { useServices } from '../../../services/ServicesContext';

type DocumentKind = 'pdf' | 'image';

const SUPPORTED_MIMES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'];

function findErrorCode({ sizeBytes, mime }: StoredFile) {
  if (sizeBytes > MAX_UPLOAD_BYTES) return 'file_too_large';
  if (sizeBytes === 0) return 'unreadable_file';
  return SUPPORTED_MIMES.includes(mime) ? null : 'unsupported_file_type';
}

/** Returns the function that opens a picker and queues the picked file for upload. */
export function useAttachDocument(tripId: string): (kind: DocumentKind) => Promise<void> {
  const { t } = useTranslation();
  const { externalApps, filePicker, fileStorage } = useServices();
  const enqueueWrite = useEnqueueWrite();

  async function attachDocument(kind: DocumentKind): Promise<void> {
    const file = kind === 'pdf' ? await filePicker.pickPdf() : (await filePicker.pickImages(1))[0];
    if (!file) return;
    const errorCode = findErrorCode(file);
    if (errorCode) {
      showToast({ message: t(`errors.${errorCode}`), isError: true });
      await fileStorage.remove(file.path);
      return;
    }
    const name = file.name.slice(0, TRIP_LIMITS.nameLength);
    enqueueWrite({ type: 'attachDocument', tripId, newId: createUuid(), name, file });
  }

  function showPickerError(error: unknown): void {
    if (error instanceof PermissionDeniedError) {
      const action = {
        label: t('trips.document.openSettings'),
        onPress: externalApps.openSystemSettings,
      };
      showToast({ message: t('trips.document.permissionDenied'), isError: true, action });
    } else {
      showToast({ message: t('trips.document.pickFailed'), isError: true });
    }
  }

  return kind => attachDocument(kind).catch(showPickerError);
}
