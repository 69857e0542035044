import {createSelector} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import {scheduleReminders} from '../../service/reminders';
import {alertsApi} from '../api/alerts';
import {selectHasProfile, selectMe} from '../session';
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
  (shows, wanted, online, language) =>
    shows && online ? {shows: wanted ? shows : [], language} : null,
);

/** Keeps the phone's own reminders in step with the server's list. */
export const followReminders = (
  {store, services, connection, i18n},
  inTurn,
) => {
  const {notifications, permissions} = services;
  let known = null;
  let alarmAccess;

  const schedule = async () => {
    alarmAccess = await permissions.check('alarms');
    if (known) {
      const {shows, language, serverAheadMs} = known;
      await scheduleReminders({
        notifications,
        shows,
        language,
        serverNow: Date.now() + serverAheadMs,
        t: i18n.getFixedT(language),
      });
    }
  };

  // A reminder that was set before exact alarms were allowed would stay inexact.
  const appState = AppState.addEventListener('change', () =>
    inTurn(async () => {
      if ((await permissions.check('alarms')) !== alarmAccess) {
        await schedule();
      }
    }),
  );

  return stopAll([
    () => appState.remove(),
    watch(store, selectSchedule, wanted => {
      if (wanted) {
        known = {...wanted, serverAheadMs: connection.serverNow() - Date.now()};
        inTurn(schedule);
      }
    }),
    watch(store, selectHasProfile, hasProfile => {
      if (hasProfile) {
        store.dispatch(remindedShows.initiate());
      } else {
        known = null;
      }
    }),
  ]);
};
