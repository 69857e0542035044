import {closingTime, isOverdue, resultOf} from '@dallal/rules/lot';
import {toDecimal} from '@dallal/rules/money';
import {rebid, voidWithdrawn} from './bidders.js';
import {refuse} from './refusals.js';

const requireLive = show => {
  if (show.status !== 'live') {
    throw refuse('show_not_live');
  }
};

const readPending = async (tx, itemId) => {
  const item = await tx.row(
    "SELECT timer_sec FROM items WHERE id = $1 AND status = 'pending'",
    [itemId],
  );
  if (!item) {
    throw refuse('lot_not_pending');
  }
  return item;
};

/** Acts that open and finish lots and shows. They take what the acts in bidders.js take. */
export const createLotActs = ({alerts, refresh}) => {
  const finish = (
    {tx, now},
    {show, lot, revision},
    {status, winnerId, finalPrice},
  ) =>
    tx.rows(
      'UPDATE items SET status = $2, winner_id = $3, final_price = $4, closed_at = $5, version = $6 WHERE id = $1',
      [
        lot.id,
        status,
        winnerId,
        finalPrice && toDecimal(finalPrice, show.currency),
        new Date(now),
        revision,
      ],
    );

  const hammer = async (turn, before) => {
    // Word of a deletion or a suspension may not have reached this queue yet.
    const auction = await voidWithdrawn(turn, before);
    const result = resultOf(auction.lot);
    await finish(turn, auction, result);
    if (result.status === 'sold') {
      await alerts.lotSold(turn.tx, auction.lot.id);
    }
    turn.tx.afterCommit(() =>
      refresh.users([auction.show.sellerId, result.winnerId].filter(Boolean), [
        'Wins',
        'Results',
        'Show',
      ]),
    );
  };

  const endShow = async (turn, auction) => {
    const {show, lot} = auction;
    if (show.status === 'ended') {
      return;
    }
    requireLive(show);
    if (lot) {
      await hammer(turn, auction);
    }
    await turn.tx.rows(
      `WITH skipped AS (UPDATE items SET status = 'skipped' WHERE show_id = $1 AND status = 'pending')
       UPDATE shows SET status = 'ended', ended_at = $2, viewer_count = 0, host_left_at = NULL WHERE id = $1`,
      [show.id, new Date(turn.now)],
    );
    turn.tx.afterCommit(() => {
      refresh.lobby(show.id);
      refresh.users([show.sellerId], ['MyShows', 'Results', 'Show']);
    });
  };

  return {
    endShow,

    async open(turn, auction, {itemId, timerSec}) {
      const {tx, now} = turn;
      requireLive(auction.show);
      if (auction.lot) {
        throw refuse('lot_already_open');
      }
      const item = await readPending(tx, itemId);
      const seconds = timerSec === undefined ? item.timerSec : timerSec;
      const closesAt = closingTime(seconds, now);
      await tx.rows(
        "UPDATE items SET status = 'open', timer_sec = $2, closes_at = $3, version = $4 WHERE id = $1",
        [itemId, seconds, closesAt && new Date(closesAt), auction.revision],
      );
      await rebid(turn, auction);
      await alerts.lotOpened(tx, itemId);
    },

    async close(turn, auction, {itemId}) {
      if (auction.lot?.id !== itemId) {
        throw refuse('lot_not_open');
      }
      await hammer(turn, auction);
    },

    /** A bid or a void ahead of it in the queue may have put the deadline back. */
    async closeIfOverdue(turn, before, {onClosed}) {
      const auction = await voidWithdrawn(turn, before);
      if (auction.lot && isOverdue(auction.lot, turn.arrivedAt)) {
        await hammer(turn, auction);
        turn.tx.afterCommit(() => onClosed(turn.now - auction.lot.closesAt));
      }
    },

    async skip(turn, auction, {itemId}) {
      const {show, lot, revision} = auction;
      requireLive(show);
      if (lot?.id !== itemId) {
        await readPending(turn.tx, itemId);
        await turn.tx.rows(
          "UPDATE items SET status = 'skipped', version = $2 WHERE id = $1",
          [itemId, revision],
        );
      } else if (lot.bidCount > 0) {
        throw refuse('lot_has_bids');
      } else {
        await finish(turn, auction, {status: 'skipped'});
      }
      // Another lot is now next.
      await alerts.lotOpened(turn.tx, itemId);
    },

    async endIfAbandoned(turn, auction, {leftBy}) {
      const {hostLeftAt} = auction.show;
      if (hostLeftAt !== null && hostLeftAt <= leftBy) {
        await endShow(turn, auction);
      }
    },
  };
};
