import {LIMITS} from './limits.js';
import {parseAmount, toDecimal} from './money.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export const REMINDER_MINUTES = 15;
const LATE_HOURS = 2;
export const OFFER_HOURS = 24;

/** In the order that lists show them. */
export const SHOW_STATUSES = [
  'live',
  'scheduled',
  'draft',
  'ended',
  'cancelled',
];

const ALLOWED_WHILE = {
  edit: ['draft', 'scheduled', 'live'],
  // The server also refuses once a buyer has set a maximum or a budget.
  changeCurrency: ['draft', 'scheduled'],
  // The smallest one is the step between bids.
  changeQuickBids: ['draft', 'scheduled'],
  schedule: ['draft', 'scheduled'],
  start: ['draft', 'scheduled'],
  delete: ['draft', 'scheduled'],
  remind: ['scheduled'],
  share: ['scheduled', 'live', 'ended', 'cancelled'],
};

export const showAllows = ({status}, act) =>
  ALLOWED_WHILE[act].includes(status);

export const isFrozen = item => item.status !== 'pending';

/** Whether a lot is over and the seller still has the goods. */
export const isLeftOver = ({status, fellThrough}) =>
  status === 'unsold' || status === 'skipped' || Boolean(fellThrough);

/** The field code of a time that a show cannot be scheduled for, or null. */
export const scheduleProblem = (atMs, nowMs) => {
  if (atMs - nowMs < LIMITS.scheduleLeadMinutes * MINUTE_MS) {
    return 'schedule_too_soon';
  }
  return atMs - nowMs > LIMITS.scheduleAheadDays * 24 * HOUR_MS
    ? 'schedule_too_far'
    : null;
};

export const isRunningLate = ({status, scheduledAt}, nowMs) =>
  status === 'scheduled' && nowMs >= Date.parse(scheduledAt);

export const reminderTime = ({scheduledAt}) =>
  Date.parse(scheduledAt) - REMINDER_MINUTES * MINUTE_MS;

/** When a show that has not started is cancelled. */
export const lapseTime = ({scheduledAt}) =>
  Date.parse(scheduledAt) + LATE_HOURS * HOUR_MS;

export const offerExpiry = madeAtMs => madeAtMs + OFFER_HOURS * HOUR_MS;

/** The same figure with another currency's decimals, or null when that would round it. */
export const restate = (decimal, currency) => {
  const {minor, problem} = parseAmount(decimal, currency);
  return problem ? null : toDecimal(minor, currency);
};
