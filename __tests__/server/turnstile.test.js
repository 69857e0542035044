import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {createTurnstile} from '../../server/core/turnstile.js';

test('a rush passes whole and in order, a few in each turn of the event loop', async () => {
  const pass = createTurnstile(3);
  const rush = Array.from({length: 20}, (_, n) => n);
  const passed = [];
  rush.forEach(n => pass().then(() => passed.push(n)));

  const perTurn = [];
  while (passed.length < rush.length) {
    const before = passed.length;
    await nextTurn();
    perTurn.push(passed.length - before);
  }
  assert.deepEqual([passed, Math.max(...perTurn)], [rush, 3]);
});
