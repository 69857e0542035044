import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LIMITS} from '@dallal/rules/limits';
import {createRateLimit} from '../../server/core/rate.js';

const {perSecond, burst} = LIMITS.bidRate;
const SECONDS = 60;

/** Asks on each process that `placesAt(ms)` names, while three tell each other once a second. Gives the answers. */
const play = placesAt => {
  const limits = [0, 1, 2].map(() => createRateLimit(LIMITS.bidRate));
  const answers = [];
  for (let now = 10; now <= SECONDS * 1000; now += 10) {
    answers.push(...placesAt(now).map(place => limits[place]('amal', now)));
    for (const teller of now % 1000 === 0 ? limits : []) {
      const since = now - 1000;
      const spending = teller.takeSpending(since);
      limits
        .filter(limit => limit !== teller)
        .forEach(limit => limit.charge({spending, since}, now));
    }
  }
  return answers;
};

test('a user who floods three processes gets the one rate, past their first bursts', () => {
  const allowed = play(() => [0, 1, 2]).filter(Boolean).length;
  assert.ok(allowed >= perSecond * SECONDS, `${allowed} allowed`);
  assert.ok(
    allowed <= perSecond * SECONDS + 3 * (burst + perSecond),
    `${allowed} allowed`,
  );
});

test('a user who keeps to the rate is never refused, however they move between processes', () => {
  const answers = play(now =>
    now % (1000 / perSecond) === 0 ? [Math.floor(now / 2700) % 3] : [],
  );
  assert.deepEqual(answers, Array(perSecond * SECONDS).fill(true));
});
