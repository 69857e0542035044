import {createRuntime} from '../../store/runtime';
import {sessionEnded, sessionStarted, userChanged} from '../../store/session';
import format1 from './fixtures/stored-state-1.json';

const storageHolding = entries => {
  const kept = {...entries};
  return {
    kept,
    getItem: async key => kept[key] ?? null,
    setItem: async (key, value) => {
      kept[key] = value;
    },
  };
};

const launch = async ({storage, secureStorage, language = 'en'}) => {
  const services = {
    display: {language},
    storage: storageHolding(storage),
    secureStorage: storageHolding(secureStorage),
  };
  const {store, persistor} = createRuntime(services);
  await new Promise(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  return {
    store,
    stored: async () => {
      await persistor.flush();
      return {
        storage: services.storage.kept,
        secureStorage: services.secureStorage.kept,
      };
    },
  };
};

const noor = {
  id: '0b0f6c1e-5d0a-4c56-9a53-2f1f6f0f7a11',
  identifier: 'noor@example.com',
  displayName: 'نور العتيبي',
  phone: '+96550000001',
  contactEmail: null,
  locale: 'ar',
  currency: 'OMR',
  isSeller: true,
  isOperator: false,
  ratingAvg: 4.5,
  ratingCount: 2,
  alerts: {reminders: true, following: false, wins: true, lots: true},
  createdAt: '2027-01-07T20:30:00.000Z',
};

test('a state stored in format 1 opens whole', async () => {
  const {store} = await launch(format1);
  expect(store.getState()).toMatchObject({
    session: {token: 'stored-session-token', user: noor},
    settings: {locale: 'ar', isLocaleChosen: true, appearance: 'dark'},
    room: {ownBids: {item: {bidId: 'bid', amount: '105.000'}}},
  });
});

test('the app still writes format 1, so it needs no migration', async () => {
  const {stored} = await launch(format1);
  expect(await stored()).toEqual(format1);
});

test("a fresh install is signed out, in the phone's language", async () => {
  const {store} = await launch({language: 'ar'});
  expect(store.getState()).toMatchObject({
    session: {token: null, user: null},
    settings: {locale: 'ar', appearance: 'system'},
  });
});

test('the token and the profile are kept in secure storage only', async () => {
  const {store, stored} = await launch({});
  store.dispatch(sessionStarted({token: 'fresh-token', user: noor}));
  const {storage, secureStorage} = await stored();
  expect(JSON.stringify(secureStorage)).toContain('fresh-token');
  expect(JSON.stringify(storage)).not.toMatch(/fresh-token|noor|\+965/);
});

test('an ended session leaves nothing of its user, even if an answer comes late', async () => {
  const {store, stored} = await launch(format1);
  store.dispatch(sessionEnded());
  store.dispatch(userChanged(noor));
  expect(JSON.stringify([store.getState(), await stored()])).not.toMatch(
    /stored-session-token|Seamaster|noor|\+965/,
  );
});
