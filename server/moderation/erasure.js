/** A deleted account can still be suspended while a report about it is open, and no longer. */
export const forgetIdentifierUnlessReported = (tx, userId) =>
  tx.rows(
    `UPDATE users SET identifier_hash = NULL WHERE id = $1 AND deleted_at IS NOT NULL
       AND NOT EXISTS (SELECT FROM cases WHERE subject_id = $1 AND closed_at IS NULL)`,
    [userId],
  );

/** A deleted account leaves no blocks, and no copy of its name or words in a report. */
export const eraseFromModeration = async (tx, userId) => {
  await tx.rows('DELETE FROM blocks WHERE blocker_id = $1', [userId]);
  await tx.rows(
    "UPDATE reports r SET snapshot = '{}' FROM cases c WHERE c.id = r.case_id AND c.subject_id = $1",
    [userId],
  );
  await forgetIdentifierUnlessReported(tx, userId);
};
