import * as field from '@dallal/rules/fields';
import {z} from 'zod';
import {identifierHash} from '../core/keyedHash.js';
import {found} from '../core/refusal.js';
import {DONE, Done} from '../core/shapes.js';
import {refuse} from './refusals.js';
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
  {settings, db, clock},
  {accounts, room, shows, tellOperators},
) => {
  const suspend = async (tx, {operatorId, subjectId, reason, at}) => {
    if (subjectId === operatorId) {
      throw refuse('not_yourself');
    }
    const account = await tx.row(
      'UPDATE users SET suspended_at = $2 WHERE id = $1 AND deleted_at IS NULL RETURNING auth_subject',
      [subjectId, at],
    );
    if (!account) {
      throw refuse('account_deleted');
    }
    await tx.rows(
      `INSERT INTO suspensions (identifier_hash, user_id, reason, created_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (user_id) DO UPDATE SET reason = $3`,
      [
        identifierHash(settings.secret, account.authSubject),
        subjectId,
        reason,
        at,
      ],
    );
    await accounts.withdraw(tx, subjectId);
  };

  const restore = async (tx, {subjectId}) => {
    found(
      await tx.row(
        'DELETE FROM suspensions WHERE user_id = $1 RETURNING true',
        [subjectId],
      ),
    );
    await tx.rows('UPDATE users SET suspended_at = NULL WHERE id = $1', [
      subjectId,
    ]);
  };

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

  // These two are safe to repeat, so a failure before the record leaves the report open for another try.
  const onContent = {remove_message: room.removeMessage, stop_show: shows.stop};
  const onAccount = {suspend, restore};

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
      const {subjectId} = found(await readTarget(db, body));
      const act = {
        ...body,
        subjectId,
        operatorId: user.id,
        at: new Date(clock.now()),
      };
      await onContent[act.action]?.(act.targetId);
      await db.transaction(async tx => {
        await onAccount[act.action]?.(tx, act);
        await record(tx, act);
      });
      await tellOperators();
      return DONE;
    },
  );
};
