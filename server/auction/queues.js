import {createBatchQueue} from '../core/batches.js';
import {createTurnstile} from '../core/turnstile.js';
import {createCommitter} from './commit.js';
import {refuse} from './refusals.js';

const MOST_IN_A_BATCH = 500;
const MOST_WAITING = 10_000;
const REFUSALS_IN_A_TURN = 50;

const isAct = entry => entry.kind === 'act';

/**
 * Each answer is a write to a socket, and a whole batch at once would keep every other show
 * waiting. So refusals leave a few at a time, after those of the batch before, while the
 * next batch is stored.
 */
const spreadOut = async (answers, pass) => {
  await pass();
  return answers.map(answer =>
    answer.ok ? answer : pass().then(() => answer),
  );
};

/**
 * One queue for each show, so that one order holds for all that can change a winner.
 * Bids and maximums go in batches. Anything else is an act, with a transaction of its own.
 */
export const createQueues = ({db, clock, log, onCommit}) => {
  const commit = createCommitter({db, clock, log});
  const shows = new Map();

  const release = showId => {
    if (shows.get(showId)?.queue.size() === 0) {
      shows.delete(showId);
    }
  };

  const hold = showId => {
    const held = {
      auction: undefined,
      queue: undefined,
      pass: createTurnstile(REFUSALS_IN_A_TURN),
    };
    held.queue = createBatchQueue({
      most: MOST_IN_A_BATCH,
      goesAlone: isAct,
      async work(entries) {
        const [first] = entries;
        if (first.ready) {
          await first.ready;
        }
        const {before, after, answers} = await (isAct(first)
          ? commit.act(showId, first)
          : commit.batch(showId, held.auction, entries));
        held.auction = after;
        onCommit(after, before);
        return answers && spreadOut(answers, held.pass);
      },
      onIdle: () => held.auction?.lot || release(showId),
    });
    shows.set(showId, held);
    return held;
  };

  return {
    release,
    showIds: () => [...shows.keys()],
    depth: () =>
      [...shows.values()].reduce((sum, {queue}) => sum + queue.size(), 0),

    /** A full queue still takes acts, or a flood of bids could keep its lot from closing. */
    add(showId, entry) {
      const {queue} = shows.get(showId) ?? hold(showId);
      if (queue.size() >= MOST_WAITING && !isAct(entry)) {
        throw refuse('busy');
      }
      return queue.add(entry);
    },

    waitingSince: () =>
      Object.fromEntries(
        Array.from(shows, ([showId, {queue}]) => [
          showId,
          queue.first()?.arrivedAt,
        ]),
      ),

    allAnswered: () =>
      Promise.all(
        Array.from(shows.values(), ({queue, pass}) =>
          queue.answered().then(pass),
        ),
      ),
  };
};
