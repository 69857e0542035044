/** A lot as `rules/` takes it: start 100, steps of 5, 10 and 50, no bids, closed by hand. */
export const lotWith = changes => ({
  id: 'lot',
  currency: 'KWD',
  startPrice: 100,
  reservePrice: null,
  steps: [5, 10, 50],
  highBid: null,
  leader: null,
  bidCount: 0,
  closesAt: null,
  maximums: [],
  ...changes,
});
