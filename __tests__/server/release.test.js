import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';
import {promisify} from 'node:util';
import {LIMITS} from '@dallal/rules/limits';
import {createClient, photoForm, signIn} from '../../dev/client.js';
import {createThrowawayDatabase} from '../../dev/database.js';
import {spawnServer} from '../../dev/process.js';
import {liveShow} from '../../dev/shows.js';
import {until} from '../../dev/waiting.js';
import {createSmtpSender} from '../../server/accounts/smtp.js';
import {startSmtp} from '../support/smtp.js';
import {listenTo} from '../support/socket.js';

const SMALL_HEAP = ['--max-old-space-size=128'];
const [database, smtp] = await Promise.all([
  createThrowawayDatabase(),
  startSmtp(),
]);
const environment = {
  DATABASE_URL: database.url,
  SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
  MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'dallal-media-')),
};
const servers = await Promise.all([
  spawnServer(environment, SMALL_HEAP),
  spawnServer(environment, SMALL_HEAP),
]);
const [first, second] = servers;
let people = 0;

after(async () => {
  await Promise.all([
    smtp.stop(),
    ...servers.map(server => server.stop('SIGKILL')),
  ]);
  await Promise.all([
    database.drop(),
    rm(environment.MEDIA_DIR, {recursive: true}),
  ]);
});

const arrive = async ({url}, displayName) => {
  const phone = `+965${60_000_000 + ++people}`;
  const user = await signIn(
    url,
    smtp.inbox,
    `${displayName.toLowerCase()}@example.com`,
  );
  await user.patch('/me', {displayName, phone});
  const stockSocket = user.socket({
    transports: ['polling', 'websocket'],
    reconnection: false,
  });
  return {...user, phone, ...(await listenTo(stockSocket))};
};

test('two servers that start at once on an empty database both serve', async () => {
  for (const {url} of servers) {
    assert.deepEqual(await createClient(url).get('/health'), {ok: true});
  }
});

test('plain HTTP and a stock socket run an auction, and only the two sides of the sale get a phone number', async () => {
  const [seller, winner, loser] = await Promise.all([
    arrive(first, 'Seller'),
    arrive(second, 'Winner'),
    arrive(first, 'Loser'),
  ]);
  const show = await liveShow(seller);
  const itemId = show.items[0].id;
  for (const user of [seller, winner, loser]) {
    assert.deepEqual(await user.ask('show:join', {showId: show.id}), {
      ok: true,
    });
  }
  assert.deepEqual(await seller.ask('lot:open', {itemId, timerSec: 60}), {
    ok: true,
  });
  assert.deepEqual(await loser.ask('bid:place', {itemId, amount: '100.000'}), {
    ok: true,
  });
  assert.deepEqual(await winner.ask('bid:place', {itemId, amount: 102}), {
    error: 'Below minimum',
    code: 'below_minimum',
    min: '105.000',
  });
  assert.deepEqual(await winner.ask('bid:place', {itemId, amount: 105}), {
    ok: true,
  });
  await loser.hear(
    'lot:state',
    lot => lot.price === '105.000' && lot.bidCount === 2,
  );
  assert.deepEqual(await seller.ask('lot:close', {itemId}), {ok: true});

  const {status, winnerId, finalPrice} = await winner.hear('lot:result');
  assert.deepEqual(
    [status, winnerId, finalPrice],
    ['sold', winner.id, '105.000'],
  );
  assert.equal(
    (await loser.ask('bid:place', {itemId, amount: 500})).error,
    'Bidding closed',
  );
  assert.equal(
    (await winner.get('/me/wins')).rows[0].seller.phone,
    seller.phone,
  );
  assert.equal(
    (await seller.get(`/shows/${show.id}/results`)).rows[0].winner.phone,
    winner.phone,
  );
  const seenByLoser = JSON.stringify([
    loser.heard,
    await loser.get('/me/wins'),
    await loser.get(`/shows/${show.id}`),
  ]);
  assert.doesNotMatch(seenByLoser, /\+965/);
});

test("the API page's example signs in, bids and wins", async () => {
  const seller = await arrive(first, 'Dealer');
  const {
    id: showId,
    items: [{id: itemId}],
  } = await liveShow(seller);
  await seller.ask('show:join', {showId});
  await seller.ask('lot:open', {itemId, timerSec: null});
  const docs = new URL('../../docs/', import.meta.url);
  const [, example] = /```js\n([^]*?)```/.exec(
    await readFile(new URL('api.md', docs), 'utf8'),
  );
  const reader = 'reader@example.com';
  const run = promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', example, 'bid.mjs', first.url, reader],
    {cwd: docs, timeout: 60_000},
  );
  run.child.stdin.write(`${await until(() => smtp.inbox.codeFor(reader))}\n`);
  await seller.hear('lot:state', ({bidCount}) => bidCount === 1);
  await seller.ask('lot:close', {itemId});
  run.child.stdin.end();
  assert.match((await run).stdout, /sold 100\.000 KWD/);
});

test('requests past the size limits are refused, with the heap capped at 128 MB', async () => {
  const user = await arrive(first, 'Bulky');
  const huge = Buffer.alloc(LIMITS.photoMegabytes * 1024 * 1024 + 1);
  const uploads = await Promise.all(
    Array.from({length: 8}, () =>
      user.request('POST', '/photos', photoForm(huge)),
    ),
  );
  assert.deepEqual(
    uploads.map(({body}) => body.code),
    Array(8).fill('photo_too_large'),
  );
  assert.equal(
    (
      await user.request('PATCH', '/me', {
        displayName: 'a'.repeat(LIMITS.jsonBytes),
      })
    ).body.code,
    'too_large',
  );
  user.socket.emit('chat:send', {text: 'a'.repeat(LIMITS.socketBytes)});
  await until(() => user.socket.disconnected);
  assert.equal((await user.get('/me')).displayName, 'Bulky');
});

test('a planned stop ends cleanly with sockets open, and every log line is JSON', async () => {
  await arrive(second, 'Staying');
  assert.equal(await second.stop(), 0);
  second.lastLines.forEach(line => assert.ok(JSON.parse(line).level));
});

test('wrong settings stop the server, naming each', async () => {
  await assert.rejects(
    spawnServer({...environment, SECRET: 'short', SMTP_URL: ''}),
    /SECRET must be 32 characters.*\nSMTP_URL must be/,
  );
});

test('a code is not sent without TLS to a host that is not named as loopback', async () => {
  const sender = createSmtpSender({
    smtpUrl: `smtp://[::ffff:127.0.0.1]:${smtp.port}`,
    mailFrom: 'codes@dallal.example',
  });
  await assert.rejects(
    sender.send({to: 'plain@example.com', subject: 'Code', text: '123456'}),
    {code: 'ETLS'},
  );
  assert.equal(smtp.inbox.codeFor('plain@example.com'), undefined);
});
