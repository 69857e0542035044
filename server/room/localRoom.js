import {setTimeout as pause} from 'node:timers/promises';
import pLimit from 'p-limit';
import {createBatchQueue} from '../core/batches.js';
import {createPacer} from '../core/pacer.js';
import {createChatWindow} from './chatWindow.js';
import {createFeed} from './feed.js';
import {createOutbox} from './outbox.js';
import {readHiddenIds, sendSnapshots} from './snapshots.js';
import {createStage} from './stage.js';

const JOINS_IN_A_BATCH = 30;
const JOINS_EVERY_MS = 10;
const STAGE_EVERY_MS = 10;
const FEED_EVERY_MS = 100;
const CHAT_EVERY_MS = 200;

const isSeated = member => member?.seatedAfter < Infinity;

/** A show's room, as far as its members are connected to this process. */
export const openLocalRoom = (core, showId) => {
  const members = new Map();
  // Reads take turns, so that an older one can never land on top of a newer.
  const inTurn = pLimit(1);
  let audience;

  const membersOf = userId =>
    core.sockets
      .ofUser(userId)
      .map(socket => members.get(socket.id))
      .filter(isSeated);
  const hosts = () => membersOf(stage.show.sellerId);
  const seated = () => [...members.values()].filter(isSeated);

  const outbox = createOutbox(core, members);
  const chat = createChatWindow(core, {
    showId,
    outbox,
    onMore: () => chatPacer.request(),
  });
  const feed = createFeed(core, {outbox, hosts});
  const stage = createStage(core, {
    showId,
    outbox,
    membersOf,
    onBids(itemId) {
      feed.moved(itemId);
      feedPacer.request();
    },
  });

  const stagePacer = createPacer(core, STAGE_EVERY_MS, () =>
    inTurn(stage.read),
  );
  const feedPacer = createPacer(core, FEED_EVERY_MS, () => inTurn(feed.send));
  const chatPacer = createPacer(core, CHAT_EVERY_MS, async () => {
    await inTurn(chat.read);
    await chat.delivery;
  });

  const seat = async newcomers => {
    const show = await stage.read();
    if (!show) {
      return [];
    }
    if (!audience) {
      await chat.read();
      audience = {viewers: show.viewerCount, hostLeftAt: show.hostLeftAt};
    }
    const maySee = ({userId}) =>
      show.showStatus !== 'draft' || userId === show.sellerId;
    const staying = newcomers.filter(
      member => maySee(member) && members.has(member.socket.id),
    );
    await sendSnapshots(
      core,
      {showId, stage, chat, feed, outbox, audience},
      staying,
    );
    return newcomers.map(maySee);
  };
  // Node accepts one connection a turn, so in a rush each join would have its own queries.
  let rested;
  const joins = createBatchQueue({
    most: JOINS_IN_A_BATCH,
    async work(newcomers) {
      await rested;
      rested = pause(JOINS_EVERY_MS);
      return inTurn(seat, newcomers);
    },
  });

  return {
    showId,
    isEmpty: () => members.size === 0,
    isHost: userId => userId === stage.show?.sellerId,
    userIds: () => [...new Set(seated().map(member => member.userId))],
    rereadStage: stagePacer.request,
    rereadChat: chatPacer.request,
    rereadChatNow: () => inTurn(chat.read),
    rename: stage.rename,

    /** Gives whether there is such a show for this user to see. */
    join(socket) {
      // Someone who joins again goes on hearing the room until their new snapshot.
      const member = members.get(socket.id) ?? {
        socket,
        userId: socket.data.user.id,
        seatedAfter: Infinity,
        hiddenIds: undefined,
      };
      members.set(socket.id, member);
      return joins.add(member);
    },

    leave: socket => members.delete(socket.id),

    /** For one user, or for all. */
    rereadBlocks: userId =>
      inTurn(async () => {
        const concerned = userId ? membersOf(userId) : seated();
        if (concerned.length > 0) {
          await readHiddenIds(core.db, concerned);
        }
      }),

    bidsPlaced(revision, price) {
      if (!stage.follow(revision, price)) {
        stagePacer.request();
      }
    },

    /** Takes the show as the database has it, and rereads whatever the room was not told of. */
    compare({viewerCount, hostLeftAt, status, revision, chatSeq}) {
      if (!audience) {
        return;
      }
      if (viewerCount !== audience.viewers) {
        outbox.offer('viewers', () => ({showId, count: viewerCount}));
      }
      if (hostLeftAt !== audience.hostLeftAt) {
        outbox.send('host:presence', () => ({showId, hostLeftAt}));
      }
      Object.assign(audience, {viewers: viewerCount, hostLeftAt});
      if (revision > stage.revision || status !== stage.show.status) {
        stagePacer.request();
      }
      if (chatSeq > chat.seq) {
        chatPacer.request();
      }
    },

    async close() {
      await Promise.all(
        [stagePacer, feedPacer, chatPacer, stage].map(part => part.stop()),
      );
      await outbox.stop();
    },
  };
};
