import * as field from '@dallal/rules/fields';
import {LIMITS} from '@dallal/rules/limits';
import {z} from 'zod';
import {identifierHash} from '../core/keyedHash.js';
import {refuse} from '../core/refusal.js';
import {requestLocale} from '../core/request.js';
import {DONE, Done} from '../core/shapes.js';
import {Me, toMe} from './me.js';

const claim = z.object({
  identifier: field.identifier,
  locale: field.locale.optional(),
});

export const addSignIn = (
  {settings, http, db, clock},
  {codes, sessions, gate},
) => {
  /** Gives the identifier's account, making it if there is none, unless the identifier is suspended. */
  const openAccount = (identifier, locale) =>
    db.transaction(async tx => {
      const hash = identifierHash(settings.secret, identifier);
      // An operator who is suspending an earlier account either finishes first, or finds this one too.
      await tx.rows(
        'SELECT FROM users WHERE identifier_hash = $1 ORDER BY id FOR NO KEY UPDATE',
        [hash],
      );
      const suspension = await tx.row(
        'SELECT reason FROM suspensions WHERE identifier_hash = $1',
        [hash],
      );
      if (suspension) {
        throw refuse('suspended', suspension);
      }
      return tx.row(
        `INSERT INTO users (auth_subject, identifier_hash, locale, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (auth_subject) DO UPDATE SET identifier_hash = $2 RETURNING *`,
        [identifier, hash, locale, new Date(clock.now())],
      );
    });

  http.get(
    '/auth/methods',
    {
      config: {public: true},
      schema: {
        summary: 'The ways to sign in on this server',
        response: {200: z.object({email: z.boolean(), phone: z.boolean()})},
      },
    },
    () => codes.methods,
  );

  http.post(
    '/auth/request',
    {
      config: {public: true},
      schema: {
        summary: 'Send a one-time code',
        body: claim,
        response: {200: z.object({resendAfterSec: z.int()})},
      },
    },
    async request => {
      await codes.send({
        locale: requestLocale(request),
        ...request.body,
        address: request.ip,
      });
      return {resendAfterSec: LIMITS.codeResendSeconds};
    },
  );

  http.post(
    '/auth/verify',
    {
      config: {public: true},
      schema: {
        summary: 'Trade a code for a session, making the account if it is new',
        body: claim.extend({code: field.signInCode}),
        response: {200: z.object({token: z.string(), user: Me})},
      },
    },
    async request => {
      const {identifier, locale = requestLocale(request)} = request.body;
      await codes.redeem(request.body);
      const user = await openAccount(identifier, locale);
      return {token: await sessions.begin(user.id), user: toMe(user, settings)};
    },
  );

  http.post(
    '/auth/sign-out',
    {
      config: {evenIfSuspended: true},
      schema: {
        summary: 'End this session and its sockets',
        response: {200: Done},
      },
    },
    async ({user}) => {
      await sessions.end(user.sessionId);
      await gate.accountChanged(user.id);
      return DONE;
    },
  );
};
