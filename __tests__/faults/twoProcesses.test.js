import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {LIMITS} from '@dallal/rules/limits';
import {ANTI_SNIPE_MS} from '@dallal/rules/lot';
import {createClient} from '../../dev/client.js';
import {until} from '../../dev/waiting.js';
import {openCluster} from '../support/cluster.js';
import {outcomeOf} from '../support/headlessPhone.js';
import {startSmtp} from '../support/smtp.js';
import {stageLot, startStorm} from '../support/storm.js';

const smtp = await startSmtp();
const cluster = await openCluster({SMTP_URL: `smtp://127.0.0.1:${smtp.port}`});
after(() => cluster.close().then(smtp.stop));
const servers = await Promise.all([
  cluster.startProcess(),
  cluster.startProcess(),
]);
const [first, second] = servers;

test('a user on both processes is one viewer, and the host is present on either', async t => {
  const lot = await stageLot(t, cluster, first);
  const [amal, badr] = await Promise.all(servers.map(on => lot.enter(on)));
  const [hostAgain] = await Promise.all(
    [lot.host, amal].map(user => lot.enter(second, {user})),
  );
  await until(() => lot.phones.every(phone => phone.room().viewers === 2));
  [lot.host, badr].forEach(lot.leave);
  await until(() => amal.room().viewers === 1);
  assert.equal(amal.room().hostLeftAt, null);
  lot.leave(hostAgain);
  await until(() => amal.room().hostLeftAt);
});

test('a mute and a sign-out on one process hold on the other', async t => {
  const {host, showId, enter} = await stageLot(t, cluster, first);
  const badr = await enter(second);
  assert.equal(await outcomeOf(await badr.tap()), 'ok');
  await host.ask('user:mute', {showId, userId: badr.id});
  assert.equal(await outcomeOf(await badr.tap()), 'muted');
  assert.equal(
    (await badr.ask('chat:send', {showId, text: 'Why?'})).code,
    'muted',
  );
  await until(() => badr.room().muted);

  await createClient(first.url, badr.token).post('/auth/sign-out');
  await until(() => !badr.room().joined);
  assert.equal(badr.all('session:ended')[0].code, 'unauthorized');
});

test('the wait between sign-in codes and the tries at one are counted over both processes', async () => {
  const identifier = 'amal@example.com';
  const post = (turn, path, more) =>
    createClient(servers[turn % 2].url).request('POST', path, {
      identifier,
      ...more,
    });
  assert.equal((await post(0, '/auth/request')).status, 200);
  assert.equal((await post(1, '/auth/request')).status, 429);

  const code = smtp.inbox.codeFor(identifier);
  for (let turn = 0; turn < LIMITS.codeTries; turn += 1) {
    await post(turn, '/auth/verify', {
      code: code === '000000' ? '111111' : '000000',
    });
  }
  const {status, body} = await post(1, '/auth/verify', {code});
  assert.ok(status >= 400 && status < 500 && !body.token);
});

test('one "You won" reaches each of the winner\'s phones, whichever process it is on', async t => {
  const lot = await stageLot(t, cluster, first);
  const amal = await lot.enter(first);
  const phones = [amal, await lot.enter(second, {user: amal})];
  assert.equal(await outcomeOf(await amal.tap(100)), 'ok');
  await lot.fallDue();
  await lot.audit();
  await until(() => phones.every(phone => phone.all('alert').length > 0));
  await until(
    async () => !(await cluster.db.row('SELECT id FROM graphile_worker.jobs')),
  );
  const alerts = phones.flatMap(phone => phone.all('alert'));
  assert.equal(alerts[0].kind, 'won');
  assert.equal(new Set(alerts.map(({id}) => id)).size, 1);
});

test("a bid that came in time is not lost to another process's close while its own cannot reach the database", async t => {
  const storm = await startStorm(t, cluster, servers);
  const due = await stageLot(t, cluster, first);
  const [amal, badr] = await Promise.all(servers.map(on => due.enter(on)));
  assert.equal(await outcomeOf(await amal.tap(100)), 'ok');

  second.toDatabase.stall();
  const bid = await badr.tap(500);
  // Answered in order of arrival, so the bid is there by now.
  await badr.ask('clock:read');
  await due.fallDue();
  await until(() => bid.wasDoubted);
  assert.equal((await due.stored()).status, 'open');

  const mendedAt = Date.now();
  second.toDatabase.mend();
  assert.equal(await outcomeOf(bid), 'ok');
  assert.ok(
    Date.parse((await due.stored()).closesAt) >= mendedAt + ANTI_SNIPE_MS,
    'the others get their time to answer it',
  );
  await due.fallDue();
  assert.equal((await due.audit()).winnerId, badr.id);
  await storm.closeAndAudit();
});
