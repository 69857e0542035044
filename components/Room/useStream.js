import {useEffect, useReducer, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useConnection} from '../../context/ConnectionContext';
import {openStream} from '../../store/room/stream';

const REOPEN_MS = 3000;
const DEAD = ['failed', 'ended'];
const SOUND = ['live', 'unavailable'];

/**
 * Holds a stream of the VideoTransport open while `wanted`, and opens another
 * when it dies. `side` is `publish` or `subscribe`.
 */
const useStream = (show, side, wanted = true) => {
  const dispatch = useDispatch();
  const connection = useConnection();
  const [streamedShow] = useState(show);
  const [attempt, reopen] = useReducer(count => count + 1, 0);
  const [current, setCurrent] = useState({state: 'connecting', brokenAt: null});

  useEffect(() => {
    if (!wanted) {
      return;
    }
    let timer;
    const stream = dispatch(openStream(streamedShow, side));
    const stop = stream.onState(state => {
      const brokeNow = state === 'connecting' ? null : connection.serverNow();
      setCurrent(({brokenAt}) => ({
        stream,
        state,
        brokenAt: SOUND.includes(state) ? null : (brokenAt ?? brokeNow),
      }));
      clearTimeout(timer);
      if (DEAD.includes(state)) {
        timer = setTimeout(reopen, REOPEN_MS);
      }
    });
    return () => {
      clearTimeout(timer);
      stop();
      stream.close();
    };
  }, [attempt, connection, dispatch, side, streamedShow, wanted]);

  return current;
};

export default useStream;
