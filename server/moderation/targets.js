const READ_TARGET = {
  user: 'SELECT id AS subject_id, display_name FROM users WHERE id = $1',
  message: `SELECT u.id AS subject_id, u.display_name, m.text
            FROM chat_messages m JOIN users u ON u.id = m.user_id WHERE m.id = $1`,
  show: `SELECT u.id AS subject_id, u.display_name, s.title,
                array_remove(s.cover_url || array(
                  SELECT photo_urls[1] FROM items WHERE show_id = s.id ORDER BY status <> 'open', position LIMIT 8
                ), NULL) AS photo_urls
         FROM shows s JOIN users u ON u.id = s.seller_id WHERE s.id = $1 AND s.status <> 'draft'`,
};

/** Who answers for a user, message or show (`subjectId`), and its content as it is now. */
export const readTarget = (db, {targetType, targetId}) =>
  db.row(READ_TARGET[targetType], [targetId]);
