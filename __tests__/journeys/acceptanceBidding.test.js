import {after, afterEach, before, test} from 'node:test';
import {links} from '@dallal/rules/links';
import {stageShow} from '../support/auction.js';
import {expect, startApp} from '../support/browser.js';
import {
  expectPrice,
  quickBid,
  RESET_TO_TEN,
  typeBid,
  watchCountdown,
} from '../support/browserSteps.js';

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePhones());
after(() => app.stop());

const inRoom = async (user, showId) => {
  const phone = await app.phone({user, link: links.room(showId)});
  await expect(phone.role('timer')).toBeVisible();
  return phone;
};

test('Quick bid', async () => {
  const {showId, amal} = await stageShow(app, {timerSec: 180});
  const phone = await inRoom(amal, showId);
  await quickBid(phone, 5).click();
  await expect(phone.text("You're winning")).toBeVisible();
  await expectPrice(phone, '100.000 KWD');
});

test('Low custom bid', async () => {
  const {showId, amal, badr, assertLead} = await stageShow(app, {
    timerSec: 180,
  });
  await amal.bid(100);
  const phone = await inRoom(badr, showId);
  await typeBid(phone, '102');
  await phone.button('Place bid').click();
  await expect(phone.role('alert')).toContainText('105.000');
  await assertLead(amal, '100.000');
});

test('Reserve not met', async () => {
  const {showId, amal} = await stageShow(app, {
    timerSec: 180,
    items: [{reservePrice: 500}],
  });
  await amal.bid(300);
  const phone = await inRoom(amal, showId);
  await expectPrice(phone, '300.000 KWD');
  await app.advance(180_000);
  await expect(phone.text('Unsold')).toBeVisible();
  await phone.button('Leave room').click();
  await phone.tab('Won').click();
  await expect(phone.text('No wins yet')).toBeVisible();
});

test('Anti-snipe', async () => {
  const {showId, host, amal, badr, stored} = await stageShow(app, {
    timerSec: 180,
  });
  const phones = await Promise.all(
    [host, badr].map(user => inRoom(user, showId)),
  );
  const countdowns = await Promise.all(phones.map(watchCountdown));
  const leave = async ms => {
    const {closesAt} = await stored();
    app.clock.advance(Date.parse(closesAt) - ms - app.clock.now());
  };

  // News of a bid carries the server's time to the phones, which spares three minutes of waiting.
  await leave(10_500);
  await badr.bid(100);
  for (const countdown of countdowns) {
    await expect.poll(countdown, {intervals: [100]}).toMatch(/0:0\d/);
  }
  await leave(4000);
  await amal.bid(105);
  for (const countdown of countdowns) {
    await expect.poll(countdown).toMatch(RESET_TO_TEN);
  }
});

test('Manual close', async () => {
  const {showId, host, amal} = await stageShow(app, {
    timerSec: null,
    items: [{reservePrice: 150}],
  });
  await amal.bid(200);
  const [seller, winner] = await Promise.all(
    [host, amal].map(user => inRoom(user, showId)),
  );
  await seller.button('Close now').click();
  await expect(seller.text('Sold to Amal')).toBeVisible();
  await winner.button('Go to Won').click();
  const win = winner.role('article', 'Watch 1');
  await expect(win).toContainText('200.000');
  await expect(win).toContainText(
    new RegExp([...host.phone.slice(1)].join('\\s?')),
  );
});

test('Offline bidding', async () => {
  const {showId, amal, badr} = await stageShow(app, {timerSec: 180});
  const phone = await inRoom(amal, showId);
  const buttons = [
    ...[5, 10, 50].map(step => quickBid(phone, step)),
    phone.button('Custom'),
  ];
  await badr.bid(110);
  await expectPrice(phone, '110.000 KWD');

  await phone.goOffline();
  await expect(phone.text(/^You're offline/)).toBeVisible();
  for (const button of buttons) {
    await expect(button).toBeDisabled();
  }
  await badr.bid(140);
  await expectPrice(phone, '110.000 KWD');

  await phone.goOnline();
  await expectPrice(phone, '140.000 KWD');
  await expect(phone.text(/^You're offline/)).toBeHidden();
  await expect(quickBid(phone, 5)).toBeEnabled();
});
