import {byTime, PAGE_LIMIT, pageOf, toPage} from '../core/paging.js';
import {found} from '../core/refusal.js';
import {byId} from '../core/shapes.js';
import {hasBlocked, Seller, SELLER_COLUMNS} from '../core/shows.js';

export const addSellers = ({http, db}) => {
  http.get(
    '/sellers/:id',
    {
      schema: {
        summary: "A seller's public profile",
        params: byId,
        response: {200: Seller},
      },
    },
    async ({user, params}) =>
      found(
        await db.row(`SELECT ${SELLER_COLUMNS} FROM users u WHERE u.id = $2`, [
          user.id,
          params.id,
        ]),
      ),
  );

  http.get(
    '/me/following',
    {
      schema: {
        summary: 'The sellers I follow',
        querystring: byTime,
        response: {200: pageOf(Seller)},
      },
    },
    async ({user, query: {cursor = [null, null]}}) => {
      const rows = await db.rows(
        `SELECT ${SELLER_COLUMNS}, f.created_at AS followed_at FROM (
           SELECT * FROM follows f
           WHERE f.follower_id = $1 AND NOT ${hasBlocked('f.seller_id')}
             AND ($2::timestamptz IS NULL OR (f.created_at, f.seller_id) < ($2, $3))
           ORDER BY f.created_at DESC, f.seller_id DESC ${PAGE_LIMIT}
         ) f JOIN users u ON u.id = f.seller_id ORDER BY f.created_at DESC, f.seller_id DESC`,
        [user.id, ...cursor],
      );
      return toPage(rows, seller => [seller.followedAt, seller.id]);
    },
  );
};
