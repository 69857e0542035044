import {figure, id, time, timerSec} from '@dallal/rules/fields';
import {LIMITS} from '@dallal/rules/limits';
import {z} from 'zod';
import {createRateLimit} from '../core/rate.js';
import {requireProfile} from '../core/refusal.js';

export const addEvents = ({sockets, refresh}, {engine, metrics}) => {
  const bidRate = createRateLimit(LIMITS.bidRate);

  const onBuyer = (name, shape, rate, handle) =>
    sockets.on(name, {schema: z.object(shape), rate}, (payload, from) => {
      requireProfile(from.user);
      return handle(payload, from);
    });

  onBuyer(
    'bid:place',
    {
      itemId: id,
      amount: figure,
      bidId: id.nullish(),
      expiresAt: time.nullish(),
    },
    bidRate,
    async (bid, from) => {
      const answer = await engine.placeBid(bid, from);
      metrics.bidAnswered(answer, from.arrivedAt);
      return answer;
    },
  );
  onBuyer(
    'bid:check',
    {itemId: id, amount: figure, bidId: id},
    bidRate,
    engine.checkBid,
  );
  onBuyer(
    'bid:max',
    {itemId: id, amount: figure.nullable(), expiresAt: time.nullish()},
    bidRate,
    engine.setMaximum,
  );
  onBuyer(
    'budget:set',
    {showId: id, amount: figure.nullable(), expiresAt: time.nullish()},
    createRateLimit(LIMITS.budgetRate),
    (budget, from) => engine.setBudget({...budget, userId: from.user.id}, from),
  );

  const onHost = (name, shape, handle) =>
    sockets.on(name, {schema: z.object(shape)}, handle);
  const stoppingMaximums = act => async (payload, from) => {
    await act(payload, from);
    refresh.users([payload.userId], ['Show']);
  };

  onHost(
    'lot:open',
    {itemId: id, timerSec: timerSec.optional()},
    engine.openLot,
  );
  onHost('lot:close', {itemId: id}, engine.closeLot);
  onHost('lot:skip', {itemId: id}, engine.skipLot);
  onHost('show:end', {showId: id}, engine.endShow);
  onHost(
    'bid:void',
    {itemId: id, userId: id},
    stoppingMaximums(engine.voidBids),
  );
  onHost('user:mute', {showId: id, userId: id}, stoppingMaximums(engine.mute));
  onHost('user:unmute', {showId: id, userId: id}, engine.unmute);
};
