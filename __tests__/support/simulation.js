import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {createStanding} from '../../server/auction/standing.js';
import {Refusal} from '../../server/core/refusal.js';
import {
  createEngines,
  inChosenOrder,
  insertShow,
  losingReplies,
  LOST_REPLY,
} from './engines.js';

const BUYERS = 4;
const WEIGHTS = {
  bid: 16,
  maximum: 6,
  repeat: 3,
  check: 1,
  wait: 3,
  close: 1,
  void: 2,
  mute: 1,
  block: 1,
  leave: 1,
};

const move = fc.record({
  kind: fc.oneof(
    ...Object.entries(WEIGHTS).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind),
      weight,
    })),
  ),
  buyer: fc.nat(BUYERS - 1),
  engine: fc.nat(1),
  size: fc.nat(15),
});

const script = fc.noBias(
  fc.record({
    lots: fc.array(
      fc.record({
        reserve: fc.option(fc.integer({min: 100, max: 180}), {freq: 2}),
        timerSec: fc.constantFrom(null, 15, 15),
      }),
      {minLength: 1, maxLength: 2},
    ),
    budget: fc.option(fc.integer({min: 90, max: 280}), {freq: 2}),
    lostReplies: fc.array(fc.nat(30), {maxLength: 3}),
    picks: fc.array(fc.nat(59), {minLength: 61, maxLength: 61}),
    /** The moves of a round race each other. */
    rounds: fc.array(fc.array(move, {minLength: 1, maxLength: 6}), {
      minLength: 1,
      maxLength: 5,
    }),
  }),
);

/** As a host or a job would: asks again if the reply was lost, and takes a refusal for an answer. */
const persist = async act => {
  try {
    await act();
    return true;
  } catch (error) {
    if (error === LOST_REPLY) {
      return persist(act);
    }
    assert.ok(error instanceof Refusal, error);
    return false;
  }
};

const assertAnswersHold = bids => {
  const firstAnswers = new Map();
  for (const {bidId, answer, wasBarred} of bids) {
    assert.deepEqual(
      answer,
      firstAnswers.get(bidId) ?? answer,
      'one id got two answers',
    );
    firstAnswers.set(bidId, answer);
    assert.ok(
      !(answer.ok && wasBarred),
      'a muted, blocked or deleted user placed a bid',
    );
  }
};

/**
 * Plays the show that `seed` stands for on two engines. Gives its id and its bids, for the audit.
 * The seed also settles every race, unless they are `racing`: left to PostgreSQL's locks.
 */
export const playShow = async (database, seed, {racing} = {}) => {
  const [{lots, budget, lostReplies, picks, rounds}] = fc.sample(script, {
    seed,
    numRuns: 1,
  });
  const db = racing ? database : inChosenOrder(database, picks);
  const {showId, seller, buyers, itemIds} = await insertShow(db, {
    buyers: BUYERS,
    reserves: lots.map(lot => lot.reserve),
  });
  let calls = 0;
  const {engines, time, from, soldItemIds, failures} = createEngines(
    losingReplies(db, () => lostReplies.includes(calls++)),
  );
  const sent = [];
  const bids = [];
  const barred = new Set();
  let opened = 0;
  let price;

  const openNext = async () => {
    const lot = {itemId: itemIds[opened], timerSec: lots[opened].timerSec};
    await persist(() => engines[opened % 2].openLot(lot, from(seller)));
    if (
      await db.row("SELECT true FROM items WHERE id = $1 AND status = 'open'", [
        lot.itemId,
      ])
    ) {
      opened += 1;
      price = 95;
    }
  };

  const send = async (engine, how, bid) => {
    const answer = await engine[how](bid, from(bid.buyer));
    return answer.code === 'bid_unconfirmed'
      ? send(engine, 'checkBid', bid)
      : bids.push({...bid, answer});
  };
  const sendAgain =
    how =>
    ({engine, size}) =>
      sent.length > 0 && send(engine, how, sent.at(-1 - (size % sent.length)));
  const barring = act => async turn => {
    await persist(() => act(turn));
    barred.add(turn.buyer);
  };

  const MOVES = {
    bid({engine, buyer, itemId, size}) {
      price += size;
      sent.push({
        itemId,
        buyer,
        amount: price,
        bidId: randomUUID(),
        wasBarred: barred.has(buyer),
      });
      return send(engine, 'placeBid', sent.at(-1));
    },
    // A buyer's maximums keep to one engine and never fall, as the audit needs.
    maximum({buyer, itemId, size}) {
      buyer.maximum = Math.max(buyer.maximum ?? 0, price + 5 * size);
      const maximum = {
        itemId: size % 3 ? itemId : itemIds.at(-1),
        amount: size ? buyer.maximum : null,
      };
      return engines[buyers.indexOf(buyer) % 2].setMaximum(
        maximum,
        from(buyer),
      );
    },
    repeat: sendAgain('placeBid'),
    check: sendAgain('checkBid'),
    wait({engine, size}) {
      time.now += 1500 * size;
      return persist(() =>
        engine.closeIfOverdue({
          showId,
          onClosed: lateMs => assert.ok(lateMs >= 0),
        }),
      );
    },
    close: ({engine, itemId}) =>
      persist(() => engine.closeLot({itemId}, from(seller))),
    void: ({engine, buyer, itemId}) =>
      persist(() => engine.voidBids({itemId, userId: buyer.id}, from(seller))),
    mute: barring(({engine, buyer}) =>
      engine.mute({showId, userId: buyer.id}, from(seller)),
    ),
    block: barring(async ({engine, buyer}) => {
      await db.rows(
        'INSERT INTO blocks VALUES ($1, $2) ON CONFLICT DO NOTHING',
        [seller.id, buyer.id],
      );
      await createStanding(db, engine).blockChanged(seller.id, buyer.id);
    }),
    leave: barring(async ({engine, buyer}) => {
      await db.rows('UPDATE users SET deleted_at = $2 WHERE id = $1', [
        buyer.id,
        new Date(time.now),
      ]);
      await createStanding(db, engine).withdrawBidder(buyer.id);
    }),
  };

  if (budget) {
    await persist(() =>
      engines[0].setBudget(
        {showId, userId: buyers[0].id, amount: budget},
        from(buyers[0]),
      ),
    );
  }
  await openNext();
  for (const round of rounds) {
    await Promise.all(
      round.map(({kind, buyer, engine, size}) => {
        time.now += 1;
        return MOVES[kind]({
          buyer: buyers[buyer],
          engine: engines[engine],
          itemId: itemIds[opened - 1],
          size,
        });
      }),
    );
    if (
      opened < lots.length &&
      round.some(({kind}) => kind === 'close' || kind === 'wait')
    ) {
      await openNext();
    }
  }
  assert.ok(await persist(() => engines[1].endShow({showId}, from(seller))));

  assertAnswersHold(bids);
  assert.equal(
    new Set(soldItemIds).size,
    soldItemIds.length,
    'a lot was sold twice',
  );
  // Two engines that store one id at the same instant meet on its key, and the loser tries again.
  assert.deepEqual(
    failures.filter(error => error.constraint !== 'bids_pkey'),
    [],
  );
  return {showId, bids};
};
