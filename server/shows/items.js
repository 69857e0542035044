import {isDeepStrictEqual} from 'node:util';
import * as field from '@dallal/rules/fields';
import {itemForm} from '@dallal/rules/forms';
import {LIMITS} from '@dallal/rules/limits';
import {isFrozen, isLeftOver} from '@dallal/rules/shows';
import {z} from 'zod';
import {OwnItem} from '../core/items.js';
import {lockItem, ownedBy} from '../core/ownership.js';
import {check} from '../core/refusal.js';
import {byId, DONE, Done} from '../core/shapes.js';
import {lockAccount} from '../core/standing.js';
import {allowing, CHOSEN_ID, lockOwnShow} from './guards.js';
import {
  alreadyAdded,
  appendItem,
  removeItem,
  reorderItems,
  rewriteItem,
} from './lineup.js';
import {refuse} from './refusals.js';

// Amounts are read by `itemForm` once the show's currency is known.
const itemBody = z.object({
  title: field.title,
  description: field.description,
  photoUrls: field.photoUrls,
  startPrice: field.figure,
  reservePrice: field.figure.nullish(),
  timerSec: field.timerSec.optional(),
});
const intoShow = z.object({showId: field.id, ...CHOSEN_ID});

/** What a buyer went by when they left a maximum. */
const termsOf = ({title, description, photoUrls, startPrice}) => [
  title,
  description,
  photoUrls.toSorted(),
  startPrice,
];

const lockPendingItem = async (tx, user, itemId) => {
  const {show, item} = await lockItem(tx, itemId);
  allowing('edit', ownedBy(user, show));
  if (isFrozen(item)) {
    throw refuse('item_frozen');
  }
  return {show, item};
};

export const addItems = ({http, db, clock}, {photos, alerts, announce}) => {
  const lineupChanged = async (tx, show) => {
    announce(tx, show);
    if (show.status === 'live') {
      await alerts.lineupChanged(tx, show.id);
    }
  };

  /** The goods exist once: they are in one show, or on offer to one bidder. */
  const requireLeftOver = async (tx, item) => {
    if (!isLeftOver(item)) {
      throw refuse('not_left_over');
    }
    if (item.rerun) {
      throw refuse('already_rerun');
    }
    const offered = await tx.row(
      "SELECT true FROM offers WHERE item_id = $1 AND status = 'open' AND expires_at > $2",
      [item.id, new Date(clock.now())],
    );
    if (offered) {
      throw refuse('offer_pending');
    }
  };

  const copyItem = ({user, params, body}, {rerun}) =>
    db.transaction(async tx => {
      // Also keeps two copies in opposite directions from each locking one of the shows.
      await lockAccount(tx, user);
      const {show: source, item} = await lockItem(tx, params.id);
      ownedBy(user, source);
      const target = await lockOwnShow(tx, user, body.showId, 'edit');
      const added = await alreadyAdded(tx, target, body.id);
      if (added) {
        return added;
      }
      if (target.currency !== source.currency) {
        throw refuse('currency_differs', {currency: source.currency});
      }
      if (rerun) {
        await requireLeftOver(tx, item);
      }
      announce(tx, target);
      return appendItem(tx, target, item, {
        id: body.id,
        rerunOf: rerun ? item.id : null,
      });
    });

  const returningItem = (summary, body) => ({
    schema: {summary, params: byId, body, response: {200: OwnItem}},
  });

  http.post(
    '/shows/:id/items',
    returningItem('Add an item to my show', itemBody.extend(CHOSEN_ID)),
    ({user, params, body}) =>
      db.transaction(async tx => {
        const show = await lockOwnShow(tx, user, params.id, 'edit');
        const item = check(itemForm(show.currency), body);
        await photos.claim(tx, user.id, item.photoUrls, 'photoUrls');
        announce(tx, show);
        return (
          (await alreadyAdded(tx, show, body.id)) ??
          appendItem(tx, show, item, {id: body.id})
        );
      }),
  );

  http.patch(
    '/items/:id',
    returningItem('Change a pending item', itemBody.partial()),
    ({user, params, body}) =>
      db.transaction(async tx => {
        const {show, item} = await lockPendingItem(tx, user, params.id);
        const changed = check(itemForm(show.currency), {...item, ...body});
        await photos.claim(tx, user.id, changed.photoUrls, 'photoUrls');
        if (
          show.status !== 'draft' &&
          !isDeepStrictEqual(termsOf(item), termsOf(changed))
        ) {
          await alerts.lotChanged(tx, item.id);
        }
        announce(tx, show);
        return rewriteItem(tx, item.id, changed);
      }),
  );

  http.post(
    '/items/:id/copy',
    returningItem('Copy my item into a show of mine', intoShow),
    request => copyItem(request, {rerun: false}),
  );

  http.post(
    '/items/:id/rerun',
    returningItem('Put a lot that did not sell in a show again', intoShow),
    request => copyItem(request, {rerun: true}),
  );

  http.delete(
    '/items/:id',
    {
      schema: {
        summary: 'Delete a pending item',
        params: byId,
        response: {200: Done},
      },
    },
    ({user, params}) =>
      db.transaction(async tx => {
        const {show, item} = await lockPendingItem(tx, user, params.id);
        await removeItem(tx, show, item);
        await lineupChanged(tx, show);
        return DONE;
      }),
  );

  http.put(
    '/shows/:id/order',
    {
      schema: {
        summary: 'Put the pending items in a new order',
        params: byId,
        body: z.object({itemIds: z.array(field.id).max(LIMITS.items)}),
        response: {200: Done},
      },
    },
    ({user, params, body}) =>
      db.transaction(async tx => {
        const show = await lockOwnShow(tx, user, params.id, 'edit');
        await reorderItems(tx, show, body.itemIds);
        await lineupChanged(tx, show);
        return DONE;
      }),
  );
};
