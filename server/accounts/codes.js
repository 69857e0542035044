import {randomInt, timingSafeEqual} from 'node:crypto';
import {isEmail} from '@dallal/rules/contact';
import {LIMITS} from '@dallal/rules/limits';
import ipaddr from 'ipaddr.js';
import {identifierHash, keyedHash} from '../core/keyedHash.js';
import {refuse} from './refusals.js';
import {t} from './wording.js';

const CODE_LIFE_MS = LIMITS.codeMinutes * 60_000;
const RESEND_MS = LIMITS.codeResendSeconds * 1000;

/** An IPv6 subscriber can send from any address of a /64, so that counts as one. */
const networkOf = address => {
  if (!ipaddr.IPv6.isValid(address)) {
    return address;
  }
  const ip = ipaddr.process(address);
  return ip.kind() === 'ipv6' ? ip.parts.slice(0, 4).join(':') : ip.toString();
};

/** One-time codes, which prove that someone holds an e-mail address or a phone. They know nothing of accounts. */
export const createCodes = (
  {settings, db, clock, jobs, quotas, log},
  {mailSender, smsSender},
) => {
  const perIdentifier = quotas.define('codes', {
    most: LIMITS.codesPerHour,
    hours: 1,
  });
  const perAddress = quotas.define('address', {
    most: LIMITS.codesPerAddressPerHour,
    hours: 1,
  });
  const codeHash = (identifier, code) =>
    keyedHash(settings.secret, 'code', `${identifier}:${code}`);
  const oldestLiving = () => new Date(clock.now() - CODE_LIFE_MS);

  const discard = (owner, hash) =>
    db.row(
      'DELETE FROM sign_in_codes WHERE identifier_hash = $1 AND code_hash = $2 RETURNING true',
      [owner, hash],
    );

  // The allowance is spent inside the transaction, so that its refusal leaves the earlier code working.
  const store = (owner, hash) =>
    db.transaction(async tx => {
      const stored = await tx.row(
        `INSERT INTO sign_in_codes AS c (identifier_hash, code_hash, sent_at) VALUES ($1, $2, $3)
         ON CONFLICT (identifier_hash) DO UPDATE SET code_hash = $2, sent_at = $3, tries = 0
         WHERE c.sent_at <= $4 RETURNING true`,
        [owner, hash, new Date(clock.now()), new Date(clock.now() - RESEND_MS)],
      );
      if (!stored) {
        const {sentAt} = await tx.row(
          'SELECT sent_at FROM sign_in_codes WHERE identifier_hash = $1',
          [owner],
        );
        throw refuse('code_too_soon', {
          retryAfterSec: Math.ceil(
            (Date.parse(sentAt) + RESEND_MS - clock.now()) / 1000,
          ),
        });
      }
      await perIdentifier.spend(owner.toString('hex'));
    });

  const deliver = async (to, locale, code) =>
    isEmail(to)
      ? mailSender.send({
          to,
          subject: t(locale, 'subject', {code}),
          text: t(locale, 'mail', {code}),
        })
      : smsSender.send({to, text: t(locale, 'sms', {code})});

  jobs.every('11 * * * *', 'sweep_codes', () =>
    db.rows('DELETE FROM sign_in_codes WHERE sent_at <= $1', [oldestLiving()]),
  );

  return {
    methods: {email: true, phone: Boolean(smsSender)},

    async send({identifier, locale, address}) {
      if (!isEmail(identifier) && !smsSender) {
        throw refuse('phone_sign_in_off');
      }
      await perAddress.spend(
        keyedHash(settings.secret, 'address', networkOf(address)).toString(
          'hex',
        ),
      );
      const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(
        LIMITS.codeDigits,
        '0',
      );
      const owner = identifierHash(settings.secret, identifier);
      const hash = codeHash(identifier, code);
      await store(owner, hash);
      await deliver(identifier, locale, code).catch(async error => {
        // Any message but that of a failed connection can quote the recipient.
        const detail = error.command === 'CONN' ? error.message : undefined;
        log.error(
          {cause: error.code, reply: error.responseCode, detail},
          'sign-in code not sent',
        );
        await Promise.all([
          discard(owner, hash),
          perIdentifier.refund(owner.toString('hex')),
        ]);
        throw refuse('code_not_sent');
      });
    },

    /** Uses the code up, or throws. A try is counted before it is compared, so parallel guesses gain nothing. */
    async redeem({identifier, code}) {
      const owner = identifierHash(settings.secret, identifier);
      const hash = codeHash(identifier, code);
      const stored = await db.row(
        'UPDATE sign_in_codes SET tries = tries + 1 WHERE identifier_hash = $1 AND sent_at > $2 RETURNING code_hash, tries',
        [owner, oldestLiving()],
      );
      if (stored?.tries > LIMITS.codeTries) {
        throw refuse('code_locked');
      }
      if (
        !stored ||
        !timingSafeEqual(stored.codeHash, hash) ||
        !(await discard(owner, hash))
      ) {
        throw refuse('code_wrong');
      }
    },
  };
};
