import * as field from '@dallal/rules/fields';
import {SHOW_STATUSES} from '@dallal/rules/shows';
import {z} from 'zod';
import {cursorOf, key, PAGE_LIMIT, pageOf, toPage} from '../core/paging.js';
import {byId} from '../core/shapes.js';
import {hasBlocked, SHOW_COLUMNS, turnKey} from '../core/shows.js';
import {SharedShow, shareUrlOf} from './detail.js';

const LIVE_AND_UPCOMING = ['live', 'scheduled'];
const TABS = {
  live: {statuses: ['live']},
  upcoming: {statuses: ['scheduled']},
  following: {
    where:
      's.seller_id IN (SELECT seller_id FROM follows WHERE follower_id = $1)',
  },
};

/** Every list of shows, all in the one order that the table's indexes hold. */
export const addLists = ({http, db, settings}) => {
  const readPage = async (
    request,
    {statuses = LIVE_AND_UPCOMING, sellerId, where = 'true'} = {},
  ) => {
    const {category, cursor = [null, null, null]} = request.query;
    const [first, last] = [statuses[0], statuses.at(-1)].map(status =>
      SHOW_STATUSES.indexOf(status),
    );
    const rows = await db.rows(
      `SELECT ${SHOW_COLUMNS}, s.stage, s.turn FROM (
         SELECT * FROM shows s
         WHERE ${first === last ? `s.stage = ${first}` : `s.stage BETWEEN ${first} AND ${last}`}
           AND ${where} AND NOT ${hasBlocked('s.seller_id')}
           AND ($2::uuid IS NULL OR s.seller_id = $2) AND ($3::text IS NULL OR $3 = ANY(s.categories))
           AND ($4::integer IS NULL OR (s.stage, s.turn, s.id) > ($4, $5, $6))
         ORDER BY s.stage, s.turn, s.id ${PAGE_LIMIT}
       ) s ORDER BY s.stage, s.turn, s.id`,
      [request.user.id, sellerId, category, ...cursor],
    );
    return toPage(
      rows.map(show => ({
        ...show,
        shareUrl: shareUrlOf(settings, request, show),
      })),
      show => [show.stage, show.turn, show.id],
    );
  };

  const list = (url, {filters, ...schema}, choose) =>
    http.get(
      url,
      {
        schema: {
          ...schema,
          querystring: z.object({
            ...filters,
            cursor: cursorOf(key.number, turnKey, key.id),
          }),
          response: {200: pageOf(SharedShow)},
        },
      },
      request => readPage(request, choose(request)),
    );

  list(
    '/shows',
    {
      summary: 'Live and upcoming shows',
      filters: {
        tab: z.enum(Object.keys(TABS)).optional(),
        category: field.category.optional(),
      },
    },
    ({query}) => TABS[query.tab],
  );
  list(
    '/me/shows',
    {
      summary: 'My shows, by status',
      filters: {status: z.enum(SHOW_STATUSES).optional()},
    },
    ({user, query: {status}}) => ({
      sellerId: user.id,
      statuses: status ? [status] : SHOW_STATUSES,
    }),
  );
  list(
    '/me/reminders',
    {summary: 'Live and upcoming shows that I asked to be reminded of'},
    () => ({
      where: 's.id IN (SELECT show_id FROM reminders WHERE user_id = $1)',
    }),
  );
  list(
    '/sellers/:id/shows',
    {summary: "A seller's live and upcoming shows", params: byId},
    ({params}) => ({
      sellerId: params.id,
    }),
  );
};
