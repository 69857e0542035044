import {links} from '@dallal/rules/links';
import {reminderTime, showAllows} from '@dallal/rules/shows';
import {timeFormats} from '../utils/time';

const ID_PREFIX = 'reminder:';

/** Android holds no more scheduled alerts than this for one app. */
export const MAX_SCHEDULED = 50;

/**
 * Makes the phone's scheduled alerts match the shows it should be reminded of,
 * so that a reminder arrives with the app closed. Each has the id under which
 * the server sends the same reminder, so the two show as one.
 *
 * A closed app cannot learn that a show was moved or cancelled, so the wording
 * gives the time last known and promises nothing.
 */
export const scheduleReminders = async ({
  notifications,
  shows,
  serverNow,
  t,
  language,
}) => {
  const {zonedClock} = timeFormats({t, language});
  const due = shows
    .filter(show => showAllows(show, 'remind'))
    .map(show => ({
      inMs: reminderTime(show) - serverNow,
      alert: {
        id: ID_PREFIX + show.id,
        title: t('shell.reminder.title', {title: show.title}),
        body: t('shell.reminder.body', {time: zonedClock(show.scheduledAt)}),
        link: links.show(show.id),
      },
    }))
    .filter(({inMs}) => inMs > 0)
    .sort((a, b) => a.inMs - b.inMs)
    .slice(0, MAX_SCHEDULED);
  // The phone fires an alert by its own clock, however wrong that is.
  const phoneNow = Date.now();

  const stale = (await notifications.scheduledIds()).filter(
    id => id.startsWith(ID_PREFIX) && !due.some(({alert}) => alert.id === id),
  );
  await Promise.all(stale.map(id => notifications.cancel(id)));
  await Promise.all(
    due.map(({alert, inMs}) => notifications.schedule(alert, phoneNow + inMs)),
  );
};
