import {createSelector} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import {scheduleReminders} from '../../service/reminders';
import {alertsApi, registerDevice} from '../api/alerts';
import {selectRoomTells} from '../room/selectors';
import {selectHasProfile, selectMe, selectToken} from '../session';
import {selectLocale} from '../settings';
import {stopAll, watch} from './watch';

const {remindedShows} = alertsApi.endpoints;
const selectRemindedShows = remindedShows.select();

// Null until both the list and the server's time are known: what the phone
// already holds is then the best there is.
const selectSchedule = createSelector(
  [
    state => selectRemindedShows(state).data,
    state => selectMe(state)?.alerts.reminders,
    state => state.connection.status === 'online',
    selectLocale,
  ],
  (shows, wanted, online, locale) =>
    shows && online ? {shows: wanted ? shows : [], locale} : null,
);

/** Shows the server's alerts, and keeps the phone's own reminders in step. */
export const followAlerts = ({store, services, connection, i18n}) => {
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
    watch(store, selectHasProfile, hasProfile => {
      if (hasProfile) {
        store.dispatch(remindedShows.initiate());
      } else {
        inTurn(() => notifications.clear());
      }
    }),
    watch(store, selectSchedule, schedule => {
      if (schedule) {
        inTurn(() =>
          scheduleReminders({
            notifications,
            shows: schedule.shows,
            serverNow: connection.serverNow(),
            t: i18n.getFixedT(schedule.locale),
          }),
        );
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
