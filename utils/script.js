const ARABIC = /[\u0600-\u06FF]/;
const LATIN = /[a-z]/i;

// Text in one script runs its own way, so an English title keeps its full stop
// and its ellipsis on an Arabic screen. Mixed text runs the way of the screen.
export const directionOf = (text, screenDirection) => {
  if (typeof text !== 'string' || ARABIC.test(text) === LATIN.test(text)) {
    return screenDirection;
  }
  return ARABIC.test(text) ? 'rtl' : 'ltr';
};
