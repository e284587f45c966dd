import type { BillingFailure } from '../../src/billing/billing';
import type { ExternalApps, LocationResult } from '../../src/services/appServices';
import type { IncomingShare } from '../../src/services/files';
import type { Coordinates } from '../../src/services/map';

/** The state of the simulated phone outside the app. */
export interface DeviceState {
  platform: ExternalApps['platform'];
  languageTag: string;
  isOffline: boolean;
  billingFailure: BillingFailure | null;
  /** Passes in the release build's `Billing` instead of the fake. */
  usesReleaseBilling: boolean;
  locationStatus: LocationResult['status'];
  position: Coordinates;
  hasPhotoPermission: boolean;
  /** The URL schemes that installed apps handle. */
  installedSchemes: string[];
  /** The value of the `TokenStore`. */
  storedSession: string | null;
  pendingShares: IncomingShare[];
  /** What the app passed to other apps, oldest first. */
  openedUrls: string[];
  /** What the app passed to the system share sheet, oldest first. */
  sharedUrls: string[];
}

const DOWNTOWN_PORTLAND = { lat: 45.5202, lon: -122.6742 };

export const DEVICE_STORAGE_KEY = 'preview-device';

export const INITIAL_DEVICE_STATE: DeviceState = {
  platform: 'ios',
  languageTag: 'en-US',
  isOffline: false,
  billingFailure: null,
  usesReleaseBilling: false,
  locationStatus: 'granted',
  position: DOWNTOWN_PORTLAND,
  hasPhotoPermission: true,
  installedSchemes: ['http', 'https', 'comgooglemaps', 'google.navigation', 'geo', 'waze'],
  storedSession: null,
  pendingShares: [],
  openedUrls: [],
  sharedUrls: [],
};
