import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createClient, signIn} from '../../dev/client.js';
import {createThrowawayDatabase} from '../../dev/database.js';
import {buildWithStandIns} from '../../dev/server.js';
import {until} from '../../dev/waiting.js';
import {listenTo} from './socket.js';

let people = 0;

/**
 * The real server with stand-ins, on a free port and a throwaway database.
 * Name another's `DATABASE_URL` and `MEDIA_DIR` in `environment` to run beside it.
 */
export const startServer = async ({
  environment = {},
  beforeStart,
  ...handIns
} = {}) => {
  const database = environment.DATABASE_URL
    ? undefined
    : await createThrowawayDatabase();
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'dallal-media-'));
  const server = await buildWithStandIns(
    {
      DATABASE_URL: database?.url,
      MEDIA_DIR: mediaDir,
      PORT: '0',
      ...environment,
    },
    handIns,
  );
  await beforeStart?.(server);
  const url = await server.start();
  const sockets = [];

  const connect = ({token}) => {
    sockets.push(createClient(url, token).socket({reconnection: false}));
    return listenTo(sockets.at(-1));
  };

  const jobsDone = () =>
    until(
      async () =>
        !(await server.db.row(
          'SELECT true FROM graphile_worker.jobs WHERE run_at <= now() AND attempts < max_attempts OR locked_at IS NOT NULL',
        )),
      'due jobs',
    );

  return {
    ...server,
    url,
    connect,
    jobsDone,
    visitor: createClient(url),
    signIn: identifier => signIn(url, server.inbox, identifier),

    /** A signed-in user with a profile. */
    async person(displayName, {identifier, ...choices} = {}) {
      people += 1;
      const profile = {
        displayName,
        phone: `+965${50_000_000 + people}`,
        ...choices,
      };
      const user = await signIn(
        url,
        server.inbox,
        identifier ?? `person${people}@example.com`,
      );
      await user.patch('/me', profile);
      return {...user, ...profile, connect: () => connect(user)};
    },

    /** Moves the server's clock and its waiting jobs forward, and lets those that fall due run. */
    async advance(ms) {
      await server.db.rows(
        `SELECT FROM graphile_worker.jobs j,
           graphile_worker.reschedule_jobs(ARRAY[j.id], run_at := j.run_at - $1 * interval '1 millisecond')`,
        [ms],
      );
      server.clock.advance(ms);
      await jobsDone();
    },

    async runJob(name) {
      await server.jobs.add(server.db, name);
      await jobsDone();
    },

    async stop() {
      sockets.forEach(socket => socket.close());
      await server.stop();
      await Promise.all([
        database?.drop(),
        rm(mediaDir, {recursive: true, force: true}),
      ]);
    },
  };
};
