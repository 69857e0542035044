import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {LIMITS} from '@dallal/rules/limits';
import {until} from '../../dev/waiting.js';
import {startServer} from '../support/server.js';

const DAY_MS = 86_400_000;
const server = await startServer();
const other = await startServer({
  environment: {DATABASE_URL: server.settings.databaseUrl},
  clock: server.clock,
});
after(() => other.stop().then(server.stop));

test('a socket needs a session', async () => {
  for (const token of [undefined, 'made-up', {an: 'object'}]) {
    await assert.rejects(server.connect({token}), {
      data: {error: 'Sign in first', code: 'unauthorized'},
    });
  }
});

test("signing out ends that session's sockets on every process, and no other session", async () => {
  const phone = await server.person('Noura');
  server.clock.advance(30_000);
  const tablet = await server.signIn(phone.identifier);
  const [here, there, kept] = await Promise.all([
    server.connect(phone),
    other.connect(phone),
    other.connect(tablet),
  ]);
  await phone.post('/auth/sign-out');
  await until(() => here.socket.disconnected && there.socket.disconnected);
  assert.equal((await there.hear('session:ended')).code, 'unauthorized');
  assert.equal((await phone.request('GET', '/me')).status, 401);
  assert.equal((await kept.ask('clock:read')).ok, true);
});

test('a sign-out that a process did not hear of is found when it listens again', async () => {
  const user = await server.person('Fahad');
  const {socket} = await other.connect(user);
  await server.db.rows('DELETE FROM sessions WHERE user_id = $1', [user.id]);
  await server.db.rows(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN "socket.io%'`,
  );
  assert.ok(await until(() => socket.disconnected));
});

test('a user has a limited number of sockets, even when they open at once', async () => {
  const user = await server.person('Many');
  const outcomes = await Promise.allSettled(
    Array.from({length: LIMITS.socketsPerUser + 3}, user.connect),
  );
  assert.deepEqual(
    outcomes.flatMap(({reason}) => reason?.data.code ?? []),
    Array(3).fill('too_many_sockets'),
  );
});

test('a profile changes only in the fields sent', async () => {
  const user = await server.person('Sara', {
    contactEmail: ' Sara@Example.com ',
    locale: 'ar',
  });
  const me = await user.patch('/me', {
    currency: 'SAR',
    alerts: {following: false},
    isOperator: true,
  });
  assert.deepEqual(
    [
      me.displayName,
      me.contactEmail,
      me.locale,
      me.currency,
      me.isOperator,
      me.alerts,
    ],
    [
      'Sara',
      'sara@example.com',
      'ar',
      'SAR',
      false,
      {reminders: true, following: false, wins: true, lots: true},
    ],
  );
  assert.equal(
    (await user.patch('/me', {contactEmail: ''})).contactEmail,
    null,
  );
  assert.deepEqual(
    (
      await user.request('PATCH', '/me', {
        displayName: 'S',
        phone: '0501234567',
      })
    ).body.fields,
    {displayName: 'name_length', phone: 'phone_needs_country'},
  );
});

test('a session lives while it is used, and an idle one is swept', async () => {
  const [active, idle] = [
    await server.person('Active'),
    await server.person('Idle'),
  ];
  server.clock.advance(60 * DAY_MS);
  await active.get('/me');
  server.clock.advance(60 * DAY_MS);
  assert.equal((await idle.request('GET', '/me')).status, 401);
  await server.runJob('sweep_sessions');
  assert.deepEqual(
    await server.db.rows(
      'SELECT user_id FROM sessions WHERE user_id = ANY($1)',
      [[active.id, idle.id]],
    ),
    [{userId: active.id}],
  );
});
