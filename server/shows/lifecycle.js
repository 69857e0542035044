import * as field from '@dallal/rules/fields';
import {lapseTime, scheduleProblem} from '@dallal/rules/shows';
import {z} from 'zod';
import {lockShow, ownedBy} from '../core/ownership.js';
import {invalidFields} from '../core/refusal.js';
import {byId, DONE, Done} from '../core/shapes.js';
import {lockAccount} from '../core/standing.js';
import {readDetail, ShowDetail} from './detail.js';
import {allowing, lockOwnShow} from './guards.js';
import {refuse} from './refusals.js';

/** Scheduling, starting and cancelling. Ending a show settles its open lot, so that is the auction's. */
export const addLifecycle = (
  core,
  {alerts, auction, announce, refreshReminders},
) => {
  const {http, db, clock, jobs} = core;

  const cancel = async (tx, show) => {
    await tx.rows("UPDATE shows SET status = 'cancelled' WHERE id = $1", [
      show.id,
    ]);
    await tx.rows("UPDATE items SET status = 'skipped' WHERE show_id = $1", [
      show.id,
    ]);
    await alerts.showCancelled(tx, show);
    await refreshReminders(tx, show);
    announce(tx, show);
  };

  jobs.define('lapse_show', ({showId, scheduledAt}) =>
    db.transaction(async tx => {
      const show = await lockShow(tx, showId);
      if (show.status === 'scheduled' && show.scheduledAt === scheduledAt) {
        await cancel(tx, show);
      }
    }),
  );

  http.post(
    '/shows/:id/schedule',
    {
      schema: {
        summary: 'Schedule my show, or move it',
        params: byId,
        body: z.object({scheduledAt: field.time}),
        response: {200: ShowDetail},
      },
    },
    async request => {
      const {user, params, body} = request;
      const at = Date.parse(body.scheduledAt);
      await db.transaction(async tx => {
        await lockAccount(tx, user);
        const before = await lockOwnShow(tx, user, params.id, 'schedule');
        if (at === Date.parse(before.scheduledAt)) {
          return;
        }
        const message = scheduleProblem(at, clock.now());
        if (message) {
          throw invalidFields([{path: ['scheduledAt'], message}]);
        }
        const show = await tx.row(
          "UPDATE shows SET status = 'scheduled', scheduled_at = $2 WHERE id = $1 RETURNING *",
          [before.id, new Date(at)],
        );
        await jobs.add(
          tx,
          'lapse_show',
          {showId: show.id, scheduledAt: show.scheduledAt},
          {runAt: lapseTime(show), key: `lapse:${show.id}`},
        );
        await alerts.showScheduled(tx, show);
        await refreshReminders(tx, show);
        announce(tx, show);
      });
      return readDetail(core, request, params.id);
    },
  );

  http.post(
    '/shows/:id/start',
    {
      schema: {
        summary: 'Go live. Safe to repeat',
        params: byId,
        response: {200: ShowDetail},
      },
    },
    async request => {
      const {user, params} = request;
      await db.transaction(async tx => {
        await lockAccount(tx, user);
        const before = ownedBy(user, await lockShow(tx, params.id));
        if (before.status === 'live') {
          return;
        }
        allowing('start', before);
        const other = await tx.row(
          "SELECT id FROM shows WHERE seller_id = $1 AND status = 'live'",
          [user.id],
        );
        if (other) {
          throw refuse('already_live', {showId: other.id});
        }
        const show = await tx.row(
          "UPDATE shows SET status = 'live', started_at = $2 WHERE id = $1 RETURNING *",
          [before.id, new Date(clock.now())],
        );
        await alerts.showStarted(tx, show);
        await refreshReminders(tx, show);
        announce(tx, show);
        tx.afterCommit(() => auction.showStarted(show.id));
      });
      return readDetail(core, request, params.id);
    },
  );

  http.delete(
    '/shows/:id',
    {
      schema: {
        summary: 'Delete my draft, or cancel my scheduled show',
        params: byId,
        response: {200: Done},
      },
    },
    ({user, params}) =>
      db.transaction(async tx => {
        const show = ownedBy(user, await lockShow(tx, params.id));
        if (show.status === 'draft') {
          await tx.rows('DELETE FROM shows WHERE id = $1', [show.id]);
          announce(tx, show);
        } else if (show.status !== 'cancelled') {
          await cancel(tx, allowing('delete', show));
        }
        return DONE;
      }),
  );

  return {
    /** Ends a live show, cancels a scheduled one, and leaves any other as it is. */
    stop: showId =>
      db.transaction(async tx => {
        const show = await lockShow(tx, showId);
        if (show?.status === 'scheduled') {
          await cancel(tx, show);
        } else if (show?.status === 'live') {
          tx.afterCommit(() => auction.endShow(showId));
        }
      }),
  };
};
