import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {LOCALES} from '@dallal/rules/catalogue';

const flatten = (value, key) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, inner]) =>
        flatten(inner, `${key}.${name}`),
      );

const read = locale => {
  const folder = path.join(import.meta.dirname, '../../locales', locale);
  return Object.fromEntries(
    readdirSync(folder)
      .filter(file => file.endsWith('.json'))
      .flatMap(file =>
        flatten(
          JSON.parse(readFileSync(path.join(folder, file))),
          path.basename(file, '.json'),
        ),
      ),
  );
};

/** Every string of the app, by language and then by its full key. */
export const STRINGS = Object.fromEntries(
  LOCALES.map(locale => [locale, read(locale)]),
);
