import {reminderTime} from '@dallal/rules/shows';
import {addDevices} from './devices.js';
import {createSending} from './sending.js';
import {dropAlertsNaming} from './socketPush.js';

// The open lot and the first pending one of a live show, if anyone waits for them and they have not been called.
const CALL_LOTS = `
  INSERT INTO called_lots (item_id, kind)
  SELECT lot.id, lot.kind FROM shows s, LATERAL (
    SELECT id, 'lot_open' AS kind FROM items WHERE show_id = s.id AND status = 'open'
    UNION ALL
    (SELECT id, 'lot_next' FROM items WHERE show_id = s.id AND status = 'pending' ORDER BY position LIMIT 1)
  ) lot
  WHERE s.id = coalesce($1, (SELECT show_id FROM items WHERE id = $2)) AND s.status = 'live'
    AND EXISTS (SELECT FROM calls WHERE item_id = lot.id)
  ON CONFLICT DO NOTHING RETURNING item_id, kind`;

/** Turns what happens into alerts. Each call only queues a job, in the caller's transaction. */
export const addAlerts = (core, {pushGateway}) => {
  const {db, clock, jobs} = core;
  const raise = createSending(core, pushGateway);
  addDevices(core, pushGateway);

  jobs.define('call_lots', ({showId, itemId}) =>
    db.transaction(async tx => {
      for (const lot of await tx.rows(CALL_LOTS, [showId, itemId])) {
        await raise(tx, lot.kind, lot.itemId);
      }
    }),
  );

  jobs.every('31 3 * * *', 'sweep_called_lots', () =>
    db.rows(
      "DELETE FROM called_lots c USING items i WHERE i.id = c.item_id AND i.status NOT IN ('pending', 'open')",
    ),
  );

  // Two people deleted at once may each hold an alert that names the other. Waiting for those
  // would deadlock, so a deletion leaves whatever is locked to this job.
  jobs.define('drop_alerts_naming', ({userId}) => dropAlertsNaming(db, userId));

  const reminderKey = show => `reminder:${show.id}`;
  const lineupChanged = (tx, showId) => jobs.add(tx, 'call_lots', {showId});

  return {
    showScheduled: (tx, show) =>
      reminderTime(show) > clock.now()
        ? raise(tx, 'reminder', show.id, {
            runAt: reminderTime(show),
            key: reminderKey(show),
            scheduledAt: show.scheduledAt,
          })
        : jobs.remove(tx, reminderKey(show)),
    async showStarted(tx, show) {
      await raise(tx, 'live', show.id);
      await lineupChanged(tx, show.id);
    },
    showCancelled: (tx, show) => raise(tx, 'cancelled', show.id),
    lineupChanged,
    lotOpened: (tx, itemId) => jobs.add(tx, 'call_lots', {itemId}),
    lotChanged: (tx, itemId) => raise(tx, 'lot_changed', itemId),
    lotSold: (tx, itemId) => raise(tx, 'won', itemId),
    saleFellThrough: (tx, lostSale) => raise(tx, 'fell_through', lostSale.id),
    offerChanged: (tx, {id, status}) =>
      raise(tx, status === 'open' ? 'offer' : `offer_${status}`, id),
    // Their device tokens and their own alerts go with their sessions.
    async eraseUser(tx, userId) {
      await dropAlertsNaming(tx, userId, 'SKIP LOCKED');
      await jobs.add(tx, 'drop_alerts_naming', {userId});
    },
  };
};
