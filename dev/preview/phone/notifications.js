const SHOWN_FOR_MS = 6000;

const element = (tag, textContent) =>
  Object.assign(document.createElement(tag), {textContent, dir: 'auto'});

/** Notifications as banners to tap. Like a phone's, each stays in the `tray` after its banner has gone. */
export const createNotifications = (launchLink, conditions) => {
  const listeners = new Set();
  const tray = new Map();
  const scheduled = new Map();

  const press = id => {
    const {link} = tray.get(id);
    document.getElementById(id)?.remove();
    tray.delete(id);
    listeners.forEach(listener => link && listener(link));
  };

  const display = async alert => {
    const banner = element('button');
    banner.id = alert.id;
    banner.onclick = () => press(alert.id);
    banner.append(element('strong', alert.title), element('span', alert.body));
    tray.set(alert.id, alert);
    document.getElementById('alerts').replaceChildren(banner);
    setTimeout(() => banner.remove(), SHOWN_FOR_MS);
  };

  // One slow tick, because a timer cannot wait for a show that is a month away.
  setInterval(() => {
    for (const {atMs, ...alert} of scheduled.values()) {
      if (atMs <= Date.now()) {
        scheduled.delete(alert.id);
        display(alert);
      }
    }
  }, 1000);

  return {
    tray,
    scheduled,
    press,
    service: {
      display,
      nameChannel: async () => {},
      schedule: async (alert, atMs) => {
        const exact = conditions.get('alarms') === 'granted';
        scheduled.set(alert.id, {...alert, atMs, exact});
      },
      scheduledIds: async () => [...scheduled.keys()],
      cancel: async id => {
        scheduled.delete(id);
      },
      clear: async () => {
        scheduled.clear();
        tray.clear();
        document.getElementById('alerts').replaceChildren();
      },
      onPress: listener => {
        listeners.add(listener);
        return () => {
          listeners.delete(listener);
        };
      },
      initialLink: async () => launchLink,
    },
  };
};
