import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {installationId} from './installation';

// iOS keeps its keychain when an app is removed. Each entry names the
// installation that wrote it, so a fresh install never inherits a session.
export const secureStorage = {
  getItem: async key => {
    const entry = await getGenericPassword({service: key});
    return entry && entry.username === (await installationId())
      ? entry.password
      : null;
  },
  setItem: async (key, value) => {
    await setGenericPassword(await installationId(), value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  removeItem: async key => {
    await resetGenericPassword({service: key});
  },
};
