import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {randomUUID} from 'node:crypto';
import {LIMITS} from '@dallal/rules/limits';
import {draftShow, liveShow} from '../../dev/shows.js';
import {enter} from '../support/auction.js';
import {
  outcomeOf,
  people,
  playedShow,
  scheduledShow,
} from '../support/sales.js';
import {startServer} from '../support/server.js';

const server = await startServer();
after(() => server.stop());

const lineupOf = async (seller, show) =>
  (await seller.get(`/shows/${show.id}`)).items.map(
    ({position, title}) => `${position}: ${title}`,
  );
const formLike = ({photoUrls}) => ({title: 'Ring', photoUrls, startPrice: 5});

test('an edit changes only what it names, and the whole item must stay valid', async () => {
  const seller = await server.person('Salem');
  const {
    items: [item],
  } = await draftShow(seller, {
    items: [{description: 'Boxed', reservePrice: 200, timerSec: 30}],
  });
  const path = `/items/${item.id}`;
  assert.deepEqual(await seller.patch(path, {title: 'Omega'}), {
    ...item,
    title: 'Omega',
  });
  assert.deepEqual(
    (await seller.request('PATCH', path, {startPrice: 300})).body.fields,
    {reservePrice: 'reserve_below_start'},
  );
  assert.deepEqual(
    (await seller.request('PATCH', path, {timerSec: 10})).body.fields,
    {timerSec: 'timer_range'},
  );
  const {reserve, timerSec} = await seller.patch(path, {
    reservePrice: null,
    timerSec: null,
  });
  assert.deepEqual([reserve, timerSec], ['none', null]);
});

test("an item's photos must be ones that its seller uploaded", async () => {
  const [seller, other] = await people(server, 'Salem', 'Omar');
  const [own, others] = [await draftShow(seller), await draftShow(other)];
  for (const request of [
    ['POST', `/shows/${own.id}/items`],
    ['PATCH', `/items/${own.items[0].id}`],
  ]) {
    const {body} = await seller.request(...request, formLike(others.items[0]));
    assert.deepEqual(body.fields, {photoUrls: 'photo_unknown'});
  }
});

test('a buyer sees their own maximum and call but no reserve, and the seller the reverse', async () => {
  const [seller, buyer, rival] = await people(server, 'Salem', 'Amal', 'Badr');
  const show = await scheduledShow(server, seller, {
    items: [{reservePrice: 777}],
  });
  const itemId = show.items[0].id;
  const phone = await buyer.connect();
  await phone.ask('bid:max', {itemId, amount: 333});
  await phone.ask('budget:set', {showId: show.id, amount: 444});
  await buyer.put(`/items/${itemId}/call`);
  const [sellers, buyers, rivals] = await Promise.all(
    [seller, buyer, rival].map(user => user.get(`/shows/${show.id}`)),
  );
  assert.deepEqual(
    [sellers.items[0].reservePrice, sellers.items[0].callCount],
    ['777.000', 1],
  );
  assert.deepEqual(
    [buyers.items[0].myMaximum, buyers.items[0].called, buyers.budget],
    ['333.000', true, '444.000'],
  );
  assert.doesNotMatch(JSON.stringify([buyers, rivals]), /777\.000/);
  assert.doesNotMatch(JSON.stringify([sellers, rivals]), /(333|444)\.000/);
});

test('a show holds 500 items, even when the last place is asked for twice at once', async () => {
  const seller = await server.person('Salem');
  const {id, items} = await draftShow(seller);
  await server.db.rows(
    "INSERT INTO items (show_id, position, title, photo_urls, start_price) SELECT $1, n, 'Coin', '{}', 1.000 FROM generate_series(2, $2) n",
    [id, LIMITS.items - 1],
  );
  const outcomes = await Promise.all([
    outcomeOf(seller, 'POST', `/shows/${id}/items`, formLike(items[0])),
    outcomeOf(seller, 'POST', `/items/${items[0].id}/copy`, {showId: id}),
  ]);
  assert.deepEqual(outcomes.sort(), ['ok', 'too_many_items']);
});

test('a request that repeats its id adds one item', async () => {
  const seller = await server.person('Salem');
  const [show, other] = [await draftShow(seller), await draftShow(seller)];
  const form = {...formLike(show.items[0]), id: randomUUID()};
  await Promise.all(
    [1, 2].map(() => seller.post(`/shows/${show.id}/items`, form)),
  );
  assert.deepEqual(await lineupOf(seller, show), ['1: Watch 1', '2: Ring']);
  assert.equal(
    await outcomeOf(seller, 'POST', `/shows/${other.id}/items`, form),
    'id_taken',
  );
});

test('deleting an item before the show renumbers the rest', async () => {
  const seller = await server.person('Salem');
  const show = await draftShow(seller, {items: [{}, {}]});
  await seller.delete(`/items/${show.items[0].id}`);
  assert.deepEqual(await lineupOf(seller, show), ['1: Watch 2']);
});

test('while live, pending lots can be added, edited and reordered, and the others are frozen', async () => {
  const seller = await server.person('Salem');
  const show = await playedShow(server, seller, [{bids: []}, {}, {}]);
  const [finished, pending, open] = show.items;
  await show.host.does('lot:open', {itemId: open.id, timerSec: null});
  for (const {id} of [finished, open]) {
    assert.equal(
      await outcomeOf(seller, 'PATCH', `/items/${id}`, {startPrice: 1}),
      'item_frozen',
    );
    assert.equal(
      await outcomeOf(seller, 'DELETE', `/items/${id}`),
      'item_frozen',
    );
  }
  const added = await seller.post(`/shows/${show.id}/items`, formLike(open));
  await seller.patch(`/items/${pending.id}`, {title: 'Omega'});
  const order = (...items) =>
    outcomeOf(seller, 'PUT', `/shows/${show.id}/order`, {
      itemIds: items.map(({id}) => id),
    });
  assert.equal(await order(added, added), 'order_stale');
  assert.equal(await order(added, pending, open), 'order_stale');
  assert.equal(await order(added, pending), 'ok');
  assert.deepEqual(await lineupOf(seller, show), [
    '1: Watch 1',
    '2: Ring',
    '3: Watch 3',
    '4: Omega',
  ]);
});

test('everyone in the room hears that the lineup has changed', async () => {
  const [seller, buyer] = await people(server, 'Salem', 'Amal');
  const show = await liveShow(seller);
  const phones = await Promise.all(
    Array.from({length: 12}, () => enter(server, buyer, show)),
  );
  await seller.post(`/shows/${show.id}/items`, formLike(show.items[0]));
  for (const phone of phones) {
    assert.deepEqual(await phone.hear('refresh'), {topics: ['Show']});
  }
});

test('an unsold lot runs again once, and a sold one not at all', async () => {
  const [seller, buyer] = await people(server, 'Salem', 'Amal');
  const show = await playedShow(server, seller, [
    {reservePrice: 500, bids: [[buyer, 100]]},
    {bids: [[buyer, 100]]},
  ]);
  const later = await draftShow(seller, {items: []});
  const rerun = (item, {id: showId}) =>
    outcomeOf(seller, 'POST', `/items/${item.id}/rerun`, {showId});
  const [unsold, sold] = show.items;
  assert.equal(await rerun(sold, later), 'not_left_over');

  const again = await seller.post(`/items/${unsold.id}/rerun`, {
    showId: show.id,
  });
  assert.deepEqual(again, {...unsold, id: again.id, position: 3});
  await seller.delete(`/items/${again.id}`);
  assert.deepEqual(
    (await Promise.all([rerun(unsold, show), rerun(unsold, later)])).sort(),
    ['already_rerun', 'ok'],
  );
});

test("an item is copied only between the seller's own shows of one currency", async () => {
  const [seller, other] = await people(server, 'Salem', 'Omar');
  const [dinars, riyals, others] = [
    await draftShow(seller),
    await draftShow(seller, {currency: 'SAR'}),
    await scheduledShow(server, other),
  ];
  const copy = (from, to) =>
    outcomeOf(seller, 'POST', `/items/${from.items[0].id}/copy`, {
      showId: to.id,
    });
  assert.equal(await copy(dinars, dinars), 'ok');
  assert.equal(await copy(dinars, riyals), 'currency_differs');
  assert.equal(await copy(dinars, others), 'forbidden');
  assert.equal(await copy(others, dinars), 'forbidden');
});

test('a copy of a show is a draft with each of its goods once, and none of their bids', async () => {
  const [seller, buyer] = await people(server, 'Salem', 'Amal');
  const show = await playedShow(server, seller, [
    {bids: []},
    {bids: [[buyer, 100]]},
  ]);
  await seller.post(`/items/${show.itemId}/rerun`, {showId: show.id});
  const copy = await seller.post(`/shows/${show.id}/copy`);
  assert.deepEqual(
    [copy.status, copy.startedAt, copy.quickBids],
    ['draft', null, show.quickBids],
  );
  assert.deepEqual(
    copy.items.map(item => [
      item.position,
      item.title,
      item.status,
      item.highBid,
    ]),
    [
      [1, 'Watch 2', 'pending', null],
      [2, 'Watch 1', 'pending', null],
    ],
  );
});
