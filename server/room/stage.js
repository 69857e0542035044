import {minimumBid} from '@dallal/rules/bidding';
import {toDecimal, toMinor} from '@dallal/rules/money';
import {Item, ITEM_COLUMNS} from '../core/items.js';
import {createPacer} from '../core/pacer.js';
import {personJson} from '../core/shapes.js';
import {inGoodStanding} from '../core/standing.js';

const STATE_EVERY_MS = 100;

/** The show, with a row for each lot that has changed since a revision. One statement, so one moment. */
const CHANGES = {
  name: 'stage_changes',
  text: `
    WITH show AS MATERIALIZED (
      SELECT s.seller_id, s.status AS show_status, s.currency, s.quick_bids, s.viewer_count, s.host_left_at,
        coalesce((SELECT revision FROM auctions WHERE show_id = $1), 0) AS revision,
        ARRAY(SELECT user_id FROM mutes WHERE show_id = $1) AS muted_ids
      FROM shows s WHERE s.id = $1
    )
    SELECT show.*, ${ITEM_COLUMNS}, i.version, i.closed_at,
      (SELECT display_name FROM users WHERE id = i.high_bidder_id) AS leader_name,
      (SELECT ${personJson('u')} FROM users u WHERE u.id = i.winner_id) AS winner,
      (SELECT json_agg(json_build_object('revision', v.revision, 'userId', u.id, 'displayName', u.display_name,
                                         'accountClosed', NOT ${inGoodStanding('u')},
                                         'unwoundBidIds', v.unwound_bid_ids) ORDER BY v.revision)
       FROM voids v JOIN users u ON u.id = v.user_id
       WHERE v.show_id = $1 AND v.revision > $2 AND v.item_id = i.id) AS voids
    FROM show LEFT JOIN items i ON i.show_id = $1 AND i.version > $2
    ORDER BY i.version`,
};

const winnerFields = winner => ({
  winnerName: winner?.displayName ?? null,
  winnerDeleted: Boolean(winner?.deleted),
});

const resultFrom = row => ({
  showId: row.showId,
  itemId: row.id,
  title: row.title,
  status: row.status,
  winnerId: row.winnerId,
  ...winnerFields(row.winner),
  finalPrice: row.finalPrice,
  reserve: row.reserve,
  version: row.version,
});

/**
 * What a room knows of its auction, and the events that tell of each change. It follows the
 * auction's revision, so whatever it has not been told it finds in the database, in order.
 */
export const createStage = (
  {db, clock, log},
  {showId, outbox, membersOf, onBids},
) => {
  const stage = {
    show: undefined,
    revision: 0,
    mutedIds: new Set(),
    item: null,
    state: null,
    results: new Map(),
  };
  let sentState;

  const stamped = state => () => ({
    ...state,
    serverTime: new Date(clock.now()).toISOString(),
  });

  const stateOf = (
    item,
    version,
    {highBid, bidCount, leaderId, leaderName, reserve, closesAt},
  ) => {
    const {currency, steps} = stage.show;
    const startPrice = toMinor(item.startPrice, currency);
    return {
      showId,
      itemId: item.id,
      status: item.status,
      price: toDecimal(highBid ?? startPrice, currency),
      minimum: toDecimal(minimumBid({startPrice, highBid, steps}), currency),
      bidCount,
      leaderId,
      leaderName,
      reserve,
      closesAt,
      version,
    };
  };

  const newestState = createPacer({clock, log}, STATE_EVERY_MS, async () => {
    if (stage.state && stage.state !== sentState) {
      sentState = stage.state;
      await outbox.offer('lot:state', stamped(sentState));
    }
  });

  const takeLot = row => {
    const item = Item.parse(row);
    const state = stateOf(item, row.version, {
      ...row,
      highBid: row.highBid && toMinor(row.highBid, row.currency),
      leaderId: row.highBidderId,
    });
    const isOpen = item.status === 'open';
    const isNew = item.id !== stage.item?.id;
    const voids = (row.voids ?? []).filter(
      ({revision}) => revision > stage.revision,
    );
    Object.assign(stage, isOpen ? {item, state} : {item: null, state: null});

    if (isNew) {
      outbox.send('lot:details', () => ({showId, item}));
    }
    for (const {revision, ...voided} of voids) {
      outbox.send('bid:voided', () => ({showId, itemId: item.id, ...voided}));
    }
    if (isOpen && !isNew && voids.length === 0) {
      newestState.request();
    } else {
      sentState = state;
      outbox.send('lot:state', stamped(state));
    }
    onBids(item.id);
  };

  const takeItem = row => {
    // An item that was skipped while pending was never on the block.
    if (row.status === 'open' || row.closedAt) {
      takeLot(row);
    }
    if (row.status !== 'open') {
      const result = resultFrom(row);
      stage.results.set(row.id, result);
      outbox.send('lot:result', () => result);
    }
  };

  const takeMutes = ids => {
    const before = stage.mutedIds;
    stage.mutedIds = new Set(ids);
    for (const userId of new Set([...before, ...ids])) {
      const muted = stage.mutedIds.has(userId);
      if (muted !== before.has(userId)) {
        const concerned = [userId, stage.show.sellerId].flatMap(membersOf);
        outbox.sendTo(concerned, 'user:muted', {showId, userId, muted});
      }
    }
  };

  return Object.assign(stage, {
    stop: newestState.stop,
    currentState: () => stamped(stage.state)(),

    /** Catches up with the database. Gives the show's row, or nothing if there is no such show. */
    async read() {
      const rows = await db.rows(CHANGES, [showId, stage.revision]);
      const [show] = rows;
      if (!show) {
        return undefined;
      }
      const {sellerId, showStatus: status, currency} = show;
      const statusBefore = stage.show?.status;
      stage.show = {
        sellerId,
        status,
        currency,
        steps: show.quickBids.map(step => toMinor(step, currency)),
      };
      rows.filter(row => row.version > stage.revision).forEach(takeItem);
      stage.revision = Math.max(stage.revision, show.revision);
      takeMutes(show.mutedIds);
      if (status !== statusBefore) {
        outbox.send('show:status', () => ({showId, status}));
      }
      return show;
    },

    /** Takes a batch that this process stored, unless a revision lies between. Gives whether it did. */
    follow(revision, price) {
      if (!stage.item || revision !== stage.revision + 1) {
        return false;
      }
      stage.revision = revision;
      if (price) {
        const {bidCount, leaderId: highBidderId, reserve, closesAt} = price;
        stage.state = stateOf(stage.item, revision, price);
        stage.item = {
          ...stage.item,
          highBid: stage.state.price,
          highBidderId,
          bidCount,
          reserve,
          closesAt,
        };
        newestState.request();
        onBids(stage.item.id);
      }
      return true;
    },

    rename(person) {
      const winner = {winnerId: person.id, ...winnerFields(person)};
      const wins = [...stage.results.values()].filter(
        ({winnerId}) => winnerId === person.id,
      );
      wins.forEach(result => Object.assign(result, winner));
      if (wins.length > 0) {
        outbox.send('winner:renamed', () => ({showId, ...winner}));
      }
    },
  });
};
