import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {audit} from '../../dev/audit.js';
import {draftShow} from '../../dev/shows.js';
import {enter, OK, stageShow} from '../support/auction.js';
import {startServer} from '../support/server.js';

const server = await startServer();
after(server.stop);

test('a maximum answers a bid by one step, and nobody else learns its amount', async () => {
  const {host, amal, badr, showId, assertLead} = await stageShow(server, {
    timerSec: null,
  });
  assert.deepEqual(await amal.setMaximum('777.321'), OK);
  await assertLead(amal, '100.000');
  assert.deepEqual(await badr.bid(150), OK);
  await assertLead(amal, '155.000');

  await host.hear('bid:new', bids => bids.at(-1).amount === '155.000');
  assert.deepEqual(
    host
      .all('bid:new')
      .flat()
      .map(bid => bid.automatic),
    [true, false, true],
  );
  await audit(server.db, {showId, clients: [host, badr]});
  assert.doesNotMatch(
    JSON.stringify([host.heard, badr.heard]),
    /777\.321|:777321/,
  );
});

test('a bid within a step of the leading maximum is answered "Below minimum"', async () => {
  const {amal, badr, assertLead} = await stageShow(server, {timerSec: null});
  await amal.setMaximum(200);
  assert.deepEqual(await badr.bid(198), {
    error: 'Below minimum',
    code: 'below_minimum',
    min: '205.000',
  });
  await assertLead(amal, '200.000');
});

test('maximums left days before bid as the lot opens, and a repeat keeps its place among equals', async () => {
  const [seller, ...buyers] = await Promise.all(
    ['Salem', 'Amal', 'Badr'].map(name => server.person(name)),
  );
  const show = await draftShow(seller);
  const itemId = show.items[0].id;
  const early = await buyers[0].connect();
  assert.equal(
    (await early.ask('bid:max', {itemId, amount: 200})).code,
    'not_found',
  );
  assert.equal(
    (await early.ask('budget:set', {showId: show.id, amount: 200})).code,
    'not_found',
  );

  await seller.post(`/shows/${show.id}/schedule`, {
    scheduledAt: new Date(server.clock.now() + 72 * 3_600_000),
  });
  const [host, amal, badr] = await Promise.all(
    [seller, ...buyers].map(user => enter(server, user, show)),
  );
  assert.equal((await amal.setMaximum(99)).min, '100.000');
  for (const buyer of [amal, badr, amal]) {
    assert.deepEqual(await buyer.setMaximum(200), OK);
  }
  await seller.post(`/shows/${show.id}/start`);
  await badr.hear('show:status', ({status}) => status === 'live');
  await host.does('lot:open', {itemId, timerSec: null});
  const {leaderId, price} = await badr.hear('lot:state');
  assert.deepEqual([leaderId, price], [amal.id, '200.000']);
});

test('a maximum can be lowered or withdrawn only as far as it is not yet bid', async () => {
  const {amal, badr, assertLead} = await stageShow(server, {timerSec: null});
  await amal.setMaximum(500);
  await badr.bid(150);
  assert.equal((await amal.setMaximum(154)).min, '155.000');
  assert.equal((await badr.setMaximum(159)).min, '160.000');
  assert.deepEqual(await amal.setMaximum(null), OK);
  await assertLead(amal, '155.000');
  await badr.bid(160);
  await assertLead(badr, '160.000');
});

test('the seller sets no maximum or budget, and a finished lot takes no maximum', async () => {
  const {host, amal, showId, itemId} = await stageShow(server, {
    timerSec: null,
  });
  assert.equal((await host.setMaximum(200)).code, 'own_show');
  assert.equal(
    (await host.ask('budget:set', {showId, amount: 200})).code,
    'own_show',
  );
  await host.does('lot:close', {itemId});
  assert.equal((await amal.setMaximum(200)).code, 'bidding_closed');
});

for (const [name, stop] of Object.entries({
  muting: ({host, amal, showId}) =>
    host.does('user:mute', {showId, userId: amal.id}),
  blocking: ({host, amal}) => host.put(`/users/${amal.id}/block`),
  deletion: ({amal}) => amal.delete('/me'),
})) {
  test(`${name} stops a buyer's maximums, on the open lot and on those to come`, async () => {
    const scene = await stageShow(server, {timerSec: null, items: [{}, {}]});
    const {host, amal, badr, show, itemId, assertLead} = scene;
    const next = {itemId: show.items[1].id};
    await amal.setMaximum(900);
    await amal.setMaximum(900, next);
    await stop(scene);
    await badr.bid(150);
    await assertLead(badr, '150.000');
    await host.does('lot:close', {itemId});
    await host.does('lot:open', next);
    await assertLead(null, null, next.itemId);
  });
}

test("voiding stops a bidder's maximum and takes back the automatic bids that it forced", async () => {
  const {host, amal, badr, showId, itemId, assertLead} = await stageShow(
    server,
    {timerSec: null},
  );
  await amal.setMaximum(200);
  await badr.setMaximum(9000);
  await assertLead(badr, '205.000');
  await host.does('bid:void', {itemId, userId: badr.id});
  await assertLead(amal, '100.000');
  assert.equal((await host.hear('bid:voided')).unwoundBidIds.length, 1);

  await badr.bid(150);
  await assertLead(amal, '155.000');
  await audit(server.db, {showId, clients: [amal]});
});

test('voiding a rival does not cost a buyer the lead, though they have withdrawn their maximum', async () => {
  const {host, amal, badr, showId, itemId, assertLead} = await stageShow(
    server,
    {timerSec: null, items: [{reservePrice: 170}]},
  );
  await badr.bid(180);
  await amal.setMaximum(200);
  await amal.setMaximum(null);
  await assertLead(amal, '185.000');
  await host.does('bid:void', {itemId, userId: badr.id});
  await assertLead(amal, '170.000');
  await audit(server.db, {showId, clients: [amal]});
});

test('a maximum or a budget that is delivered late does not undo a newer one', async () => {
  const {amal, badr, showId, assertLead} = await stageShow(server, {
    timerSec: null,
  });
  const expiresAt = new Date(server.clock.now() - 1).toISOString();
  await amal.setMaximum(200);
  const answers = [
    await amal.setMaximum(900, {expiresAt}),
    await amal.ask('budget:set', {showId, amount: 120, expiresAt}),
  ];
  assert.deepEqual(
    answers.map(({code}) => code),
    ['bid_expired', 'bid_expired'],
  );
  await badr.setMaximum(300);
  await assertLead(badr, '205.000');
});

const winFirstLotAt150 = async () => {
  const scene = await stageShow(server, {
    timerSec: null,
    items: [{reservePrice: 150}, {}],
  });
  const {host, amal, show, showId, itemId} = scene;
  const next = {itemId: show.items[1].id};
  await amal.does('budget:set', {showId, amount: 280});
  await amal.setMaximum(200);
  await amal.setMaximum(200, next);
  await host.does('lot:close', {itemId});
  await host.does('lot:open', next);
  return {...scene, next};
};

test('the server never bids past what is left of a budget, though its owner may', async () => {
  const {amal, badr, showId, next, assertLead} = await winFirstLotAt150();
  await badr.setMaximum(190, next);
  await assertLead(badr, '135.000', next.itemId);
  await audit(server.db, {showId});
  assert.deepEqual(await amal.bid(400, next), OK);
});

test('a maximum bids again when its budget is lifted', async () => {
  const {amal, badr, showId, next, assertLead} = await winFirstLotAt150();
  await badr.bid(150, next);
  assert.equal(
    (await amal.ask('budget:set', {showId, amount: -1})).code,
    'invalid',
  );
  await amal.does('budget:set', {showId, amount: null});
  await assertLead(amal, '155.000', next.itemId);
});

test('a sale that falls through gives its price back to the budget at once', async () => {
  const {host, amal, badr, itemId, next, assertLead} = await winFirstLotAt150();
  await host.post(`/items/${itemId}/fall-through`);
  await badr.bid(150, next);
  await assertLead(amal, '155.000', next.itemId);
});
