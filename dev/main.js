// `npm run dev`: checks what the server needs, then keeps serve.js running on the newest code.
import {fork} from 'node:child_process';
import {once} from 'node:events';
import net from 'node:net';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {watch} from 'chokidar';
import {prepareDevDatabase} from './database.js';

const ROOT = path.dirname(import.meta.dirname);
const SERVER_SOURCES = ['server', 'rules', 'dev'];
const HOST = process.env.HOST || '127.0.0.1';
const PORT = Number(process.env.PORT || 4600);

const checkPort = async () => {
  const probe = net.createServer().listen(PORT, HOST);
  await once(probe, 'listening').catch(error => {
    throw error.code === 'EADDRINUSE'
      ? new Error(
          `Port ${PORT} is taken.\nStop the program that has it, or choose another: PORT=${PORT + 1} npm run dev`,
        )
      : error;
  });
  await once(probe.close(), 'close');
};

const keepServing = env => {
  let server;
  let hasChanged = false;

  const start = () => {
    server = fork(new URL('serve.js', import.meta.url), process.argv.slice(2), {
      env,
    });
    server.once('exit', () => {
      if (server.killed) {
        start();
      } else if (hasChanged) {
        server = null;
        console.error(
          'The server has stopped. It starts again at the next change.',
        );
      } else {
        process.exit(1);
      }
    });
  };

  start();
  watch(SERVER_SOURCES, {
    cwd: ROOT,
    ignoreInitial: true,
    ignored: /node_modules/,
  }).on('all', (event, file) => {
    hasChanged = true;
    if (!server) {
      start();
    } else if (!server.killed) {
      console.log(`${file} changed.`);
      server.kill();
    }
  });
};

try {
  parseArgs({options: {sample: {type: 'boolean'}}});
  await checkPort();
  keepServing({
    MEDIA_DIR: path.join(ROOT, '.data/media'),
    ...process.env,
    DATABASE_URL: await prepareDevDatabase(),
  });
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
