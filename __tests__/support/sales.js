import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {draftShow, liveShow} from '../../dev/shows.js';
import {enter} from './auction.js';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

/** The code of the refusal that a request gets, or 'ok'. */
export const outcomeOf = async (user, ...request) => {
  const {status, body} = await user.request(...request);
  assert.ok(status < 500, `${request.slice(0, 2).join(' ')} gave ${status}`);
  return status < 400 ? 'ok' : body.code;
};

/** Every row of a list, across its pages. */
export const allRows = async (user, path) => {
  const rows = [];
  let next;
  do {
    const page = await user.get(
      next ? `${path}${path.includes('?') ? '&' : '?'}cursor=${next}` : path,
    );
    rows.push(...page.rows);
    ({next} = page);
  } while (next);
  return rows;
};

export const idsOf = async (user, path) =>
  (await allRows(user, path)).map(({id}) => id);

export const people = (server, ...names) =>
  Promise.all(names.map(name => server.person(name)));

export const registerDevice = async (user, token = randomUUID()) => {
  await user.post('/devices', {token, platform: 'ios'});
  return user;
};

export const schedule = (server, seller, show, inMs) =>
  seller.post(`/shows/${show.id}/schedule`, {
    scheduledAt: new Date(server.clock.now() + inMs).toISOString(),
  });

export const scheduledShow = async (
  server,
  seller,
  {inMs = HOUR, ...choices} = {},
) => schedule(server, seller, await draftShow(seller, choices), inMs);

/** A live show whose lots have been opened, given their `bids` ([buyer, amount] in turn) and closed. */
export const playedShow = async (server, seller, lots, choices) => {
  const show = await liveShow(seller, {
    ...choices,
    items: lots.map(({bids, ...item}) => item),
  });
  const inRoom = new Map();
  const as = async user => {
    inRoom.set(user, inRoom.get(user) ?? (await enter(server, user, show)));
    return inRoom.get(user);
  };
  const host = await as(seller);
  for (const [index, {bids}] of lots.entries()) {
    const itemId = show.items[index].id;
    if (bids) {
      await host.does('lot:open', {itemId, timerSec: null});
      for (const [buyer, amount] of bids) {
        await (await as(buyer)).does('bid:place', {itemId, amount});
      }
      await host.does('lot:close', {itemId});
    }
  }
  return {...show, host, itemId: show.items[0].id};
};
