import {z} from 'zod';

const text = z.string();

/** An item as anyone may see it: whether its reserve is met, and never the amount. */
export const Item = z.object({
  id: text,
  showId: text,
  position: z.int(),
  title: text,
  description: text,
  photoUrls: z.array(text),
  startPrice: text,
  reserve: z.enum(['none', 'unmet', 'met']),
  timerSec: z.int().nullable(),
  status: z.enum(['pending', 'open', 'sold', 'unsold', 'skipped']),
  closesAt: text.nullable(),
  highBid: text.nullable(),
  highBidderId: text.nullable(),
  bidCount: z.int(),
  winnerId: text.nullable(),
  finalPrice: text.nullable(),
  completedAt: text.nullable(),
});

/** The columns of an Item, from the `items` row called `i`. */
export const ITEM_COLUMNS = `
  i.id, i.show_id, i.position, i.title, i.description, i.photo_urls, i.start_price, i.timer_sec,
  i.status, i.closes_at, i.high_bid, i.high_bidder_id, i.bid_count, i.winner_id, i.final_price,
  i.completed_at,
  CASE WHEN i.reserve_price IS NULL THEN 'none'
       WHEN i.high_bid >= i.reserve_price THEN 'met'
       ELSE 'unmet' END AS reserve`;

/** An item as its seller sees it. `rerun` says that it has been put in a show again. */
export const OwnItem = Item.extend({
  reservePrice: text.nullable(),
  callCount: z.int(),
  fellThrough: z.boolean(),
  rerun: z.boolean(),
});

export const AFTERMATH = `i.fell_through_at IS NOT NULL AS fell_through,
  (SELECT true FROM items again WHERE again.rerun_of = i.id) IS NOT NULL AS rerun`;

export const OWN_ITEM_COLUMNS = `${ITEM_COLUMNS}, ${AFTERMATH}, i.reserve_price,
  (SELECT count(*) FROM calls WHERE item_id = i.id) AS call_count`;
