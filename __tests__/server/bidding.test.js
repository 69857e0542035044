import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {audit} from '../../dev/audit.js';
import {
  enter,
  OK,
  readMetric,
  stageShow,
  untilQueued,
  whileLocked,
} from '../support/auction.js';
import {startServer} from '../support/server.js';

const server = await startServer();
after(server.stop);

const CLOSED = {error: 'Bidding closed', code: 'bidding_closed'};
const below = min => ({error: 'Below minimum', code: 'below_minimum', min});
const HOLD_AUCTION = 'SELECT FROM auctions WHERE show_id = $1 FOR UPDATE';

test('the first bid must reach the start price, and each later one the high bid plus the smallest step', async () => {
  const {amal, badr, showId, itemId} = await stageShow(server, {
    timerSec: null,
  });
  assert.deepEqual(await amal.bid('99.999'), below('100.000'));
  assert.deepEqual(await amal.ask('bid:place', {itemId, amount: 100}), OK);
  assert.deepEqual(await badr.bid(102), below('105.000'));
  assert.deepEqual(await badr.bid('105.000'), OK);

  const {version, serverTime, ...state} = await amal.hear(
    'lot:state',
    ({bidCount}) => bidCount === 2,
  );
  assert.deepEqual(state, {
    showId,
    itemId,
    status: 'open',
    price: '105.000',
    minimum: '110.000',
    bidCount: 2,
    leaderId: badr.id,
    leaderName: 'Badr',
    reserve: 'none',
    closesAt: null,
  });
  assert.ok((await readMetric(server, 'dallal_bids_total')) >= 4);
});

test('a leader may raise, and the seller may not bid', async () => {
  const {host, amal, assertLead} = await stageShow(server, {timerSec: null});
  await amal.bid(100);
  await amal.bid(150);
  assert.equal((await host.bid(200)).code, 'own_show');
  await assertLead(amal, '150.000');
});

test('a lot that is pending or finished takes no bid', async () => {
  const {host, amal, itemId} = await stageShow(server);
  assert.deepEqual(await amal.bid(100), CLOSED);
  await host.does('lot:open', {itemId, timerSec: null});
  await host.does('lot:close', {itemId});
  assert.deepEqual(await amal.bid(100), CLOSED);
  assert.equal((await amal.bid(100, {itemId: randomUUID()})).code, 'not_found');
});

test('an amount is never rounded, and stops at the largest', async () => {
  const {amal, badr} = await stageShow(server, {timerSec: null});
  for (const [amount, problem] of [
    ['100.0005', 'amount_too_precise'],
    [0, 'amount_not_positive'],
    ['1e3', 'amount_not_a_number'],
    [1_000_000_000, 'amount_too_large'],
  ]) {
    assert.deepEqual((await amal.bid(amount)).fields, {amount: problem});
  }
  assert.deepEqual(await amal.bid(999_999_999), OK);
  assert.deepEqual(await badr.bid(999_999_999), below('1000000004.000'));
});

test('a bid that arrives after its expiry is refused', async () => {
  const {amal, assertLead} = await stageShow(server, {timerSec: null});
  const expiresAt = new Date(server.clock.now() - 1).toISOString();
  assert.equal((await amal.bid(100, {expiresAt})).code, 'bid_expired');
  await assertLead(null, null);
});

test('a repeated id gets its first answer, whatever has happened since', async () => {
  const {host, amal, badr, itemId, stored} = await stageShow(server, {
    timerSec: null,
  });
  const [accepted, refused] = [randomUUID(), randomUUID()];
  await amal.bid(100, {bidId: accepted});
  await badr.bid(101, {bidId: refused});
  await badr.bid(200);
  assert.deepEqual(await amal.bid(900, {bidId: accepted}), OK);
  assert.deepEqual(await badr.bid(101, {bidId: refused}), below('105.000'));
  assert.equal((await badr.bid(900, {bidId: accepted})).code, 'bid_id_taken');
  await host.does('lot:close', {itemId});
  assert.deepEqual(await amal.bid(100, {bidId: accepted.toUpperCase()}), OK);
  assert.equal((await stored()).bidCount, 2);
});

test('an id that comes twice in one batch is one bid', async () => {
  const {amal, badr, showId, stored} = await stageShow(server, {
    timerSec: null,
  });
  const bidId = randomUUID();
  let answers;
  await whileLocked(server, HOLD_AUCTION, [showId], async () => {
    const ahead = badr.bid(100);
    await untilQueued(server, 1);
    answers = Promise.all([
      ahead,
      amal.bid(105, {bidId}),
      amal.bid(105, {bidId}),
    ]);
    await untilQueued(server, 3);
  });
  assert.deepEqual(await answers, [OK, OK, OK]);
  assert.equal((await stored()).bidCount, 2);
});

test('a check finds a bid that was placed, and shuts out one that has not arrived', async () => {
  const {amal, itemId, assertLead} = await stageShow(server, {timerSec: null});
  const [placed, delayed] = [randomUUID(), randomUUID()];
  await amal.bid(100, {bidId: placed});
  await amal.does('bid:check', {itemId, amount: 100, bidId: placed});
  assert.equal(
    (await amal.ask('bid:check', {itemId, amount: 200, bidId: delayed})).code,
    'bid_expired',
  );
  assert.equal((await amal.bid(200, {bidId: delayed})).code, 'bid_expired');
  await assertLead(amal, '100.000');
});

test('a bid in the last ten seconds resets the time left to ten, and an earlier one does not', async () => {
  const {amal, badr, stored} = await stageShow(server, {timerSec: 180});
  const {closesAt} = await stored();
  await amal.bid(100);
  assert.equal((await stored()).closesAt, closesAt);

  server.clock.advance(Date.parse(closesAt) - server.clock.now() - 6000);
  const sentAt = server.clock.now();
  await badr.bid(105);
  const state = await amal.hear('lot:state', ({bidCount}) => bidCount === 2);
  assert.ok(Date.parse(state.closesAt) >= sentAt + 10_000);
  assert.ok(Date.parse(state.closesAt) <= server.clock.now() + 10_000);
  server.clock.advance(10_000);
  assert.equal((await amal.hear('lot:result')).winnerId, badr.id);
});

test('a bid is judged by when it arrived, however long it waits in the queue', async () => {
  const {amal, badr, showId, stored} = await stageShow(server, {timerSec: 60});
  const expiresAt = new Date(server.clock.now() + 30_000).toISOString();
  const answers = [];
  await whileLocked(server, HOLD_AUCTION, [showId], async () => {
    answers.push(amal.bid(100));
    await untilQueued(server, 1);
    answers.push(badr.bid(105, {expiresAt}));
    await untilQueued(server, 2);
    server.clock.advance(90_000);
    await untilQueued(server, 3);
  });
  assert.deepEqual(await Promise.all(answers), [OK, OK]);
  assert.deepEqual(
    await amal.bid(110),
    OK,
    'the others still get their ten seconds',
  );
  server.clock.advance(10_000);
  await amal.hear('lot:result');
  assert.equal((await stored()).finalPrice, '110.000');
});

test('a bid that arrives after the deadline is refused even while the lot is still open', async () => {
  const {amal, showId} = await stageShow(server, {timerSec: 60});
  let answer;
  await whileLocked(server, 'LOCK TABLE items', [], async () => {
    server.clock.advance(60_000);
    answer = await amal.bid(100);
  });
  assert.deepEqual(answer, CLOSED);
  assert.equal((await amal.hear('lot:result')).status, 'unsold');
  await audit(server.db, {showId});
});

test('bids past the burst are refused for their rate', async () => {
  const {amal} = await stageShow(server, {timerSec: null});
  const answers = await Promise.all(
    Array.from({length: 100}, () => amal.bid(1)),
  );
  assert.ok(answers.slice(0, 20).every(({code}) => code === 'below_minimum'));
  assert.ok(answers.some(({code}) => code === 'rate_limited'));
});

test('a storm of bids leaves one true order, which every phone sees rise', async () => {
  const {show, showId, host, itemId} = await stageShow(server, {
    timerSec: null,
  });
  const buyers = await Promise.all(
    Array.from({length: 10}, async (_, n) =>
      enter(server, await server.person(`Buyer ${n}`), show),
    ),
  );
  const bids = await Promise.all(
    Array.from({length: 150}, async (_, n) => {
      const [bidId, amount] = [randomUUID(), 100 + 3 * n];
      return {bidId, amount, answer: await buyers[n % 10].bid(amount, {bidId})};
    }),
  );
  await audit(server.db, {showId, bids, clients: buyers});
  await host.does('lot:close', {itemId});
  await audit(server.db, {showId, bids, clients: [host, ...buyers]});
  for (const buyer of buyers) {
    const versions = buyer.all('lot:state').map(state => state.version);
    assert.deepEqual(
      versions,
      [...new Set(versions)].sort((a, b) => a - b),
    );
  }
});
