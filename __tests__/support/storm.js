import assert from 'node:assert/strict';
import {setTimeout as pause} from 'node:timers/promises';
import {audit} from '../../dev/audit.js';
import {until} from '../../dev/waiting.js';
import {insertShow} from './engines.js';
import {outcomeOf, startPhone} from './headlessPhone.js';
import {openRelay} from './relay.js';

const BIDDERS = 10;
const GUESTS = 3;
// Just inside the rate limit.
const TAP_EVERY_MS = 120;
const TAPS_BETWEEN_MAXIMUMS = 4;
const BIDS_IN_A_SPELL = 15;

/**
 * A live show with one lot open, whose host is connected to `server`. Each phone has a `link`
 * of its own. They are all switched off when the test ends.
 */
export const stageLot = async (context, {db, signIn}, server) => {
  const {showId, seller, buyers, itemIds} = await insertShow(db, {
    buyers: BIDDERS + GUESTS,
    reserves: [150],
  });
  const [itemId] = itemIds;
  const phones = [];
  const maximums = [];
  context.after(() =>
    phones.forEach(phone => {
      phone.switchOff();
      phone.link.close();
    }),
  );

  const enter = async ({url}, {user = buyers.pop(), clockOffMs} = {}) => {
    const [link, session] = await Promise.all([openRelay(url), signIn(user)]);
    const phone = {
      ...startPhone(link.url, session, {showId, clockOffMs}),
      token: session.token,
      link,
    };
    phones.push(phone);
    await until(
      () => phone.room().joined && !phone.room().awaitsLot,
      'a phone to join',
    );
    return phone;
  };
  const stored = () => db.row('SELECT * FROM items WHERE id = $1', [itemId]);

  const host = await enter(server, {user: seller});
  assert.ok((await host.ask('lot:open', {itemId, timerSec: 180})).ok);

  return {
    showId,
    itemId,
    host,
    phones,
    enter,
    stored,
    pointPhonesAt: ({url}) => phones.forEach(({link}) => link.pointAt(url)),

    async setMaximum(phone, amount) {
      if ((await phone.ask('bid:max', {itemId, amount})).ok) {
        maximums.push({itemId, userId: phone.id, amount});
      }
    },

    leave(phone) {
      phone.switchOff();
      phone.link.close();
      phones.splice(phones.indexOf(phone), 1);
    },

    /** Stands for the rest of the timer running out, which a release server's clock cannot be made to do. */
    fallDue: () =>
      db.rows(
        `WITH moved AS (UPDATE auctions SET revision = revision + 1 WHERE show_id = $1 RETURNING revision)
         UPDATE items SET closes_at = $3, version = revision FROM moved WHERE id = $2`,
        [showId, itemId, new Date(Date.now() + 1)],
      ),

    /** Waits for the lot to close and for every doubt to be settled, then audits it. Gives the item. */
    async audit() {
      await until(async () => (await stored()).closedAt, 'the lot to close');
      const bids = phones.flatMap(phone => phone.bids);
      await Promise.all(bids.map(outcomeOf));
      await audit(db, {showId, bids, maximums, clients: phones});

      const item = await stored();
      for (const {lot} of phones.map(phone => phone.room())) {
        assert.deepEqual(
          [lot.status, lot.leaderId, lot.price],
          [item.status, item.winnerId, item.finalPrice],
        );
      }
      return item;
    },
  };
};

/** A staged lot on which bidders, spread over `servers`, tap and raise their maximums until it is calmed. */
export const startStorm = async (context, cluster, servers) => {
  let isRaging = true;
  context.after(() => {
    isRaging = false;
  });
  const lot = await stageLot(context, cluster, servers[0]);
  const bidders = await Promise.all(
    Array.from({length: BIDDERS}, (_, n) =>
      lot.enter(servers[n % servers.length]),
    ),
  );

  const rage = async (phone, place) => {
    for (let turn = place; isRaging; turn += 1) {
      const {joined, awaitsLot, ownBids, lot: seen} = phone.room();
      if (
        joined &&
        !awaitsLot &&
        seen?.status === 'open' &&
        !ownBids[lot.itemId]
      ) {
        await (turn % (TAPS_BETWEEN_MAXIMUMS + 1) === 0
          ? lot.setMaximum(phone, Number(seen.minimum) + 40 + place)
          : phone.tap(5 * (turn % 7)));
      }
      await pause(TAP_EVERY_MS);
    }
  };
  const raging = Promise.allSettled(bidders.map(rage));

  const countBids = () =>
    cluster.db.row(
      `SELECT count(*) FILTER (WHERE automatic) AS automatic, count(*) FILTER (WHERE NOT automatic) AS tapped
       FROM bids WHERE item_id = $1 AND accepted`,
      [lot.itemId],
    );

  /** Waits until more bids of both kinds are accepted, and every bidder's have been decided. */
  const goesOn = async () => {
    const before = await countBids();
    const made = bidders.map(phone => phone.bids.length);
    const isDecided = ({answer}) => answer?.ok || answer?.min;
    await until(
      () => bidders.every(({bids}, n) => bids.slice(made[n]).some(isDecided)),
      'an answer for every bidder',
    );
    await until(async () => {
      const {automatic, tapped} = await countBids();
      return (
        automatic > before.automatic &&
        tapped > before.tapped &&
        automatic + tapped >= before.automatic + before.tapped + BIDS_IN_A_SPELL
      );
    }, 'the price to rise');
  };

  const calm = async () => {
    isRaging = false;
    (await raging).forEach(({reason}) => assert.ifError(reason));
  };

  await goesOn();
  return {
    ...lot,
    bidders,
    goesOn,
    calm,

    /** Shows that bidding has recovered, has the host close the lot in the thick of it, and audits. */
    async closeAndAudit() {
      await goesOn();
      await until(() => lot.host.room().joined, 'the host');
      assert.deepEqual(await lot.host.ask('lot:close', {itemId: lot.itemId}), {
        ok: true,
      });
      await calm();
      const item = await lot.audit();
      assert.equal(item.status, 'sold');
      return item;
    },
  };
};
