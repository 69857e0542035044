import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createClient} from '../../dev/client.js';
import {until} from '../../dev/waiting.js';
import {openCluster} from '../support/cluster.js';
import {outcomeOf} from '../support/headlessPhone.js';
import {stageLot, startStorm} from '../support/storm.js';

const cluster = await openCluster();
after(cluster.close);
const server = await cluster.startProcess();
const {toDatabase} = server;

const health = async () =>
  (await createClient(server.url).request('GET', '/health')).status;

test('the database drops its connections again and again, and bidding goes on', async t => {
  const storm = await startStorm(t, cluster, [server]);
  for (let drops = 0; drops < 2; drops += 1) {
    toDatabase.drop();
    await storm.goesOn();
  }
  await storm.closeAndAudit();
});

test('the database stalls for longer than any query waits: bids are in doubt, and then get their true answers', async t => {
  const storm = await startStorm(t, cluster, [server]);
  const buyer = await storm.enter(server);
  toDatabase.stall();
  server.lastLines.length = 0;
  const bid = await buyer.tap(100_000);
  assert.equal(await health(), 503);
  await until(() => server.lastLines.join().includes('not confirmed'));
  assert.deepEqual([bid.wasDoubted, bid.answer], [true, undefined]);

  toDatabase.mend();
  await storm.closeAndAudit();
  assert.equal(await health(), 200);
});

test('the database goes away between a commit and its reply: the bidder is never told "no", and later "yes"', async t => {
  const storm = await startStorm(t, cluster, [server]);
  const buyer = await storm.enter(server);
  const bid = await buyer.tap(100_000);
  await toDatabase.cutAfterCommitOf(bid.bidId);
  await until(() => bid.wasDoubted);
  assert.equal(bid.answer, undefined);
  assert.equal(
    (await storm.host.ask('lot:close', {itemId: storm.itemId})).code,
    'unavailable',
  );

  toDatabase.mend();
  assert.equal(await outcomeOf(bid), 'ok');
  await storm.closeAndAudit();
});

test('the database goes away as a job ends: the server lives, and still tells a winner', async t => {
  const lot = await stageLot(t, cluster, server);
  const buyer = await lot.enter(server);
  assert.equal(await outcomeOf(await buyer.tap(100)), 'ok');
  await Promise.all([
    toDatabase.cutAfterCommitOf('complete_job'),
    cluster.db.rows("SELECT FROM graphile_worker.add_job('sweep_jobs')"),
  ]);

  toDatabase.mend();
  await lot.fallDue();
  await lot.audit();
  await until(() => buyer.all('alert').some(({kind}) => kind === 'won'));
});

test('after all that, the same process stops cleanly', async () => {
  assert.equal(await server.stop(), 0);
});
