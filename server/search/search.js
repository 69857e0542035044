import * as field from '@dallal/rules/fields';
import {cleanLine} from '@dallal/rules/text';
import {z} from 'zod';
import {Item, ITEM_COLUMNS} from '../core/items.js';
import {cursorOf, key, pageOf, toPage} from '../core/paging.js';
import {
  Seller,
  SELLER_COLUMNS,
  Show,
  SHOW_COLUMNS,
  turnKey,
} from '../core/shows.js';
import {readMatches} from './matches.js';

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

export const addSearch = ({http, db}) => {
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
      const {leading, rows} = await readMatches(db, {
        userId: user.id,
        kind,
        typed: q,
        cursor,
        shape: KINDS[kind],
      });
      return toPage(rows, row => [
        toWordKey(leading),
        toWordKey(row.word),
        row.stage,
        row.turn,
        row.id,
      ]);
    },
  );
};
