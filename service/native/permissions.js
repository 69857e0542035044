import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  canScheduleExactAlarms,
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';

const ANSWERS = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'refused',
  [RESULTS.BLOCKED]: 'blocked',
  [RESULTS.UNAVAILABLE]: 'unavailable',
};

const guardedBy = permission => ({
  check: () => check(permission),
  request: () => request(permission),
});
const unguarded = {
  check: () => RESULTS.GRANTED,
  request: () => RESULTS.GRANTED,
};

// Android has no prompt for exact alarms, only a page in its Settings.
const checkAlarms = async () =>
  (await canScheduleExactAlarms()) ? RESULTS.GRANTED : RESULTS.BLOCKED;

const ACCESS = {
  ...Platform.select({
    ios: {
      camera: guardedBy(PERMISSIONS.IOS.CAMERA),
      microphone: guardedBy(PERMISSIONS.IOS.MICROPHONE),
      gallery: guardedBy(PERMISSIONS.IOS.PHOTO_LIBRARY),
      alarms: unguarded,
    },
    android: {
      camera: guardedBy(PERMISSIONS.ANDROID.CAMERA),
      microphone: guardedBy(PERMISSIONS.ANDROID.RECORD_AUDIO),
      // Android's photo picker needs no permission, and Google Play refuses
      // an app that asks for the whole gallery to pick a few photos.
      gallery: unguarded,
      alarms: {check: checkAlarms, request: checkAlarms},
    },
  }),
  notifications: {
    check: async () => (await checkNotifications()).status,
    request: async () =>
      (await requestNotifications(['alert', 'sound'])).status,
  },
};

export const permissions = {
  check: async name => ANSWERS[await ACCESS[name].check()],
  request: async name => ANSWERS[await ACCESS[name].request()],
  openSettings: name =>
    openSettings(name === 'alarms' ? 'alarms' : 'application'),
};
