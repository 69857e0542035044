import {reportForm} from '@dallal/rules/forms';
import {LIMITS} from '@dallal/rules/limits';
import {DONE, Done} from '../core/shapes.js';
import {readTarget} from './targets.js';

// A report that is sent again, as after a lost reply, is filed once.
const FILE_REPORT = `
  WITH open_case AS (
    INSERT INTO cases (target_type, target_id, subject_id, opened_at) VALUES ($1, $2, $3, $4)
    ON CONFLICT (target_type, target_id) WHERE closed_at IS NULL DO UPDATE SET opened_at = cases.opened_at
    RETURNING id
  )
  INSERT INTO reports (case_id, created_at, reporter_id, reason, snapshot)
  SELECT id, $4, $5::uuid, $6::text, $7::jsonb FROM open_case c
  WHERE NOT EXISTS (SELECT FROM reports WHERE (case_id, reporter_id, reason, snapshot) = (c.id, $5, $6, $7))`;

export const addReports = ({http, db, clock, quotas}, {tellOperators}) => {
  const reports = quotas.define('reports', {
    most: LIMITS.reportsPerDay,
    hours: 24,
  });

  http.post(
    '/reports',
    {
      schema: {
        summary: 'Report a user, message or show',
        body: reportForm,
        response: {200: Done},
      },
    },
    async ({user, body}) => {
      await reports.spend(user.id);
      await db.transaction(async tx => {
        const {subjectId, snapshot} = await readTarget(tx, body);
        await tx.rows(FILE_REPORT, [
          body.targetType,
          body.targetId,
          subjectId,
          new Date(clock.now()),
          user.id,
          body.reason,
          snapshot,
        ]);
      });
      await tellOperators();
      return DONE;
    },
  );
};
