import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {LIMITS} from '@dallal/rules/limits';
import {draftShow} from '../../dev/shows.js';
import {until} from '../../dev/waiting.js';
import {hashToken} from '../../server/accounts/sessions.js';
import {enter, OK, stageShow} from '../support/auction.js';
import {startServer} from '../support/server.js';

const server = await startServer({
  videoIssuer: {issue: ({role, userId}) => ({pass: `${role} ${userId}`})},
});
after(server.stop);

const textsOf = messages => messages.map(message => message.text);
const hearText = (user, text) =>
  until(() => user.chat().find(message => message.text === text));

test('a rejoin brings the lot, the position, the chat and the results that were missed', async () => {
  const {host, amal, badr, show, itemId} = await stageShow(server, {
    timerSec: null,
    items: [{}, {reservePrice: 900}],
  });
  const next = {itemId: show.items[1].id};
  await badr.bid(100);
  await host.does('lot:close', {itemId});
  await host.does('lot:open', next);
  await amal.bid(120, next);
  await amal.say('Is it boxed?');
  await hearText(badr, 'Is it boxed?');

  const [again, other, hostAgain] = await Promise.all(
    [amal, badr, host].map(user => enter(server, user, show)),
  );
  const {lot, hasBid, results, chat, bids, mutedPeople} = again.snapshot;
  assert.deepEqual(
    [lot.id, lot.highBid, lot.reserve, lot.reservePrice],
    [next.itemId, '120.000', 'unmet', undefined],
  );
  assert.deepEqual([hasBid, other.snapshot.hasBid], [true, false]);
  assert.deepEqual(
    results.map(result => result.winnerId),
    [badr.id],
  );
  assert.deepEqual(textsOf(chat), ['Is it boxed?']);
  assert.deepEqual([bids, mutedPeople], [undefined, undefined]);
  assert.equal(again.all('lot:state')[0].leaderId, amal.id);
  assert.deepEqual(
    hostAgain.snapshot.bids.map(bid => bid.amount),
    ['120.000'],
  );
});

test('a draft or an unknown show cannot be joined', async () => {
  const {host, amal} = await stageShow(server);
  for (const showId of [(await draftShow(host)).id, randomUUID()]) {
    assert.equal((await amal.ask('show:join', {showId})).code, 'not_found');
  }
  assert.equal(amal.all('room:snapshot').length, 1);
});

test('a socket in too many rooms leaves the one it joined first', async () => {
  const {host, showId} = await stageShow(server);
  for (let n = 0; n < LIMITS.roomsPerSocket; n += 1) {
    const {id} = await host.post('/shows', {
      title: 'Later',
      categories: ['Coins'],
      currency: 'KWD',
    });
    await host.does('show:join', {showId: id});
  }
  assert.ok(!server.sockets.ofUser(host.id)[0].rooms.has(`show:${showId}`));
});

test('openings and results reach the room in order, however fast the host goes', async () => {
  const {host, amal, show} = await stageShow(server, {items: [{}, {}, {}, {}]});
  await Promise.all(
    show.items.flatMap(({id: itemId}) => [
      host.does('lot:open', {itemId}),
      host.does('lot:close', {itemId}),
    ]),
  );
  await until(() => amal.all('lot:result').length === 4);
  assert.deepEqual(
    amal.heard
      .filter(({name}) => name === 'lot:details' || name === 'lot:result')
      .map(({name, payload}) => [name, payload.itemId ?? payload.item.id]),
    show.items.flatMap(({id}) => [
      ['lot:details', id],
      ['lot:result', id],
    ]),
  );
});

test('only the host gets the bids themselves', async () => {
  const {host, amal, badr, itemId} = await stageShow(server, {timerSec: null});
  await server.db.rows('UPDATE users SET purchase_count = 3 WHERE id = $1', [
    amal.id,
  ]);
  await badr.bid(1);
  await amal.bid(100);
  const [{id, createdAt, ...bid}] = await host.hear('bid:new');
  assert.deepEqual(bid, {
    itemId,
    bidderId: amal.id,
    bidderName: 'Amal',
    purchases: 3,
    amount: '100.000',
    automatic: false,
  });
  await badr.hear('lot:state', state => state.bidCount === 1);
  assert.deepEqual(badr.all('bid:new'), []);
});

test('viewers are counted by user, without the host', async () => {
  const {host, amal, badr, show, showId} = await stageShow(server);
  await enter(server, amal, show);
  const countIs = count =>
    until(
      async () => (await host.get(`/shows/${showId}`)).viewerCount === count,
    );
  await countIs(2);
  amal.socket.close();
  await badr.does('show:leave', {showId});
  await countIs(1);
  await until(() => host.all('viewers').at(-1)?.count === 1);
});

test("a burst of chat keeps each sender's order, and stops at the rate", async () => {
  const {host, amal} = await stageShow(server);
  const texts = Array.from({length: 30}, (_, n) => `line ${n}`);
  const answers = await Promise.all(texts.map(amal.say));
  const posted = texts.filter((_, n) => answers[n].ok);
  assert.deepEqual(posted.slice(0, 5), texts.slice(0, 5));
  assert.ok(answers.some(({code}) => code === 'rate_limited'));
  await hearText(host, posted.at(-1));
  assert.deepEqual(textsOf(host.chat()), posted);
});

test('a burst of chat too large for one packet reaches the room whole and in order', async () => {
  const {amal, badr, showId} = await stageShow(server);
  const texts = Array.from({length: 350}, (_, n) => `Message ${n}`);
  await server.db.rows(
    'INSERT INTO chat_messages (show_id, user_id, text) SELECT $1, $2, unnest($3::text[])',
    [showId, amal.id, texts],
  );
  await hearText(badr, texts.at(-1));
  assert.deepEqual(textsOf(badr.chat()), texts);
});

test('a room refuses the chat that it could not deliver, and delivers all that it takes', async context => {
  const {amal, showId} = await stageShow(server);
  const {chatRate, roomChatRate} = LIMITS;
  const crowd = await server.db.rows(
    "INSERT INTO users (display_name, phone) SELECT 'Guest', '+96550000000' FROM generate_series(0, $1) RETURNING id",
    [roomChatRate.burst / chatRate.burst],
  );
  const guests = await Promise.all(
    crowd.map(async ({id}) => {
      await server.db.rows(
        'INSERT INTO sessions (user_id, token_hash) VALUES ($1, $2)',
        [id, hashToken(id)],
      );
      return server.connect({token: id});
    }),
  );
  const instant = server.clock.now();
  context.mock.method(server.clock, 'now', () => instant);
  const answers = await Promise.all(
    guests.flatMap(guest =>
      Array.from({length: chatRate.burst}, () =>
        guest.ask('chat:send', {showId, text: 'Mabrook'}),
      ),
    ),
  );
  assert.deepEqual(
    answers.filter(({ok}) => !ok).map(({code}) => code),
    Array(chatRate.burst).fill('rate_limited'),
  );
  await until(() => amal.chat().length === roomChatRate.burst);
});

test('chat counts code points, takes nothing blank, and ends with the show', async () => {
  const {host, amal, showId} = await stageShow(server);
  const longest = `${'س'.repeat(299)}🔥`;
  assert.deepEqual(await amal.say(longest), OK);
  await hearText(host, longest);
  assert.deepEqual((await amal.say(`${longest}!`)).fields, {
    text: 'chat_too_long',
  });
  assert.deepEqual((await amal.say('\u0000\ud83d ')).fields, {
    text: 'required',
  });
  await host.does('show:end', {showId});
  assert.equal((await amal.say('Thanks')).code, 'show_not_live');
});

test('only the host removes a message, and it is gone for those who join later', async () => {
  const {host, amal, badr, show, showId} = await stageShow(server);
  await amal.say('Spam');
  const {id: messageId} = await hearText(host, 'Spam');
  assert.equal((await badr.ask('chat:remove', {messageId})).code, 'forbidden');
  await host.does('chat:remove', {messageId});
  assert.deepEqual(await badr.hear('chat:removed'), {
    showId,
    messageIds: [messageId],
  });
  assert.deepEqual((await enter(server, badr, show)).snapshot.chat, []);
});

test('a muted user, and one whom the seller has blocked, cannot chat', async () => {
  const {host, amal, badr, show, showId} = await stageShow(server);
  await host.does('user:mute', {showId, userId: amal.id});
  await host.put(`/users/${badr.id}/block`);
  assert.equal((await amal.say('Hello')).code, 'muted');
  assert.equal((await badr.say('Hello')).code, 'blocked');
  assert.equal((await enter(server, amal, show)).snapshot.muted, true);
  assert.deepEqual((await enter(server, host, show)).snapshot.mutedPeople, [
    {id: amal.id, displayName: 'Amal'},
  ]);
});

test('a blocker gets no chat of the user they blocked, and the rest of the room does', async () => {
  const {host, amal, badr, show} = await stageShow(server);
  await amal.put(`/users/${badr.id}/block`);
  await badr.say('From Badr');
  await host.say('From the host');
  await Promise.all([amal, host].map(user => hearText(user, 'From the host')));
  assert.deepEqual(textsOf(amal.chat()), ['From the host']);
  assert.deepEqual(textsOf(host.chat()), ['From Badr', 'From the host']);
  assert.deepEqual(textsOf((await enter(server, amal, show)).snapshot.chat), [
    'From the host',
  ]);
});

test("a seller's muted words hold at once, across Arabic spellings", async () => {
  const {host, amal} = await stageShow(server);
  await host.put('/me/muted-words', {words: ['مزيفة', 'fake']});
  assert.equal((await amal.say('الساعه مزيفه')).code, 'muted_word');
  assert.deepEqual(await amal.say('الساعة جميلة'), OK);
  assert.deepEqual(await host.say('Nothing here is fake'), OK);
});

test('deleting an account takes its chat and its name out of the room', async () => {
  const {host, amal, badr, show, itemId} = await stageShow(server, {
    timerSec: null,
  });
  await amal.bid(100);
  await host.does('lot:close', {itemId});
  await amal.say('Call me');
  const {id} = await hearText(badr, 'Call me');
  await host.does('user:mute', {showId: show.id, userId: amal.id});
  await amal.delete('/me');
  assert.deepEqual((await badr.hear('chat:removed')).messageIds, [id]);
  assert.deepEqual(
    await server.db.row('SELECT text FROM chat_messages WHERE id = $1', [id]),
    {text: ''},
  );
  const {snapshot} = await enter(server, host, show);
  assert.doesNotMatch(JSON.stringify(snapshot), /Amal|Call me/);
  assert.deepEqual(snapshot.mutedPeople, []);
  assert.equal(snapshot.results[0].winnerDeleted, true);
  assert.deepEqual(await badr.hear('winner:renamed'), {
    showId: show.id,
    winnerId: amal.id,
    winnerName: 'Deleted user',
    winnerDeleted: true,
  });
});

test('only the seller gets credentials to publish, and only while live', async () => {
  const {host, amal, show, showId} = await stageShow(server);
  const path = `/shows/${showId}/video-credentials`;
  assert.equal((await host.post(path)).role, 'publisher');
  assert.deepEqual(await amal.post(path), {
    roomName: show.roomName,
    role: 'subscriber',
    credentials: {pass: `subscriber ${amal.id}`},
  });
  await host.does('show:end', {showId});
  assert.equal((await host.request('POST', path)).body.code, 'show_not_live');
});

test('a host who joins again on the same socket gets the whole feed again', async () => {
  const {host, amal, showId} = await stageShow(server, {timerSec: null});
  await amal.bid(100);
  const bids = await host.hear('bid:new');
  await host.does('show:join', {showId});
  assert.deepEqual(host.all('room:snapshot')[1].bids, bids);
});
