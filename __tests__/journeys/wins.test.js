import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {links} from '@dallal/rules/links';
import {liveShow} from '../../dev/shows.js';
import {expect, startApp} from '../support/browser.js';

const TITLE = 'Omega & box #2, 100% gold?';

let app;
before(async () => {
  app = await startApp();
});
afterEach(() => app.closePhones());
after(() => app.stop());

/** A lot on which Salem bid 100, and which Noor won at 105. */
const sale = async () => {
  const seller = await app.person('Faisal', {
    contactEmail: 'faisal+shop@example.com',
  });
  const runnerUp = await app.person('Salem');
  const winner = await app.person('Noor');
  const show = await liveShow(seller, {items: [{title: TITLE}]});
  const itemId = show.items[0].id;

  for (const [user, event, details] of [
    [seller, 'lot:open', {timerSec: null}],
    [runnerUp, 'bid:place', {amount: 100}],
    [winner, 'bid:place', {amount: 105}],
    [seller, 'lot:close'],
  ]) {
    const socket = await user.connect();
    await socket.ask('show:join', {showId: show.id});
    assert.deepEqual(await socket.ask(event, {itemId, ...details}), {ok: true});
  }
  const sellerDoes = act => seller.post(`/items/${itemId}/${act}`);
  return {seller, winner, runnerUp, show, sellerDoes};
};

const openWon = (user, choices) =>
  app.phone({user, link: links.won(), ...choices});

const secondChance = async () => {
  const {runnerUp, sellerDoes, ...rest} = await sale();
  const phone = await openWon(runnerUp);
  await expect(phone.text('No wins yet')).toBeVisible();
  await sellerDoes('fall-through');
  await sellerDoes('offer');
  const offer = phone.role('article', `Second chance: ${TITLE}`);
  await expect(offer).toContainText('100.000 KWD');
  return {...rest, phone, offer};
};

const numberOf = ({phone}) => new RegExp([...phone.slice(1)].join('\\s?'));
const lastOpened = async phone => new URL((await phone.record()).opened.at(-1));

test('a winner calls the seller, or sends a message that is already written', async () => {
  const {seller, winner} = await sale();
  const phone = await openWon(winner);
  await expect(phone.role('article', TITLE)).toContainText('105.000 KWD');
  await expect(phone.text(numberOf(seller))).toBeVisible();

  await phone.button('Call Faisal').click();
  assert.equal((await lastOpened(phone)).href, `tel:${seller.phone}`);

  const text = `Hello Faisal, this is Noor. I won “${TITLE}” for 105.000 KWD in your show on Dallal. How shall we arrange payment and collection?`;
  for (const [way, address, query] of [
    ['WhatsApp', 'whatsapp://send', {phone: seller.phone.slice(1), text}],
    ['Text message', `sms:${seller.phone}`, {body: text}],
    ['E-mail', 'mailto:faisal%2Bshop@example.com', {body: text}],
  ]) {
    await phone.button('Message Faisal').click();
    await phone.button(way).click();
    const {href, searchParams} = await lastOpened(phone);
    assert.equal(href.split('?')[0], address);
    assert.deepEqual(Object.fromEntries(searchParams), query);
  }
});

test('the message of an Arabic buyer is in Arabic, and a missing app is explained', async () => {
  const {seller, winner} = await sale();
  await winner.patch('/me', {locale: 'ar'});
  const phone = await openWon(winner, {language: 'ar', linksOpen: false});
  await phone.button('مراسلة Faisal').click();
  await phone.button('واتساب').click();

  assert.match(
    (await lastOpened(phone)).searchParams.get('text'),
    /^السلام عليكم Faisal.* بسعر 105\.000\sد\.ك /,
  );
  await expect(phone.text(/التطبيق المطلوب غير موجود/)).toContainText(
    numberOf(seller),
  );
});

test('a sale is rated once it is completed, and a failed rating keeps its words', async () => {
  const {seller, winner, sellerDoes} = await sale();
  const phone = await openWon(winner);
  await expect(phone.text('To pay and collect')).toBeVisible();
  await expect(phone.button('Rate seller')).toBeHidden();

  await sellerDoes('complete');
  await phone.button('Rate seller').click();
  await phone.button('Send rating').click();
  await expect(phone.text('Choose 1 to 5 stars.')).toBeVisible();

  await phone.role('radio', '4 stars').click();
  await phone.field('Comment').fill('Just as shown');
  await phone.page.route('**/rating', route => route.abort(), {times: 1});
  await phone.button('Send rating').click();
  await expect(phone.text(/connection/)).toBeVisible();
  await phone.button('Close').click();
  await phone.button('Rate seller').click();
  await expect(phone.field('Comment')).toHaveValue('Just as shown');

  await phone.button('Send rating').click();
  await expect(phone.role('img', 'Rated 4 out of 5')).toBeVisible();
  await expect(phone.text('Just as shown')).toBeVisible();
  await expect(phone.button('Rate seller')).toBeHidden();
  const {ratingAvg, ratingCount} = await winner.get(`/sellers/${seller.id}`);
  assert.deepEqual([ratingAvg, ratingCount], [4, 1]);
});

test("a sale that falls through says so, and takes the seller's number away", async () => {
  const {seller, winner, sellerDoes} = await sale();
  const phone = await openWon(winner);
  await expect(phone.text(numberOf(seller))).toBeVisible();

  await sellerDoes('fall-through');
  await expect(phone.text('Fell through')).toBeVisible();
  await expect(phone.text(numberOf(seller))).toBeHidden();
  await expect(phone.button('Call Faisal')).toBeHidden();
});

test("a second chance becomes a win, with the seller's number, only when accepted", async () => {
  const {seller, phone, offer} = await secondChance();
  await expect(phone.text(numberOf(seller))).toBeHidden();

  await phone.button('Accept').click();
  await phone.button('Buy it').click();
  await expect(phone.role('article', TITLE)).toContainText('100.000 KWD');
  await expect(phone.text(numberOf(seller))).toBeVisible();
  await expect(offer).toBeHidden();
});

test('declining a second chance asks first, and leaves no win', async () => {
  const {seller, show, phone, offer} = await secondChance();
  const offerStatus = async () =>
    (await seller.get(`/shows/${show.id}/results`)).rows[0].offer.status;

  await phone.button('Decline').click();
  await phone.button('Cancel').click();
  assert.equal(await offerStatus(), 'open');

  await phone.button('Decline').click();
  await phone.button('Decline offer').click();
  await expect(phone.text('Offer declined.')).toBeVisible();
  await expect(offer).toBeHidden();
  await expect(phone.text('No wins yet')).toBeVisible();
  assert.equal(await offerStatus(), 'declined');
});

test("a win outlives its seller's account, without the contact", async () => {
  const {seller, winner} = await sale();
  await seller.delete('/me');
  const phone = await openWon(winner);
  await expect(phone.role('article', TITLE)).toContainText(
    'The seller has deleted their account.',
  );
  await expect(phone.button(/^Call/)).toBeHidden();
});

test('offers that fail to load can be retried, and hide no win meanwhile', async () => {
  const {winner} = await sale();
  const phone = await openWon(winner);
  await phone.page.route('**/me/offers', route => route.abort());
  await phone.page.reload();
  const notice = phone.text("We couldn't check for second chances.");
  await expect(notice).toBeVisible();
  await expect(phone.role('article', TITLE)).toBeVisible();

  await Promise.all([
    phone.page.waitForRequest('**/me/offers'),
    phone.button('Retry').click(),
  ]);
});
