import {LRUCache} from 'lru-cache';

const MOST_USERS = 100_000;

/**
 * A token bucket for each user, kept as the one time at which it is full again.
 * Gives `allows(userId, now)`, which is synchronous because it sits on the path of a bid.
 */
export const createRateLimit = ({perSecond, burst}) => {
  const costMs = 1000 / perSecond;
  const fullAt = new LRUCache({maxSize: MOST_USERS, sizeCalculation: () => 1});
  return (userId, now) => {
    const next = Math.max(fullAt.get(userId) ?? now, now) + costMs;
    if (next - now > burst * costMs) {
      return false;
    }
    fullAt.set(userId, next);
    return true;
  };
};
