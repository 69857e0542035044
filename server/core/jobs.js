import {Logger, run} from 'graphile-worker';
import {openPool} from '../db/pool.js';
import {createPacer} from './pacer.js';

const WORKERS = 2;
const RESTART_EVERY_MS = 1000;
const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
};

// The library would leave a killed process's jobs locked for four hours, long after an alert
// is any use. No living process holds one of ours for a minute, and all are safe to repeat.
const RECLAIM = `
  SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by)) FROM graphile_worker.jobs
  WHERE locked_at < now() - interval '1 minute'`;

const SWEEP_FAILED = `
  SELECT FROM graphile_worker.complete_jobs(ARRAY(
    SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND updated_at < now() - interval '1 week'))`;

/** Timed work that survives a restart and runs on one process, on graphile-worker. A job that throws is retried. */
export const createJobs = ({settings, clock, log}) => {
  const pool = openPool({url: settings.databaseUrl, log, max: WORKERS + 1});
  const taskList = {};
  const crontab = [];
  let runner;
  let failedWorkersId;

  const define = (name, task) => {
    taskList[name] = async payload => {
      await task(payload);
    };
  };
  const every = (schedule, name, task) => {
    define(name, task);
    crontab.push(`${schedule} ${name} ?max=1`);
  };
  every('* * * * *', 'reclaim_jobs', () => pool.query(RECLAIM));
  every('29 3 * * *', 'sweep_jobs', () => pool.query(SWEEP_FAILED));

  const start = async () => {
    runner = await run({
      pgPool: pool,
      taskList,
      crontab: crontab.join('\n'),
      concurrency: WORKERS,
      pollInterval: 1000,
      noHandleSignals: true,
      logger: new Logger(
        () => (level, message) => log[LOG_LEVELS[level]](message),
      ),
      // A connection can drop while a job's end is being recorded. By default that is an unhandled
      // rejection, which ends the process. With these the runner stops instead, and says so.
      preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    });
    runner.events.once('pool:fatalError', ({workerPool}) => {
      runner = undefined;
      failedWorkersId = workerPool.id;
      restart.request();
    });
  };
  const restart = createPacer({clock, log}, RESTART_EVERY_MS, async () => {
    await pool.query('SELECT graphile_worker.force_unlock_workers($1)', [
      [failedWorkersId],
    ]);
    await start();
  });

  return {
    define,
    every,
    start,

    /** Queues a job with the caller's transaction. One that is waiting under the same `key` is replaced. */
    add: (tx, name, payload = {}, {runAt = clock.now(), key} = {}) =>
      tx.rows(
        `SELECT FROM graphile_worker.add_job($1, $2::json,
           run_at := clock_timestamp() + $3 * interval '1 millisecond', job_key := $4)`,
        [name, JSON.stringify(payload), runAt - clock.now(), key],
      ),

    remove: (tx, key) =>
      tx.rows('SELECT FROM graphile_worker.remove_job($1)', [key]),

    async stop() {
      await restart.stop();
      await runner?.stop();
      await pool.end();
    },
  };
};
