import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {liveShow} from '../../dev/shows.js';
import {until} from '../../dev/waiting.js';
import {stageEvening} from '../support/evening.js';
import {SEED} from '../support/property.js';
import {
  outcomeOf,
  people,
  playedShow,
  registerDevice,
} from '../support/sales.js';
import {startServer} from '../support/server.js';

const ROUNDS = Number(process.env.RACE_ROUNDS ?? 4);

const server = await startServer();
const operator = await server.person('Operator', {
  identifier: 'operator@dallal.example',
});
after(server.stop);

const waitingForLocks = async () =>
  (
    await server.db.rows(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    )
  ).length;

/** Holds a lock while each request in turn runs until it must wait, then lets them all go. */
const collide = async ([lock, ...values], requests) => {
  const outcomes = [];
  await server.db.transaction(async tx => {
    await tx.rows(lock, values);
    for (const request of requests) {
      outcomes.push(outcomeOf(...request));
      await until(async () => (await waitingForLocks()) >= outcomes.length);
    }
  });
  return Promise.all(outcomes);
};

test("settling a sale locks the buyer before the show, as the buyer's own requests do", async () => {
  const [seller, buyer] = await people(server, 'Salem', 'Amal');
  const {id, itemId} = await playedShow(server, seller, [
    {bids: [[buyer, 100]]},
  ]);
  assert.deepEqual(
    await collide(
      ['SELECT FROM shows WHERE id = $1 FOR UPDATE', id],
      [
        [seller, 'POST', `/items/${itemId}/complete`],
        [buyer, 'POST', `/shows/${id}/copy`],
      ],
    ),
    ['ok', 'forbidden'],
  );
});

test('two sellers who each hold an alert that names the other can be deleted at once', async () => {
  const pair = await people(server, 'Salem', 'Noor');
  const ids = pair.map(({id}) => id);
  for (const [seller, follower] of [pair, pair.toReversed()]) {
    await registerDevice(follower);
    await follower.put(`/sellers/${seller.id}/follow`);
    await liveShow(seller);
  }
  await server.jobsDone();
  const held = () =>
    server.db.rows('SELECT FROM held_alerts WHERE named_id = ANY($1)', [ids]);
  assert.equal((await held()).length, 2);
  assert.deepEqual(
    await collide(
      ['SELECT FROM follows WHERE seller_id = ANY($1) FOR UPDATE', ids],
      pair.map(user => [user, 'DELETE', '/me']),
    ),
    ['ok', 'ok'],
  );
  assert.deepEqual(await held(), []);
});

test('what is sent while an account is being deleted leaves nothing of it behind', async () => {
  const [leaver, other] = await people(server, 'Zubaida', 'Salem');
  await collide(
    ['SELECT FROM sessions WHERE user_id = $1 FOR UPDATE', leaver.id],
    [
      [leaver, 'DELETE', '/me'],
      [
        other,
        'POST',
        '/reports',
        {targetType: 'user', targetId: leaver.id, reason: 'Rude'},
      ],
      [leaver, 'PUT', `/users/${other.id}/block`],
      [leaver, 'PUT', '/me/muted-words', {words: ['private']}],
    ],
  );
  assert.deepEqual(
    await server.db.row(
      `SELECT muted_words, (SELECT count(*) FROM blocks WHERE blocker_id = $1) AS blocks,
         (SELECT snapshot FROM reports WHERE reporter_id = $2) FROM users WHERE id = $1`,
      [leaver.id, other.id],
    ),
    {mutedWords: [], blocks: 0, snapshot: {}},
  );
});

const writesOf = ({cast: {seller, winner, loser}, ...evening}) => {
  const {showId, draftId, scheduledId, sold, unsold, pending, offerId} =
    evening;
  const item = {
    title: 'Late entry',
    photoUrls: [evening.photoUrl],
    startPrice: 1,
  };
  const about = (targetType, targetId) => ({
    targetType,
    targetId,
    reason: 'Fraud',
  });
  return [
    ...[seller, winner, loser].flatMap(user => [
      [user, 'DELETE', '/me'],
      [user, 'PATCH', '/me', {displayName: 'Renamed'}],
      [user, 'POST', '/devices', {token: 'one phone', platform: 'ios'}],
      [user, 'POST', '/reports', about('show', showId)],
      [
        operator,
        'POST',
        '/operator/acts',
        {action: 'suspend', ...about('user', user.id)},
      ],
    ]),
    ...[
      [seller, winner],
      [winner, seller],
    ].flatMap(([one, other]) => [
      [one, 'PUT', `/sellers/${other.id}/follow`],
      [one, 'DELETE', `/sellers/${other.id}/follow`],
      [one, 'PUT', `/users/${other.id}/block`],
    ]),
    [seller, 'POST', `/items/${sold}/complete`],
    [seller, 'POST', `/items/${sold}/fall-through`],
    [seller, 'POST', `/items/${unsold}/offer`],
    [seller, 'POST', `/items/${unsold}/rerun`, {showId: draftId}],
    [seller, 'POST', `/shows/${showId}/copy`],
    [seller, 'POST', `/shows/${showId}/items`, item],
    [seller, 'POST', `/shows/${draftId}/items`, item],
    [
      seller,
      'POST',
      `/shows/${draftId}/schedule`,
      {scheduledAt: evening.inAnHour},
    ],
    [seller, 'PATCH', `/shows/${scheduledId}`, {currency: 'BHD'}],
    [seller, 'DELETE', `/shows/${scheduledId}`],
    [seller, 'DELETE', `/items/${pending}`],
    [winner, 'POST', `/offers/${offerId}/accept`],
    [winner, 'POST', `/items/${evening.completed}/rating`, {stars: 5}],
    [winner, 'PUT', `/shows/${scheduledId}/reminder`],
    [winner, 'PUT', `/items/${pending}/call`],
    [
      operator,
      'POST',
      '/operator/acts',
      {action: 'stop_show', ...about('show', showId)},
    ],
  ];
};

test('writes that race in any order are each done or refused, and a withdrawn seller is left with no show to come', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const evening = await stageEvening(server, operator);
    const writes = writesOf(evening);
    const [order] = fc.sample(
      fc.shuffledSubarray(writes, {minLength: writes.length}),
      {seed: SEED + round, numRuns: 1},
    );
    await Promise.all(order.map(request => outcomeOf(...request)));
    evening.leave();
  }
  assert.deepEqual(
    await server.db.rows(
      `SELECT s.status FROM shows s JOIN users u ON u.id = s.seller_id
       WHERE coalesce(u.deleted_at, u.suspended_at) IS NOT NULL AND s.status IN ('scheduled', 'live')`,
    ),
    [],
  );
});
