import {setImmediate as nextTurn} from 'node:timers/promises';
import {administer, createThrowawayDatabase} from '../../dev/database.js';
import {openAuctionDatabase} from '../../server/auction/auction.js';
import {createEngine} from '../../server/auction/engine.js';
import {migrate} from '../../server/db/migrate.js';

export const LOST_REPLY = new Error('Connection terminated unexpectedly');

const nothing = () => {};

/** A migrated database with the auction's own pool, and no server around it. */
export const openBareDatabase = async () => {
  const {name, url, drop} = await createThrowawayDatabase();
  const log = {debug: nothing, warn: nothing};
  // PostgreSQL itself never crashes in these tests, so they need not wait for its disk.
  await administer(`ALTER DATABASE ${name} SET synchronous_commit = off`);
  await migrate(url, log);
  const db = openAuctionDatabase({settings: {databaseUrl: url}, log});
  return {...db, close: () => db.close().then(drop)};
};

/** A live KWD show with a step of 5, whose items start at 100. Gives `{showId, seller, buyers, itemIds}`. */
export const insertShow = async (db, {buyers = 4, reserves = [null]} = {}) => {
  const {users, ...ids} = await db.row(
    {
      name: 'insert_show',
      text: `
        WITH people AS (INSERT INTO users (display_name) SELECT 'User ' || n FROM generate_series(0, $1) n RETURNING id),
        show AS (
          INSERT INTO shows (seller_id, title, categories, currency, status, started_at, quick_bids)
          SELECT id, 'Watches', '{Watches}', 'KWD', 'live', now(), '{5.000}' FROM people LIMIT 1 RETURNING id
        ),
        lots AS (
          INSERT INTO items (show_id, position, title, photo_urls, start_price, reserve_price)
          SELECT show.id, n, 'Watch', '{}', 100.000, reserve
          FROM show, unnest($2::numeric[]) WITH ORDINALITY r (reserve, n) RETURNING id
        )
        SELECT id AS show_id, ARRAY(SELECT id FROM people) AS users, ARRAY(SELECT id FROM lots) AS item_ids FROM show`,
    },
    [buyers, reserves],
  );
  const [seller, ...rest] = users.map(id => ({id}));
  return {...ids, seller, buyers: rest};
};

/** The same database, except that each call's work is done and its reply lost whenever `loses()` says so. */
export const losingReplies = (db, loses) => {
  const lossy =
    call =>
    async (...args) => {
      const reply = await call(...args);
      if (loses()) {
        throw LOST_REPLY;
      }
      return reply;
    };
  return {row: lossy(db.row), transaction: lossy(db.transaction)};
};

/**
 * The same database, except that calls reach it, and replies come back, one at a time.
 * Of those that are waiting, the numbers in `picks` choose which goes next.
 */
export const inChosenOrder = (db, picks) => {
  const waiting = [];
  let line = Promise.resolve();
  let turns = 0;

  const takeTurn = async () => {
    // All that can happen without the database happens first.
    await nextTurn();
    const pick = picks[turns++ % picks.length] % waiting.length;
    const [{work, resolve, reject}] = waiting.splice(pick, 1);
    await work().then(resolve, reject);
  };
  const inTurn = work =>
    new Promise((resolve, reject) => {
      waiting.push({work, resolve, reject});
      line = line.then(takeTurn);
    });
  const ordered =
    call =>
    (...args) =>
      inTurn(() => call(...args)).finally(() => inTurn(async () => {}));

  return {
    row: ordered(db.row),
    rows: ordered(db.rows),
    transaction: ordered(db.transaction),
  };
};

/** Two engines on one database, as two processes would have, and a clock that moves only by hand. */
export const createEngines = db => {
  const time = {now: Date.UTC(2027, 2, 1)};
  const soldItemIds = [];
  const failures = [];
  const unanswered = [new Set(), new Set()];

  const lastCallOf = other => async (showId, before) => {
    while ((await bare[other].waitingSince())[showId] < before) {
      await Promise.race(unanswered[other].size > 0 ? unanswered[other] : [0]);
    }
  };
  const bare = [0, 1].map(own =>
    createEngine({
      db,
      clock: {now: () => time.now},
      log: {warn: ({err}) => err === LOST_REPLY || failures.push(err)},
      alerts: {
        lotOpened: nothing,
        lotSold: (tx, itemId) => tx.afterCommit(() => soldItemIds.push(itemId)),
      },
      refresh: {users: nothing, lobby: nothing},
      lastCall: lastCallOf(1 - own),
      onCommit: nothing,
    }),
  );

  const watched =
    (call, calls) =>
    (...args) => {
      const answer = call(...args);
      const settled = Promise.allSettled([answer]).then(() =>
        calls.delete(settled),
      );
      calls.add(settled);
      return answer;
    };
  const engines = bare.map((engine, own) =>
    Object.fromEntries(
      Object.entries(engine).map(([name, call]) => [
        name,
        watched(call, unanswered[own]),
      ]),
    ),
  );
  return {
    engines,
    time,
    soldItemIds,
    failures,
    from: user => ({user, arrivedAt: time.now}),
  };
};
