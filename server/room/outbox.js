import {setImmediate as nextTurn} from 'node:timers/promises';
import pLimit from 'p-limit';
import {createPacer} from '../core/pacer.js';

const SLICE_SOCKETS = 25;
const SLICE_CHARACTERS = 100_000;
const MOST_UNREAD_CHARACTERS = 256 * 1024;
const CATCH_UP_EVERY_MS = 100;
const SHARE_OF_A_BUSY_TURN = 0.15;

const isReading = ({socket}) => socket.conn.transport.writable;

/** Counts what piles up for a phone that is not reading, and hangs up past a limit. It can rejoin. */
const charge = (member, characters) => {
  const {data, conn} = member.socket;
  data.unread = isReading(member) ? 0 : (data.unread ?? 0) + characters;
  if (data.unread > MOST_UNREAD_CHARACTERS) {
    conn.close(true);
  }
};

/**
 * Lets all other work run, and gives the time until which sending may then go on. On a busy
 * process a turn is long, and at one slice a turn a price would take seconds to go round.
 */
const giveWay = async () => {
  const pausedAt = performance.now();
  await nextTurn();
  const now = performance.now();
  return now + (now - pausedAt) * SHARE_OF_A_BUSY_TURN;
};

/**
 * Sends a room's events to its members on this process, in order. It goes a slice at a time,
 * giving way between slices, so that a large room never holds up a batch of bids.
 */
export const createOutbox = ({sockets: {io}, clock, log}, members) => {
  const inOrder = pLimit(1);
  /** For each slow member, the newest of each event that they were spared. */
  const missed = new Map();
  let posted = 0;

  /** Sends at once, as one encoded packet. */
  const emit = (
    group,
    event,
    payload,
    characters = JSON.stringify(payload).length,
  ) => {
    if (group.length > 0) {
      group.forEach(member => charge(member, characters));
      io.local.to(group.map(member => member.socket.id)).emit(event, payload);
    }
  };

  /** `takes(member)` is asked as each one's turn comes. Those seated since the post have it in their snapshot. */
  const post = (event, readPayload, takes, audience = members) => {
    posted += 1;
    const number = posted;
    return inOrder(async () => {
      let turnEndsAt = await giveWay();
      const payload = readPayload();
      const characters = JSON.stringify(payload).length;
      const sliceSize = Math.min(SLICE_SOCKETS, SLICE_CHARACTERS / characters);
      let slice = [];
      for (const member of audience.values()) {
        if (
          member.seatedAfter < number &&
          takes(member, payload) &&
          slice.push(member) >= sliceSize
        ) {
          emit(slice, event, payload, characters);
          slice = [];
          if (performance.now() >= turnEndsAt) {
            turnEndsAt = await giveWay();
          }
        }
      }
      emit(slice, event, payload, characters);
    });
  };

  const catchUp = createPacer({clock, log}, CATCH_UP_EVERY_MS, () => {
    for (const [member, events] of missed) {
      if (members.get(member.socket.id) !== member) {
        missed.delete(member);
      } else if (isReading(member)) {
        missed.delete(member);
        events.forEach((readPayload, event) =>
          emit([member], event, readPayload()),
        );
      }
    }
    if (missed.size > 0) {
      catchUp.request();
    }
  });

  const supersede = (member, event) => {
    missed.get(member)?.delete(event);
    return true;
  };

  return {
    emit,
    /** Marks a member as having all that was posted so far. */
    seat(member) {
      member.seatedAfter = posted;
    },

    /** An event that every member must get. */
    send: (event, readPayload) =>
      post(event, readPayload, member => supersede(member, event)),

    /** An event of which only the newest matters. A slow phone gets it once it has caught up. */
    offer: (event, readPayload) =>
      post(event, readPayload, member => {
        if (isReading(member)) {
          return supersede(member, event);
        }
        missed.set(
          member,
          (missed.get(member) ?? new Map()).set(event, readPayload),
        );
        catchUp.request();
        return false;
      }),

    sendTo: (group, event, payload) =>
      post(
        event,
        () => payload,
        () => true,
        group,
      ),

    /** A list, of which each member gets the part that `partFor` gives: the list itself, for most. */
    sendList: (event, list, partFor) =>
      post(
        event,
        () => list,
        member => {
          const part = partFor(member, list);
          if (part !== list && part.length > 0) {
            emit([member], event, part);
          }
          return part === list;
        },
      ),

    /** Gives a promise of the end of what is being sent. */
    stop() {
      catchUp.stop();
      return inOrder(() => {});
    },
  };
};
