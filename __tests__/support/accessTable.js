import {randomUUID} from 'node:crypto';
import {photoForm} from '../../dev/client.js';
import {plainPicture} from '../../dev/shows.js';

const picture = await plainPicture().jpeg().toBuffer();

const BIDDERS = ['stranger', 'loser', 'winner', 'rival'];
const BUYERS = [...BIDDERS, 'muted'];
const MEMBERS = [...BUYERS, 'seller'];
const ACCOUNTS = [...MEMBERS, 'suspended'];
const SELLER = ['seller'];
const OPERATORS_ONLY = [];
export const EVERYONE = [...ACCOUNTS, 'deleted', 'nobody'];

const fresh = () => `${randomUUID()}@example.com`;
const live = e => ({id: e.showId});
const draft = e => ({id: e.draftId});
const scheduled = e => ({id: e.scheduledId});
const seller = e => ({id: e.cast.seller.id});
const pending = e => ({id: e.pending});
const inShow = body => e => ({body: {showId: e.showId, ...body}});
const aboutLoser = e => ({
  body: {showId: e.showId, itemId: e.open, userId: e.cast.loser.id},
});
const risingBid = (e, role) => ({
  body: {
    itemId: e.open,
    amount: 200 + 10 * EVERYONE.indexOf(role),
    bidId: randomUUID(),
    expiresAt: e.inAnHour,
  },
});
const showFields = {
  title: 'Coins',
  categories: ['Coins'],
  currency: 'KWD',
  quickBids: [5],
  coverUrl: null,
};
const itemFields = e => ({
  title: 'Dinar',
  description: '',
  photoUrls: [e.photoUrl],
  startPrice: 5,
  reservePrice: null,
  timerSec: 30,
});

/**
 * Every route and socket event: who may use it, and a proper call to it in a staged evening `e`.
 * A third entry is the refusal that counts as its answer.
 */
export const ACCESS = {
  'GET /health': [EVERYONE],
  'GET /openapi.json': [EVERYONE],
  'GET /terms': [EVERYONE, () => ({query: {lang: 'ar'}})],
  'GET /privacy': [EVERYONE],
  'GET /delete-account': [EVERYONE],
  'POST /delete-account': [EVERYONE, () => ({body: {identifier: fresh()}})],
  'GET /media/{name}': [EVERYONE, e => ({id: e.photoUrl.split('/').pop()})],
  'GET /s/{id}': [EVERYONE, live],

  'GET /auth/methods': [EVERYONE],
  'POST /auth/request': [
    EVERYONE,
    () => ({body: {identifier: fresh(), locale: 'ar'}}),
  ],
  'POST /auth/verify': [
    EVERYONE,
    () => ({body: {identifier: fresh(), code: '123456'}}),
    'code_wrong',
  ],
  'POST /auth/sign-out': [ACCOUNTS],
  'GET /me': [MEMBERS],
  'PATCH /me': [
    MEMBERS,
    () => ({
      body: {
        displayName: 'Renamed',
        phone: '+96566000000',
        contactEmail: null,
        alerts: {wins: true},
      },
    }),
  ],
  'DELETE /me': [ACCOUNTS],
  'POST /devices': [
    MEMBERS,
    () => ({body: {token: randomUUID(), platform: 'ios'}}),
  ],
  'POST /photos': [MEMBERS, () => ({body: photoForm(picture)})],

  'GET /shows': [MEMBERS, () => ({query: {tab: 'live', category: 'Watches'}})],
  'GET /search': [MEMBERS, () => ({query: {q: 'watch', kind: 'items'}})],
  'GET /shows/{id}': [MEMBERS, live],
  'GET /sellers/{id}': [MEMBERS, seller],
  'GET /sellers/{id}/shows': [MEMBERS, seller],
  'GET /sellers/{id}/ratings': [MEMBERS, seller],
  'GET /me/shows': [MEMBERS],
  'GET /me/reminders': [MEMBERS],
  'GET /me/following': [MEMBERS],
  'PUT /sellers/{id}/follow': [BUYERS, seller],
  'DELETE /sellers/{id}/follow': [MEMBERS, seller],
  'PUT /shows/{id}/reminder': [BUYERS, scheduled],
  'DELETE /shows/{id}/reminder': [MEMBERS, scheduled],
  'PUT /items/{id}/call': [BUYERS, pending],
  'DELETE /items/{id}/call': [MEMBERS, pending],

  'POST /shows': [MEMBERS, () => ({body: {...showFields, id: randomUUID()}})],
  'PATCH /shows/{id}': [SELLER, e => ({id: e.scheduledId, body: showFields})],
  'DELETE /shows/{id}': [SELLER, scheduled],
  'POST /shows/{id}/copy': [SELLER, live],
  'POST /shows/{id}/schedule': [
    SELLER,
    e => ({...draft(e), body: {scheduledAt: e.inAnHour}}),
  ],
  'POST /shows/{id}/start': [SELLER, scheduled, 'already_live'],
  'POST /shows/{id}/video-credentials': [MEMBERS, live],
  'POST /shows/{id}/items': [SELLER, e => ({...live(e), body: itemFields(e)})],
  'PUT /shows/{id}/order': [
    SELLER,
    e => ({...live(e), body: {itemIds: [e.pending]}}),
  ],
  'PATCH /items/{id}': [SELLER, e => ({...pending(e), body: itemFields(e)})],
  'DELETE /items/{id}': [SELLER, pending],
  'POST /items/{id}/copy': [
    SELLER,
    (e, role) => ({
      id: e.unsold,
      body: {showId: role === 'rival' ? e.rivalDraftId : e.draftId},
    }),
  ],
  'POST /items/{id}/rerun': [
    SELLER,
    (e, role) => ({
      id: e.unsold,
      body: {showId: role === 'rival' ? e.rivalDraftId : e.showId},
    }),
  ],

  'GET /me/wins': [MEMBERS],
  'GET /me/offers': [MEMBERS],
  'GET /shows/{id}/results': [SELLER, live],
  'GET /shows/{id}/buyers': [SELLER, live],
  'GET /shows/{id}/totals': [SELLER, live],
  'POST /shows/{id}/export': [SELLER, live],
  'GET /shows/{id}/results.csv': [
    SELLER,
    (e, role) => ({
      ...live(e),
      query: {
        ...Object.fromEntries(new URLSearchParams(e.exportUrl.split('?')[1])),
        ...(role !== 'seller' && {signature: '0'.repeat(64)}),
      },
    }),
  ],
  'POST /items/{id}/complete': [SELLER, e => ({id: e.sold})],
  'POST /items/{id}/fall-through': [SELLER, e => ({id: e.sold})],
  'POST /items/{id}/offer': [SELLER, e => ({id: e.unsold})],
  'POST /items/{id}/rating': [
    ['winner'],
    e => ({id: e.completed, body: {stars: 4, comment: 'Good'}}),
  ],
  'POST /offers/{id}/accept': [['winner'], e => ({id: e.offerId})],
  'POST /offers/{id}/decline': [['winner'], e => ({id: e.offerId})],

  'POST /reports': [
    MEMBERS,
    e => ({body: {targetType: 'show', targetId: e.showId, reason: 'Fake'}}),
  ],
  'GET /me/blocks': [MEMBERS],
  'PUT /users/{id}/block': [MEMBERS, e => ({id: e.cast.suspended.id})],
  'DELETE /users/{id}/block': [MEMBERS, seller],
  'GET /me/muted-words': [MEMBERS],
  'PUT /me/muted-words': [MEMBERS, () => ({body: {words: ['fake']}})],
  'GET /operator/reports': [OPERATORS_ONLY],
  'GET /operator/acts': [OPERATORS_ONLY],
  'GET /operator/suspensions': [OPERATORS_ONLY],
  'POST /operator/acts': [
    OPERATORS_ONLY,
    e => ({
      body: {
        action: 'dismiss',
        targetType: 'message',
        targetId: e.messageId,
        reason: 'Harmless',
      },
    }),
  ],

  'clock:read': [MEMBERS],
  'lobby:join': [MEMBERS],
  'lobby:leave': [MEMBERS],
  'show:join': [MEMBERS, inShow()],
  'show:leave': [MEMBERS, inShow()],
  'chat:send': [[...BIDDERS, 'seller'], inShow({text: 'Hello'})],
  'bid:place': [BIDDERS, risingBid],
  'bid:check': [MEMBERS, risingBid, 'bid_expired'],
  'bid:max': [BIDDERS, e => ({body: {itemId: e.pending, amount: 300}})],
  'budget:set': [BUYERS, inShow({amount: 900})],
  'bid:void': [SELLER, aboutLoser],
  'user:mute': [SELLER, aboutLoser],
  'user:unmute': [SELLER, aboutLoser],
  'chat:remove': [SELLER, e => ({body: {messageId: e.messageId}})],
  'lot:open': [
    SELLER,
    e => ({body: {itemId: e.pending, timerSec: 30}}),
    'lot_already_open',
  ],
  'lot:close': [SELLER, e => ({body: {itemId: e.open}})],
  'lot:skip': [SELLER, e => ({body: {itemId: e.pending}})],
  'show:end': [SELLER, inShow()],
};
