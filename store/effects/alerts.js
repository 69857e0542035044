import {AppState} from 'react-native';
import {registerDevice} from '../api/alerts';
import {selectRoomTells} from '../room/selectors';
import {selectHasProfile, selectToken} from '../session';
import {selectLocale} from '../settings';
import {followReminders} from './reminders';
import {stopAll, watch} from './watch';

/** Shows the server's alerts and the phone's own reminders, to the signed-in user alone. */
export const followAlerts = runtime => {
  const {store, services, connection, i18n} = runtime;
  const {notifications, permissions} = services;

  // One at a time, so that nothing is scheduled after a sign-out has cleared.
  let last = Promise.resolve();
  const inTurn = task => {
    last = last.then(task).catch(console.warn);
  };

  // Tried again at each connect and each return to the app: the server may
  // have been out of reach, or notifications since allowed in Settings.
  let isRegistered = false;
  const registerIfAllowed = async () => {
    if (
      !isRegistered &&
      selectToken(store.getState()) &&
      (await permissions.check('notifications')) === 'granted'
    ) {
      const {error} = await store.dispatch(registerDevice());
      isRegistered = !error;
    }
  };

  // The phone's own copy of a reminder must not sound after the server's.
  const show = async ({collapseKey: id, title, body, link}) => {
    await notifications.cancel(id);
    await notifications.display({id, title, body, link});
  };

  const appState = AppState.addEventListener('change', registerIfAllowed);

  return stopAll([
    () => appState.remove(),
    watch(store, selectLocale, lng =>
      inTurn(() => notifications.nameChannel(i18n.t('shell.channel', {lng}))),
    ),
    followReminders(runtime, inTurn),
    watch(store, selectHasProfile, hasProfile => {
      if (!hasProfile) {
        inTurn(() => notifications.clear());
      }
    }),
    watch(store, selectToken, () => {
      isRegistered = false;
    }),
    connection.on('connect', registerIfAllowed),
    connection.on('alert', alert => {
      const isSeen =
        AppState.currentState === 'active' &&
        selectRoomTells(store.getState(), alert);
      if (!isSeen && Date.parse(alert.expiresAt) > connection.serverNow()) {
        inTurn(() => show(alert));
      }
    }),
  ]);
};
