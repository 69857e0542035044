import {chatText, id} from '@dallal/rules/fields';
import {LIMITS} from '@dallal/rules/limits';
import {barOf} from '@dallal/rules/lot';
import {mutedWordTest} from '@dallal/rules/mutedWords';
import {LRUCache} from 'lru-cache';
import {z} from 'zod';
import {createBatchQueue} from '../core/batches.js';
import {createRateLimit} from '../core/rate.js';
import {found, requireProfile} from '../core/refusal.js';
import {refuse} from './refusals.js';

const MOST_IN_A_BATCH = 200;
const MOST_WAITING = 10_000;

/** A show's chat has one writer at a time, so its `seq` commits in order and a cursor misses nothing. */
const lockChats = (tx, showIds) =>
  tx.rows(
    `SELECT pg_advisory_xact_lock(hashtextextended(id::text, 0))
     FROM (SELECT id FROM shows WHERE id = ANY($1) AND status = 'live' ORDER BY id) live`,
    [showIds],
  );

const readShows = async (tx, showIds, userIds) => {
  const rows = await tx.rows(
    `SELECT s.id, s.status, s.seller_id, array_to_string(u.muted_words, E'\\n') AS muted_words,
       ARRAY(SELECT user_id FROM mutes WHERE show_id = s.id AND user_id = ANY($2)) AS muted_ids,
       ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = u.id AND blocked_id = ANY($2)) AS blocked_ids
     FROM shows s JOIN users u ON u.id = s.seller_id WHERE s.id = ANY($1) AND s.status <> 'draft'`,
    [showIds, userIds],
  );
  return new Map(
    rows.map(row => [
      row.id,
      {
        ...row,
        mutedIds: new Set(row.mutedIds),
        blockedIds: new Set(row.blockedIds),
      },
    ]),
  );
};

const showIdsOf = rows => [...new Set(rows.map(row => row.showId))];

/** Writes chat. Who may speak is read with each batch, so it is never out of date on any process. */
export const addChat = ({db, sockets}, {onPosted, onRemoved}) => {
  const wordTests = new LRUCache({
    max: 1000,
    memoMethod: words => mutedWordTest(words.split('\n')),
  });

  const refusalOf = (show, {userId, text}) => {
    if (!show) {
      return refuse('not_found');
    }
    if (show.status !== 'live') {
      return refuse('show_not_live');
    }
    const bar = barOf(show, userId);
    if (bar) {
      return refuse(bar);
    }
    return userId !== show.sellerId && wordTests.memo(show.mutedWords)(text)
      ? refuse('muted_word')
      : undefined;
  };

  const post = messages =>
    db.transaction(async tx => {
      const showIds = showIdsOf(messages);
      await lockChats(tx, showIds);
      const shows = await readShows(
        tx,
        showIds,
        messages.map(message => message.userId),
      );
      const answers = messages.map(
        message => refusalOf(shows.get(message.showId), message)?.body,
      );
      const allowed = messages.filter((_, index) => !answers[index]);
      await tx.rows(
        `INSERT INTO chat_messages (show_id, user_id, text, created_at)
         SELECT * FROM json_to_recordset($1) AS ("showId" uuid, "userId" uuid, text text, "createdAt" timestamptz)`,
        [JSON.stringify(allowed)],
      );
      tx.afterCommit(() => showIdsOf(allowed).forEach(onPosted));
      return answers;
    });
  const queue = createBatchQueue({most: MOST_IN_A_BATCH, work: post});

  const remove = ({where, value, alsoSet = ''}) =>
    db.transaction(async tx => {
      const showIds = showIdsOf(
        await tx.rows(
          `SELECT DISTINCT show_id FROM chat_messages WHERE ${where}`,
          [value],
        ),
      );
      await lockChats(tx, showIds);
      await tx.rows(
        `UPDATE chat_messages SET removed = true, seq = DEFAULT ${alsoSet} WHERE ${where}`,
        [value],
      );
      tx.afterCommit(() => Promise.all(showIds.map(onRemoved)));
    });
  const removeMessage = messageId =>
    remove({where: 'id = $1 AND NOT removed', value: messageId});

  // Every message goes to the whole room, so a room takes no more than it can be given.
  const roomTakes = createRateLimit(LIMITS.roomChatRate);

  sockets.on(
    'chat:send',
    {
      schema: z.object({showId: id, text: chatText}),
      rate: createRateLimit(LIMITS.chatRate),
    },
    ({showId, text}, {user, arrivedAt}) => {
      requireProfile(user);
      if (queue.size() >= MOST_WAITING) {
        throw refuse('unavailable');
      }
      if (!roomTakes(showId, arrivedAt)) {
        throw refuse('rate_limited');
      }
      return queue.add({
        showId,
        userId: user.id,
        text,
        createdAt: new Date(arrivedAt),
      });
    },
  );

  sockets.on(
    'chat:remove',
    {schema: z.object({messageId: id})},
    async ({messageId}, {user}) => {
      const {sellerId} = found(
        await db.row(
          'SELECT s.seller_id FROM chat_messages m JOIN shows s ON s.id = m.show_id WHERE m.id = $1',
          [messageId],
        ),
      );
      if (sellerId !== user.id) {
        throw refuse('forbidden');
      }
      await removeMessage(messageId);
    },
  );

  return {
    removeMessage,
    eraseAuthor: userId =>
      remove({
        where: "user_id = $1 AND text <> ''",
        value: userId,
        alsoSet: ", text = ''",
      }),
    stop: () => queue.answered(),
  };
};
