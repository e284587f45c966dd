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

/** Ends a form exactly once, so that a double tap creates no duplicate. */
export function useEditor(): Editor {
  const navigation = useAppNavigation();
  const enqueueWrite = useEnqueueWrite();
  const enqueueUndoableWrite = useUndoableWrite();
  const isSavedRef = useRef(false);

  function finishOnce(enqueueWrites: () => void, closeScreen = navigation.goBack): void {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    enqueueWrites();
    closeScreen();
  }

  return {
    isSaved: () => isSavedRef.current,
    saveAndClose: (writes, closeScreen) =>
      finishOnce(() => writes.forEach(enqueueWrite), closeScreen),
    removeAndClose: (write, message) => finishOnce(() => enqueueUndoableWrite(write, message)),
  };
}
