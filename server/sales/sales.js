import {addExporting} from './exporting.js';
import {addOffers} from './offers.js';
import {addRatings} from './ratings.js';
import {addResults} from './results.js';
import {addSettling} from './settling.js';
import {addWins} from './wins.js';

/** Everything after the hammer. */
export const addSales = (core, {alerts, auction}) => {
  const announce = (tx, {sellerId, buyerId}) =>
    tx.afterCommit(() => {
      core.refresh.users([sellerId], ['Results', 'Show']);
      core.refresh.users([buyerId], ['Wins', 'Offers', 'Show']);
    });

  addWins(core);
  addResults(core);
  addRatings(core);
  addExporting(core);
  addSettling(core, {alerts, auction, announce});
  const {closeOffersOf} = addOffers(core, {alerts, auction, announce});

  return {
    async eraseUser(tx, userId) {
      await tx.rows(
        'UPDATE ratings SET comment = NULL WHERE buyer_id = $1 AND comment IS NOT NULL',
        [userId],
      );
      await closeOffersOf(tx, userId);
    },
  };
};
