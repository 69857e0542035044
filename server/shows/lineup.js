import {randomUUID} from 'node:crypto';
import {LIMITS} from '@dallal/rules/limits';
import {foldText} from '@dallal/rules/text';
import {OWN_ITEM_COLUMNS} from '../core/items.js';
import {refuse} from './refusals.js';

// Changes to a show's items. The caller holds the lock on the show.

const DESCRIBING =
  'title, folded_title, description, photo_urls, start_price, reserve_price, timer_sec';

const valuesOf = item => [
  item.title,
  foldText(item.title),
  item.description ?? '',
  item.photoUrls,
  item.startPrice,
  item.reservePrice,
  item.timerSec,
];

/** The item that an earlier request with this id added, if one did. */
export const alreadyAdded = (tx, show, id) =>
  id &&
  tx.row(
    `SELECT ${OWN_ITEM_COLUMNS} FROM items i WHERE id = $1 AND show_id = $2`,
    [id, show.id],
  );

export const appendItem = async (
  tx,
  show,
  item,
  {id = randomUUID(), rerunOf},
) => {
  const {count, last} = await tx.row(
    'SELECT count(*), coalesce(max(position), 0) AS last FROM items WHERE show_id = $1',
    [show.id],
  );
  if (count >= LIMITS.items) {
    throw refuse('too_many_items');
  }
  const added = await tx.row(
    `INSERT INTO items AS i (id, show_id, position, rerun_of, ${DESCRIBING})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) ON CONFLICT (id) DO NOTHING RETURNING ${OWN_ITEM_COLUMNS}`,
    [id, show.id, last + 1, rerunOf, ...valuesOf(item)],
  );
  if (!added) {
    throw refuse('id_taken');
  }
  return added;
};

export const rewriteItem = (tx, itemId, item) =>
  tx.row(
    `UPDATE items i SET (${DESCRIBING}) = ($2, $3, $4, $5, $6, $7, $8) WHERE id = $1 RETURNING ${OWN_ITEM_COLUMNS}`,
    [itemId, ...valuesOf(item)],
  );

export const removeItem = async (tx, show, item) => {
  await tx.rows('DELETE FROM items WHERE id = $1', [item.id]);
  // Once a show is live its lots have been called by number, so the gap stays.
  if (show.status !== 'live') {
    await tx.rows(
      'UPDATE items SET position = position - 1 WHERE show_id = $1 AND position > $2',
      [show.id, item.position],
    );
  }
};

/** The pending items swap the places that they hold. Other lots keep theirs. */
export const reorderItems = async (tx, show, itemIds) => {
  const pending = await tx.rows(
    "SELECT id, position FROM items WHERE show_id = $1 AND status = 'pending' ORDER BY position",
    [show.id],
  );
  const named = new Set(itemIds);
  if (
    itemIds.length !== pending.length ||
    !pending.every(({id}) => named.has(id))
  ) {
    throw refuse('order_stale');
  }
  await tx.rows(
    `UPDATE items i SET position = moved.position FROM unnest($1::uuid[], $2::integer[]) moved (id, position)
     WHERE i.id = moved.id AND i.position <> moved.position`,
    [itemIds, pending.map(({position}) => position)],
  );
};

/** A lot that ran twice in the source is copied once. */
export const copyItems = (tx, source, target) =>
  tx.rows(
    `INSERT INTO items (show_id, position, ${DESCRIBING})
     SELECT $2, row_number() OVER (ORDER BY position), ${DESCRIBING} FROM items i
     WHERE show_id = $1 AND NOT EXISTS (SELECT FROM items again WHERE again.rerun_of = i.id AND again.show_id = $1)`,
    [source.id, target.id],
  );
