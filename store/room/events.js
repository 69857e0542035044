import {original} from '@reduxjs/toolkit';

export const CHAT_WINDOW = 80;
export const FEED_WINDOW = 50;
/** A price this many times the last minimum is not the one that a finger was aiming at. */
const LEAP = 1.2;

// Lists are read from the original, because walking a draft makes a proxy of each row.
const append = (room, list, rows, window) => {
  const held = original(room)[list];
  const ids = new Set(held.map(({id}) => id));
  room[list] = [...held, ...rows.filter(({id}) => !ids.has(id))].slice(-window);
};

export const addMessages = (room, messages) =>
  append(
    room,
    room.unread ? 'unread' : 'chat',
    messages.filter(({showId}) => showId === room.showId),
    CHAT_WINDOW,
  );

const dropAcceptedBid = (room, itemId) => {
  if (room.ownBids[itemId]?.phase === 'accepted') {
    delete room.ownBids[itemId];
  }
};

/**
 * A bid's answer comes before the price that shows it. The bid is held until
 * then, or the buyer would read "Outbid" for a moment on taking the lead.
 */
export const releaseShownBid = room => {
  const {itemId, status, leaderId, price} = room.lot;
  const reached = Number(price) >= Number(room.ownBids[itemId]?.amount);
  if (status !== 'open' || (leaderId && reached)) {
    dropAcceptedBid(room, itemId);
  }
};

const finishedLot = result => ({
  itemId: result.itemId,
  status: result.status,
  price: result.finalPrice,
  leaderId: result.winnerId,
  leaderName: result.winnerName,
  leaderDeleted: result.winnerDeleted,
  reserve: result.reserve,
  version: result.version,
});

export const isWonBy = (lot, userId) =>
  lot?.status === 'sold' && lot.leaderId === userId;

const putOnBlock = (room, lot) => {
  const previous = room.lot;
  if (previous && lot.version < previous.version) {
    return;
  }
  if (previous && previous.itemId !== lot.itemId) {
    dropAcceptedBid(room, previous.itemId);
    // A quick host must not take the link to Won away from the winner.
    if (isWonBy(previous, room.userId)) {
      room.notice ??= {kind: 'won', itemId: previous.itemId};
    }
  }
  if (
    previous?.itemId === lot.itemId &&
    Number(lot.price) > Number(previous.minimum) * LEAP
  ) {
    room.leaps += 1;
  }
  room.lot = lot;
  if (lot.leaderId === room.userId) {
    room.bidItemId = lot.itemId;
  }
  releaseShownBid(room);
};

const noteMissedResults = (room, results) => {
  const missed = results.filter(({itemId}) => !room.results[itemId]);
  if (missed.length > 0) {
    const won = missed.filter(({winnerId}) => winnerId === room.userId).length;
    room.notice = {kind: 'missed', closed: missed.length, won};
  }
};

const takeSnapshot = (room, snapshot) => {
  const run = snapshot.results.filter(({status}) => status !== 'skipped');
  if (room.status) {
    noteMissedResults(room, run);
  }
  Object.keys(room.ownBids).forEach(itemId => dropAcceptedBid(room, itemId));
  if (!snapshot.lot || snapshot.lot.id !== room.lot?.itemId) {
    room.lot = run.length > 0 ? finishedLot(run.at(-1)) : null;
  }
  Object.assign(room, {
    joined: true,
    // The open lot's state follows the snapshot. Until then its price is stale.
    awaitsLot: Boolean(snapshot.lot),
    status: snapshot.status,
    hostLeftAt: snapshot.hostLeftAt,
    viewers: snapshot.viewers,
    muted: snapshot.muted,
    details: snapshot.lot,
    bidItemId: snapshot.hasBid ? snapshot.lot?.id : null,
    results: Object.fromEntries(
      snapshot.results.map(result => [result.itemId, result]),
    ),
    chat: snapshot.chat.slice(-CHAT_WINDOW),
    unread: null,
    feed: snapshot.bids?.slice(-FEED_WINDOW) ?? [],
    mutedPeople: snapshot.mutedPeople ?? [],
  });
};

const nameOf = (room, id) =>
  room.chat.find(({userId}) => userId === id)?.displayName ??
  room.feed.find(({bidderId}) => bidderId === id)?.bidderName;

/** How each event of the server changes the room. */
export const SERVER_EVENTS = {
  'room:snapshot': takeSnapshot,
  'lot:details': (room, {item}) => {
    room.details = item;
  },
  'lot:state': (room, lot) => {
    room.awaitsLot = false;
    // A finished lot is told by its result, which follows at once.
    if (lot.status === 'open' && !room.results[lot.itemId]) {
      putOnBlock(room, lot);
    }
  },
  'lot:result': (room, result) => {
    room.results[result.itemId] = result;
    // A lot that is skipped while it waits never comes to the block.
    if (result.status !== 'skipped' || result.itemId === room.lot?.itemId) {
      putOnBlock(room, finishedLot(result));
    }
  },
  'winner:renamed': (room, winner) => {
    Object.values(room.results)
      .filter(({winnerId}) => winnerId === winner.winnerId)
      .forEach(result => {
        Object.assign(result, winner);
        if (result.itemId === room.lot?.itemId) {
          room.lot = finishedLot(result);
        }
      });
  },
  'bid:new': (room, bids) => append(room, 'feed', bids, FEED_WINDOW),
  'bid:voided': (
    room,
    {itemId, userId, displayName, accountClosed, unwoundBidIds},
  ) => {
    const own = userId === room.userId;
    room.feed = room.feed.filter(
      bid =>
        !(bid.itemId === itemId && bid.bidderId === userId) &&
        !unwoundBidIds.includes(bid.id),
    );
    room.notice = accountClosed
      ? {kind: 'accountClosed'}
      : {kind: 'voided', own, name: displayName};
    if (own) {
      room.bidItemId = null;
      dropAcceptedBid(room, itemId);
    }
  },
  'chat:message': addMessages,
  'chat:removed': (room, {messageIds}) => {
    const stays = ({id}) => !messageIds.includes(id);
    room.chat = room.chat.filter(stays);
    room.unread &&= room.unread.filter(stays);
  },
  'user:muted': (room, {userId, muted, displayName = nameOf(room, userId)}) => {
    if (userId === room.userId) {
      room.muted = muted;
      return;
    }
    room.mutedPeople = room.mutedPeople.filter(({id}) => id !== userId);
    if (muted) {
      room.mutedPeople.push({id: userId, displayName});
    }
  },
  viewers: (room, {count}) => {
    room.viewers = count;
  },
  'host:presence': (room, {hostLeftAt}) => {
    room.hostLeftAt = hostLeftAt;
  },
  'show:status': (room, {status}) => {
    room.status = status;
  },
};
