import pg from 'pg';
import {openPool} from './pool.js';

const {INT8, TIMESTAMPTZ} = pg.types.builtins;
const parseTime = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows come out ready for the wire: times in ISO 8601, counts as numbers, amounts as decimal strings.
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(TIMESTAMPTZ, text => parseTime(text).toISOString());

const camelCase = name =>
  name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** A statement is SQL text, or `{name, text}` to have it prepared once a connection. */
const queriesOn = connection => {
  const rows = async (statement, values) => {
    const config =
      typeof statement === 'string' ? {text: statement} : statement;
    const result = await connection.query({
      ...config,
      values,
      rowMode: 'array',
    });
    const names = result.fields.map(field => camelCase(field.name));
    return result.rows.map(cells => {
      const row = {};
      names.forEach((name, column) => {
        row[name] = cells[column];
      });
      return row;
    });
  };
  return {
    rows,
    row: async (statement, values) => (await rows(statement, values))[0],
  };
};

export const openDatabase = options => {
  const pool = openPool({...options, types});

  /** Runs `work(tx)` in one transaction. What it gives `tx.afterCommit` runs only once that is durable. */
  const transaction = async work => {
    const client = await pool.connect();
    const followUps = [];
    let result;
    try {
      await client.query('BEGIN');
      result = await work({
        ...queriesOn(client),
        afterCommit: step => followUps.push(step),
      });
      await client.query('COMMIT');
      client.release();
    } catch (error) {
      // Releasing with the rollback's error discards a connection that is broken.
      client.query('ROLLBACK').then(() => client.release(), client.release);
      throw error;
    }
    for (const step of followUps) {
      await step();
    }
    return result;
  };

  return {...queriesOn(pool), transaction, close: () => pool.end()};
};
