import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mutedWordTest} from '@dallal/rules/mutedWords';
import {foldText} from '@dallal/rules/text';
import fc from 'fast-check';
import {holds} from '../support/property.js';

test('a muted word is found across Arabic spellings and joined prefixes', () => {
  const holdsWord = mutedWordTest(['مزيفة', 'إعلان']);
  for (const text of [
    'ساعة مزيفه',
    'مُزَيَّفَة!',
    'مزيـــفة',
    'والمزيفة',
    'اعلان',
    'للاعلان',
  ]) {
    assert.ok(holdsWord(text), text);
  }
});

test('a muted word is not found inside another word', () => {
  const holdsWord = mutedWordTest(['scam', 'نصب']);
  assert.ok(holdsWord('What a SCAM.'));
  assert.ok(!holdsWord('scampi'));
  assert.ok(!holdsWord('منصب'));
});

test('an empty list mutes nothing', () => {
  assert.ok(!mutedWordTest([''])('anything'));
});

test('any muted word is taken as it is written, never as a pattern', () => {
  assert.ok(!mutedWordTest(['wa.me'])('waxme'));
  const word = fc
    .oneof(fc.string(), fc.string({unit: 'grapheme'}))
    .filter(text => foldText(text) !== '');
  holds(word, text => mutedWordTest([text])(`so ${text} then`));
});
