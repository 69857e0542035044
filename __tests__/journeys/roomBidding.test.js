import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {expect, startApp} from '../support/browser.js';
import {stageRoom} from '../support/liveRoom.js';

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePhones());
after(() => app.stop());

const type = async (phone, amount) => {
  await phone.button('Custom').click();
  await phone.field('Your bid').fill(amount);
  await phone.button('Place bid').click();
};

test('the price under the finger is the price that is bid', async () => {
  const {noor, rival, phoneOf} = await stageRoom(app, {timerSec: null});
  await rival.bid(100);
  const phone = await phoneOf(noor);

  // The buttons rest as they appear, and hovering does not wait for that as a click does.
  const button = phone.button('Bid 150.000 KWD (+50)');
  await expect(button).toBeEnabled();
  await button.hover();
  await phone.page.mouse.down();
  await rival.bid(120);
  await expect(phone.price).toHaveText('120.000 KWD');
  await phone.page.mouse.up();

  await expect(phone.text("You're winning")).toBeVisible();
  await expect(phone.price).toHaveText('150.000 KWD');
  await expect(phone.paddle).toBeDisabled();
});

test('a double tap is one bid, and the buttons stay where they are', async () => {
  const {noor, rival, phoneOf, noorsBids} = await stageRoom(app, {
    timerSec: null,
    items: [{reservePrice: 500}],
  });
  const phone = await phoneOf(noor, {size: 'small'});
  await phone.paddle.hover();
  const place = await phone.paddle.boundingBox();

  await phone.paddle.dblclick({delay: 40});
  await expect(phone.text("You're winning")).toBeVisible();
  await expect(phone.text('Reserve not met')).toBeVisible();
  await expect(phone.paddle).toBeEnabled();
  assert.deepEqual(await noorsBids(), [100]);

  await rival.bid(999_999);
  await expect(phone.text('Outbid')).toBeVisible();
  await expect(phone.text('Reserve met')).toBeVisible();
  assert.deepEqual(await phone.paddle.boundingBox(), place);
  assert.deepEqual((await phone.record()).haptics.slice(-2), [
    'success',
    'warning',
  ]);
});

test('a typed amount asks first when it is far too high or raises the bidder’s own', async () => {
  const {noor, phoneOf, noorsBids} = await stageRoom(app, {timerSec: null});
  const phone = await phoneOf(noor);

  await type(phone, '٣٠٠');
  await phone.button('Yes, bid 300.000 KWD').click();
  await expect(phone.text("You're winning")).toBeVisible();

  await type(phone, '310');
  await expect(phone.text('Raise your own bid?')).toBeVisible();
  await phone.button('Cancel').click();
  await expect(phone.field('Your bid')).toHaveValue('310');
  assert.deepEqual(await noorsBids(), [300]);
});

test('a bid in doubt is settled by itself, even after leaving the room', async () => {
  const {show, noor, phoneOf, noorsBids} = await stageRoom(app, {
    timerSec: null,
  });
  const phone = await phoneOf(noor);
  await expect(phone.paddle).toBeEnabled();
  const isBidHeld = () =>
    app.db.row(
      "SELECT true AS held FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );

  await app.db.transaction(async tx => {
    await tx.rows('SELECT FROM items WHERE show_id = $1 FOR UPDATE', [show.id]);
    await phone.paddle.click();
    await expect.poll(isBidHeld).toBeTruthy();
    phone.line.cut();
  });
  await expect(phone.text('Bid not confirmed')).toBeVisible();
  await phone.button('Leave room').click();
  await expect.poll(async () => (await phone.record()).awake).toBe(0);
  phone.line.mend();

  await expect(
    phone.text('Your bid of 100.000 KWD on Watch 1 was placed.'),
  ).toBeVisible();
  assert.deepEqual(await noorsBids(), [100]);
});

test('a bid in doubt is settled after the app is killed', async () => {
  const {noor, phoneOf, noorsBids} = await stageRoom(app, {timerSec: null});
  const phone = await phoneOf(noor);
  await expect(phone.paddle).toBeEnabled();

  phone.line.stallReplies();
  await phone.paddle.click();
  await expect.poll(noorsBids).toEqual([100]);
  const launcher = phone.page.url();
  await phone.page.goto('about:blank');
  phone.line.mend();
  await phone.page.goto(launcher);

  await expect(phone.role('alert')).toContainText('was placed');
});

test('a phone whose clock is an hour off counts down and bids in the server’s time', async () => {
  const {noor, phoneOf} = await stageRoom(app, {timerSec: 180});
  const phone = await phoneOf(noor, {clockOffsetMs: -3_600_000});

  await expect(phone.role('timer')).toHaveText(/^2:\d\d$/);
  await phone.paddle.click();
  await expect(phone.text("You're winning")).toBeVisible();
});

test('a secret maximum bids only as far as it must, and says when it is beaten', async () => {
  const {noor, rival, phoneOf} = await stageRoom(app, {timerSec: null});
  const phone = await phoneOf(noor);

  await phone.button('Maximum').click();
  await phone.field('Your maximum').fill('200');
  await phone.button('Save maximum').click();
  await expect(phone.text('Max 200.000 KWD')).toBeVisible();

  await rival.bid(150);
  await expect(phone.price).toHaveText('155.000 KWD');
  await expect(phone.text("You're winning")).toBeVisible();
  await rival.setMaximum(300);
  await expect(phone.price).toHaveText('205.000 KWD');
  await expect(phone.text('Outbid')).toBeVisible();
});

test('a buyer who gets the lead back from a deleted account is told why, and hears of the win after leaving', async () => {
  const {noor, rival, close, phoneOf} = await stageRoom(app, {timerSec: null});
  const phone = await phoneOf(noor, {notifications: 'refused'});
  await phone.paddle.click();
  await expect(phone.text("You're winning")).toBeVisible();
  await rival.bid(200);
  await rival.delete('/me');
  await expect(phone.text(/^A bidder's account was closed/)).toBeVisible();

  await phone.set({notifications: 'granted'});
  await Promise.all([
    phone.page.waitForResponse('**/devices'),
    phone.button('Leave room').click(),
  ]);
  await close(0);
  await phone.tapAlert(/^You won/);
  await expect(phone.role('article', 'Watch 1')).toContainText('100.000');
});

test('a budget shows what is won and left, and a tap past it asks first', async () => {
  const {noor, open, close, phoneOf, noorsBids} = await stageRoom(app, {
    timerSec: null,
  });
  const phone = await phoneOf(noor);
  await phone.button('Budget').click();
  await phone.field('Your budget').fill('150');
  await phone.button('Save budget').click();
  await phone.paddle.click();
  await expect(phone.text("You're winning")).toBeVisible();

  await close(0);
  await open(1);
  await expect(phone.text('You won lot 1.')).toBeVisible();
  await expect(phone.text('100.000 KWD won')).toBeVisible();
  await expect(phone.text('50.000 KWD left')).toBeVisible();

  await phone.paddle.click();
  await expect(phone.text('Go past your budget?')).toBeVisible();
  assert.deepEqual(await noorsBids(), [100]);
  await phone.button('Yes, bid 100.000 KWD').click();
  await expect(phone.text("You're winning")).toBeVisible();
});
