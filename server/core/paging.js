import * as field from '@dallal/rules/fields';
import {LIMITS} from '@dallal/rules/limits';
import {z} from 'zod';

const SEPARATOR = '_';

/** The kinds of value that a cursor can hold. */
export const key = {
  id: field.id,
  time: z.iso.datetime({precision: 3}).regex(/^[12]/),
  number: z
    .string()
    .regex(/^\d{1,9}$/)
    .transform(Number),
};

/** The `cursor` of a query string, read back into the sort key of the last row seen. */
export const cursorOf = (...keys) =>
  z
    .string()
    .transform(text => text.split(SEPARATOR))
    .pipe(z.tuple(keys))
    .optional();

/** A list's query ends with this: one row more than a page tells whether another follows. */
export const PAGE_LIMIT = `LIMIT ${LIMITS.pageRows + 1}`;

export const toPage = (fetched, sortKeyOf) => {
  const rows = fetched.slice(0, LIMITS.pageRows);
  return {
    rows,
    next:
      fetched.length > rows.length
        ? sortKeyOf(rows.at(-1)).join(SEPARATOR)
        : null,
  };
};

export const pageOf = row =>
  z.object({rows: z.array(row), next: z.string().nullable()});

/** The query string of a list that is sorted by a time and an id. */
export const byTime = z.object({cursor: cursorOf(key.time, key.id)});
