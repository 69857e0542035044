import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';

const CHANNEL_ID = 'alerts';

const pressListeners = new Set();
// Android drops a notification whose channel does not exist yet.
let channelCreated;
// iOS reports the tap that started the app only as an event, which can come before any screen.
let unheardLink = null;

const linkOf = notification => notification?.data?.link ?? null;

const reportPress = async ({type, detail}) => {
  const link = linkOf(detail.notification);
  if (type !== EventType.PRESS || !link) {
    return;
  }
  if (pressListeners.size === 0) {
    unheardLink = link;
    return;
  }
  pressListeners.forEach(listener => listener(link));
  // Until this is read, Android keeps the tap and gives it as the cause of the next start.
  await notifee.getInitialNotification();
};

// notifee wants its background handler before any screen is drawn.
notifee.onBackgroundEvent(reportPress);
notifee.onForegroundEvent(reportPress);

// Android reads a notification's title and body as HTML, and sellers write them.
const asPlainText = Platform.select({
  android: text => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
  ios: text => text,
});

const toNotification = ({id, title, body, link}) => ({
  id,
  title: asPlainText(title),
  body: asPlainText(body),
  data: link ? {link} : {},
  android: {
    channelId: CHANNEL_ID,
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
    // Otherwise Android cuts the body off, often before the price.
    style: {type: AndroidStyle.BIGTEXT, text: asPlainText(body)},
  },
  ios: {sound: 'default'},
});

// An exact alarm that Android has not allowed never fires, and says nothing.
const bestAlarm = async () => {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
};

export const notifications = {
  nameChannel: name => {
    channelCreated = notifee.createChannel({
      id: CHANNEL_ID,
      name,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    return channelCreated;
  },
  display: async alert => {
    await channelCreated;
    await notifee.displayNotification(toNotification(alert));
  },
  schedule: async (alert, atMs) => {
    const [type] = await Promise.all([bestAlarm(), channelCreated]);
    // notifee throws on a time that has passed.
    if (atMs > Date.now()) {
      await notifee.createTriggerNotification(toNotification(alert), {
        type: TriggerType.TIMESTAMP,
        timestamp: atMs,
        alarmManager: {type},
      });
    }
  },
  scheduledIds: () => notifee.getTriggerNotificationIds(),
  cancel: id => notifee.cancelTriggerNotification(id),
  clear: () => notifee.cancelAllNotifications(),
  onPress: listener => {
    pressListeners.add(listener);
    return () => {
      pressListeners.delete(listener);
    };
  },
  initialLink: async () => {
    const launch = await notifee.getInitialNotification();
    const link = unheardLink ?? linkOf(launch?.notification);
    unheardLink = null;
    return link;
  },
};
