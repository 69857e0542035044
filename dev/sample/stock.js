import {picture} from '../pictures/pictures.js';

const HOUR_MS = 3_600_000;

const addLot = async (seller, showId, {picture: name, ...lot}) =>
  seller.post(`/shows/${showId}/items`, {
    timerSec: 30,
    ...lot,
    photoUrls: [await seller.upload(await picture(name))],
  });

/** Enters a show of the catalogue as a draft, and schedules it if it has `inHours`. */
export const stockShow = async (
  seller,
  {lots, inHours, title, categories, currency, quickBids},
) => {
  const show = await seller.post('/shows', {
    title,
    categories,
    currency,
    quickBids,
  });
  const items = [];
  for (const lot of lots) {
    items.push(await addLot(seller, show.id, lot));
  }
  if (inHours) {
    const scheduledAt = new Date(
      (Math.ceil(Date.now() / HOUR_MS) + inHours) * HOUR_MS,
    );
    await seller.post(`/shows/${show.id}/schedule`, {scheduledAt});
  }
  return {...show, items};
};
