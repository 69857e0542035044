import {restate, showAllows} from '@dallal/rules/shows';
import {refuse} from './refusals.js';

/** Gives each price the new currency's decimals, and refuses rather than round one. */
const restatePrices = async (tx, showId, currency) => {
  const items = await tx.rows(
    'SELECT id, title, start_price, reserve_price FROM items WHERE show_id = $1 ORDER BY position',
    [showId],
  );
  const restated = price =>
    items.map(({title, [price]: amount}) => {
      const same = amount && restate(amount, currency);
      if (amount && !same) {
        throw refuse('currency_would_round', {title, amount, currency});
      }
      return same;
    });
  await tx.rows(
    `UPDATE items i SET start_price = p.start, reserve_price = p.reserve
     FROM unnest($1::uuid[], $2::numeric[], $3::numeric[]) p (id, start, reserve) WHERE i.id = p.id`,
    [items.map(({id}) => id), restated('startPrice'), restated('reservePrice')],
  );
};

/** A maximum or a budget means something only in the currency that it was set in. */
const hasBuyersAmounts = (tx, showId) =>
  tx.row(
    `SELECT true FROM budgets WHERE show_id = $1
     UNION ALL SELECT true FROM maximums m JOIN items i ON i.id = m.item_id WHERE i.show_id = $1
     LIMIT 1`,
    [showId],
  );

/** Readies a show's items for another currency. The caller's lock on the show keeps new maximums and budgets out. */
export const changeCurrency = async (tx, show, currency) => {
  if (
    !showAllows(show, 'changeCurrency') ||
    (await hasBuyersAmounts(tx, show.id))
  ) {
    throw refuse('currency_fixed');
  }
  await restatePrices(tx, show.id, currency);
};
