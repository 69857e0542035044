import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ACCESS, EVERYONE} from '../support/accessTable.js';
import {call, watchData} from '../support/calling.js';
import {SECRET_AMOUNTS, freshEvenings} from '../support/evening.js';
import {startServer} from '../support/server.js';

const TURNED_AWAY =
  /^(unauthorized|suspended|forbidden|not_found|own_show|own_listing|muted|link_expired)$/;

const logLines = [];
const server = await startServer({
  environment: {LOG_LEVEL: 'debug'},
  logStream: {write: line => logLines.push(line)},
});
const operator = await server.person('Operator', {
  identifier: 'operator@dallal.example',
});
const readData = await watchData(server.db);
const evenings = new Set();
const nextEvening = freshEvenings(server, operator, readData);
after(server.stop);

/** Each private value of an evening, with the roles that may see it. */
const secretsOf = ({cast}) => [
  [SECRET_AMOUNTS.reserve, ['seller']],
  [SECRET_AMOUNTS.maximum, ['winner']],
  [SECRET_AMOUNTS.budget, ['winner']],
  ...Object.entries(cast).flatMap(([role, user]) => {
    const parties = ['seller', 'winner'].includes(role)
      ? ['seller', 'winner']
      : [role];
    return [
      [user.token, []],
      [user.identifier, [role]],
      [user.phone.slice(1), parties],
      [user.contactEmail, parties],
    ];
  }),
];

const leaksTo = (role, seen, evening) => {
  const text = JSON.stringify(seen);
  return secretsOf(evening).filter(
    ([secret, roles]) => !roles.includes(role) && text.includes(secret),
  );
};

test('every route and socket event has a row in the access table', async () => {
  const {paths} = await server.visitor.get('/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
  assert.deepEqual(
    Object.keys(ACCESS).sort(),
    [...routes, ...server.sockets.eventNames()].sort(),
  );
});

for (const [name, [allowed, properCall, expected]] of Object.entries(ACCESS)) {
  test(`${name} answers ${allowed === EVERYONE ? 'everyone' : `only ${allowed.join(', ') || 'operators'}`}, and leaks nothing`, async () => {
    const evening = await nextEvening();
    evenings.add(evening);
    const callAs = async role => {
      const user = {...evening.cast, operator, nobody: server.visitor}[role];
      const {reply, code} = await call(
        server,
        user,
        name,
        properCall?.(evening, role),
      );
      assert.deepEqual(leaksTo(role, reply, evening), [], role);
      return code;
    };

    const before = await readData();
    for (const role of EVERYONE.filter(each => !allowed.includes(each))) {
      assert.match((await callAs(role)) ?? `${role} was let in`, TURNED_AWAY);
    }
    assert.deepEqual(await readData(), before);
    for (const role of allowed.length > 0 ? allowed : ['operator']) {
      assert.deepEqual([role, await callAs(role)], [role, expected]);
    }
  });
}

test('no event carried a phone, an address, a reserve, a maximum or a budget to the wrong person', () => {
  for (const evening of evenings) {
    Object.entries(evening.cast).forEach(([role, {heard}]) =>
      assert.deepEqual(leaksTo(role, heard, evening), [], role),
    );
  }
});

test('no log line holds any of those, a token, a code or a signed link', () => {
  // A duration such as 1.39655000000291 can spell a phone number by chance.
  const log = logLines.join('').replace(/"responseTime":[\d.]+/g, '');
  assert.match(log, /"route":"\/auth\/verify"/);
  evenings.forEach(evening =>
    assert.deepEqual(leaksTo('log', log, evening), []),
  );
  const codes = new Set(server.inbox.messages.map(({code}) => code));
  assert.deepEqual(
    (log.match(/(?<=[\s"=])\d{6}\b/g) ?? []).filter(digits =>
      codes.has(digits),
    ),
    [],
  );
  assert.doesNotMatch(log, /signature=/);
});
