import {liveShow} from '../../dev/shows.js';
import {enter} from './auction.js';
import {expect} from './browser.js';

/**
 * A live show with a rival bidder on a socket, and its first lot open unless
 * `timerSec` is left out. `phoneOf` brings Salem, its host, or Noor into it.
 */
export const stageRoom = async (app, {timerSec, ...choices} = {}) => {
  const [salem, noor, badr] = await Promise.all(
    ['Salem', 'Noor', 'Badr'].map(name => app.person(name)),
  );
  const show = await liveShow(salem, {items: [{}, {}, {}], ...choices});
  const [host, rival] = await Promise.all([
    enter(app, salem, show),
    enter(app, badr, show),
  ]);
  const open = (index, seconds = null) =>
    host.does('lot:open', {itemId: show.items[index].id, timerSec: seconds});
  if (timerSec !== undefined) {
    await open(0, timerSec);
  }

  return {
    show,
    salem,
    noor,
    host,
    rival,
    open,
    close: index => host.does('lot:close', {itemId: show.items[index].id}),
    async phoneOf(user, conditions) {
      const phone = await app.phone({
        user,
        link: `dallal://room/${show.id}`,
        ...conditions,
      });
      await expect(phone.label(/^Live with [1-9]/)).toBeVisible();
      return {
        ...phone,
        price: phone.label(/^Current price/),
        paddle: phone.button(/\(\+5\)/),
      };
    },
    /** Every bid of Noor's that the server has judged, accepted or not. */
    noorsBids: async () =>
      (
        await app.db.rows(
          'SELECT amount FROM bids WHERE bidder_id = $1 ORDER BY created_at',
          [noor.id],
        )
      ).map(({amount}) => Number(amount)),
  };
};
