import {createHmac} from 'node:crypto';

/** A hash that cannot be guessed at without the server's secret. `purpose` keeps one use apart from another. */
export const keyedHash = (secret, purpose, text) =>
  createHmac('sha256', secret).update(`${purpose}:${text}`).digest();

export const identifierHash = (secret, identifier) =>
  keyedHash(secret, 'identifier', identifier);
