/* global performance */
/**
 * The server's time, carried forward on the monotonic clock, so that a phone
 * set to the wrong hour still counts a lot down correctly.
 */
export const createServerClock = () => {
  let offset = Date.now() - performance.now();
  let margin = Infinity;

  return {
    now: () => Math.round(performance.now() + offset),

    /** An event cannot come from the future: if it seems to, the phone slept. */
    catchUp: serverTime => {
      const atLeast = Date.parse(serverTime) - performance.now();
      if (atLeast > offset) {
        offset = atLeast;
        margin = Infinity;
      }
    },

    /**
     * The server read its clock somewhere inside the round trip, so a quicker
     * trip is a better reading. A slower one counts only when it contradicts
     * the one held, as it does after the phone has slept.
     */
    learn: ({serverTime, sentAt, answeredAt}) => {
      const halfTrip = (answeredAt - sentAt) / 2;
      const measured = Date.parse(serverTime) - (sentAt + halfTrip);
      if (halfTrip <= margin || Math.abs(measured - offset) > halfTrip) {
        offset = measured;
        margin = halfTrip;
      }
    },
  };
};
