import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {LIMITS} from '@dallal/rules/limits';
import {createInbox} from '../../dev/standins/inbox.js';
import {startServer} from '../support/server.js';

const server = await startServer();
after(server.stop);

const ask = (identifier, more, on = server) =>
  on.visitor.request('POST', '/auth/request', {identifier, ...more});
const verify = (identifier, code = server.inbox.codeFor(identifier)) =>
  server.visitor.request('POST', '/auth/verify', {identifier, code});
const wrongCode = identifier =>
  server.inbox.codeFor(identifier) === '000000' ? '000001' : '000000';
const beside = options =>
  startServer({
    ...options,
    environment: {
      DATABASE_URL: server.settings.databaseUrl,
      ...options.environment,
    },
  });

test('a code works once', async () => {
  await ask('once@example.com');
  const answers = await Promise.all([
    verify('once@example.com'),
    verify('once@example.com'),
  ]);
  assert.deepEqual(answers.map(({status}) => status).sort(), [200, 400]);
});

test('a code expires after ten minutes, and is then swept', async () => {
  await ask('late@example.com');
  await server.advance(600_000);
  assert.equal((await verify('late@example.com')).body.code, 'code_wrong');
  await server.runJob('sweep_codes');
  assert.deepEqual(await server.db.rows('SELECT * FROM sign_in_codes'), []);
});

test('parallel guesses cannot exceed five tries', async () => {
  await ask('guessed@example.com');
  const guesses = await Promise.all(
    Array.from({length: 30}, () =>
      verify('guessed@example.com', wrongCode('guessed@example.com')),
    ),
  );
  assert.equal(
    guesses.filter(({body}) => body.code === 'code_wrong').length,
    5,
  );
  assert.equal((await verify('guessed@example.com')).body.code, 'code_locked');
});

test('codes are 30 s apart and ten an hour, across processes, and a refusal leaves the last code working', async t => {
  const other = await beside({clock: server.clock});
  t.after(other.stop);
  for (let sent = 0; sent < 10; sent++) {
    assert.equal((await ask('eager@example.com')).status, 200);
    assert.equal(
      (await ask('eager@example.com', {}, other)).body.code,
      'code_too_soon',
    );
    server.clock.advance(30_000);
  }
  assert.equal(
    (await ask('eager@example.com', {}, other)).body.code,
    'hourly_limit',
  );
  assert.equal((await verify('eager@example.com')).status, 200);
});

test('the reply is the same whether or not the account exists', async () => {
  await server.signIn('known@example.com');
  server.clock.advance(30_000);
  assert.deepEqual(
    (await ask('known@example.com')).body,
    (await ask('unknown@example.com')).body,
  );
});

test('one phone number is one account, however it is typed', async () => {
  const first = await server.signIn('+96560000001');
  server.clock.advance(30_000);
  await ask('٠٠٩٦٥٦٠٠٠٠٠٠١');
  const {body} = await verify(
    '\u202a+965 6000 0001\u202c',
    server.inbox.codeFor('+96560000001'),
  );
  assert.equal(body.user.id, first.id);
});

test("a profile's phone signs nobody in to that account", async () => {
  const owner = await server.person('Owner');
  assert.notEqual((await server.signIn(owner.phone)).id, owner.id);
});

test('two addresses in one field are refused, and nothing is sent', async () => {
  const sent = server.inbox.messages.length;
  assert.deepEqual((await ask('a@example.com, b@example.com')).body.fields, {
    identifier: 'email_invalid',
  });
  assert.equal(server.inbox.messages.length, sent);
});

test('the code comes in the language asked for', async () => {
  await ask('arabic@example.com', {locale: 'ar'});
  assert.match(server.inbox.messages.at(-1).subject, /رمز التحقق/);
});

test('neither codes nor tokens are stored as they are', async () => {
  const {token} = await server.signIn('hashed@example.com');
  await ask('pending@example.com');
  const stored = await server.db.rows(
    "SELECT s::text AS line FROM sessions s UNION SELECT encode(identifier_hash || code_hash, 'escape') FROM sign_in_codes",
  );
  for (const secret of [
    token,
    server.inbox.codeFor('pending@example.com'),
    'pending@',
  ]) {
    assert.ok(stored.every(({line}) => !line.includes(secret)));
  }
});

test('with no SmsSender only e-mail is offered, and a failed send can be retried at once', async t => {
  const inbox = createInbox();
  const send = t.mock.method(inbox, 'send');
  send.mock.mockImplementationOnce(() => Promise.reject(new Error('down')));
  const bare = await beside({
    smsSender: undefined,
    mailSender: inbox,
    environment: {LOG_LEVEL: 'silent'},
  });
  t.after(bare.stop);
  assert.deepEqual(await bare.visitor.get('/auth/methods'), {
    email: true,
    phone: false,
  });
  assert.equal(
    (await ask('+96560000002', {}, bare)).body.code,
    'phone_sign_in_off',
  );
  assert.equal(
    (await ask('retry@example.com', {}, bare)).body.code,
    'code_not_sent',
  );
  assert.equal((await ask('retry@example.com', {}, bare)).status, 200);
});

test('a network address gets 600 codes an hour, and a forwarded one is believed only from a named proxy', async t => {
  const proxied = await beside({environment: {TRUSTED_PROXIES: '127.0.0.1'}});
  t.after(proxied.stop);
  const askForwarded = async (on, identifier, address = '127.0.0.9') =>
    (
      await on.http.inject({
        method: 'POST',
        url: '/auth/request',
        headers: {'x-forwarded-for': address},
        body: {identifier},
      })
    ).statusCode;
  await askForwarded(proxied, 'six@example.com', '::1');
  await server.db.rows(
    "UPDATE quotas SET points = $1 WHERE key LIKE 'address:%'",
    [LIMITS.codesPerAddressPerHour - 1],
  );
  assert.equal(await askForwarded(server, 'n600@example.com'), 200);
  assert.equal(await askForwarded(server, 'n601@example.com'), 429);
  assert.equal(await askForwarded(proxied, 'n602@example.com'), 200);
  assert.deepEqual(
    [
      await askForwarded(proxied, 'six600@example.com', '::2'),
      await askForwarded(proxied, 'six601@example.com', '::3'),
    ],
    [200, 429],
    'an IPv6 /64 is one address',
  );
});

test('a server that is behind a proxy and names none says so, once', async t => {
  const unaware = await beside({});
  t.after(unaware.stop);
  const warn = t.mock.method(unaware.http.log, 'warn', () => {});
  const forwarded = {'x-forwarded-for': '127.0.0.9'};
  const counts = [];
  for (const headers of [{}, forwarded, forwarded]) {
    await unaware.http.inject({url: '/auth/methods', headers});
    counts.push(warn.mock.callCount());
  }
  assert.deepEqual(counts, [0, 1, 1]);
});
