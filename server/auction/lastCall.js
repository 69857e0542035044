import {randomUUID} from 'node:crypto';
import {createPacer} from '../core/pacer.js';

const LAST_CALL = 'auction:last-call';
const REPORT_EVERY_MS = 1000;
const SHORTEST_GAP_MS = 20;
// Long enough for a query to time out, and for a dropped connection to be made again.
const DEAD_IF_SILENT = '15 seconds';
const DEAD_IF_HUNG_UP = '3 seconds';

// Another's silence counts only since this process was itself in touch, because the
// database may have been out of everyone's reach.
const REPORT = {
  name: 'report_progress',
  text: `
    WITH own AS (
      INSERT INTO auctioneers AS a (id, backend, answered_until, waiting_since) VALUES ($1, pg_backend_pid(), $2, $3)
      ON CONFLICT (id) DO UPDATE SET backend = pg_backend_pid(), answered_until = $2, waiting_since = $3,
        back_at = CASE WHEN a.seen_at > clock_timestamp() - interval '${DEAD_IF_HUNG_UP}'
                  THEN a.back_at ELSE clock_timestamp() END,
        seen_at = clock_timestamp()
      RETURNING back_at
    )
    SELECT a.answered_until, a.waiting_since FROM auctioneers a, own
    WHERE a.id <> $1 AND greatest(a.seen_at, own.back_at) > now() - CASE
      WHEN EXISTS (SELECT FROM pg_stat_get_activity(a.backend)) THEN interval '${DEAD_IF_SILENT}'
      ELSE interval '${DEAD_IF_HUNG_UP}' END`,
};

const SIGN_OFF =
  "DELETE FROM auctioneers WHERE id = $1 OR seen_at < now() - interval '1 day'";

/**
 * A lot closes only when every living process has answered the bids that reached it earlier.
 * Each writes down how far it has got, once a second and whenever another is waiting to close.
 */
export const createLastCall = ({db, peers, clock, log}, readWaitingSince) => {
  const id = randomUUID();
  const calls = new Set();
  let cancelAlarm;

  const report = async () => {
    cancelAlarm?.();
    cancelAlarm = clock.after(REPORT_EVERY_MS, pacer.request);
    const now = new Date(clock.now());
    return db.rows(REPORT, [id, now, await readWaitingSince()]);
  };

  const answerCalls = others => {
    for (const call of calls) {
      const isCaughtUp = ({answeredUntil, waitingSince}) =>
        Date.parse(answeredUntil) >= call.time &&
        (waitingSince[call.showId] ?? Infinity) >= call.time;
      if (others.every(isCaughtUp)) {
        calls.delete(call);
        call.resolve();
      }
    }
    if (calls.size > 0) {
      peers.tell(LAST_CALL);
      pacer.request();
    }
  };

  const failCalls = error => {
    calls.forEach(call => call.reject(error));
    calls.clear();
    throw error;
  };

  const pacer = createPacer({clock, log}, SHORTEST_GAP_MS, () =>
    report().then(answerCalls, failCalls),
  );
  peers.on(LAST_CALL, pacer.request);

  return {
    /** No bid may be taken before this ends, or the others would not know to wait for it. */
    start: report,

    wait(showId, time) {
      const allAnswered = new Promise((resolve, reject) =>
        calls.add({showId, time, resolve, reject}),
      );
      // It can fail before its act comes to the head of the queue and awaits it.
      allAnswered.catch(() => {});
      pacer.request();
      return allAnswered;
    },

    async stop() {
      await pacer.stop();
      cancelAlarm?.();
      await db
        .rows(SIGN_OFF, [id])
        .catch(err => log.warn({err}, 'this process is left to lapse'));
    },
  };
};
