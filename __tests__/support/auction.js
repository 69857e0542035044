import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {liveShow} from '../../dev/shows.js';
import {until} from '../../dev/waiting.js';
import {startServer} from './server.js';

export const OK = {ok: true};

/** A second process on the same database, with the same time. */
export const startPeer = (server, options) =>
  startServer({
    clock: server.clock,
    environment: {
      DATABASE_URL: server.settings.databaseUrl,
      MEDIA_DIR: server.settings.mediaDir,
    },
    ...options,
  });

/** Connects a user to `server` and joins the show. Gives the user and their socket as one. */
export const enter = async (server, user, show) => {
  const client = await server.connect(user);
  const does = async (name, payload) =>
    assert.deepEqual(await client.ask(name, payload), OK, name);
  const itemId = show.items[0].id;
  await does('show:join', {showId: show.id});
  return {
    ...user,
    ...client,
    does,
    snapshot: client.all('room:snapshot')[0],
    bid: (amount, more) =>
      client.ask('bid:place', {itemId, amount, bidId: randomUUID(), ...more}),
    setMaximum: (amount, more) =>
      client.ask('bid:max', {itemId, amount, ...more}),
    say: text => client.ask('chat:send', {showId: show.id, text}),
    chat: () => client.all('chat:message').flat(),
  };
};

/**
 * A live show with its host and two buyers in the room, and its first lot open unless `timerSec`
 * is left out. Badr is on `peer`, where there is one.
 */
export const stageShow = async (
  server,
  {timerSec, peer = server, ...choices} = {},
) => {
  const [seller, first, second] = await Promise.all(
    ['Salem', 'Amal', 'Badr'].map(name => server.person(name)),
  );
  const show = await liveShow(seller, choices);
  const [host, amal, badr] = await Promise.all([
    enter(server, seller, show),
    enter(server, first, show),
    enter(peer, second, show),
  ]);
  const itemId = show.items[0].id;
  if (timerSec !== undefined) {
    await host.does('lot:open', {itemId, timerSec});
  }
  const stored = (id = itemId) =>
    server.db.row('SELECT * FROM items WHERE id = $1', [id]);
  const assertLead = async (user, price, id) => {
    const {highBidderId, highBid} = await stored(id);
    assert.deepEqual([highBidderId, highBid], [user?.id ?? null, price]);
  };
  return {show, showId: show.id, itemId, host, amal, badr, stored, assertLead};
};

/** Runs `meanwhile` while a transaction holds the lock that `sql` takes. */
export const whileLocked = (server, sql, values, meanwhile) =>
  server.db.transaction(async tx => {
    await tx.rows(sql, values);
    await meanwhile();
  });

export const readMetric = async (server, name) =>
  (await server.metrics.getSingleMetric(name).get()).values.reduce(
    (sum, {value}) => sum + value,
    0,
  );

export const untilQueued = (server, depth) =>
  until(
    async () => (await readMetric(server, 'dallal_bid_queue_depth')) >= depth,
  );
