// Stands in for the phone at the bridge, so that each library's own JavaScript
// still runs. Import it before any adapter.
import {randomBytes} from 'node:crypto';
import {NativeModules, Platform} from 'react-native';

const resolving = value => jest.fn(async () => value);
const emitter = () => ({addListener: jest.fn(), removeListeners: jest.fn()});

export const appFiles = new Map();
export const keychain = new Map();

jest
  .spyOn(Platform, 'Version', 'get')
  .mockReturnValue(Platform.select({android: 35, ios: '18.0'}));

export const native = Object.assign(NativeModules, {
  ImagePicker: {launchCamera: jest.fn(), launchImageLibrary: jest.fn()},
  NotifeeApiModule: {
    ...emitter(),
    ANDROID_API_LEVEL: 35,
    cancelAllNotifications: resolving(),
    cancelAllNotificationsWithIds: resolving(),
    cancelTriggerNotification: resolving(),
    createChannel: resolving(),
    createTriggerNotification: resolving(),
    displayNotification: resolving(),
    getInitialNotification: resolving(null),
    getNotificationSettings: resolving({
      authorizationStatus: 1,
      android: {alarm: 1},
    }),
    getTriggerNotificationIds: resolving([]),
  },
  RNAsyncStorage: {
    legacy_multiGet: async keys =>
      keys.map(key => [key, appFiles.get(key) ?? null]),
    legacy_multiSet: async pairs =>
      pairs.forEach(pair => appFiles.set(...pair)),
    legacy_multiRemove: async keys => keys.forEach(key => appFiles.delete(key)),
  },
  RNCNetInfo: {
    ...emitter(),
    configure: jest.fn(),
    getCurrentState: resolving({type: 'wifi', isConnected: true, details: {}}),
  },
  RNDeviceInfo: {...emitter(), systemName: 'iPadOS'},
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNHapticFeedback: {trigger: jest.fn()},
  RNKeychainManager: {
    getGenericPasswordForOptions: async ({service}) =>
      keychain.get(service) ?? false,
    setGenericPasswordForOptions: jest.fn(
      async (options, username, password) => {
        keychain.set(options.service, {...options, username, password});
        return {service: options.service, storage: 'keychain'};
      },
    ),
    resetGenericPasswordForOptions: async ({service}) =>
      keychain.delete(service),
  },
  RNPermissions: {
    canScheduleExactAlarms: resolving(false),
    check: resolving('denied'),
    checkNotifications: resolving({status: 'denied', settings: {}}),
    openSettings: resolving(),
    request: jest.fn(),
    requestNotifications: jest.fn(),
  },
  ReactNativeKCKeepAwake: {activate: jest.fn(), deactivate: jest.fn()},
});

afterEach(() => jest.clearAllMocks());
