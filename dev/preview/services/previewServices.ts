import { version } from '../../../app.json';
import { createServerBilling } from '../../../src/billing/serverBilling';
import type { AppServices } from '../../../src/services/appServices';
import { createFakeBilling } from '../../fakeBilling';
import { API_PATH_PREFIX } from '../apiProxy.mts';
import { useDeviceStore } from '../deviceStore';
import { LeafletMapView } from '../map/LeafletMapView';
import { BlobImage } from './BlobImage';
import { CanvasPdfView } from './CanvasPdfView';
import { externalApps } from './externalApps';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { shareReceiver } from './shareReceiver';
import { SwipePager } from './SwipePager';

export const previewServices: AppServices = {
  apiBaseUrl: window.location.origin + API_PATH_PREFIX,
  appVersion: version,
  createBilling: client =>
    useDeviceStore.getState().usesReleaseBilling
      ? createServerBilling(client)
      : createFakeBilling(client, () => useDeviceStore.getState().billingFailure),
  getDeviceLocale() {
    const { languageTag } = useDeviceStore.getState();
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    return { languageTag, timeZone, usesMetricSystem: languageTag !== 'en-US' };
  },
  tokenStore: {
    async read() {
      return useDeviceStore.getState().storedSession;
    },
    async write(storedSession) {
      useDeviceStore.setState({ storedSession });
    },
    async clear() {
      useDeviceStore.setState({ storedSession: null });
    },
  },
  location: {
    async requestPosition() {
      const { locationStatus: status, position } = useDeviceStore.getState();
      return status === 'granted' ? { status, coordinates: position } : { status };
    },
  },
  clipboard: navigator.clipboard,
  shareReceiver,
  filePicker,
  fileStorage,
  externalApps,
  MapView: LeafletMapView,
  Pager: SwipePager,
  PdfView: CanvasPdfView,
  RemoteImage: BlobImage,
};
