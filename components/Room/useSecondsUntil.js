import {useEffect, useReducer} from 'react';
import {useConnection} from '../../context/ConnectionContext';

/** Whole seconds until a moment in the server's time, redrawing as each one passes. */
const useSecondsUntil = deadlineMs => {
  const connection = useConnection();
  const [ticks, tick] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const leftMs = deadlineMs - connection.serverNow();
    const timer = setTimeout(tick, leftMs > 0 ? leftMs % 1000 || 1000 : 1000);
    return () => clearTimeout(timer);
  }, [connection, deadlineMs, ticks]);

  return Math.max(0, Math.ceil((deadlineMs - connection.serverNow()) / 1000));
};

export default useSecondsUntil;
