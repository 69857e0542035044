import {mutedWordsForm} from '@dallal/rules/forms';
import {foldText} from '@dallal/rules/text';
import {z} from 'zod';

const Words = z.object({words: z.array(z.string())});

/** One entry for each word, however many ways it was spelled. */
const distinct = words => [
  ...new Map(words.map(word => [foldText(word), word])).values(),
];

export const addMutedWords = ({http, db}) => {
  http.get(
    '/me/muted-words',
    {
      schema: {
        summary: 'The words kept out of the chat in my shows',
        response: {200: Words},
      },
    },
    ({user}) =>
      db.row('SELECT muted_words AS words FROM users WHERE id = $1', [user.id]),
  );

  http.put(
    '/me/muted-words',
    {
      schema: {
        summary: 'Replace my muted words',
        body: mutedWordsForm,
        response: {200: Words},
      },
    },
    async ({user, body}) => {
      const words = distinct(body.words);
      await db.rows(
        'UPDATE users SET muted_words = $2 WHERE id = $1 AND deleted_at IS NULL',
        [user.id, words],
      );
      return {words};
    },
  );
};
