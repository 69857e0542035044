import {Platform} from 'react-native';
import {appFiles, keychain, native} from './phone';
import {push} from '../../../service/native/push';
import {secureStorage} from '../../../service/native/secureStorage';
import {storage} from '../../../service/native/storage';

beforeEach(() => {
  appFiles.clear();
  keychain.clear();
});

test.each([
  ['storage', storage],
  ['secure storage', secureStorage],
])(
  '%s keeps each value until it is removed, and then gives null',
  async (_, store) => {
    await store.setItem('first', 'ساعة');
    await store.setItem('second', 'watch');
    await store.removeItem('second');
    expect(await store.getItem('first')).toBe('ساعة');
    expect(await store.getItem('second')).toBeNull();
  },
);

test("a secret stays out of the app's files, and on this phone", async () => {
  await secureStorage.setItem('session', 'token');
  expect([...appFiles.values()]).not.toContain('token');
  expect(keychain.get('session').accessible).toMatch(/ThisDeviceOnly$/);
});

test('a fresh install ignores the session that an earlier one left', async () => {
  keychain.set('session', {
    username: 'an earlier installation',
    password: 'token',
  });
  expect(await secureStorage.getItem('session')).toBeNull();
});

test('a secret that could not be kept is not reported as kept', async () => {
  const failure = Object.assign(new Error('Keystore is locked'), {
    code: 'E_STORAGE_ACCESS_ERROR',
  });
  native.RNKeychainManager.setGenericPasswordForOptions.mockRejectedValueOnce(
    failure,
  );
  await expect(secureStorage.setItem('session', 'token')).rejects.toBe(failure);
});

test('an installation has one push token, under its platform', async () => {
  const [first, racing] = await Promise.all([
    push.registerToken(),
    push.registerToken(),
  ]);
  expect(first).toEqual({
    token: expect.stringMatching(/^[\da-f-]{36}$/),
    platform: Platform.OS,
  });
  expect(racing).toEqual(first);
  expect(await push.registerToken()).toEqual(first);
});
