import {foldText} from './text.js';

const LETTER = '[\\p{L}\\p{N}]';
const STARTS_WITH_LETTER = new RegExp(`^${LETTER}`, 'u');
const ENDS_WITH_LETTER = new RegExp(`${LETTER}$`, 'u');
// Arabic joins "and", "so", "with", "like", "for" and "the" to the front of a word.
const JOINED_PREFIXES = '[وف]?(?:لل|[بكل]?(?:ال)?)';

const patternOf = word =>
  (STARTS_WITH_LETTER.test(word) ? `(?<!${LETTER})${JOINED_PREFIXES}` : '') +
  word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&') +
  (ENDS_WITH_LETTER.test(word) ? `(?!${LETTER})` : '');

/** Gives a test of whether a text holds one of `words`, whole, however either is spelled. */
export const mutedWordTest = words => {
  const patterns = words.map(foldText).filter(Boolean).map(patternOf);
  const anyWord = new RegExp(patterns.join('|'), 'u');
  return text => patterns.length > 0 && anyWord.test(foldText(text));
};
