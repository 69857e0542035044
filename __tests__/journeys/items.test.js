import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import sharp from 'sharp';
import {draftShow, liveShow, plainPicture} from '../../dev/shows.js';
import {expect, startApp} from '../support/browser.js';
import {loseNextReply, sellerPhone} from '../support/browserSeller.js';

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePhones());
after(() => app.stop());

const openDraft = async (items, choices) => {
  const seller = await app.person('Faisal', {locale: choices?.language});
  const show = await draftShow(seller, {items});
  return {
    show,
    phone: await sellerPhone(app, seller, {open: show, ...choices}),
    stored: async () => (await seller.get(`/shows/${show.id}`)).items,
  };
};

const startItem = async conditions => {
  const draft = await openDraft([], conditions);
  await draft.phone.button('Add item').click();
  await draft.phone.field('Title').fill('Omega');
  await draft.phone.field('Start price').fill('100');
  return draft;
};

/** Keeps uploads waiting until the function that it gives is called. */
const holdUploads = async phone => {
  let release;
  const held = new Promise(resolve => (release = resolve));
  await phone.page.route('**/photos', route =>
    held.then(() => route.continue()),
  );
  return release;
};

test('"Save and add another" keeps the start price and timer, and reads amounts as typed in Arabic', async () => {
  const {phone, stored} = await openDraft([], {language: 'ar', size: 'small'});
  const lots = [
    ['١٢٫٥', '12.500'],
    [undefined, '12.500'],
    ['۱۰۵', '105.000'],
    ['١٬٠٥٠', '1050.000'],
    [' 1,250.500 ', '1250.500'],
    ['12,5', '12.500'],
  ];
  await phone.button('أضف قطعة').click();
  await phone.field('حد البيع').fill('٢٠');
  await phone.field('المدة بالثواني').fill('٤٥');

  for (const [index, [typed]] of lots.entries()) {
    await phone.button('الكاميرا').click();
    await expect(phone.button(/^الصورة 1/)).toBeVisible();
    await phone.field('العنوان').fill(`ساعة ${index + 1}`);
    if (typed) {
      await phone.field('سعر الافتتاح').fill(typed);
    }
    await phone.button('احفظ وأضف أخرى').click();
    await expect(phone.field('العنوان')).toHaveValue('');
  }

  await phone.button('تم').click();
  await expect(phone.tab('القطع (6)')).toBeVisible();
  assert.deepEqual(
    (await stored()).map(lot => [
      lot.startPrice,
      lot.reservePrice,
      lot.timerSec,
    ]),
    lots.map(([, price], index) => [price, index === 0 ? '20.000' : null, 45]),
  );
});

test('a bad amount, reserve, title or timer blocks the save and names the cause', async () => {
  const {phone, stored} = await startItem();
  await phone.button('Save item').click();
  await expect(phone.text('Add at least one photo.')).toBeVisible();
  await phone.button('Camera').click();
  await expect(phone.button('Photo 1')).toBeVisible();

  for (const [label, typed, cause] of [
    ['Start price', '3.1255', /more decimals/],
    ['Start price', '0', /above 0/],
    ['Start price', '-5', /above 0/],
    ['Start price', '1e3', /in digits/],
    ['Start price', 'NaN', /in digits/],
    ['Start price', '', /Enter an amount/],
    ['Reserve price', '99', /can't be below the start price/],
    ['Title', ' \u200f\u200b ', /can't be left empty/],
    ['Timer in seconds', '10', /whole number from 15 to 180/],
  ]) {
    const good = await phone.field(label).inputValue();
    await phone.field(label).fill(typed);
    await phone.button('Save item').click();
    await expect(phone.text(cause)).toBeVisible();
    await phone.field(label).fill(good);
  }
  assert.deepEqual(await stored(), []);

  await phone.field('Start price').fill('1,250');
  await expect(phone.button('1.250 KWD')).toBeVisible();
  await phone.button('1,250.000 KWD').click();
  await phone.role('radio', 'Manual').click();
  await phone.button('Save item').click();
  await expect(phone.tab('Items (1)')).toBeVisible();
  const [item] = await stored();
  assert.deepEqual([item.startPrice, item.timerSec], ['1250.000', null]);
});

test('a refused gallery leaves the camera, and a refused camera leaves the gallery', async () => {
  const {phone} = await startItem({gallery: 'blocked'});
  await phone.button('Gallery').click();
  await expect(phone.text(/or use the camera/)).toBeVisible();
  await phone.button('Camera').click();
  await expect(phone.button('Photo 1')).toBeVisible();

  await phone.set({gallery: 'granted', camera: 'refused'});
  await phone.button('Camera').click();
  await phone.button('Open Settings').click();
  assert.ok((await phone.record()).settingsOpened);
  await phone.button('Gallery').click();
  await expect(phone.button('Photo 2')).toBeVisible();
});

test('saving waits for up to 8 photos, which can be moved and removed meanwhile', async () => {
  const {phone, stored} = await startItem();
  const widths = [11, 12, 13, 14, 15, 16, 17, 18, 19];
  phone.fillGallery(
    ...(await Promise.all(
      widths.map(width => plainPicture({width}).jpeg().toBuffer()),
    )),
  );
  const release = await holdUploads(phone);

  await phone.button('Gallery').click();
  await expect(phone.button(/uploading$/)).toHaveCount(8);
  await expect(phone.button('Gallery')).toBeHidden();
  await phone.button(/^Photo 3/).click();
  await phone.button('Make it the main photo').click();
  await phone.button(/^Photo 2/).click();
  await phone.button('Remove photo').click();
  await phone.button('Save item').click();
  await expect(phone.text(/as soon as the photos have uploaded/)).toBeVisible();
  assert.deepEqual(await stored(), []);

  release();
  await expect(phone.tab('Items (1)')).toBeVisible();
  const widthOf = async url => {
    const bytes = await (await fetch(app.url + url)).arrayBuffer();
    return (await sharp(bytes).metadata()).width;
  };
  assert.deepEqual(
    await Promise.all((await stored())[0].photoUrls.map(widthOf)),
    [13, 12, 14, 15, 16, 17, 18],
  );
});

test('an item discarded while its photos go up is never saved, and its upload stops', async () => {
  const {phone, stored} = await startItem();
  const release = await holdUploads(phone);
  await phone.button('Camera').click();
  await expect(phone.button('Photo 1, uploading')).toBeVisible();
  await phone.button('Save item').click();
  await phone.button('Back').click();
  const stopped = phone.page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/photos'),
  );
  await phone.button('Discard').click();
  await stopped;

  release();
  await phone.tab('Details').click();
  await expect(phone.field('Quick bid 1')).toBeVisible();
  assert.deepEqual(await stored(), []);
});

test('a failed photo and a lost reply are retried without making a second item', async () => {
  const {phone, show, stored} = await startItem();
  await phone.page.route('**/photos', route => route.abort(), {times: 1});
  await phone.button('Camera').click();
  await expect(phone.button('Photo 1, not uploaded')).toBeVisible();
  await phone.button('Save item').click();
  await expect(phone.text(/^Not saved yet/)).toBeVisible();
  await phone.button('Retry').click();

  await loseNextReply(phone, `/shows/${show.id}/items`);
  await phone.button('Save item').click();
  await expect(phone.text('Not saved yet')).toBeVisible();
  await expect(phone.field('Title')).toHaveValue('Omega');
  await phone.field('Start price').fill('120');
  await phone.button('Save item').click();

  await expect(phone.text('120.000 KWD')).toBeVisible();
  assert.equal((await stored()).length, 1);
});

test('items are reordered, copied and deleted, and show how many buyers wait', async () => {
  const {phone, show, stored} = await openDraft([{}, {}, {}, {}]);
  const order = expect.poll(async () =>
    (await stored()).map(item => item.title.at(-1)).join(''),
  );
  // Recycled rows are placed by position, whatever their order in the page.
  const shown = expect.poll(() =>
    phone.text(/^Watch \d$/).evaluateAll(titles =>
      titles
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(title => title.textContent.at(-1))
        .join(''),
    ),
  );
  const choose = async (title, action) => {
    await phone.button(`Options for ${title}`).click();
    await phone.button(action).click();
  };

  await phone.button('Reorder').click();
  await phone.button('Move Watch 1 down').click();
  await phone.button('Move Watch 1 down').click();
  await phone.button('Done').click();
  await order.toBe('2314');

  await phone.goOffline();
  await choose('Watch 4', 'Move to another place');
  await phone.button('To the top').click();
  await expect(phone.text(/couldn't reach Dallal/)).toBeVisible();
  await shown.toBe('2314');
  await phone.goOnline();

  await choose('Watch 4', 'Move to another place');
  await phone.field('New lot number').fill('٢');
  await phone.button('Move').click();
  await order.toBe('2431');

  await choose('Watch 3', 'Delete item');
  await expect(phone.text(/for good/)).toBeVisible();
  await phone.button('Delete item').click();
  await expect(phone.tab('Items (3)')).toBeVisible();
  await choose('Watch 2', 'Copy item');
  await phone.button(/This show/).click();
  await order.toBe('2412');

  await phone.button('Schedule').click();
  await phone.button('Confirm time').click();
  await expect(phone.role('heading', 'Upcoming')).toBeVisible();
  await (await app.person('Noor')).put(`/items/${show.items[0].id}/call`);
  await phone.text(show.title).click();
  await expect(phone.text('1 buyer waiting')).toBeVisible();
});

test('while live a pending item can be edited, until it goes on the block', async () => {
  const seller = await app.person('Faisal');
  const show = await liveShow(seller);
  const phone = await sellerPhone(app, seller);
  await phone.button(`Options for ${show.title}`).click();
  await phone.button('Edit').click();
  await expect(phone.button(/^Currency/)).toBeDisabled();
  await phone.tab('Items (1)').click();
  await phone.text('Watch 1').click();
  await expect(phone.field('Start price')).toHaveValue('100');
  await phone.field('Start price').fill('90');
  await phone.button('Save item').click();
  await phone.text('90.000 KWD').click();
  await expect(phone.button('Save item')).toBeVisible();

  const host = await seller.connect();
  await host.ask('show:join', {showId: show.id});
  await host.ask('lot:open', {itemId: show.items[0].id, timerSec: null});
  await phone.button('Save item').click();
  await expect(phone.text(/can't be changed/)).toBeVisible();
  await expect(phone.button('Save item')).toBeHidden();
});
