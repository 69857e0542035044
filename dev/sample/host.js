import {stockShow} from './stock.js';

const TURNS_BETWEEN_LOTS = 4;
const LOTS_IN_AN_EVENING = 40;

/** Gives a seller's turn, which does the next thing that keeps their show scheduled or running. */
export const createHost = (seller, plan) => {
  let showId;
  let quietTurns = TURNS_BETWEEN_LOTS;

  const findOrStock = async () => {
    const {rows} = await seller.get(
      `/me/shows?status=${plan.inHours ? 'scheduled' : 'live'}`,
    );
    if (rows.length > 0) {
      return rows[0].id;
    }
    const {id} = await stockShow(seller, plan);
    if (!plan.inHours) {
      await seller.post(`/shows/${id}/start`);
    }
    return id;
  };

  const openNextLot = async items => {
    // Completed at once, so that the winner can rate the seller.
    for (const {id} of items.filter(
      item => item.status === 'sold' && !item.completedAt,
    )) {
      await seller.request('POST', `/items/${id}/complete`);
    }
    const next = items.find(item => item.status === 'pending');
    if (!next) {
      seller.line.emit('show:end', {showId});
      return;
    }
    if (items.length < LOTS_IN_AN_EVENING) {
      await seller.post(`/items/${next.id}/copy`, {showId});
    }
    seller.line.emit('lot:open', {itemId: next.id, timerSec: next.timerSec});
  };

  return async () => {
    // The socket gives up once an operator has suspended this seller.
    if (!seller.line.active) {
      return;
    }
    if (!showId) {
      showId = await findOrStock();
      seller.line.emit('show:join', {showId});
    }
    const {status, items} = await seller.get(`/shows/${showId}`);
    if (status === 'ended' || status === 'cancelled') {
      showId = null;
    } else if (items.some(item => item.status === 'open')) {
      quietTurns = 0;
    } else if (status === 'live' && ++quietTurns > TURNS_BETWEEN_LOTS) {
      await openNextLot(items);
    }
  };
};
