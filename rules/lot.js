import {minimumBid, reserveState} from './bidding.js';

// A lot is {id, startPrice, reservePrice, steps, highBid, leader, bidCount, closesAt, maximums}.
// Times are milliseconds, and `closesAt` is null when the host closes by hand.

export const ANTI_SNIPE_MS = 10_000;

export const closingTime = (timerSec, now) =>
  timerSec === null ? null : now + timerSec * 1000;

export const isOverdue = ({closesAt}, time) =>
  closesAt !== null && time >= closesAt;

/** The deadline, moved back if the others would have less than ten seconds to answer. */
export const withTimeToAnswer = ({closesAt}, now) =>
  closesAt === null ? null : Math.max(closesAt, now + ANTI_SNIPE_MS);

/** `lot` is the show's open lot, or null. */
export const takesBids = (lot, {itemId, arrivedAt}) =>
  lot?.id === itemId && !isOverdue(lot, arrivedAt);

/** The code of what keeps a user from bidding or chatting in a show, if anything does. */
export const barOf = ({mutedIds, blockedIds}, userId) => {
  if (blockedIds.has(userId)) {
    return 'blocked';
  }
  return mutedIds.has(userId) ? 'muted' : undefined;
};

export const bidderRefusal = (show, userId) =>
  userId === show.sellerId ? 'own_show' : barOf(show, userId);

/** The code of why a bid cannot be accepted, if it cannot. It is judged by when it arrived. */
export const bidRefusal = (show, lot, bid) => {
  if (bid.arrivedAt > bid.expiresAt) {
    return 'bid_expired';
  }
  if (!takesBids(lot, bid)) {
    return 'bidding_closed';
  }
  return (
    bidderRefusal(show, bid.bidder.id) ??
    (bid.amount < minimumBid(lot) ? 'below_minimum' : undefined)
  );
};

/** The ten seconds run from `now`, when the others can first hear of the bid. */
export const acceptBid = (lot, {bidder, amount}, now) => ({
  ...lot,
  highBid: amount,
  leader: bidder,
  bidCount: lot.bidCount + 1,
  closesAt: withTimeToAnswer(lot, now),
});

/**
 * Takes a bidder out of the lot, given its `standing` bids in order. The automatic bids that
 * they forced go too, or a sham bid could run a buyer up to their maximum and then vanish.
 */
export const voidBidder = (lot, standing, bidderId, now) => {
  const goes = bid => bid.bidder.id === bidderId || bid.rivalId === bidderId;
  const kept = standing.filter(bid => !goes(bid));
  const highest = kept[kept.length - 1];
  return {
    voided: standing.filter(goes),
    lot: {
      ...lot,
      highBid: highest?.amount ?? null,
      leader: highest?.bidder ?? null,
      bidCount: kept.length,
      closesAt: withTimeToAnswer(lot, now),
    },
  };
};

export const resultOf = lot =>
  lot.highBid === null || reserveState(lot) === 'unmet'
    ? {status: 'unsold', winnerId: null, finalPrice: null}
    : {status: 'sold', winnerId: lot.leader.id, finalPrice: lot.highBid};
