import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'react-redux';
import {checkBid} from '../../../store/room/bidding';
import useLateAnswer from './useLateAnswer';

/** Finds out, and says, what became of the bids that had no answer when the app last closed. */
const useLeftoverBids = () => {
  const store = useStore();
  const tell = useEffectEvent(useLateAnswer());

  useEffect(() => {
    Object.values(store.getState().room.ownBids)
      .filter(({phase}) => phase !== 'accepted')
      .forEach(async bid => {
        const answer = await store.dispatch(checkBid(bid));
        if (answer) {
          tell(bid, answer);
        }
      });
  }, [store]);
};

export default useLeftoverBids;
