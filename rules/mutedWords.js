import {foldText} from './text.js';

const LETTER = '[\\p{L}\\p{N}]';
const STARTS_WITH_LETTER = new RegExp(`^${LETTER}`, 'u');
const ENDS_WITH_LETTER = new RegExp(`${LETTER}$`, 'u');
// Arabic joins "and", "so", "with", "like", "for" and "the" to the front of a word.
const BEFORE_A_WORD = new RegExp(
  `(?<!${LETTER})[وف]?(?:لل|[بكل]?(?:ال)?)$`,
  'u',
);
const NEARBY = 6;

const standsAlone = (text, word, at) => {
  const before = text.slice(Math.max(0, at - NEARBY), at);
  const after = text.slice(at + word.length);
  return (
    !(ENDS_WITH_LETTER.test(word) && STARTS_WITH_LETTER.test(after)) &&
    (!STARTS_WITH_LETTER.test(word) || BEFORE_A_WORD.test(before))
  );
};

const holdsWord = (text, word) => {
  let at = text.indexOf(word);
  while (at >= 0 && !standsAlone(text, word, at)) {
    at = text.indexOf(word, at + 1);
  }
  return at >= 0;
};

/** Gives a test of whether a text holds one of `words`, whole, however either is spelled. */
export const mutedWordTest = words => {
  const foldedWords = words.map(foldText).filter(Boolean);
  return text => {
    const folded = foldText(text);
    return foldedWords.some(word => holdsWord(folded, word));
  };
};
