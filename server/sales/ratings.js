import {ratingForm} from '@dallal/rules/forms';
import {z} from 'zod';
import {seenBy} from '../core/ownership.js';
import {byTime, PAGE_LIMIT, pageOf, toPage} from '../core/paging.js';
import {byId, DONE, Done, Person} from '../core/shapes.js';
import {holdAccount} from '../core/standing.js';
import {personOf} from './contact.js';
import {refuse} from './refusals.js';

const Rating = z.object({
  id: z.string(),
  stars: z.int(),
  comment: z.string().nullable(),
  createdAt: z.string(),
  buyer: Person,
});

export const addRatings = ({http, db, clock, refresh}) => {
  http.post(
    '/items/:id/rating',
    {
      schema: {
        summary: 'Rate the seller of a completed purchase',
        params: byId,
        body: ratingForm,
        response: {200: Done},
      },
    },
    ({user, params, body}) =>
      db.transaction(async tx => {
        await holdAccount(tx, user);
        // A completed sale never changes again, so it needs no lock.
        const {sellerId, winnerId, completedAt} = seenBy(
          user,
          await tx.row(
            `SELECT s.seller_id, s.status, i.winner_id, i.completed_at
             FROM items i JOIN shows s ON s.id = i.show_id WHERE i.id = $1`,
            [params.id],
          ),
        );
        if (winnerId !== user.id) {
          throw refuse('forbidden');
        }
        if (!completedAt) {
          throw refuse('not_completed');
        }
        const rated = await tx.row(
          `INSERT INTO ratings (item_id, buyer_id, seller_id, stars, comment, created_at)
           VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING true`,
          [
            params.id,
            user.id,
            sellerId,
            body.stars,
            body.comment,
            new Date(clock.now()),
          ],
        );
        if (!rated) {
          throw refuse('already_rated');
        }
        await tx.rows(
          'UPDATE users SET rating_sum = rating_sum + $2, rating_count = rating_count + 1 WHERE id = $1',
          [sellerId, body.stars],
        );
        tx.afterCommit(() => {
          refresh.users([user.id], ['Wins', 'Seller', 'Show']);
          refresh.users([sellerId], ['Me', 'Seller']);
        });
        return DONE;
      }),
  );

  http.get(
    '/sellers/:id/ratings',
    {
      schema: {
        summary: "A seller's ratings, newest first",
        params: byId,
        querystring: byTime,
        response: {200: pageOf(Rating)},
      },
    },
    async ({params, query: {cursor = [null, null]}}) => {
      const rows = await db.rows(
        `SELECT r.id, r.stars, r.comment, r.created_at, ${personOf('r.buyer_id')} AS buyer FROM ratings r
         WHERE r.seller_id = $1 AND ($2::timestamptz IS NULL OR (r.created_at, r.id) < ($2, $3))
         ORDER BY r.created_at DESC, r.id DESC ${PAGE_LIMIT}`,
        [params.id, ...cursor],
      );
      return toPage(rows, rating => [rating.createdAt, rating.id]);
    },
  );
};
