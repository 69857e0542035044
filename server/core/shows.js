import * as field from '@dallal/rules/fields';
import {SHOW_STATUSES} from '@dallal/rules/shows';
import {z} from 'zod';
import {Person, PERSON_COLUMNS, personJson} from './shapes.js';

const text = z.string();
const RatedPerson = Person.extend({
  ratingAvg: z.number(),
  ratingCount: z.int(),
});

export const Show = z.object({
  id: text,
  sellerId: text,
  seller: RatedPerson,
  title: text,
  categories: z.array(field.category),
  currency: field.currency,
  status: z.enum(SHOW_STATUSES),
  scheduledAt: text.nullable(),
  startedAt: text.nullable(),
  endedAt: text.nullable(),
  coverUrl: text.nullable(),
  posterUrl: text.nullable(),
  quickBids: z.array(text),
  roomName: text,
  viewerCount: z.int(),
  itemCount: z.int(),
  reminded: z.boolean(),
  following: z.boolean(),
});

export const Seller = RatedPerson.extend({
  followerCount: z.int(),
  following: z.boolean(),
  blocked: z.boolean(),
  createdAt: text,
});

/** The `turn` column, which orders the shows of one status, as part of a cursor. */
export const turnKey = z.string().regex(/^-?\d{1,15}$/);

// In the SQL below, $1 is the id of the user who is looking.

// NOT IN stays a filter on a list's index. NOT EXISTS can become a join that reads and sorts the whole list.
export const hasBlocked = userId =>
  `(${userId} IN (SELECT blocked_id FROM blocks WHERE blocker_id = $1))`;

// A scalar subquery is always one probe of the key. As EXISTS, PostgreSQL may read all the user's follows.
const follows = sellerId =>
  `(SELECT true FROM follows WHERE follower_id = $1 AND seller_id = ${sellerId}) IS NOT NULL`;

/** The columns of a Show, from the `shows` row called `s`. */
export const SHOW_COLUMNS = `
  s.id, s.seller_id, s.title, s.categories, s.currency, s.status, s.scheduled_at, s.started_at,
  s.ended_at, s.cover_url, s.quick_bids, s.viewer_count, 'show:' || s.id AS room_name,
  (SELECT ${personJson('u', {ratingAvg: 'rating_avg', ratingCount: 'rating_count'})}
   FROM users u WHERE u.id = s.seller_id) AS seller,
  (SELECT count(*) FROM items WHERE show_id = s.id) AS item_count,
  coalesce(s.cover_url, (SELECT photo_urls[1] FROM items WHERE show_id = s.id ORDER BY position LIMIT 1)) AS poster_url,
  (SELECT true FROM reminders WHERE show_id = s.id AND user_id = $1) IS NOT NULL AS reminded,
  ${follows('s.seller_id')} AS following`;

/** The columns of a Seller, from the `users` row called `u`. */
export const SELLER_COLUMNS = `
  ${PERSON_COLUMNS}, u.rating_avg, u.rating_count, u.created_at,
  coalesce((SELECT followers FROM follower_counts WHERE seller_id = u.id), 0) AS follower_count,
  ${follows('u.id')} AS following, ${hasBlocked('u.id')} AS blocked`;
