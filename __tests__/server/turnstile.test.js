import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {createTurnstile} from '../../server/core/turnstile.js';

test('a rush passes whole and in order, a few in each turn of the event loop', async () => {
  const pass = createTurnstile(3);
  const rush = Array.from({length: 20}, (_, n) => n);
  const passed = [];
  rush.forEach(n => pass().then(() => passed.push(n)));

  let turns = 0;
  while (passed.length < rush.length) {
    await nextTurn();
    turns += 1;
  }
  assert.deepEqual([passed, turns], [rush, 6]);
});
