import assert from 'node:assert/strict';
import {test} from 'node:test';
import {minimumBid} from '@dallal/rules/bidding';
import {
  ceilingOf,
  changeMaximum,
  playBid,
  settleMaximums,
  standBehind,
} from '@dallal/rules/maximums';
import fc from 'fast-check';
import {lotWith} from '../support/lots.js';
import {holds} from '../support/property.js';

const maximum = (id, ceiling) => ({bidder: {id}, ceiling});
const sets = (id, ceiling) => lot =>
  changeMaximum(lot, maximum(id, ceiling), 0);
const bids = (id, amount) => lot => playBid(lot, {bidder: {id}, amount}, 0);
const nothing = lot => ({lot});

for (const [then, move, leader, price, reservePrice = null] of [
  ['nothing happens', nothing, 'A', 100],
  ['A raises it to 300', sets('A', 300), 'A', 100],
  ['B bids 150', bids('B', 150), 'A', 155],
  ["B's maximum is 180", sets('B', 180), 'A', 185],
  ["B's maximum is 200", sets('B', 200), 'A', 200],
  ['B bids 195', bids('B', 195), 'A', 200],
  ['B bids 198', bids('B', 198), 'A', 200],
  ['B bids 200', bids('B', 200), 'A', 200],
  ['B bids 201', bids('B', 201), 'B', 201],
  ["B's maximum is 203", sets('B', 203), 'B', 203],
  ["B's maximum is 300", sets('B', 300), 'B', 205],
  ['the reserve is 170', nothing, 'A', 170, 170],
  ['the reserve is 201', nothing, 'A', 100, 201],
]) {
  test(`A's maximum is 200 and ${then}: ${leader} leads at ${price}`, () => {
    const {lot} = move(sets('A', 200)(lotWith({reservePrice})).lot);
    assert.deepEqual([lot.leader.id, lot.highBid], [leader, price]);
  });
}

test('a withdrawn maximum keeps what it has bid, and bids no more', () => {
  const {lot} = sets('A', 0)(sets('A', 200)(lotWith()).lot);
  assert.deepEqual([lot.leader.id, lot.highBid], ['A', 100]);
  assert.equal(bids('B', 105)(lot).lot.leader.id, 'B');
});

test('a maximum goes no further than what is left of the budget', () => {
  assert.equal(ceilingOf({amount: 200, budget: null, spent: null}), 200);
  assert.equal(ceilingOf({amount: 200, budget: 900, spent: 100}), 200);
  assert.equal(ceilingOf({amount: 200, budget: 250, spent: 100}), 150);
});

test('a bid taken back by a void is made afresh, no higher than it was, and a larger maximum keeps its place', () => {
  const unwound = [
    {bidder: {id: 'B'}, amount: 120},
    {bidder: {id: 'A'}, amount: 130},
    {bidder: {id: 'A'}, amount: 155},
  ];
  assert.deepEqual(
    standBehind(lotWith({maximums: [maximum('B', 140)]}), unwound).maximums,
    [maximum('A', 155), maximum('B', 140)],
  );
});

test('an automatic bid triggers anti-snipe', () => {
  assert.equal(sets('A', 200)(lotWith({closesAt: 3000})).lot.closesAt, 10_000);
});

test('a thousand maximums far apart are settled in two bids, and only the best is kept', () => {
  const maximums = Array.from({length: 1000}, (_, n) =>
    maximum(n, (n + 1) * 1e8),
  );
  const {lot, automatic} = settleMaximums(lotWith({maximums}), 0);
  assert.deepEqual(
    automatic.map(bid => bid.amount),
    [999e8, 999e8 + 5],
  );
  assert.deepEqual(lot.maximums, [maximums[999]]);
});

const anyLot = fc
  .record({
    steps: fc.tuple(fc.integer({min: 1, max: 12})),
    reservePrice: fc.option(fc.integer({min: 100, max: 180}), {freq: 2}),
  })
  .map(lotWith);

test('the highest maximum leads, the earlier of equals, at one step over the next or at the reserve', () => {
  holds(
    anyLot,
    fc.array(fc.integer({min: 100, max: 160}), {minLength: 1}),
    (empty, ceilings) => {
      const {lot} = settleMaximums(
        {...empty, maximums: ceilings.map((ceiling, n) => maximum(n, ceiling))},
        0,
      );
      const [top, next] = [...ceilings].sort((a, b) => b - a);
      const reserve = empty.reservePrice <= top ? empty.reservePrice : 0;
      assert.equal(lot.leader.id, ceilings.indexOf(top));
      assert.equal(
        lot.highBid,
        Math.min(top, Math.max(100, reserve, next ? next + empty.steps[0] : 0)),
      );
    },
  );
});

test('through any run of bids and maximums, each bid meets the minimum and no maximum is passed or wasted', () => {
  const turn = fc.record({
    id: fc.constantFrom('A', 'B', 'C'),
    isMaximum: fc.boolean(),
    over: fc.nat(40),
  });
  holds(anyLot, fc.array(turn, {maxLength: 25}), (empty, turns) => {
    const ceilings = new Map();
    let lot = empty;
    for (const {id, isMaximum, over} of turns) {
      const amount = minimumBid(lot) + over;
      const move = (isMaximum ? sets : bids)(id, amount)(lot);
      if (isMaximum) {
        ceilings.set(id, amount);
      }
      let {highBid} = lot;
      for (const bid of [
        ...(move.accepted ? [{amount}] : []),
        ...move.automatic,
      ]) {
        assert.ok(bid.amount >= minimumBid({...lot, highBid}));
        highBid = bid.amount;
      }
      lot = move.lot;
      assert.equal(lot.highBid, highBid);
      move.automatic.forEach(bid =>
        assert.ok(bid.amount <= ceilings.get(bid.bidder.id)),
      );
      const leadersBest = Math.max(
        lot.highBid,
        ceilings.get(lot.leader.id) ?? 0,
      );
      for (const [owner, ceiling] of ceilings) {
        assert.ok(
          owner === lot.leader.id ||
            (ceiling <= leadersBest && ceiling < minimumBid(lot)),
        );
      }
    }
  });
});
