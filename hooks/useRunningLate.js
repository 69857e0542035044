import {isRunningLate} from '@dallal/rules/shows';
import {useEffect, useReducer} from 'react';
import {useConnection} from '../context/ConnectionContext';

const LONGEST_WAIT_MS = 60 * 60 * 1000;

/** Redraws its caller at the moment a scheduled show becomes late. */
const useRunningLate = show => {
  const now = useConnection().serverNow();
  const [, redraw] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const left = Date.parse(show.scheduledAt) - now;
    if (left > 0) {
      const timer = setTimeout(redraw, Math.min(left, LONGEST_WAIT_MS));
      return () => clearTimeout(timer);
    }
  });

  return isRunningLate(show, now);
};

export default useRunningLate;
