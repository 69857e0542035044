import {v4 as uuid} from 'uuid';
import {askUntilAnswered, expiring, isInDoubt} from '../doubt';
import {bidAccepted, bidDoubted, bidRefused, bidSent} from './slice';

const onTheWire = ({itemId, amount, bidId}) => ({itemId, amount, bidId});

const isHeld = ({room}, {itemId, bidId}) =>
  room.ownBids[itemId]?.bidId === bidId;

const settle = (bid, answer) => (dispatch, getState) => {
  if (!isHeld(getState(), bid)) {
    return null;
  }
  dispatch(answer.ok ? bidAccepted(bid) : bidRefused(bid));
  return answer;
};

/** Resolves to the true answer of a bid in doubt, however long that takes, or to null after a sign-out. */
export const checkBid =
  bid =>
  async (dispatch, getState, {connection}) => {
    dispatch(bidDoubted(bid));
    const answer = await askUntilAnswered(
      () => connection.request('bid:check', onTheWire(bid)),
      () => isHeld(getState(), bid),
    );
    return dispatch(settle(bid, answer));
  };

/**
 * Sends a bid once and resolves to its true answer, wherever the user has gone
 * meanwhile. `onDoubt` is called if the answer is late. Resolves to null when
 * there is nothing to tell: an earlier bid on the item is unsettled, or the
 * user has signed out.
 */
export const placeBid =
  (offer, onDoubt) =>
  async (dispatch, getState, {connection}) => {
    if (getState().room.ownBids[offer.itemId]) {
      return null;
    }
    const bid = {...offer, bidId: uuid()};
    const sending = connection.request(
      'bid:place',
      expiring(onTheWire(bid), connection),
    );
    dispatch(bidSent(bid));
    const answer = await sending;

    if (isInDoubt(answer) && isHeld(getState(), bid)) {
      onDoubt();
      return dispatch(checkBid(bid));
    }
    return dispatch(settle(bid, answer));
  };
