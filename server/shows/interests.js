import {isFrozen} from '@dallal/rules/shows';
import {seenBy} from '../core/ownership.js';
import {byId, DONE, Done} from '../core/shapes.js';
import {holdAccount} from '../core/standing.js';
import {allowing} from './guards.js';
import {refuse} from './refusals.js';

/**
 * What a buyer can switch on and off. `find` locks the target against deletion and gives its
 * seller. In `add` and `remove`, $1 is the buyer and $2 the target.
 */
const INTERESTS = [
  {
    url: '/sellers/:id/follow',
    summaries: ['Follow a seller', 'Stop following a seller'],
    find: 'SELECT id AS seller_id FROM users WHERE id = $1 AND deleted_at IS NULL FOR KEY SHARE',
    add: 'INSERT INTO follows (follower_id, seller_id) VALUES ($1, $2)',
    remove: 'DELETE FROM follows WHERE follower_id = $1 AND seller_id = $2',
    topics: ['Following', 'Seller', 'Shows', 'Show'],
  },
  {
    url: '/shows/:id/reminder',
    summaries: ['Remind me of a show', 'Drop my reminder'],
    find: 'SELECT seller_id, status FROM shows WHERE id = $1 FOR KEY SHARE',
    add: 'INSERT INTO reminders (user_id, show_id) VALUES ($1, $2)',
    remove: 'DELETE FROM reminders WHERE user_id = $1 AND show_id = $2',
    requireAhead: show => allowing('remind', show),
    topics: ['Reminders', 'Shows', 'Show'],
  },
  {
    url: '/items/:id/call',
    summaries: [
      'Call me when this lot is next and when it opens',
      'Drop my call for a lot',
    ],
    find: `SELECT s.seller_id, s.status, i.status AS item_status
           FROM items i JOIN shows s ON s.id = i.show_id WHERE i.id = $1 FOR KEY SHARE OF i`,
    add: 'INSERT INTO calls (user_id, item_id) VALUES ($1, $2)',
    remove: 'DELETE FROM calls WHERE user_id = $1 AND item_id = $2',
    requireAhead({itemStatus}) {
      if (isFrozen({status: itemStatus})) {
        throw refuse('item_frozen');
      }
    },
    topics: ['Show'],
    sellersTopics: ['Show'],
  },
];

const addInterest = (
  {http, db, refresh},
  {url, summaries, find, add, remove, requireAhead, topics, sellersTopics},
) => {
  const [whenAdding, whenRemoving] = summaries.map(summary => ({
    schema: {summary, params: byId, response: {200: Done}},
  }));

  const announce = (user, {sellerId}) => {
    refresh.users([user.id], topics);
    if (sellersTopics) {
      refresh.users([sellerId], sellersTopics);
    }
  };

  http.put(url, whenAdding, ({user, params}) =>
    db.transaction(async tx => {
      await holdAccount(tx, user);
      const target = seenBy(user, await tx.row(find, [params.id]));
      if (target.sellerId === user.id) {
        throw refuse('own_listing');
      }
      if (
        await tx.row(`${add} ON CONFLICT DO NOTHING RETURNING true`, [
          user.id,
          params.id,
        ])
      ) {
        requireAhead?.(target);
        tx.afterCommit(() => announce(user, target));
      }
      return DONE;
    }),
  );

  http.delete(url, whenRemoving, async ({user, params}) => {
    const target = await db.row(find, [params.id]);
    if (
      target &&
      (await db.row(`${remove} RETURNING true`, [user.id, params.id]))
    ) {
      announce(user, target);
    }
    return DONE;
  });
};

// Long enough for the alert of a cancellation to have reached those who hold a reminder.
const KEPT_AFTER_SHOW_MS = 86_400_000;
const IS_LONG_OVER =
  "s.status IN ('ended', 'cancelled') AND coalesce(s.ended_at, s.scheduled_at) < $1";

export const addInterests = core => {
  const {db, clock, jobs} = core;
  INTERESTS.forEach(interest => addInterest(core, interest));

  jobs.every('29 3 * * *', 'sweep_interests', () =>
    db.rows(
      `WITH swept AS (DELETE FROM reminders r USING shows s WHERE s.id = r.show_id AND ${IS_LONG_OVER})
       DELETE FROM calls c USING items i, shows s WHERE i.id = c.item_id AND s.id = i.show_id AND ${IS_LONG_OVER}`,
      [new Date(clock.now() - KEPT_AFTER_SHOW_MS)],
    ),
  );
};

export const eraseInterests = async (tx, userId) => {
  // Locked in one order, since two users who follow each other can be deleted at once.
  await tx.rows(
    `DELETE FROM follows WHERE (seller_id, follower_id) IN (
       SELECT seller_id, follower_id FROM follows WHERE $1 IN (seller_id, follower_id) ORDER BY 1, 2 FOR UPDATE
     )`,
    [userId],
  );
  await tx.rows('DELETE FROM reminders WHERE user_id = $1', [userId]);
  await tx.rows('DELETE FROM calls WHERE user_id = $1', [userId]);
};
