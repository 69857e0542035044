// Shorter than the wait for an answer, so an amount cannot land after the app gave up on it.
const LIFE_MS = 4000;
const RECHECK_MS = 1000;

const IN_DOUBT = ['timeout', 'bid_unconfirmed'];
// These refuse the question, and say nothing of what it asked after.
const UNANSWERED = [
  ...IN_DOUBT,
  'offline',
  'network',
  'rate_limited',
  'unavailable',
  'internal',
];

/** Stamps a request with the server time after which it must be refused. */
export const expiring = (payload, connection) => ({
  ...payload,
  expiresAt: new Date(connection.serverNow() + LIFE_MS).toISOString(),
});

export const isInDoubt = answer => IN_DOUBT.includes(answer?.code);

export const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

/** Repeats `ask` until the server answers it. Gives null once the answer is no longer wanted. */
export const askUntilAnswered = async (ask, isWanted) => {
  while (isWanted()) {
    const answer = await ask();
    if (!UNANSWERED.includes(answer.code)) {
      return isWanted() ? answer : null;
    }
    await pause(RECHECK_MS);
  }
  return null;
};
