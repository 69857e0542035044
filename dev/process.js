import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import {createInterface} from 'node:readline';
import {DEV_ENVIRONMENT} from './server.js';

const {scripts} = createRequire(import.meta.url)('../package.json');
const [, ...ARGUMENTS] = scripts.server.split(' ');
const LINES_KEPT = 200;

/** Runs the release server as `npm run server` does, with no stand-in. Rejects with its output if it does not start. */
export const spawnServer = (environment, nodeOptions = []) =>
  new Promise((resolve, reject) => {
    const child = spawn(process.execPath, [...nodeOptions, ...ARGUMENTS], {
      cwd: new URL('..', import.meta.url),
      env: {
        ...process.env,
        ...DEV_ENVIRONMENT,
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
        ...environment,
      },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    const exited = once(child, 'close').then(([code]) => code);
    const lastLines = [];

    /** Gives the exit code. */
    const stop = (signal = 'SIGTERM') => {
      child.kill(signal);
      return exited;
    };

    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        if (lastLines.push(line) > LINES_KEPT) {
          lastLines.shift();
        }
        const url = /listening at (http[^"]+)/.exec(line)?.[1];
        if (url) {
          resolve({url, child, lastLines, stop});
        }
      });
    }
    exited.then(() => reject(new Error(lastLines.join('\n'))));
  });
