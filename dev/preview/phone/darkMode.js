// A page cannot set the colour scheme that it prefers, so whatever asks for it is answered here.
const DARK = '(prefers-color-scheme: dark)';
const askBrowser = window.matchMedia.bind(window);
const answer = askBrowser(DARK);
let chosen;

Object.defineProperty(answer, 'matches', {
  get: () => chosen ?? askBrowser(DARK).matches,
});
window.matchMedia = query => (query === DARK ? answer : askBrowser(query));

export const preferDark = dark => {
  if (dark !== chosen) {
    chosen = dark;
    answer.dispatchEvent(new MediaQueryListEvent('change', {matches: dark}));
  }
};
