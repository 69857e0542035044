import {getSystemName} from 'react-native-device-info';
import {installationId} from './installation';

// Alerts arrive over the app's own socket, so no vendor issues a token: the
// installation's id is the token.
export const push = {
  registerToken: async () => ({
    token: await installationId(),
    // Apple's systems go by several names: iOS, iPadOS, iPhone OS.
    platform: getSystemName() === 'Android' ? 'android' : 'ios',
  }),
};
