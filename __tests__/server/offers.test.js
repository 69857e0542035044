import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {stageShow} from '../support/auction.js';
import {
  allRows,
  HOUR,
  outcomeOf,
  people,
  playedShow,
  registerDevice,
} from '../support/sales.js';
import {startServer} from '../support/server.js';

const server = await startServer();
after(() => server.stop());

/** A lot that missed its reserve. The bidders are given best first: 150, 140 and so on. */
const missedReserve = async (count = 2) => {
  const [seller, ...bidders] = await people(
    server,
    'Salem',
    ...Array(count).fill('Bidder'),
  );
  const bids = bidders
    .map((bidder, place) => [bidder, 150 - 10 * place])
    .reverse();
  const show = await playedShow(server, seller, [{reservePrice: 500, bids}]);
  return {
    seller,
    bidders,
    show,
    item: `/items/${show.itemId}`,
    result: async () => (await allRows(seller, `/shows/${show.id}/results`))[0],
  };
};

const kindsSentTo = async user => {
  await server.jobsDone();
  return server.pushes
    .filter(({userId}) => userId === user.id)
    .map(({kind}) => kind);
};

test("an offer is at the best bidder's own bid, and phones show only once it is accepted", async () => {
  const {
    seller,
    bidders: [best, second],
    item,
    result,
  } = await missedReserve();
  await Promise.all([registerDevice(seller), registerDevice(best)]);
  assert.equal((await result()).nextOfferAmount, '150.000');
  const made = await seller.post(`${item}/offer`);
  const [offer] = await allRows(best, '/me/offers');
  assert.deepEqual(
    [offer.id, offer.amount, offer.item.title],
    [made.id, '150.000', 'Watch 1'],
  );
  assert.doesNotMatch(JSON.stringify([made, offer, await result()]), /\+965/);
  assert.doesNotMatch(JSON.stringify(offer), /500\.000/);
  assert.deepEqual(await allRows(best, '/me/wins'), []);
  assert.deepEqual(await kindsSentTo(best), ['offer']);
  assert.equal(
    await outcomeOf(second, 'POST', `/offers/${offer.id}/accept`),
    'not_found',
  );

  await Promise.all([1, 2].map(() => best.post(`/offers/${offer.id}/accept`)));
  const [win] = await allRows(best, '/me/wins');
  assert.deepEqual(
    [win.finalPrice, win.seller.phone],
    ['150.000', seller.phone],
  );
  assert.equal((await result()).winner.phone, best.phone);
  assert.deepEqual(await kindsSentTo(seller), ['offer_accepted']);
  assert.equal(
    await outcomeOf(seller, 'POST', `${item}/offer`),
    'not_offerable',
  );
});

test('a lot that fell through goes to the next bidder, and stays on record for the first', async () => {
  const [seller, first, next] = await people(server, 'Salem', 'Amal', 'Badr');
  await registerDevice(first);
  const {
    id: showId,
    itemId,
    host,
  } = await playedShow(server, seller, [
    {
      bids: [
        [next, 100],
        [next, 110],
        [first, 120],
        [first, 130],
      ],
    },
  ]);
  await host.does('show:end', {showId});
  await server.jobsDone();
  await seller.post(`/items/${itemId}/fall-through`);
  await next.post(
    `/offers/${(await seller.post(`/items/${itemId}/offer`)).id}/accept`,
  );
  await seller.post(`/items/${itemId}/complete`);
  await next.post(`/items/${itemId}/rating`, {stars: 5});

  const [[lost], [won]] = [
    await allRows(first, '/me/wins'),
    await allRows(next, '/me/wins'),
  ];
  assert.deepEqual(
    [won.fellThrough, won.finalPrice, won.seller.phone],
    [false, '110.000', seller.phone],
  );
  assert.deepEqual(
    [
      lost.fellThrough,
      lost.finalPrice,
      lost.seller.phone,
      lost.completedAt,
      lost.rating,
    ],
    [true, '130.000', null, null, null],
  );
  assert.deepEqual(await kindsSentTo(first), ['won', 'fell_through']);
});

test('there is one offer at a time, and each bidder gets one', async () => {
  const {seller, bidders, item, result} = await missedReserve();
  await registerDevice(seller);
  const offer = () => outcomeOf(seller, 'POST', `${item}/offer`);
  for (const bidder of bidders) {
    assert.deepEqual((await Promise.all([offer(), offer()])).sort(), [
      'offer_waiting',
      'ok',
    ]);
    const [{id}] = await allRows(bidder, '/me/offers');
    await bidder.post(`/offers/${id}/decline`);
    assert.equal(
      await outcomeOf(bidder, 'POST', `/offers/${id}/accept`),
      'offer_closed',
    );
  }
  assert.equal(await offer(), 'no_bidder_left');
  assert.equal((await result()).canOffer, false);
  assert.deepEqual(await kindsSentTo(seller), [
    'offer_declined',
    'offer_declined',
  ]);
});

test('blocked, blocking, suspended and deleted bidders are passed over', async () => {
  const {
    seller,
    bidders: [blocked, blocking, suspended, deleted, left],
    item,
  } = await missedReserve(5);
  const operator = await server.person('Operator', {
    identifier: 'operator@dallal.example',
  });
  await seller.put(`/users/${blocked.id}/block`);
  await blocking.put(`/users/${seller.id}/block`);
  await operator.post('/operator/acts', {
    action: 'suspend',
    targetType: 'user',
    targetId: suspended.id,
    reason: 'Fraud',
  });
  await deleted.delete('/me');
  await seller.post(`${item}/offer`);
  assert.equal((await allRows(left, '/me/offers'))[0].amount, '110.000');
});

test('a voided bid earns no offer', async () => {
  const {itemId, host, amal, badr} = await stageShow(server, {
    timerSec: null,
    items: [{reservePrice: 500}],
  });
  await amal.bid(100);
  await badr.bid(200);
  await host.does('bid:void', {itemId, userId: badr.id});
  await host.does('lot:close', {itemId});
  assert.equal((await host.post(`/items/${itemId}/offer`)).amount, '100.000');
});

test('a lot is on offer or runs again, never both', async () => {
  const {seller, show, item} = await missedReserve();
  const outcomes = await Promise.all([
    outcomeOf(seller, 'POST', `${item}/offer`),
    outcomeOf(seller, 'POST', `${item}/rerun`, {showId: show.id}),
  ]);
  assert.match(outcomes.join(), /^(ok,offer_pending|not_offerable,ok)$/);
});

test("an offer closes when either side's account is deleted", async () => {
  const {
    seller,
    bidders: [best, second],
    item,
  } = await missedReserve();
  await seller.post(`${item}/offer`);
  await best.delete('/me');
  const {id} = await seller.post(`${item}/offer`);
  await seller.delete('/me');
  assert.deepEqual(await allRows(second, '/me/offers'), []);
  assert.equal(
    await outcomeOf(second, 'POST', `/offers/${id}/accept`),
    'offer_closed',
  );
});

test('an offer lasts 24 hours', async () => {
  const {
    seller,
    bidders: [best],
    item,
    result,
  } = await missedReserve();
  await registerDevice(seller);
  const {id} = await seller.post(`${item}/offer`);
  await server.advance(23 * HOUR);
  assert.equal((await result()).offer.status, 'open');
  await server.advance(HOUR);
  assert.equal((await result()).offer.status, 'expired');
  assert.equal(
    await outcomeOf(best, 'POST', `/offers/${id}/accept`),
    'offer_closed',
  );
  assert.deepEqual(await kindsSentTo(seller), ['offer_expired']);
  assert.equal((await seller.post(`${item}/offer`)).amount, '140.000');
});
