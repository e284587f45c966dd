import { version } from '../../app.json';
import type { AppServices } from '../services/appServices';
import { clipboard } from './clipboard';
import { getDeviceLocale } from './deviceLocale';
import { createExternalApps } from './externalApps';
import { filePicker } from './files/filePicker';
import { fileStorage } from './files/fileStorage';
import { location } from './location';
import { NativeMapView } from './map/NativeMapView';
import { createShareReceiver } from './shares/shareReceiver';
import { tokenStore } from './tokenStore';
import { NativePager } from './views/NativePager';
import { NativePdfView } from './views/NativePdfView';
import { NativeRemoteImage } from './views/NativeRemoteImage';

/** The services that the release entry and the phone dev entry have in common. */
export function createNativeServices(): Omit<AppServices, 'apiBaseUrl' | 'createBilling'> {
  return {
    appVersion: version,
    getDeviceLocale,
    tokenStore,
    shareReceiver: createShareReceiver(),
    filePicker,
    fileStorage,
    location,
    externalApps: createExternalApps(),
    clipboard,
    MapView: NativeMapView,
    Pager: NativePager,
    PdfView: NativePdfView,
    RemoteImage: NativeRemoteImage,
  };
}
