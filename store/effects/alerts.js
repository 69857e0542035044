import {createSelector} from '@reduxjs/toolkit';
import {scheduleReminders} from '../../service/reminders';
import {alertsApi, registerDevice} from '../api/alerts';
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

  const registerIfAllowed = async () => {
    if ((await permissions.check('notifications')) === 'granted') {
      store.dispatch(registerDevice());
    }
  };

  return stopAll([
    watch(store, selectLocale, lng =>
      inTurn(() => notifications.nameChannel(i18n.t('shell.channel', {lng}))),
    ),
    watch(store, selectHasProfile, hasProfile => {
      if (hasProfile) {
        store.dispatch(remindedShows.initiate());
        inTurn(registerIfAllowed);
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
    connection.on('alert', ({collapseKey, title, body, link, expiresAt}) => {
      if (Date.parse(expiresAt) > connection.serverNow()) {
        inTurn(() =>
          notifications.display({id: collapseKey, title, body, link}),
        );
      }
    }),
  ]);
};
