import {links} from '@dallal/rules/links';
import {render, screen, userEvent} from '@testing-library/react-native';
import axios, {AxiosError} from 'axios';
import {AppRegistry, Linking, Platform} from 'react-native';
import {appFiles, keychain, native} from './phone';
import {secureStorage} from '../../../service/native/secureStorage';

jest.mock('../../../config/server', () => ({
  serverUrl: 'https://dallal.example',
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('socket.io-client', () => ({
  io: (url, options) =>
    jest
      .requireActual('socket.io-client')
      .io(url, {...options, autoConnect: false}),
}));
jest.useFakeTimers();

const me = {
  id: 'noor',
  displayName: 'Noor',
  phone: '+96550000001',
  locale: 'en',
  alerts: {},
};
const win = {
  id: 'omega',
  title: 'Omega Seamaster',
  photoUrls: ['/media/omega.jpg'],
  finalPrice: '105.000',
  currency: 'KWD',
  showTitle: 'Watch night',
  wonAt: '2027-03-01T20:30:00.000Z',
  seller: {id: 'faisal', displayName: 'Faisal', phone: '+96550000002'},
};
const ANSWERS = {
  'https://dallal.example/auth/methods': {email: true, phone: false},
  'https://dallal.example/me': me,
  'https://dallal.example/me/wins': {rows: [win], next: null},
};

axios.defaults.adapter = async config => {
  const data = ANSWERS[axios.getUri(config)];
  if (!data) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  return {data, status: 200, headers: {}, config};
};

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const [registeredName, provideRoot] = register.mock.lastCall;
const Root = provideRoot();

beforeEach(() => {
  appFiles.clear();
  keychain.clear();
});

test('the release entry registers the name that both native projects ask for', () => {
  expect(registeredName).toBe('Dallal');
});

test('a fresh install starts at Sign-in', async () => {
  render(<Root />);
  expect(
    await screen.findByRole('button', {name: 'Send code'}),
  ).toBeOnTheScreen();
});

test('a phone on which Arabic was chosen starts right to left', async () => {
  appFiles.set('persist:settings', JSON.stringify({locale: '"ar"'}));
  render(<Root />);
  expect(await screen.findByText('دلّال')).toBeOnTheScreen();
  expect(native.I18nManager.forceRTL).toHaveBeenLastCalledWith(true);
});

test('an alert tapped with the app closed opens its screen in the stored session', async () => {
  await secureStorage.setItem(
    'persist:session',
    JSON.stringify({token: '"token"', user: JSON.stringify(me)}),
  );
  native.NotifeeApiModule.getInitialNotification.mockResolvedValueOnce({
    notification: {data: {link: links.won()}},
  });
  Linking.openURL.mockResolvedValueOnce(true);
  render(<Root />);

  await userEvent.press(
    await screen.findByRole('button', {name: 'Message Faisal'}),
  );
  await userEvent.press(screen.getByRole('button', {name: 'Text message'}));
  expect(Linking.openURL.mock.lastCall[0]).toContain(
    Platform.select({
      ios: 'sms:+96550000002&body=Hello',
      android: 'sms:+96550000002?body=Hello',
    }),
  );
});
