import {addDetail} from './detail.js';
import {addEditing} from './editing.js';
import {addInterests, eraseInterests} from './interests.js';
import {addItems} from './items.js';
import {addLifecycle} from './lifecycle.js';
import {addLists} from './lists.js';
import {createNotices} from './notices.js';
import {addSellers} from './sellers.js';
import {addSharePage} from './share.js';

export const addShows = (core, {photos, alerts, auction}) => {
  const {announce, refreshReminders} = createNotices(core);

  addLists(core);
  addDetail(core);
  addSellers(core);
  addInterests(core);
  addSharePage(core);
  addEditing(core, {photos, announce});
  addItems(core, {photos, alerts, announce});
  const {stop} = addLifecycle(core, {
    alerts,
    auction,
    announce,
    refreshReminders,
  });

  return {
    stop,
    async eraseUser(tx, userId) {
      await eraseInterests(tx, userId);
      await tx.rows(
        "DELETE FROM shows WHERE seller_id = $1 AND status = 'draft'",
        [userId],
      );
    },
  };
};
