import {setTimeout as pause} from 'node:timers/promises';

const PATIENCE_MS = 30_000;

/** Gives the first truthy value of `read`, asking until it comes. */
export const until = async (read, what = String(read)) => {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    const value = await read();
    if (value) {
      return value;
    }
    await pause(15);
  }
  throw new Error(`Gave up waiting for ${what}`);
};
