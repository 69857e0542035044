/** Erases who someone was. Their bids and wins stay, under the name "Deleted user". */
export const createDeletion =
  ({db, clock}, {withdraw, erasers}) =>
  userId =>
    db.transaction(async tx => {
      await tx.rows(
        `UPDATE users SET auth_subject = NULL, display_name = 'Deleted user', folded_name = '', phone = NULL,
         contact_email = NULL, muted_words = '{}', deleted_at = $2
       WHERE id = $1`,
        [userId, new Date(clock.now())],
      );
      await tx.rows('DELETE FROM sessions WHERE user_id = $1', [userId]);
      await withdraw(tx, userId);
      for (const eraseUser of erasers) {
        await eraseUser(tx, userId);
      }
    });
