import { nativeModules } from './support/nativeModules';
import { location } from '../location';

const { getCurrentPosition, setConfiguration } = nativeModules.RNCGeolocation;
const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const POSITION = {
  coords: { latitude: 45.52, longitude: -122.67, accuracy: 35 },
  timestamp: 1.8e12,
};

beforeEach(() =>
  getCurrentPosition.mockImplementation((_options, onSuccess) => onSuccess(POSITION)),
);

it('resolves to the coordinates', async () => {
  expect(await location.requestPosition()).toEqual({
    status: 'granted',
    coordinates: { lat: 45.52, lon: -122.67 },
  });
});

it('asks only for access while the app is in use', async () => {
  await location.requestPosition();

  expect(setConfiguration.mock.lastCall[0]).toMatchObject({
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

it.each([
  ['iOS', 'User denied access to location services.', 'denied', 1],
  ['iOS', 'This application is not authorized to use location services', 'unavailable', 2],
  ['iOS', 'The location request timed out.', 'unavailable', 3],
  ['Android', 'Location permission was not granted.', 'denied', 1],
  ['Android', 'No location provider available.', 'unavailable', 2],
])('maps the %s error "%s" to %s', async (_platform, message, status, code) => {
  getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
    onError({ code, message, ...ERROR_CODES }),
  );

  expect(await location.requestPosition()).toEqual({ status });
});
