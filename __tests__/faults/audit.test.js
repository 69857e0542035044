import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {audit} from '../../dev/audit.js';
import {
  createEngines,
  insertShow,
  openBareDatabase,
} from '../support/engines.js';

const db = await openBareDatabase();
after(db.close);

/** A maximum of 200 within a budget of 300 beats a bid of 150, and one phone hears the result. */
const soundSale = async () => {
  const {
    engines: [engine],
    from,
  } = createEngines(db);
  const {
    showId,
    seller,
    buyers: [winner, loser],
    itemIds: [itemId],
  } = await insertShow(db);
  const bid = {itemId, amount: 150, bidId: randomUUID()};
  await engine.openLot({itemId}, from(seller));
  await engine.setBudget(
    {showId, userId: winner.id, amount: 300},
    from(winner),
  );
  await engine.setMaximum({itemId, amount: 200}, from(winner));
  const answer = await engine.placeBid(bid, from(loser));
  await engine.closeLot({itemId}, from(seller));

  const results = await db.rows(
    'SELECT id AS item_id, * FROM items WHERE id = $1',
    [itemId],
  );
  const phone = {all: name => (name === 'lot:result' ? results : [])};
  return {
    results,
    sql: statement => db.rows(statement, [itemId]),
    runAudit: () =>
      audit(db, {
        showId,
        bids: [{...bid, answer}],
        maximums: [{itemId, userId: winner.id, amount: 200}],
        clients: [phone],
        wait: () => {},
      }),
  };
};

const bySql = statement => sale => sale.sql(statement);

for (const [fault, finding, plant] of [
  [
    'an acknowledged bid that is lost',
    /stored once/,
    bySql('DELETE FROM bids WHERE item_id = $1 AND NOT automatic'),
  ],
  [
    'a bid that rises by less than the step',
    /at least the step/,
    bySql('UPDATE bids SET amount = 146 WHERE item_id = $1 AND seq = 1'),
  ],
  [
    'a result announced twice',
    /one result/,
    ({results}) => results.push(results[0]),
  ],
  [
    'a lot opened again',
    /one result/,
    bySql(
      "UPDATE items SET status = 'open', winner_id = NULL, final_price = NULL WHERE id = $1",
    ),
  ],
  [
    'the wrong winner',
    /highest standing/,
    bySql(
      'UPDATE items SET winner_id = (SELECT bidder_id FROM bids WHERE item_id = $1 AND seq = 2) WHERE id = $1',
    ),
  ],
  [
    'a sale under the reserve',
    /meets the reserve/,
    bySql('UPDATE items SET reserve_price = 156 WHERE id = $1'),
  ],
  [
    'a phone that missed the result',
    /server's state/,
    ({results}) => results.pop(),
  ],
  [
    'a bid past a maximum',
    /no maximum is passed/,
    bySql(
      `WITH raised AS (UPDATE bids SET amount = 201 WHERE item_id = $1 AND seq = 3)
       UPDATE items SET high_bid = 201, final_price = 201 WHERE id = $1`,
    ),
  ],
  [
    'an acknowledged maximum that is lost',
    /maximum is kept/,
    bySql('DELETE FROM maximums WHERE item_id = $1'),
  ],
  [
    'a "yes" for a bid that was stored as refused',
    /stored once/,
    bySql(
      "UPDATE bids SET accepted = false, refusal = 'bid_expired' WHERE item_id = $1 AND NOT automatic",
    ),
  ],
  [
    'a maximum that never bid',
    /able to outbid/,
    bySql(
      'INSERT INTO maximums SELECT item_id, bidder_id, 160 FROM bids WHERE item_id = $1 AND seq = 2',
    ),
  ],
  [
    'a bid past a budget',
    /budget/,
    bySql(
      'UPDATE budgets SET amount = 154 WHERE show_id = (SELECT show_id FROM items WHERE id = $1)',
    ),
  ],
]) {
  test(`the audit finds ${fault}`, async () => {
    const sale = await soundSale();
    await sale.runAudit();
    await plant(sale);
    await assert.rejects(sale.runAudit, finding);
  });
}
