import {Logger, run} from 'graphile-worker';
import {openPool} from '../db/pool.js';

const WORKERS = 2;
const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
};

/** Timed work that survives a restart and runs on one process, on graphile-worker. A job that throws is retried. */
export const createJobs = ({settings, clock, log}) => {
  const pool = openPool({url: settings.databaseUrl, log, max: WORKERS + 1});
  const taskList = {};
  const crontab = [];
  let runner;

  const define = (name, task) => {
    taskList[name] = async payload => {
      await task(payload);
    };
  };

  return {
    define,

    every(schedule, name, task) {
      define(name, task);
      crontab.push(`${schedule} ${name} ?max=1`);
    },

    /** Queues a job with the caller's transaction. One that is waiting under the same `key` is replaced. */
    add: (tx, name, payload = {}, {runAt = clock.now(), key} = {}) =>
      tx.rows(
        `SELECT FROM graphile_worker.add_job($1, $2::json,
           run_at := clock_timestamp() + $3 * interval '1 millisecond', job_key := $4)`,
        [name, JSON.stringify(payload), runAt - clock.now(), key],
      ),

    remove: (tx, key) =>
      tx.rows('SELECT FROM graphile_worker.remove_job($1)', [key]),

    async start() {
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
      });
    },

    async stop() {
      await runner?.stop();
      await pool.end();
    },
  };
};
