import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {DEV_ENVIRONMENT} from './server.js';

const MAIN = fileURLToPath(new URL('../server/main.js', import.meta.url));
const LINES_KEPT = 200;

/** Runs the release server, with no stand-in, as a process of its own. Rejects with its output if it does not start. */
export const spawnServer = (environment, nodeOptions = []) =>
  new Promise((resolve, reject) => {
    const child = spawn(process.execPath, [...nodeOptions, MAIN], {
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
