import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {draftShow, liveShow} from '../../dev/shows.js';
import {expect, startApp} from '../support/browser.js';
import {loseNextReply, sellerPhone} from '../support/browserSeller.js';

const HOUR_MS = 3_600_000;

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePhones());
after(() => app.stop());

const showsOf = async seller => (await seller.get('/me/shows')).rows;

const scheduledShow = async (seller, choices) => {
  const {id} = await draftShow(seller, choices);
  return seller.post(`/shows/${id}/schedule`, {
    scheduledAt: new Date(app.clock.now() + 48 * HOUR_MS).toISOString(),
  });
};

test('a new show takes the profile currency, a cover, and quick bids as typed', async () => {
  const seller = await app.person('Faisal', {currency: 'SAR'});
  const phone = await sellerPhone(app, seller);
  await phone.button('Create your first show').click();
  await expect(phone.button('Currency: Saudi riyal')).toBeVisible();

  await phone.field('Quick bid 1').fill('1,250');
  await phone.field('Quick bid 3').fill('١٢٥٠');
  await phone.button('Save draft').click();
  await expect(phone.text("This can't be left empty.")).toBeVisible();
  await expect(phone.text('Choose at least one category.')).toBeVisible();
  await expect(phone.text(/must be a different amount/)).toBeVisible();

  await phone.field('Title').fill('  Riyadh   coins ');
  await phone.role('checkbox', 'Coins').click();
  await phone.field('Quick bid 3').fill('٢٫٥');
  await phone.button('Gallery').click();
  await expect(phone.button(/^Cover photo/)).toBeVisible();
  await phone.button('Save draft').dblclick();

  await expect(phone.role('heading', 'Drafts')).toBeVisible();
  const [show, ...others] = await showsOf(seller);
  assert.deepEqual(
    [show.title, show.currency, show.quickBids, others],
    ['Riyadh coins', 'SAR', ['2.50', '1250.00'], []],
  );
  assert.match(show.coverUrl, /^\/media\//);
});

test('a lost reply keeps what was typed, and the retry makes no second show', async () => {
  const seller = await app.person('Faisal');
  const phone = await sellerPhone(app, seller);
  await phone.button('Create show').click();
  await phone.field('Title').fill('Thursday');
  await phone.role('checkbox', 'Watches').click();
  await loseNextReply(phone, '/shows');
  await phone.button('Next: items').click();
  await expect(phone.text(/couldn't reach Dallal/)).toBeVisible();

  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  await expect(phone.field('Title')).toHaveValue('Thursday');
  await phone.field('Title').fill('Thursday watches');
  await phone.button('Next: items').click();

  await expect(phone.text('No items yet')).toBeVisible();
  assert.deepEqual(
    (await showsOf(seller)).map(show => show.title),
    ['Thursday watches'],
  );
});

test('a change of currency never rounds or converts a price', async () => {
  const seller = await app.person('Faisal');
  const show = await draftShow(seller, {items: [{}, {startPrice: '12.125'}]});
  const phone = await sellerPhone(app, seller, {open: show});
  const chooseRiyals = async () => {
    await phone.tab('Details').click();
    await phone.button(/^Currency/).click();
    await phone.role('radio', /Saudi riyal/).click();
    await phone.button('Next: items').click();
  };

  await chooseRiyals();
  await expect(phone.text(/Watch 2.*12\.125 KWD.*more decimals/)).toBeVisible();
  await phone.button('Back').click();
  await phone.button('Discard').click();
  assert.equal((await seller.get(`/shows/${show.id}`)).currency, 'KWD');

  await seller.patch(`/items/${show.items[1].id}`, {startPrice: '12.5'});
  await phone.text(show.title).click();
  await expect(phone.text('12.500 KWD')).toBeVisible();
  await chooseRiyals();
  await expect(
    phone.text(/100\.000 KWD.* becomes .*100\.00 SAR/),
  ).toBeVisible();
  await phone.button('Change currency').click();
  await expect(phone.text('12.50 SAR')).toBeVisible();
});

test('1 March at 23:30, picked in Arabic in Kuwait, is 2 March at 00:30 in Dubai', async () => {
  // Around that day itself, the next such evening is too near or over a year off.
  if (/-03-0[12]T/.test(new Date(app.clock.now()).toISOString())) {
    await app.advance(72 * HOUR_MS);
  }
  const seller = await app.person('فيصل', {locale: 'ar'});
  const show = await draftShow(seller, {title: 'مزاد مارس'});
  const phone = await sellerPhone(app, seller, {open: show, language: 'ar'});
  await phone.button('تحديد موعد').click();

  const firstOfMarch = phone.role('radio', / 1 مارس/, {disabled: false});
  await expect(phone.button('الشهر التالي')).toBeVisible();
  while (!(await firstOfMarch.isVisible())) {
    await phone.button('الشهر التالي').click();
  }
  await firstOfMarch.click();
  await phone.button(/^الساعة/).click();
  await phone.role('radio', '11').click();
  await phone.button(/^الدقيقة/).click();
  await phone.role('radio', '30').click();
  await phone.role('radio', 'مساءً').click();
  const sent = phone.page.waitForRequest(/\/schedule$/);
  await phone.button('أكّد الموعد').click();

  assert.match(
    (await sent).postDataJSON().scheduledAt,
    /^\d{4}-03-01T20:30:00\.000Z$/,
  );
  await expect(phone.role('heading', 'القادمة')).toBeVisible();
  const buyer = await app.phone({
    user: await app.person('Noor'),
    timeZone: 'Asia/Dubai',
    link: `dallal://show/${show.id}`,
  });
  await expect(buyer.text(/2 Mar.*12:30\sAM/)).toBeVisible();
});

test('a time less than 10 minutes ahead cannot be confirmed', async () => {
  const seller = await app.person('Faisal');
  const show = await draftShow(seller);
  // A zone where it is now just past noon, so that this morning is over.
  const hoursWest = new Date().getUTCHours() - 12;
  const phone = await sellerPhone(app, seller, {
    open: show,
    timeZone: `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`,
  });
  await phone.button('Schedule').click();
  await expect(phone.button('Confirm time')).toBeEnabled();
  await expect(phone.button('Previous month')).toBeDisabled();

  await phone.role('radio', 'AM').click();
  await expect(phone.text(/10 minutes/)).toBeVisible();
  await expect(phone.button('Confirm time')).toBeDisabled();
});

test('a seller who refuses the camera or the microphone cannot go live, and is led to Settings', async () => {
  const seller = await app.person('Faisal');
  const show = await draftShow(seller);
  const phone = await sellerPhone(app, seller, {open: show, camera: 'blocked'});
  await phone.button('Go live now').click();
  await expect(phone.text(/Turn on the camera for/)).toBeVisible();
  await phone.button('Open Settings').click();
  await expect
    .poll(async () => (await phone.record()).settingsOpened)
    .toBeTruthy();

  await phone.set({camera: 'granted', microphone: 'refused'});
  await phone.button('Go live now').click();
  await expect(phone.text(/Turn on the microphone for/)).toBeVisible();
  await phone.button('Not now').click();
  assert.equal((await showsOf(seller))[0].status, 'draft');

  await phone.set({microphone: 'granted'});
  await phone.button('Go live now').click();
  await expect.poll(async () => (await showsOf(seller))[0].status).toBe('live');
  await expect(phone.tab('Details')).toBeHidden();
});

test('My Shows groups by status, and shares, cancels, copies and deletes', async () => {
  const seller = await app.person('Faisal');
  await draftShow(seller, {title: 'Someday', items: []});
  await liveShow(seller, {title: 'Tonight'});
  const planned = await scheduledShow(seller, {title: 'Friday'});
  const phone = await sellerPhone(app, seller);
  const choose = async (title, action) => {
    await phone.button(`Options for ${title}`).first().click();
    await phone.button(action).click();
  };
  const groups = phone.role('heading', /^(?!My Shows)/);
  await expect(groups).toHaveText(['Live now', 'Upcoming', 'Drafts']);

  await phone.button('Options for Tonight').click();
  await expect(phone.button('Resume show')).toBeVisible();
  await expect(phone.button(/Delete|Cancel show/)).toBeHidden();
  await phone.button('Close').click();

  await choose('Friday', /^Share/);
  await expect
    .poll(async () => (await phone.record()).shared[0]?.url)
    .toContain(`/s/${planned.id}`);
  await choose('Friday', 'Go live now');
  await expect(phone.text('Start ahead of time?')).toBeVisible();
  await phone.button('Cancel').click();

  await choose('Someday', 'Go live now');
  await expect(phone.text('Go live with no items?')).toBeVisible();
  await phone.button('Cancel').click();

  await choose('Friday', 'Cancel show');
  await expect(phone.button('Keep the show')).toBeVisible();
  await phone.button('Cancel show').click();
  await choose('Someday', 'Delete draft');
  await expect(phone.button('Keep the draft')).toBeVisible();
  await phone.button('Delete draft').click();
  await expect(groups).toHaveText(['Live now', 'Cancelled shows']);

  await choose('Friday', 'Copy show');
  await expect(phone.field('Title')).toHaveValue('Friday');
  await expect(phone.tab('Items (1)')).toBeVisible();
  assert.deepEqual(
    (await showsOf(seller)).map(show => show.status),
    ['live', 'draft', 'cancelled'],
  );
});
