import {found} from '../core/refusal.js';

const SUBJECT = 'u.id AS subject_id, u.deleted_at, u.display_name';
const READ_TARGET = {
  user: `SELECT ${SUBJECT} FROM users u WHERE id = $1`,
  message: `SELECT ${SUBJECT}, m.text FROM chat_messages m JOIN users u ON u.id = m.user_id WHERE m.id = $1`,
  show: `SELECT ${SUBJECT}, s.title,
                array_remove(s.cover_url || array(
                  SELECT photo_urls[1] FROM items WHERE show_id = s.id ORDER BY status <> 'open', position LIMIT 8
                ), NULL) AS photo_urls
         FROM shows s JOIN users u ON u.id = s.seller_id WHERE s.id = $1 AND s.status <> 'draft'`,
};

/**
 * Who answers for a user, message or show, and a snapshot of its content. A deletion of that account
 * waits for `tx`, so that it finds any snapshot that it must erase.
 */
export const readTarget = async (tx, {targetType, targetId}) => {
  const {subjectId, deletedAt, ...content} = found(
    await tx.row(`${READ_TARGET[targetType]} FOR KEY SHARE OF u`, [targetId]),
  );
  return {subjectId, snapshot: deletedAt ? {} : content};
};
