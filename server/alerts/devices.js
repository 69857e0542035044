import {z} from 'zod';
import {refuse} from '../core/refusal.js';
import {DONE, Done} from '../core/shapes.js';
import {holdAccount} from '../core/standing.js';

const printable = most =>
  z
    .string()
    .max(most)
    .regex(/^[ -~]+$/);

/** A token belongs to the session that registered it last, and goes when that session ends. */
export const addDevices = ({http, db}, pushGateway) => {
  http.post(
    '/devices',
    {
      schema: {
        summary: 'Send my alerts to this phone',
        body: z.object({token: printable(1024), platform: printable(20)}),
        response: {200: Done},
      },
    },
    async ({user, body: {token, platform}, log}) => {
      try {
        await pushGateway.registerToken({userId: user.id, token, platform});
      } catch (err) {
        log.warn({err}, 'push gateway unreachable');
        throw refuse('unavailable');
      }
      await db.transaction(async tx => {
        await holdAccount(tx, user);
        if (
          !(await tx.row(
            'SELECT true FROM sessions WHERE id = $1 FOR NO KEY UPDATE',
            [user.sessionId],
          ))
        ) {
          throw refuse('unauthorized');
        }
        await tx.rows('DELETE FROM device_tokens WHERE session_id = $1', [
          user.sessionId,
        ]);
        await tx.rows(
          `INSERT INTO device_tokens (token, platform, user_id, session_id) VALUES ($1, $2, $3, $4)
           ON CONFLICT (token) DO UPDATE SET platform = $2, user_id = $3, session_id = $4`,
          [token, platform, user.id, user.sessionId],
        );
      });
      return DONE;
    },
  );
};
