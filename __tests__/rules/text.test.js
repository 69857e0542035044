import assert from 'node:assert/strict';
import {test} from 'node:test';
import {cleanLine, cleanText, foldText} from '@dallal/rules/text';
import fc from 'fast-check';
import {holds} from '../support/property.js';

const anyCodeUnits = fc.string({
  unit: fc.oneof(
    fc.nat(0xffff).map(String.fromCharCode),
    fc.constantFrom('\0', '\ud83d', '\ude00', ' ', '\n', '\u202e', 'ة'),
  ),
});

test('a NUL, half an emoji and direction overrides are cleaned away', () => {
  assert.equal(
    cleanLine(' Omega\0 \ud83d \u202eSpeed\tmaster\r\n'),
    'Omega Speed master',
  );
  assert.equal(cleanText('one\r\ntwo'), 'one\ntwo');
});

test('text in which nothing can be seen is empty', () => {
  for (const typed of ['   ', '\u200b\u200d\u200f', '\u3164\u2800', '\u064e']) {
    assert.equal(cleanLine(typed), '');
  }
});

test('a joined emoji and Arabic vowel marks stay whole', () => {
  assert.equal(cleanLine('👨‍👩‍👧 دلّال'), '👨‍👩‍👧 دلّال');
});

test('Arabic spellings of a word fold to one', () => {
  for (const [typed, stored] of [
    ['ساعه', 'ساعة'],
    ['اوميغا', 'أوميغا'],
    ['١٥', '15'],
    ['دلال', 'دلّـــال'],
    ['مستشفي', 'مستشفى'],
    ['hermes', 'HERMÈS'],
    ['لا', 'ﻻ'],
  ]) {
    assert.equal(foldText(typed), foldText(stored));
  }
});

test('cleaned text can always be stored, and cleaning it again changes nothing', () => {
  holds(anyCodeUnits, typed => {
    const clean = cleanLine(typed);
    assert.ok(
      clean.isWellFormed() &&
        !clean.includes('\0') &&
        foldText(typed).isWellFormed(),
    );
    assert.equal(cleanLine(clean), clean);
  });
});
