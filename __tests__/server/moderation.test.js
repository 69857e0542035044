import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {LIMITS} from '@dallal/rules/limits';
import {stageEvening} from '../support/evening.js';
import {people} from '../support/sales.js';
import {startServer} from '../support/server.js';

const server = await startServer();
const other = await startServer({
  environment: {DATABASE_URL: server.settings.databaseUrl, OPERATORS: ''},
  clock: server.clock,
});
const operator = await server.person('Operator', {
  identifier: 'operator@dallal.example',
});
after(() => other.stop().then(server.stop));

const act = (action, targetType, targetId, reason) =>
  operator.post('/operator/acts', {action, targetType, targetId, reason});
const report = (user, targetType, targetId) =>
  user.request('POST', '/reports', {
    targetType,
    targetId,
    reason: 'Counterfeit',
  });
const openCases = async (...targetIds) =>
  (await operator.get('/operator/reports')).rows.filter(({targetId}) =>
    targetIds.includes(targetId),
  );
const signInAgain = async ({identifier}) => {
  await server.visitor.post('/auth/request', {identifier});
  return (
    await server.visitor.request('POST', '/auth/verify', {
      identifier,
      code: server.inbox.codeFor(identifier),
    })
  ).body;
};

test('nobody is an operator unless the settings name them', async () => {
  const {statusCode} = await other.http.inject({
    url: '/operator/reports',
    headers: {authorization: `Bearer ${operator.token}`},
  });
  assert.equal(statusCode, 403);
});

test('reports are grouped by target, oldest first, with the content as it was', async () => {
  const {cast, showId, messageId} = await stageEvening(server, operator);
  await report(cast.loser, 'show', showId);
  await cast.seller.patch(`/shows/${showId}`, {title: 'Innocent'});
  await report(cast.stranger, 'show', showId);
  const [message, show] = await openCases(showId, messageId);
  assert.equal(message.reports[0].snapshot.text, 'Is it boxed?');
  assert.deepEqual(
    [
      show.count,
      show.subject.id,
      show.reports.map(({snapshot}) => snapshot.title),
    ],
    [2, cast.seller.id, ['Evening watches', 'Innocent']],
  );
});

test('an operator removes a message, stops a show and dismisses a report, and each act is on record', async () => {
  const {cast, showId, messageId} = await stageEvening(server, operator);
  await report(cast.loser, 'user', cast.rival.id);
  await act('remove_message', 'message', messageId);
  await cast.stranger.hear('chat:removed', ({messageIds}) =>
    messageIds.includes(messageId),
  );
  await act('stop_show', 'show', showId);
  await cast.stranger.hear('show:status', ({status}) => status === 'ended');
  await act('dismiss', 'user', cast.rival.id);
  assert.deepEqual(await openCases(messageId, cast.rival.id), []);
  const record = (await operator.get('/operator/acts')).rows.slice(0, 3);
  assert.deepEqual(
    record.map(({action, subject}) => [action, subject.id]),
    [
      ['dismiss', cast.rival.id],
      ['stop_show', cast.seller.id],
      ['remove_message', cast.loser.id],
    ],
  );
});

test('a suspension holds at once on every process, says why, and voids the open bids', async () => {
  const {cast, open} = await stageEvening(server, operator);
  const elsewhere = await other.connect(cast.loser);
  await act('suspend', 'user', cast.loser.id, 'Did not pay');
  assert.equal((await elsewhere.hear('session:ended')).reason, 'Did not pay');
  assert.equal(
    (await cast.loser.request('GET', '/me')).body.reason,
    'Did not pay',
  );
  assert.deepEqual(
    await server.db.row('SELECT high_bid FROM items WHERE id = $1', [open]),
    {highBid: null},
  );
  await act('restore', 'user', cast.loser.id);
  assert.deepEqual(
    await (
      await other.connect(cast.loser)
    ).ask('bid:place', {itemId: open, amount: 100}),
    {ok: true},
  );
});

test('a suspension over a message removes it too, and an operator cannot suspend themselves', async () => {
  const {cast, messageId} = await stageEvening(server, operator);
  await act('suspend', 'message', messageId, 'Abuse');
  await cast.stranger.hear('chat:removed', ({messageIds}) =>
    messageIds.includes(messageId),
  );
  await assert.rejects(
    act('suspend', 'user', operator.id, 'Slip'),
    /not_yourself/,
  );
});

test('deleting the account and signing up again does not lift a suspension, and an operator can', async () => {
  const user = await server.person('Evader');
  await act('suspend', 'user', user.id, 'Fraud');
  await user.delete('/me');
  assert.equal((await signInAgain(user)).reason, 'Fraud');
  await act('restore', 'user', user.id);
  assert.notEqual((await signInAgain(user)).user.id, user.id);
});

test('deleting the account before an operator acts does not escape a suspension, even with a new account made', async () => {
  const user = await server.person('Evader');
  await report(operator, 'user', user.id);
  await user.delete('/me');
  const afresh = await server.signIn(user.identifier);
  await act('suspend', 'user', user.id, 'Fraud');
  assert.equal((await afresh.request('GET', '/me')).body.reason, 'Fraud');
  assert.equal((await signInAgain(user)).reason, 'Fraud');
  await act('restore', 'user', afresh.id);
  assert.equal((await afresh.request('GET', '/me')).status, 200);
});

test("a deleted account's identifier is forgotten once no report about it is open", async () => {
  const [reported, blameless] = await people(server, 'Reported', 'Blameless');
  const isRemembered = async ({id}) =>
    Boolean(
      (await server.db.row('SELECT * FROM users WHERE id = $1', [id]))
        .identifierHash,
    );
  await report(operator, 'user', reported.id);
  await Promise.all([reported.delete('/me'), blameless.delete('/me')]);
  assert.deepEqual(await Promise.all([reported, blameless].map(isRemembered)), [
    true,
    false,
  ]);
  await act('dismiss', 'user', reported.id);
  assert.equal(await isRemembered(reported), false);
  await assert.rejects(
    act('suspend', 'user', reported.id, 'Late'),
    /account_deleted/,
  );
});

test('a report that is sent twice is filed once', async () => {
  const [reporter, subject] = await people(server, 'Reporter', 'Subject');
  await report(reporter, 'user', subject.id);
  await report(reporter, 'user', subject.id);
  assert.equal((await openCases(subject.id))[0].count, 1);
});

test('a user has a daily limit of reports', async () => {
  const user = await server.person('Vigilant');
  const answers = await Promise.all(
    Array.from({length: LIMITS.reportsPerDay + 1}, () =>
      report(user, 'user', operator.id),
    ),
  );
  assert.deepEqual(
    answers.flatMap(({body}) => body.code ?? []),
    ['daily_limit'],
  );
});

test('a block is listed until it is undone, and muted words are kept once each', async () => {
  const user = await server.person('Careful');
  await user.put(`/users/${operator.id}/block`);
  await user.put(`/users/${operator.id}/block`);
  assert.deepEqual((await user.get('/me/blocks')).rows, [
    {id: operator.id, displayName: 'Operator', deleted: false},
  ]);
  await user.delete(`/users/${operator.id}/block`);
  assert.deepEqual((await user.get('/me/blocks')).rows, []);
  await user.put('/me/muted-words', {words: ['مقلده', 'fake', ' مقلّدة ']});
  assert.deepEqual(await user.get('/me/muted-words'), {
    words: ['مقلّدة', 'fake'],
  });
});
