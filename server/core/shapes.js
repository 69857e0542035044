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

/** SQL for the Person in the `users` row called `alias`, with any further `{field: column}`. */
export const personJson = (alias, more = {}) => {
  const pairs = Object.entries({
    id: 'id',
    displayName: 'display_name',
    ...more,
  }).map(([name, column]) => `'${name}', ${alias}.${column}`);
  return `json_build_object(${pairs.join(', ')}, 'deleted', ${alias}.deleted_at IS NOT NULL)`;
};
