export const PERMISSIONS = [
  'camera',
  'microphone',
  'gallery',
  'notifications',
  'alarms',
];

/** What a phone's owner or surroundings decide. The preview's controls and the tests change these. */
export const USUAL_CONDITIONS = {
  online: true,
  textScale: 1,
  hasVideo: true,
  videoWorks: true,
  pushWorks: true,
  linksOpen: true,
  ...Object.fromEntries(PERMISSIONS.map(name => [name, 'granted'])),
};

export const createConditions = initial => {
  const listeners = new Set();
  const values = {...USUAL_CONDITIONS, ...initial};
  return {
    get: name => values[name],
    set(changes) {
      Object.assign(values, changes);
      listeners.forEach(listener => listener(values));
    },
    /** Calls at once, then on each change. */
    watch(listener) {
      listeners.add(listener);
      listener(values);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
