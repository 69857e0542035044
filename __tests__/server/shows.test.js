import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {randomUUID} from 'node:crypto';
import {CATEGORIES} from '@dallal/rules/catalogue';
import {LIMITS} from '@dallal/rules/limits';
import {draftShow, liveShow} from '../../dev/shows.js';
import {
  allRows,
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
const idsOf = async (user, path) =>
  (await allRows(user, path)).map(({id}) => id);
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

test('the shared page previews the show, opens the app, and prints its title as text', async () => {
  const seller = await server.person('Salem');
  const show = await scheduledShow(server, seller, {title: '"><b>ساعات</b>'});
  assert.equal(show.shareUrl, `${server.url}/s/${show.id}`);
  const page = await server.visitor.get(`/s/${show.id}`);
  assert.ok(
    page.includes(
      'property="og:title" content="&quot;&gt;&lt;b&gt;ساعات&lt;/b&gt;"',
    ),
  );
  assert.ok(
    page.includes(
      `property="og:image" content="${server.url}${show.posterUrl}"`,
    ),
  );
  assert.ok(page.includes(`href="dallal://show/${show.id}"`));
  assert.match(page, /Kuwait Time/);
  assert.ok(!page.includes('<b>') && !page.includes(seller.phone));
  assert.match(
    await server.visitor.get(`/s/${show.id}?lang=ar`),
    /dir="rtl"[^]*توقيت الكويت/,
  );

  await seller.delete('/me');
  const gone = await server.visitor.request('GET', `/s/${show.id}`);
  assert.deepEqual(
    [gone.status, gone.body],
    [404, {error: 'Not found', code: 'not_found'}],
  );
});
