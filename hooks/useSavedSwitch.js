import {useRef, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import useToast from './useToast';

/**
 * An on/off choice that the server keeps. It shows at once and is saved one
 * request at a time, so however fast the taps come, the last one stands.
 * `save(on)` resolves as a mutation does, with `error` if it was refused.
 * In a recycled row, `subject` names what the choice is about.
 */
const useSavedSwitch = (saved, save, subject) => {
  const {haptics} = useServices();
  const toast = useToast();
  const [wish, setWish] = useState(null);
  const waiting = useRef(new Map()).current;

  if (
    wish &&
    (wish.subject !== subject || (wish.settled && wish.on === saved))
  ) {
    setWish(null);
  }
  const on = wish?.on ?? saved;

  const saveWaiting = async () => {
    let stored = on;
    while (waiting.get(subject) !== stored) {
      const next = waiting.get(subject);
      const {error} = await save(next);
      if (error) {
        toast.refusal(error);
        break;
      }
      stored = next;
    }
    waiting.delete(subject);
    setWish(last =>
      last?.subject === subject ? {subject, on: stored, settled: true} : last,
    );
  };

  const choose = next => {
    const idle = !waiting.has(subject);
    waiting.set(subject, next);
    setWish({subject, on: next});
    haptics.play('tap');
    if (idle) {
      saveWaiting();
    }
  };

  return [on, choose];
};

export default useSavedSwitch;
