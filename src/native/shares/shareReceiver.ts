import { AppState, Platform } from 'react-native';
import ShareMenu from 'react-native-share-menu';
import type { ShareReceiver } from '../../services/files';
import { enqueueShareIntent } from './shareIntent';
import { readQueuedShares, removeQueuedShare } from './shareQueue';

/** Starts to receive at once, so that a share is kept while nothing is subscribed. */
export function createShareReceiver(): ShareReceiver {
  const listeners = new Set<() => void>();
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Keeps one call from converting or removing an entry that another call is reading. */
  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function receiveShares(): Promise<void> {
    // On iOS the Share Extension has filled the queue while the app was not active.
    if (Platform.OS === 'android') await enqueueShareIntent();
    listeners.forEach(listener => listener());
  }

  AppState.addEventListener('change', state => {
    if (state === 'active') receiveShares();
  });
  if (Platform.OS === 'android') ShareMenu.addNewShareListener(receiveShares);
  receiveShares();

  return {
    listPendingShares: () => runExclusively(readQueuedShares),
    acknowledgeShare: id => runExclusively(() => removeQueuedShare(id)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
