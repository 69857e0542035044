import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {openPool} from '../db/pool.js';
import {refuse} from './refusal.js';

/** Hourly and daily allowances, counted in PostgreSQL so that they hold across processes. */
export const createQuotas = ({settings, log, jobs}) => {
  const pool = openPool({url: settings.databaseUrl, log, max: 2});

  jobs.every('7 * * * *', 'sweep_quotas', () =>
    pool.query('DELETE FROM quotas WHERE expire < $1', [Date.now()]),
  );

  return {
    define(name, {most, hours}) {
      const limiter = new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'quotas',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: most,
        duration: hours * 3600,
      });
      return {
        /** Counts one use, or throws the refusal that says how long to wait. */
        spend: key =>
          limiter.consume(key).catch(outcome => {
            throw outcome instanceof RateLimiterRes
              ? refuse(hours > 1 ? 'daily_limit' : 'hourly_limit', {
                  limit: most,
                  retryAfterSec: Math.ceil(outcome.msBeforeNext / 1000),
                })
              : outcome;
          }),
        refund: key => limiter.reward(key),
      };
    },
    close: () => pool.end(),
  };
};
