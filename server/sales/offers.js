import * as field from '@dallal/rules/fields';
import {isLeftOver, offerExpiry} from '@dallal/rules/shows';
import {z} from 'zod';
import {Item, ITEM_COLUMNS} from '../core/items.js';
import {lockItem, ownedBy} from '../core/ownership.js';
import {byTime, PAGE_LIMIT, pageOf, toPage} from '../core/paging.js';
import {found} from '../core/refusal.js';
import {byId, DONE, Done, Person} from '../core/shapes.js';
import {
  holdAccount,
  inGoodStanding,
  onSpeakingTerms,
} from '../core/standing.js';
import {bestRemainingBid} from './bidders.js';
import {personOf} from './contact.js';
import {refuse} from './refusals.js';

const Offer = z.object({
  id: z.string(),
  amount: z.string(),
  expiresAt: z.string(),
});
const ReceivedOffer = Offer.extend({
  currency: field.currency,
  item: Item,
  showTitle: z.string(),
  seller: Person,
});

/** Whether the `offers` row called `o` can be accepted at the time $2. */
const ACCEPTABLE = `o.status = 'open' AND o.expires_at > $2 AND ${onSpeakingTerms('o.buyer_id', 'o.seller_id')}
  AND (SELECT ${inGoodStanding('u')} FROM users u WHERE u.id = o.seller_id)`;

/** Second chances: a lot is offered to one bidder at a time, and is theirs only if they accept. */
export const addOffers = (
  {http, db, clock, jobs},
  {alerts, auction, announce},
) => {
  const now = () => new Date(clock.now());

  const changed = (tx, offer) => {
    announce(tx, offer);
    return alerts.offerChanged(tx, offer);
  };

  /** Closes the open offers that meet `condition`, whose values start at $2. */
  const close = async (tx, status, condition, ...values) => {
    const closed = await tx.rows(
      `UPDATE offers SET status = $1 WHERE status = 'open' AND ${condition} RETURNING *`,
      [status, ...values],
    );
    for (const offer of closed) {
      await changed(tx, offer);
    }
  };

  jobs.define('expire_offer', ({offerId}) =>
    db.transaction(tx => close(tx, 'expired', 'id = $2', offerId)),
  );

  http.post(
    '/items/:id/offer',
    {
      schema: {
        summary: 'Offer a lot to its best remaining bidder',
        params: byId,
        response: {200: Offer},
      },
    },
    ({user, params}) =>
      db.transaction(async tx => {
        await holdAccount(tx, user);
        const {show, item} = await lockItem(tx, params.id);
        ownedBy(user, show);
        if (!isLeftOver(item) || item.rerun) {
          throw refuse('not_offerable');
        }
        await close(
          tx,
          'expired',
          'item_id = $2 AND expires_at <= $3',
          item.id,
          now(),
        );
        if (
          await tx.row(
            "SELECT true FROM offers WHERE item_id = $1 AND status = 'open'",
            [item.id],
          )
        ) {
          throw refuse('offer_waiting');
        }
        const bid = await tx.row(
          `${bestRemainingBid('$1', '$2')} FOR KEY SHARE OF bidder`,
          [item.id, user.id],
        );
        if (!bid) {
          throw refuse('no_bidder_left');
        }
        const runAt = offerExpiry(clock.now());
        const offer = await tx.row(
          'INSERT INTO offers (item_id, buyer_id, seller_id, amount, expires_at) VALUES ($1, $2, $3, $4, $5) RETURNING *',
          [item.id, bid.bidderId, user.id, bid.amount, new Date(runAt)],
        );
        await jobs.add(tx, 'expire_offer', {offerId: offer.id}, {runAt});
        await changed(tx, offer);
        return offer;
      }),
  );

  http.get(
    '/me/offers',
    {
      schema: {
        summary: 'Open offers to me, the soonest to expire first',
        querystring: byTime,
        response: {200: pageOf(ReceivedOffer)},
      },
    },
    async ({user, query: {cursor = [null, null]}}) => {
      const rows = await db.rows(
        `SELECT ${ITEM_COLUMNS}, o.id AS offer_id, o.amount, o.expires_at, s.currency, s.title AS show_title,
           ${personOf('o.seller_id')} AS seller
         FROM (
           SELECT * FROM offers o
           WHERE o.buyer_id = $1 AND ${ACCEPTABLE} AND ($3::timestamptz IS NULL OR (o.expires_at, o.id) > ($3, $4))
           ORDER BY o.expires_at, o.id ${PAGE_LIMIT}
         ) o JOIN items i ON i.id = o.item_id JOIN shows s ON s.id = i.show_id ORDER BY o.expires_at, o.id`,
        [user.id, now(), ...cursor],
      );
      return toPage(
        rows.map(row => ({...row, id: row.offerId, item: row})),
        offer => [offer.expiresAt, offer.id],
      );
    },
  );

  const answer = (url, summary, status, act) =>
    http.post(
      url,
      {schema: {summary, params: byId, response: {200: Done}}},
      ({user, params}) =>
        db.transaction(async tx => {
          await holdAccount(tx, user);
          const {itemId} = found(
            await tx.row(
              'SELECT item_id FROM offers WHERE id = $1 AND buyer_id = $2',
              [params.id, user.id],
            ),
          );
          const {item} = await lockItem(tx, itemId);
          const offer = await tx.row(
            `SELECT o.*, ${ACCEPTABLE} AS acceptable FROM offers o WHERE id = $1 FOR UPDATE`,
            [params.id, now()],
          );
          if (offer.status !== status) {
            // By another process's clock the offer may have expired already, and the lot been run again.
            if (!offer.acceptable || item.rerun) {
              throw refuse('offer_closed');
            }
            await close(tx, status, 'id = $2', offer.id);
            await act?.(tx, offer, item);
          }
          return DONE;
        }),
    );

  answer('/offers/:id/decline', 'Decline an offer. Safe to repeat', 'declined');
  answer(
    '/offers/:id/accept',
    'Accept an offer, which makes it a win. Safe to repeat',
    'accepted',
    async (tx, offer, item) => {
      await tx.rows(
        `UPDATE items SET status = 'sold', winner_id = $2, final_price = $3, closed_at = $4, fell_through_at = NULL
       WHERE id = $1`,
        [offer.itemId, offer.buyerId, offer.amount, now()],
      );
      tx.afterCommit(() => auction.spendingChanged(item.showId));
    },
  );

  return {
    closeOffersOf: (tx, userId) =>
      close(tx, 'expired', '$2 IN (buyer_id, seller_id)', userId),
  };
};
