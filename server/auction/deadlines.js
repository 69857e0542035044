import {createPacer} from '../core/pacer.js';

const SWEEP_EVERY_MS = 1000;
const SHORTEST_GAP_MS = 20;
const HOST_ABSENCE_MS = 15 * 60_000;

const FIND = {
  name: 'find_deadlines',
  text: `
    SELECT show_id, closes_at, false AS abandoned FROM items
    WHERE status = 'open' AND (closes_at <= $1 OR show_id = ANY($2))
    UNION ALL
    SELECT id, NULL, true FROM shows WHERE status = 'live' AND host_left_at <= $3`,
};

/**
 * Every process reads the deadlines from the database, so none depends on the one that set it.
 * A deadline is at least ten seconds off when it is set, so a sweep always sees it coming.
 */
export const watchDeadlines = ({db, clock, log}, {engine, onClosed}) => {
  const underWay = new Set();
  let cancelAlarm;

  const begin = (showId, act) => {
    if (!underWay.has(showId)) {
      underWay.add(showId);
      act()
        .catch(err =>
          log.warn({err, showId}, 'a deadline is left for the next sweep'),
        )
        .finally(() => underWay.delete(showId));
    }
  };

  const sweep = async () => {
    const now = clock.now();
    const leftBy = now - HOST_ABSENCE_MS;
    const withoutLot = new Set(engine.showIds());
    let nextAt = now + SWEEP_EVERY_MS;
    const rows = await db.rows(FIND, [
      new Date(nextAt),
      [...withoutLot],
      new Date(leftBy),
    ]);

    for (const {showId, closesAt, abandoned} of rows) {
      const dueAt = closesAt ? Date.parse(closesAt) : Infinity;
      withoutLot.delete(showId);
      if (abandoned) {
        begin(showId, () => engine.endIfAbandoned({showId, leftBy}));
      } else if (dueAt <= now) {
        begin(showId, () => engine.closeIfOverdue({showId, onClosed}));
      } else {
        nextAt = Math.min(nextAt, dueAt);
      }
    }
    // Another process closed these shows' lots, so nothing else would free them here.
    withoutLot.forEach(engine.release);
    cancelAlarm = clock.after(Math.max(0, nextAt - clock.now()), pacer.request);
  };
  const pacer = createPacer({clock, log}, SHORTEST_GAP_MS, sweep);

  return {
    start: pacer.request,
    async stop() {
      await pacer.stop();
      cancelAlarm?.();
    },
  };
};
