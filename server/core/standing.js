import {refuse} from './refusal.js';

/** SQL for whether the `users` row called `alias` is neither deleted nor suspended. */
export const inGoodStanding = alias =>
  `(${alias}.deleted_at IS NULL AND ${alias}.suspended_at IS NULL)`;

/** SQL for whether neither of two users has blocked the other. */
export const onSpeakingTerms = (one, other) =>
  [
    [one, other],
    [other, one],
  ]
    .map(
      ([blocker, blocked]) =>
        `NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${blocker} AND blocked_id = ${blocked})`,
    )
    .join(' AND ');

const accountLock = strength => async (tx, user) => {
  const account = await tx.row(
    `SELECT true FROM users u WHERE id = $1 AND ${inGoodStanding('u')} FOR ${strength}`,
    [user.id],
  );
  if (!account) {
    throw refuse('unauthorized');
  }
};

/**
 * Makes a deletion of the caller's account wait for this transaction, so that its clearing up
 * misses nothing written here. Take it before any other lock.
 */
export const holdAccount = accountLock('KEY SHARE');

/** As holdAccount, and also makes a suspension, and the caller's other requests that lock it, wait. */
export const lockAccount = accountLock('NO KEY UPDATE');
