import {lockItem, ownedBy} from '../core/ownership.js';
import {byId, DONE, Done} from '../core/shapes.js';
import {refuse} from './refusals.js';

/** A sale ends in one of two ways, for good: it is completed, or it falls through. */
export const addSettling = ({http, db, clock}, {alerts, auction, announce}) => {
  const settle = (url, summary, change) =>
    http.post(
      url,
      {schema: {summary, params: byId, response: {200: Done}}},
      ({user, params}) =>
        db.transaction(async tx => {
          // Accounts are locked before shows, or this could deadlock with a request of the buyer's.
          await tx.rows(
            'SELECT FROM users WHERE id = (SELECT winner_id FROM items WHERE id = $1) FOR NO KEY UPDATE',
            [params.id],
          );
          const {show, item} = await lockItem(tx, params.id);
          ownedBy(user, show);
          if (item.status !== 'sold') {
            throw refuse('not_sold');
          }
          await change(tx, item, new Date(clock.now()));
          announce(tx, {sellerId: user.id, buyerId: item.winnerId});
          return DONE;
        }),
    );

  settle(
    '/items/:id/complete',
    'Mark a sale completed. Safe to repeat',
    async (tx, item, now) => {
      if (item.fellThrough) {
        throw refuse('sale_fell_through');
      }
      if (!item.completedAt) {
        await tx.rows('UPDATE items SET completed_at = $2 WHERE id = $1', [
          item.id,
          now,
        ]);
        await tx.rows(
          'UPDATE users SET purchase_count = purchase_count + 1 WHERE id = $1',
          [item.winnerId],
        );
      }
    },
  );

  settle(
    '/items/:id/fall-through',
    'Mark a sale as fallen through. Safe to repeat',
    async (tx, item, now) => {
      if (item.completedAt) {
        throw refuse('sale_completed');
      }
      if (!item.fellThrough) {
        await tx.rows('UPDATE items SET fell_through_at = $2 WHERE id = $1', [
          item.id,
          now,
        ]);
        const lostSale = await tx.row(
          'INSERT INTO lost_sales (item_id, buyer_id, price, won_at) VALUES ($1, $2, $3, $4) RETURNING id',
          [item.id, item.winnerId, item.finalPrice, item.closedAt],
        );
        await alerts.saleFellThrough(tx, lostSale);
        tx.afterCommit(() => auction.spendingChanged(item.showId));
      }
    },
  );
};
