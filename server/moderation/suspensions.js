import {found} from '../core/refusal.js';
import {refuse} from './refusals.js';

const SAME_PERSON =
  'identifier_hash = (SELECT identifier_hash FROM users WHERE id = $1)';

/** A suspension is of whoever holds an identifier, so it also reaches an account that they made since. */
export const createSuspensions = accounts => ({
  async suspend(tx, {subjectId, reason, at}) {
    // The lock comes first, so that the update sees an account made while it waited.
    await tx.rows(
      `SELECT FROM users WHERE ${SAME_PERSON} ORDER BY id FOR NO KEY UPDATE`,
      [subjectId],
    );
    const current = await tx.row(
      `UPDATE users SET suspended_at = $2
       WHERE id = (SELECT id FROM users WHERE ${SAME_PERSON} ORDER BY deleted_at DESC NULLS FIRST LIMIT 1)
       RETURNING id, identifier_hash`,
      [subjectId, at],
    );
    if (!current) {
      throw refuse('account_deleted');
    }
    const key = [current.identifierHash, current.id];
    await tx.rows(
      'DELETE FROM suspensions WHERE identifier_hash = $1 OR user_id = $2',
      key,
    );
    await tx.rows(
      'INSERT INTO suspensions (identifier_hash, user_id, reason, created_at) VALUES ($1, $2, $3, $4)',
      [...key, reason, at],
    );
    await accounts.withdraw(tx, current.id);
  },

  async restore(tx, {subjectId}) {
    await tx.rows('UPDATE users SET suspended_at = NULL WHERE id = $1', [
      subjectId,
    ]);
    found(
      await tx.row(
        'DELETE FROM suspensions WHERE user_id = $1 RETURNING true',
        [subjectId],
      ),
    );
  },
});
