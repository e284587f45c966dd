import { useTranslation } from 'react-i18next';
import type { Write } from '../api/writeTypes';
import { useSession } from '../auth/SessionContext';
import { ACTION_TOAST_DURATION_MS, showToast } from '../components/layout/Toast';

/** Longer than the toast, so that the delay does not end while Undo is on screen. */
const UNDO_DELAY_MS = ACTION_TOAST_DURATION_MS + 1_000;

/** Applies a write at once, but sends it only after a toast has offered Undo. */
export function useUndoableWrite(): (write: Write, message: string) => void {
  const { t } = useTranslation();
  const { writeQueue } = useSession();
  return (write, message) => {
    const entryId = writeQueue.enqueueWrite(write, UNDO_DELAY_MS);
    const undoWrite = (): void => {
      if (!writeQueue.cancelWrite(entryId))
        showToast({ message: t('sync.undoTooLate'), isError: true });
    };
    showToast({ message, action: { label: t('common.undo'), onPress: undoWrite } });
  };
}
