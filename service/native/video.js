const nothing = () => {};

const absentStream = () => ({
  View: () => null,
  onState: listener => {
    listener('unavailable');
    return nothing;
  },
  close: nothing,
});

/**
 * The VideoTransport of a release that has no media server. Each stream is
 * `unavailable`, which makes the stage show the lot's photos.
 */
export const video = {
  subscribe: absentStream,
  publish: () => ({
    ...absentStream(),
    flip: async () => {},
    setMuted: async () => {},
  }),
};
