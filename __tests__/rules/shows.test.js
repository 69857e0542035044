import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CURRENCIES, toDecimal} from '@dallal/rules/money';
import {
  isLeftOver,
  isRunningLate,
  lapseTime,
  reminderTime,
  restate,
  scheduleProblem,
  SHOW_STATUSES,
  showAllows,
} from '@dallal/rules/shows';
import fc from 'fast-check';
import {holds} from '../support/property.js';

const show = {status: 'scheduled', scheduledAt: '2027-03-01T20:30:00.000Z'};
const at = time => Date.parse(`2027-03-01T${time}Z`);
const statusesFor = act =>
  SHOW_STATUSES.filter(status => showAllows({status}, act)).sort();

test('only a draft or scheduled show can be scheduled, started or deleted', () => {
  for (const act of ['schedule', 'start', 'delete']) {
    assert.deepEqual(statusesFor(act), ['draft', 'scheduled']);
  }
});

test('a show can be edited until it is over, and its currency until it is live', () => {
  assert.deepEqual(statusesFor('edit'), ['draft', 'live', 'scheduled']);
  assert.deepEqual(statusesFor('changeCurrency'), ['draft', 'scheduled']);
});

test('a show is scheduled from 10 minutes to a year ahead', () => {
  const now = at('20:00');
  const year = 365 * 86_400_000;
  assert.equal(scheduleProblem(at('20:09:59.999'), now), 'schedule_too_soon');
  assert.equal(scheduleProblem(at('20:10'), now), null);
  assert.equal(scheduleProblem(now + year, now), null);
  assert.equal(scheduleProblem(now + year + 1, now), 'schedule_too_far');
});

test('a scheduled show runs late from its time, and lapses 2 hours after it', () => {
  assert.equal(isRunningLate(show, at('20:29:59')), false);
  assert.equal(isRunningLate(show, at('20:30')), true);
  assert.equal(isRunningLate({...show, status: 'live'}, at('21:00')), false);
  assert.equal(lapseTime(show), at('22:30'));
});

test('the reminder is due 15 minutes before the show', () => {
  assert.equal(reminderTime(show), at('20:15'));
});

test('a lot is left over when it was unsold, skipped or fell through', () => {
  assert.deepEqual(
    ['pending', 'open', 'sold', 'unsold', 'skipped'].filter(status =>
      isLeftOver({status}),
    ),
    ['unsold', 'skipped'],
  );
  assert.equal(isLeftOver({status: 'sold', fellThrough: true}), true);
});

test('a change of currency keeps a figure exactly, or refuses it', () => {
  holds(
    fc.integer({min: 1}),
    fc.constantFrom(...Object.keys(CURRENCIES)),
    (fils, currency) => {
      const price = toDecimal(fils, 'KWD');
      const shortened = fils % 10 === 0 ? price.slice(0, -1) : null;
      assert.equal(
        restate(price, currency),
        CURRENCIES[currency].decimals === 3 ? price : shortened,
      );
    },
  );
});
