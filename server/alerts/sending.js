import {randomUUID} from 'node:crypto';
import {LOCALES} from '@dallal/rules/catalogue';
import {formatAmount} from '@dallal/rules/money';
import {REMINDER_MINUTES} from '@dallal/rules/shows';
import {isolate} from '@dallal/rules/text';
import {inGoodStanding, onSpeakingTerms} from '../core/standing.js';
import {collapseKeyOf, KINDS} from './kinds.js';
import {t} from './wording.js';

const SLICE = 500;
const RETRY_AFTER_MS = 30_000;

const wordingOf = (kind, {title, name, namedId, amount, currency}, locale) => {
  const values = {
    title: isolate(title),
    name: isolate(name),
    price: amount && isolate(formatAmount(amount, currency, locale)),
    minutes: REMINDER_MINUTES,
  };
  const text = {
    title: t(locale, `${kind}.title`, values),
    body: t(locale, `${kind}.body`, values),
  };
  return {
    ...text,
    namedId: (text.title + text.body).includes(values.name) ? namedId : null,
  };
};

/**
 * Sends alerts from jobs, one slice of the audience each. A slice queues the next behind
 * whatever else is waiting, so a large audience holds up no other alert. Gives `raise`.
 */
export const createSending = ({db, clock, jobs}, pushGateway) => {
  const readSlice = ({groups, key}, subject, after) => {
    const heads = groups.map(
      group =>
        `(SELECT * FROM (${group}) g WHERE $2::uuid IS NULL OR user_id > $2 ORDER BY user_id LIMIT ${SLICE})`,
    );
    return db.rows(
      `SELECT user_id AS id, array_agg(toggle) AS toggles FROM (${heads.join(' UNION ALL ')}) heads
       GROUP BY user_id ORDER BY user_id LIMIT ${SLICE}`,
      [subject[key], after],
    );
  };

  const readDevices = (people, sellerId) =>
    db.rows(
      `SELECT d.*, p.toggles FROM json_to_recordset($1) p (id uuid, toggles text[]), LATERAL (
         SELECT d.token, d.platform, d.user_id, u.locale FROM device_tokens d JOIN users u ON u.id = d.user_id
         WHERE d.user_id = p.id AND ${inGoodStanding('u')} AND ${onSpeakingTerms('u.id', '$2')}
           AND EXISTS (SELECT FROM unnest(p.toggles) toggle WHERE (u.alerts -> toggle)::boolean)
       ) d`,
      [JSON.stringify(people), sellerId],
    );

  const deliver = async (alert, subject, devices, expiresAt) => {
    const {id, kind} = alert;
    const {link} = KINDS[kind];
    const wording = Object.fromEntries(
      LOCALES.map(locale => [locale, wordingOf(kind, subject, locale)]),
    );
    const answers = await pushGateway.send(
      devices.map(({token, platform, userId, locale}) => ({
        token,
        platform,
        userId,
        id,
        kind,
        ...wording[locale],
        link: link(subject.showId),
        collapseKey: collapseKeyOf(kind, subject),
        expiresAt,
      })),
    );
    const answered = status =>
      devices.filter((_, index) => answers[index].status === status);

    const dead = answered('dead');
    if (dead.length > 0) {
      await db.rows('DELETE FROM device_tokens WHERE token = ANY($1)', [
        dead.map(({token}) => token),
      ]);
    }
    const failed = answered('failed');
    if (failed.length > 0) {
      const people = new Map(
        failed.map(({userId, toggles}) => [userId, {id: userId, toggles}]),
      );
      await jobs.add(
        db,
        'send_alert',
        {alert, only: [...people.values()]},
        {runAt: clock.now() + RETRY_AFTER_MS},
      );
    }
  };

  jobs.define('send_alert', async ({alert, after, only}) => {
    const {
      subject: sql,
      holds = () => true,
      audience,
      expiry,
    } = KINDS[alert.kind];
    const subject = await db.row(sql, [alert.subjectId]);
    if (
      !subject ||
      !holds(subject, alert) ||
      expiry(subject, alert) <= clock.now()
    ) {
      return;
    }
    const people = only ?? (await readSlice(audience, subject, after));
    const devices = await readDevices(
      people,
      audience.heedsBlocks ? subject.sellerId : null,
    );
    if (devices.length > 0) {
      await deliver(
        alert,
        subject,
        devices,
        new Date(expiry(subject, alert)).toISOString(),
      );
    }
    if (!only && people.length === SLICE) {
      await jobs.add(db, 'send_alert', {alert, after: people.at(-1).id});
    }
  });

  // The id is fixed here, so that a job that runs twice sends the same alert and not a second one.
  return (tx, kind, subjectId, {runAt, key, ...facts} = {}) =>
    jobs.add(
      tx,
      'send_alert',
      {
        alert: {
          id: randomUUID(),
          kind,
          subjectId,
          raisedAt: clock.now(),
          ...facts,
        },
      },
      {runAt, key},
    );
};
