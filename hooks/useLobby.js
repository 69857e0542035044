import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {useConnection} from '../context/ConnectionContext';
import {api} from '../store/api/base';

// The server announces a show's start and end, but not each viewer or lot that comes or goes.
const RECOUNT_MS = 30_000;

// A pushed screen gains focus before the one under it loses it, so only the last one out leaves.
let screensInLobby = 0;

/** Keeps the lists of shows fresh, and the lots of `liveShowId`, for as long as the screen is in front. */
const useLobby = liveShowId => {
  const connection = useConnection();
  const dispatch = useDispatch();

  useFocusEffect(
    useCallback(() => {
      const lots = liveShowId ? [{type: 'Show', id: liveShowId}] : [];
      const join = async () => {
        const {ok} = await connection.request('lobby:join');
        // What changed before the join was announced to others only.
        if (ok) {
          dispatch(api.util.invalidateTags(['Shows', ...lots]));
        }
      };
      screensInLobby += 1;
      join();
      const stop = connection.on('connect', join);
      const recount = setInterval(
        () => AppState.currentState === 'active' && join(),
        RECOUNT_MS,
      );
      return () => {
        clearInterval(recount);
        stop();
        screensInLobby -= 1;
        if (screensInLobby === 0) {
          connection.request('lobby:leave');
        }
      };
    }, [connection, dispatch, liveShowId]),
  );
};

export default useLobby;
