import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createThrowawayDatabase} from '../../dev/database.js';
import {spawnServer} from '../../dev/process.js';
import {hashToken} from '../../server/accounts/sessions.js';
import {openDatabase} from '../../server/db/database.js';
import {openRelay} from './relay.js';

/** A throwaway database, for release servers to be started on. Each reaches it through a relay of its own. */
export const openCluster = async environment => {
  const database = await createThrowawayDatabase();
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'dallal-media-'));
  const db = openDatabase({url: database.url, log: console, max: 2});
  const servers = [];

  return {
    db,

    async startProcess() {
      const toDatabase = await openRelay(database.url);
      const server = await spawnServer({
        DATABASE_URL: toDatabase.url,
        MEDIA_DIR: mediaDir,
        ...environment,
      }).catch(error => {
        toDatabase.close();
        throw error;
      });
      servers.push({...server, toDatabase});
      return servers.at(-1);
    },

    /** Gives a user a profile, a session, and a phone that takes alerts. */
    async signIn({id}) {
      const token = randomUUID();
      await db.rows(
        `WITH profile AS (UPDATE users SET phone = '+96550000001', auth_subject = id || '@example.com' WHERE id = $1),
           session AS (INSERT INTO sessions (user_id, token_hash) VALUES ($1, $2) RETURNING id)
         INSERT INTO device_tokens (token, platform, user_id, session_id) SELECT id, 'android', $1, id FROM session`,
        [id, hashToken(token)],
      );
      return {id, token};
    },

    async close() {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      servers.forEach(server => server.toDatabase.close());
      await db.close();
      await Promise.all([database.drop(), rm(mediaDir, {recursive: true})]);
    },
  };
};
