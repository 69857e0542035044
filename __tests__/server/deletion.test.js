import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {stageEvening} from '../support/evening.js';
import {startServer} from '../support/server.js';

const server = await startServer();
const operator = await server.person('Operator', {
  identifier: 'operator@dallal.example',
});
after(server.stop);

const tablesThatHold = async text => {
  const tables = await server.db.rows(
    "SELECT schemaname || '.' || tablename AS name FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')",
  );
  const hits = await Promise.all(
    tables.map(({name}) =>
      server.db.row(
        `SELECT true FROM ${name} t WHERE strpos(lower(t::text), lower($1)) > 0`,
        [text],
      ),
    ),
  );
  return tables.filter((_, index) => hits[index]).map(({name}) => name);
};

test("a deleted buyer's name, contacts and words are in no table, and their win stays", async () => {
  const {
    cast: {winner, seller},
    showId,
    scheduledId,
    completed,
    open,
  } = await stageEvening(server, operator);
  await winner.patch('/me', {displayName: 'Zubaida'});
  await winner.post('/devices', {
    token: 'device-of-the-winner',
    platform: 'android',
  });
  await winner.put(`/sellers/${seller.id}/follow`);
  await winner.put(`/shows/${scheduledId}/reminder`);
  await winner.post(`/items/${completed}/rating`, {
    stars: 4,
    comment: 'Met at the souq',
  });
  await winner.ask('chat:send', {showId, text: 'Greetings from Salmiya'});
  await winner.ask('bid:place', {itemId: open, amount: 150});
  const [offer] = (await winner.get('/me/offers')).rows;
  await seller.post('/devices', {
    token: 'device-of-the-seller',
    platform: 'ios',
  });
  await seller.post('/reports', {
    targetType: 'user',
    targetId: winner.id,
    reason: 'Rude',
  });
  seller.socket.close();
  await winner.post(`/offers/${offer.id}/accept`);
  await server.jobsDone();

  await winner.delete('/me');

  for (const text of [
    'Zubaida',
    winner.phone,
    winner.identifier,
    winner.contactEmail,
    'device-of-the-winner',
    'souq',
    'Salmiya',
  ]) {
    assert.deepEqual(await tablesThatHold(text), [], text);
  }
  const {rows} = await seller.get(`/shows/${showId}/results`);
  assert.deepEqual(
    [rows[0].finalPrice, rows[0].winner.displayName, rows[0].winner.phone],
    ['110.000', 'Deleted user', null],
  );
  assert.equal(rows.find(({id}) => id === open).highBid, '100.000');
  const {followerCount, ratingAvg} = await seller.get(`/sellers/${seller.id}`);
  assert.deepEqual([followerCount, ratingAvg], [0, 4]);
  assert.deepEqual(
    await server.db.rows('SELECT * FROM reminders WHERE user_id = $1', [
      winner.id,
    ]),
    [],
  );

  const afresh = await server.signIn(winner.identifier);
  assert.deepEqual(
    [
      (await afresh.get('/me')).displayName,
      (await afresh.get('/me/wins')).rows,
    ],
    [null, []],
  );
});

test("a deleted seller's live show ends, future shows are cancelled, and only the photos of sales stay", async () => {
  const {
    cast: {winner, seller},
    showId,
    scheduledId,
    photoUrl,
  } = await stageEvening(server, operator);
  const [unneeded] = (await winner.get(`/shows/${scheduledId}`)).items[0]
    .photoUrls;
  await seller.patch('/me', {displayName: 'Barrak'});

  await seller.delete('/me');

  assert.deepEqual(await tablesThatHold('Barrak'), []);
  assert.equal((await winner.get(`/shows/${showId}`)).status, 'ended');
  assert.equal((await winner.get(`/shows/${scheduledId}`)).status, 'cancelled');
  assert.equal((await winner.request('GET', photoUrl)).status, 200);
  assert.equal((await winner.request('GET', unneeded)).status, 404);
  assert.deepEqual((await winner.get('/me/wins')).rows[0].seller, {
    id: seller.id,
    displayName: 'Deleted user',
    deleted: true,
    phone: null,
    contactEmail: null,
  });
});
