import type { ExternalApps } from '../../../src/services/appServices';
import { useDeviceStore } from '../deviceStore';

async function recordOpenedUrl(url: string): Promise<void> {
  useDeviceStore.setState(state => ({ openedUrls: [...state.openedUrls, url] }));
}

/** Records each URL in the device state and never navigates. */
export const externalApps: ExternalApps = {
  get platform() {
    return useDeviceStore.getState().platform;
  },
  async canOpenUrl(url) {
    return useDeviceStore.getState().installedSchemes.some(scheme => url.startsWith(`${scheme}:`));
  },
  openUrl: recordOpenedUrl,
  openSystemSettings: () => recordOpenedUrl('app-settings:'),
  async shareLink({ url }) {
    useDeviceStore.setState(state => ({ sharedUrls: [...state.sharedUrls, url] }));
  },
};
