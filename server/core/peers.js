import {createAdapter} from '@socket.io/postgres-adapter';
import pg from 'pg';
import {connectionOptions, openPool} from '../db/pool.js';

/**
 * Word between server processes, through Socket.IO's PostgreSQL adapter. A message is
 * only a hint: what is sent while a process is not listening is lost, so `onGap`
 * tells it when to read the database again.
 */
export const createPeers = ({settings, sockets: {io}, log}) => {
  const report = err => log.warn({err}, 'message between processes failed');
  // One connection, so that messages leave in the order they were sent.
  const pool = openPool({url: settings.databaseUrl, log, max: 1});
  const gapListeners = [];
  let listener;
  let stopped = false;

  const guarded = task => payload =>
    Promise.resolve(payload).then(task).catch(report);

  // The adapter neither handles an error of its listening client nor releases a dead
  // one, so that client is made here, outside the pool.
  const connect = async onListening => {
    if (stopped || listener) {
      // The adapter can retry twice for one drop, or after it is closed. Such a retry gets no answer.
      return new Promise(() => {});
    }
    const client = new pg.Client(connectionOptions(settings.databaseUrl));
    listener = client;
    client.on('error', report);
    client.once('end', () => {
      listener = undefined;
    });
    await client.connect();
    client.once('drain', onListening);
    return Object.assign(client, {release: () => client.end()});
  };

  return {
    /** Tells the other processes, and not this one. */
    tell(name, payload) {
      io.serverSideEmit(name, payload);
    },
    /** The same for something bulky, which a process that has heard of no other need not send. */
    async tellIfAny(name, payload) {
      if ((await io.sockets.adapter.serverCount().catch(report)) > 1) {
        io.serverSideEmit(name, payload);
      }
    },
    on(name, handle) {
      io.on(name, guarded(handle));
    },
    onGap(reread) {
      gapListeners.push(guarded(reread));
    },

    start: () =>
      new Promise(resolve => {
        const onListening = () => {
          gapListeners.forEach(reread => reread());
          resolve();
        };
        io.adapter(
          createAdapter(
            {connect: () => connect(onListening), query: pool.query.bind(pool)},
            {errorHandler: report},
          ),
        );
      }),

    async stop() {
      stopped = true;
      await Promise.all([listener?.end(), pool.end()]);
    },
  };
};
