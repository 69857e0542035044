import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {until} from '../../dev/waiting.js';
import {openCluster} from '../support/cluster.js';
import {outcomeOf} from '../support/headlessPhone.js';
import {stageLot, startStorm} from '../support/storm.js';

const cluster = await openCluster();
after(cluster.close);

// Each test ends the process that it finds, and leaves another.
let server = await cluster.startProcess();

test('a planned restart answers every bid that it has taken, and phones rejoin by themselves', async t => {
  const storm = await startStorm(t, cluster, [server]);
  assert.equal(await server.stop(), 0);
  await until(() => storm.phones.every(phone => !phone.room().joined));

  const unanswered = storm.bidders
    .flatMap(phone => phone.bids)
    .filter(bid => !bid.answer);
  assert.deepEqual(
    await cluster.db.rows('SELECT id FROM bids WHERE id = ANY($1)', [
      unanswered.map(bid => bid.bidId),
    ]),
    [],
  );
  server = await cluster.startProcess();
  storm.pointPhonesAt(server);
  await storm.closeAndAudit();
});

test('the only server is killed: a lot that fell due meanwhile closes once, on the bids that were stored', async t => {
  const storm = await startStorm(t, cluster, [server]);
  const buyer = await storm.enter(server);
  const bid = await buyer.tap(100_000);
  await server.toDatabase.cutAfterCommitOf(bid.bidId);
  await server.stop('SIGKILL');
  await storm.fallDue();

  server = await cluster.startProcess();
  storm.pointPhonesAt(server);
  assert.deepEqual([await outcomeOf(bid), bid.wasDoubted], ['ok', true]);
  await storm.calm();
  const {winnerId, finalPrice} = await storm.audit();
  assert.deepEqual([winnerId, finalPrice], [buyer.id, bid.amount]);
});

test('one of two servers is killed: the other closes its lot, counts its users out, and takes them over', async t => {
  const doomed = server;
  server = await cluster.startProcess();
  const storm = await startStorm(t, cluster, [doomed, server]);
  const due = await stageLot(t, cluster, doomed);
  const [buyer, viewer] = [await due.enter(doomed), await due.enter(server)];
  assert.equal(await outcomeOf(await buyer.tap(100)), 'ok');
  await until(() => viewer.room().viewers === 2 && !viewer.room().hostLeftAt);

  await doomed.stop('SIGKILL');
  await due.fallDue();
  storm.pointPhonesAt(server);
  await storm.closeAndAudit();
  await until(() => viewer.room().lot.status === 'sold');
  await until(() => viewer.room().viewers === 1 && viewer.room().hostLeftAt);

  due.pointPhonesAt(server);
  assert.equal((await due.audit()).winnerId, buyer.id);
});
