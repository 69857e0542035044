import assert from 'node:assert/strict';
import {test} from 'node:test';
import {minimumBid, quickBidAmounts} from '@dallal/rules/bidding';
import {acceptBid, bidRefusal, resultOf, voidBidder} from '@dallal/rules/lot';
import {largestAmount} from '@dallal/rules/money';
import fc from 'fast-check';
import {lotWith} from '../support/lots.js';
import {holds} from '../support/property.js';

const amount = fc.integer({min: 1, max: 1_000_000});
const steps = fc
  .uniqueArray(amount, {minLength: 1, maxLength: 4})
  .map(list => list.sort((a, b) => a - b));
const anyLot = fc
  .record({startPrice: amount, highBid: fc.option(amount), steps})
  .map(lotWith);
const show = {
  sellerId: 'seller',
  mutedIds: new Set(['muted']),
  blockedIds: new Set(['blocked']),
};
const bidOf = (id, changes) => ({
  itemId: 'lot',
  bidder: {id},
  amount: 100,
  arrivedAt: 0,
  expiresAt: Infinity,
  ...changes,
});

test('the minimum is the start price, then the high bid plus the smallest step', () => {
  assert.equal(minimumBid(lotWith()), 100);
  assert.equal(minimumBid(lotWith({highBid: 100})), 105);
});

test('a quick bid is the high bid plus its step, or the start price before any bid', () => {
  const amountsOn = lot => quickBidAmounts(lot).map(quick => quick.amount);
  assert.deepEqual(amountsOn(lotWith()), [100, 100, 100]);
  assert.deepEqual(amountsOn(lotWith({highBid: 100})), [105, 110, 150]);
});

test('no quick bid passes the largest amount', () => {
  const offered = quickBidAmounts(
    lotWith({highBid: largestAmount('KWD') - 10}),
  );
  assert.deepEqual(
    offered.map(quick => quick.step),
    [5, 10],
  );
});

test('every quick bid is accepted, and nothing under the minimum is', () => {
  holds(anyLot, lot => {
    const refusalOf = bidAmount =>
      bidRefusal(show, lot, bidOf('buyer', {amount: bidAmount}));
    quickBidAmounts(lot).forEach(quick =>
      assert.equal(refusalOf(quick.amount), undefined),
    );
    assert.equal(refusalOf(minimumBid(lot) - 1), 'below_minimum');
  });
});

test('a bid needs the open lot, time left, and a bidder who is not the seller, muted or blocked', () => {
  const lot = lotWith({closesAt: 5000});
  for (const [bid, expected] of [
    [bidOf('buyer', {arrivedAt: 4999, expiresAt: 4999}), undefined],
    [bidOf('buyer', {arrivedAt: 5000}), 'bidding_closed'],
    [bidOf('buyer', {itemId: 'another'}), 'bidding_closed'],
    [bidOf('buyer', {arrivedAt: 2, expiresAt: 1}), 'bid_expired'],
    [bidOf('seller'), 'own_show'],
    [bidOf('muted'), 'muted'],
    [bidOf('blocked'), 'blocked'],
  ]) {
    assert.equal(bidRefusal(show, lot, bid), expected);
  }
  assert.equal(bidRefusal(show, null, bidOf('buyer')), 'bidding_closed');
});

test('a bid in the last ten seconds leaves exactly ten, and no other bid moves the deadline', () => {
  holds(fc.integer({min: 1, max: 20_000}), left => {
    const {closesAt} = acceptBid(
      lotWith({closesAt: 7000 + left}),
      bidOf('buyer'),
      7000,
    );
    assert.equal(closesAt - 7000, left < 10_000 ? 10_000 : left);
  });
  assert.equal(acceptBid(lotWith(), bidOf('buyer'), 7000).closesAt, null);
});

test('a lot sells at its high bid if that meets the reserve, or if there is none', () => {
  const closing = (highBid, reservePrice) =>
    resultOf(lotWith({highBid, reservePrice, leader: {id: 'buyer'}}));
  const sold = {status: 'sold', winnerId: 'buyer', finalPrice: 500};
  const unsold = {status: 'unsold', winnerId: null, finalPrice: null};
  assert.deepEqual(closing(500, null), sold);
  assert.deepEqual(closing(500, 500), sold);
  assert.deepEqual(closing(499, 500), unsold);
  assert.deepEqual(closing(null, null), unsold);
});

test('voiding gives the lead to the highest bid of anyone else, with ten seconds left', () => {
  holds(fc.array(fc.constantFrom('a', 'b', 'c')), ids => {
    const standing = ids.map((id, n) => bidOf(id, {amount: 100 + 5 * n}));
    const {lot, voided} = voidBidder(lotWith({closesAt: 1}), standing, 'a', 0);
    const best = standing.findLast(bid => bid.bidder.id !== 'a');
    assert.deepEqual(
      [lot.leader, lot.highBid],
      best ? [best.bidder, best.amount] : [null, null],
    );
    assert.equal(lot.bidCount + voided.length, ids.length);
    assert.equal(lot.closesAt, 10_000);
  });
});
