import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {links} from '@dallal/rules/links';
import {draftShow, liveShow} from '../../dev/shows.js';
import {expect, startApp} from '../support/browser.js';

let app;
let operator;
before(async () => {
  app = await startApp();
  operator = await app.person('Maryam', {
    identifier: 'operator@dallal.example',
  });
});
afterEach(() => app.closePhones());
after(() => app.stop());

const openFromAccount = async (phone, ...rows) => {
  await phone.tab('Account').click();
  for (const row of rows) {
    await phone.button(row).click();
  }
  return phone;
};
const openQueue = async () =>
  openFromAccount(await app.phone({user: operator}), 'Reports');
const choose = async (desk, action, question) => {
  await desk.button('Take action').click();
  await desk.button(action).click();
  await expect(desk.text(question)).toBeVisible();
};

test('a report reaches the operator as the show then stood, and the show is stopped', async () => {
  const seller = await app.person('Faisal');
  const show = await liveShow(seller, {title: 'Replica night'});
  const desk = await openQueue();
  await expect(desk.text('No open reports')).toBeVisible();

  const phone = await app.phone({
    user: await app.person('Noor'),
    link: links.show(show.id),
  });
  await phone.button('Report this show').click();
  await expect(phone.button('Send report')).toBeDisabled();
  await phone.role('radio', 'Something else').click();
  await phone.field('What happened?').fill('The dial is wrong');
  await phone.page.keyboard.press('Escape');
  await phone.button('Keep editing').click();
  await expect(phone.field('What happened?')).toHaveValue('The dial is wrong');
  await phone.role('radio', 'Something else').click();
  await phone.role('radio', 'Fake or misdescribed goods').click();
  await phone.button('Send report').click();
  await expect(phone.text(/We'll look into your report/)).toBeVisible();
  await seller.patch(`/shows/${show.id}`, {title: 'Honest watches'});
  const salem = await app.person('Salem');
  await salem.post('/reports', {
    targetType: 'show',
    targetId: show.id,
    reason: 'Only the title changed',
  });

  for (const text of [
    '2 reports',
    'Replica night',
    'Fake or misdescribed goods',
    'Honest watches',
  ]) {
    await expect(desk.text(text)).toBeVisible();
  }
  await desk.button('See the show as it is now').click();
  await expect(desk.text('Watch 1')).toBeVisible();
  await desk.button('Back').click();
  await choose(desk, 'Stop show', 'Stop this show?');
  await desk.button('Stop show').click();
  await expect(desk.text('No open reports')).toBeVisible();
  assert.equal((await seller.get(`/shows/${show.id}`)).status, 'ended');
});

test('a suspension takes the message down, tells the user why, is recorded and can be lifted', async () => {
  const seller = await app.person('Faisal');
  const heckler = await app.person('Badr');
  const {id: showId} = await liveShow(seller);
  const [host, guest] = await Promise.all([
    seller.connect(),
    heckler.connect(),
  ]);
  await host.ask('show:join', {showId});
  await guest.ask('show:join', {showId});
  await guest.ask('chat:send', {showId, text: 'Pay me directly'});
  const [message] = await host.hear('chat:message');
  await seller.post('/reports', {
    targetType: 'message',
    targetId: message.id,
    reason: 'scam',
  });
  const phone = await openFromAccount(await app.phone({user: heckler}));
  await expect(phone.button('Settings')).toBeVisible();
  await expect(phone.button('Reports')).toBeHidden();

  const desk = await openQueue();
  await expect(desk.text('Pay me directly')).toBeVisible();
  await choose(desk, 'Suspend account', 'Suspend Badr?');
  await desk.button('Suspend account').click();
  await expect(desk.text("This can't be left empty.")).toBeVisible();
  await desk.field('Reason').fill('Asking buyers for money');
  await desk.button('Suspend account').click();

  await expect(phone.text('Your account is suspended')).toBeVisible();
  await expect(phone.text('Reason: Asking buyers for money')).toBeVisible();
  assert.deepEqual((await host.hear('chat:removed')).messageIds, [message.id]);

  await desk.tab('Suspended').click();
  await desk.button('Restore').click();
  await expect(desk.text('Restore Badr?')).toBeVisible();
  await desk.button('Restore').click();
  await expect(desk.text('Nobody is suspended')).toBeVisible();
  await desk.tab('Record').click();
  await expect(desk.text('Asking buyers for money')).toBeVisible();
});

test('a dismissed report leaves the queue and changes nothing', async () => {
  const [noor, salem] = [await app.person('Noor'), await app.person('Salem')];
  await noor.post('/reports', {
    targetType: 'user',
    targetId: salem.id,
    reason: 'Outbid me',
  });
  const desk = await openQueue();
  await desk.button('Dismiss').click();
  await expect(desk.text('Dismiss the report about Salem?')).toBeVisible();
  await desk.button('Dismiss').click();
  await expect(desk.text('No open reports')).toBeVisible();
  assert.equal((await salem.get('/me')).displayName, 'Salem');
});

test("blocking hides a seller's shows until it is undone in Settings", async () => {
  const show = await liveShow(await app.person('Hamad'), {title: 'Old coins'});
  const phone = await app.phone({user: await app.person('Noor')});
  await expect(phone.text('Old coins')).toBeVisible();
  await phone.openLink(links.show(show.id));
  await expect(phone.text('Watch 1')).toBeVisible();
  await phone.text('Hamad').click();
  await phone.button('More options').click();
  await phone.button('Block seller').click();
  await phone.button('Block').click();
  await expect(phone.text('You blocked Hamad.')).toBeVisible();

  await phone.openLink(links.won());
  await phone.tab('Home').click();
  await expect(phone.tab('Live Now')).toBeVisible();
  await expect(phone.text('Old coins')).toBeHidden();

  await openFromAccount(phone, 'Settings', 'Blocked users');
  await phone.button('Unblock Hamad').click();
  await expect(phone.text("You haven't blocked anyone")).toBeVisible();
  await phone.openLink(links.won());
  await phone.tab('Home').click();
  await expect(phone.text('Old coins')).toBeVisible();
});

test('a seller keeps a list of muted words', async () => {
  const seller = await app.person('Faisal');
  await draftShow(seller);
  const phone = await openFromAccount(
    await app.phone({user: seller}),
    'Settings',
    'Muted words',
  );
  for (const word of ['fake', 'مقلدة']) {
    await phone.field('Word or phrase').fill(word);
    await phone.button('Add').click();
    await expect(phone.field('Word or phrase')).toHaveValue('');
  }
  await expect(phone.text('2 muted words')).toBeVisible();
  await phone.button('Remove fake').click();
  await expect
    .poll(() => seller.get('/me/muted-words'))
    .toEqual({words: ['مقلدة']});
});
