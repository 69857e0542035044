import {useEffect, useReducer} from 'react';
import {useConnection} from '../context/ConnectionContext';

const LONGEST_WAIT_MS = 60 * 60 * 1000;

// Redraws its caller at the moment a scheduled show becomes late.
const useRunningLate = ({status, scheduledAt}) => {
  const connection = useConnection();
  const [, redraw] = useReducer(count => count + 1, 0);
  const waiting = status === 'scheduled' && Boolean(scheduledAt);
  const left = waiting ? Date.parse(scheduledAt) - connection.serverNow() : 0;

  useEffect(() => {
    if (left > 0) {
      const timer = setTimeout(redraw, Math.min(left, LONGEST_WAIT_MS));
      return () => clearTimeout(timer);
    }
  });

  return waiting && left <= 0;
};

export default useRunningLate;
