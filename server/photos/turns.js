import {LIMITS} from '@dallal/rules/limits';
import pLimit from 'p-limit';
import {refuse} from '../core/refusal.js';

/**
 * Decodes one photo at a time, because the largest takes hundreds of megabytes and a whole core.
 * Users take turns, so that someone with many photos waiting holds up nobody else.
 */
export const createTurns = () => {
  const decoder = pLimit(1);
  const lines = new Map();

  /** Runs `upload(inTurn)`, which wraps its heavy step in `inTurn`. */
  return async (userId, upload) => {
    const line = lines.get(userId) ?? {next: pLimit(1), length: 0};
    if (line.length >= LIMITS.uploadsAtOnce) {
      throw refuse('rate_limited');
    }
    lines.set(userId, line);
    line.length += 1;
    try {
      return await upload(step => line.next(decoder, step));
    } finally {
      line.length -= 1;
      if (line.length === 0) {
        lines.delete(userId);
      }
    }
  };
};
