import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {after, test} from 'node:test';
import {expect} from '@playwright/test';
import pg from 'pg';
import {createClient} from '../../dev/client.js';
import {createThrowawayDatabase} from '../../dev/database.js';
import {createMovableClock} from '../../dev/standins/clock.js';
import {startServer} from '../support/server.js';

const fixture = name =>
  readFile(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

// With the dump go its waiting jobs, and the replies that its users got at the time.
const {storedAt, showId, openItemId, jobs, users} = JSON.parse(
  await fixture('format-1.json'),
);
const database = await createThrowawayDatabase();
const loader = new pg.Pool({connectionString: database.url});
await loader.query(await fixture('format-1.sql'));
await loader.end();

const clock = createMovableClock();
clock.advance(Date.parse(storedAt) - clock.now());
const server = await startServer({
  environment: {DATABASE_URL: database.url},
  clock,
});
after(() => server.stop().then(database.drop));

test('a database of format 1 gives its users all that it gave them then', async () => {
  for (const {token, replies} of users) {
    for (const [path, reply] of Object.entries(replies)) {
      expect(
        await createClient(server.url, token).get(path),
        path,
      ).toMatchObject(reply);
    }
  }
});

test('its open lot carries on from its bids and chat', async () => {
  const buyer = await server.connect(users[1]);
  await buyer.ask('show:join', {showId});
  assert.equal(
    (await buyer.hear('room:snapshot')).chat[0].text,
    'Is it boxed?',
  );
  assert.equal(
    (await buyer.ask('bid:place', {itemId: openItemId, amount: 100})).min,
    '105.000',
  );
  assert.deepEqual(
    await buyer.ask('bid:place', {itemId: openItemId, amount: 105}),
    {ok: true},
  );
});

test('its waiting reminder still goes out', async () => {
  for (const {name, payload, runAt} of jobs) {
    await server.jobs.add(server.db, name, payload, {runAt: Date.parse(runAt)});
  }
  await server.advance(46 * 60_000);
  assert.equal(
    server.pushes.filter(({collapseKey}) => collapseKey.startsWith('reminder:'))
      .length,
    1,
  );
});
