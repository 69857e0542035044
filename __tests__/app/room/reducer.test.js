import fc from 'fast-check';
import {CHAT_WINDOW, FEED_WINDOW} from '../../../store/room/events';
import reducer, {
  bidAccepted,
  bidDoubted,
  bidSent,
  chatPaused,
  chatResumed,
  heard,
  linkLost,
  roomEntered,
  roomLeft,
} from '../../../store/room/slice';
import {ME, SHOW_ID, lotState, message, sale, snapshot} from './evening';

/** The room after these steps: each is an action, or a server event as [name, payload]. */
const after = (...steps) =>
  [roomEntered({showId: SHOW_ID, userId: ME}), snapshot(), ...steps].reduce(
    (room, step) => reducer(room, Array.isArray(step) ? heard(...step) : step),
    undefined,
  );

const BID = {itemId: 'a', bidId: 'bid', amount: '105.000'};

test('the newest state stands, in whatever order the events come', () => {
  const events = [
    lotState(1),
    lotState(2),
    ['lot:result', sale(3)],
    lotState(4, {itemId: 'b'}),
    lotState(5, {itemId: 'b', price: '150.000'}),
  ];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(events, {minLength: events.length}),
      order => {
        expect(after(...order).lot).toMatchObject({
          itemId: 'b',
          price: '150.000',
        });
      },
    ),
    {seed: 7},
  );
});

test('another show’s events change nothing', () => {
  const room = after(lotState(1, {showId: 'other'}), [
    'chat:message',
    [{...message(1), showId: 'other'}],
  ]);
  expect(room).toEqual(after());
});

test('skipping a waiting lot leaves the open one on the block', () => {
  const room = after(lotState(1), [
    'lot:result',
    sale(2, {itemId: 'b', status: 'skipped'}),
  ]);
  expect(room.lot).toMatchObject({itemId: 'a', status: 'open'});
  expect(room.results.b.status).toBe('skipped');
});

test('a winner who has deleted their account is marked, to be named in the reader’s language', () => {
  const results = [sale(1, {winnerDeleted: true})];
  expect(after(snapshot({results})).lot.leaderDeleted).toBe(true);

  const sold = ['lot:result', sale(1)];
  const renamed = [
    'winner:renamed',
    {winnerId: sale(1).winnerId, winnerDeleted: true},
  ];
  const next = lotState(2, {itemId: 'b'});
  expect(after(sold, renamed).lot.leaderDeleted).toBe(true);
  expect(after(sold, next, renamed).lot).toEqual(after(sold, next).lot);
});

test('an accepted bid is held until the price shows it', () => {
  const steps = [lotState(1), bidSent(BID), bidAccepted(BID)];
  expect(after(...steps).ownBids.a.phase).toBe('accepted');
  expect(
    after(...steps, lotState(2, {price: '105.000', leaderId: ME})).ownBids,
  ).toEqual({});
});

test('a bid in doubt outlives the room', () => {
  const room = after(
    lotState(1),
    bidSent(BID),
    bidDoubted(BID),
    roomLeft(SHOW_ID),
  );
  expect(room.lot).toBeNull();
  expect(room.ownBids.a.phase).toBe('doubted');
});

test('a rejoin brings only the results that were missed', () => {
  const results = [
    sale(1),
    sale(3, {itemId: 'b', winnerId: ME}),
    sale(5, {itemId: 'c'}),
  ];
  const room = after(
    ['lot:result', results[0]],
    lotState(2, {itemId: 'b'}),
    linkLost(),
    snapshot({results}),
  );
  expect(room.notice).toEqual({kind: 'missed', closed: 2, won: 1});
  expect(room.lot).toMatchObject({itemId: 'c', status: 'sold'});
});

test('chat and the bid feed keep a window of the newest, each once', () => {
  const events = Array.from({length: 200}, (_, id) => [
    message(id),
    message(id + 1),
  ]).flatMap(rows => [
    ['chat:message', rows],
    ['bid:new', rows],
  ]);
  const {chat, feed} = after(...events);
  const newest = count =>
    Array.from({length: count}, (_, index) => message(201 - count + index));
  expect(chat).toEqual(newest(CHAT_WINDOW));
  expect(feed).toEqual(newest(FEED_WINDOW));
});

test('chat holds still while it is read, but a removed message still goes', () => {
  const steps = [
    ['chat:message', [message(1), message(2)]],
    chatPaused(),
    ['chat:message', [message(3), message(4)]],
    ['chat:removed', {showId: SHOW_ID, messageIds: ['1', '3']}],
  ];
  expect(after(...steps).chat).toEqual([message(2)]);
  expect(after(...steps, chatResumed()).chat).toEqual([message(2), message(4)]);
});
