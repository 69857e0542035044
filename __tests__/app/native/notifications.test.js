import {AppRegistry, DeviceEventEmitter, Platform} from 'react-native';
import {native} from './phone';

const EVENT = 'app.notifee.notification-event';

// notifee registers Android's background task as it loads.
const headlessTasks = {};
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, provide) => {
    headlessTasks[name] = provide;
  });
const {AlarmType, EventType} = require('@notifee/react-native');
const {notifications} = require('../../../service/native/notifications');

const system = native.NotifeeApiModule;
const reminder = {
  id: 'reminder:1',
  title: 'Watch night',
  body: 'Starts in 15 minutes',
  link: 'dallal://show/1',
};
const notification = {id: reminder.id, data: {link: reminder.link}};

const inForeground = event => DeviceEventEmitter.emit(EVENT, event);
const inBackground = Platform.select({
  ios: event => DeviceEventEmitter.emit(`${EVENT}-background`, event),
  android: event => headlessTasks[EVENT]()(event),
});

test('an alert is shown under its id, carries its link and opens the app', async () => {
  notifications.nameChannel('تنبيهات المزادات');
  await notifications.display(reminder);
  expect(system.displayNotification.mock.lastCall[0]).toMatchObject({
    ...notification,
    title: reminder.title,
    body: reminder.body,
    ...Platform.select({
      ios: {ios: {sound: 'default'}},
      android: {
        android: {
          channelId: 'alerts',
          pressAction: {launchActivity: 'default'},
          style: {text: reminder.body},
        },
      },
    }),
  });
  expect(system.createChannel.mock.calls.flat()).toMatchObject(
    Platform.select({
      ios: [],
      android: [{id: 'alerts', name: 'تنبيهات المزادات'}],
    }),
  );
});

test("a seller's title is never read as markup", async () => {
  const title = '<b>Gold & silver';
  await notifications.display({...reminder, title});
  expect(system.displayNotification.mock.lastCall[0].title).toBe(
    Platform.select({ios: title, android: '&lt;b>Gold &amp; silver'}),
  );
});

test('an alert without a link is still shown', async () => {
  await notifications.display({...reminder, link: null});
  expect(system.displayNotification).toHaveBeenCalledTimes(1);
});

test.each([
  ['allowed', 1, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ['refused', 0, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('a reminder is set with exact alarms %s', async (_, alarm, type) => {
  system.getNotificationSettings.mockResolvedValueOnce({android: {alarm}});
  const timestamp = Date.now() + 3_600_000;
  await notifications.schedule(reminder, timestamp);
  expect(system.createTriggerNotification.mock.lastCall).toMatchObject([
    notification,
    {timestamp, ...Platform.select({android: {alarmManager: {type}}})},
  ]);
});

test('a reminder whose time has passed is dropped', async () => {
  await notifications.schedule(reminder, Date.now() - 1);
  expect(system.createTriggerNotification).not.toHaveBeenCalled();
});

test('reminders can be listed, cancelled and cleared', async () => {
  system.getTriggerNotificationIds.mockResolvedValueOnce([reminder.id]);
  expect(await notifications.scheduledIds()).toEqual([reminder.id]);

  await notifications.cancel(reminder.id);
  const cancel = Platform.select({
    ios: system.cancelTriggerNotification,
    android: system.cancelAllNotificationsWithIds,
  });
  expect(cancel.mock.lastCall.flat()).toContain(reminder.id);

  await notifications.clear();
  expect(system.cancelAllNotifications).toHaveBeenCalled();
});

test.each([
  ['foreground', inForeground],
  ['background', inBackground],
])(
  'in the %s a tap gives its link, and a dismissal does not',
  async (_, send) => {
    const listener = jest.fn();
    const stop = notifications.onPress(listener);
    await send({type: EventType.DISMISSED, detail: {notification}});
    await send({type: EventType.PRESS, detail: {notification}});
    stop();
    expect(listener.mock.calls).toEqual([[reminder.link]]);
  },
);

test('a tap that no screen was there to hear is given at the start, once', async () => {
  const listener = jest.fn();
  notifications.onPress(listener)();
  await inBackground({type: EventType.PRESS, detail: {notification}});
  expect(listener).not.toHaveBeenCalled();
  expect(await notifications.initialLink()).toBe(reminder.link);
  expect(await notifications.initialLink()).toBeNull();
});

test('a tap that was followed is not followed again at the next start', async () => {
  system.getInitialNotification.mockResolvedValueOnce({notification});
  const stop = notifications.onPress(jest.fn());
  await inBackground({type: EventType.PRESS, detail: {notification}});
  stop();
  expect(await notifications.initialLink()).toBeNull();
});

test('a cold start gives the link of the alert that caused it, if one did', async () => {
  expect(await notifications.initialLink()).toBeNull();
  system.getInitialNotification.mockResolvedValueOnce({
    notification,
    pressAction: {id: 'default'},
  });
  expect(await notifications.initialLink()).toBe(reminder.link);
});
