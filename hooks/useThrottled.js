import throttle from 'lodash.throttle';
import {useEffect, useMemo, useState} from 'react';

// Follows a fast-changing value at most once every `waitMs`, ending on the last.
const useThrottled = (value, waitMs) => {
  const [latest, setLatest] = useState(value);
  const follow = useMemo(() => throttle(setLatest, waitMs), [waitMs]);
  useEffect(() => {
    follow(value);
  }, [follow, value]);
  useEffect(() => follow.cancel, [follow]);
  return latest;
};

export default useThrottled;
