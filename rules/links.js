export const LINK_PREFIX = 'dallal://';

/** The addresses that open the app at a screen. */
export const links = {
  show: showId => `${LINK_PREFIX}show/${showId}`,
  room: showId => `${LINK_PREFIX}room/${showId}`,
  results: showId => `${LINK_PREFIX}results/${showId}`,
  won: () => `${LINK_PREFIX}won`,
};
