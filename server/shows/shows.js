import {addEditing} from './editing.js';
import {addItems} from './items.js';
import {addLifecycle} from './lifecycle.js';
import {addLists} from './lists.js';

export const addShows = (core, {photos, alerts, auction}) => {
  const {refresh, sockets} = core;

  /** After the commit, tells each phone that has the show on screen to read it again. */
  const announce = (tx, show) =>
    tx.afterCommit(() => {
      refresh.users([show.sellerId], ['MyShows', 'Show']);
      if (show.status !== 'draft') {
        refresh.lobby();
        sockets.io.to(`show:${show.id}`).emit('refresh', {topics: ['Show']});
      }
    });

  addLists(core);
  addEditing(core, {photos, announce});
  addItems(core, {photos, alerts, announce});
  const {stop} = addLifecycle(core, {alerts, auction, announce});

  return {stop, eraseUser() {}};
};
