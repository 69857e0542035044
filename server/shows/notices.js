const SLICE = 500;

/** Tells phones, after the commit, that what they hold of a show is stale. */
export const createNotices = ({db, jobs, refresh, sockets}) => {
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
          sockets.io.to(`show:${show.id}`).emit('refresh', {topics: ['Show']});
        }
      }),

    /** A phone schedules the reminder itself too, so it must hear of a change whatever is on its screen. */
    refreshReminders: (tx, show) =>
      jobs.add(tx, 'refresh_reminders', {showId: show.id}),
  };
};
