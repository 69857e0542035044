import * as field from '@dallal/rules/fields';
import {cleanLine, foldText} from '@dallal/rules/text';
import {z} from 'zod';
import {Item, ITEM_COLUMNS} from '../core/items.js';
import {cursorOf, key, PAGE_LIMIT, pageOf, toPage} from '../core/paging.js';
import {
  hasBlocked,
  Seller,
  SELLER_COLUMNS,
  Show,
  SHOW_COLUMNS,
  turnKey,
} from '../core/shows.js';

/** Words with this many matches are all just common, and are not counted further. */
const COMMON = 500;

const FoundItem = Item.extend({
  currency: field.currency,
  showTitle: z.string(),
  showStatus: Show.shape.status,
});

const KINDS = {
  shows: {columns: SHOW_COLUMNS, joins: 'JOIN shows s USING (id)'},
  items: {
    columns: `${ITEM_COLUMNS}, s.currency, s.title AS show_title, s.status AS show_status`,
    joins: 'JOIN items i USING (id) JOIN shows s ON s.id = i.show_id',
  },
  sellers: {columns: SELLER_COLUMNS, joins: 'JOIN users u USING (id)'},
};

// In hex, so that a cursor needs no escaping in an address.
const toWordKey = word => Buffer.from(word).toString('hex');
const wordKey = z
  .hex()
  .transform(hex => cleanLine(Buffer.from(hex, 'hex').toString()));

const startsWith = prefix =>
  `w.word >= ${prefix} AND w.word < ${prefix} || chr(1114111)`;

/**
 * Finds what has a word that starts with each word typed. It walks the matches of the rarest
 * one in the index's order, and checks the others on each.
 */
export const addSearch = ({http, db}) => {
  const rarestFirst = async (kind, typed) => {
    const rows = await db.rows(
      `SELECT prefix FROM (SELECT DISTINCT without_article(word, 3) AS prefix FROM words_of($2) word) typed
       ORDER BY
         CASE WHEN count(*) OVER () > 1 THEN
           (SELECT count(*) FROM (
              SELECT FROM search_words w WHERE w.kind = $1 AND ${startsWith('prefix')} ORDER BY w.word LIMIT ${COMMON}
           ) matches)
         END,
         length(prefix) DESC`,
      [kind, foldText(typed)],
    );
    return rows.map(({prefix}) => prefix);
  };

  http.get(
    '/search',
    {
      schema: {
        summary: 'Search live and upcoming shows, their items, or sellers',
        querystring: z.object({
          q: field.searchText,
          kind: z.enum(Object.keys(KINDS)).default('shows'),
          cursor: cursorOf(wordKey, wordKey, key.number, turnKey, key.id),
        }),
        response: {200: pageOf(z.union([FoundItem, Show, Seller]))},
      },
    },
    async ({user, query: {q, kind, cursor = []}}) => {
      const prefixes = await rarestFirst(kind, q);
      // Later pages keep to the word that the first one walked.
      const [walked = prefixes[0], word, stage, turn, id] = cursor;
      const {columns, joins} = KINDS[kind];
      const rows = await db.rows(
        `SELECT ${columns}, w.word, w.stage, w.turn FROM (
           SELECT w.word, w.stage, w.turn, w.id FROM search_words w
           WHERE w.kind = $2 AND ${startsWith('$3')} AND w.words LIKE ALL ($4)
             -- Something with two words that match is listed under the first.
             AND strpos(w.words, ' ' || $3) >= strpos(w.words, ' ' || w.word || ' ')
             AND NOT ${hasBlocked('w.seller_id')}
             AND ($5::text IS NULL OR (w.word, w.stage, w.turn, w.id) > ($5, $6, $7, $8))
           ORDER BY w.word, w.stage, w.turn, w.id ${PAGE_LIMIT}
         ) w ${joins} ORDER BY w.word, w.stage, w.turn, w.id`,
        [
          user.id,
          kind,
          walked,
          prefixes
            .filter(prefix => prefix !== walked)
            .map(prefix => `% ${prefix}%`),
          word,
          stage,
          turn,
          id,
        ],
      );
      return toPage(rows, row => [
        toWordKey(walked),
        toWordKey(row.word),
        row.stage,
        row.turn,
        row.id,
      ]);
    },
  );
};
