import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {
  FLUSH,
  PERSIST,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';
import {createConnection} from '../service/connection';
import {createHttp} from '../service/http';
import {createI18n} from '../service/i18n';
import {api} from './api/base';
import connectionReducer from './connection';
import {followAlerts} from './effects/alerts';
import {followLanguage} from './effects/language';
import {followSession} from './effects/session';
import {followSignOuts} from './effects/signOuts';
import {stopAll} from './effects/watch';
import roomReducer from './room/slice';
import sessionReducer, {selectToken, sessionEnded} from './session';
import settingsReducer, {defaultSettings} from './settings';

// A change to the shape of what is stored needs a new version and a `migrate`.
// Without `timeout: 0`, a slow keychain would read as a sign-out.
const STORED = {version: 1, timeout: 0};

const createReducer = ({storage, secureStorage}) => {
  const reducer = combineReducers({
    session: persistReducer(
      {
        ...STORED,
        key: 'session',
        storage: secureStorage,
        whitelist: ['token', 'user', 'retiredTokens'],
      },
      sessionReducer,
    ),
    settings: persistReducer(
      {...STORED, key: 'settings', storage},
      settingsReducer,
    ),
    connection: connectionReducer,
    room: persistReducer(
      {...STORED, key: 'room', storage, whitelist: ['ownBids']},
      roomReducer,
    ),
    [api.reducerPath]: api.reducer,
  });

  // Only what is named here outlives a session, so a new slice cannot leak
  // from one user of the phone to the next. A stored slice must be named to
  // stay stored, so `session` and `room` empty themselves.
  return (state, action) => {
    if (!sessionEnded.match(action)) {
      return reducer(state, action);
    }
    const {session, settings, connection, room} = state;
    return reducer({session, settings, connection, room}, action);
  };
};

/** Everything that lives as long as the app does, built from its services. */
export const createRuntime = services => {
  const {serverUrl, display} = services;
  const i18n = createI18n(display.language);
  const connection = createConnection(serverUrl);
  const http = createHttp({
    serverUrl,
    getToken: () => selectToken(store.getState()),
    onRefused: refusal => store.dispatch(sessionEnded(refusal)),
  });
  const store = configureStore({
    reducer: createReducer(services),
    preloadedState: {settings: {...defaultSettings, locale: display.language}},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {services, connection, http}},
        serializableCheck: {ignoredActions: [FLUSH, PERSIST, REHYDRATE]},
      }).concat(api.middleware),
  });

  return {
    store,
    connection,
    i18n,
    persistor: persistStore(store),
    /** Call once the stored state is read. Returns the way to stop. */
    start: () =>
      stopAll(
        [followSession, followSignOuts, followLanguage, followAlerts].map(
          follow => follow({store, services, connection, http, i18n}),
        ),
      ),
  };
};
