import {randomBytes} from 'node:crypto';
import pg from 'pg';

/** The PostgreSQL server that development, tests and benchmarks make their databases on. */
export const POSTGRES_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@127.0.0.1:5432/dallal_dev';

export const urlOfDatabase = name =>
  POSTGRES_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

/** Runs one statement outside any database of ours. */
export const administer = async (sql, values) => {
  const client = new pg.Client({
    connectionString: urlOfDatabase('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
};

export const createThrowawayDatabase = async () => {
  const name = `dallal_test_${randomBytes(6).toString('hex')}`;
  await administer(
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`,
  );
  return {
    name,
    url: urlOfDatabase(name),
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
};
