import {useEffect, useRef} from 'react';

/** Calls `react(value, previous)` when the value changes, and not for the first one. */
const useChange = (value, react) => {
  const seen = useRef(value);
  useEffect(() => {
    const previous = seen.current;
    seen.current = value;
    if (value !== previous) {
      react(value, previous);
    }
  });
};

export default useChange;
