import {endsSession} from '../../service/refusals';
import {selectRetiredTokens, tokenRevoked} from '../session';
import {stopAll, watch} from './watch';

const RETRY_MS = 30_000;

/** Tells the server of each sign-out, however long it takes to reach it. */
export const followSignOuts = ({store, services, http}) => {
  const revoke = async token => {
    const ended = await http
      .post('/auth/sign-out', {}, {headers: {Authorization: `Bearer ${token}`}})
      .then(() => true, endsSession);
    if (ended) {
      store.dispatch(tokenRevoked(token));
    }
  };
  const revokeAll = () => selectRetiredTokens(store.getState()).forEach(revoke);
  const timer = setInterval(revokeAll, RETRY_MS);

  return stopAll([
    watch(store, selectRetiredTokens, revokeAll),
    services.network.subscribe(online => online && revokeAll()),
    () => clearInterval(timer),
  ]);
};
