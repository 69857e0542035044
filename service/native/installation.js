import {v4 as uuid} from 'uuid';
import {storage} from './storage';

const KEY = 'installation';

// Drawn once, so that callers racing on the first launch store the same id.
let drawn;

/** A random id that lasts until the app is removed from the phone. */
export const installationId = async () => {
  const stored = await storage.getItem(KEY);
  if (stored) {
    return stored;
  }
  drawn ??= uuid();
  await storage.setItem(KEY, drawn);
  return drawn;
};
