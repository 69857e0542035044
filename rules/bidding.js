import {largestAmount} from './money.js';

// Amounts are whole numbers of the currency's smallest unit. `steps` are the show's quick
// bids in rising order, and `highBid` is null until someone bids.

const raisedBy = ({startPrice, highBid}, step) =>
  highBid === null ? startPrice : highBid + step;

export const minimumBid = lot => raisedBy(lot, lot.steps[0]);

/** What each quick button bids. One that would pass the largest amount is left out. */
export const quickBidAmounts = lot =>
  lot.steps
    .map(step => ({step, amount: raisedBy(lot, step)}))
    .filter(({amount}) => amount <= largestAmount(lot.currency));

/** All that a buyer may know of the reserve. */
export const reserveState = ({reservePrice, highBid}) => {
  if (reservePrice === null) {
    return 'none';
  }
  return highBid !== null && highBid >= reservePrice ? 'met' : 'unmet';
};
