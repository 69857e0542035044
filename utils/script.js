const WORDS = /[\u0621-\u065F]+|[a-z]+/gi;
const ISOLATED = /[\u2066-\u2068][^\u2069]*\u2069/g;

const directionOfWord = word => (/[a-z]/i.test(word) ? 'ltr' : 'rtl');

// Text that starts in the script of most of its words runs that script's way,
// so an Arabic title ending in a brand name reads in order on an English screen.
// Any other text runs the way of the screen. Names set into a sentence don't count.
export const directionOf = (text, screenDirection) => {
  const words =
    typeof text === 'string' &&
    (text.replace(ISOLATED, ' ').match(WORDS) ?? text.match(WORDS));
  if (!words) {
    return screenDirection;
  }
  const first = directionOfWord(words[0]);
  const agreeing = words.filter(word => directionOfWord(word) === first);
  return agreeing.length > words.length / 2 ? first : screenDirection;
};
