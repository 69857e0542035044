import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {draftShow, liveShow} from '../../dev/shows.js';
import {
  allRows,
  outcomeOf,
  people,
  playedShow,
  scheduledShow,
} from '../support/sales.js';
import {startServer} from '../support/server.js';

const server = await startServer();
after(() => server.stop());

const buyer = await server.person('Amal');
const find = async (kind, q, user = buyer) =>
  (await allRows(user, `/search?${new URLSearchParams({kind, q})}`)).map(
    row => row.title ?? row.displayName,
  );
const titled = (...titles) => ({items: titles.map(title => ({title}))});

test('search reads through spelling, digits, the article and unfinished words', async () => {
  const [watch, phone, ring] = [
    'ساعة أوميغا',
    'iPhone15 Pro-Max',
    'خاتم من الذَّهَب للنساء',
  ];
  await scheduledShow(
    server,
    await server.person('Salem'),
    titled(watch, phone, ring),
  );
  const expected = [
    [[watch], ['ساعه', 'اوميغا', 'الساعة', 'اومي', 'أوميغا ساع']],
    [[phone], ['١٥', 'IPHONE 15', 'max', 'iph']],
    [[ring], ['ذهب', 'الذهب', 'الذ', 'نساء', 'خـاتم']],
    [[], ['ساعة ذهب', 'ميغا', '%', '_', "') | !", '⌚']],
  ];
  for (const [titles, queries] of expected) {
    for (const q of queries) {
      assert.deepEqual(await find('items', q), titles, q);
    }
  }
});

test('only what can still be bid on is found, the live first', async () => {
  const seller = await server.person('Salem');
  await draftShow(seller, {title: 'Pearl draft', ...titled('Pearl hidden')});
  const scheduled = await scheduledShow(server, seller, {
    title: 'Pearl later',
    ...titled('Pearl coming'),
  });
  const live = await playedShow(
    server,
    seller,
    [
      {title: 'Pearl sold', bids: [[buyer, 100]]},
      {title: 'Pearl next', reservePrice: 777},
    ],
    {title: 'Pearl now'},
  );
  assert.deepEqual(await find('shows', 'pearl'), ['Pearl now', 'Pearl later']);
  assert.deepEqual(await find('items', 'pearl'), [
    'Pearl next',
    'Pearl coming',
  ]);
  assert.doesNotMatch(
    JSON.stringify(await buyer.get('/search?kind=items&q=pearl')),
    /777\.000/,
  );

  await seller.delete(`/shows/${scheduled.id}`);
  await live.host.does('show:end', {showId: live.id});
  assert.deepEqual(
    [await find('shows', 'pearl'), await find('items', 'pearl')],
    [[], []],
  );
});

test('search follows edits and deletions at once', async () => {
  const seller = await server.person('Salem');
  const {id, items} = await liveShow(seller, {
    title: 'Amber',
    ...titled('Amber one', 'Amber two'),
  });
  await seller.patch(`/shows/${id}`, {title: 'Coral'});
  await seller.patch(`/items/${items[0].id}`, {title: 'Coral one'});
  await seller.delete(`/items/${items[1].id}`);
  assert.deepEqual(
    [await find('shows', 'amber'), await find('items', 'amber')],
    [[], []],
  );
  assert.deepEqual(
    [await find('shows', 'coral'), await find('items', 'coral')],
    [['Coral'], ['Coral one']],
  );
});

test('sellers are found by name, but not buyers, the deleted, or by someone who blocked them', async () => {
  const [seller, blocker] = await people(
    server,
    'مؤسسة الأصيل',
    'أصيل المشتري',
  );
  await liveShow(seller, {title: 'Dhow', ...titled('Dhow')});
  assert.deepEqual(await find('sellers', 'اصيل'), ['مؤسسة الأصيل']);
  await blocker.put(`/users/${seller.id}/block`);
  for (const [kind, q] of [
    ['sellers', 'اصيل'],
    ['shows', 'dhow'],
    ['items', 'dhow'],
  ]) {
    assert.deepEqual(await find(kind, q, blocker), [], kind);
  }
  await seller.delete('/me');
  assert.deepEqual(
    [await find('sellers', 'اصيل'), await find('sellers', 'deleted')],
    [[], []],
  );
});

test('pages hold each match once, even when several of its words match', async () => {
  const titles = Array.from(
    {length: 40},
    (_, n) => `${['Silver silk', 'Silver', 'Silk'][n % 3]} rug ${n}`,
  );
  await liveShow(await server.person('Salem'), titled(...titles));
  for (const q of ['sil', 'rug sil']) {
    assert.deepEqual((await find('items', q)).sort(), titles.toSorted());
  }
});

test('a title that folds into a very long word, or into none, can still be listed', async () => {
  const long = '㌖'.repeat(120);
  await liveShow(await server.person('Salem'), titled(long, '⌚'));
  assert.deepEqual(await find('items', '㌖'), [long]);
});

test('an empty or overlong search, and a made-up cursor, are refused', async () => {
  for (const query of ['q=%20', `q=${'a'.repeat(101)}`, 'q=a&cursor=x']) {
    assert.equal(await outcomeOf(buyer, 'GET', `/search?${query}`), 'invalid');
  }
});

test('common words are found together whether they meet often, seldom or never', async () => {
  const seldom = Array.from(
    {length: 40},
    (_, n) => `${['Brass lamp', 'Brassy lamps'][n % 2]} ${n}`,
  );
  await scheduledShow(server, await server.person('Salem'), titled(...seldom));
  const sooner = await liveShow(await server.person('Noor'));
  await server.db.rows(
    `INSERT INTO items (show_id, position, title, folded_title, photo_urls, start_price)
     SELECT $1, n, title, title, '{}', 1 FROM generate_series(2, 1100) n, unnest(ARRAY['brass tray', 'clay lamp']) title`,
    [sooner.id],
  );
  for (const typed of ['lamp brass', 'brass la', 'l b']) {
    assert.deepEqual(
      (await find('items', typed)).sort(),
      seldom.toSorted(),
      typed,
    );
  }
  assert.deepEqual(await find('items', 'brass clay'), []);
  assert.deepEqual(await find('items', 'brass c'), []);
  assert.equal((await find('items', 'brass tray')).length, 1099);
});
