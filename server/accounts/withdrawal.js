const RETRY_AFTER_MS = 30_000;

/**
 * Takes a deleted or suspended user out of everything that is under way. That spans several
 * shows' queues and cannot be one transaction, so a job finishes it if this process does not.
 */
export const createWithdrawal = (
  {db, clock, jobs, log},
  {gate, auction, photos, room, shows},
) => {
  const withdraw = async ({userId}) => {
    const user = await db.row(
      'SELECT deleted_at FROM users WHERE id = $1 AND coalesce(deleted_at, suspended_at) IS NOT NULL',
      [userId],
    );
    if (!user) {
      return;
    }
    await gate.accountChanged(userId);
    await auction.withdrawBidder(userId);
    const running = await db.rows(
      "SELECT id FROM shows WHERE seller_id = $1 AND status IN ('scheduled', 'live')",
      [userId],
    );
    for (const show of running) {
      await shows.stop(show.id);
    }
    if (user.deletedAt) {
      await room.eraseAuthor(userId);
      // Only now, since ending their show may have sold one more item.
      await photos.eraseOwner(userId);
    }
  };
  jobs.define('withdraw_user', withdraw);

  return async (tx, userId) => {
    await jobs.add(
      tx,
      'withdraw_user',
      {userId},
      {runAt: clock.now() + RETRY_AFTER_MS},
    );
    tx.afterCommit(() =>
      withdraw({userId}).catch(err =>
        log.warn({err}, 'withdrawal left to its job'),
      ),
    );
  };
};
