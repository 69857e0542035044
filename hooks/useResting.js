import {useEffect, useState} from 'react';

const REST_MS = 500;
const UNSEEN = Symbol('unseen');

/**
 * True for a moment after `subject` changes. A control that rests meanwhile
 * cannot take a tap that was meant for what stood there before.
 */
const useResting = (subject, {restMs = REST_MS, atFirst = false} = {}) => {
  const [settled, setSettled] = useState(atFirst ? UNSEEN : subject);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(subject), restMs);
    return () => clearTimeout(timer);
  }, [subject, restMs]);
  return settled !== subject;
};

export default useResting;
