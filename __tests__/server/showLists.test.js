import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {CATEGORIES} from '@dallal/rules/catalogue';
import {draftShow, liveShow} from '../../dev/shows.js';
import {
  idsOf,
  HOUR,
  outcomeOf,
  people,
  schedule,
  scheduledShow,
} from '../support/sales.js';
import {startServer} from '../support/server.js';

const server = await startServer();
after(() => server.stop());

test('lists put live shows first, then the soonest, and filter by tab, category and status', async () => {
  const [seller, buyer] = await people(server, 'Salem', 'Amal');
  const cars = {categories: ['Other', 'Cars']};
  const later = await scheduledShow(server, seller, {...cars, inMs: 2 * HOUR});
  const sooner = await scheduledShow(server, seller, cars);
  const live = await liveShow(seller, cars);
  const draft = await draftShow(seller, cars);
  assert.deepEqual(await idsOf(buyer, '/shows?tab=live&category=Cars'), [
    live.id,
  ]);
  assert.deepEqual(await idsOf(buyer, '/shows?tab=upcoming&category=Cars'), [
    sooner.id,
    later.id,
  ]);
  assert.deepEqual(await idsOf(buyer, '/shows?tab=following'), []);
  await buyer.put(`/sellers/${seller.id}/follow`);
  assert.deepEqual(await idsOf(buyer, '/shows?tab=following'), [
    live.id,
    sooner.id,
    later.id,
  ]);
  assert.deepEqual(await idsOf(seller, '/me/shows'), [
    live.id,
    sooner.id,
    later.id,
    draft.id,
  ]);
  assert.deepEqual(await idsOf(seller, '/me/shows?status=draft'), [draft.id]);
});

test('every category has its own index', async () => {
  const indexes = await server.db.rows(
    "SELECT indexname FROM pg_indexes WHERE indexname LIKE 'shows_of_%'",
  );
  assert.deepEqual(
    indexes.map(({indexname}) => indexname).sort(),
    CATEGORIES.map(name => `shows_of_${name.toLowerCase()}`).sort(),
  );
});

test('follows and reminders are safe to repeat, and not for oneself', async () => {
  const [seller, buyer] = await people(server, 'Salem', 'Amal');
  const show = await scheduledShow(server, seller);
  const paths = [`/sellers/${seller.id}/follow`, `/shows/${show.id}/reminder`];
  const interest = async () => {
    const {following, reminded} = await buyer.get(`/shows/${show.id}`);
    const {followerCount} = await buyer.get(`/sellers/${seller.id}`);
    return [
      following,
      reminded,
      followerCount,
      await idsOf(buyer, '/me/following'),
      await idsOf(buyer, '/me/reminders'),
    ];
  };
  await Promise.all([...paths, ...paths].map(path => buyer.put(path)));
  assert.deepEqual(await interest(), [true, true, 1, [seller.id], [show.id]]);
  await Promise.all([...paths, ...paths].map(path => buyer.delete(path)));
  assert.deepEqual(await interest(), [false, false, 0, [], []]);
  for (const path of paths) {
    assert.equal(await outcomeOf(seller, 'PUT', path), 'own_listing');
  }
});

test("a blocker no longer sees the blocked seller's shows", async () => {
  const [seller, buyer] = await people(server, 'Salem', 'Amal');
  const {id} = await scheduledShow(server, seller);
  await buyer.put(`/sellers/${seller.id}/follow`);
  await buyer.put(`/shows/${id}/reminder`);
  await buyer.put(`/users/${seller.id}/block`);
  for (const path of [
    '/shows?tab=upcoming',
    '/shows?tab=following',
    '/me/reminders',
    `/sellers/${seller.id}/shows`,
  ]) {
    assert.ok(!(await idsOf(buyer, path)).includes(id), path);
  }
  assert.equal(await outcomeOf(buyer, 'GET', `/shows/${id}`), 'not_found');
  await buyer.delete(`/users/${seller.id}/block`);
  assert.deepEqual(await idsOf(buyer, '/me/reminders'), [id]);
});

test('lists on screen and phones that hold a reminder hear that a show has moved', async () => {
  const [seller, holder, browser] = await people(
    server,
    'Salem',
    'Amal',
    'Badr',
  );
  const show = await scheduledShow(server, seller);
  await holder.put(`/shows/${show.id}/reminder`);
  await server.jobsDone();
  const [sellers, holders, lobby] = await Promise.all(
    [seller, holder, browser].map(user => user.connect()),
  );
  await lobby.ask('lobby:join', {});
  await schedule(server, seller, show, 2 * HOUR);
  for (const [phone, topic] of [
    [sellers, 'MyShows'],
    [holders, 'Reminders'],
    [lobby, 'Shows'],
  ]) {
    assert.ok(
      await phone.hear('refresh', ({topics}) => topics.includes(topic)),
    );
  }
});
