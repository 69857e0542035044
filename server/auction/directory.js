import {LRUCache} from 'lru-cache';
import {found} from '../core/refusal.js';

const MOST_REMEMBERED = 5000;

/** Finds `{showId, sellerId}` for an `{itemId}` or a `{showId}`. Neither ever changes, so each is read once. */
export const createDirectory = db => {
  const indexOn = statement =>
    new LRUCache({
      max: MOST_REMEMBERED,
      ignoreFetchAbort: true,
      fetchMethod: id => db.row(statement, [id]),
    });
  const items = indexOn(
    'SELECT i.show_id, s.seller_id FROM items i JOIN shows s ON s.id = i.show_id WHERE i.id = $1',
  );
  const shows = indexOn(
    'SELECT id AS show_id, seller_id FROM shows WHERE id = $1',
  );
  let line = Promise.resolve();
  const lastInLine = new Map();

  return {
    /** Gives nothing while others wait in line for the same item, whom the caller would overtake. */
    known: itemId => (lastInLine.has(itemId) ? undefined : items.get(itemId)),

    /** Reads at once, but answers in the order of asking, so that what came first is queued first. */
    find({itemId, showId}) {
      const lookup = itemId ? items.fetch(itemId) : shows.fetch(showId);
      const entry = Promise.allSettled([line, lookup])
        .then(() => lookup)
        .then(found);
      lastInLine.set(itemId, entry);
      line = Promise.allSettled([entry]).then(
        () => lastInLine.get(itemId) === entry && lastInLine.delete(itemId),
      );
      return entry;
    },

    /** Waits until all that has been asked so far is answered. */
    caughtUp: () => line,
  };
};
