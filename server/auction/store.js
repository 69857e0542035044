import {toDecimal} from '@dallal/rules/money';
import {IS_WITHDRAWN} from './load.js';

const BATCH = `
  batch AS (
    SELECT * FROM json_to_recordset($3) AS (
      id uuid, "itemId" uuid, "bidderId" uuid, amount numeric, at float8,
      refusal text, minimum numeric, seq integer, automatic boolean, "rivalId" uuid)
  )`;

const STILL_CURRENT = `
  show_id = $1 AND revision = $2
  AND NOT EXISTS (SELECT FROM batch WHERE (SELECT true FROM bids WHERE id = batch.id))`;

const INSERT_BIDS = `
  inserted AS (
    INSERT INTO bids (id, item_id, bidder_id, amount, created_at, accepted, refusal, minimum, seq, automatic, rival_id)
    SELECT id, "itemId", "bidderId", amount, to_timestamp(at / 1000), refusal IS NULL, refusal, minimum,
      seq, automatic IS TRUE, "rivalId"
    FROM turn, batch
  )`;

/** Refusals change nothing, so they lock nothing and leave other processes' memory good. */
const STORE_REFUSALS = {
  name: 'store_refusals',
  text: `WITH ${BATCH},
    turn AS (SELECT revision FROM auctions WHERE ${STILL_CURRENT}),
    ${INSERT_BIDS}
    SELECT revision FROM turn`,
};

const STORE_MOVE = {
  name: 'store_move',
  text: `WITH ${BATCH},
    turn AS (
      UPDATE auctions SET revision = revision + 1
      WHERE ${STILL_CURRENT} AND NOT EXISTS (SELECT FROM users u WHERE id = ANY($4) AND ${IS_WITHDRAWN})
      RETURNING revision
    ),
    lot AS (
      UPDATE items SET version = revision, high_bid = $6, high_bidder_id = $7, bid_count = $8, closes_at = $9
      FROM turn WHERE id = $5
    ),
    ${INSERT_BIDS}
    SELECT revision FROM turn`,
};

/** Whether the room would see a difference. A maximum that changes and does not bid makes none. */
export const looksChanged = (before, after) =>
  before?.bidCount !== after?.bidCount;

/**
 * Stores the bids and the lot in one statement, and gives the auction as it then stands. It stores
 * nothing and gives nothing if the auction has moved on, a bid id is known, or a bidder has gone.
 */
export const storeOutcome = async (
  db,
  {auction, lot, lastSeq, bids, moverIds},
) => {
  const {show, revision} = auction;
  const batch = [show.id, revision, JSON.stringify(bids)];
  const stored = await (lot === auction.lot
    ? db.row(STORE_REFUSALS, batch)
    : db.row(STORE_MOVE, [
        ...batch,
        moverIds,
        looksChanged(auction.lot, lot) ? lot.id : null,
        lot.highBid && toDecimal(lot.highBid, show.currency),
        lot.leader?.id,
        lot.bidCount,
        lot.closesAt && new Date(lot.closesAt),
      ]));
  return stored && {show, lot, lastSeq, revision: stored.revision};
};

/** A null amount withdraws a maximum. The rest take their places in the order given. */
export const storeMaximums = (tx, maximums) =>
  tx.rows(
    `WITH changed AS (
       SELECT * FROM json_to_recordset($1) AS ("itemId" uuid, "userId" uuid, amount numeric)
     ),
     withdrawn AS (
       DELETE FROM maximums USING changed
       WHERE item_id = "itemId" AND user_id = "userId" AND changed.amount IS NULL
     )
     INSERT INTO maximums (item_id, user_id, amount) SELECT * FROM changed WHERE amount IS NOT NULL
     ON CONFLICT (item_id, user_id) DO UPDATE SET amount = excluded.amount, seq = excluded.seq`,
    [JSON.stringify(maximums)],
  );
