import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {until} from '../../dev/waiting.js';
import {openCluster} from '../support/cluster.js';
import {outcomeOf} from '../support/headlessPhone.js';
import {startStorm} from '../support/storm.js';

const HOUR_MS = 3_600_000;
const SURE_TO_LEAD = 100_000;

const cluster = await openCluster();
after(cluster.close);
const server = await cluster.startProcess();

const inStorm = (rule, fault, choices) =>
  test(rule, async t => {
    const storm = await startStorm(t, cluster, [server]);
    await fault(await storm.enter(server, choices), storm);
    await storm.closeAndAudit();
  });

// Side by side, since most of their time is the app's own patience.
describe('a phone in trouble', {concurrency: 3}, () => {
  inStorm(
    'its link stalls: it finds another, and the bid left on the old one can never be placed',
    async phone => {
      phone.link.stallOpenLinks();
      const bid = await phone.tap(SURE_TO_LEAD);
      assert.equal(await outcomeOf(bid), 'bid_expired');
      phone.link.mend();
    },
  );

  inStorm(
    'its link delivers late: the bid that the buyer gave up on is refused',
    async phone => {
      phone.link.stallOpenLinks();
      const bid = await phone.tap(SURE_TO_LEAD);
      await until(() => bid.wasDoubted);
      phone.link.mend();
      assert.equal(await outcomeOf(bid), 'bid_expired');
    },
  );

  inStorm(
    'its link drops before the answer: it rejoins, and learns that the bid was placed',
    async phone => {
      phone.link.stallReplies();
      const bid = await phone.tap(SURE_TO_LEAD);
      await until(() =>
        cluster.db.row('SELECT id FROM bids WHERE id = $1', [bid.bidId]),
      );
      phone.link.drop();
      assert.deepEqual([await outcomeOf(bid), bid.wasDoubted], ['ok', true]);
    },
  );

  for (const [way, clockOffMs] of [
    ['fast', HOUR_MS],
    ['slow', -HOUR_MS],
  ]) {
    inStorm(
      `its clock is an hour ${way}: it bids, and counts down by the server's`,
      async phone => {
        assert.equal(await outcomeOf(await phone.tap(SURE_TO_LEAD)), 'ok');
        const leftMs =
          Date.parse(phone.room().lot.closesAt) - phone.serverNow();
        assert.ok(leftMs > 0 && leftMs <= 185_000, `${leftMs} ms left`);
      },
      {clockOffMs},
    );
  }

  inStorm(
    'it stops reading: nobody else waits for it, and it catches up',
    async (phone, storm) => {
      phone.link.stallReplies();
      await storm.goesOn();
      assert.ok(phone.room().lot.version < (await storm.stored()).version);
      phone.link.mend();
    },
  );
});
