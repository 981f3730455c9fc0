import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage } from './types';

// A Keychain service holds one value, so each key has its own service.
function getServiceName(key: string): string {
  return `la.kipdee.app.${key}`;
}

export function createSecureStorage(): KeyValueStorage {
  return {
    async getItem(key) {
      const entry = await getGenericPassword({ service: getServiceName(key) });
      return entry ? entry.password : null;
    },

    async setItem(key, value) {
      // `accessControl` is omitted: with it, Android prompts on every token refresh.
      await setGenericPassword(key, value, {
        service: getServiceName(key),
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      });
    },

    async removeItem(key) {
      await resetGenericPassword({ service: getServiceName(key) });
    },
  };
}
