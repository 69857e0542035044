import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import net from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {createClient} from '../../dev/client.js';
import {createThrowawayDatabase} from '../../dev/database.js';

const MAIN = path.join(import.meta.dirname, '../../dev/main.js');

const runDev = (environment, ...flags) => {
  const child = spawn(process.execPath, [MAIN, ...flags], {
    env: {...process.env, HOST: '127.0.0.1', PORT: '0', ...environment},
  });
  const run = {child, output: '', closed: once(child, 'close')};
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', text => (run.output += text));
  }
  return run;
};

const listen = async (context, onConnection) => {
  const server = net.createServer(onConnection).listen(0, '127.0.0.1');
  context.after(() => server.close());
  await once(server, 'listening');
  return server.address().port;
};

const assertAdvice = async (environment, advice) => {
  const run = runDev(environment);
  assert.equal((await run.closed)[0], 1);
  assert.match(run.output, advice);
  assert.equal(run.output.trim().split('\n').length, 2);
};

test('a taken port gets two lines of advice', async context => {
  await assertAdvice({PORT: await listen(context)}, /is taken\.\n.*PORT=/);
});

test('a PostgreSQL that does not answer gets two lines of advice', async context => {
  const PGPORT = await listen(context, socket => socket.destroy());
  await assertAdvice(
    {DATABASE_URL: '', PGHOST: '127.0.0.1', PGPORT},
    new RegExp(`does not answer at 127.0.0.1:${PGPORT}.\nStart it`),
  );
});

test('a refused login gets two lines of advice', async context => {
  const fields = 'SFATAL\0C28P01\0Mno\0\0';
  const refusal = Buffer.from(`E....${fields}`);
  refusal.writeInt32BE(fields.length + 4, 1);
  const port = await listen(context, socket =>
    socket.once('data', () => socket.end(refusal)),
  );
  await assertAdvice(
    {DATABASE_URL: `postgres://noor:wrong@127.0.0.1:${port}`},
    /refused the login of "noor"\.\n.*DATABASE_URL=/,
  );
});

test(
  'the bundler ends with the server, even one too busy to answer its last ping',
  {timeout: 120_000},
  async context => {
    const script = `
      import {watchPreview} from '${new URL('../../dev/preview/bundle.js', import.meta.url)}';
      await watchPreview(() => {});
      await new Promise(resolve => setTimeout(resolve, 3000));
      for (const end = Date.now() + 1500; Date.now() < end; );
      process.exit();`;
    const child = spawn(process.execPath, [
      '--input-type=module',
      '-e',
      script,
    ]);
    context.after(() => child.stderr.destroy());

    // The bundler shares this pipe, which therefore closes only when both have ended.
    assert.deepEqual(await once(child, 'close'), [0, null]);
  },
);

test(
  'it creates its database and starts empty, and a second run with samples adds nothing',
  {timeout: 180_000},
  async context => {
    const database = await createThrowawayDatabase();
    await database.drop();
    const MEDIA_DIR = await mkdtemp(path.join(tmpdir(), 'dallal-media-'));
    context.after(() =>
      Promise.all([database.drop(), rm(MEDIA_DIR, {recursive: true})]),
    );

    const showsSeenBy = async (identifier, ...flags) => {
      const run = runDev({DATABASE_URL: database.url, MEDIA_DIR}, ...flags);
      const printed = async pattern => {
        while (!pattern.test(run.output)) {
          assert.equal(run.child.exitCode, null, run.output);
          await Promise.race([
            once(run.child.stdout, 'data', {signal: context.signal}),
            run.closed,
          ]);
        }
        return run.output.match(pattern)[1];
      };
      try {
        const url = await printed(/Open (\S+)\/preview\//);
        const visitor = createClient(url);
        assert.match(await visitor.get('/'), /Dallal preview/);
        await visitor.post('/auth/request', {identifier});
        const code = await printed(/code for \S+ (\d{6})/);
        const user = createClient(
          url,
          (await visitor.post('/auth/verify', {identifier, code})).token,
        );
        const lists = await Promise.all(
          ['live', 'upcoming'].map(tab => user.get(`/shows?tab=${tab}`)),
        );
        return lists.flatMap(({rows}) => rows.map(show => show.id)).sort();
      } finally {
        run.child.kill();
        await run.closed;
      }
    };

    assert.deepEqual(await showsSeenBy('first@example.com'), []);
    const shows = await showsSeenBy('second@example.com', '--sample');
    assert.equal(shows.length, 6);
    assert.deepEqual(await showsSeenBy('third@example.com', '--sample'), shows);
  },
);
