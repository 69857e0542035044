import {createPacer} from '../core/pacer.js';

const HINT_EVERY_MS = 50;

/**
 * Gives `hint(showId)`, which has the other processes call `reread(showId)`. A hint carries
 * no news of its own, and those that come together travel as one message.
 */
export const createHints = (core, name, reread) => {
  const showIds = new Set();
  const flush = () => {
    if (showIds.size > 0) {
      core.peers.tell(name, [...showIds]);
      showIds.clear();
    }
  };
  const pacer = createPacer(core, HINT_EVERY_MS, async () => {
    // Answers to bidders leave first.
    await new Promise(setImmediate);
    flush();
  });

  core.peers.on(name, hinted => hinted.forEach(reread));
  core.onStop(async () => {
    await pacer.stop();
    flush();
  });

  return showId => {
    showIds.add(showId);
    pacer.request();
  };
};
