import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  allRows,
  MINUTE,
  outcomeOf,
  people,
  playedShow,
} from '../support/sales.js';
import {startServer} from '../support/server.js';

const server = await startServer();
after(() => server.stop());

const sale = async () => {
  const [seller, winner, loser] = await people(server, 'Salem', 'Amal', 'Badr');
  const show = await playedShow(server, seller, [
    {
      bids: [
        [loser, 100],
        [winner, 105.125],
      ],
    },
    {bids: [[winner, 200]]},
    {reservePrice: 500, bids: [[loser, 300]]},
    {},
  ]);
  return {seller, winner, loser, show, item: `/items/${show.itemId}`};
};

test("the winner and the seller get each other's phone, and the loser neither", async () => {
  const {seller, winner, loser, show} = await sale();
  assert.deepEqual(
    (await allRows(winner, '/me/wins')).map(win => [
      win.finalPrice,
      win.seller.phone,
    ]),
    [
      ['200.000', seller.phone],
      ['105.125', seller.phone],
    ],
  );
  assert.deepEqual(
    (await allRows(seller, `/shows/${show.id}/results`)).map(
      result => result.winner?.phone,
    ),
    [winner.phone, winner.phone, undefined, undefined],
  );
  assert.deepEqual(await allRows(loser, '/me/wins'), []);
  const seen = await Promise.all(
    [`/shows/${show.id}`, `/sellers/${seller.id}`, `/sellers/${winner.id}`].map(
      path => loser.get(path),
    ),
  );
  assert.doesNotMatch(JSON.stringify(seen), /\+965/);
  for (const part of ['results', 'buyers', 'totals']) {
    assert.equal(
      await outcomeOf(winner, 'GET', `/shows/${show.id}/${part}`),
      'forbidden',
    );
  }
});

test('completing a sale twice counts one purchase, and only a sold lot can be completed', async () => {
  const {seller, winner, show, item} = await sale();
  assert.equal(
    await outcomeOf(winner, 'POST', `${item}/complete`),
    'forbidden',
  );
  assert.equal(
    await outcomeOf(seller, 'POST', `/items/${show.items[2].id}/complete`),
    'not_sold',
  );
  await Promise.all([1, 2].map(() => seller.post(`${item}/complete`)));
  assert.deepEqual(
    await server.db.row('SELECT purchase_count FROM users WHERE id = $1', [
      winner.id,
    ]),
    {purchaseCount: 1},
  );
});

test('only the winner rates, once, after completion, and the average follows', async () => {
  const {seller, winner, loser, show, item} = await sale();
  const rate = user =>
    outcomeOf(user, 'POST', `${item}/rating`, {stars: 4, comment: 'Prompt'});
  assert.equal(await rate(winner), 'not_completed');
  await seller.post(`${item}/complete`);
  assert.deepEqual(
    [await rate(loser), await rate(seller)],
    ['forbidden', 'forbidden'],
  );
  assert.deepEqual((await Promise.all([rate(winner), rate(winner)])).sort(), [
    'already_rated',
    'ok',
  ]);
  await seller.post(`/items/${show.items[1].id}/complete`);
  await winner.post(`/items/${show.items[1].id}/rating`, {stars: 5});

  const {ratingAvg, ratingCount} = await loser.get(`/sellers/${seller.id}`);
  assert.deepEqual([ratingAvg, ratingCount], [4.5, 2]);
  assert.deepEqual((await allRows(winner, '/me/wins'))[1].rating, {
    stars: 4,
    comment: 'Prompt',
  });
});

test("a deleted buyer's sale and stars stay, without their name, phone or comment", async () => {
  const {seller, winner, show, item} = await sale();
  await seller.post(`${item}/complete`);
  await winner.post(`${item}/rating`, {stars: 4, comment: 'Prompt'});
  await winner.delete('/me');
  const [result] = await allRows(seller, `/shows/${show.id}/results`);
  assert.deepEqual(
    [result.status, result.winner.displayName, result.winner.phone],
    ['sold', 'Deleted user', null],
  );
  const [rating] = await allRows(seller, `/sellers/${seller.id}/ratings`);
  assert.deepEqual(
    [rating.stars, rating.comment, rating.buyer.deleted],
    [4, null, true],
  );
});

test('a sale is completed or falls through, never both', async () => {
  const {seller, item} = await sale();
  const outcomes = await Promise.all(
    ['complete', 'fall-through'].map(act =>
      outcomeOf(seller, 'POST', `${item}/${act}`),
    ),
  );
  assert.match(outcomes.join(), /^(ok,sale_completed|sale_fell_through,ok)$/);
});

test('a sale that falls through hides both phones and leaves the totals', async () => {
  const {seller, winner, show, item} = await sale();
  const phone = await winner.connect();
  await Promise.all([1, 2].map(() => seller.post(`${item}/fall-through`)));
  await phone.hear('refresh', ({topics}) => topics.includes('Wins'));
  assert.deepEqual(
    (await allRows(winner, '/me/wins')).map(win => [
      win.fellThrough,
      win.seller.phone,
    ]),
    [
      [false, seller.phone],
      [true, null],
    ],
  );
  const [result] = await allRows(seller, `/shows/${show.id}/results`);
  assert.deepEqual([result.fellThrough, result.winner.phone], [true, null]);
  assert.equal((await seller.get(`/shows/${show.id}/totals`)).total, '200.000');
  assert.equal((await winner.get(`/shows/${show.id}`)).spent, '200.000');
});

test('results by buyer and the totals add up exactly', async () => {
  const {seller, winner, show, item} = await sale();
  await seller.post(`${item}/complete`);
  await show.host.does('show:end', {showId: show.id});
  assert.deepEqual(
    (await allRows(seller, `/shows/${show.id}/buyers`)).map(
      ({buyer, items, total}) => [
        buyer.phone,
        items.map(({finalPrice}) => finalPrice),
        total,
      ],
    ),
    [[winner.phone, ['105.125', '200.000'], '305.125']],
  );
  assert.deepEqual(await seller.get(`/shows/${show.id}/totals`), {
    currency: 'KWD',
    total: '305.125',
    sold: 2,
    unsold: 1,
    skipped: 1,
    fellThrough: 0,
    completed: 1,
    buyers: 1,
  });
});

test('wins and results page without a gap or a repeat, even when lots closed together', async () => {
  const {seller, winner, show, item} = await sale();
  await seller.post(`${item}/fall-through`);
  await server.db.rows(
    `INSERT INTO items (show_id, position, title, photo_urls, start_price, status, winner_id, final_price, closed_at)
     SELECT $1, n, 'Coin', '{}', 1.000, 'sold', $2, 1.000, now() FROM generate_series(5, 70) n`,
    [show.id, winner.id],
  );
  const counts = rows => [rows.length, new Set(rows.map(({id}) => id)).size];
  assert.deepEqual(counts(await allRows(winner, '/me/wins')), [68, 68]);
  assert.deepEqual(
    counts(await allRows(seller, `/shows/${show.id}/results`)),
    [70, 70],
  );
});

test("the CSV is in the seller's language, keeps decimals, phones and titles as they are, and holds no formula", async () => {
  const seller = await server.person('سالم', {locale: 'ar'});
  const buyer = await server.person('@SUM(1)');
  const show = await playedShow(server, seller, [
    {title: 'ساعة "أوميغا", ذهب', bids: [[buyer, 1250.5]]},
    {title: '=1+1', bids: [[buyer, 100]]},
    {title: 'a;=1+1', bids: []},
    ...['00123', '1/2', 'March 1968', 'Rolex 1968'].map(title => ({
      title,
      bids: [],
    })),
  ]);
  await seller.post(`/items/${show.items[1].id}/fall-through`);
  const {url} = await seller.post(`/shows/${show.id}/export`);
  const response = await fetch(server.url + url);
  assert.equal(response.headers.get('cache-control'), 'no-store');
  assert.deepEqual(
    Buffer.from(await response.arrayBuffer())
      .toString()
      .split('\r\n'),
    [
      '\ufeffالرقم,القطعة,النتيجة,السعر,المبلغ,المشتري,الهاتف,البريد الإلكتروني',
      `1,"ساعة ""أوميغا"", ذهب",بيعت,"1,250.500 د.ك",1250.500,'@SUM(1),\u200e${buyer.phone},`,
      "2,'=1+1,تعثّر البيع,,,,,",
      "3,a;'=1+1,لم تُبَع,,,,,",
      '4,\u200e00123,لم تُبَع,,,,,',
      '5,\u200e1/2,لم تُبَع,,,,,',
      '6,\u200eMarch 1968,لم تُبَع,,,,,',
      '7,Rolex 1968,لم تُبَع,,,,,',
      '',
    ],
  );
});

test('an export link is for one show, comes only to its seller, and lasts 5 minutes', async () => {
  const {seller, winner, show} = await sale();
  const other = await playedShow(server, winner, [{}]);
  assert.equal(
    await outcomeOf(winner, 'POST', `/shows/${show.id}/export`),
    'forbidden',
  );
  const {url} = await seller.post(`/shows/${show.id}/export`);
  const open = link => outcomeOf(server.visitor, 'GET', link);
  assert.equal(await open(url), 'ok');
  assert.equal(await open(url.replace(show.id, other.id)), 'link_expired');
  assert.equal(
    await open(url.replace('expires=', 'expires=9')),
    'link_expired',
  );
  await server.advance(5 * MINUTE);
  assert.equal(await open(url), 'link_expired');
});
