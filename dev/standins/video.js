import FakeCamera from './FakeCamera';

/** A VideoTransport with no media behind it. `interrupt` and `mend` act on all its streams. */
export const createFakeVideo = () => {
  const listeners = new Set();
  let state = 'live';

  const setState = next => {
    if (next !== state) {
      state = next;
      listeners.forEach(listener => listener(state));
    }
  };

  const open = show => {
    const own = new Set();
    return {
      View: () => <FakeCamera show={show} />,
      onState(listener) {
        own.add(listener);
        listeners.add(listener);
        listener(state);
        return () => {
          listeners.delete(listener);
        };
      },
      close: () => own.forEach(listener => listeners.delete(listener)),
    };
  };

  return {
    subscribe: open,
    publish: show => ({
      ...open(show),
      flip: async () => {},
      setMuted: async () => {},
    }),
    interrupt: () => setState('reconnecting'),
    mend: () => setState('live'),
  };
};
