import {quickBidAmounts} from '@dallal/rules/bidding';
import {toDecimal, toMinor} from '@dallal/rules/money';
import {passesBudget} from '../../utils/budget';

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

const positionOf = (lot, user, connected) => {
  if (user.bid) {
    return user.bid.phase === 'doubted' ? 'doubted' : 'sending';
  }
  // The lead may have changed hands unheard.
  if (!connected) {
    return 'stale';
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
  const position = positionOf(lot, user, connected);
  const canType = connected && !user.muted && !user.bid;
  const resting = position === 'winning' && lot.reserve !== 'unmet';
  return {
    position,
    opening: !lot.leaderId,
    offers: offersOn(lot),
    canType,
    canTap: canType && !resting,
  };
};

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
    passesBudget(amount, show) && 'pastBudget',
  ].filter(Boolean);
};
