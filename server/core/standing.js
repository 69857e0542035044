import {refuse} from './refusal.js';

/** SQL for whether the `users` row called `alias` is neither deleted nor suspended. */
export const inGoodStanding = alias =>
  `(${alias}.deleted_at IS NULL AND ${alias}.suspended_at IS NULL)`;

/**
 * Keeps the caller's account from being deleted or suspended until the transaction ends, so
 * that what it writes is never missed by the clearing up. Take it before any other lock.
 */
export const holdAccount = async (tx, user) => {
  const account = await tx.row(
    `SELECT true FROM users u WHERE id = $1 AND ${inGoodStanding('u')} FOR NO KEY UPDATE`,
    [user.id],
  );
  if (!account) {
    throw refuse('unauthorized');
  }
};
