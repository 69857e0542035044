import {links} from '@dallal/rules/links';
import {lapseTime} from '@dallal/rules/shows';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const WEEK_MS = 7 * 24 * HOUR_MS;

// What an alert is about, read by its id when the alert is sent.
const NAMED = 'u.id AS named_id, u.display_name AS name';
const SHOW = `
  SELECT s.id, s.id AS show_id, s.seller_id, s.title, s.status, s.scheduled_at, ${NAMED}
  FROM shows s JOIN users u ON u.id = s.seller_id WHERE s.id = $1`;
const aboutLot = ({from, columns, named = 's.seller_id'}) => `
  SELECT i.id, i.show_id, s.seller_id, i.title, s.currency, ${NAMED}, ${columns}
  FROM ${from} JOIN shows s ON s.id = i.show_id JOIN users u ON u.id = ${named}`;
const LOT = aboutLot({
  from: '(SELECT * FROM items WHERE id = $1) i',
  columns:
    'i.status, i.fell_through_at, i.winner_id AS buyer_id, i.final_price AS amount',
});
const LOST_SALE = aboutLot({
  from: 'items i JOIN lost_sales l ON l.item_id = i.id AND l.id = $1',
  columns: 'l.buyer_id',
});
const offerNaming = named =>
  aboutLot({
    from: 'items i JOIN offers o ON o.item_id = i.id AND o.id = $1',
    columns: 'o.status, o.buyer_id, o.amount, o.expires_at',
    named,
  });

// Who hears, and which of their toggles lets it through. $1 is the subject's field that `key` names.
const REMINDED =
  "SELECT user_id, 'reminders' AS toggle FROM reminders WHERE show_id = $1";
const FOLLOWERS = `SELECT follower_id AS user_id, 'following' AS toggle FROM follows
  WHERE seller_id = (SELECT seller_id FROM shows WHERE id = $1)`;
const CALLERS =
  "SELECT user_id, 'lots' AS toggle FROM calls WHERE item_id = $1";
const MAXIMUM_HOLDERS =
  "SELECT user_id, 'lots' AS toggle FROM maximums WHERE item_id = $1";
const crowd = (...groups) => ({groups, key: 'id', heedsBlocks: true});
const party = key => ({
  groups: ["SELECT $1::uuid AS user_id, 'wins' AS toggle"],
  key,
});

const lasting =
  ms =>
  (subject, {raisedAt}) =>
    raisedAt + ms;
const whileIn = status => subject => subject.status === status;

const lotCall = {
  subject: LOT,
  audience: crowd(CALLERS),
  link: links.room,
  thread: 'lot',
  fleeting: true,
};
const toBuyer = {
  audience: party('buyerId'),
  link: links.won,
  thread: 'sale',
  expiry: lasting(WEEK_MS),
};
const offerOutcome = {
  subject: offerNaming('o.buyer_id'),
  audience: party('sellerId'),
  link: links.results,
  thread: 'sale',
  expiry: lasting(WEEK_MS),
};

/**
 * Every alert. One is dropped unsent when it no longer `holds`. Alerts about one thing in the
 * same `thread` share a collapse key, so the newer replaces the older on the phone. A `fleeting`
 * one can turn false with nothing to replace it, so it is checked again after any wait.
 */
export const KINDS = {
  reminder: {
    subject: SHOW,
    holds: (show, {scheduledAt}) =>
      show.status === 'scheduled' && show.scheduledAt === scheduledAt,
    audience: crowd(REMINDED),
    link: links.show,
    thread: 'reminder',
    fleeting: true,
    expiry: show => Date.parse(show.scheduledAt),
  },
  live: {
    subject: SHOW,
    holds: whileIn('live'),
    audience: crowd(REMINDED, FOLLOWERS),
    link: links.room,
    thread: 'show',
    fleeting: true,
    expiry: lasting(HOUR_MS),
  },
  cancelled: {
    subject: SHOW,
    audience: crowd(REMINDED),
    link: links.show,
    thread: 'show',
    expiry: (show, {raisedAt}) => Math.max(lapseTime(show), raisedAt + HOUR_MS),
  },
  lot_next: {
    ...lotCall,
    holds: whileIn('pending'),
    expiry: lasting(10 * MINUTE_MS),
  },
  lot_open: {
    ...lotCall,
    holds: whileIn('open'),
    expiry: lasting(3 * MINUTE_MS),
  },
  lot_changed: {
    subject: LOT,
    holds: whileIn('pending'),
    audience: crowd(MAXIMUM_HOLDERS),
    link: links.show,
    thread: 'change',
    fleeting: true,
    expiry: lasting(WEEK_MS),
  },
  won: {
    ...toBuyer,
    subject: LOT,
    holds: lot => lot.status === 'sold' && !lot.fellThroughAt,
  },
  fell_through: {...toBuyer, subject: LOST_SALE},
  offer: {
    ...toBuyer,
    subject: offerNaming('o.seller_id'),
    holds: whileIn('open'),
    expiry: offer => Date.parse(offer.expiresAt),
  },
  offer_accepted: offerOutcome,
  offer_declined: offerOutcome,
  offer_expired: offerOutcome,
};

export const collapseKeyOf = (kind, subject) =>
  `${KINDS[kind].thread}:${subject.id}`;

/** Whether a message that has waited for its phone is still true. */
export const stillHolds = async (db, {kind, collapseKey, expiresAt}) => {
  const {subject: sql, holds, fleeting} = KINDS[kind];
  if (!fleeting) {
    return true;
  }
  const [, subjectId] = collapseKey.split(':');
  const subject = await db.row(sql, [subjectId]);
  // A reminder expires at the time that it was sent for.
  return Boolean(subject) && holds(subject, {scheduledAt: expiresAt});
};
