import {useId, useState, useSyncExternalStore} from 'react';
import {useServices} from '../context/ServicesContext';
import useToast from './useToast';

// The choices being saved, by subject. A recycled row could not keep one for long enough.
const wishes = new Map();
const listeners = new Set();

const subscribe = listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};
const notify = () => listeners.forEach(listener => listener());

/**
 * An on/off choice that the server keeps. It shows at once and is saved one
 * request at a time, so however fast the taps come, the last one stands.
 * `save(on)` resolves as a mutation does, with `error` if it was refused.
 * In a recycled row, `id` names what the choice is about.
 */
const useSavedSwitch = (saved, save, id) => {
  const {haptics} = useServices();
  const toast = useToast();
  const ownId = useId();
  const subject = id ?? ownId;
  const wish = useSyncExternalStore(subscribe, () => wishes.get(subject));
  // What the server took, until `saved` has caught up with it.
  const [taken, setTaken] = useState(null);

  if (taken && (taken.subject !== subject || taken.on === saved)) {
    setTaken(null);
  }
  const on = wish ?? taken?.on ?? saved;

  const saveWishes = async () => {
    let stored = on;
    while (wishes.get(subject) !== stored) {
      const next = wishes.get(subject);
      const {error} = await save(next);
      if (error) {
        toast.refusal(error);
        break;
      }
      stored = next;
    }
    setTaken({subject, on: stored});
    wishes.delete(subject);
    notify();
  };

  const choose = next => {
    const idle = !wishes.has(subject);
    wishes.set(subject, next);
    notify();
    haptics.play('tap');
    if (idle) {
      saveWishes();
    }
  };

  return [on, choose];
};

export default useSavedSwitch;
