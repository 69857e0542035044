import {setImmediate as nextTurn} from 'node:timers/promises';

/**
 * Gives `pass()`, whose promises resolve in order and at most `perTurn` in a turn of the event
 * loop. A rush of one kind of work then cannot keep all other work waiting.
 */
export const createTurnstile = perTurn => {
  let turn = Promise.resolve();
  let passed = 0;
  return () => {
    passed += 1;
    if (passed % perTurn === 0) {
      turn = turn.then(nextTurn);
    }
    return turn;
  };
};
