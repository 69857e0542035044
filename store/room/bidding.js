import {v4 as uuid} from 'uuid';
import {bidAccepted, bidDoubted, bidRefused, bidSent} from './slice';

// Shorter than the wait for an answer, so a bid cannot land after the app gave up on it.
const BID_LIFE_MS = 4000;
const RECHECK_MS = 1000;

const IN_DOUBT = ['timeout', 'bid_unconfirmed'];
// These refuse the question, and say nothing of the bid.
const STILL_IN_DOUBT = [...IN_DOUBT, 'offline', 'rate_limited', 'unavailable'];

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

/**
 * Sends a bid once and resolves to its true answer, however long that takes to
 * learn and wherever the user has gone meanwhile. `onDoubt` is called if the
 * answer is late. Resolves to null when there is nothing to tell: an earlier
 * bid on the item is unsettled, or the user has signed out.
 */
export const placeBid =
  ({itemId, amount}, onDoubt) =>
  async (dispatch, getState, {connection}) => {
    const held = () => getState().room.ownBids[itemId];
    if (held()) {
      return null;
    }
    const bid = {itemId, amount, bidId: uuid()};
    const isAwaited = () => held()?.bidId === bid.bidId;

    const sending = connection.request('bid:place', {
      ...bid,
      expiresAt: new Date(connection.serverNow() + BID_LIFE_MS).toISOString(),
    });
    dispatch(bidSent(bid));
    let answer = await sending;

    if (isAwaited() && IN_DOUBT.includes(answer.code)) {
      dispatch(bidDoubted(bid));
      onDoubt();
      while (isAwaited() && STILL_IN_DOUBT.includes(answer.code)) {
        answer = await connection.request('bid:check', bid);
        if (STILL_IN_DOUBT.includes(answer.code)) {
          await pause(RECHECK_MS);
        }
      }
    }

    if (!isAwaited()) {
      return null;
    }
    dispatch(answer.ok ? bidAccepted(bid) : bidRefused(bid));
    return answer;
  };
