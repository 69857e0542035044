import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {until} from '../../dev/waiting.js';
import {createOutbox} from '../../server/room/outbox.js';
import {startServer} from '../support/server.js';

const server = await startServer();
after(server.stop);

/** An outbox over real sockets. Corking one's connection stalls it as a full network buffer would. */
const outboxFor = async (context, count) => {
  const users = await Promise.all(
    Array.from({length: Math.ceil(count / 20)}, () => server.person('Viewer')),
  );
  const clients = await Promise.all(
    Array.from({length: count}, (_, n) => users[n % users.length].connect()),
  );
  const sockets = clients.map(client =>
    server.sockets.io.sockets.sockets.get(client.socket.id),
  );
  const members = new Map(
    sockets.map(socket => [socket.id, {socket, seatedAfter: 0}]),
  );
  const outbox = createOutbox(server, members);
  context.after(outbox.stop);
  return {
    outbox,
    clients,
    sockets,
    members: [...members.values()],
    link: sockets[0].request.socket,
  };
};

const payloadsOf = client => client.heard.map(event => event.payload);

test('a large room is sent to in slices, and each phone still hears events in order', async context => {
  const {outbox, clients, sockets} = await outboxFor(context, 40);
  // With no time passing between turns, a turn has room for one slice.
  context.mock.method(performance, 'now', () => 0);
  let sent = 0;
  sockets.forEach(socket => socket.onAnyOutgoing(() => (sent += 1)));
  const sentInFirstTurn = new Promise(resolve =>
    sockets[0].onAnyOutgoing(() => setImmediate(() => resolve(sent))),
  );

  [1, 2, 3].forEach(n => outbox.send('lot:result', () => n));
  assert.equal(await sentInFirstTurn, 25);
  await until(() => clients.every(client => client.heard.length === 3));
  clients.forEach(client => assert.deepEqual(payloadsOf(client), [1, 2, 3]));
});

test('a slow phone gets every result and the newest state, and no backlog of states', async context => {
  const {
    outbox,
    clients: [slow, quick],
    link,
  } = await outboxFor(context, 2);
  link.cork();
  await outbox.send('lot:details', () => 'first');
  await outbox.offer('lot:state', () => 'stale');
  await outbox.send('lot:state', () => 'sold');
  await outbox.send('lot:result', () => 'result');
  for (const price of [100, 105, 110]) {
    await outbox.offer('lot:state', () => price);
  }
  await quick.hear('lot:state', price => price === 110);
  link.uncork();
  await slow.hear('lot:state', price => price === 110);
  assert.deepEqual(payloadsOf(slow), ['first', 'sold', 'result', 110]);
});

test('a viewer who stops reading is dropped once too much waits for them', async context => {
  const {outbox, clients, sockets, link} = await outboxFor(context, 2);
  link.cork();
  for (let n = 1; n <= 30; n += 1) {
    await outbox.send('chat:message', () => 'x'.repeat(10_000));
    await until(() => clients[1].heard.length === n);
  }
  assert.deepEqual(
    sockets.map(socket => socket.connected),
    [false, true],
  );
  link.destroy();
});

test('a newcomer gets nothing that was posted before their snapshot', async context => {
  const {
    outbox,
    clients: [client],
    members,
  } = await outboxFor(context, 1);
  outbox.send('chat:message', () => 'before');
  outbox.seat(members[0]);
  outbox.send('chat:message', () => 'after');
  await client.hear('chat:message');
  assert.deepEqual(payloadsOf(client), ['after']);
});
