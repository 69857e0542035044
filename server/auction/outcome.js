import {randomUUID} from 'node:crypto';
import {toDecimal} from '@dallal/rules/money';

/** What has been decided against `auction` and is not stored yet. */
export const startOutcome = auction => ({
  auction,
  lot: auction.lot,
  lastSeq: auction.lastSeq,
  bids: [],
  maximums: new Map(),
  moverIds: [],
});

export const nextSeq = outcome => {
  outcome.lastSeq += 1;
  return outcome.lastSeq;
};

/** Takes in a move that `rules/` worked out: the lot after it, and its automatic bids. */
export const applyMove = (outcome, {lot, automatic}, now) => {
  outcome.lot = lot;
  for (const {bidder, amount, rivalId} of automatic) {
    outcome.bids.push({
      id: randomUUID(),
      itemId: lot.id,
      bidderId: bidder.id,
      amount: toDecimal(amount, outcome.auction.show.currency),
      at: now,
      seq: nextSeq(outcome),
      automatic: true,
      rivalId,
    });
  }
  return outcome;
};
