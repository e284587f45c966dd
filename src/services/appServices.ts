import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { Billing } from '../billing/billing';
import type { FilePicker, FileStorage, ShareReceiver } from './files';
import type { Coordinates, MapViewProps } from './map';
import type { PagerProps, PdfViewProps, RemoteImageProps } from './views';

/** Holds one secret string: the serialized session. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export type LocationResult =
  { status: 'granted'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

export interface LocationService {
  /** Asks for the permission if the user has not answered yet. */
  requestPosition(): Promise<LocationResult>;
}

export interface ExternalApps {
  /** Selects the platform's maps apps and their URL forms. */
  platform: 'ios' | 'android';
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Opens the system share sheet. */
  shareLink(link: { title: string; url: string }): Promise<void>;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47, such as `es-MX`. */
  languageTag: string;
  /** IANA, such as `America/Los_Angeles`. */
  timeZone: string;
  usesMetricSystem: boolean;
}

/** What an entry point constructs and passes to `App`. */
export interface AppServices {
  apiBaseUrl: string;
  appVersion: string;
  createBilling(client: AxiosInstance): Billing;
  getDeviceLocale(): DeviceLocale;
  tokenStore: TokenStore;
  shareReceiver: ShareReceiver;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  location: LocationService;
  externalApps: ExternalApps;
  clipboard: Clipboard;
  MapView: ComponentType<MapViewProps>;
  Pager: ComponentType<PagerProps>;
  PdfView: ComponentType<PdfViewProps>;
  RemoteImage: ComponentType<RemoteImageProps>;
}
