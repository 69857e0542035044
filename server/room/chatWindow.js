const MOST_IN_A_PACKET = 100;
const MOST_IN_A_SNAPSHOT = 50;

const AFTER = `
  SELECT m.seq, m.removed, m.id, m.show_id, m.user_id, u.display_name, m.text, m.created_at
  FROM chat_messages m JOIN users u ON u.id = m.user_id
  WHERE m.show_id = $1 AND m.seq > $2`;

const NEWEST = `
  SELECT * FROM (${AFTER} AND NOT m.removed ORDER BY m.seq DESC LIMIT ${MOST_IN_A_SNAPSHOT}) newest ORDER BY seq`;
const CHANGES = `${AFTER} ORDER BY m.seq LIMIT ${MOST_IN_A_PACKET}`;

/** The same list, unless it holds a message by someone whom the member has blocked. */
export const visibleTo = ({hiddenIds}, messages) =>
  hiddenIds && messages.some(({userId}) => hiddenIds.has(userId))
    ? messages.filter(({userId}) => !hiddenIds.has(userId))
    : messages;

/** A room's recent chat. It starts at the newest messages, and from there misses none. */
export const createChatWindow = ({db}, {showId, outbox, onMore}) => {
  let statement = NEWEST;
  const chat = {
    seq: 0,
    messages: [],
    /** Ends when the newest packet has reached the whole room. */
    delivery: undefined,

    async read() {
      const rows = await db.rows(statement, [showId, chat.seq]);
      statement = CHANGES;
      const messageIds = rows.filter(row => row.removed).map(row => row.id);
      const posted = rows
        .filter(row => !row.removed)
        .map(({seq, removed, ...message}) => message);
      chat.seq = rows.at(-1)?.seq ?? chat.seq;
      chat.messages = [
        ...chat.messages.filter(({id}) => !messageIds.includes(id)),
        ...posted,
      ].slice(-MOST_IN_A_SNAPSHOT);

      if (messageIds.length > 0) {
        outbox.send('chat:removed', () => ({showId, messageIds}));
      }
      if (posted.length > 0) {
        chat.delivery = outbox.sendList('chat:message', posted, visibleTo);
      }
      if (rows.length === MOST_IN_A_PACKET) {
        onMore();
      }
    },
  };
  return chat;
};
