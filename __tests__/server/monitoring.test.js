import assert from 'node:assert/strict';
import {randomInt} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {after, test} from 'node:test';
import {administer} from '../../dev/database.js';
import {until} from '../../dev/waiting.js';
import {startServer} from '../support/server.js';

// Below the range that the system hands out, where another test could be given it meanwhile.
const freePort = () =>
  until(() => {
    const port = randomInt(20_000, 30_000);
    const probe = createServer().listen(port, '127.0.0.1');
    return once(probe, 'listening')
      .then(() => once(probe.close(), 'close'))
      .then(
        () => port,
        () => null,
      );
  }, 'a free port');

const metricsPort = await freePort();
const server = await startServer({
  environment: {METRICS_PORT: String(metricsPort), LOG_LEVEL: 'silent'},
});
after(server.stop);

const statusOf = async path =>
  (await server.visitor.request('GET', path)).status;

test('metrics are on their own port, and not on the public one', async () => {
  await (await server.person('Viewer')).connect();
  assert.equal(await statusOf('/metrics'), 404);
  assert.match(
    await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text(),
    /^dallal_connections 1$/m,
  );
});

test('health fails while the database is away, and the server recovers by itself', async () => {
  const user = await server.person('Patient');
  const {name} = await server.db.row('SELECT current_database() AS name');
  await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await administer(
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
    [name],
  );
  assert.equal(await statusOf('/health'), 503);
  assert.equal((await user.request('GET', '/me')).body.code, 'unavailable');
  await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  await until(async () => (await statusOf('/health')) === 200);
  await server.runJob('sweep_codes');
});
