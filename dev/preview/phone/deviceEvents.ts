import NetInfo from '@react-native-community/netinfo';
import { OFFLINE_COOKIE_NAME } from '../apiProxy.mts';
import { useDeviceStore } from '../deviceStore';

function writeOfflineCookie(isOffline: boolean): void {
  document.cookie = `${OFFLINE_COOKIE_NAME}=${isOffline}; path=/`;
}

/** Turns changes of the device state into the events that a phone sends to an app. */
export function forwardDeviceEvents(): void {
  writeOfflineCookie(useDeviceStore.getState().isOffline);
  useDeviceStore.subscribe((state, previousState) => {
    if (state.isOffline !== previousState.isOffline) {
      writeOfflineCookie(state.isOffline);
      NetInfo.refresh();
    }
    if (state.languageTag !== previousState.languageTag) {
      // AppState emits "active", as it does on a return from the system settings.
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}
