import {LIMITS} from '@dallal/rules/limits';
import {byTime, PAGE_LIMIT, pageOf, toPage} from '../core/paging.js';
import {found} from '../core/refusal.js';
import {byId, DONE, Done, Person, PERSON_COLUMNS} from '../core/shapes.js';
import {lockAccount} from '../core/standing.js';
import {refuse} from './refusals.js';

export const addBlocks = ({http, db, clock, refresh}, {auction, room}) => {
  const announce = async (blockerId, blockedId) => {
    await Promise.all([
      auction.blockChanged(blockerId, blockedId),
      room.filtersChanged(blockerId),
    ]);
    refresh.users(
      [blockerId],
      ['Blocks', 'Shows', 'Show', 'Seller', 'Following', 'Reminders'],
    );
    return DONE;
  };

  http.get(
    '/me/blocks',
    {
      schema: {
        summary: 'The users I have blocked',
        querystring: byTime,
        response: {200: pageOf(Person)},
      },
    },
    async ({user, query: {cursor = [null, null]}}) => {
      const rows = await db.rows(
        `SELECT ${PERSON_COLUMNS}, b.created_at
         FROM blocks b JOIN users u ON u.id = b.blocked_id
         WHERE b.blocker_id = $1 AND ($2::timestamptz IS NULL OR (b.created_at, b.blocked_id) < ($2, $3))
         ORDER BY b.created_at DESC, b.blocked_id DESC ${PAGE_LIMIT}`,
        [user.id, ...cursor],
      );
      return toPage(rows, row => [row.createdAt, row.id]);
    },
  );

  http.put(
    '/users/:id/block',
    {schema: {summary: 'Block a user', params: byId, response: {200: Done}}},
    async ({user, params}) => {
      if (params.id === user.id) {
        throw refuse('not_yourself');
      }
      await db.transaction(async tx => {
        await lockAccount(tx, user);
        found(
          await tx.row('SELECT true FROM users WHERE id = $1', [params.id]),
        );
        await tx.rows(
          'INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
          [user.id, params.id, new Date(clock.now())],
        );
        const {count} = await tx.row(
          'SELECT count(*) FROM blocks WHERE blocker_id = $1',
          [user.id],
        );
        if (count > LIMITS.blocks) {
          throw refuse('too_many_blocks');
        }
      });
      return announce(user.id, params.id);
    },
  );

  http.delete(
    '/users/:id/block',
    {schema: {summary: 'Unblock a user', params: byId, response: {200: Done}}},
    async ({user, params}) => {
      await db.rows(
        'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2',
        [user.id, params.id],
      );
      return announce(user.id, params.id);
    },
  );
};
