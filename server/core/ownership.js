import {AFTERMATH} from './items.js';
import {found, refuse} from './refusal.js';

/** To anyone but its seller, a draft does not exist. */
export const seenBy = (user, show) =>
  found(show?.status === 'draft' && show.sellerId !== user.id ? null : show);

export const ownedBy = (user, show) => {
  if (seenBy(user, show).sellerId !== user.id) {
    throw refuse('forbidden');
  }
  return show;
};

export const lockShow = (tx, showId) =>
  tx.row('SELECT * FROM shows WHERE id = $1 FOR NO KEY UPDATE', [showId]);

/** Gives `{show, item}`, locked in that order, as every change to an item takes them. */
export const lockItem = async (tx, itemId) => {
  const {showId} = found(
    await tx.row('SELECT show_id FROM items WHERE id = $1', [itemId]),
  );
  const show = await lockShow(tx, showId);
  const item = await tx.row(
    `SELECT *, ${AFTERMATH} FROM items i WHERE id = $1 FOR NO KEY UPDATE`,
    [itemId],
  );
  return {show, item: found(item)};
};
