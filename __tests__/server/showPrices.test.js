import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {draftShow} from '../../dev/shows.js';
import {outcomeOf, people, scheduledShow} from '../support/sales.js';
import {startServer} from '../support/server.js';

const server = await startServer();
after(() => server.stop());

test('a change of currency keeps every figure, and is refused whole if one would round', async () => {
  const seller = await server.person('Salem');
  const {id, items} = await draftShow(seller, {
    items: [{startPrice: 12.5}, {reservePrice: 100.125}],
  });
  const prices = async () => {
    const show = await seller.get(`/shows/${id}`);
    return [
      show.currency,
      show.quickBids[0],
      show.items[0].startPrice,
      show.items[1].reservePrice,
    ];
  };
  const {body} = await seller.request('PATCH', `/shows/${id}`, {
    currency: 'SAR',
  });
  assert.deepEqual(
    [body.code, body.title],
    ['currency_would_round', 'Watch 2'],
  );
  assert.deepEqual(await prices(), ['KWD', '5.000', '12.500', '100.125']);

  await seller.patch(`/items/${items[1].id}`, {reservePrice: 100.12});
  await seller.patch(`/shows/${id}`, {currency: 'SAR'});
  assert.deepEqual(await prices(), ['SAR', '5.00', '12.50', '100.12']);
});

test("a scheduled show's currency can change only while no buyer has a maximum or a budget in it", async () => {
  const [seller, buyer] = await people(server, 'Salem', 'Amal');
  const {id, items} = await scheduledShow(server, seller);
  const {ask} = await buyer.connect();
  const changeTo = currency =>
    outcomeOf(seller, 'PATCH', `/shows/${id}`, {currency});
  for (const [event, target, currency] of [
    ['bid:max', {itemId: items[0].id}, 'BHD'],
    ['budget:set', {showId: id}, 'SAR'],
  ]) {
    await ask(event, {...target, amount: 200});
    assert.equal(await changeTo(currency), 'currency_fixed');
    await ask(event, {...target, amount: null});
    assert.equal(await changeTo(currency), 'ok');
  }
  await ask('bid:max', {itemId: items[0].id, amount: 200});
  assert.equal((await buyer.get(`/shows/${id}`)).items[0].myMaximum, '200.00');
});

test('the currency and the quick bids are fixed once a show is live', async () => {
  const seller = await server.person('Salem');
  const path = `/shows/${(await scheduledShow(server, seller)).id}`;
  await seller.patch(path, {quickBids: [2]});
  await seller.post(`${path}/start`);
  assert.equal(
    await outcomeOf(seller, 'PATCH', path, {currency: 'BHD'}),
    'currency_fixed',
  );
  assert.equal(
    await outcomeOf(seller, 'PATCH', path, {quickBids: [3]}),
    'quick_bids_fixed',
  );
  assert.equal(
    (
      await seller.patch(path, {
        title: 'Late',
        currency: 'KWD',
        quickBids: ['2.000'],
      })
    ).title,
    'Late',
  );
});
