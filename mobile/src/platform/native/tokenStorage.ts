import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../types';

const KEYCHAIN_SERVICE = 'com.noonplate.app.session';

export const tokenStorage: TokenStorage = {
  readToken: async () => {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  },
  writeToken: async token => {
    const result = await setGenericPassword('token', token, {
      service: KEYCHAIN_SERVICE,
      // Readable while the device is locked; not restored to another device from a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`Keychain write failed for service ${KEYCHAIN_SERVICE}`);
    }
  },
  removeToken: async () => {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
