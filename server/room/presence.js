import {randomUUID} from 'node:crypto';
import {createPacer} from '../core/pacer.js';

const BEAT_EVERY_MS = 1000;
const SHORTEST_GAP_MS = 100;
const DEAD_AFTER = '10 seconds';

const REPORT = `
  WITH reported AS (SELECT * FROM json_to_recordset($2) AS ("showId" uuid, "userIds" uuid[])),
  emptied AS (
    DELETE FROM presence USING reported WHERE process_id = $1 AND show_id = "showId" AND "userIds" IS NULL
  )
  INSERT INTO presence (show_id, process_id, user_ids)
  SELECT "showId", $1, "userIds" FROM reported WHERE "userIds" IS NOT NULL
  ON CONFLICT (show_id, process_id) DO UPDATE SET user_ids = excluded.user_ids`;

const RENEW =
  'UPDATE presence SET seen_at = now() WHERE process_id = $1 RETURNING show_id';

/** Shows that a dead process had members of, and shows that claim members whom no process has. */
const FIND_STALE = `
  WITH dead AS (
    DELETE FROM presence WHERE (show_id, process_id) IN (
      SELECT show_id, process_id FROM presence
      WHERE seen_at < now() - interval '${DEAD_AFTER}' FOR UPDATE SKIP LOCKED)
    RETURNING show_id
  )
  SELECT show_id FROM dead
  UNION
  SELECT id FROM shows s WHERE status = 'live' AND (viewer_count > 0 OR host_left_at IS NULL)
    AND NOT EXISTS (SELECT FROM presence WHERE show_id = s.id)`;

// A show that someone else holds is left for the next beat, so that it holds up no other room.
const LOCK = `
  SELECT id, EXISTS (SELECT FROM shows WHERE id = s.id FOR NO KEY UPDATE SKIP LOCKED) AS locked
  FROM shows s WHERE id = ANY($1) AND status = 'live'`;

const RECOUNT = `
  UPDATE shows s SET (viewer_count, host_left_at) = (
    SELECT count(DISTINCT user_id) FILTER (WHERE user_id <> s.seller_id),
      CASE WHEN bool_or(user_id = s.seller_id) THEN NULL ELSE coalesce(s.host_left_at, $2) END
    FROM presence, unnest(user_ids) AS user_id WHERE show_id = s.id)
  WHERE id = ANY($1) AND status = 'live'`;

const READ = `
  SELECT s.id, s.status, s.viewer_count, s.host_left_at,
    (SELECT revision FROM auctions WHERE show_id = s.id),
    (SELECT max(seq) FROM chat_messages WHERE show_id = s.id) AS chat_seq
  FROM shows s WHERE s.id = ANY($1)`;

/**
 * Once a second, each process writes down who is in its rooms, counts the shows that this
 * changes, and has every room compare itself with the database. So nothing rests on a hint.
 */
export const createPresence = ({db, clock, log}, rooms) => {
  const processId = randomUUID();
  /** Rooms whose members have changed here, and shows whose count is out of date. */
  const changed = new Set();
  const uncounted = new Set();
  let cancelAlarm;

  const report = async () => {
    const renewed = new Set(
      (await db.rows(RENEW, [processId])).map(row => row.showId),
    );
    const unlisted = [...rooms.keys()].filter(showId => !renewed.has(showId));
    const showIds = [...new Set([...changed, ...unlisted])];
    if (showIds.length === 0) {
      return;
    }
    changed.clear();
    const lists = showIds.map(showId => ({
      showId,
      userIds: rooms.get(showId)?.userIds(),
    }));
    await db.rows(REPORT, [processId, JSON.stringify(lists)]).catch(error => {
      showIds.forEach(showId => changed.add(showId));
      throw error;
    });
    showIds.forEach(showId => uncounted.add(showId));
  };

  // Under the show's lock, so that the last count written is of the last lists written.
  const recount = () =>
    db.transaction(async tx => {
      const shows = await tx.rows(LOCK, [[...uncounted]]);
      const idsOf = locked =>
        shows.filter(show => show.locked === locked).map(show => show.id);
      await tx.rows(RECOUNT, [idsOf(true), new Date(clock.now())]);
      tx.afterCommit(() => {
        uncounted.clear();
        idsOf(false).forEach(showId => uncounted.add(showId));
      });
    });

  const count = async () => {
    await report();
    (await db.rows(FIND_STALE)).forEach(row => uncounted.add(row.showId));
    if (uncounted.size > 0) {
      await recount();
    }
  };

  const pacer = createPacer({clock, log}, SHORTEST_GAP_MS, async () => {
    cancelAlarm?.();
    cancelAlarm = clock.after(BEAT_EVERY_MS, pacer.request);
    await count();
    if (rooms.size > 0) {
      const shows = await db.rows(READ, [[...rooms.keys()]]);
      shows.forEach(show => rooms.get(show.id)?.compare(show));
    }
  });

  return {
    beatNow: pacer.request,
    changed: showId => changed.add(showId),

    /** Call once the rooms are closed, so that the other processes need not wait to find them empty. */
    async stop() {
      await pacer.stop();
      cancelAlarm?.();
      await count().catch(err => log.warn({err}, 'presence is left to lapse'));
    },
  };
};
