// Shorter than the wait for an answer, so an amount cannot land after the app gave up on it.
const LIFE_MS = 4000;

/** Stamps a request with the server time after which it must be refused. */
export const expiring = (payload, connection) => ({
  ...payload,
  expiresAt: new Date(connection.serverNow() + LIFE_MS).toISOString(),
});
