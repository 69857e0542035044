import {hash, randomBytes} from 'node:crypto';
import {LIMITS} from '@dallal/rules/limits';
import DataLoader from 'dataloader';
import {refuse} from '../core/refusal.js';

const DAY_MS = 86_400_000;
const LOOKUPS_PER_QUERY = 500;

const FIND = {
  name: 'find_sessions',
  text: `
    WITH touched AS (
      UPDATE sessions SET used_at = $2::timestamptz
      WHERE token_hash = ANY($1) AND used_at > $3 AND used_at < $2::timestamptz - interval '1 day'
    )
    SELECT s.token_hash, s.id AS session_id, u.id, u.display_name, u.auth_subject,
           u.display_name IS NOT NULL AND u.phone IS NOT NULL AS has_profile,
           x.reason AS suspended_for
    FROM sessions s
    JOIN users u ON u.id = s.user_id AND u.deleted_at IS NULL
    LEFT JOIN suspensions x ON x.user_id = u.id
    WHERE s.token_hash = ANY($1) AND s.used_at > $3`,
};

export const hashToken = token => hash('sha256', token, 'base64url');

/** Session tokens, stored under a hash. */
export const createSessions = ({settings, db, clock, jobs}) => {
  const oldestLiving = () =>
    new Date(clock.now() - LIMITS.sessionIdleDays * DAY_MS);

  // When a whole room rejoins at once, its handshakes share a few queries.
  const lookups = new DataLoader(
    async hashes => {
      const rows = await db.rows(FIND, [
        hashes,
        new Date(clock.now()),
        oldestLiving(),
      ]);
      const byHash = new Map(rows.map(row => [row.tokenHash, row]));
      return hashes.map(tokenHash => byHash.get(tokenHash));
    },
    {
      cache: false,
      maxBatchSize: LOOKUPS_PER_QUERY,
      batchScheduleFn: setImmediate,
    },
  );

  jobs.every('17 3 * * *', 'sweep_sessions', () =>
    db.rows('DELETE FROM sessions WHERE used_at <= $1', [oldestLiving()]),
  );

  return {
    async begin(userId) {
      const token = randomBytes(32).toString('base64url');
      await db.rows(
        'INSERT INTO sessions (token_hash, user_id, used_at) VALUES ($1, $2, $3)',
        [hashToken(token), userId, new Date(clock.now())],
      );
      return token;
    },

    end: sessionId =>
      db.rows('DELETE FROM sessions WHERE id = $1', [sessionId]),

    /** Gives the caller behind a token's hash, or throws why they may not come in. */
    async identify(tokenHash, {evenIfSuspended} = {}) {
      const session = await lookups.load(tokenHash);
      if (!session) {
        throw refuse('unauthorized');
      }
      const {suspendedFor, authSubject, ...user} = session;
      if (suspendedFor && !evenIfSuspended) {
        throw refuse('suspended', {reason: suspendedFor});
      }
      return {...user, isOperator: settings.operators.includes(authSubject)};
    },
  };
};
