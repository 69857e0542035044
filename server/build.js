import {addAccounts} from './accounts/accounts.js';
import {addGate} from './accounts/gate.js';
import {createSessions} from './accounts/sessions.js';
import {addAlerts} from './alerts/alerts.js';
import {addAuction} from './auction/auction.js';
import {createCore} from './core/core.js';
import {eraseFromModeration} from './moderation/erasure.js';
import {addModeration} from './moderation/moderation.js';
import {addPages} from './pages/pages.js';
import {addPhotos} from './photos/photos.js';
import {addRoom} from './room/room.js';
import {addSales} from './sales/sales.js';
import {addSearch} from './search/search.js';
import {addShows} from './shows/shows.js';

/**
 * Wires the server from what touches the outside, and starts nothing.
 * `smsSender` and `videoIssuer` are optional.
 */
export const build = async ({
  settings,
  clock,
  logStream,
  mailSender,
  smsSender,
  createPushGateway,
  videoIssuer,
}) => {
  const core = await createCore({settings, clock, logStream});

  const sessions = createSessions(core);
  const gate = addGate(core, {sessions});
  const photos = addPhotos(core);
  const alerts = addAlerts(core, {pushGateway: createPushGateway(core)});
  const room = addRoom(core, {videoIssuer});
  const auction = addAuction(core, {room, alerts});
  const shows = addShows(core, {photos, alerts, auction});
  const sales = addSales(core, {alerts, auction});
  const accounts = addAccounts(core, {
    sessions,
    gate,
    mailSender,
    smsSender,
    auction,
    photos,
    room,
    shows,
    erasers: [
      shows.eraseUser,
      sales.eraseUser,
      alerts.eraseUser,
      eraseFromModeration,
    ],
  });
  addModeration(core, {accounts, auction, room, shows});
  addSearch(core);
  addPages(core, {accounts});

  return core;
};
