/** The server's only source of time, so that a test can hand in one that it moves. */
export const systemClock = {
  now: () => Date.now(),

  /** Runs `task` once, `ms` from now. Gives a function that cancels it. */
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};
