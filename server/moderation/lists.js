import * as field from '@dallal/rules/fields';
import {z} from 'zod';
import {byTime, PAGE_LIMIT, pageOf, toPage} from '../core/paging.js';
import {Person, PERSON_COLUMNS, personJson, timeJson} from '../core/shapes.js';

const REPORTS_SHOWN = 20;
const text = z.string();

const Report = z.object({
  id: text,
  reason: text,
  createdAt: text,
  reporter: Person,
  snapshot: z
    .object({
      displayName: text.nullable(),
      text: text.nullable(),
      title: text,
      photoUrls: z.array(text),
    })
    .partial(),
});
const Case = z.object({
  id: text,
  targetType: field.targetType,
  targetId: text,
  firstReportedAt: text,
  count: z.int(),
  subject: Person.extend({suspended: z.boolean()}),
  reports: z.array(Report),
});
const Act = z.object({
  id: text,
  action: text,
  targetType: field.targetType,
  targetId: text,
  reason: text.nullable(),
  createdAt: text,
  operator: Person,
  subject: Person,
});
const Suspension = Person.extend({reason: text, createdAt: text});

/** What an operator reads: the open reports, the suspended accounts and the record of acts. */
export const addOperatorLists = (http, db) => {
  const list = (url, summary, Row, sql) =>
    http.get(
      url,
      {schema: {summary, querystring: byTime, response: {200: pageOf(Row)}}},
      async ({query: {cursor = [null, null]}}) =>
        toPage(await db.rows(`${sql} ${PAGE_LIMIT}`, cursor), row => [
          row.createdAt,
          row.id,
        ]),
    );

  list(
    '/operator/reports',
    'Open reports by target, oldest first',
    Case,
    `SELECT c.id, c.target_type, c.target_id, c.opened_at AS first_reported_at, c.opened_at AS created_at,
            ${personJson('u', {suspended: 'suspended_at IS NOT NULL'})} AS subject,
            (SELECT count(*) FROM reports WHERE case_id = c.id) AS count,
            to_json(array(
              SELECT json_build_object('id', r.id, 'reason', r.reason, 'snapshot', r.snapshot, 'reporter', ${personJson('p')},
                       'createdAt', ${timeJson('r.created_at')})
              FROM reports r JOIN users p ON p.id = r.reporter_id
              WHERE r.case_id = c.id ORDER BY r.created_at LIMIT ${REPORTS_SHOWN}
            )) AS reports
     FROM cases c JOIN users u ON u.id = c.subject_id
     WHERE c.closed_at IS NULL AND ($1::timestamptz IS NULL OR (c.opened_at, c.id) > ($1, $2))
     ORDER BY c.opened_at, c.id`,
  );

  list(
    '/operator/acts',
    'What operators have done, newest first',
    Act,
    `SELECT a.*, ${personJson('o')} AS operator, ${personJson('u')} AS subject
     FROM operator_acts a JOIN users o ON o.id = a.operator_id JOIN users u ON u.id = a.subject_id
     WHERE $1::timestamptz IS NULL OR (a.created_at, a.id) < ($1, $2)
     ORDER BY a.created_at DESC, a.id DESC`,
  );

  list(
    '/operator/suspensions',
    'Suspended accounts, newest first',
    Suspension,
    `SELECT ${PERSON_COLUMNS}, x.reason, x.created_at
     FROM suspensions x JOIN users u ON u.id = x.user_id
     WHERE $1::timestamptz IS NULL OR (x.created_at, x.user_id) < ($1, $2)
     ORDER BY x.created_at DESC, x.user_id DESC`,
  );
};
