import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {expect, startApp} from '../support/browser.js';
import {stageRoom} from '../support/liveRoom.js';

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePhones());
after(() => app.stop());

test('the host removes a message, mutes its author and unmutes them from another device', async () => {
  const {salem, noor, phoneOf} = await stageRoom(app, {timerSec: null});
  const [seller, buyer] = [await phoneOf(salem), await phoneOf(noor)];
  for (const text of ['Too dear', 'Come to my show']) {
    await buyer.field('Message').fill(text);
    await buyer.button('Send').click();
    await expect(buyer.text(text)).toBeVisible();
  }

  await seller.button('Noor: Come to my show').click();
  await seller.button('Remove message').click();
  await expect(buyer.text('Come to my show')).toBeHidden();

  await seller.button('Noor: Too dear').click();
  await seller.button('Mute user').click();
  await expect(
    buyer.text('The seller has muted you for this show.'),
  ).toBeVisible();
  await expect(buyer.paddle).toBeDisabled();

  const other = await phoneOf(salem);
  await other.button('Bids').click();
  await other.button('Unmute').click();
  await expect(buyer.paddle).toBeEnabled();
});

test('voiding a bidder gives the lead back and the room is told, but an offline host is shown no leader', async () => {
  const {salem, noor, rival, phoneOf} = await stageRoom(app, {timerSec: null});
  const [seller, buyer] = [await phoneOf(salem), await phoneOf(noor)];
  await buyer.paddle.click();
  await expect(buyer.text("You're winning")).toBeVisible();
  await rival.bid(9000);
  await expect(buyer.text('Outbid')).toBeVisible();

  await seller.button(/9,000.000.*Badr.*New buyer/).click();
  await seller.button('Void bids on this lot').click();
  await seller.button('Void bids').click();

  await expect(
    buyer.text('The seller voided the bids of Badr on this lot.'),
  ).toBeVisible();
  await expect(buyer.text("You're winning")).toBeVisible();
  await expect(seller.price).toHaveText('100.000 KWD');
  await expect(seller.button(/9,000.000/)).toBeHidden();

  await seller.goOffline();
  await expect(seller.text('Price may have changed')).toBeVisible();
});

test('the host reorders, skips and runs a lot again, then ends on Results', async () => {
  const {salem, rival, phoneOf} = await stageRoom(app);
  const phone = await phoneOf(salem, {size: 'small'});
  await phone.button('Skip').click();
  await expect(phone.text('Up next · Watch 2')).toBeVisible();
  await expect(phone.button('Run Watch 1 again')).toBeVisible();

  await phone.button('Lots').click();
  await phone.tab('Finished (1)').click();
  await phone.button('Run Watch 1 again').click();
  await expect(phone.text('Listed again')).toBeVisible();
  await phone.tab('To come (3)').click();
  await phone.button(/Watch 1/).click();
  await phone.button('Make it next').click();
  await phone.button('Close').click();
  await expect(phone.text('Up next · Watch 1')).toBeVisible();

  await phone.role('radio', '2 min').click();
  await phone.button('Open lot').dblclick({delay: 40});
  await expect(phone.role('timer')).toHaveText(/^1:\d\d$/);
  const {itemId} = await rival.hear('lot:state');
  await rival.does('bid:place', {itemId, amount: 100});
  await expect(phone.text('Badr leads')).toBeVisible();
  await expect(phone.button('Skip')).toBeDisabled();
  await phone.button('Close now').click();
  await expect(phone.text('Sold to Badr')).toBeVisible();
  await expect(phone.role('radio', '2 min')).toBeChecked();

  await phone.button('End show').click();
  await phone.button('Yes, end show').click();
  await expect(phone.tab('By buyer')).toBeVisible();
});

test('a host who edits a lot, or taps back by mistake, is not seen to leave', async () => {
  const {salem, host, rival, phoneOf} = await stageRoom(app);
  const phone = await phoneOf(salem, {hasVideo: false});
  await expect(phone.text(/with no video or sound/)).toBeVisible();
  await expect(phone.button('Flip')).toBeHidden();
  host.socket.close();
  await phone.button('Lots').click();
  await phone.button(/Watch 1/).click();
  await phone.button('Edit').click();
  await phone.field('Title').fill('Gold watch');
  await phone.field('Reserve price').fill('500');
  await phone.button('Save item').click();

  await expect(phone.text('Up next · Gold watch')).toBeVisible();
  await expect(phone.text(/Reserve.*500\.000/)).toBeVisible();
  await phone.button('Leave room').click();
  await phone.button('Stay live').click();
  await expect(phone.button('Open lot')).toBeVisible();
  assert.ok(rival.all('host:presence').every(({hostLeftAt}) => !hostLeftAt));
});

test('a host without the camera is offered Settings, and can still close the lot', async () => {
  const {salem, phoneOf} = await stageRoom(app, {timerSec: null});
  const phone = await phoneOf(salem, {camera: 'blocked'});
  await phone.button('Open Settings').click();
  assert.equal((await phone.record()).settingsOpened, 1);
  await phone.button('Close now').click();
  await expect(phone.text('Unsold')).toBeVisible();
});
