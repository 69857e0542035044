import {Platform} from 'react-native';
import {native} from './phone';
import {permissions} from '../../../service/native/permissions';

const system = native.RNPermissions;

const answerWith = status => {
  system.check.mockResolvedValue(status);
  system.request.mockResolvedValue(status);
  system.checkNotifications.mockResolvedValue({status, settings: {}});
  system.requestNotifications.mockResolvedValue({status, settings: {}});
};

describe.each(['camera', 'microphone', 'notifications'])('%s', name => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'refused'],
    ['blocked', 'blocked'],
    ['unavailable', 'unavailable'],
  ])("the system's %s is reported as %s", async (status, answer) => {
    answerWith(status);
    expect(await permissions.check(name)).toBe(answer);
    expect(await permissions.request(name)).toBe(answer);
  });
});

test("camera and microphone are asked for by the platform's own names", async () => {
  await permissions.request('camera');
  await permissions.request('microphone');
  expect(system.request.mock.calls.flat()).toEqual(
    Platform.select({
      ios: ['ios.permission.CAMERA', 'ios.permission.MICROPHONE'],
      android: ['android.permission.CAMERA', 'android.permission.RECORD_AUDIO'],
    }),
  );
});

test('a check never shows a prompt', async () => {
  await Promise.all(
    ['camera', 'microphone', 'gallery', 'notifications'].map(permissions.check),
  );
  expect(system.request).not.toHaveBeenCalled();
  expect(system.requestNotifications).not.toHaveBeenCalled();
});

test('access to some photos is enough to pick from the gallery', async () => {
  answerWith('limited');
  expect(await permissions.request('gallery')).toBe('granted');
});

test('only iOS can block the gallery', async () => {
  answerWith('blocked');
  expect(await permissions.request('gallery')).toBe(
    Platform.select({ios: 'blocked', android: 'granted'}),
  );
});

test("the Settings link opens the app's own page, whatever a button passes it", async () => {
  await permissions.openSettings({nativeEvent: {}});
  expect(system.openSettings).toHaveBeenCalledWith('application');
});

test('only Android can block exact alarms, which have a page of their own in Settings', async () => {
  expect(await permissions.check('alarms')).toBe(
    Platform.select({ios: 'granted', android: 'blocked'}),
  );
  await permissions.openSettings('alarms');
  expect(system.openSettings).toHaveBeenCalledWith('alarms');

  system.canScheduleExactAlarms.mockResolvedValueOnce(true);
  expect(await permissions.check('alarms')).toBe('granted');
});
