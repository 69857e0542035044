import * as field from '@dallal/rules/fields';
import {z} from 'zod';
import {Item, ITEM_COLUMNS} from '../core/items.js';
import {byTime, PAGE_LIMIT, pageOf, toPage} from '../core/paging.js';
import {Contact, contactFor, contactOf} from './contact.js';

const Win = Item.extend({
  currency: field.currency,
  showTitle: z.string(),
  wonAt: z.string(),
  seller: Contact,
  rating: z.object({stars: z.int(), comment: z.string().nullable()}).nullable(),
  fellThrough: z.boolean(),
});

const newestOf = sales => `(
  SELECT * FROM (${sales}) sale (item_id, price, won_at, fell_through)
  WHERE $2::timestamptz IS NULL OR (won_at, item_id) < ($2, $3)
  ORDER BY won_at DESC, item_id DESC ${PAGE_LIMIT}
)`;
const STANDING = newestOf(
  'SELECT id, final_price, closed_at, false FROM items WHERE winner_id = $1 AND fell_through_at IS NULL',
);
const LOST = newestOf(
  'SELECT item_id, price, won_at, true FROM lost_sales WHERE buyer_id = $1',
);

export const addWins = ({http, db}) => {
  http.get(
    '/me/wins',
    {
      schema: {
        summary: "What I won, with each seller's contact",
        querystring: byTime,
        response: {200: pageOf(Win)},
      },
    },
    async ({user, query: {cursor = [null, null]}}) => {
      const rows = await db.rows(
        `SELECT ${ITEM_COLUMNS}, sale.price, sale.won_at, sale.fell_through, s.currency, s.title AS show_title,
           ${contactOf('s.seller_id')} AS seller,
           (SELECT json_build_object('stars', stars, 'comment', comment)
            FROM ratings WHERE item_id = i.id AND NOT sale.fell_through) AS rating
         FROM ${newestOf(`${STANDING} UNION ALL ${LOST}`)} sale
         JOIN items i ON i.id = sale.item_id JOIN shows s ON s.id = i.show_id
         ORDER BY sale.won_at DESC, sale.item_id DESC`,
        [user.id, ...cursor],
      );
      // A lot that fell through may have gone to someone else since. The row is still this buyer's sale.
      const wins = rows.map(win => ({
        ...win,
        winnerId: user.id,
        finalPrice: win.price,
        completedAt: win.fellThrough ? null : win.completedAt,
        seller: contactFor(win, win.seller),
      }));
      return toPage(wins, win => [win.wonAt, win.id]);
    },
  );
};
