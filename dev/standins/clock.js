/** A clock that runs like the system's, and can also be moved forward by hand. */
export const createMovableClock = () => {
  const timers = new Set();
  let ahead = 0;
  const now = () => Date.now() + ahead;

  const arm = timer => {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(
      () => {
        timers.delete(timer);
        timer.task();
      },
      Math.max(0, timer.dueAt - now()),
    );
  };

  return {
    now,
    after(ms, task) {
      const timer = {dueAt: now() + ms, task};
      timers.add(timer);
      arm(timer);
      return () => {
        clearTimeout(timer.handle);
        timers.delete(timer);
      };
    },
    advance(ms) {
      ahead += ms;
      [...timers].sort((a, b) => a.dueAt - b.dueAt).forEach(arm);
    },
  };
};
