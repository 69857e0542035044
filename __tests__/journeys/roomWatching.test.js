import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {draftShow} from '../../dev/shows.js';
import {expect, startApp} from '../support/browser.js';
import {stageRoom} from '../support/liveRoom.js';

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePhones());
after(() => app.stop());

test('a buyer who was away is told what they won meanwhile', async () => {
  const {noor, open, close, phoneOf} = await stageRoom(app, {timerSec: null});
  const phone = await phoneOf(noor);
  await phone.paddle.click();
  await expect(phone.text("You're winning")).toBeVisible();

  await phone.goOffline();
  await close(0);
  await open(1);
  await phone.goOnline();

  await expect(phone.text('You won 1 lot while you were away.')).toBeVisible();
  await expect(phone.text('No bids yet')).toBeVisible();
  await phone.button('Go to Won').click();
  await expect(phone.text('Watch 1')).toBeVisible();
});

test('a broken stream or an absent host reads "Reconnecting…", then "Seller offline"', async () => {
  const {noor, host, phoneOf} = await stageRoom(app, {timerSec: null});
  const phone = await phoneOf(noor);
  await phone.set({videoWorks: false});
  await expect(phone.text('Reconnecting…')).toBeVisible();
  await phone.set({videoWorks: true});
  await expect(phone.text('Reconnecting…')).toBeHidden();

  host.socket.close();
  await expect(phone.text('Reconnecting…')).toBeVisible();
  await app.advance(30_000);
  await expect(phone.text('Seller offline')).toBeVisible();
  await phone.paddle.click();
  await expect(phone.text("You're winning")).toBeVisible();
});

test('a buyer who stars a lot is called for it, and the host sees them waiting', async () => {
  const {salem, noor, open, close, phoneOf} = await stageRoom(app);
  const [seller, buyer] = [await phoneOf(salem), await phoneOf(noor)];
  await buyer.button('Lots').click();
  await buyer.role('switch', 'Alert me for Watch 2').click();
  await seller.button('Lots').click();
  await expect(seller.text('Lot 2 · 1 waiting')).toBeVisible();
  await buyer.button('Close').click();
  await buyer.button('Leave room').click();

  await open(0);
  await close(0);
  await open(1);
  await buyer.tapAlert(/Watch 2/);
  await expect(buyer.button(/^Lot 2 Watch 2 Current price/)).toBeVisible();
});

test('chat keeps a refused draft, and hides someone who is blocked', async () => {
  const {noor, rival, phoneOf} = await stageRoom(app);
  const phone = await phoneOf(noor);
  const longest = `${'a'.repeat(299)}😀`;

  await phone.field('Message').fill(`${longest}a`);
  await phone.button('Send').click();
  await expect(phone.role('alert')).toContainText('300');
  await expect(phone.field('Message')).toHaveValue(`${longest}a`);
  await phone.field('Message').fill(longest);
  await phone.button('Send').click();
  assert.equal((await rival.hear('chat:message'))[0].text, longest);

  await rival.say('Fake!');
  await phone.button('Badr: Fake!').click();
  await phone.button('Block user').click();
  await phone.button('Block').click();
  await expect(phone.field('Message')).toBeVisible();
  await expect(phone.button('Badr: Fake!')).toBeHidden();
});

test('a buyer who comes early is let in when the show starts, and told when it ends', async () => {
  const [seller, user] = [await app.person('Salem'), await app.person('Noor')];
  const {id} = await draftShow(seller);
  await seller.post(`/shows/${id}/schedule`, {
    scheduledAt: new Date(app.clock.now() + 3_600_000).toISOString(),
  });
  const phone = await app.phone({user, link: `dallal://room/${id}`});
  await expect(phone.text("This show hasn't started yet")).toBeVisible();

  await seller.post(`/shows/${id}/start`);
  await expect(phone.text('Up next · Watch 1')).toBeVisible();
  await (await seller.connect()).ask('show:end', {showId: id});
  await expect(phone.text('This show has ended')).toBeVisible();
});
