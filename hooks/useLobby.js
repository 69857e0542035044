import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {useConnection} from '../context/ConnectionContext';
import {api} from '../store/api/base';

// A pushed screen gains focus before the one under it loses it, so only the last one out leaves.
let screensInLobby = 0;

/** Keeps a list of shows fresh for as long as its screen is in front. */
const useLobby = () => {
  const connection = useConnection();
  const dispatch = useDispatch();

  useFocusEffect(
    useCallback(() => {
      const join = async () => {
        const {ok} = await connection.request('lobby:join');
        // What changed before the join was announced to others only.
        if (ok) {
          dispatch(api.util.invalidateTags(['Shows']));
        }
      };
      screensInLobby += 1;
      join();
      const stop = connection.on('connect', join);
      return () => {
        stop();
        screensInLobby -= 1;
        if (screensInLobby === 0) {
          connection.request('lobby:leave');
        }
      };
    }, [connection, dispatch]),
  );
};

export default useLobby;
