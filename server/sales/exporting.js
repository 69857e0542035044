import {timingSafeEqual} from 'node:crypto';
import {z} from 'zod';
import {keyedHash} from '../core/keyedHash.js';
import {ownedBy} from '../core/ownership.js';
import {found} from '../core/refusal.js';
import {byId} from '../core/shapes.js';
import {inGoodStanding} from '../core/standing.js';
import {contactOf} from './contact.js';
import {refuse} from './refusals.js';
import {toSpreadsheet} from './spreadsheet.js';

const LINK_LASTS_MS = 5 * 60_000;

/** The phone's browser fetches the file and has no session, so the link itself is the proof. */
export const addExporting = ({http, db, clock, settings}) => {
  const sign = (showId, expires) =>
    keyedHash(settings.secret, 'export', `${showId}:${expires}`);

  http.post(
    '/shows/:id/export',
    {
      schema: {
        summary: "A short-lived link to my show's results as CSV",
        params: byId,
        response: {200: z.object({url: z.string(), expiresAt: z.string()})},
      },
    },
    async ({user, params: {id}}) => {
      ownedBy(
        user,
        await db.row('SELECT seller_id, status FROM shows WHERE id = $1', [id]),
      );
      const expires = clock.now() + LINK_LASTS_MS;
      return {
        url: `/shows/${id}/results.csv?expires=${expires}&signature=${sign(id, expires).toString('hex')}`,
        expiresAt: new Date(expires).toISOString(),
      };
    },
  );

  http.get(
    '/shows/:id/results.csv',
    {
      config: {public: true},
      schema: {
        summary: 'The file behind an export link',
        produces: ['text/csv'],
        params: byId,
        querystring: z.object({
          expires: z.coerce.number(),
          signature: z.hash('sha256'),
        }),
      },
    },
    async ({params: {id}, query: {expires, signature}}, reply) => {
      if (
        !timingSafeEqual(Buffer.from(signature, 'hex'), sign(id, expires)) ||
        expires <= clock.now()
      ) {
        throw refuse('link_expired');
      }
      const show = found(
        await db.row(
          `SELECT s.currency, u.locale, coalesce(s.started_at, s.created_at) AS held_at
           FROM shows s JOIN users u ON u.id = s.seller_id WHERE s.id = $1 AND ${inGoodStanding('u')}`,
          [id],
        ),
      );
      const items = await db.rows(
        `SELECT position, title, status, final_price, completed_at, fell_through_at, ${contactOf('i.winner_id')} AS winner
         FROM items i WHERE show_id = $1 ORDER BY position`,
        [id],
      );
      reply
        .type('text/csv; charset=utf-8')
        .header(
          'content-disposition',
          `attachment; filename="dallal-${show.heldAt.slice(0, 10)}.csv"`,
        );
      return toSpreadsheet(items, show);
    },
  );
};
