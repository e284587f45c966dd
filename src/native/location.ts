import Geolocation from '@react-native-community/geolocation';
import type { LocationService } from '../services/appServices';

/** On iOS the timeout also covers the permission prompt. */
const TIMEOUT_MS = 30_000;
const MAX_POSITION_AGE_MS = 60_000;

export const location: LocationService = {
  requestPosition() {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: false,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    return new Promise(resolve => {
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'granted',
            coordinates: { lat: coords.latitude, lon: coords.longitude },
          }),
        error =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
      );
    });
  },
};
