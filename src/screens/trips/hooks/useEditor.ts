import { useRef } from 'react';
import type { TripWrite } from '../../../api/trips/tripWrites';
import { useEnqueueWrite } from '../../../api/writeHooks';
import { useUndoableWrite } from '../../../hooks/useUndoableWrite';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export interface Editor {
  isSaved(): boolean;
  /** Enqueues `writes`, then calls `closeScreen`, which defaults to going back. */
  saveAndClose(writes: TripWrite[], closeScreen?: () => void): void;
  /** Enqueues `write` behind an Undo toast, then goes back. */
  removeAndClose(write: TripWrite, message: string): void;
}

/**
 * Submits a form at most once, so that a double tap creates no duplicate, and only while its screen
 * is focused, so that an asynchronous save has no effect after the user has discarded the form.
 */
export function useEditor(): Editor {
  const navigation = useAppNavigation();
  const enqueueWrite = useEnqueueWrite();
  const enqueueUndoableWrite = useUndoableWrite();
  const isSavedRef = useRef(false);

  function submitForm(enqueueWrites: () => void, closeScreen = navigation.goBack): void {
    if (isSavedRef.current || !navigation.isFocused()) return;
    isSavedRef.current = true;
    enqueueWrites();
    closeScreen();
  }

  return {
    isSaved: () => isSavedRef.current,
    saveAndClose: (writes, closeScreen) =>
      submitForm(() => writes.forEach(enqueueWrite), closeScreen),
    removeAndClose: (write, message) => submitForm(() => enqueueUndoableWrite(write, message)),
  };
}
