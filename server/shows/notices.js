import {showRoom} from '../core/sockets.js';

const SLICE = 500;
const VIEWERS_A_TURN = 5;
const TURN_MS = 100;

/**
 * Tells a room's viewers a few at a time, on every process. Each reads the show again on
 * hearing, and a full room doing that at once would hold up its own bids.
 */
const createRoomNotice = ({sockets: {io}, peers, clock, onStop}) => {
  const untold = new Set();
  let cancelTurn;

  const takeTurn = () => {
    for (const socketId of [...untold].slice(0, VIEWERS_A_TURN)) {
      untold.delete(socketId);
      io.sockets.sockets.get(socketId)?.emit('refresh', {topics: ['Show']});
    }
    cancelTurn = untold.size > 0 ? clock.after(TURN_MS, takeTurn) : undefined;
  };
  const tellHere = showId => {
    io.sockets.adapter.rooms
      .get(showRoom(showId))
      ?.forEach(socketId => untold.add(socketId));
    cancelTurn ??= clock.after(TURN_MS, takeTurn);
  };
  peers.on('show:edited', tellHere);
  onStop(() => cancelTurn?.());

  return showId => {
    peers.tell('show:edited', showId);
    tellHere(showId);
  };
};

/** Tells phones, after the commit, that what they hold of a show is stale. */
export const createNotices = core => {
  const {db, jobs, refresh} = core;
  const tellRoom = createRoomNotice(core);

  jobs.define('refresh_reminders', async ({showId, after}) => {
    const holders = await db.rows(
      `SELECT user_id FROM reminders WHERE show_id = $1 AND ($2::uuid IS NULL OR user_id > $2)
       ORDER BY user_id LIMIT ${SLICE}`,
      [showId, after],
    );
    const userIds = holders.map(({userId}) => userId);
    refresh.users(userIds, ['Reminders']);
    if (userIds.length === SLICE) {
      await jobs.add(db, 'refresh_reminders', {showId, after: userIds.at(-1)});
    }
  });

  return {
    announce: (tx, show) =>
      tx.afterCommit(() => {
        refresh.users([show.sellerId], ['MyShows', 'Show', 'Results']);
        if (show.status !== 'draft') {
          refresh.lobby(show.id);
          tellRoom(show.id);
        }
      }),

    /** A phone schedules the reminder itself too, so it must hear of a change whatever is on its screen. */
    refreshReminders: (tx, show) =>
      jobs.add(tx, 'refresh_reminders', {showId: show.id}),
  };
};
