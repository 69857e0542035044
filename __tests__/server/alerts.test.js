import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {stripDirectionMarks} from '@dallal/rules/text';
import {enter} from '../support/auction.js';
import {
  HOUR,
  MINUTE,
  people,
  playedShow,
  registerDevice,
  schedule,
  scheduledShow,
} from '../support/sales.js';
import {startServer} from '../support/server.js';

const server = await startServer();
after(() => server.stop());

const withPhone = async (...profile) =>
  registerDevice(await server.person(...profile));
const sentTo = async user => {
  await server.jobsDone();
  return server.pushes.filter(({userId}) => userId === user.id);
};
const kindsSentTo = async user => (await sentTo(user)).map(({kind}) => kind);

const remindedOfShow = async choices => {
  const [seller, buyer] = [
    await server.person('Salem'),
    await withPhone('Amal'),
  ];
  const show = await scheduledShow(server, seller, choices);
  await buyer.put(`/shows/${show.id}/reminder`);
  return {seller, buyer, show};
};

test('a reminder comes 15 minutes before the show, and at go-live with a link to the room', async () => {
  const {seller, buyer, show} = await remindedOfShow();
  await server.advance(43 * MINUTE);
  assert.deepEqual(await sentTo(buyer), []);
  await server.advance(2 * MINUTE);
  await seller.post(`/shows/${show.id}/start`);
  const [reminder, live] = await sentTo(buyer);
  assert.deepEqual(
    [reminder.collapseKey, reminder.expiresAt],
    [`reminder:${show.id}`, show.scheduledAt],
  );
  assert.deepEqual(
    [stripDirectionMarks(live.title), live.link],
    ['Salem is live', `dallal://room/${show.id}`],
  );
});

test('rescheduling moves the reminder', async () => {
  const {seller, buyer, show} = await remindedOfShow();
  await schedule(server, seller, show, 2 * HOUR);
  await server.advance(HOUR);
  assert.deepEqual(await kindsSentTo(buyer), []);
  await server.advance(45 * MINUTE);
  assert.deepEqual(await kindsSentTo(buyer), ['reminder']);
});

test('a show less than 15 minutes away gets only the go-live alert', async () => {
  const {seller, buyer, show} = await remindedOfShow({inMs: 20 * MINUTE});
  await schedule(server, seller, show, 14 * MINUTE);
  await server.advance(10 * MINUTE);
  await seller.post(`/shows/${show.id}/start`);
  assert.deepEqual(await kindsSentTo(buyer), ['live']);
});

test('cancelling tells those who hold a reminder and not followers, and no reminder follows', async () => {
  const {seller, buyer, show} = await remindedOfShow();
  const follower = await withPhone('Badr');
  await follower.put(`/sellers/${seller.id}/follow`);
  await Promise.all([1, 2].map(() => seller.delete(`/shows/${show.id}`)));
  await server.advance(50 * MINUTE);
  assert.deepEqual(await kindsSentTo(buyer), ['cancelled']);
  assert.deepEqual(await kindsSentTo(follower), []);
});

test('each person gets one go-live alert, in their language, unless their toggles or a block say no', async () => {
  const seller = await server.person('Salem');
  const show = await scheduledShow(server, seller);
  const [follow, remind, block] = [
    `/sellers/${seller.id}/follow`,
    `/shows/${show.id}/reminder`,
    `/users/${seller.id}/block`,
  ];
  const cases = [
    [[follow, remind], {locale: 'ar'}, ['بدأ بث Salem']],
    [[follow], {}, ['Salem is live']],
    [[follow, remind], {alerts: {following: false}}, ['Salem is live']],
    [[follow], {alerts: {following: false}}, []],
    [[remind], {alerts: {reminders: false}}, []],
    [[follow, remind, block], {}, []],
  ];
  const users = await Promise.all(
    cases.map(async ([paths, choices]) => {
      const user = await withPhone('Amal', choices);
      await Promise.all(paths.map(path => user.put(path)));
      return user;
    }),
  );
  await Promise.all([1, 2].map(() => seller.post(`/shows/${show.id}/start`)));
  const sent = await Promise.all(users.map(sentTo));
  assert.deepEqual(
    sent.map(alerts => alerts.map(({title}) => stripDirectionMarks(title))),
    cases.map(([, , titles]) => titles),
  );
});

test('only a winner gets "You won", with the title as it was typed, unless they turned it off', async () => {
  const [seller, winner, loser, quiet] = await Promise.all([
    withPhone('Salem'),
    withPhone('Amal'),
    withPhone('Badr'),
    withPhone('Dana', {alerts: {wins: false}}),
  ]);
  const title = '{{price}} $t(won.title) $&';
  await playedShow(server, seller, [
    {
      title,
      bids: [
        [loser, 100],
        [winner, 1050],
      ],
    },
    {bids: [[quiet, 100]]},
  ]);
  const [won] = await sentTo(winner);
  assert.deepEqual([won.title, won.link], ['You won', 'dallal://won']);
  assert.equal(
    stripDirectionMarks(won.body),
    `${title} is yours for 1,050.000 KWD. Contact the seller to arrange it.`,
  );
  assert.deepEqual(
    (await Promise.all([seller, loser, quiet].map(sentTo))).flat(),
    [],
  );
});

test('a starred lot is called once when it is next, and once when it opens', async () => {
  const [seller, buyer, quiet] = await Promise.all([
    server.person('Salem'),
    withPhone('Amal'),
    withPhone('Badr', {alerts: {lots: false}}),
  ]);
  const show = await scheduledShow(server, seller, {items: [{}, {}, {}]});
  const [first, second, starred] = show.items.map(({id}) => id);
  await Promise.all(
    [buyer, quiet].map(user => user.put(`/items/${starred}/call`)),
  );
  await seller.post(`/shows/${show.id}/start`);
  const host = await enter(server, seller, show);
  await host.does('lot:open', {itemId: first, timerSec: null});
  assert.deepEqual(await kindsSentTo(buyer), []);

  for (const itemIds of [
    [starred, second],
    [second, starred],
    [starred, second],
  ]) {
    await seller.put(`/shows/${show.id}/order`, {itemIds});
    assert.deepEqual(await kindsSentTo(buyer), ['lot_next']);
  }
  await host.does('lot:close', {itemId: first});
  await host.does('lot:open', {itemId: starred, timerSec: null});
  assert.deepEqual(await kindsSentTo(buyer), ['lot_next', 'lot_open']);
  assert.deepEqual(await kindsSentTo(quiet), []);
});

test('reminders and calls are swept a day after their show is over, and no sooner', async () => {
  const [seller, buyer] = await people(server, 'Salem', 'Amal');
  const over = await scheduledShow(server, seller);
  const ahead = await scheduledShow(server, seller, {inMs: 100 * HOUR});
  for (const {id, items} of [over, ahead]) {
    await buyer.put(`/shows/${id}/reminder`);
    await buyer.put(`/items/${items[0].id}/call`);
  }
  await seller.post(`/shows/${over.id}/start`);
  await server.jobsDone();
  await (await seller.connect()).ask('show:end', {showId: over.id});
  const keptAfterSweep = async () => {
    await server.runJob('sweep_interests');
    const shows = await Promise.all(
      [over, ahead].map(({id}) => buyer.get(`/shows/${id}`)),
    );
    return shows.flatMap(({reminded, items}) => [reminded, items[0].called]);
  };
  assert.deepEqual(await keptAfterSweep(), [true, true, true, true]);
  await server.advance(25 * HOUR);
  assert.deepEqual(await keptAfterSweep(), [false, false, true, true]);
  await server.runJob('sweep_called_lots');
  assert.deepEqual(
    await server.db.rows('SELECT FROM called_lots WHERE item_id = $1', [
      over.items[0].id,
    ]),
    [],
  );
});

test('whoever has a maximum on a lot is told when what they saw of it changes, and not when its timer does', async () => {
  const [seller, buyer] = await people(server, 'Salem', 'Amal');
  const [{id}] = (await scheduledShow(server, seller)).items;
  await registerDevice(buyer);
  await (await buyer.connect()).ask('bid:max', {itemId: id, amount: 200});
  const kindsAfter = async change => {
    await seller.patch(`/items/${id}`, change);
    return kindsSentTo(buyer);
  };
  assert.deepEqual(await kindsAfter({timerSec: 30}), []);
  assert.deepEqual(await kindsAfter({title: 'Strap only'}), ['lot_changed']);
});
