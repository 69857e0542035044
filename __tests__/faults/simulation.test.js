import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {audit} from '../../dev/audit.js';
import {openBareDatabase} from '../support/engines.js';
import {playShow} from '../support/simulation.js';

const {SIMULATION_SEED = '1', SIMULATION_SHOWS} = process.env;
const FIRST_SEED = Number(SIMULATION_SEED);
const SHOWS_AT_ONCE = 6;
const SHOWS_IN_AN_AUDIT = 100;

const db = await openBareDatabase();
after(db.close);

const naming = seed => cause => {
  throw new Error(
    `Replay with SIMULATION_SEED=${seed} SIMULATION_SHOWS=1\n${cause.message}`,
    {cause},
  );
};

const playAll = async (seeds, choices) => {
  const remaining = seeds.values();
  const shows = [];
  const playInTurn = async () => {
    for (const seed of remaining) {
      shows.push({
        seed,
        ...(await playShow(db, seed, choices).catch(naming(seed))),
      });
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

/** A slow machine plays fewer than `most`, unless a number was asked for. */
const simulate = async (context, {most, seconds, racing}) => {
  const wanted = Number(SIMULATION_SHOWS ?? most);
  const stopAt = SIMULATION_SHOWS ? Infinity : Date.now() + seconds * 1000;
  let played = 0;
  while (played < wanted && Date.now() < stopAt) {
    const seeds = Array.from(
      {length: Math.min(SHOWS_IN_AN_AUDIT, wanted - played)},
      (_, n) => FIRST_SEED + played + n,
    );
    const shows = await playAll(seeds, {racing});
    await auditAll(shows).catch(async error => {
      for (const show of shows) {
        await auditAll([show]).catch(naming(show.seed));
      }
      throw error;
    });
    played += seeds.length;
  }
  context.diagnostic(`${played} shows, from seed ${FIRST_SEED}`);
};

test('random shows on two engines, with replies lost, all pass the audit', context =>
  simulate(context, {most: 2000, seconds: 24}));

test("so do they when PostgreSQL's locks settle the races, which a replay may not repeat", context =>
  simulate(context, {most: 500, seconds: 5, racing: true}));

test('a seed plays the same show each time, bid for bid', async () => {
  const historyOf = async seed =>
    db.rows(
      `SELECT i.position, i.status, i.version, u.display_name, b.amount, b.seq, b.created_at, b.voided_at
       FROM items i LEFT JOIN bids b ON b.item_id = i.id AND b.accepted LEFT JOIN users u ON u.id = b.bidder_id
       WHERE i.show_id = $1 ORDER BY i.position, b.seq`,
      [(await playShow(db, seed)).showId],
    );
  for (let seed = 1; seed <= 25; seed += 1) {
    assert.deepEqual(...(await Promise.all([seed, seed].map(historyOf))));
  }
});
