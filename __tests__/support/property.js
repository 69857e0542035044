import fc from 'fast-check';

/** The same cases on every run. Set SEED to try others. */
export const SEED = Number(process.env.SEED ?? 2027);

export const holds = (...parts) =>
  fc.assert(fc.property(...parts), {seed: SEED, numRuns: 1000});
