import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {STRINGS} from '../../dev/screenshots/strings.js';
import '../../server/build.js';
import {EVERY_REFUSAL} from '../../server/core/refusal.js';

const ROOT = path.join(import.meta.dirname, '../..');
const PLURAL = /(?<!_too)_(zero|one|two|few|many|other)$/;

const keysOf = locale =>
  [
    ...new Set(
      Object.keys(STRINGS[locale]).map(key => key.replace(PLURAL, '')),
    ),
  ].sort();

const foundIn = (folders, pattern) =>
  folders.flatMap(folder =>
    readdirSync(path.join(ROOT, folder), {recursive: true})
      .filter(file => file.endsWith('.js') && !file.includes('node_modules'))
      .flatMap(file => [
        ...readFileSync(path.join(ROOT, folder, file), 'utf8').matchAll(
          pattern,
        ),
      ])
      .map(match => match[1]),
  );

const assertTranslated = (keys, prefix = '') => {
  const known = keysOf('en');
  assert.ok(keys.length > 10, 'The search for keys has stopped finding them');
  assert.deepEqual(
    keys.filter(key => !known.includes(prefix + key)),
    [],
  );
};

test('both languages have the same keys', () => {
  assert.deepEqual(keysOf('ar'), keysOf('en'));
});

test('a counted string has every plural form of its language: two in English, six in Arabic', () => {
  const counted = Object.keys({...STRINGS.en, ...STRINGS.ar}).filter(key =>
    PLURAL.test(key),
  );
  for (const [locale, strings] of Object.entries(STRINGS)) {
    const {pluralCategories} = new Intl.PluralRules(locale).resolvedOptions();
    const needed = counted.flatMap(key =>
      pluralCategories.map(form => key.replace(PLURAL, `_${form}`)),
    );
    assert.deepEqual(
      needed.filter(key => !strings[key]),
      [],
    );
  }
});

test('no Arabic string is left in English', () => {
  const english = Object.entries(STRINGS.ar).filter(
    ([, text]) =>
      /[a-z]/.test(text.replace(/{{.*?}}/g, '')) &&
      !/\p{Script=Arabic}/u.test(text),
  );
  assert.deepEqual(english, []);
});

test('every key that the app names is translated', () => {
  assertTranslated(
    foundIn(
      ['components', 'context', 'hooks', 'service', 'store', 'utils'],
      /\bt\(\s*'([\w.]+)'/g,
    ),
  );
});

test('every refusal of the server is translated', () => {
  assertTranslated(Object.keys(EVERY_REFUSAL), 'refusals.');
});

test('every problem that a field can have is translated', () => {
  const codes = foundIn(['rules'], /'([a-z]+(?:_[a-z]+)+)'/g).filter(
    code => !EVERY_REFUSAL[code],
  );
  assertTranslated(['required', 'invalid', ...codes], 'fields.');
});
