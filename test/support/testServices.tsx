import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import { createFakeBilling } from '../../dev/fakeBilling';

/** Exposes its props on the `map` test id, and each marker on `marker-<kind>`. */
function MapView({ ref, markers, onMarkerPress, ...props }) {
  useImperativeHandle(ref, () => ({ moveToRegion: region => props.onRegionChange?.(region) }));
  return (
    <View testID="map" {...props}>
      {markers.map(({ id, appearance, accessibilityLabel }) => (
        <Pressable
          key={id}
          testID={`marker-${appearance.kind}`}
          aria-label={accessibilityLabel}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
}

function createShareReceiver() {
  let shares = [];
  const listeners = new Set();
  return {
    listPendingShares: async () => shares,
    async acknowledgeShare(id) {
      shares = shares.filter(share => share.id !== id);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliverShare(share) {
      shares = [...shares, share];
      listeners.forEach(listener => listener());
    },
  };
}

function createTokenStore() {
  let storedValue = null;
  return {
    read: async () => storedValue,
    async write(value) {
      storedValue = value;
    },
    async clear() {
      storedValue = null;
    },
  };
}

/** AppServices whose functions are Jest mocks. */
export function createTestServices() {
  return {
    apiBaseUrl: 'http://127.0.0.1',
    appVersion: '1.0.0',
    createBilling: createFakeBilling,
    getDeviceLocale: () => ({
      languageTag: 'en-US',
      timeZone: 'America/Los_Angeles',
      usesMetricSystem: false,
    }),
    tokenStore: createTokenStore(),
    shareReceiver: createShareReceiver(),
    filePicker: { pickImages: jest.fn(async () => []), pickPdf: jest.fn(async () => null) },
    fileStorage: {
      getSizeBytes: jest.fn(async () => null),
      getUri: jest.fn(async path => `file:///documents/${path}`),
      listFiles: jest.fn(async () => []),
      download: jest.fn(async () => {}),
      copy: jest.fn(async () => {}),
      remove: jest.fn(async () => {}),
      createUploadBody: jest.fn(async () => new FormData()),
    },
    location: { requestPosition: jest.fn(async () => ({ status: 'denied' })) },
    externalApps: {
      platform: 'ios',
      canOpenUrl: jest.fn(async () => false),
      openUrl: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
      shareLink: jest.fn(async () => {}),
    },
    clipboard: { readText: jest.fn(async () => ''), writeText: jest.fn(async () => {}) },
    MapView,
    Pager: ({ children, pageIndex }) => children[pageIndex],
    PdfView: props => <View testID="pdf" {...props} />,
    RemoteImage: props => <View testID="remote-image" {...props} />,
  };
}
