import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {audit} from '../../dev/audit.js';
import {draftShow} from '../../dev/shows.js';
import {until} from '../../dev/waiting.js';
import {OK, readMetric, stageShow} from '../support/auction.js';
import {startServer} from '../support/server.js';

const server = await startServer();
after(server.stop);

test('memory is freed when a lot closes and its room empties', async () => {
  const {host, amal, badr, itemId} = await stageShow(server, {timerSec: null});
  assert.equal(await readMetric(server, 'dallal_auctions_in_memory'), 1);
  assert.equal(await readMetric(server, 'dallal_rooms'), 1);
  await host.does('lot:close', {itemId});
  assert.equal(await readMetric(server, 'dallal_auctions_in_memory'), 0);
  [host, amal, badr].forEach(({socket}) => socket.close());
  await until(async () => (await readMetric(server, 'dallal_rooms')) === 0);
});

test('a bid that meets the reserve wins when the host closes', async () => {
  const {host, amal, badr, showId, itemId} = await stageShow(server, {
    timerSec: null,
    items: [{reservePrice: 500}],
  });
  await amal.bid(500);
  await host.does('lot:close', {itemId});
  const {version, ...result} = await badr.hear('lot:result');
  assert.deepEqual(result, {
    showId,
    itemId,
    title: 'Watch 1',
    status: 'sold',
    winnerId: amal.id,
    winnerName: 'Amal',
    winnerDeleted: false,
    finalPrice: '500.000',
    reserve: 'met',
  });
  assert.equal(badr.all('lot:state').at(-1).status, 'sold');
  assert.equal((await host.ask('lot:close', {itemId})).code, 'lot_not_open');
});

test('a lot under its reserve goes unsold at its deadline, with the host gone, and no buyer learns the reserve', async () => {
  const {host, amal} = await stageShow(server, {
    timerSec: 60,
    items: [{reservePrice: '517.123'}],
  });
  await amal.bid(300);
  host.socket.close();
  server.clock.advance(65_000);
  const {status, winnerId, reserve} = await amal.hear('lot:result');
  assert.deepEqual([status, winnerId, reserve], ['unsold', null, 'unmet']);
  assert.doesNotMatch(JSON.stringify(amal.heard), /517\.123|:517123/);
  await until(
    async () => (await readMetric(server, 'dallal_late_closes_total')) === 1,
  );
});

test("a lot opened with no timer named takes its item's own", async () => {
  const {host, amal, itemId} = await stageShow(server, {
    items: [{timerSec: 120}],
  });
  assert.deepEqual(
    (await host.ask('lot:open', {itemId, timerSec: 10})).fields,
    {timerSec: 'timer_range'},
  );
  const askedAt = server.clock.now();
  await host.does('lot:open', {itemId});
  const openedAt =
    Date.parse((await amal.hear('lot:state')).closesAt) - 120_000;
  assert.ok(openedAt >= askedAt && openedAt <= server.clock.now());
});

test('one lot is open at a time, each runs once, and only in a live show', async () => {
  const {host, show, itemId} = await stageShow(server, {
    timerSec: null,
    items: [{}, {}],
  });
  const next = {itemId: show.items[1].id, timerSec: null};
  assert.equal((await host.ask('lot:open', next)).code, 'lot_already_open');
  assert.deepEqual(
    await Promise.all([
      host.ask('lot:close', {itemId}),
      host.ask('lot:open', next),
    ]),
    [OK, OK],
  );
  await host.does('lot:close', next);
  assert.equal((await host.ask('lot:open', next)).code, 'lot_not_pending');

  const draft = await draftShow(host);
  assert.equal(
    (await host.ask('lot:open', {itemId: draft.items[0].id})).code,
    'show_not_live',
  );
});

test('only the host runs the show', async () => {
  const {amal, badr, showId, itemId, stored} = await stageShow(server, {
    timerSec: null,
  });
  await badr.bid(100);
  const before = await stored();
  for (const name of [
    'lot:open',
    'lot:close',
    'lot:skip',
    'bid:void',
    'user:mute',
    'user:unmute',
    'show:end',
  ]) {
    assert.equal(
      (await amal.ask(name, {showId, itemId, userId: badr.id})).code,
      'forbidden',
      name,
    );
  }
  assert.deepEqual(await stored(), before);
});

test('skip is for a lot without bids, pending or open', async () => {
  const {host, amal, show, itemId} = await stageShow(server, {
    timerSec: null,
    items: [{}, {}, {}],
  });
  const [, second, third] = show.items.map(item => ({itemId: item.id}));
  await host.does('lot:skip', {itemId});
  await host.does('lot:open', second);
  await host.does('lot:skip', third);
  await amal.hear('lot:result', result => result.itemId === third.itemId);
  assert.deepEqual(await amal.bid(100, second), OK);
  assert.equal((await host.ask('lot:skip', second)).code, 'lot_has_bids');
  assert.deepEqual(
    amal.all('lot:result').map(result => result.status),
    ['skipped', 'skipped'],
  );
  assert.equal(
    (await amal.hear('lot:state', state => state.bidCount === 1)).itemId,
    second.itemId,
  );
});

test('ending a show resolves its open lot by the close rule and skips the rest', async () => {
  const {host, amal, show, showId, stored} = await stageShow(server, {
    timerSec: 180,
    items: [{}, {}],
  });
  await amal.bid(100);
  await host.does('show:end', {showId});
  await host.does('show:end', {showId});
  assert.equal((await amal.hear('show:status')).status, 'ended');
  assert.equal(amal.all('lot:result')[0].winnerId, amal.id);
  assert.equal((await stored(show.items[1].id)).status, 'skipped');
  await audit(server.db, {showId, clients: [amal, host]});
});

test("muting stops a user's later bids and leaves their earlier ones", async () => {
  const {host, amal, badr, showId, assertLead} = await stageShow(server, {
    timerSec: null,
  });
  const target = {showId, userId: amal.id};
  await amal.bid(100);
  await host.does('user:mute', target);
  assert.equal((await amal.bid(200)).code, 'muted');
  await assertLead(amal, '100.000');
  assert.deepEqual(await amal.hear('user:muted'), {...target, muted: true});
  await host.hear('user:muted');
  await host.does('user:unmute', target);
  await amal.hear('user:muted', ({muted}) => !muted);
  assert.deepEqual(await amal.bid(200), OK);
  assert.deepEqual(badr.all('user:muted'), []);
  assert.equal(
    (await host.ask('user:mute', {showId, userId: host.id})).code,
    'cannot_mute_host',
  );
});

test("a seller's block bars bids until it is undone", async () => {
  const {host, amal} = await stageShow(server, {timerSec: null});
  await host.put(`/users/${amal.id}/block`);
  assert.equal((await amal.bid(100)).code, 'blocked');
  await host.delete(`/users/${amal.id}/block`);
  assert.deepEqual(await amal.bid(100), OK);
});

test('voiding lets the lead fall back, leaves ten seconds, is seen by the room and stays on record', async () => {
  const {host, amal, badr, showId, itemId, stored, assertLead} =
    await stageShow(server, {timerSec: 180});
  await amal.bid(100);
  await badr.bid(9000);
  server.clock.advance(
    Date.parse((await stored()).closesAt) - server.clock.now() - 6000,
  );
  const voidedAt = server.clock.now();
  await host.does('bid:void', {itemId, userId: badr.id});

  await assertLead(amal, '100.000');
  assert.ok(Date.parse((await stored()).closesAt) >= voidedAt + 10_000);
  assert.deepEqual(await amal.hear('bid:voided'), {
    showId,
    itemId,
    userId: badr.id,
    displayName: 'Badr',
    accountClosed: false,
    unwoundBidIds: [],
  });
  assert.ok(
    (
      await server.db.row('SELECT voided_at FROM bids WHERE bidder_id = $1', [
        badr.id,
      ])
    ).voidedAt,
  );
  assert.equal(
    (await host.ask('bid:void', {itemId, userId: badr.id})).code,
    'nothing_to_void',
  );
  assert.deepEqual(await badr.bid(105), OK);
  await host.does('lot:close', {itemId});
  await audit(server.db, {showId, clients: [host, amal, badr]});
});

test('deleting an account voids its bids on the open lot', async () => {
  const {amal, badr, assertLead} = await stageShow(server, {timerSec: null});
  await amal.bid(100);
  await badr.bid(200);
  await badr.delete('/me');
  await assertLead(amal, '100.000');
  const {displayName, accountClosed} = await amal.hear('bid:voided');
  assert.deepEqual([displayName, accountClosed], ['Deleted user', true]);
});

test('a suspended user neither bids nor wins, even before the auction is told', async () => {
  const {host, amal, badr, itemId} = await stageShow(server, {timerSec: null});
  await amal.bid(100);
  await badr.bid(200);
  await server.db.rows('UPDATE users SET suspended_at = now() WHERE id = $1', [
    badr.id,
  ]);
  assert.equal((await badr.bid(300)).code, 'account_closed');
  await host.does('lot:close', {itemId});
  assert.equal((await amal.hear('lot:result')).winnerId, amal.id);
});

test('a show ends by the close rule once its host has been gone for 15 minutes', async () => {
  const {host, amal, showId} = await stageShow(server, {timerSec: null});
  await amal.bid(100);
  const presenceIs = gone =>
    until(
      () =>
        Boolean(
          (amal.all('host:presence').at(-1) ?? amal.snapshot).hostLeftAt,
        ) === gone,
    );
  const statusIs = async status =>
    assert.equal((await amal.get(`/shows/${showId}`)).status, status);
  await presenceIs(false);

  await host.does('show:leave', {showId});
  await presenceIs(true);
  server.clock.advance(14 * 60_000);
  await host.does('show:join', {showId});
  await presenceIs(false);
  server.clock.advance(14 * 60_000);
  host.socket.close();
  await presenceIs(true);
  await statusIs('live');

  server.clock.advance(15 * 60_000);
  assert.equal((await amal.hear('lot:result')).winnerId, amal.id);
  await statusIs('ended');
});
