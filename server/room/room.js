import {Gauge} from 'prom-client';
import {PERSON_COLUMNS} from '../core/shapes.js';
import {addChat} from './chat.js';
import {createHints} from './hints.js';
import {addMembership} from './membership.js';
import {createPresence} from './presence.js';
import {addVideoCredentials} from './video.js';

/** What people see and say in a show. It decides nothing about the auction, and only reads its tables. */
export const addRoom = (core, {videoIssuer}) => {
  const {db, peers} = core;
  const rooms = new Map();
  const inEachRoom = visit => Promise.all([...rooms.values()].map(visit));
  const rereadStage = showId => rooms.get(showId)?.rereadStage();
  const rereadChat = showId => rooms.get(showId)?.rereadChat();
  const rereadBlocks = userId => inEachRoom(room => room.rereadBlocks(userId));
  const rename = person => inEachRoom(room => room.rename(person));

  const hintStage = createHints(core, 'room:stage', rereadStage);
  const hintChat = createHints(core, 'room:chat', rereadChat);
  const presence = createPresence(core, rooms);
  const membership = addMembership(core, {rooms, presence});
  const chat = addChat(core, {
    onPosted(showId) {
      hintChat(showId);
      rereadChat(showId);
    },
    onRemoved(showId) {
      hintChat(showId);
      return rooms.get(showId)?.rereadChatNow();
    },
  });
  addVideoCredentials(core, {videoIssuer});

  peers.on('room:blocks', rereadBlocks);
  peers.on('room:rename', rename);
  peers.onGap(() => {
    presence.beatNow();
    return rereadBlocks();
  });
  core.metrics.registerMetric(
    new Gauge({
      name: 'dallal_rooms',
      help: 'Rooms with a member on this process',
      registers: [],
      collect() {
        this.set(rooms.size);
      },
    }),
  );
  core.onStart(presence.beatNow);
  core.onStop(async () => {
    await chat.stop();
    await membership.stop();
    await presence.stop();
  });

  const auctionChanged = showId => {
    hintStage(showId);
    rereadStage(showId);
  };

  return {
    auctionChanged,
    removeMessage: chat.removeMessage,

    /** A batch made `revision`. `price` is the lot's public part, or null if that did not change. */
    bidsPlaced(showId, revision, price) {
      hintStage(showId);
      rooms.get(showId)?.bidsPlaced(revision, price);
    },

    /** The host counts as away until they join. */
    showStarted(showId) {
      presence.changed(showId);
      presence.beatNow();
      auctionChanged(showId);
    },

    async eraseAuthor(userId) {
      await chat.eraseAuthor(userId);
      const user = await db.row(
        `SELECT ${PERSON_COLUMNS} FROM users u WHERE id = $1`,
        [userId],
      );
      peers.tell('room:rename', user);
      await rename(user);
    },

    async filtersChanged(userId) {
      peers.tell('room:blocks', userId);
      await rereadBlocks(userId);
    },
  };
};
