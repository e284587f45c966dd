import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/**
 * Keeps react-query's online and focus state current. Online means that our API answers, so a
 * local server works without internet access. Returns the function that stops monitoring.
 */
export function monitorConnectivity(apiBaseUrl: string): () => void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
  const appStateSubscription = AppState.addEventListener('change', state => {
    // iOS is 'inactive' under a system dialog, where the app is still on screen.
    if (state !== 'inactive') focusManager.setFocused(state === 'active');
  });
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

/** A request tells of a change sooner than NetInfo's periodic check. */
export function reportRequestOutcome({ wasAnswered }: { wasAnswered: boolean }): void {
  if (wasAnswered === onlineManager.isOnline()) return;
  if (wasAnswered) onlineManager.setOnline(true);
  else void NetInfo.refresh();
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Calls `listener` when the app comes online or to the foreground. Returns the unsubscriber. */
export function subscribeToResume(listener: () => void): () => void {
  const notifyIfResumed = (isResumed: boolean): void => {
    if (isResumed) listener();
  };
  const unsubscribers = [
    onlineManager.subscribe(notifyIfResumed),
    focusManager.subscribe(notifyIfResumed),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
