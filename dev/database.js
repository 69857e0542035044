import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import pg from 'pg';

const DEV_DATABASE = 'dallal_dev';
const DEBIAN_SOCKET = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';
const DATABASE_IN_URL = /^(\w+:\/\/[^/?]*)\/?([^?]*)/;

const run = async (connectionString, sql, values) => {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
};

/** The logins of the usual local installs, narrowed by any of the PG variables. */
const usualAddresses = ({PGHOST, PGPORT, PGUSER, PGPASSWORD}) =>
  (PGHOST ? [PGHOST] : ['127.0.0.1', DEBIAN_SOCKET]).flatMap(host =>
    (PGUSER ? [PGUSER] : ['postgres', userInfo().username]).map(user => {
      const login = [user, PGPASSWORD || 'postgres']
        .map(encodeURIComponent)
        .join(':');
      return `postgres://${login}@${encodeURIComponent(host)}:${PGPORT || 5432}/postgres`;
    }),
  );

// When none works the first is given, so that its error is the one reported.
const firstWorking = async addresses => {
  for (const address of addresses) {
    if (await run(address, 'SELECT').catch(() => false)) {
      return address;
    }
  }
  return addresses[0];
};

/** The PostgreSQL server that development, tests and benchmarks make their databases on. */
const POSTGRES_URL =
  process.env.DATABASE_URL || (await firstWorking(usualAddresses(process.env)));

const urlOfDatabase = name => {
  // pg also takes a login with no host after it, which URL does not.
  const isAddress =
    /^postgres(ql)?:\/\//.test(POSTGRES_URL) &&
    URL.canParse(POSTGRES_URL.replace('@/', '@host/'));
  if (!isAddress) {
    throw new Error(
      'DATABASE_URL is not a PostgreSQL address.\nUnset it, or write it as postgres://user:password@host:5432, with any # / or ? in the password percent-encoded',
    );
  }
  return POSTGRES_URL.replace(DATABASE_IN_URL, `$1/${name}`);
};

const explain = error => {
  const {host, port, user} = new pg.Client(POSTGRES_URL);
  const example = 'DATABASE_URL=postgres://user:password@127.0.0.1:5432';
  if (error.code === '42501') {
    return `The PostgreSQL user "${user}" may not create a database.\nAs a superuser, run: ALTER ROLE "${user}" CREATEDB`;
  }
  if (/^28/.test(error.code) || /password/i.test(error.message)) {
    return `PostgreSQL at ${host}:${port} refused the login of "${user}".\nName one that it accepts: ${example}`;
  }
  if (!(error instanceof pg.DatabaseError)) {
    return `PostgreSQL does not answer at ${host}:${port}.\nStart it, or say where it runs: ${example}`;
  }
};

const advise = error => {
  error.message = explain(error) ?? error.message;
  throw error;
};

/** Runs one statement outside any database of ours. */
export const administer = (sql, values) =>
  run(urlOfDatabase('postgres'), sql, values).catch(advise);

const createDatabase = name =>
  administer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
  );

/** Gives the address of the database that DATABASE_URL names, or else of dallal_dev. Creates it if need be. */
export const prepareDevDatabase = async () => {
  const name =
    process.env.DATABASE_URL?.match(DATABASE_IN_URL)?.[2] || DEV_DATABASE;
  await run(urlOfDatabase(name), 'SELECT').catch(error =>
    error.code === NO_SUCH_DATABASE
      ? createDatabase(decodeURI(name))
      : advise(error),
  );
  return urlOfDatabase(name);
};

export const createThrowawayDatabase = async () => {
  const name = `dallal_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return {
    name,
    url: urlOfDatabase(name),
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
};
