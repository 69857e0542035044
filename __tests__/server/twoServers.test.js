import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {LIMITS} from '@dallal/rules/limits';
import {audit} from '../../dev/audit.js';
import {until} from '../../dev/waiting.js';
import {
  enter,
  OK,
  readMetric,
  stageShow,
  startPeer,
  untilQueued,
  whileLocked,
} from '../support/auction.js';
import {startServer} from '../support/server.js';

const server = await startServer();
const peer = await startPeer(server);
after(async () => {
  await peer.stop();
  await server.stop();
});

const showRow = showId =>
  server.db.row('SELECT * FROM shows WHERE id = $1', [showId]);

test('bids on two servers make one order and one result, and both free the lot', async () => {
  const {host, amal, badr, showId, itemId, stored} = await stageShow(server, {
    peer,
    timerSec: null,
  });
  const bids = await Promise.all(
    Array.from({length: 36}, async (_, n) => {
      const [bidId, amount] = [randomUUID(), 100 + 4 * n];
      return {
        bidId,
        amount,
        answer: await [amal, badr][n % 2].bid(amount, {bidId}),
      };
    }),
  );
  await audit(server.db, {showId, bids, clients: [host, amal, badr]});
  const {bidCount} = await stored();
  await until(() => host.all('bid:new').flat().length === bidCount);
  await host.does('lot:close', {itemId});
  await audit(server.db, {showId, bids, clients: [host, amal, badr]});
  await until(
    async () => (await readMetric(peer, 'dallal_auctions_in_memory')) === 0,
  );
});

test('an id sent to both servers at once is one bid', async () => {
  const {amal, show, stored} = await stageShow(server, {peer, timerSec: null});
  const elsewhere = await enter(peer, amal, show);
  const bidId = randomUUID();
  assert.deepEqual(
    await Promise.all([amal, elsewhere].map(phone => phone.bid(100, {bidId}))),
    [OK, OK],
  );
  assert.equal((await stored()).bidCount, 1);
});

test('a maximum, a void, a mute and a block made on one server hold on the other at once', async () => {
  const {host, amal, badr, showId, itemId, assertLead} = await stageShow(
    server,
    {peer, timerSec: null},
  );
  await badr.bid(100);
  await amal.setMaximum(500);
  await badr.bid(200);
  await assertLead(amal, '205.000');
  await host.does('bid:void', {itemId, userId: amal.id});
  assert.deepEqual(await badr.bid(205), OK);
  await host.does('user:mute', {showId, userId: badr.id});
  assert.equal((await badr.bid(300)).code, 'muted');
  assert.equal((await badr.say('Why?')).code, 'muted');
  await badr.hear('user:muted');
  await host.does('user:unmute', {showId, userId: badr.id});
  assert.deepEqual(await badr.bid(300), OK);
  await host.put(`/users/${badr.id}/block`);
  assert.equal((await badr.bid(400)).code, 'blocked');
});

for (const [closer, close] of Object.entries({
  timer: () => server.clock.advance(2000),
  host: ({host, itemId}) => host.does('lot:close', {itemId}),
})) {
  test(`a bid that reached one server in time does not lose to the ${closer} on the other`, async () => {
    const scene = await stageShow(server, {peer, timerSec: null});
    const {amal, badr, itemId} = scene;
    const bidId = randomUUID();
    const waiting = [];
    await badr.bid(1);
    // A refusal waits on this uncommitted id, and holds up its own server's queue without a lock on the lot.
    const takeId =
      'INSERT INTO bids (id, item_id, bidder_id, amount, accepted, refusal) VALUES ($1, $2, $3, 1, false, $4)';
    await whileLocked(
      server,
      takeId,
      [bidId, itemId, badr.id, 'bid_expired'],
      async () => {
        waiting.push(badr.bid(1, {bidId}));
        await untilQueued(peer, 1);
        waiting.push(badr.bid(100));
        await untilQueued(peer, 2);
        if (closer === 'timer') {
          await server.db.rows(
            'UPDATE items SET closes_at = $2 WHERE id = $1',
            [itemId, new Date(server.clock.now() + 1000)],
          );
        }
        waiting.push(close(scene));
        await untilQueued(server, 1);
      },
    );
    assert.deepEqual((await Promise.all(waiting))[1], OK);
    server.clock.advance(10_000);
    assert.equal((await amal.hear('lot:result')).winnerId, badr.id);
  });
}

test('a close waits for a process that has fallen silent, until it has been so for 15 seconds', async () => {
  const {host, itemId, stored} = await stageShow(server, {
    peer,
    timerSec: null,
  });
  const frozen = randomUUID();
  const lastCalls = [];
  peer.peers.on('auction:last-call', () => lastCalls.push(true));
  await server.db.transaction(async tx => {
    const {pid} = await tx.row('SELECT pg_backend_pid() AS pid');
    await server.db.rows(
      `INSERT INTO auctioneers (id, backend, seen_at, answered_until, waiting_since)
       VALUES ($1, $2, now() - interval '4 seconds', 'epoch', '{}')`,
      [frozen, pid],
    );
    const closing = host.does('lot:close', {itemId});
    await until(() => lastCalls.length >= 5);
    assert.equal((await stored()).status, 'open');
    await server.db.rows(
      "UPDATE auctioneers SET seen_at = now() - interval '16 seconds' WHERE id = $1",
      [frozen],
    );
    await closing;
  });
});

test('what a user spends of a rate on one server is gone on the other too', async () => {
  const {amal} = await stageShow(server, {peer});
  const {burst} = LIMITS.chatRate;
  const rounds = [];
  peer.peers.on('rate:spent', news => rounds.push(news));
  await amal.say('Hello');
  const {since} = await until(() =>
    rounds.find(
      ({event, spending}) =>
        event === 'chat:send' && new Map(spending).has(amal.id),
    ),
  );
  const allows = peer.sockets.rateOf('chat:send');
  assert.deepEqual(
    Array.from({length: burst}, () => allows(amal.id, since)),
    [...Array(burst - 1).fill(true), false],
  );
});

test('chat, its removal and blocks cross between servers', async () => {
  const {host, amal, badr} = await stageShow(server, {peer});
  await amal.say('Hello');
  const [{id: messageId}] = await badr.hear('chat:message');
  await badr.put(`/users/${amal.id}/block`);
  await host.does('chat:remove', {messageId});
  await badr.hear('chat:removed');
  await amal.say('Hello again');
  await host.say('Welcome');
  await until(() => badr.chat().at(-1).text === 'Welcome');
  assert.equal(badr.chat().length, 2);
});

test('a room catches up by itself when no word of a change reaches it', async context => {
  const {host, amal, badr, showId, itemId} = await stageShow(server, {peer});
  context.mock.method(server.peers, 'tell', () => {});
  await host.does('lot:open', {itemId});
  await amal.bid(100);
  await amal.say('Mine');
  await host.does('show:end', {showId});
  assert.equal((await badr.hear('lot:result')).winnerId, amal.id);
  assert.equal((await badr.hear('show:status')).status, 'ended');
  assert.equal((await badr.hear('chat:message'))[0].text, 'Mine');
});

test('a user on both servers is one viewer, and the host is present on either', async () => {
  const {host, amal, badr, show, showId} = await stageShow(server, {peer});
  const [secondPhone] = await Promise.all(
    [host, amal].map(user => enter(peer, user, show)),
  );
  await until(async () => (await showRow(showId)).viewerCount === 2);
  await host.does('show:leave', {showId});
  await badr.does('show:leave', {showId});
  await until(async () => (await showRow(showId)).viewerCount === 1);
  assert.equal((await showRow(showId)).hostLeftAt, null);
  secondPhone.socket.close();
  await until(() => amal.all('host:presence').at(-1)?.hostLeftAt);
});

test('the viewers and the host of a process that has died are soon counted out', async () => {
  const {host, showId} = await stageShow(server, {peer});
  const deadProcess = randomUUID();
  await server.db.rows(
    "INSERT INTO presence VALUES ($1, $2, $3, now() + interval '1 hour')",
    [showId, deadProcess, [host.id, randomUUID()]],
  );
  await host.does('show:leave', {showId});
  await until(async () => (await showRow(showId)).viewerCount === 3);
  assert.equal((await showRow(showId)).hostLeftAt, null);

  await server.db.rows(
    "UPDATE presence SET seen_at = now() - interval '11 seconds' WHERE process_id = $1",
    [deadProcess],
  );
  await until(async () => {
    const {viewerCount, hostLeftAt} = await showRow(showId);
    return viewerCount === 2 && hostLeftAt;
  });
});

test('a planned stop answers the bids it has taken and refuses the rest, and their ids outlive it', async () => {
  let stopServing;
  const leaving = await startPeer(server, {
    // Stopped apart from its clients, which must stay connected.
    beforeStart(built) {
      stopServing = built.stop;
      built.stop = () => {};
    },
  });
  const {badr, show, showId, assertLead} = await stageShow(server, {
    peer: leaving,
    timerSec: null,
  });
  const bidId = randomUUID();
  let taken;
  let stopped;
  await whileLocked(
    server,
    'SELECT FROM auctions WHERE show_id = $1 FOR UPDATE',
    [showId],
    async () => {
      taken = badr.bid(100, {bidId});
      await untilQueued(leaving, 1);
      stopped = stopServing().then(leaving.stop);
      await until(
        async () =>
          (await badr.bid(200, {itemId: randomUUID()})).code === 'busy',
      );
    },
  );
  assert.deepEqual(await taken, OK);
  await stopped;

  assert.deepEqual(await (await enter(peer, badr, show)).bid(100, {bidId}), OK);
  await assertLead(badr, '100.000');
});

test('a server that lost its link to the others reads blocks again', async () => {
  const {host, amal, badr} = await stageShow(server, {peer});
  await server.db.rows('INSERT INTO blocks VALUES ($1, $2)', [
    badr.id,
    amal.id,
  ]);
  const listening = [server, peer].map(({peers}) => new Promise(peers.onGap));
  await server.db.rows(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND query LIKE 'LISTEN "socket.io%'`,
  );
  await Promise.all(listening);
  await amal.say('Hello');
  await host.say('Welcome');
  await until(() => badr.chat().at(-1)?.text === 'Welcome');
  assert.equal(badr.chat().length, 1);
});
