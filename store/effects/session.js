import {AppState} from 'react-native';
import {accountApi} from '../api/account';
import {api, TAGS} from '../api/base';
import {statusChanged} from '../connection';
import {selectToken, sessionEnded} from '../session';
import {stopAll, watch} from './watch';

/** Ties the connection and the cache of server data to the session. */
export const followSession = ({store, services, connection}) => {
  const {dispatch} = store;
  const refresh = tags => dispatch(api.util.invalidateTags(tags));

  const appState = AppState.addEventListener('change', state =>
    connection.setForeground(state !== 'background'),
  );

  return stopAll([
    connection.on('status', status => dispatch(statusChanged(status))),
    // Nothing announces what changed while there was no link.
    connection.on('connect', () => refresh(TAGS)),
    connection.on('refresh', ({topics}) =>
      refresh(topics.filter(topic => TAGS.includes(topic.type ?? topic))),
    ),
    connection.on('session:ended', refusal => dispatch(sessionEnded(refusal))),
    services.network.subscribe(connection.setNetwork),
    watch(store, selectToken, (token, previous) => {
      connection.setToken(token);
      if (previous) {
        dispatch(api.util.resetApiState());
      }
      if (token) {
        dispatch(accountApi.endpoints.me.initiate());
      }
    }),
    () => appState.remove(),
    () => connection.setToken(null),
  ]);
};
