import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../services/storage';

const SERVICE = 'app.linecutter.session';

export const tokenStore: TokenStore = {
  async loadToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async saveToken(token) {
    await setGenericPassword('sessionToken', token, {
      service: SERVICE,
      // A token identifies one device, so a backup must not carry it to another.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
