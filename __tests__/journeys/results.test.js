import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {links} from '@dallal/rules/links';
import {draftShow, liveShow} from '../../dev/shows.js';
import {expect, startApp} from '../support/browser.js';
import {loseNextReply, sellerPhone} from '../support/browserSeller.js';
import {people, playedShow} from '../support/sales.js';

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePhones());
after(() => app.stop());

/** Noor wins two lots, Sami's bid misses a reserve, and the last lot is never run. */
const afterTheShow = async () => {
  const seller = await app.person('Faisal');
  const noor = await app.person('Noor', {phone: '+96551112222'});
  const sami = await app.person('Sami', {phone: '+96551113333'});
  const lots = [
    {
      title: 'Omega',
      bids: [
        [sami, 120],
        [noor, '150.5'],
      ],
    },
    {title: 'ساعة جيب', bids: [[noor, 100]]},
    {title: 'Rolex', reservePrice: 500, bids: [[sami, 300]]},
    {title: 'Seiko'},
  ];
  const show = await liveShow(seller, {
    items: lots.map(({bids, ...item}) => item),
  });
  const sockets = new Map();
  const ask = async (person, event, payload) =>
    assert.deepEqual(await sockets.get(person).ask(event, payload), {ok: true});
  for (const person of [seller, noor, sami]) {
    sockets.set(person, await person.connect());
    await ask(person, 'show:join', {showId: show.id});
  }
  for (const [index, {bids}] of lots.slice(0, -1).entries()) {
    const itemId = show.items[index].id;
    await ask(seller, 'lot:open', {itemId, timerSec: null});
    for (const [bidder, amount] of bids) {
      await ask(bidder, 'bid:place', {itemId, amount});
    }
    await ask(seller, 'lot:close', {itemId});
  }
  await ask(seller, 'show:end', {showId: show.id});

  const phone = await sellerPhone(app, seller, {open: show});
  const lot = title => phone.role('group', title);
  const press = (title, name) => lot(title).getByRole('button', {name}).click();
  const lastOpened = expect.poll(async () =>
    decodeURIComponent((await phone.record()).opened.at(-1)),
  );
  return {seller, noor, sami, show, phone, lot, press, lastOpened};
};

const answerOffer = async (buyer, answer) => {
  const [offer] = (await buyer.get('/me/offers')).rows;
  await buyer.post(`/offers/${offer.id}/${answer}`);
};

test('each lot shows its outcome, and only a winner can be called and marked completed', async () => {
  const {phone, noor, lot, press, lastOpened} = await afterTheShow();
  await expect(phone.text('250.500 KWD')).toBeVisible();
  await expect(lot('Omega')).toContainText(/150\.500 KWD.*Noor.*2222/);
  await expect(lot('Rolex')).toContainText(/Unsold.*300\.000 KWD/);
  await expect(lot('Seiko')).toContainText('Skipped');
  await expect(phone.text(/3333/)).toBeHidden();

  await press('Omega', /^Call/);
  await lastOpened.toBe('tel:+96551112222');
  await press('Omega', 'Mark completed');
  await phone.button('Yes, completed').click();
  await expect(lot('Omega')).toContainText('Completed');
  await expect(phone.text('1 of 2 completed')).toBeVisible();
  const {rows} = await noor.get('/me/wins');
  assert.deepEqual(
    rows.filter(win => win.completedAt).map(win => win.title),
    ['Omega'],
  );
});

test('a buyer gets one ready-written message for all their lots, settled together', async () => {
  const {phone, lastOpened} = await afterTheShow();
  await phone.tab('By buyer').click();
  await expect(phone.text('Total, 2 lots')).toBeVisible();
  await phone.button(/^Message/).click();
  await phone.button(/WhatsApp/).click();
  await lastOpened.toMatch(
    /96551112222.*Noor.*Faisal.*Omega: 150\.500 KWD.*ساعة جيب: 100\.000 KWD.*Total: 250\.500 KWD/s,
  );

  await phone.button('Mark all completed').click();
  await phone.button('Yes, completed').click();
  await expect(phone.text('2 of 2 completed')).toBeVisible();
});

test("a buyer's card lists ten lots, and opens and settles them all", async () => {
  const [seller, noor] = await people(app, 'Faisal', 'Noor');
  const lots = Array(11).fill({bids: [[noor, 100]]});
  const show = await playedShow(app, seller, lots);
  const phone = await app.phone({user: seller, link: links.results(show.id)});
  await phone.tab('By buyer').click();
  await expect(phone.text('Total, 11 lots')).toBeVisible();
  await expect(phone.text(/^Watch \d+$/)).toHaveCount(10);

  await phone.button('Mark all completed').click();
  await phone.button('Yes, completed').click();
  await phone.button('See all 11 lots').click();
  await expect(phone.text('Watch 11')).toBeVisible();
  await expect(phone.text('Completed')).toHaveCount(11);
});

test('a sale that fell through goes to the next bidder only once they accept', async () => {
  const {phone, sami, lot, press} = await afterTheShow();
  await phone.button('Options for Omega').click();
  await phone.button('Mark as fallen through').click();
  await phone.button('Yes, it fell through').click();
  await expect(lot('Omega')).toContainText('Fell through');

  await phone.tab('Left over').click();
  await expect(phone.role('group')).toHaveText([/Omega/, /Rolex/, /Seiko/]);
  await phone.tab('By item').click();
  await press('Omega', 'Second chance');
  await expect(phone.text('Offer it for 120.000 KWD?')).toBeVisible();
  await phone.button('Send offer').click();
  await expect(lot('Omega')).toContainText(/Offered to .?Sami/);
  await expect(lot('Omega')).not.toContainText(/2222|3333|Second chance/);

  await answerOffer(sami, 'accept');
  await expect(lot('Omega')).toContainText(/120\.000 KWD.*accepted.*3333/);
  await expect(phone.text('220.000 KWD')).toBeVisible();
});

test('a lot that missed its reserve can be offered, and run again when declined', async () => {
  const {phone, seller, sami, lot, press} = await afterTheShow();
  await press('Rolex', 'Second chance');
  await phone.button('Send offer').click();
  await expect(lot('Rolex')).toContainText('Offered to');
  await answerOffer(sami, 'decline');
  await expect(lot('Rolex')).toContainText('declined');

  await press('Rolex', 'Run again');
  await phone.button(/A new show/).click();
  await expect(lot('Rolex')).toContainText('Listed again');
  const [draft] = (await seller.get('/me/shows?status=draft')).rows;
  const [item] = (await seller.get(`/shows/${draft.id}`)).items;
  assert.deepEqual(
    [item.title, item.status, item.reservePrice],
    ['Rolex', 'pending', '500.000'],
  );
});

test('a skipped lot runs again, and a sold one is copied once, in a later show of its currency', async () => {
  const {phone, seller, show, lot, press} = await afterTheShow();
  const later = await draftShow(seller, {title: 'Next week', items: []});
  await draftShow(seller, {title: 'In riyals', currency: 'SAR', items: []});

  await press('Seiko', 'Run again');
  await expect(phone.button(/Next week/)).toBeVisible();
  await expect(phone.button(/In riyals/)).toBeHidden();
  await phone.button(/Next week/).click();
  await expect(lot('Seiko')).toContainText('Listed again');
  await expect(lot('Seiko')).not.toContainText('Run again');

  await phone.button('Options for Omega').click();
  await phone.button('Copy item').click();
  await loseNextReply(phone, `/items/${show.items[0].id}/copy`);
  await phone.button(/Next week/).click();
  await expect(phone.text(/couldn't reach Dallal/)).toBeVisible();
  await phone.button(/Next week/).click();
  await expect(phone.tab('By item')).toBeVisible();
  assert.deepEqual(
    (await seller.get(`/shows/${later.id}`)).items.map(item => item.title),
    ['Seiko', 'Omega'],
  );
});

test("one lot settles all of its buyer's, and the export's link gives the results with no sign-in", async () => {
  const {phone, press, lastOpened} = await afterTheShow();
  await press('Omega', 'Mark completed');
  await phone.button('Yes, all 2 of their lots').click();
  await expect(phone.text('2 of 2 completed')).toBeVisible();

  await phone.button('Export CSV').click();
  await lastOpened.toContain(phone.line.url);

  const response = await fetch((await phone.record()).opened.at(-1));
  assert.match(response.headers.get('content-type'), /text\/csv/);
  assert.match(
    await response.text(),
    /Omega.*150\.500.*\+96551112222.*ساعة جيب/s,
  );
});
