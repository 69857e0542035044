import {useSyncExternalStore} from 'react';
import {video as releaseVideo} from '../../../service/native/video';
import {createFakeVideo} from '../../standins/video';
import {createConditions} from './conditions';
import {preferDark} from './darkMode';
import {createNotifications} from './notifications';
import {picker} from './picker';

const storageUnder = prefix => ({
  getItem: async key => localStorage.getItem(prefix + key),
  setItem: async (key, value) => localStorage.setItem(prefix + key, value),
  removeItem: async key => localStorage.removeItem(prefix + key),
});

// What a phone passes to another app, the preview page offers as a link.
const handOver = url =>
  window.frameElement?.dispatchEvent(
    new CustomEvent('handover', {detail: url, bubbles: true}),
  );

const failRequestsWhileOffline = conditions => {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body) {
      if (conditions.get('online')) {
        super.send(body);
      } else {
        this.dispatchEvent(new ProgressEvent('error'));
      }
    }
  };
};

/**
 * A phone made of a browser page: the `services` that the app is handed, and the `controls`
 * that work it from outside. Each `name` has storage of its own, and so a session of its own.
 * The app starts as if from the shared `link`, or from a tapped alert that holds `alertLink`.
 */
export const createDevice = ({
  name,
  language,
  link = null,
  alertLink = null,
  ...initial
}) => {
  const conditions = createConditions(initial);
  const notifications = createNotifications(alertLink, conditions);
  const video = createFakeVideo();
  const linkListeners = new Set();
  const record = {
    opened: [],
    shared: [],
    haptics: [],
    settingsOpened: 0,
    awake: 0,
  };

  failRequestsWhileOffline(conditions);
  conditions.watch(({dark}) => preferDark(dark));
  conditions.watch(({videoWorks}) =>
    videoWorks ? video.mend() : video.interrupt(),
  );

  const services = {
    serverUrl: location.origin,
    storage: storageUnder(`${name}/`),
    secureStorage: storageUnder(`${name}/secure/`),
    picker,
    video: conditions.get('hasVideo') ? video : releaseVideo,
    notifications: notifications.service,
    network: {
      subscribe: listener => conditions.watch(({online}) => listener(online)),
    },
    permissions: {
      check: async permission => conditions.get(permission),
      request: async permission => conditions.get(permission),
      openSettings: async () => {
        record.settingsOpened += 1;
      },
    },
    push: {
      registerToken: async () => {
        if (!conditions.get('pushWorks')) {
          throw new Error('The push gateway is unreachable');
        }
        return {token: `preview-phone-${name}`, platform: 'android'};
      },
    },
    haptics: {
      play: kind => {
        record.haptics.push(kind);
      },
    },
    keepAwake: {
      hold: () => {
        record.awake += 1;
        return () => {
          record.awake -= 1;
        };
      },
    },
    links: {
      open: async url => {
        record.opened.push(url);
        handOver(url);
        return conditions.get('linksOpen');
      },
      share: async content => {
        record.shared.push(content);
        handOver(content.url);
      },
      initial: async () => link,
      subscribe: listener => {
        linkListeners.add(listener);
        return () => {
          linkListeners.delete(listener);
        };
      },
    },
    display: {
      language,
      applyDirection: isRtl =>
        Object.assign(
          document.documentElement,
          isRtl ? {dir: 'rtl', lang: 'ar'} : {dir: 'ltr', lang: 'en'},
        ),
      useTextScale: () =>
        useSyncExternalStore(conditions.watch, () =>
          conditions.get('textScale'),
        ),
    },
  };

  const controls = {
    set: conditions.set,
    openLink: url => linkListeners.forEach(listener => listener(url)),
    pressAlert: notifications.press,
    record: () => ({
      ...record,
      alerts: [...notifications.tray.values()],
      scheduled: [...notifications.scheduled.values()],
    }),
  };

  return {services, controls};
};
