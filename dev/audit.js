import assert from 'node:assert/strict';
import {until} from './waiting.js';

// Written in SQL over the stored rows alone, so that it shares no code with what it checks.

const LOTS = `
  WITH lots AS (
    SELECT i.*, s.seller_id, s.status AS show_status, s.quick_bids[1]::numeric AS step,
      top.bidder_id AS top_bidder_id, top.amount AS top_amount
    FROM items i JOIN shows s ON s.id = i.show_id
    LEFT JOIN LATERAL (
      SELECT * FROM bids WHERE item_id = i.id AND accepted AND voided_at IS NULL ORDER BY amount DESC LIMIT 1
    ) top ON true
    WHERE s.id = ANY($1)
  ),
  taken AS (SELECT b.* FROM lots JOIN bids b ON b.item_id = lots.id AND b.accepted),
  allowances AS (
    SELECT l.id AS item_id, b.user_id, b.amount - (
      SELECT coalesce(sum(final_price), 0) FROM items
      WHERE show_id = l.show_id AND winner_id = b.user_id AND fell_through_at IS NULL AND version < l.version
    ) AS amount
    FROM lots l JOIN budgets b ON b.show_id = l.show_id
  )`;

/** Each query gives the rows that break its rule. */
const RULES = {
  'accepted bids rise by at least the step': `
    SELECT b.id, b.amount FROM (
      SELECT *, max(amount) FILTER (WHERE voided_at IS NULL) OVER (
        PARTITION BY item_id ORDER BY seq ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS before
      FROM taken
    ) b JOIN lots l ON l.id = b.item_id
    WHERE b.amount < coalesce(b.before + l.step, l.start_price)`,

  'each lot has one result': `
    SELECT id, status FROM lots
    WHERE (status IN ('pending', 'open') AND (show_status = 'ended' OR closed_at IS NOT NULL))
       OR (status IN ('sold', 'unsold') AND closed_at IS NULL)`,

  'the winner is the highest standing bid that meets the reserve': `
    SELECT id, status, winner_id, final_price, top_bidder_id, top_amount FROM lots l
    WHERE (high_bidder_id, high_bid) IS DISTINCT FROM (top_bidder_id, top_amount)
       OR top_bidder_id = seller_id
       OR bid_count <> (SELECT count(*) FROM bids WHERE item_id = l.id AND accepted AND voided_at IS NULL)
       OR (status = 'sold' AND (winner_id, final_price) IS DISTINCT FROM (top_bidder_id, top_amount))
       OR (status <> 'open' AND (status = 'sold') <> coalesce(top_amount >= coalesce(reserve_price, 0), false))`,

  'no maximum is passed, or left able to outbid the leader': `
    SELECT l.id, m.user_id, m.amount FROM lots l
    JOIN maximums m ON m.item_id = l.id
    LEFT JOIN allowances a ON a.item_id = l.id AND a.user_id = m.user_id
    WHERE l.status IN ('open', 'sold', 'unsold') AND (
      (m.user_id IS DISTINCT FROM l.top_bidder_id
        AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = l.seller_id AND blocked_id = m.user_id)
        AND least(m.amount, a.amount) >= coalesce(l.top_amount + l.step, l.start_price))
      OR EXISTS (SELECT FROM bids WHERE item_id = l.id AND accepted AND voided_at IS NULL
                 AND automatic AND bidder_id = m.user_id AND amount > m.amount))`,

  'no automatic bid passes a budget': `
    SELECT b.id, b.amount, a.amount AS allowed FROM taken b
    JOIN allowances a ON a.item_id = b.item_id AND a.user_id = b.bidder_id
    WHERE b.automatic AND b.amount > a.amount`,
};

const IN_DOUBT = [undefined, 'bid_unconfirmed', 'timeout'];
const NEVER_QUEUED = ['busy', 'rate_limited', 'offline'];

const auditAnswers = async (db, bids) => {
  const rows = await db.rows(
    'SELECT id, amount, refusal FROM bids WHERE id = ANY($1)',
    [bids.map(bid => bid.bidId)],
  );
  const stored = new Map(rows.map(row => [row.id, row]));
  const untrue = bids.filter(({bidId, amount, answer}) => {
    const row = stored.get(bidId);
    const told = answer?.ok ? null : answer?.code;
    if (NEVER_QUEUED.includes(told)) {
      return row?.refusal === null;
    }
    return (
      !IN_DOUBT.includes(told) &&
      (row?.refusal !== told || Number(row.amount) !== Number(amount))
    );
  });
  assert.deepEqual(
    untrue,
    [],
    `every acknowledged bid is stored once: ${JSON.stringify(untrue.slice(0, 3))}`,
  );
};

const auditMaximums = async (db, maximums) => {
  const lost = await db.rows(
    `SELECT * FROM json_to_recordset($1) told ("itemId" uuid, "userId" uuid, amount numeric)
     WHERE NOT EXISTS (SELECT FROM maximums WHERE item_id = "itemId" AND user_id = "userId" AND amount >= told.amount)`,
    [JSON.stringify(maximums)],
  );
  assert.deepEqual(
    lost,
    [],
    `every acknowledged maximum is kept: ${JSON.stringify(lost.slice(0, 3))}`,
  );
};

const auditResultsHeard = (lots, client) => {
  const heard = client.all('lot:result').filter(({itemId}) => lots.has(itemId));
  const wrong = heard.filter(
    ({itemId, status, winnerId, finalPrice}, index) => {
      const lot = lots.get(itemId);
      return (
        heard.findIndex(result => result.itemId === itemId) !== index ||
        status !== lot.status ||
        winnerId !== lot.winnerId ||
        finalPrice !== lot.finalPrice
      );
    },
  );
  assert.deepEqual(
    wrong,
    [],
    `each lot has one result: ${JSON.stringify(wrong)}`,
  );
};

/** A phone that rejoined after the close has the result from its snapshot, and no state. */
const endsOn = (client, lot) => {
  const state = client
    .all('lot:state')
    .findLast(({showId}) => showId === lot.showId);
  const results = [
    ...client.all('lot:result'),
    ...client.all('room:snapshot').flatMap(snapshot => snapshot.results),
  ];
  return lot.status === 'open'
    ? state?.version === lot.version &&
        state.price === (lot.highBid ?? lot.startPrice)
    : results.some(
        ({itemId, version}) => itemId === lot.id && version === lot.version,
      );
};

/**
 * Checks shows whose bidding has come to rest.
 * `bids` are `{bidId, amount, answer}`, with no answer where none came. `clients` are
 * sockets from socket.js that are in each of the shows; `wait` gives them time to catch up.
 * `maximums` are `{itemId, userId, amount}` for those that were acknowledged and not stopped since.
 * Maximums and budgets are read as they stand, so none may have been lowered since it bid.
 */
export const audit = async (
  db,
  {
    showId,
    showIds = [showId],
    bids = [],
    maximums = [],
    clients = [],
    wait = until,
  },
) => {
  await auditAnswers(db, bids);
  await auditMaximums(db, maximums);
  for (const [rule, query] of Object.entries(RULES)) {
    const broken = await db.rows(`${LOTS} ${query} LIMIT 3`, [showIds]);
    assert.deepEqual(broken, [], `${rule}: ${JSON.stringify(broken)}`);
  }

  const items = await db.rows(
    'SELECT * FROM items WHERE show_id = ANY($1) ORDER BY version',
    [showIds],
  );
  const opened = items.filter(item => item.status === 'open' || item.closedAt);
  const lastLots = [...new Map(opened.map(lot => [lot.showId, lot])).values()];
  const caughtUp = () =>
    clients.every(client => lastLots.every(lot => endsOn(client, lot)));
  await Promise.allSettled([wait(caughtUp)]);
  assert.ok(caughtUp(), "every client ends on the server's state");

  const lots = new Map(items.map(item => [item.id, item]));
  clients.forEach(client => auditResultsHeard(lots, client));
};
