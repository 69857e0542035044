import pg from 'pg';

/** No wait is endless: a stalled database, or a process that died holding a lock, ends in an error. */
export const connectionOptions = connectionString => ({
  connectionString,
  application_name: 'dallal',
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  connectionTimeoutMillis: 10_000,
  statement_timeout: 10_000,
  query_timeout: 12_000,
  idle_in_transaction_session_timeout: 10_000,
});

export const openPool = ({url, log, ...options}) => {
  const pool = new pg.Pool({...connectionOptions(url), ...options});
  // A dropped connection ends the process unless both the pool and each client have a listener.
  pool.on('error', err => log.debug({err}, 'idle database connection lost'));
  pool.on('connect', client =>
    client.on('error', err => log.warn({err}, 'database connection lost')),
  );
  return pool;
};
