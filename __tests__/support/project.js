import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

const ROOT = path.join(import.meta.dirname, '../..');

export const run = promisify(execFile);

export const inProject = (...parts) => path.join(ROOT, ...parts);

export const readProjectFile = (...parts) =>
  readFileSync(inProject(...parts), 'utf8');

/** Runs React Native's command line, with `settings` added to its environment. */
export const reactNative = (args, settings) =>
  run(inProject('node_modules/.bin/react-native'), args, {
    cwd: ROOT,
    env: {...process.env, ...settings},
  });
