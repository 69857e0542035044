import {MAX_SCHEDULED, scheduleReminders} from '../../service/reminders';

const MINUTE = 60_000;
const SERVER_NOW = Date.parse('2027-03-01T18:00:00Z');
const PHONE_NOW = SERVER_NOW + 60 * MINUTE;

jest.useFakeTimers({now: PHONE_NOW});

const showIn = (minutes, id, status = 'scheduled') => ({
  id,
  status,
  scheduledAt: new Date(SERVER_NOW + minutes * MINUTE).toISOString(),
});

/** Gives the minutes from now, on the phone's clock, at which each alert fires. */
const scheduleOver = async (before, shows) => {
  const held = {...before};
  await scheduleReminders({
    shows,
    serverNow: SERVER_NOW,
    t: key => key,
    language: 'en',
    notifications: {
      scheduledIds: async () => Object.keys(held),
      cancel: async id => delete held[id],
      schedule: async ({id}, atMs) => {
        held[id] = (atMs - PHONE_NOW) / MINUTE;
      },
    },
  });
  return held;
};

test('a reminder fires 15 minutes ahead, though the phone is an hour off', async () => {
  expect(await scheduleOver({}, [showIn(40, 'a')])).toEqual({'reminder:a': 25});
});

test('a show that is live, or less than 15 minutes away, gets none', async () => {
  expect(
    await scheduleOver({}, [showIn(14, 'a'), showIn(60, 'b', 'live')]),
  ).toEqual({});
});

test('reminders move with their show and go with it', async () => {
  const before = {'reminder:moved': 25, 'reminder:cancelled': 30};
  expect(await scheduleOver(before, [showIn(120, 'moved')])).toEqual({
    'reminder:moved': 105,
  });
});

test('past what a phone can hold, the soonest are kept', async () => {
  const shows = Array.from({length: 70}, (_, n) => showIn(85 - n, n));
  const minutes = Object.values(await scheduleOver({}, shows));
  expect(minutes).toHaveLength(MAX_SCHEDULED);
  expect(Math.max(...minutes)).toBe(MAX_SCHEDULED);
});
