import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStore } from '../types';

const service = 'com.installbay.session';

export const secureStore: SecureStore = {
  async readToken() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async writeToken(token) {
    await setGenericPassword('token', token, {
      service,
      // Keeps it out of iOS backups.
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      // Android's keystore, with no prompt of its own: the app's lock does the asking.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeToken() {
    await resetGenericPassword({ service });
  },
};
