import * as field from '@dallal/rules/fields';
import {toDecimal} from '@dallal/rules/money';
import {isLeftOver} from '@dallal/rules/shows';
import {z} from 'zod';
import {OWN_ITEM_COLUMNS, OwnItem} from '../core/items.js';
import {ownedBy} from '../core/ownership.js';
import {cursorOf, key, PAGE_LIMIT, pageOf, toPage} from '../core/paging.js';
import {byId, Person, timeJson} from '../core/shapes.js';
import {bestRemainingBid} from './bidders.js';
import {Contact, contactFor, contactOf, personOf} from './contact.js';

const text = z.string();

const Result = OwnItem.extend({
  currency: field.currency,
  winner: Contact.nullable(),
  canRerun: z.boolean(),
  canOffer: z.boolean(),
  nextOfferAmount: text.nullable(),
  offer: z
    .object({
      id: text,
      amount: text,
      status: z.enum(['open', 'accepted', 'declined', 'expired']),
      expiresAt: text,
      buyer: Person,
    })
    .nullable(),
});

const Purchases = z.object({
  buyer: Contact,
  items: z.array(
    z.object({
      id: text,
      position: z.int(),
      title: text,
      finalPrice: text,
      completedAt: text.nullable(),
    }),
  ),
  total: text,
});

const Totals = z.object({
  currency: field.currency,
  total: text,
  sold: z.int(),
  unsold: z.int(),
  skipped: z.int(),
  fellThrough: z.int(),
  completed: z.int(),
  buyers: z.int(),
});

const byPosition = z.object({cursor: cursorOf(key.number)});
const STANDS = "status = 'sold' AND fell_through_at IS NULL";
const LEFT_OVER =
  "status IN ('unsold', 'skipped') OR fell_through_at IS NOT NULL";

/** What a show came to, for its seller: by lot, by buyer and in all. */
export const addResults = ({http, db, clock}) => {
  const forSeller = (url, schema, read) =>
    http.get(
      url,
      {schema: {...schema, params: byId}},
      async ({user, params, query}) =>
        read(
          ownedBy(
            user,
            await db.row('SELECT * FROM shows WHERE id = $1', [params.id]),
          ),
          query,
        ),
    );

  const toResult = (item, {currency}) => {
    const canRerun =
      isLeftOver(item) && !item.rerun && item.offer?.status !== 'open';
    const nextOfferAmount = canRerun ? item.bestRemaining : null;
    return {
      ...item,
      currency,
      winner: contactFor(item, item.winner),
      canRerun,
      canOffer: nextOfferAmount !== null,
      nextOfferAmount,
    };
  };

  forSeller(
    '/shows/:id/results',
    {
      summary: "My show's items, with each winner's contact",
      querystring: byPosition.extend({
        only: z
          .enum(['leftOver'])
          .optional()
          .describe('Keeps the lots that were unsold, skipped or fell through'),
      }),
      response: {200: pageOf(Result)},
    },
    async (show, {only, cursor = [0]}) => {
      const items = await db.rows(
        `SELECT ${OWN_ITEM_COLUMNS}, ${contactOf('i.winner_id')} AS winner,
           CASE WHEN NOT (${STANDS}) THEN (SELECT amount FROM (${bestRemainingBid('i.id', '$2')}) best) END AS best_remaining,
           (SELECT json_build_object(
              'id', o.id, 'amount', o.amount::text, 'expiresAt', ${timeJson('o.expires_at')},
              'buyer', ${personOf('o.buyer_id')},
              'status', CASE WHEN o.status = 'open' AND o.expires_at <= $3 THEN 'expired' ELSE o.status END)
            FROM offers o WHERE o.item_id = i.id ORDER BY o.expires_at DESC LIMIT 1) AS offer
         FROM items i WHERE i.show_id = $1 AND i.position > $4 ${only ? `AND (${LEFT_OVER})` : ''}
         ORDER BY i.position ${PAGE_LIMIT}`,
        [show.id, show.sellerId, new Date(clock.now()), ...cursor],
      );
      return toPage(
        items.map(item => toResult(item, show)),
        item => [item.position],
      );
    },
  );

  forSeller(
    '/shows/:id/buyers',
    {
      summary: "My show's sales, by buyer",
      querystring: byPosition,
      response: {200: pageOf(Purchases)},
    },
    async (show, {cursor = [0]}) => {
      const buyers = await db.rows(
        `SELECT ${contactOf('i.winner_id')} AS buyer, sum(final_price) AS total, min(position) AS first_lot,
           json_agg(json_build_object(
             'id', id, 'position', position, 'title', title, 'finalPrice', final_price::text,
             'completedAt', ${timeJson('completed_at')}
           ) ORDER BY position) AS items
         FROM items i WHERE show_id = $1 AND ${STANDS}
         GROUP BY winner_id HAVING min(position) > $2 ORDER BY first_lot ${PAGE_LIMIT}`,
        [show.id, ...cursor],
      );
      return toPage(buyers, row => [row.firstLot]);
    },
  );

  forSeller(
    '/shows/:id/totals',
    {summary: "My show's totals", response: {200: Totals}},
    async ({id, currency}) => {
      const totals = await db.row(
        `SELECT sum(final_price) FILTER (WHERE ${STANDS}) AS total,
         count(*) FILTER (WHERE ${STANDS}) AS sold,
         count(DISTINCT winner_id) FILTER (WHERE ${STANDS}) AS buyers,
         count(*) FILTER (WHERE status = 'unsold') AS unsold,
         count(*) FILTER (WHERE status = 'skipped') AS skipped,
         count(fell_through_at) AS fell_through, count(completed_at) AS completed
       FROM items WHERE show_id = $1`,
        [id],
      );
      return {
        ...totals,
        currency,
        total: totals.total ?? toDecimal(0, currency),
      };
    },
  );
};
