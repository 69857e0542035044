import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {draftShow} from '../../dev/shows.js';
import {HOUR} from '../support/sales.js';
import {startServer} from '../support/server.js';

const server = await startServer();
const seller = await server.person('Salem');
const show = await draftShow(seller, {quickBids: null});
after(server.stop);

const send = (path, headers, more) =>
  fetch(server.url + path, {
    headers: {authorization: `Bearer ${seller.token}`, ...headers},
    ...more,
  });

test('a request with no body may be labelled as anything, and any other must be JSON', async () => {
  const post = (type, body) =>
    send(
      `/shows/${show.id}/export`,
      {'content-type': type},
      {method: 'POST', body},
    );
  const FORM = 'application/x-www-form-urlencoded';
  assert.equal((await post('application/json')).status, 200);
  assert.equal((await post(FORM)).status, 200);
  assert.deepEqual(await (await post(FORM, 'a=1')).json(), {
    code: 'invalid',
    error: 'Send the body as application/json',
  });
});

test('an empty cursor or filter is the same as none', async () => {
  assert.deepEqual(
    await seller.get('/me/shows?status=&cursor='),
    await seller.get('/me/shows'),
  );
});

test('a time may leave out its seconds and name any offset', async () => {
  const day = new Date(server.clock.now() + 48 * HOUR)
    .toISOString()
    .slice(0, 10);
  const {id} = await draftShow(seller);
  const {scheduledAt} = await seller.post(`/shows/${id}/schedule`, {
    scheduledAt: `${day}T23:30+03:00`,
  });
  assert.equal(scheduledAt, `${day}T20:30:00.000Z`);
});

test('only photos may be kept in a cache', async () => {
  const policyOf = async path =>
    (await send(path)).headers.get('cache-control');
  for (const path of ['/me', '/me/wins', `/media/${randomUUID()}.jpg`]) {
    assert.equal(await policyOf(path), 'no-store', path);
  }
  assert.match(await policyOf(show.items[0].photoUrls[0]), /immutable/);
});

test('a refusal that says how long to wait also says it in Retry-After', async () => {
  const ask = () =>
    server.visitor.request('POST', '/auth/request', {
      identifier: 'twice@example.com',
    });
  await ask();
  const {headers, body} = await ask();
  assert.equal(headers.get('retry-after'), String(body.retryAfterSec));
});

test('a browser that follows a dead link gets a page in its language, and no JSON', async () => {
  const expired = (await seller.post(`/shows/${show.id}/export`)).url;
  server.clock.advance(HOUR);
  for (const [path, status] of [
    [`/s/${show.id}`, 404],
    ['/s/cut-short', 400],
    ['/s/%zz', 400],
    [expired, 403],
    ['/', 404],
  ]) {
    const response = await send(path, {
      accept: 'text/html,application/xhtml+xml',
      'accept-language': 'ar-KW',
    });
    assert.equal(response.status, status, path);
    assert.match(await response.text(), /<h1>هذا الرابط لا يعمل/);
  }
});

test('a page asked for in a regional or unknown language is still served', async () => {
  assert.match(
    await server.visitor.get('/terms?lang=ar-KW'),
    /<html lang="ar"/,
  );
  assert.match(await server.visitor.get('/terms?lang=fr'), /<html lang="en"/);
});

test("the HTTP reference comes from the routes' schemas, and describes each", async () => {
  const {paths} = await server.visitor.get('/openapi.json');
  assert.deepEqual(
    paths['/auth/verify'].post.requestBody.content['application/json'].schema
      .required,
    ['identifier', 'code'],
  );
  assert.deepEqual(
    Object.keys(paths).filter(path =>
      Object.values(paths[path]).some(({summary}) => !summary),
    ),
    [],
  );
});

test("the reference describes every route's refusals, and the body of an upload", async () => {
  const {paths, components} = await server.visitor.get('/openapi.json');
  for (const {responses} of Object.values(paths).flatMap(Object.values)) {
    assert.deepEqual(Object.keys(responses), ['200', 'default']);
    assert.equal(
      responses.default.content['application/json'].schema.$ref,
      '#/components/schemas/Refusal',
    );
  }
  assert.match(
    JSON.stringify(components.schemas.Refusal),
    /"photo_format".*415: Use a JPEG/,
  );
  const {schema} =
    paths['/photos'].post.requestBody.content['multipart/form-data'];
  assert.equal(schema.properties.photo.format, 'binary');
  assert.ok(
    paths['/shows/{id}/results.csv'].get.responses[200].content['text/csv'],
  );
});
