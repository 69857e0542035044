import {toDecimal, toMinor} from '@dallal/rules/money';
import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import {isUndecided} from '../../utils/lots';
import {bidControls} from './controls';
import {isWonBy} from './events';

// Only the newest state of a room is ever asked for, so one cached result is enough.
const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

export const selectOpenId = ({room}) =>
  room.lot?.status === 'open' ? room.lot.itemId : null;

export const selectConnected = ({room}) => room.joined && !room.awaitsLot;

export const selectWonId = ({room}) =>
  isWonBy(room.lot, room.userId) ? room.lot.itemId : null;

/** Whether the room in front already says what an alert would. */
export const selectRoomTells = ({room}, {kind, collapseKey}) =>
  room.inFront &&
  ((kind === 'live' && collapseKey.endsWith(room.showId)) ||
    (kind === 'won' &&
      [room.lot?.itemId, ...Object.keys(room.results)].some(id =>
        collapseKey.endsWith(id),
      )));

// The next lot can open before the show is fetched again, and its bids are held to the budget.
const spentIn = (show, results, userId) =>
  toDecimal(
    show.items
      .filter(
        item => isUndecided(item) && results[item.id]?.winnerId === userId,
      )
      .reduce(
        (sum, {id}) => sum + toMinor(results[id].finalPrice, show.currency),
        toMinor(show.spent, show.currency),
      ),
    show.currency,
  );

// A fetched outcome is the newer: a sale can fall through or be made after the hammer.
const withOutcome = (item, {status, winnerId, finalPrice}, userId) =>
  isUndecided(item)
    ? {...item, status, winnerId, finalPrice, won: winnerId === userId}
    : item;

/** The fetched show, brought up to date with what the room has heard. No bid changes it. */
export const selectLiveShow = createSelector(
  [
    (state, show) => show,
    ({room}) => room.status,
    ({room}) => room.results,
    ({room}) => room.details,
    selectOpenId,
    ({room}) => room.userId,
  ],
  (show, status, results, details, openId, userId) => {
    const isNew = details && !show.items.some(({id}) => id === details.id);
    const items = (isNew ? [...show.items, details] : show.items).map(item => {
      if (results[item.id]) {
        return withOutcome(item, results[item.id], userId);
      }
      return item.id === openId
        ? {...item, ...(details?.id === openId && details), status: 'open'}
        : item;
    });
    return {
      ...show,
      status: status ?? show.status,
      items,
      spent: spentIn(show, results, userId),
    };
  },
);

export const selectControls = createSelector(
  [
    (state, show) => show,
    ({room}) => room.lot,
    ({room}) => room.userId,
    ({room}) => room.bidItemId,
    ({room}) => room.muted,
    ({room}) => room.ownBids,
    selectConnected,
  ],
  ({items, quickBids, currency}, lot, id, bidItemId, muted, bids, connected) =>
    lot?.status === 'open'
      ? bidControls({
          lot: {...lot, quickBids, currency},
          user: {
            id,
            muted,
            hasBid: bidItemId === lot.itemId,
            bid: bids[lot.itemId],
            maximum: items.find(item => item.id === lot.itemId)?.myMaximum,
          },
          connected,
        })
      : null,
);

/** The bids on the lot, newest first. */
export const selectFeed = createSelector(
  [({room}) => room.feed, ({room}) => room.lot?.itemId],
  (feed, itemId) => feed.filter(bid => bid.itemId === itemId).reverse(),
);
