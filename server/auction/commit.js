import {withTimeToAnswer} from '@dallal/rules/lot';
import {Refusal} from '../core/refusal.js';
import {decide} from './decide.js';
import {loadAuction, lockAuction, LOCKS, readRecords} from './load.js';
import {refuse} from './refusals.js';
import {storeMaximums, storeOutcome} from './store.js';

const LOCKED_TRIES = 2;
const SLOW_WRITE_MS = 1000;

/** Starts the ten seconds again, if the newest bid is one that was stored since `arrivedAt`. */
const renewTimeToAnswer = ({tx, arrivedAt, now}, {lot, lastSeq, revision}) =>
  lot?.closesAt &&
  tx.rows(
    `UPDATE items SET closes_at = $2, version = $3 WHERE id = $1
       AND EXISTS (SELECT FROM bids WHERE item_id = $1 AND accepted AND seq = $4 AND created_at >= $5)`,
    [
      lot.id,
      new Date(withTimeToAnswer(lot, now)),
      revision,
      lastSeq,
      new Date(arrivedAt),
    ],
  );

/** Makes a batch or an act durable. Each gives the auction `after` it; a batch adds `before` and its `answers`. */
export const createCommitter = ({db, clock, log}) => {
  const fromMemory = async (before, entries) => {
    const {outcome, answers} = decide(before, entries, clock.now());
    const after = await storeOutcome(db, outcome);
    return after && {before, after, answers};
  };

  const underLock = (showId, entries) =>
    db.transaction(async tx => {
      const hasMaximum = entries.some(entry => entry.kind === 'maximum');
      const before = await lockAuction(
        tx,
        showId,
        hasMaximum ? LOCKS.maximums : LOCKS.bids,
      );
      const records = await readRecords(tx, before.show, entries);
      const {outcome, answers} = decide(before, entries, clock.now(), records);
      const after = await storeOutcome(tx, outcome);
      if (after && hasMaximum) {
        await storeMaximums(tx, [...outcome.maximums.values()]);
      }
      return after && {before, after, answers};
    });

  // A try that fails may still have committed. The next one finds out, by the bids' ids.
  const leaveToNextTry = err => {
    if (err instanceof Refusal) {
      throw err;
    }
    log.warn({err}, 'a batch of bids was not confirmed');
  };

  const commitAct = (showId, {act, arrivedAt}) =>
    db.transaction(async tx => {
      const auction = await lockAuction(tx, showId, LOCKS.act);
      await act({tx, arrivedAt, now: clock.now()}, auction);
      return {after: await loadAuction(tx, showId)};
    });

  // Nobody hears of a bid until it is stored, so a stalled write must not use up their time to answer it.
  const makeUpForStall = async (showId, {arrivedAt}, done) => {
    const {lot} = done.after;
    if (!lot || withTimeToAnswer(lot, clock.now()) === lot.closesAt) {
      return done;
    }
    const renewed = await commitAct(showId, {
      act: renewTimeToAnswer,
      arrivedAt,
    }).catch(err => log.warn({err, showId}, 'a deadline was not moved back'));
    return renewed ? {...renewed, answers: done.answers} : done;
  };

  return {
    async batch(showId, remembered, entries) {
      const startedAt = clock.now();
      let done;
      if (remembered && entries.every(entry => entry.kind === 'bid')) {
        done = await fromMemory(remembered, entries).catch(leaveToNextTry);
      }
      for (let tries = 0; !done && tries < LOCKED_TRIES; tries += 1) {
        done = await underLock(showId, entries).catch(leaveToNextTry);
      }
      if (!done) {
        throw refuse('bid_unconfirmed');
      }
      return clock.now() - startedAt > SLOW_WRITE_MS
        ? makeUpForStall(showId, entries[0], done)
        : done;
    },

    act: commitAct,
  };
};
