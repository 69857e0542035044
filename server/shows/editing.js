import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import * as field from '@dallal/rules/fields';
import {showForm} from '@dallal/rules/forms';
import {LIMITS} from '@dallal/rules/limits';
import {restate, showAllows} from '@dallal/rules/shows';
import {foldText} from '@dallal/rules/text';
import {z} from 'zod';
import {lockShow, ownedBy} from '../core/ownership.js';
import {check, requireProfile} from '../core/refusal.js';
import {byId} from '../core/shapes.js';
import {lockAccount} from '../core/standing.js';
import {changeCurrency} from './currency.js';
import {readDetail, ShowDetail} from './detail.js';
import {CHOSEN_ID, lockOwnShow} from './guards.js';
import {copyItems} from './lineup.js';
import {refuse} from './refusals.js';

// Amounts are read by `showForm` once the currency is known.
const showBody = z.object({
  title: field.title,
  categories: field.categories,
  currency: field.currency,
  quickBids: z.array(field.figure.nullable()).nullish(),
  coverUrl: field.photoUrl.nullish(),
});

const readShow = input => {
  const show = check(showForm(input.currency), input);
  return {
    ...show,
    quickBids: show.quickBids?.length
      ? show.quickBids
      : [restate('1', show.currency)],
  };
};

const valuesOf = show => [
  show.title,
  foldText(show.title),
  show.categories,
  show.currency,
  show.quickBids,
  show.coverUrl,
];

export const addEditing = (core, {photos, announce}) => {
  const {http, db, clock, quotas, refresh} = core;
  const dailyShows = quotas.define('shows', {
    most: LIMITS.showsPerDay,
    hours: 24,
  });

  const claimCover = (tx, user, {coverUrl}) =>
    coverUrl && photos.claim(tx, user.id, [coverUrl], 'coverUrl');

  const insertDraft = async (tx, user, id, show) => {
    const draft = await tx.row(
      `INSERT INTO shows (id, seller_id, created_at, title, folded_title, categories, currency, quick_bids, cover_url)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING RETURNING *`,
      [id, user.id, new Date(clock.now()), ...valuesOf(show)],
    );
    if (!draft) {
      throw refuse('id_taken');
    }
    await dailyShows.spend(user.id);
    if (
      await tx.row(
        'UPDATE users SET is_seller = true WHERE id = $1 AND NOT is_seller RETURNING true',
        [user.id],
      )
    ) {
      tx.afterCommit(() => refresh.users([user.id], ['Me']));
    }
    announce(tx, draft);
    return draft;
  };

  /** A request that repeats the id of an earlier one makes nothing, and gets the show that was made. */
  const createOnce = async (request, create) => {
    const {user, body} = request;
    const id = body?.id ?? randomUUID();
    requireProfile(user);
    await db.transaction(async tx => {
      await lockAccount(tx, user);
      if (
        !(await tx.row(
          'SELECT true FROM shows WHERE id = $1 AND seller_id = $2',
          [id, user.id],
        ))
      ) {
        await create(tx, id);
      }
    });
    return readDetail(core, request, id);
  };

  http.post(
    '/shows',
    {
      schema: {
        summary: 'Create a draft show',
        body: showBody.extend(CHOSEN_ID),
        response: {200: ShowDetail},
      },
    },
    request =>
      createOnce(request, async (tx, id) => {
        const show = readShow(request.body);
        await claimCover(tx, request.user, show);
        await insertDraft(tx, request.user, id, show);
      }),
  );

  http.post(
    '/shows/:id/copy',
    {
      schema: {
        summary: 'Copy my show and its items to a new draft',
        params: byId,
        body: z.object(CHOSEN_ID).nullish(),
        response: {200: ShowDetail},
      },
    },
    request =>
      createOnce(request, async (tx, id) => {
        const source = ownedBy(
          request.user,
          await lockShow(tx, request.params.id),
        );
        await copyItems(
          tx,
          source,
          await insertDraft(tx, request.user, id, source),
        );
      }),
  );

  http.patch(
    '/shows/:id',
    {
      schema: {
        summary: 'Change my show',
        params: byId,
        body: showBody.partial(),
        response: {200: ShowDetail},
      },
    },
    async request => {
      const {user, params, body} = request;
      await db.transaction(async tx => {
        const before = await lockOwnShow(tx, user, params.id, 'edit');
        if (body.currency && body.currency !== before.currency) {
          await changeCurrency(tx, before, body.currency);
        }
        const show = readShow({...before, ...body});
        if (
          !showAllows(before, 'changeQuickBids') &&
          !isDeepStrictEqual(show.quickBids, before.quickBids)
        ) {
          throw refuse('quick_bids_fixed');
        }
        await claimCover(tx, user, body);
        await tx.rows(
          `UPDATE shows SET (title, folded_title, categories, currency, quick_bids, cover_url) = ($2, $3, $4, $5, $6, $7)
           WHERE id = $1`,
          [before.id, ...valuesOf(show)],
        );
        announce(tx, before);
      });
      return readDetail(core, request, params.id);
    },
  );
};
