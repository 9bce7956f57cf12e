import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../types';

const KEYCHAIN_SERVICE = 'com.noonplate.app.session';
const HAS_TOKEN_KEY = 'has-written-token';

const installationStorage = createAsyncStorage('installation');

export const tokenStorage: TokenStorage = {
  readToken: async () => {
    // iOS keeps keychain items after an uninstall, but deletes AsyncStorage.
    if (!(await installationStorage.getItem(HAS_TOKEN_KEY))) {
      await tokenStorage.removeToken();
      return null;
    }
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
    await installationStorage.setItem(HAS_TOKEN_KEY, 'true');
  },
  removeToken: async () => {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
