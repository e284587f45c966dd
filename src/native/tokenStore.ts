import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../services/appServices';

const service = 'app.bitepin.session';

export const tokenStore: TokenStore = {
  async read() {
    try {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    } catch (error) {
      // Android can invalidate the Keystore key. A new sign-in replaces the entry.
      console.warn(`Cannot read the keychain entry of service "${service}"`, error);
      return null;
    }
  },
  async write(value) {
    await setGenericPassword('session', value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
