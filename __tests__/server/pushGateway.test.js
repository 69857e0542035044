import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {liveShow} from '../../dev/shows.js';
import {until} from '../../dev/waiting.js';
import {createSocketPush} from '../../server/alerts/socketPush.js';
import {startPeer} from '../support/auction.js';
import {
  HOUR,
  MINUTE,
  people,
  playedShow,
  registerDevice,
  schedule,
  scheduledShow,
} from '../support/sales.js';
import {startServer} from '../support/server.js';

let gateway;
const server = await startServer({
  createPushGateway: core => (gateway = createSocketPush(core)),
});
after(() => server.stop());

const win = async buyer => {
  const show = await playedShow(server, await server.person('Salem'), [
    {bids: [[buyer, 100]]},
  ]);
  await server.jobsDone();
  return show;
};
const batchesOf = send => send.mock.calls.map(call => call.arguments[0]);
const tokensOf = send =>
  batchesOf(send)
    .flat()
    .map(({token}) => token);

test('a token moves with a sign-in, and is dropped at sign-out', async t => {
  const send = t.mock.method(gateway, 'send');
  const [seller, before, now] = await people(server, 'Salem', 'Amal', 'Badr');
  await registerDevice(before, 'shared phone');
  await registerDevice(now, 'shared phone');
  await win(before);
  assert.deepEqual(tokensOf(send), []);
  await win(now);
  await now.put(`/sellers/${seller.id}/follow`);
  await now.post('/auth/sign-out');
  await liveShow(seller);
  await server.jobsDone();
  assert.deepEqual(tokensOf(send), ['shared phone']);
});

test('a message that failed is sent again under its id, and a token reported dead is dropped', async t => {
  const answers = ['failed', 'dead'];
  const send = t.mock.method(gateway, 'send', async () => [
    {status: answers.shift()},
  ]);
  const buyer = await registerDevice(await server.person('Amal'));
  await win(buyer);
  await server.advance(MINUTE);
  await win(buyer);
  const [first, ...later] = batchesOf(send);
  assert.deepEqual(later, [first]);
});

test('an alert reaches its phone on whichever process it is connected to', async t => {
  const peer = await startPeer(server);
  t.after(() => peer.stop());
  const buyer = await registerDevice(await server.person('Amal'));
  const phones = [await server.connect(buyer), await peer.connect(buyer)];
  await win(buyer);
  for (const phone of phones) {
    assert.deepEqual(Object.keys(await phone.hear('alert')), [
      'id',
      'kind',
      'title',
      'body',
      'link',
      'collapseKey',
      'expiresAt',
    ]);
  }
});

test('a phone that was away gets what has not expired, until it acknowledges it', async t => {
  const send = t.mock.method(gateway, 'send');
  const [seller, buyer] = await people(server, 'Salem', 'Amal');
  await registerDevice(buyer);
  await buyer.put(`/sellers/${seller.id}/follow`);
  await liveShow(seller);
  await win(buyer);
  await server.advance(HOUR);

  const heard = [];
  const socket = buyer.socket().on('alert', ({kind}, acknowledge) => {
    heard.push(kind);
    acknowledge();
  });
  t.after(() => socket.close());
  socket.connect();
  await until(() =>
    server.db.row('SELECT true FROM held_alerts WHERE received'),
  );
  assert.deepEqual(heard, ['won']);
  socket.close();

  await gateway.send(batchesOf(send).at(-1));
  const {itemId} = await win(buyer);
  const phone = await buyer.connect();
  await phone.hear('alert');
  assert.equal(phone.all('alert')[0].collapseKey, `sale:${itemId}`);
});

test('a phone that was away is told nothing that has since become false', async () => {
  const [seller, buyer] = await people(server, 'Salem', 'Amal');
  await registerDevice(buyer);
  const remindedShow = async () => {
    const show = await scheduledShow(server, seller);
    await buyer.put(`/shows/${show.id}/reminder`);
    return show;
  };
  const [kept, moved, cancelled, ended] = await Promise.all(
    Array.from({length: 4}, remindedShow),
  );
  await buyer.put(`/items/${ended.items[0].id}/call`);
  await server.advance(46 * MINUTE);

  await schedule(server, seller, moved, 3 * HOUR);
  await seller.post(`/shows/${ended.id}/start`);
  await server.jobsDone();
  await (await seller.connect()).ask('show:end', {showId: ended.id});
  await seller.delete(`/shows/${cancelled.id}`);
  await server.jobsDone();

  const phone = await buyer.connect();
  await until(() => phone.all('alert').some(({kind}) => kind === 'cancelled'));
  assert.deepEqual(
    phone.all('alert').map(({collapseKey}) => collapseKey),
    [`reminder:${kept.id}`, `show:${cancelled.id}`],
  );
});

test('an alert that a killed process had taken is sent by another', async t => {
  const send = t.mock.method(gateway, 'send');
  const [seller, buyer] = await people(server, 'Salem', 'Amal');
  await registerDevice(buyer, 'patient phone');
  const show = await scheduledShow(server, seller);
  await buyer.put(`/shows/${show.id}/reminder`);
  // What a process leaves behind when it is killed in the middle of the job.
  await server.db.rows(
    `UPDATE graphile_worker._private_jobs
     SET attempts = 1, locked_by = 'killed', locked_at = now() - interval '61 seconds', run_at = now() WHERE key = $1`,
    [`reminder:${show.id}`],
  );
  await server.runJob('reclaim_jobs');
  assert.deepEqual(tokensOf(send), ['patient phone']);
});

test('a go-live to a crowd reaches each follower once, and holds up neither the host nor a "You won"', async t => {
  const [star, seller, buyer] = await people(server, 'Star', 'Salem', 'Amal');
  await registerDevice(buyer, 'winner');
  await server.db.rows(
    `WITH fans AS (INSERT INTO users (display_name) SELECT 'Fan' FROM generate_series(1, 1200) RETURNING id),
       followed AS (INSERT INTO follows (follower_id, seller_id) SELECT id, $1 FROM fans),
       signed_in AS (INSERT INTO sessions (token_hash, user_id) SELECT id, id FROM fans RETURNING id, user_id)
     INSERT INTO device_tokens SELECT id, 'ios', user_id, id FROM signed_in`,
    [star.id],
  );
  const send = t.mock.method(gateway, 'send', async batch => {
    if (batch[0].kind === 'live') {
      await until(() => tokensOf(send).includes('winner'));
    }
    return batch.map(() => ({status: 'sent'}));
  });
  await liveShow(star);
  await until(() => send.mock.callCount());
  await playedShow(server, seller, [{bids: [[buyer, 100]]}]);
  await server.jobsDone();
  assert.deepEqual(
    batchesOf(send).map(batch => batch.length),
    [500, 1, 500, 200],
  );
  assert.equal(new Set(tokensOf(send)).size, 1201);
});
