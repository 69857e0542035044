import {quickBidAmounts} from '@dallal/rules/bidding';
import {toDecimal, toMinor} from '@dallal/rules/money';

const SUSPICIOUS_MULTIPLE = 3;

const offersOn = ({price, leaderId, quickBids, currency}) => {
  const minor = toMinor(price, currency);
  return quickBidAmounts({
    startPrice: minor,
    highBid: leaderId ? minor : null,
    steps: quickBids.map(step => toMinor(step, currency)),
    currency,
  }).map(({amount}) => toDecimal(amount, currency));
};

const positionOf = (lot, user) => {
  if (user.bid) {
    return user.bid.phase === 'doubted' ? 'doubted' : 'sending';
  }
  if (!lot.leaderId) {
    return 'unopened';
  }
  if (lot.leaderId === user.id) {
    return 'winning';
  }
  const maximumBeaten =
    user.maximum &&
    toMinor(user.maximum, lot.currency) < toMinor(lot.minimum, lot.currency);
  return user.hasBid || maximumBeaten ? 'outbid' : 'watching';
};

/**
 * All that the bid controls show for an open lot. `offers` holds what each
 * quick button bids, in the order of the show's quick bids.
 */
export const bidControls = ({lot, user, connected}) => {
  const position = positionOf(lot, user);
  const canType = connected && !user.muted && !user.bid;
  const resting = position === 'winning' && lot.reserve !== 'unmet';
  return {
    position,
    offers: offersOn(lot),
    canType,
    canTap: canType && !resting,
  };
};

export const budgetLeft = ({budget, spent, currency}) =>
  toDecimal(
    Math.max(0, toMinor(budget, currency) - toMinor(spent, currency)),
    currency,
  );

/** The reasons to ask before sending a bid. One below the minimum needs none: it will be refused. */
export const reasonsToAsk = ({amount, typed, lot, userId, show}) => {
  const minor = decimal => toMinor(decimal, show.currency);
  if (typed && minor(amount) < minor(lot.minimum)) {
    return [];
  }
  return [
    typed && lot.leaderId === userId && 'ownRaise',
    typed &&
      minor(amount) >= minor(lot.minimum) * SUSPICIOUS_MULTIPLE &&
      'farAbove',
    show.budget && minor(amount) > minor(budgetLeft(show)) && 'pastBudget',
  ].filter(Boolean);
};
