import {showAllows} from '@dallal/rules/shows';
import {toDecimal} from '@dallal/rules/money';
import {z} from 'zod';
import {Item, ITEM_COLUMNS} from '../core/items.js';
import {OWN_ITEM_COLUMNS, OwnItem} from '../core/items.js';
import {seenBy} from '../core/ownership.js';
import {publicOrigin} from '../core/request.js';
import {byId} from '../core/shapes.js';
import {hasBlocked, Show, SHOW_COLUMNS} from '../core/shows.js';

const amount = z.string().nullable();

const BuyersItem = Item.extend({
  myMaximum: amount,
  called: z.boolean(),
  won: z.boolean(),
});

export const SharedShow = Show.extend({shareUrl: z.string().nullable()});

export const ShowDetail = SharedShow.extend({
  items: z.union([z.array(OwnItem), z.array(BuyersItem)]),
  budget: amount,
  spent: z.string(),
});

const readSellersPart = async (db, show) => ({
  items: await db.rows(
    `SELECT ${OWN_ITEM_COLUMNS} FROM items i WHERE show_id = $1 ORDER BY position`,
    [show.id],
  ),
  budget: null,
});

const readBuyersPart = async (db, show, user) => ({
  items: await db.rows(
    `SELECT ${ITEM_COLUMNS},
       (SELECT amount FROM maximums WHERE item_id = i.id AND user_id = $2) AS my_maximum,
       (SELECT true FROM calls WHERE item_id = i.id AND user_id = $2) IS NOT NULL AS called,
       (i.winner_id = $2 AND i.fell_through_at IS NULL) IS TRUE AS won
     FROM items i WHERE show_id = $1 ORDER BY position`,
    [show.id, user.id],
  ),
  ...(await db.row(
    `SELECT (SELECT amount FROM budgets WHERE show_id = $1 AND user_id = $2) AS budget,
       sum(final_price) FILTER (WHERE winner_id = $2 AND fell_through_at IS NULL) AS spent
     FROM items WHERE show_id = $1`,
    [show.id, user.id],
  )),
});

export const shareUrlOf = (settings, request, show) =>
  showAllows(show, 'share')
    ? `${publicOrigin(settings, request)}/s/${show.id}`
    : null;

/** A show with its items, as the caller may see it. */
export const readDetail = async ({db, settings}, request, showId) => {
  const {user} = request;
  const show = seenBy(
    user,
    await db.row(
      `SELECT ${SHOW_COLUMNS} FROM shows s WHERE s.id = $2 AND NOT ${hasBlocked('s.seller_id')}`,
      [user.id, showId],
    ),
  );
  const readPart = show.sellerId === user.id ? readSellersPart : readBuyersPart;
  const {items, budget, spent} = await readPart(db, show, user);
  return {
    ...show,
    items,
    budget,
    spent: spent ?? toDecimal(0, show.currency),
    shareUrl: shareUrlOf(settings, request, show),
  };
};

export const addDetail = core => {
  core.http.get(
    '/shows/:id',
    {
      schema: {
        summary: 'A show with its items',
        params: byId,
        response: {200: ShowDetail},
      },
    },
    request => readDetail(core, request, request.params.id),
  );
};
