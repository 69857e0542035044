import assert from 'node:assert/strict';
import {draftShow, liveShow} from '../../dev/shows.js';

/** Amounts that stand out, so that a search for them finds only a leak. */
export const SECRET_AMOUNTS = {
  reserve: '7771.123',
  maximum: '6662.456',
  budget: '55553.789',
};

const ROLES = [
  'stranger',
  'loser',
  'winner',
  'seller',
  'rival',
  'muted',
  'suspended',
  'deleted',
];
let evenings = 0;

/**
 * An evening half run, with one user in each role. Its live show has an item in every state, and
 * its seller also has a draft and a scheduled show.
 */
export const stageEvening = async (server, operator) => {
  evenings += 1;
  const cast = {};
  await Promise.all(
    ROLES.map(async role => {
      const user = await server.person(`The ${role}`, {
        contactEmail: `${role}${evenings}@contact.example`,
      });
      cast[role] = {...user, ...(await user.connect())};
    }),
  );
  const {seller, winner, loser, muted, rival, suspended, deleted} = cast;
  const act = async (user, event, payload) =>
    assert.deepEqual(await user.ask(event, payload), {ok: true}, event);

  const reserved = {reservePrice: SECRET_AMOUNTS.reserve};
  const [live, draft, scheduled, rivalDraft] = await Promise.all([
    liveShow(seller, {items: [{}, {}, reserved, reserved, reserved, {}]}),
    draftShow(seller, {items: [reserved]}),
    draftShow(seller, {items: [reserved]}),
    draftShow(rival),
  ]);
  const showId = live.id;
  const [sold, completed, unsold, offered, open, pending] = live.items.map(
    ({id}) => id,
  );
  const inAnHour = new Date(server.clock.now() + 3_600_000).toISOString();
  await seller.post(`/shows/${scheduled.id}/schedule`, {scheduledAt: inAnHour});
  await Promise.all(
    Object.values(cast).map(user => act(user, 'show:join', {showId})),
  );

  for (const itemId of [sold, completed, unsold, offered]) {
    await act(seller, 'lot:open', {itemId, timerSec: null});
    await act(loser, 'bid:place', {itemId, amount: 100});
    await act(winner, 'bid:place', {itemId, amount: 110});
    await act(seller, 'lot:close', {itemId});
  }
  await seller.post(`/items/${completed}/complete`);
  await seller.post(`/items/${offered}/offer`);
  await act(seller, 'lot:open', {itemId: open, timerSec: null});
  await act(loser, 'bid:place', {itemId: open, amount: 100});
  await act(winner, 'budget:set', {showId, amount: SECRET_AMOUNTS.budget});
  await act(winner, 'bid:max', {
    itemId: pending,
    amount: SECRET_AMOUNTS.maximum,
  });
  await act(loser, 'chat:send', {showId, text: 'Is it boxed?'});
  await act(seller, 'user:mute', {showId, userId: muted.id});
  const [message] = await seller.hear('chat:message');
  await winner.post('/reports', {
    targetType: 'message',
    targetId: message.id,
    reason: 'Spam',
  });
  await operator.post('/operator/acts', {
    action: 'suspend',
    targetType: 'user',
    targetId: suspended.id,
    reason: 'Fraud',
  });
  await deleted.delete('/me');

  return {
    cast,
    showId,
    sold,
    completed,
    unsold,
    open,
    pending,
    inAnHour,
    draftId: draft.id,
    scheduledId: scheduled.id,
    rivalDraftId: rivalDraft.id,
    photoUrl: live.items[0].photoUrls[0],
    messageId: message.id,
    offerId: (await winner.get('/me/offers')).rows[0].id,
    exportUrl: (await seller.post(`/shows/${showId}/export`)).url,
    leave: () => Object.values(cast).forEach(({socket}) => socket.close()),
  };
};

const STAGED_TABLES = [
  'users',
  'sessions',
  'shows',
  'items',
  'offers',
  'mutes',
  'chatMessages',
];

/** Gives a function that gives an evening as it was staged: the last one again, unless a test has changed it. */
export const freshEvenings = (server, operator, readData) => {
  const readStage = async () => JSON.stringify(await readData(), STAGED_TABLES);
  let evening;
  let asStaged;
  return async () => {
    if (asStaged !== (await readStage())) {
      evening?.leave();
      evening = await stageEvening(server, operator);
      asStaged = await readStage();
    }
    return evening;
  };
};
