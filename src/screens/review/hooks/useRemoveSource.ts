import { useTranslation } from 'react-i18next';
import { useUndoableWrite } from '../../../hooks/useUndoableWrite';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

/** Returns the function that discards or deletes the source, with Undo, and leaves Review. */
export function useRemoveSource(
  sourceId: string,
): (type: 'discardSource' | 'deleteSource') => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const enqueueUndoableWrite = useUndoableWrite();
  return type => {
    navigation.goBack();
    enqueueUndoableWrite(
      { type, sourceId },
      t(type === 'discardSource' ? 'review.discarded' : 'review.deleted'),
    );
  };
}
