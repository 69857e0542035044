import {LRUCache} from 'lru-cache';

const MOST_USERS = 100_000;
const SHARE_EVERY_MS = 1000;

/**
 * A token bucket for each user, kept as the one time at which it is full again.
 * Gives `allows(userId, now)`, which is synchronous because it sits on the path of a bid.
 */
export const createRateLimit = ({perSecond, burst}) => {
  const costMs = 1000 / perSecond;
  const buckets = new LRUCache({maxSize: MOST_USERS, sizeCalculation: () => 1});

  const bucketOf = (userId, now) => {
    let bucket = buckets.get(userId);
    if (!bucket) {
      bucket = {fullAt: 0, usedAt: 0, untold: 0};
      buckets.set(userId, bucket);
    }
    bucket.usedAt = now;
    return bucket;
  };

  const allows = (userId, now) => {
    const bucket = bucketOf(userId, now);
    const fullAt = Math.max(bucket.fullAt, now) + costMs;
    if (fullAt - now > burst * costMs) {
      return false;
    }
    bucket.fullAt = fullAt;
    bucket.untold += 1;
    return true;
  };

  return Object.assign(allows, {
    /** Gives `[userId, count]` for all that was allowed since the last call, which was at `since`. */
    takeSpending(since) {
      const spending = [];
      // The most recently used come first, so the idle are never walked.
      for (const [userId, bucket] of buckets.entries()) {
        if (bucket.usedAt < since) {
          break;
        }
        if (bucket.untold > 0) {
          spending.push([userId, bucket.untold]);
          bucket.untold = 0;
        }
      }
      return spending;
    },

    /** What was spent elsewhere can overdraw a bucket, which then takes that much longer to fill. */
    charge({spending, since}, now) {
      for (const [userId, count] of spending) {
        const bucket = bucketOf(userId, now);
        bucket.fullAt = Math.max(bucket.fullAt, since) + count * costMs;
      }
    },
  });
};

/** Each process tells the others what its users have spent, so that a limit holds for a user and not for a process. */
export const shareRates = ({sockets, peers, clock, onStart, onStop}) => {
  let cancelRound;

  const scheduleRound = since => {
    cancelRound = clock.after(SHARE_EVERY_MS, () => {
      scheduleRound(clock.now());
      // Events can share a limit, and any one of them names it.
      const limits = new Map(
        sockets.eventNames().map(event => [sockets.rateOf(event), event]),
      );
      for (const [limit, event] of limits) {
        const spending = limit.takeSpending(since);
        if (spending.length > 0) {
          peers.tellIfAny('rate:spent', {event, spending, since});
        }
      }
    });
  };

  peers.on('rate:spent', news =>
    sockets.rateOf(news.event).charge(news, clock.now()),
  );
  onStart(() => scheduleRound(clock.now()));
  onStop(() => cancelRound?.());
};
