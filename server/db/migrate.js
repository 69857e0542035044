import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';

/** Brings the database up to date. A second process waits for the first, then finds nothing to do. */
export const migrate = (databaseUrl, log) =>
  runner({
    databaseUrl,
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: message => log.debug(message),
  });
