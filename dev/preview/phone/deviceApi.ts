import { useDeviceStore } from '../deviceStore';
import { shareImage, shareText } from '../services/shareReceiver';

/** What the browser tests call as `window.device`. */
export const deviceApi = {
  getState: useDeviceStore.getState,
  setState: useDeviceStore.setState,
  shareText,
  shareImage,
};

declare global {
  interface Window {
    device: typeof deviceApi;
  }
}
