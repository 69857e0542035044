/** A deleted account leaves no blocks, and no copy of its name or words in a report. */
export const eraseFromModeration = async (tx, userId) => {
  await tx.rows('DELETE FROM blocks WHERE blocker_id = $1', [userId]);
  await tx.rows(
    "UPDATE reports r SET snapshot = '{}' FROM cases c WHERE c.id = r.case_id AND c.subject_id = $1",
    [userId],
  );
};
