import {useRef, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import useToast from './useToast';

/**
 * An on/off choice that the server keeps. It shows at once and is saved one
 * request at a time, so however fast the taps come, the last one stands.
 * `save(on)` resolves as a mutation does, with `error` if it was refused.
 */
const useSavedSwitch = (saved, save) => {
  const {haptics} = useServices();
  const toast = useToast();
  const [wish, setWish] = useState(null);
  const waiting = useRef(null);

  if (wish?.settled && wish.on === saved) {
    setWish(null);
  }
  const on = wish?.on ?? saved;

  const saveWaiting = async () => {
    let stored = on;
    while (waiting.current !== stored) {
      const next = waiting.current;
      const {error} = await save(next);
      if (error) {
        toast.refusal(error);
        break;
      }
      stored = next;
    }
    waiting.current = null;
    setWish({on: stored, settled: true});
  };

  const choose = next => {
    const idle = waiting.current === null;
    waiting.current = next;
    setWish({on: next});
    haptics.play('tap');
    if (idle) {
      saveWaiting();
    }
  };

  return [on, choose];
};

export default useSavedSwitch;
