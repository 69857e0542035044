import {useCallback, useRef, useState} from 'react';
import {v4 as uuid} from 'uuid';
import useToast from '../../hooks/useToast';

/**
 * `attempt(key, work)` runs a request once however often it is tapped, and
 * shows its refusal. `work` gets an id for whatever it makes, which stays the
 * same for that key until the work succeeds.
 */
const useAttempt = () => {
  const toast = useToast();
  const ids = useRef({});
  const started = useRef(new Set());
  const [running, setRunning] = useState([]);

  const attempt = useCallback(
    async (key, work) => {
      if (started.current.has(key)) {
        return;
      }
      started.current.add(key);
      setRunning([...started.current]);
      ids.current[key] ??= uuid();
      try {
        await work(ids.current[key]);
        delete ids.current[key];
      } catch (refusal) {
        toast.refusal(refusal);
      }
      started.current.delete(key);
      setRunning([...started.current]);
    },
    [toast],
  );

  return {attempt, running};
};

export default useAttempt;
