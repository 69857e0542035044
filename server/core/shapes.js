import * as field from '@dallal/rules/fields';
import {z} from 'zod';

// A reply holds only what its schema names, so a private column cannot slip out.

export const byId = z.object({id: field.id});

export const Done = z.object({ok: z.literal(true)});
export const DONE = {ok: true};

export const Person = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  deleted: z.boolean(),
});

/** The columns of a Person, from the `users` row called `u`. */
export const PERSON_COLUMNS =
  'u.id, u.display_name, u.deleted_at IS NOT NULL AS deleted';

/** SQL for a time inside JSON, where PostgreSQL would write it in the connection's zone. */
export const timeJson = column =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** SQL for the Person in the `users` row called `alias`, with any further `{field: column}`. */
export const personJson = (alias, more = {}) => {
  const pairs = Object.entries({
    id: 'id',
    displayName: 'display_name',
    ...more,
  }).map(([name, column]) => `'${name}', ${alias}.${column}`);
  return `json_build_object(${pairs.join(', ')}, 'deleted', ${alias}.deleted_at IS NOT NULL)`;
};
