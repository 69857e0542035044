import {Registry} from 'prom-client';
import {openDatabase} from '../db/database.js';
import {migrate} from '../db/migrate.js';
import {createHttp} from './http.js';
import {createJobs} from './jobs.js';
import {addMonitoring} from './monitoring.js';
import {createPeers} from './peers.js';
import {createQuotas} from './quotas.js';
import {shareRates} from './rate.js';
import {createRefresh} from './refresh.js';
import {createSockets} from './sockets.js';

const inTurn = async steps => {
  for (const step of steps) {
    await step();
  }
};

/** What every feature stands on, and the order in which it all starts and stops. */
export const createCore = async ({settings, clock, logStream}) => {
  const http = await createHttp({settings, logStream});
  const {log} = http;
  const db = openDatabase({url: settings.databaseUrl, log, max: 8});
  const sockets = createSockets({http, clock, log});
  const peers = createPeers({settings, sockets, log});
  const jobs = createJobs({settings, clock, log});
  const quotas = createQuotas({settings, log, jobs});
  const starts = [];
  const stops = [];
  const onStart = step => starts.push(step);
  const onStop = step => stops.unshift(step);

  const core = {
    settings,
    clock,
    log,
    http,
    db,
    sockets,
    peers,
    jobs,
    quotas,
    onStart,
    onStop,
    metrics: new Registry(),
    refresh: createRefresh({sockets, clock, onStop}),

    /** Migrates, starts the features and listens. Gives the address. */
    async start() {
      await migrate(settings.databaseUrl, log);
      await inTurn([peers.start, jobs.start, ...starts]);
      return http.listen({
        host: settings.host,
        port: settings.port,
        backlog: 4096,
      });
    },

    /** Takes no more requests, lets each feature finish what it has taken, then lets go of the sockets. */
    async stop() {
      const requestsAnswered = http.close();
      await inTurn([jobs.stop, ...stops]);
      await Promise.all([sockets.io.close(), requestsAnswered]);
      await Promise.all([peers.stop(), quotas.close(), db.close()]);
    },
  };
  addMonitoring(core);
  shareRates(core);
  return core;
};
