// Replaces the native side of each library, so that its JavaScript runs. The payloads follow the
// libraries' Objective-C, Swift, Java and Kotlin source. Import this before the code under test.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { directories, fileSystemModule, writeDeviceFile } from './fileSystemModule';

export const CORRUPT_IMAGE = 'not an image';

let activityIntent = null;
let keychainEntries = new Map();
let extensionTimestamp = 1_800_000_000_000_000;

async function createResizedImage(uri, width, height, format) {
  const content = fs.readFileSync(fileURLToPath(uri), 'utf8');
  if (content === CORRUPT_IMAGE) throw new Error('Unable to load source image from path');
  const name = `${randomUUID()}.${Platform.OS === 'ios' ? 'jpg' : format}`;
  const path = `${directories.caches}/${name}`;
  writeDeviceFile(path, `${format} of ${content}`);
  return { path, uri: `file://${path}`, name, size: fs.statSync(path).size, width, height };
}

export const nativeModules = Object.assign(NativeModules, {
  ReactNativeFs: fileSystemModule,
  ImageResizer: { createResizedImage: jest.fn(createResizedImage) },
  ImagePicker: { launchImageLibrary: jest.fn() },
  RNDocumentPicker: { pick: jest.fn(), keepLocalCopy: jest.fn() },
  RNCGeolocation: {
    setConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => keychainEntries.get(service) ?? false,
    ),
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
      keychainEntries.set(service, { service, username, password, storage: 'keychain' });
      return { service, storage: 'keychain' };
    }),
    resetGenericPasswordForOptions: async ({ service }) => keychainEntries.delete(service),
  },
  ShareMenu: {
    getSharedText(callback) {
      callback(activityIntent);
      // clearSharedText removes the extra. A text intent then yields null data; any other, null.
      const isText = activityIntent?.mimeType === 'text/plain';
      activityIntent = isText ? { mimeType: 'text/plain', data: null } : null;
    },
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  RNLocalize: {
    getLocales: jest.fn(() => [
      { languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false },
    ]),
    getTimeZone: () => 'America/Los_Angeles',
    usesMetricSystem: () => false,
  },
  RNCClipboard: {
    getString: jest.fn(async () => ''),
    setString: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  RNCConfigModule: { getConfig: () => ({ config: { API_URL: 'https://api.bitepin.test' } }) },
  RNMapsAirModule: {},
  ReactNativeBlobUtil: {
    getConstants: () => ({}),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
});

export function setPlatform(platform) {
  Platform.OS = platform;
}

/** The intent with which Android creates the activity. No event is emitted for it. */
export function setLaunchIntent(intent) {
  activityIntent = intent;
}

/** A share to the running Android activity. */
export function sendNewIntent(intent) {
  activityIntent = intent;
  DeviceEventEmitter.emit('NewShareEvent', intent);
}

/** What ShareQueue.swift writes. Returns the share's id. */
export function writeExtensionShare(kind, content) {
  const id = randomUUID();
  writeDeviceFile(`${directories.appGroup}/shares/${extensionTimestamp++}_${id}.${kind}`, content);
  return id;
}

export function moveAppToForeground() {
  DeviceEventEmitter.emit('appState:change', 'active');
}

beforeEach(() => {
  jest.clearAllMocks();
  activityIntent = null;
  keychainEntries = new Map();
  setPlatform('ios');
  DeviceEventEmitter.removeAllListeners('NewShareEvent');
  DeviceEventEmitter.removeAllListeners('appState:change');
  AppState.addEventListener.mockImplementation((type, listener) =>
    DeviceEventEmitter.addListener(`appState:${type}`, listener),
  );
});
