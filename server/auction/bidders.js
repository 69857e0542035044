import {isOverdue, takesBids, voidBidder} from '@dallal/rules/lot';
import {settleMaximums, standBehind} from '@dallal/rules/maximums';
import {parseAmount, toDecimal, toMinor} from '@dallal/rules/money';
import {found} from '../core/refusal.js';
import {IS_WITHDRAWN, loadAuction} from './load.js';
import {applyMove, startOutcome} from './outcome.js';
import {invalidAmount, refuse, showRefusal} from './refusals.js';
import {storeOutcome} from './store.js';

// Acts that change who may bid and how far. Each runs with the auction locked, and takes
// the `turn` ({tx, arrivedAt, now}) and the auction as it stands.

const letMaximumsBid = async ({tx, arrivedAt, now}, show, unwound) => {
  const auction = await loadAuction(tx, show.id);
  if (auction.lot && !isOverdue(auction.lot, arrivedAt)) {
    const move = settleMaximums(standBehind(auction.lot, unwound), now);
    if (move.automatic.length > 0) {
      await storeOutcome(tx, applyMove(startOutcome(auction), move, now));
    }
  }
};

/** Lets the maximums on the open lot bid, after a change to the lot or to what they may spend. */
export const rebid = (turn, {show}) => letMaximumsBid(turn, show, []);

const readStanding = async (tx, {show, lot}) => {
  const rows = await tx.rows(
    `SELECT b.id, b.amount, b.rival_id, b.bidder_id, u.display_name
     FROM bids b JOIN users u ON u.id = b.bidder_id
     WHERE b.item_id = $1 AND b.accepted AND b.voided_at IS NULL ORDER BY b.seq`,
    [lot.id],
  );
  return rows.map(({id, amount, rivalId, bidderId, displayName}) => ({
    id,
    rivalId,
    bidder: {id: bidderId, displayName},
    amount: toMinor(amount, show.currency),
  }));
};

/** Gives the auction afterwards, or nothing if the user had no part in the price. */
const voidUser = async (turn, auction, userId) => {
  const {tx, now} = turn;
  const {lot, voided} = voidBidder(
    auction.lot,
    await readStanding(tx, auction),
    userId,
    now,
  );
  if (voided.length === 0) {
    return undefined;
  }
  const unwound = voided.filter(bid => bid.bidder.id !== userId);
  const {revision} = await storeOutcome(tx, {...startOutcome(auction), lot});
  await tx.rows(
    `WITH voided AS (UPDATE bids SET voided_at = $6 WHERE id = ANY($7)),
       stopped AS (DELETE FROM maximums WHERE item_id = $3 AND user_id = $4)
     INSERT INTO voids (show_id, revision, item_id, user_id, unwound_bid_ids, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      auction.show.id,
      revision,
      lot.id,
      userId,
      unwound.map(bid => bid.id),
      new Date(now),
      voided.map(bid => bid.id),
    ],
  );
  await letMaximumsBid(turn, auction.show, unwound);
  return loadAuction(tx, auction.show.id);
};

export const voidBids = async (turn, auction, {itemId, userId}) => {
  // Past the deadline the winner is settled, even if the close has been held up.
  if (!takesBids(auction.lot, {itemId, arrivedAt: turn.arrivedAt})) {
    throw refuse('lot_not_open');
  }
  if (!(await voidUser(turn, auction, userId))) {
    throw refuse('nothing_to_void');
  }
};

/** Voids the bids of deleted and suspended users on the open lot. Gives the auction afterwards. */
export const voidWithdrawn = async (turn, auction) => {
  const withdrawn = await turn.tx.rows(
    `SELECT id FROM users u WHERE ${IS_WITHDRAWN} AND id = ANY(ARRAY(
       SELECT unnest(ARRAY[bidder_id, rival_id]) FROM bids WHERE item_id = $1 AND accepted AND voided_at IS NULL))
     ORDER BY coalesce(deleted_at, suspended_at)`,
    [auction.lot?.id],
  );
  let after = auction;
  for (const user of withdrawn) {
    after = (await voidUser(turn, after, user.id)) ?? after;
  }
  return after;
};

const dropMaximums = (tx, show, userId) =>
  tx.rows(
    `DELETE FROM maximums m USING items i
     WHERE m.user_id = $2 AND i.id = m.item_id AND i.show_id = $1 AND i.status IN ('pending', 'open')`,
    [show.id, userId],
  );

export const mute = async ({tx}, {show}, {userId}) => {
  if (userId === show.sellerId) {
    throw refuse('cannot_mute_host');
  }
  found(await tx.row('SELECT true FROM users WHERE id = $1', [userId]));
  await tx.rows(
    'INSERT INTO mutes (show_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [show.id, userId],
  );
  await dropMaximums(tx, show, userId);
};

export const unmute = ({tx}, {show}, {userId}) =>
  tx.rows('DELETE FROM mutes WHERE show_id = $1 AND user_id = $2', [
    show.id,
    userId,
  ]);

export const applyBlock = async ({tx}, {show}, {userId}) => {
  if (show.blockedIds.has(userId)) {
    await dropMaximums(tx, show, userId);
  }
};

export const setBudget = async (turn, auction, {userId, amount}) => {
  const {show} = auction;
  const refusal =
    userId === show.sellerId ? refuse('own_show') : showRefusal(show);
  if (refusal) {
    throw refusal;
  }
  if (amount === null) {
    await turn.tx.rows(
      'DELETE FROM budgets WHERE show_id = $1 AND user_id = $2',
      [show.id, userId],
    );
  } else {
    const {minor, problem} = parseAmount(amount, show.currency);
    if (problem) {
      throw invalidAmount(problem);
    }
    await turn.tx.rows(
      `INSERT INTO budgets (show_id, user_id, amount) VALUES ($1, $2, $3)
       ON CONFLICT (show_id, user_id) DO UPDATE SET amount = excluded.amount`,
      [show.id, userId, toDecimal(minor, show.currency)],
    );
  }
  await rebid(turn, auction);
};
