import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {useConnection} from '../context/ConnectionContext';
import {api} from '../store/api/base';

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
      join();
      const stop = connection.on('connect', join);
      return () => {
        stop();
        connection.request('lobby:leave');
      };
    }, [connection, dispatch]),
  );
};

export default useLobby;
