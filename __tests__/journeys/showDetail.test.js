import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {LIMITS} from '@dallal/rules/limits';
import {links} from '@dallal/rules/links';
import {until} from '../../dev/waiting.js';
import {expect, startApp} from '../support/browser.js';
import {scrollTo} from '../support/browserScroll.js';
import {expectPrice} from '../support/browserSteps.js';
import {stageRoom} from '../support/liveRoom.js';
import {scheduledShow} from '../support/sales.js';

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePhones());
after(() => app.stop());

/** A buyer looking at the details of a new seller's upcoming show. */
const visitShow = async (sellerName, choices, conditions) => {
  const seller = await app.person(sellerName);
  const buyer = await app.person('Noor');
  const show = await scheduledShow(app, seller, choices);
  const phone = await app.phone({
    user: buyer,
    link: links.show(show.id),
    ...conditions,
  });
  await expect(phone.role('heading', show.title)).toBeVisible();
  return {
    seller,
    buyer,
    show,
    phone,
    stored: () => buyer.get(`/shows/${show.id}`),
  };
};

test("following brings a seller's shows to the Following tab until it is undone", async () => {
  const {phone, stored} = await visitShow('Mishari', {title: 'Amber beads'});

  await phone.button('Follow seller').click();
  await phone.button('Back').click();
  await phone.tab('Following').click();
  await expect(phone.button(/^Amber beads/)).toBeVisible();

  await phone.tab('Account').click();
  await phone.button('Following').click();
  await expect(phone.text('Mishari')).toBeVisible();
  await phone.button('Following').click();
  await expect(phone.text("You don't follow anyone yet")).toBeVisible();
  assert.equal((await stored()).following, false);
});

test('the last of many fast taps on Follow is the one that stands', async () => {
  const {phone, stored} = await visitShow('Yousef');
  const {sent, release} = await phone.hold('**/follow');

  for (const label of [
    'Follow seller',
    'Following',
    'Follow seller',
    'Following',
  ]) {
    await phone.button(label).click();
  }
  const undone = phone.page.waitForResponse(
    reply => reply.request().method() === 'DELETE',
  );
  release();
  await undone;

  assert.deepEqual(sent, ['PUT', 'DELETE']);
  assert.equal((await stored()).following, false);
  await expect(phone.button('Follow seller')).toBeVisible();
});

test('a follow that could not be saved is taken back, with the reason', async () => {
  const {phone} = await visitShow('Hamad');
  await phone.goOffline();

  await phone.button('Follow seller').click();

  await expect(phone.role('alert')).toContainText(/connection/i);
  await expect(phone.button('Follow seller')).toBeVisible();
});

test('a reminder is listed under Reminders and can be removed there', async () => {
  const {phone, stored} = await visitShow('Dana', {title: 'Pearl night'});

  await phone.button('Remind me').click();
  await expect(phone.button('Reminder set')).toBeVisible();
  await phone.button('Back').click();
  await phone.button('Reminders').click();
  await phone.button('Remove the reminder for Pearl night').click();

  await expect(phone.text('No reminders yet')).toBeVisible();
  assert.equal((await stored()).reminded, false);
});

test('refused notifications or an unreachable gateway leave a reminder off, with a notice', async () => {
  const {phone, stored} = await visitShow(
    'Rashed',
    {},
    {notifications: 'blocked'},
  );

  await phone.button('Remind me').click();
  await expect(phone.text('Notifications are off')).toBeVisible();
  await phone.button('Open Settings').click();
  await until(async () => (await phone.record()).settingsOpened);

  await phone.set({notifications: 'granted', pushWorks: false});
  await phone.button('Remind me').click();
  await expect(phone.role('alert')).toContainText('reminders stay off');
  assert.equal((await stored()).reminded, false);
});

test('a shared link gives a page that leads back to the show in the app', async () => {
  const {phone, show} = await visitShow('Salem', {title: 'Rare stamps'});

  await phone.button('Share').click();

  const {message, url} = await until(
    async () => (await phone.record()).shared[0],
  );
  const page = await (await fetch(url)).text();
  assert.match(message, /Rare stamps/);
  assert.match(page, /Rare stamps/);
  assert.ok(page.includes(links.show(show.id)));
});

test('a starred lot calls the buyer to the room when it opens', async () => {
  const {phone, seller, show, stored} = await visitShow('Talal', {
    items: [{}, {title: 'Moon phase'}],
  });

  await phone.role('switch', 'Alert me for Moon phase').click();
  await phone.role('checkbox', 'My picks (1)').click();
  await expect(phone.text('Watch 1')).toBeHidden();
  assert.deepEqual(
    (await stored()).items.map(item => item.called),
    [false, true],
  );

  await seller.post(`/shows/${show.id}/start`);
  await expect(phone.button('Join live')).toBeVisible();
  const host = await seller.connect();
  await host.ask('lot:open', {itemId: show.items[1].id, timerSec: null});

  const alert = await until(async () => (await phone.record()).alerts[0]);
  assert.match(alert.title + alert.body, /Moon phase/);
  assert.equal(alert.link, links.room(show.id));
});

test('a maximum left before the show bids for the buyer, but not past the budget', async () => {
  const {phone, seller, buyer, show, stored} = await visitShow('Jassim');
  const itemId = show.items[0].id;

  await phone.button(/^Budget for this show/).click();
  await phone.field('Your budget').fill('٣٠٠');
  await phone.button('Save budget').click();
  await expect(phone.text('300.000 KWD, seen only by you')).toBeVisible();

  await phone.button(/Watch 1/).click();
  await phone.button('Set a secret maximum').click();
  await phone.field('Your maximum').fill('1,250');
  await phone.button('1.250 KWD').click();
  await phone.button('Save maximum').click();
  await expect(
    phone.role('alert').filter({hasText: '100.000 KWD'}),
  ).toBeVisible();
  await phone.field('Your maximum').fill('1,250');
  await phone.button('1,250.000 KWD').click();
  await phone.button('Save maximum').click();
  await phone.button('Yes, up to 1,250.000 KWD').click();
  await expect(phone.text(/We'll stop at .300\.000/)).toBeVisible();
  assert.equal((await stored()).items[0].myMaximum, '1250.000');

  await seller.post(`/shows/${show.id}/start`);
  const rival = await (await app.person('Rival')).connect();
  await rival.ask('show:join', {showId: show.id});
  await (await seller.connect()).ask('lot:open', {itemId, timerSec: null});
  await rival.ask('bid:place', {itemId, amount: 150});
  const answered = await rival.hear(
    'lot:state',
    lot => lot.price === '155.000',
  );
  assert.equal(answered.leaderId, buyer.id);
  await rival.ask('bid:place', {itemId, amount: 400});
  const passed = await rival.hear('lot:state', lot => Number(lot.price) >= 400);
  assert.equal(passed.leaderName, 'Rival');
});

test('a maximum can be withdrawn, and a lost answer is found out', async () => {
  const {phone, stored} = await visitShow('Nasser');

  await phone.button(/Watch 1/).click();
  await phone.button('Set a secret maximum').click();
  await phone.field('Your maximum').fill('180');
  await phone.button('Save maximum').click();
  await phone.button('Change your maximum').click();
  phone.line.stallReplies();
  await phone.button('Withdraw maximum').click();
  await expect.poll(async () => (await stored()).items[0].myMaximum).toBeNull();
  phone.line.cut();
  await expect(phone.text(/^Maximum not confirmed/)).toBeVisible();
  phone.line.mend();

  await expect(phone.button('Set a secret maximum')).toBeVisible();
});

test('a maximum that reaches the server late is not kept', async () => {
  const {phone, stored} = await visitShow('Khaled');
  await phone.button(/Watch 1/).click();
  await phone.button('Set a secret maximum').click();
  await phone.field('Your maximum').fill('180');
  await phone.button('Save maximum').click();
  await phone.button('Change your maximum').click();
  await phone.field('Your maximum').fill('900');

  await app.advance(10_000);
  await phone.button('Save maximum').click();

  await expect(phone.text(/your maximum hasn't changed/)).toBeVisible();
  await expect(phone.field('Your maximum')).toHaveValue('900');
  assert.equal((await stored()).items[0].myMaximum, '180.000');
});

test('a live show’s lots are up to date on a return from its room', async () => {
  const {noor, show, close} = await stageRoom(app, {timerSec: null});
  const phone = await app.phone({user: noor, link: links.show(show.id)});
  await expect(phone.text('Bidding now')).toBeVisible();
  await phone.button('Join live').click();
  await expectPrice(phone, '100.000 KWD');
  await close(0);
  await phone.button('Leave room').click();

  await expect(phone.button(/^Lot 1 Unsold/)).toBeVisible();
});

test('a show of 500 lots draws only those near the screen', async () => {
  const items = Array.from({length: LIMITS.items}, () => ({}));
  const {phone, seller} = await visitShow('Adel', {items});
  const stars = phone.page.getByRole('switch', {includeHidden: true});

  await scrollTo(phone, 'Watch 500');
  await phone.openLink(links.show((await scheduledShow(app, seller)).id));
  await expect(phone.text('1 lot')).toBeVisible();
  assert.ok((await stars.count()) < 40);
  await phone.button('Back').click();
  await expect(phone.text('Watch 500')).toBeInViewport();
  await scrollTo(phone, 'Evening watches', {up: true});
  await expect(phone.text('Watch 1')).toBeVisible();
});

test('on a slow link a star lights at once, and stays with its lot when the row is reused', async () => {
  const items = Array.from({length: 60}, () => ({}));
  const {phone, stored} = await visitShow('Hamad', {items});
  const first = phone.role('switch', 'Alert me for Watch 1');
  const strays = phone.role('switch', /Watch (?!(1|60)\b)/, {checked: true});
  const {release} = await phone.hold('**/{devices,call}');

  await first.click();
  await expect(first).toBeChecked();
  await scrollTo(phone, 'Watch 60');
  await expect(strays).toHaveCount(0);
  await phone.role('switch', 'Alert me for Watch 60').click();
  await scrollTo(phone, 'Evening watches', {up: true});
  await expect(first).toBeChecked();
  release();

  await expect
    .poll(async () =>
      (await stored()).items
        .filter(item => item.called)
        .map(item => item.title),
    )
    .toEqual(['Watch 1', 'Watch 60']);
  await expect(strays).toHaveCount(0);
});
