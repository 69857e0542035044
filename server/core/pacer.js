const RETRY_MS = 1000;

/**
 * Runs `task` at once when asked after a quiet spell, and otherwise at most once in `everyMs`
 * and never twice at a time. Requests that come meanwhile make one run. A failed run is repeated.
 */
export const createPacer = ({clock, log}, everyMs, task) => {
  let wanted = false;
  let busy = false;
  let stopped = false;
  let running;
  let cancelRest;

  const run = async () => {
    const startedAt = clock.now();
    let restMs;
    try {
      await task();
      restMs = Math.min(everyMs, startedAt + everyMs - clock.now());
    } catch (err) {
      log.warn({err}, 'background work failed, and will be repeated');
      wanted = true;
      restMs = RETRY_MS;
    }
    if (!stopped) {
      cancelRest = clock.after(Math.max(0, restMs), runIfWanted);
    }
  };

  const runIfWanted = () => {
    busy = wanted && !stopped;
    wanted = false;
    if (busy) {
      running = run();
    }
  };

  return {
    request() {
      wanted = true;
      if (!busy) {
        runIfWanted();
      }
    },

    /** Runs no more. Gives a promise of the end of the run under way. */
    stop() {
      stopped = true;
      cancelRest?.();
      return running;
    },
  };
};
