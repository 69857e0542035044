import {randomUUID} from 'node:crypto';
import {Refusal} from '../core/refusal.js';
import * as bidders from './bidders.js';
import {createDirectory} from './directory.js';
import {createLotActs} from './lots.js';
import {createQueues} from './queues.js';
import {refuse} from './refusals.js';

const expiryOf = ({expiresAt}) =>
  expiresAt ? Date.parse(expiresAt) : Infinity;

/** A maximum or a budget that a stalled link delivers late could undo a newer one. */
const unlessExpired = set => async (payload, from) =>
  from.arrivedAt > expiryOf(payload)
    ? refuse('bid_expired').body
    : set(payload, from);

/**
 * The auctions of one process, with no sockets and no timers. A call takes its payload and
 * `{user, arrivedAt}`; one that the server makes for itself has no user.
 */
export const createEngine = ({
  db,
  clock,
  log,
  alerts,
  refresh,
  lastCall,
  onCommit,
}) => {
  const directory = createDirectory(db);
  const queues = createQueues({db, clock, log, onCommit});
  const lots = createLotActs({alerts, refresh});
  let stopping = false;

  const requireRunning = () => {
    if (stopping) {
      throw refuse('busy');
    }
  };

  /** Gives the answer, and never throws: what cannot be decided is left in doubt, not refused. */
  const queueBid = async (
    kind,
    {itemId, amount, bidId},
    expiresAt,
    {user, arrivedAt},
  ) => {
    const entry = {
      kind,
      id: bidId ?? randomUUID(),
      itemId,
      bidder: user,
      figure: amount,
      amount: 0,
      arrivedAt,
      expiresAt,
    };
    try {
      requireRunning();
      const {showId} = directory.known(itemId) ?? (await directory.find(entry));
      return await queues.add(showId, entry);
    } catch (error) {
      if (error instanceof Refusal) {
        return error.body;
      }
      log.warn({err: error}, 'a bid did not reach its queue');
      return refuse('bid_unconfirmed').body;
    }
  };

  /** An act that `closes` bidding first lets every process decide the bids that reached it earlier. */
  const queuedAct =
    (act, {byAnyone = false, closes = false} = {}) =>
    async (payload, {user, arrivedAt = clock.now()} = {}) => {
      requireRunning();
      const {showId, sellerId} = await directory.find(payload);
      if (user && !byAnyone && user.id !== sellerId) {
        throw refuse('forbidden');
      }
      await queues.add(showId, {
        kind: 'act',
        arrivedAt,
        ready: closes && lastCall(showId, arrivedAt),
        act: (turn, auction) => act(turn, auction, payload),
      });
    };

  /** The same bid, already expired: it finds the first answer, or makes sure that there is no other. */
  const checkBid = async (bid, from) => {
    const answer = await queueBid('check', bid, -Infinity, from);
    // "Busy" would read as the bid's own answer.
    return answer.code === 'busy' ? refuse('bid_unconfirmed').body : answer;
  };

  return {
    placeBid: (bid, from) => queueBid('bid', bid, expiryOf(bid), from),
    checkBid,
    setMaximum: unlessExpired((maximum, from) =>
      queueBid('maximum', maximum, Infinity, from),
    ),
    setBudget: unlessExpired(queuedAct(bidders.setBudget, {byAnyone: true})),

    openLot: queuedAct(lots.open),
    closeLot: queuedAct(lots.close, {closes: true}),
    skipLot: queuedAct(lots.skip, {closes: true}),
    endShow: queuedAct(lots.endShow, {closes: true}),
    voidBids: queuedAct(bidders.voidBids),
    mute: queuedAct(bidders.mute),
    unmute: queuedAct(bidders.unmute),

    closeIfOverdue: queuedAct(lots.closeIfOverdue, {closes: true}),
    endIfAbandoned: queuedAct(lots.endIfAbandoned, {closes: true}),
    voidWithdrawn: queuedAct(bidders.voidWithdrawn),
    applyBlock: queuedAct(bidders.applyBlock),
    rebid: queuedAct(bidders.rebid),

    /** When the oldest unanswered entry of each show arrived. */
    waitingSince: () => directory.caughtUp().then(queues.waitingSince),
    depth: queues.depth,
    showIds: queues.showIds,
    release: queues.release,

    /** Takes nothing more, and answers all that it has taken. */
    async stop() {
      stopping = true;
      await directory.caughtUp();
      await queues.allAnswered();
    },
  };
};
