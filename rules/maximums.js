import {minimumBid, reserveState} from './bidding.js';
import {acceptBid} from './lot.js';

// `lot.maximums` holds {bidder, ceiling}, oldest first. Each function here gives the lot
// as it is afterwards, and the `automatic` bids that it placed, in order.

/** How far the server may bid for a buyer: their maximum, or what is left of their budget. */
export const ceilingOf = ({amount, budget, spent}) =>
  budget === null ? amount : Math.min(amount, budget - spent);

const twoHighest = maximums => {
  let best;
  let second;
  for (const maximum of maximums) {
    if (!best || maximum.ceiling > best.ceiling) {
      [best, second] = [maximum, best];
    } else if (!second || maximum.ceiling > second.ceiling) {
      second = maximum;
    }
  }
  return [best, second];
};

const ableToBid = lot => {
  const minimum = minimumBid(lot);
  return lot.maximums.filter(({ceiling}) => ceiling >= minimum);
};

/** The last two bids of the war that the maximums would fight step by step. */
const decidingBids = lot => {
  const [best, second] = twoHighest(ableToBid(lot));
  if (!best) {
    return [];
  }
  const [step] = lot.steps;
  const minimum = minimumBid(lot);
  const leads = best.bidder.id === lot.leader?.id;
  const reachesReserve =
    reserveState(lot) === 'unmet' && best.ceiling >= lot.reservePrice;
  if (leads && !second && !reachesReserve) {
    return [];
  }
  const price = Math.max(
    minimum,
    reachesReserve ? lot.reservePrice : 0,
    second ? Math.min(best.ceiling, second.ceiling + step) : 0,
  );
  const rival = second?.bidder ?? (leads ? undefined : lot.leader);
  const winning = {bidder: best.bidder, amount: price, rivalId: rival?.id};
  const underbid = second ? Math.min(second.ceiling, price - step) : 0;
  return underbid < minimum
    ? [winning]
    : [
        {bidder: second.bidder, amount: underbid, rivalId: best.bidder.id},
        winning,
      ];
};

/** Lets the maximums bid as far as they must, and drops those that can bid no more. */
export const settleMaximums = (lot, now) => {
  const automatic = decidingBids(lot);
  const after = automatic.reduce((next, bid) => acceptBid(next, bid, now), lot);
  return {automatic, lot: {...after, maximums: ableToBid(after)}};
};

/**
 * Plays a bid that meets the minimum against the leader's maximum. A maximum that covers the
 * bid but cannot add a step to it bids all it has first, so the bid is not `accepted`.
 */
export const playBid = (lot, bid, now) => {
  const [defender] = twoHighest(
    lot.maximums.filter(({bidder}) => bidder.id !== bid.bidder.id),
  );
  const margin = defender ? defender.ceiling - bid.amount : -1;
  if (margin < 0 || margin >= lot.steps[0]) {
    return {accepted: true, ...settleMaximums(acceptBid(lot, bid, now), now)};
  }
  const defence = {
    bidder: defender.bidder,
    amount: defender.ceiling,
    rivalId: bid.bidder.id,
  };
  return {
    accepted: false,
    automatic: [defence],
    lot: acceptBid(lot, defence, now),
  };
};

/**
 * A void takes back the `unwound` bids that others had been forced to. Their owners still stand
 * behind them, so each bids afresh up to that amount even if their maximum has gone since.
 */
export const standBehind = (lot, unwound) =>
  unwound.reduce((next, {bidder, amount}) => {
    const isOwn = maximum => maximum.bidder.id === bidder.id;
    if (next.maximums.find(isOwn)?.ceiling >= amount) {
      return next;
    }
    const others = next.maximums.filter(maximum => !isOwn(maximum));
    return {...next, maximums: [{bidder, ceiling: amount}, ...others]};
  }, lot);

/** A leader can lower their maximum to what is already bid. Anyone else must be able to bid. */
export const lowestMaximum = (lot, bidderId) =>
  lot.leader?.id === bidderId ? lot.highBid : minimumBid(lot);

/** Replaces a bidder's maximum, which makes it the newest. A ceiling of 0 withdraws it. */
export const changeMaximum = (lot, maximum, now) => {
  const others = lot.maximums.filter(
    ({bidder}) => bidder.id !== maximum.bidder.id,
  );
  return settleMaximums({...lot, maximums: [...others, maximum]}, now);
};
