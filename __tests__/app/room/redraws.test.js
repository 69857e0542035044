import {NavigationContext} from '@react-navigation/native';
import {configureStore} from '@reduxjs/toolkit';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import KitProvider from '../../../components/Kit/KitProvider';
import Text from '../../../components/Kit/Text';
import LiveRoom from '../../../components/Room/LiveRoom';
import {ConnectionContext} from '../../../context/ConnectionContext';
import {ServicesContext} from '../../../context/ServicesContext';
import ThemeRoot from '../../../context/ThemeRoot';
import {createI18n} from '../../../service/i18n';
import {video} from '../../../service/native/video';
import {api} from '../../../store/api/base';
import room, {heard, linkLost} from '../../../store/room/slice';
import {ME, SHOW_ID, item, lotState, message, snapshot} from './evening';

// Every word on a screen goes through Text, so its calls tell what was drawn.
jest.mock('../../../components/Kit/Text', () =>
  jest.fn(jest.requireActual('../../../components/Kit/Text').default),
);

const FRAME_MS = 17;
const SHOW = {
  id: SHOW_ID,
  title: 'Evening watches',
  status: 'live',
  currency: 'KWD',
  quickBids: ['5.000', '10.000'],
  sellerId: 'salem',
  seller: {id: 'salem', displayName: 'Salem'},
  spent: '0.000',
  items: [item('a'), item('b')],
};

const subscribe = () => () => {};
const services = {
  video,
  serverUrl: 'http://127.0.0.1',
  display: {useTextScale: () => 1},
  haptics: {play: () => {}},
  keepAwake: {hold: subscribe},
};
const connection = {
  on: subscribe,
  request: async () => ({ok: true}),
  serverNow: () => Date.now(),
};
const http = {
  request: async ({url}) => (url === `/shows/${SHOW_ID}` ? SHOW : {rows: []}),
};
const navigation = {
  addListener: subscribe,
  isFocused: () => true,
  getState: () => ({type: 'stack'}),
};

let store;
let closesAt;

const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const hear = async (...events) => {
  for (const event of events) {
    await act(async () => store.dispatch(heard(...event)));
  }
  await wait(FRAME_MS);
};
const drawnBy = async change => {
  Text.mockClear();
  await change();
  return Text.mock.calls.map(([{children}]) => children.replace(/\s/g, ' '));
};

beforeEach(async () => {
  jest.useFakeTimers();
  store = configureStore({
    reducer: {
      room,
      api: api.reducer,
      session: (state = {user: {id: ME}}) => state,
      connection: (state = {status: 'online'}) => state,
    },
    middleware: usual =>
      usual({thunk: {extraArgument: {services, connection, http}}}).concat(
        api.middleware,
      ),
  });
  render(
    <ServicesContext value={services}>
      <ConnectionContext value={connection}>
        <NavigationContext value={navigation}>
          <SafeAreaInsetsContext
            value={{top: 47, bottom: 34, left: 0, right: 0}}>
            <I18nextProvider i18n={createI18n('en')}>
              <Provider store={store}>
                <ThemeRoot appearance="light">
                  <KitProvider>
                    <LiveRoom route={{params: {showId: SHOW_ID}}} />
                  </KitProvider>
                </ThemeRoot>
              </Provider>
            </I18nextProvider>
          </SafeAreaInsetsContext>
        </NavigationContext>
      </ConnectionContext>
    </ServicesContext>,
  );
  await wait(100);
  closesAt = new Date(Date.now() + 30_000).toISOString();
  await hear(snapshot({lot: item('a'), chat: [message(1)]}));
  await hear(lotState(1, {closesAt}));
  await wait(1000);
});

test('a new price redraws the price, the count and the quick bids, and no more', async () => {
  expect(
    await drawnBy(() =>
      hear(lotState(2, {closesAt, price: '120.000', bidCount: 2})),
    ),
  ).toEqual([
    '120.000 KWD',
    '2 bids',
    '+10',
    '130.000',
    'Bid 125.000 KWD',
    '+5',
  ]);
});

test("the list of lots follows the open lot's price while it can, and redraws no row for it", async () => {
  await hear(lotState(1, {closesAt, bidCount: 0, leaderId: null}));
  fireEvent.press(screen.getByRole('button', {name: 'Lots'}));
  await wait(200);
  expect(screen.queryByText('Current price')).toBeNull();

  const drawn = await drawnBy(() =>
    hear(lotState(2, {closesAt, price: '120.000', bidCount: 2})),
  );
  expect(drawn.slice(-2)).toEqual(['Current price', '120.000 KWD']);
  expect(drawn).not.toContain(SHOW.items[0].title);
  expect(drawn).not.toContain('Start price');

  await act(async () => store.dispatch(linkLost()));
  expect(screen.queryByText('Current price')).toBeNull();
});

test('prices that arrive within one frame draw only the last', async () => {
  const drawn = await drawnBy(() =>
    hear(
      lotState(2, {closesAt, price: '110.000'}),
      lotState(3, {closesAt, price: '120.000'}),
    ),
  );
  expect(drawn).toContain('120.000 KWD');
  expect(drawn).not.toContain('110.000 KWD');
});

test('a tick redraws only the countdown', async () => {
  expect(await drawnBy(() => wait(1000))).toEqual(['0:28']);
});

test('a message draws only its own line', async () => {
  expect(await drawnBy(() => hear(['chat:message', [message(2)]]))).toEqual([
    'Badr',
    'Message 2',
  ]);
});

test('at zero the countdown waits for the server, which may still extend it', async () => {
  await wait(29_000);
  expect(screen.getByText('Closing…')).toBeOnTheScreen();
  await hear(
    lotState(2, {closesAt: new Date(Date.now() + 10_000).toISOString()}),
  );
  expect(screen.getByText('0:10')).toBeOnTheScreen();
  expect(screen.getByText('Time extended')).toBeOnTheScreen();
});

test.each([
  ['the next lot opens', {itemId: 'b'}],
  ['the price leaps', {price: '500.000'}],
])('the bid buttons rest for a moment when %s', async (when, change) => {
  const paddle = () => screen.getByRole('button', {name: /\(\+5\)/});
  await hear(lotState(2, change));
  expect(paddle()).toBeDisabled();
  await wait(500);
  expect(paddle()).toBeEnabled();
});

test('an absent seller is "Reconnecting…" for 30 seconds, and only then offline', async () => {
  const hostLeftAt = new Date().toISOString();
  await hear(['host:presence', {showId: SHOW_ID, hostLeftAt}]);
  await wait(29_000);
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  await wait(1000);
  expect(screen.getByText('Seller offline')).toBeOnTheScreen();
});
