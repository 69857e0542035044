import {ceilingOf} from '@dallal/rules/maximums';
import {toMinor} from '@dallal/rules/money';
import {found} from '../core/refusal.js';

export const IS_WITHDRAWN =
  'coalesce(u.deleted_at, u.suspended_at) IS NOT NULL';

/** The budget in the row called `b`, and what its owner has won. As text, which JSON cannot round. */
const BUDGET_COLUMNS = `
  b.amount::text AS budget,
  CASE WHEN b.amount IS NOT NULL THEN (
    SELECT coalesce(sum(final_price), 0)::text FROM items
    WHERE show_id = b.show_id AND winner_id = b.user_id AND fell_through_at IS NULL
  ) END AS spent`;

// LIMIT keeps each join a probe by key, even in a plan that was made while the tables were small.
const LOAD = {
  name: 'load_auction',
  text: `
    SELECT a.revision, s.seller_id, s.status, s.currency, s.quick_bids, s.host_left_at,
      ARRAY(SELECT user_id FROM mutes WHERE show_id = s.id) AS muted_ids,
      ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = s.seller_id) AS blocked_ids,
      i.id AS item_id, i.start_price, i.reserve_price, i.high_bid, i.bid_count, i.closes_at,
      (SELECT json_build_object('id', id, 'displayName', display_name)
       FROM users WHERE id = i.high_bidder_id) AS leader,
      (SELECT coalesce(max(seq), 0) FROM bids WHERE item_id = i.id AND accepted) AS last_seq,
      (SELECT json_agg(unspent ORDER BY seq) FROM (
         SELECT m.seq, u.id, u.display_name AS "displayName", m.amount::text, ${BUDGET_COLUMNS}
         FROM maximums m
         JOIN LATERAL (SELECT * FROM users WHERE id = m.user_id LIMIT 1) u ON NOT ${IS_WITHDRAWN}
         LEFT JOIN LATERAL (SELECT * FROM budgets WHERE show_id = s.id AND user_id = u.id LIMIT 1) b ON true
         WHERE m.item_id = i.id AND m.amount > coalesce(i.high_bid, 0)
           AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = s.seller_id AND blocked_id = u.id)
       ) unspent) AS maximums
    FROM auctions a
    JOIN shows s ON s.id = a.show_id
    LEFT JOIN items i ON i.show_id = s.id AND i.status = 'open'
    WHERE a.show_id = $1`,
};

const minorOrNull = (decimal, currency) =>
  decimal === null ? null : toMinor(decimal, currency);
const timeOrNull = iso => (iso === null ? null : Date.parse(iso));

const budgetFrom = ({budget, spent}, currency) => ({
  budget: minorOrNull(budget, currency),
  spent: minorOrNull(spent, currency),
});

const lotFrom = ({currency, ...row}) => ({
  id: row.itemId,
  startPrice: toMinor(row.startPrice, currency),
  reservePrice: minorOrNull(row.reservePrice, currency),
  steps: row.quickBids.map(step => toMinor(step, currency)),
  highBid: minorOrNull(row.highBid, currency),
  leader: row.leader,
  bidCount: row.bidCount,
  closesAt: timeOrNull(row.closesAt),
  maximums: (row.maximums ?? []).map(maximum => ({
    bidder: {id: maximum.id, displayName: maximum.displayName},
    ceiling: ceilingOf({
      amount: toMinor(maximum.amount, currency),
      ...budgetFrom(maximum, currency),
    }),
  })),
});

/** All that decides a bid in a show: its open lot (or null), and who may not bid. */
export const loadAuction = async (tx, showId) => {
  const row = found(await tx.row(LOAD, [showId]));
  return {
    revision: row.revision,
    lastSeq: row.lastSeq,
    lot: row.itemId && lotFrom(row),
    show: {
      id: showId,
      sellerId: row.sellerId,
      status: row.status,
      currency: row.currency,
      hostLeftAt: timeOrNull(row.hostLeftAt),
      mutedIds: new Set(row.mutedIds),
      blockedIds: new Set(row.blockedIds),
    },
  };
};

const lockStatement = (name, showLock, revision) => ({
  name,
  text: `INSERT INTO auctions AS a SELECT id, 1 FROM shows WHERE id = $1 ${showLock}
         ON CONFLICT (show_id) DO UPDATE SET revision = ${revision}`,
});

/** Bids hold only the auction. The rest hold the show too, which keeps its items from being edited. */
export const LOCKS = {
  bids: lockStatement('lock_for_bids', '', 'a.revision'),
  maximums: lockStatement(
    'lock_for_maximums',
    'FOR NO KEY UPDATE',
    'a.revision',
  ),
  act: lockStatement('lock_for_act', 'FOR NO KEY UPDATE', 'a.revision + 1'),
};

/** Two statements, because one that waited for a lock would read the rows as they were before the wait. */
export const lockAuction = async (tx, showId, lock) => {
  await tx.rows(lock, [showId]);
  return loadAuction(tx, showId);
};

const readFirstAnswers = async (tx, bids) => {
  const rows = await tx.rows(
    'SELECT id, bidder_id, refusal, minimum FROM bids WHERE id = ANY($1)',
    [bids.map(bid => bid.id)],
  );
  return new Map(rows.map(row => [row.id, row]));
};

const readWithdrawnIds = async (tx, entries) => {
  const rows = await tx.rows(
    `SELECT id FROM users u WHERE id = ANY($1) AND ${IS_WITHDRAWN}`,
    [entries.map(entry => entry.bidder.id)],
  );
  return new Set(rows.map(row => row.id));
};

const readTerms = async (tx, {id, currency}, maximums) => {
  if (maximums.length === 0) {
    return new Map();
  }
  const rows = await tx.rows(
    `SELECT asked.place, i.status, i.start_price, m.amount, ${BUDGET_COLUMNS}
     FROM unnest($2::uuid[], $3::uuid[]) WITH ORDINALITY asked (item_id, user_id, place)
     JOIN items i ON i.id = asked.item_id
     LEFT JOIN maximums m ON m.item_id = i.id AND m.user_id = asked.user_id
     LEFT JOIN budgets b ON b.show_id = $1 AND b.user_id = asked.user_id`,
    [
      id,
      maximums.map(entry => entry.itemId),
      maximums.map(entry => entry.bidder.id),
    ],
  );
  return new Map(
    rows.map(row => [
      maximums[row.place - 1],
      {
        itemStatus: row.status,
        startPrice: toMinor(row.startPrice, currency),
        stored: row.amount,
        ...budgetFrom(row, currency),
      },
    ]),
  );
};

/**
 * What a batch needs that is not kept in memory: the answers its bid ids already have, its
 * bidders who are deleted or suspended, and for each maximum its item and its owner's budget.
 */
export const readRecords = async (tx, show, entries) => ({
  firstAnswers: await readFirstAnswers(
    tx,
    entries.filter(entry => entry.kind !== 'maximum'),
  ),
  withdrawnIds: await readWithdrawnIds(tx, entries),
  terms: await readTerms(
    tx,
    show,
    entries.filter(entry => entry.kind === 'maximum'),
  ),
});
