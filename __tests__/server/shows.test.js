import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {randomUUID} from 'node:crypto';
import {LIMITS} from '@dallal/rules/limits';
import {draftShow, liveShow} from '../../dev/shows.js';
import {
  idsOf,
  HOUR,
  MINUTE,
  outcomeOf,
  people,
  schedule,
  scheduledShow,
} from '../support/sales.js';
import {startServer} from '../support/server.js';

const server = await startServer();
after(() => server.stop());

const FORM = {title: 'Coins', categories: ['Coins'], currency: 'SAR'};
const statusOf = async (user, show) =>
  (await user.get(`/shows/${show.id}`)).status;

test('the first show makes an account a seller, with a step of one unit', async () => {
  const seller = await server.person('Salem');
  assert.equal((await seller.get('/me')).isSeller, false);
  const show = await seller.post('/shows', FORM);
  assert.deepEqual(
    [show.status, show.quickBids, show.shareUrl],
    ['draft', ['1.00'], null],
  );
  assert.equal((await seller.get('/me')).isSeller, true);
});

test('creating a show needs a profile', async () => {
  assert.equal(
    await outcomeOf(
      await server.signIn('new@example.com'),
      'POST',
      '/shows',
      FORM,
    ),
    'profile_required',
  );
});

test('a draft does not exist for anyone but its seller', async () => {
  const [seller, buyer] = await people(server, 'Salem', 'Amal');
  const {id, items} = await draftShow(seller);
  for (const request of [
    ['GET', `/shows/${id}`],
    ['PUT', `/shows/${id}/reminder`],
    ['POST', `/shows/${id}/copy`],
    ['GET', `/shows/${id}/results`],
    ['PUT', `/items/${items[0].id}/call`],
    ['GET', `/s/${id}`],
  ]) {
    assert.equal(await outcomeOf(buyer, ...request), 'not_found', request[1]);
  }
  assert.deepEqual(await idsOf(buyer, `/sellers/${seller.id}/shows`), []);
  assert.deepEqual(await idsOf(seller, '/me/shows'), [id]);
});

test('a request that repeats its id makes one show, and the id of another is refused', async () => {
  const [seller, other] = await people(server, 'Salem', 'Omar');
  const form = {...FORM, id: randomUUID()};
  await Promise.all([seller.post('/shows', form), seller.post('/shows', form)]);
  assert.deepEqual(await idsOf(seller, '/me/shows'), [form.id]);
  assert.equal(await outcomeOf(other, 'POST', '/shows', form), 'id_taken');
});

test('a cover must be a photo that the seller uploaded', async () => {
  const [seller, other] = await people(server, 'Salem', 'Omar');
  const [coverUrl] = (await draftShow(seller)).items[0].photoUrls;
  assert.equal(
    (await seller.post('/shows', {...FORM, coverUrl})).posterUrl,
    coverUrl,
  );
  const {id} = await other.post('/shows', FORM);
  for (const request of [
    ['POST', '/shows'],
    ['PATCH', `/shows/${id}`],
  ]) {
    const {body} = await other.request(...request, {...FORM, coverUrl});
    assert.deepEqual(body.fields, {coverUrl: 'photo_unknown'});
  }
});

test('a seller creates a limited number of shows a day, copies included, and can page through them', async () => {
  const seller = await server.person('Salem');
  const shows = await Promise.all(
    Array.from({length: LIMITS.showsPerDay}, () => seller.post('/shows', FORM)),
  );
  assert.equal(await outcomeOf(seller, 'POST', '/shows', FORM), 'daily_limit');
  assert.equal(
    await outcomeOf(seller, 'POST', `/shows/${shows[0].id}/copy`),
    'daily_limit',
  );
  assert.deepEqual(
    (await idsOf(seller, '/me/shows')).sort(),
    shows.map(({id}) => id).sort(),
  );
});

test('a show is scheduled at least 10 minutes ahead', async () => {
  const seller = await server.person('Salem');
  await assert.rejects(
    scheduledShow(server, seller, {inMs: 9 * MINUTE}),
    /"scheduledAt":"schedule_too_soon"/,
  );
});

test('a show can go live with no items, and going live twice changes nothing', async () => {
  const seller = await server.person('Salem');
  const {id} = await seller.post('/shows', FORM);
  const [first, second] = await Promise.all(
    [1, 2].map(() => seller.post(`/shows/${id}/start`)),
  );
  assert.equal(first.status, 'live');
  assert.deepEqual(second, first);
});

test('a seller has one live show, even when two start at once', async () => {
  const seller = await server.person('Salem');
  const drafts = [
    await seller.post('/shows', FORM),
    await seller.post('/shows', FORM),
  ];
  const outcomes = await Promise.all(
    drafts.map(({id}) => outcomeOf(seller, 'POST', `/shows/${id}/start`)),
  );
  assert.deepEqual(outcomes.sort(), ['already_live', 'ok']);
});

test('deleting removes a draft, cancels a scheduled show for good, and is refused while live', async () => {
  const seller = await server.person('Salem');
  const [draft, scheduled, live] = [
    await draftShow(seller),
    await scheduledShow(server, seller),
    await liveShow(seller),
  ];
  await seller.delete(`/shows/${draft.id}`);
  await seller.delete(`/shows/${scheduled.id}`);
  assert.equal(
    await outcomeOf(seller, 'GET', `/shows/${draft.id}`),
    'not_found',
  );
  const {status, items} = await seller.get(`/shows/${scheduled.id}`);
  assert.deepEqual([status, items[0].status], ['cancelled', 'skipped']);
  assert.equal(
    await outcomeOf(seller, 'POST', `/shows/${scheduled.id}/start`),
    'show_over',
  );
  assert.equal(
    await outcomeOf(seller, 'DELETE', `/shows/${live.id}`),
    'show_started',
  );
});

test('a scheduled show never starts by itself, and is cancelled 2 hours after its latest time', async () => {
  const seller = await server.person('Salem');
  const [late, moved] = [
    await scheduledShow(server, seller),
    await scheduledShow(server, seller),
  ];
  await server.advance(3 * HOUR - 2 * MINUTE);
  assert.equal(await statusOf(seller, late), 'scheduled');
  await schedule(server, seller, moved, HOUR);
  await server.advance(2 * MINUTE);
  assert.equal(await statusOf(seller, late), 'cancelled');
  assert.equal(await statusOf(seller, moved), 'scheduled');
});

test('nothing that a user does while their account is being deleted outlives it', async () => {
  const [user, other] = await people(server, 'Salem', 'Omar');
  const [own, others] = [
    await draftShow(user),
    await scheduledShow(server, other),
  ];
  await other.put(`/sellers/${user.id}/follow`);
  await Promise.all(
    [
      ['POST', '/shows', FORM],
      ['PUT', `/sellers/${other.id}/follow`],
      ['DELETE', '/me'],
      ['PUT', `/shows/${others.id}/reminder`],
      ['PUT', `/items/${others.items[0].id}/call`],
      ['POST', `/shows/${own.id}/copy`],
      ['POST', `/shows/${own.id}/start`],
    ].map(request => outcomeOf(user, ...request)),
  );
  const left = await server.db.rows(
    `SELECT 'show' FROM shows WHERE seller_id = $1 AND status IN ('draft', 'scheduled', 'live')
     UNION SELECT 'follow' FROM follows WHERE $1 IN (seller_id, follower_id)
     UNION SELECT 'reminder' FROM reminders WHERE user_id = $1
     UNION SELECT 'call' FROM calls WHERE user_id = $1`,
    [user.id],
  );
  assert.deepEqual(left, []);
  assert.equal((await other.get(`/sellers/${other.id}`)).followerCount, 0);
});
