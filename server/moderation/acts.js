import * as field from '@dallal/rules/fields';
import {z} from 'zod';
import {DONE, Done} from '../core/shapes.js';
import {forgetIdentifierUnlessReported} from './erasure.js';
import {refuse} from './refusals.js';
import {createSuspensions} from './suspensions.js';
import {readTarget} from './targets.js';

const TARGET_OF = {remove_message: 'message', stop_show: 'show'};

const actForm = z
  .object({
    action: z.enum([
      'dismiss',
      'remove_message',
      'stop_show',
      'suspend',
      'restore',
    ]),
    targetType: field.targetType,
    targetId: field.id,
    reason: field.reason.optional(),
  })
  .refine(act => act.action !== 'suspend' || act.reason, {
    path: ['reason'],
    error: 'required',
  });

/** What an operator does. Each act is recorded, and all but a restore close the target's reports. */
export const addActs = (
  http,
  {db, clock},
  {accounts, room, shows, tellOperators},
) => {
  const record = async (
    tx,
    {operatorId, subjectId, action, targetType, targetId, reason, at},
  ) => {
    await tx.rows(
      `INSERT INTO operator_acts (operator_id, subject_id, action, target_type, target_id, reason, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [operatorId, subjectId, action, targetType, targetId, reason, at],
    );
    if (action !== 'restore') {
      await tx.rows(
        'UPDATE cases SET closed_at = $3 WHERE target_type = $1 AND target_id = $2 AND closed_at IS NULL',
        [targetType, targetId, at],
      );
    }
  };

  // Safe to repeat, so a failure before the record leaves the report open for another try.
  // A suspension closes the report too, which must not leave what was reported standing.
  const takeDown = {message: room.removeMessage, show: shows.stop};
  const onAccount = createSuspensions(accounts);

  http.post(
    '/operator/acts',
    {
      schema: {
        summary: 'Act on a user, message or show',
        body: actForm,
        response: {200: Done},
      },
    },
    async ({user, body}) => {
      if ((TARGET_OF[body.action] ?? body.targetType) !== body.targetType) {
        throw refuse('act_does_not_fit');
      }
      const {subjectId} = await readTarget(db, body);
      if (body.action === 'suspend' && subjectId === user.id) {
        throw refuse('not_yourself');
      }
      const act = {
        ...body,
        subjectId,
        operatorId: user.id,
        at: new Date(clock.now()),
      };
      if (act.action in TARGET_OF || act.action === 'suspend') {
        await takeDown[act.targetType]?.(act.targetId);
      }
      await db.transaction(async tx => {
        await onAccount[act.action]?.(tx, act);
        await record(tx, act);
      });
      // After the commit, so that the later of two acts at once sees both cases closed.
      await forgetIdentifierUnlessReported(db, subjectId);
      await tellOperators();
      return DONE;
    },
  );
};
