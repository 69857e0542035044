import {after, test} from 'node:test';
import {audit} from '../support/audit.js';
import {openBareDatabase} from '../support/engines.js';
import {playShow} from '../support/simulation.js';

const {SIMULATION_SEED = '1', SIMULATION_SHOWS} = process.env;
const FIRST_SEED = Number(SIMULATION_SEED);
const SHOWS = Number(SIMULATION_SHOWS ?? 2000);
// A slow machine plays fewer, unless a number was asked for.
const PATIENCE_MS = SIMULATION_SHOWS ? Infinity : 35_000;
const SHOWS_AT_ONCE = 4;
const SHOWS_IN_AN_AUDIT = 100;

const db = await openBareDatabase();
after(db.close);

const naming = seed => cause => {
  throw new Error(
    `Replay with SIMULATION_SEED=${seed} SIMULATION_SHOWS=1\n${cause.message}`,
    {cause},
  );
};

const playAll = async seeds => {
  const remaining = seeds.values();
  const shows = [];
  const playInTurn = async () => {
    for (const seed of remaining) {
      shows.push({seed, ...(await playShow(db, seed).catch(naming(seed)))});
    }
  };
  await Promise.all(Array.from({length: SHOWS_AT_ONCE}, playInTurn));
  return shows;
};

const auditAll = shows =>
  audit(db, {
    showIds: shows.map(show => show.showId),
    bids: shows.flatMap(show => show.bids),
  });

test('random shows on two engines, with replies lost, all pass the audit', async context => {
  const stopAt = Date.now() + PATIENCE_MS;
  let played = 0;
  while (played < SHOWS && Date.now() < stopAt) {
    const seeds = Array.from(
      {length: Math.min(SHOWS_IN_AN_AUDIT, SHOWS - played)},
      (_, n) => FIRST_SEED + played + n,
    );
    const shows = await playAll(seeds);
    await auditAll(shows).catch(async error => {
      for (const show of shows) {
        await auditAll([show]).catch(naming(show.seed));
      }
      throw error;
    });
    played += seeds.length;
  }
  context.diagnostic(`${played} shows, from seed ${FIRST_SEED}`);
});
