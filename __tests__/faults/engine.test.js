import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {
  createEngines,
  insertShow,
  losingReplies,
  openBareDatabase,
} from '../support/engines.js';

const db = await openBareDatabase();
after(db.close);

const openLot = async timerSec => {
  const fault = {replies: 0};
  const {
    engines: [engine],
    from,
    time,
  } = createEngines(losingReplies(db, () => fault.replies-- > 0));
  const {
    seller,
    buyers,
    itemIds: [itemId],
  } = await insertShow(db);
  await engine.openLot({itemId, timerSec}, from(seller));
  const accepted = async () =>
    (
      await db.rows(
        'SELECT amount FROM bids WHERE item_id = $1 AND accepted ORDER BY seq',
        [itemId],
      )
    ).map(bid => Number(bid.amount));
  return {
    engine,
    itemId,
    fault,
    time,
    accepted,
    host: from(seller),
    amal: from(buyers[0]),
    badr: from(buyers[1]),
  };
};

test('a bid whose commit goes unanswered is found, told "yes" and stored once', async () => {
  const {engine, itemId, fault, accepted, amal, badr} = await openLot();
  await engine.setMaximum({itemId, amount: 200}, badr);
  fault.replies = 1;
  assert.deepEqual(await engine.placeBid({itemId, amount: 150}, amal), {
    ok: true,
  });
  assert.deepEqual(await accepted(), [100, 150, 155]);
});

test('while the database stays silent a bid is in doubt, never refused, and a check later tells the truth', async () => {
  const {engine, itemId, fault, accepted, amal, badr} = await openLot();
  const bid = {itemId, amount: 150, bidId: randomUUID()};
  fault.replies = Infinity;
  assert.equal((await engine.placeBid(bid, amal)).code, 'bid_unconfirmed');
  assert.equal((await engine.checkBid(bid, amal)).code, 'bid_unconfirmed');
  fault.replies = 0;
  assert.equal(
    (await engine.placeBid({itemId, amount: 100}, badr)).min,
    '155.000',
  );
  assert.deepEqual(await engine.checkBid(bid, amal), {ok: true});
  assert.deepEqual(await accepted(), [150]);
});

test('a maximum whose commit goes unanswered is told "yes", even though it was outbid at once', async () => {
  const {engine, itemId, fault, accepted, amal, badr} = await openLot();
  await engine.setMaximum({itemId, amount: 200}, amal);
  fault.replies = 1;
  assert.deepEqual(await engine.setMaximum({itemId, amount: 180}, badr), {
    ok: true,
  });
  assert.deepEqual(await accepted(), [100, 180, 185]);
});

test('a full queue refuses new bids, leaves a check in doubt, and still lets the lot close', async () => {
  const {engine, itemId, accepted, host, amal} = await openLot();
  const answers = Array.from({length: 10_001}, () =>
    engine.placeBid({itemId, amount: 100}, amal),
  );
  const check = engine.checkBid(
    {itemId, amount: 100, bidId: randomUUID()},
    amal,
  );
  await engine.closeLot({itemId}, host);
  assert.deepEqual(
    (await Promise.all([...answers.slice(-2), check])).map(({code}) => code),
    ['below_minimum', 'busy', 'bid_unconfirmed'],
  );
  assert.deepEqual(await accepted(), [100]);
});

test('while a close is held up, the host cannot void the bid that had won by the deadline', async () => {
  const {engine, itemId, time, host, amal} = await openLot(15);
  await engine.placeBid({itemId, amount: 100}, amal);
  time.now += 15_000;
  await assert.rejects(
    engine.voidBids(
      {itemId, userId: amal.user.id},
      {...host, arrivedAt: time.now},
    ),
    ({body}) => body.code === 'lot_not_open',
  );
});

test("a bid held up behind another show's slow lookup is not overtaken by a later one", async () => {
  const {itemId, amal, badr} = await openLot();
  const slowId = randomUUID();
  const lookups = [];
  let endStall;
  const stall = new Promise(resolve => {
    endStall = resolve;
  });
  const {
    engines: [engine],
  } = createEngines({
    ...db,
    row(statement, values) {
      lookups.push(values[0] === slowId ? stall : db.row(statement, values));
      return lookups.at(-1);
    },
  });
  engine.placeBid({itemId: slowId, amount: 100}, amal);
  const first = engine.placeBid({itemId, amount: 100}, amal);
  await lookups[1];
  await nextTurn();
  const second = engine.placeBid({itemId, amount: 100}, badr);
  endStall();
  assert.deepEqual(
    [await first, (await second).code],
    [{ok: true}, 'below_minimum'],
  );
});

test('a write that stalls does not use up the ten seconds that others have to answer its bid', async () => {
  const {itemId, amal} = await openLot(15);
  let stallMs = 0;
  const {
    engines: [engine],
    time,
    from,
  } = createEngines({
    ...db,
    row(statement, values) {
      time.now += stallMs;
      return db.row(statement, values);
    },
  });
  const leftAfterBid = async amount => {
    await engine.placeBid({itemId, amount}, from(amal.user));
    const lot = await db.row('SELECT * FROM items WHERE id = $1', [itemId]);
    return Date.parse(lot.closesAt) - time.now;
  };
  assert.equal(await leftAfterBid(100), 15_000);
  stallMs = 9000;
  assert.equal(await leftAfterBid(105), 10_000);
  assert.equal(await leftAfterBid(1), 1000);
});
