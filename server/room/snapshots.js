import {visibleTo} from './chatWindow.js';

export const readHiddenIds = async (db, members) => {
  const rows = await db.rows(
    'SELECT blocker_id, array_agg(blocked_id) AS ids FROM blocks WHERE blocker_id = ANY($1) GROUP BY blocker_id',
    [members.map(member => member.userId)],
  );
  const byUser = new Map(rows.map(row => [row.blockerId, new Set(row.ids)]));
  for (const member of members) {
    member.hiddenIds = byUser.get(member.userId);
  }
};

const readBidderIds = async (db, item, members) => {
  const rows = item?.bidCount
    ? await db.rows(
        `SELECT DISTINCT bidder_id FROM bids
         WHERE item_id = $1 AND accepted AND voided_at IS NULL AND bidder_id = ANY($2)`,
        [item.id, members.map(member => member.userId)],
      )
    : [];
  return new Set(rows.map(row => row.bidderId));
};

/** Gives newcomers the room as it stands. Most get the same snapshot, which is then encoded once. */
export const sendSnapshots = async (
  {db, clock},
  {showId, stage, chat, feed, outbox, audience},
  newcomers,
) => {
  const {sellerId} = stage.show;
  const [bidderIds] = await Promise.all([
    readBidderIds(db, stage.item, newcomers),
    readHiddenIds(db, newcomers),
  ]);
  const hostParts = new Map();
  for (const host of newcomers.filter(({userId}) => userId === sellerId)) {
    hostParts.set(host, {
      bids: stage.item ? await feed.snapshotFor(host, stage.item.id) : [],
      mutedPeople: await db.rows(
        'SELECT id, display_name FROM users WHERE id = ANY($1) AND deleted_at IS NULL ORDER BY display_name',
        [[...stage.mutedIds]],
      ),
    });
  }

  const alike = new Map();
  for (const member of newcomers) {
    const own = {
      muted: stage.mutedIds.has(member.userId),
      hasBid: bidderIds.has(member.userId),
      chat: visibleTo(member, chat.messages),
      ...hostParts.get(member),
    };
    const isUsual = own.chat === chat.messages && !hostParts.has(member);
    const key = isUsual ? `${own.muted} ${own.hasBid}` : member;
    if (!alike.has(key)) {
      alike.set(key, {own, group: []});
    }
    alike.get(key).group.push(member);
    outbox.seat(member);
  }

  const common = {
    showId,
    status: stage.show.status,
    serverTime: new Date(clock.now()).toISOString(),
    ...audience,
    lot: stage.item,
    results: [...stage.results.values()],
  };
  for (const {own, group} of alike.values()) {
    outbox.emit(group, 'room:snapshot', {...common, ...own});
    if (stage.state) {
      outbox.emit(group, 'lot:state', stage.currentState());
    }
  }
};
