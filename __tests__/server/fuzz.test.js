import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {ACCESS} from '../support/accessTable.js';
import {call, watchData} from '../support/calling.js';
import {freshEvenings} from '../support/evening.js';
import {SEED} from '../support/property.js';
import {startServer} from '../support/server.js';

const CALLS_EACH = Number(process.env.FUZZ_CALLS ?? 25);
const FAULT = /^(internal|unavailable|bid_unconfirmed|page_5)/;

const server = await startServer();
const operator = await server.person('Operator', {
  identifier: 'operator@dallal.example',
});
const readData = await watchData(server.db);
const nextEvening = freshEvenings(server, operator, readData);
after(server.stop);

const awkward = fc.constantFrom(
  undefined,
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  'ab\ud83d',
  '\u200f',
  "'); --",
  '%',
  '\\',
  '_',
  ':*',
  '{{x}}',
  '$t(x)',
  'constructor',
  '__proto__',
  'ﷺ'.repeat(40),
  'x'.repeat(3000),
  -1,
  0,
  1.5,
  1e21,
  2 ** 31,
  '1e3',
  'NaN',
  '1,250',
  '3.1255',
  '١٢٫٥',
  '999999999.999',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '2027-02-30T00:00:00Z',
);
const single = fc.oneof(
  {arbitrary: awkward, weight: 4},
  fc.uuid(),
  fc.jsonValue({maxDepth: 2}),
  fc.string({unit: 'binary'}),
);
const junk = fc.oneof(
  {arbitrary: single, weight: 4},
  fc.array(single),
  fc
    .array(fc.oneof(awkward, fc.uuid()), {maxLength: 3})
    .map(parts => parts.join('_')),
);
const asText = value =>
  (typeof value === 'string'
    ? value
    : String(JSON.stringify(value))
  ).toWellFormed();

/** The ways to spoil one part of a proper call. */
const spoilers = (name, {id, query, body} = {}) => [
  ...(id ? [value => ({id: asText(value), query, body})] : []),
  ...(name.startsWith('GET')
    ? [...Object.keys(query ?? {}), 'cursor']
    : []
  ).map(key => value => ({id, query: {...query, [key]: asText(value)}})),
  ...(name.startsWith('GET') ? [] : [value => ({id, body: value})]),
  ...Object.keys(body ?? {}).map(key => value => ({
    id,
    body: {...body, [key]: value},
  })),
];

for (const [name, [allowed, properCall]] of Object.entries(ACCESS)) {
  test(`${name} meets bad input with a refusal that changes nothing`, async () => {
    const evening = await nextEvening();
    const user = evening.cast[allowed[0]] ?? operator;
    let before = await readData();

    for (const [turn, value] of fc
      .sample(junk, {seed: SEED + name.length, numRuns: CALLS_EACH})
      .entries()) {
      const ways = spoilers(name, properCall?.(evening, allowed[0]));
      const spoiled = ways[turn % ways.length](value);
      const {reply, code} = await call(server, user, name, spoiled);
      const now = await readData();
      if (code) {
        assert.doesNotMatch(
          code,
          FAULT,
          JSON.stringify({SEED, spoiled, reply}),
        );
        assert.deepEqual(now, before);
      }
      before = now;
      if (code === 'rate_limited') {
        server.clock.advance(5000);
      }
    }
    assert.deepEqual(await server.visitor.get('/health'), {ok: true});
  });
}

test('an event with no acknowledgement callback, no payload or no handler does no harm', async () => {
  const {socket, ask} = await operator.connect();
  for (const name of [...server.sockets.eventNames(), 'error', 'no:such', 7]) {
    socket.emit(name);
    socket.emit(name, null, 'extra');
  }
  assert.equal((await ask('no:such')).code, 'not_found');
  assert.equal((await ask('clock:read')).ok, true);
});

test('a body that is not JSON is refused', async () => {
  for (const type of ['application/json', 'text/xml', 'multipart/form-data']) {
    const response = await fetch(`${server.url}/auth/request`, {
      method: 'POST',
      headers: {'content-type': type},
      body: '{"identifier":',
    });
    assert.deepEqual(
      [response.status, (await response.json()).code],
      [400, 'invalid'],
    );
  }
});
