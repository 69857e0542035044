import {randomUUID} from 'node:crypto';
import {Refusal, refuse as refuseInGeneral} from '../core/refusal.js';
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

  const submit = async (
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
      if (!(error instanceof Refusal)) {
        log.warn({err: error}, 'a bid did not reach its queue');
      } else if (kind !== 'check' || error.body.code !== 'busy') {
        return error.body;
      }
      return refuse('bid_unconfirmed').body;
    }
  };

  /** An act that `closes` bidding first lets every process decide the bids that reached it earlier. */
  const queued =
    (act, {byAnyone = false, closes = false} = {}) =>
    async (payload, {user, arrivedAt = clock.now()} = {}) => {
      requireRunning();
      const {showId, sellerId} = await directory.find(payload);
      if (user && !byAnyone && user.id !== sellerId) {
        throw refuseInGeneral('forbidden');
      }
      await queues.add(showId, {
        kind: 'act',
        arrivedAt,
        ready: closes && lastCall(showId, arrivedAt),
        act: (turn, auction) => act(turn, auction, payload),
      });
    };

  const answeredBefore = async (showId, time) => {
    await directory.caughtUp();
    await queues.answeredBefore(showId, time);
  };

  return {
    placeBid: (bid, from) => submit('bid', bid, expiryOf(bid), from),
    /** The same bid, already expired: it finds the first answer, or makes sure that there is no other. */
    checkBid: (bid, from) => submit('check', bid, -Infinity, from),
    setMaximum: unlessExpired((maximum, from) =>
      submit('maximum', maximum, Infinity, from),
    ),
    setBudget: unlessExpired(queued(bidders.setBudget, {byAnyone: true})),

    openLot: queued(lots.open),
    closeLot: queued(lots.close, {closes: true}),
    skipLot: queued(lots.skip, {closes: true}),
    endShow: queued(lots.endShow, {closes: true}),
    voidBids: queued(bidders.voidBids),
    mute: queued(bidders.mute),
    unmute: queued(bidders.unmute),

    closeIfOverdue: queued(lots.closeIfOverdue, {closes: true}),
    endIfAbandoned: queued(lots.endIfAbandoned, {closes: true}),
    voidWithdrawn: queued(bidders.voidWithdrawn),
    applyBlock: queued(bidders.applyBlock),
    rebid: queued(bidders.rebid),

    answeredBefore,
    /** When the oldest unanswered entry of each show arrived. */
    waitingSince: () => directory.caughtUp().then(queues.waitingSince),
    depth: queues.depth,
    showIds: queues.showIds,
    release: queues.release,

    /** Takes nothing more, and answers all that it has taken. */
    async stop() {
      stopping = true;
      await directory.caughtUp();
      await Promise.all(
        queues.showIds().map(showId => answeredBefore(showId, Infinity)),
      );
    },
  };
};
