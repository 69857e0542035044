/** Carries a change to an account, made elsewhere, into every auction that it touches. */
export const createStanding = (db, engine) => ({
  /** For a user who is already marked as deleted or suspended, which bars their later bids. */
  async withdrawBidder(userId) {
    const shows = await db.rows(
      `SELECT show_id FROM items i WHERE status = 'open' AND (
         EXISTS (SELECT FROM maximums WHERE item_id = i.id AND user_id = $1) OR
         EXISTS (SELECT FROM bids WHERE item_id = i.id AND accepted AND voided_at IS NULL
                 AND $1 IN (bidder_id, rival_id)))`,
      [userId],
    );
    await Promise.all(shows.map(show => engine.voidWithdrawn(show)));
    await db.rows(
      `WITH dropped AS (DELETE FROM maximums WHERE user_id = $1)
       DELETE FROM budgets WHERE user_id = $1`,
      [userId],
    );
  },

  async blockChanged(blockerId, blockedId) {
    const shows = await db.rows(
      `SELECT id FROM shows WHERE seller_id = $1 AND status = 'live'
       UNION
       SELECT s.id FROM maximums m JOIN items i ON i.id = m.item_id JOIN shows s ON s.id = i.show_id
       WHERE m.user_id = $2 AND s.seller_id = $1 AND s.status = 'scheduled'`,
      [blockerId, blockedId],
    );
    for (const show of shows) {
      await engine.applyBlock({showId: show.id, userId: blockedId});
    }
  },

  /** A sale fell through or an offer was accepted, so what is left of a budget has changed. */
  spendingChanged: showId => engine.rebid({showId}),
});
