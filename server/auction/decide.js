import {minimumBid} from '@dallal/rules/bidding';
import {bidderRefusal, bidRefusal, takesBids} from '@dallal/rules/lot';
import {
  ceilingOf,
  changeMaximum,
  lowestMaximum,
  playBid,
} from '@dallal/rules/maximums';
import {parseAmount, toDecimal} from '@dallal/rules/money';
import {DONE} from '../core/shapes.js';
import {applyMove, nextSeq, startOutcome} from './outcome.js';
import {invalidAmount, refuse, showRefusal} from './refusals.js';

const NOBODY = new Set();

const answerTo = ({refusal, minimum}) =>
  refusal ? refuse(refusal, minimum && {min: minimum}).body : DONE;

const judge = (outcome, bid, row, now) => {
  const {show} = outcome.auction;
  row.refusal = bidRefusal(show, outcome.lot, bid);
  if (!row.refusal) {
    const move = playBid(outcome.lot, bid, now);
    if (move.accepted) {
      row.seq = nextSeq(outcome);
    } else {
      row.refusal = 'below_minimum';
    }
    applyMove(outcome, move, now);
    outcome.moverIds.push(bid.bidder.id);
  }
  if (row.refusal === 'below_minimum') {
    row.minimum = toDecimal(minimumBid(outcome.lot), show.currency);
  }
};

const decideBid = (outcome, bid, {firstAnswers, withdrawnIds}, now) => {
  const first = firstAnswers.get(bid.id);
  if (first) {
    return first.bidderId === bid.bidder.id
      ? answerTo(first)
      : refuse('bid_id_taken').body;
  }
  const {currency} = outcome.auction.show;
  const {minor, problem} = parseAmount(bid.figure, currency);
  if (problem) {
    return invalidAmount(problem).body;
  }
  bid.amount = minor;
  const row = {
    id: bid.id,
    itemId: bid.itemId,
    bidderId: bid.bidder.id,
    amount: toDecimal(minor, currency),
    at: bid.arrivedAt,
    refusal: undefined,
    minimum: undefined,
    seq: undefined,
  };
  outcome.bids.push(row);
  firstAnswers.set(bid.id, row);
  if (withdrawnIds.has(bid.bidder.id)) {
    row.refusal = 'account_closed';
  } else {
    judge(outcome, bid, row, now);
  }
  return answerTo(row);
};

const maximumRefusal = ({auction: {show}, lot}, entry, terms, amount) => {
  const isPending = terms.itemStatus === 'pending';
  if (!isPending && !takesBids(lot, entry)) {
    return refuse('bidding_closed');
  }
  const code = bidderRefusal(show, entry.bidder.id);
  if (code) {
    return refuse(code);
  }
  const lowest = isPending
    ? terms.startPrice
    : lowestMaximum(lot, entry.bidder.id);
  return amount !== null && amount < lowest
    ? refuse('below_minimum', {min: toDecimal(lowest, show.currency)})
    : undefined;
};

const decideMaximum = (outcome, entry, records, now) => {
  const {show} = outcome.auction;
  const {itemId, bidder, figure} = entry;
  const terms = records.terms.get(entry) ?? {};
  const {minor, problem} =
    figure === null ? {minor: null} : parseAmount(figure, show.currency);
  if (problem) {
    return invalidAmount(problem).body;
  }
  const key = itemId + bidder.id;
  const amount = minor && toDecimal(minor, show.currency);
  const standing = outcome.maximums.has(key)
    ? outcome.maximums.get(key).amount
    : terms.stored;
  // A repeat keeps its place among equals, and gets its "yes" even if the price has passed it since.
  if (amount !== null && amount === standing) {
    return DONE;
  }
  const refusal = records.withdrawnIds.has(bidder.id)
    ? refuse('account_closed')
    : (showRefusal(show) ?? maximumRefusal(outcome, entry, terms, minor));
  if (refusal) {
    return refusal.body;
  }
  outcome.maximums.delete(key);
  outcome.maximums.set(key, {itemId, userId: bidder.id, amount});
  if (outcome.lot?.id === itemId) {
    const ceiling = ceilingOf({...terms, amount: minor ?? 0});
    applyMove(outcome, changeMaximum(outcome.lot, {bidder, ceiling}, now), now);
  }
  return DONE;
};

/**
 * Decides a batch of bids and maximums in order, and touches nothing. With no `records` it
 * takes every bid id for new and every account for open, which the store then checks.
 */
export const decide = (
  auction,
  entries,
  now,
  records = {firstAnswers: new Map(), withdrawnIds: NOBODY},
) => {
  const outcome = startOutcome(auction);
  const answers = entries.map(entry =>
    (entry.kind === 'maximum' ? decideMaximum : decideBid)(
      outcome,
      entry,
      records,
      now,
    ),
  );
  return {outcome, answers};
};
