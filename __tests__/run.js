// `npm test`: runs every suite, or those named, to the end, and sums them in one line.
import {execFile} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {stripVTControlCharacters} from 'node:util';
import {createThrowawayDatabase} from '../dev/database.js';
import {shareBundle} from './support/browserBundle.js';
import {findChromium} from './support/browserChromium.js';
import {inProject} from './support/project.js';

const GIVE_UP_AFTER_MS = 20 * 60_000;

const checkPostgres = async () => (await createThrowawayDatabase()).drop();

const filesOf = suite =>
  readdirSync(inProject('__tests__', suite))
    .filter(file => file.endsWith('.test.js'))
    .map(file => ({
      name: `${suite}/${file}`,
      args: ['--test-reporter=spec', `__tests__/${suite}/${file}`],
      counts: {
        passed: /^ℹ pass (\d+)/m,
        failed: /^ℹ fail (\d+)/m,
        skipped: /^ℹ skipped (\d+)/m,
      },
    }));

const JEST = {
  name: 'app',
  args: ['node_modules/.bin/jest', '--runInBand'],
  counts: {
    passed: /^Tests:.* (\d+) passed/m,
    failed: /^Tests:.* (\d+) failed/m,
    skipped: /^Tests:.* (\d+) skipped/m,
  },
};

const SUITES = {
  journeys: {
    jobs: filesOf('journeys'),
    needs: [findChromium, checkPostgres, shareBundle],
  },
  app: {jobs: [JEST], needs: []},
  rules: {jobs: filesOf('rules'), needs: []},
  server: {jobs: filesOf('server'), needs: [checkPostgres]},
  faults: {jobs: filesOf('faults'), needs: [checkPostgres]},
  release: {jobs: filesOf('release'), needs: [checkPostgres]},
};

const prepare = async names => {
  const suites = names.map(name => {
    if (!Object.hasOwn(SUITES, name)) {
      throw new Error(
        `There is no suite "${name}".\nChoose from: ${Object.keys(SUITES).join(', ')}`,
      );
    }
    return SUITES[name];
  });
  for (const need of new Set(suites.flatMap(suite => suite.needs))) {
    await need();
  }
  return suites.flatMap(suite => suite.jobs);
};

const tally = ({passed, failed, skipped}) =>
  `${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}`;

const runJob = ({name, args, counts}) =>
  new Promise(resolve => {
    const options = {
      cwd: inProject(),
      maxBuffer: Infinity,
      timeout: GIVE_UP_AFTER_MS,
      killSignal: 'SIGKILL',
    };
    execFile(process.execPath, args, options, (error, stdout, stderr) => {
      const output = stripVTControlCharacters(stdout + stderr);
      const count = kind => Number(output.match(counts[kind])?.[1] ?? 0);
      resolve({
        name,
        output: error?.killed ? `${output}\nIt never ended.` : output,
        passed: count('passed'),
        // A file that crashes or hangs has counted no failure of its own.
        failed: error ? count('failed') || 1 : 0,
        skipped: count('skipped'),
      });
    });
  });

const named = process.argv.slice(2);
const queue = await prepare(named.length ? named : Object.keys(SUITES)).catch(
  error => {
    console.error(error.message);
    process.exit(1);
  },
);
const total = {passed: 0, failed: 0, skipped: 0};
const failedJobs = [];

const work = async takeNext => {
  while (queue.length > 0) {
    const began = Date.now();
    const result = await runJob(takeNext());
    const seconds = Math.round((Date.now() - began) / 1000);
    console.log(
      `${result.failed ? '✖' : '✔'} ${result.name}: ${tally(result)} (${seconds} s)`,
    );
    if (result.failed) {
      failedJobs.push(result.name);
      console.log(result.output);
    }
    for (const kind of Object.keys(total)) {
      total[kind] += result[kind];
    }
  }
};

// Three at a time fit PostgreSQL's default of 100 connections. Starting from both
// ends sets the longest jobs going first, and leaves the short ones to even out the finish.
await Promise.all([
  work(() => queue.shift()),
  work(() => queue.shift()),
  work(() => queue.pop()),
]);

if (failedJobs.length > 0) {
  console.log(`\nFailed: ${failedJobs.join(', ')}`);
  process.exitCode = 1;
}
console.log(`\n${tally(total)}`);
