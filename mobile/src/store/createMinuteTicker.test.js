import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMinuteTicker } from './createMinuteTicker.js';

test('notifies each subscriber at the full minute, and stops listening after the last one leaves', ({ mock }) => {
  mock.timers.enable({ apis: ['setTimeout', 'Date'], now: 45_000 });
  const stopListening = mock.fn();
  const onActiveChange = mock.fn(() => stopListening);
  const subscribeToMinutes = createMinuteTicker({ clock: Date, lifecycle: { onActiveChange } });
  const ticks = [];
  const [unsubscribeFirst, unsubscribeSecond] = ['first', 'second'].map((name) =>
    subscribeToMinutes(() => ticks.push(name)),
  );

  mock.timers.tick(14_999);
  assert.deepEqual(ticks, []);
  mock.timers.tick(1);
  unsubscribeFirst();
  mock.timers.tick(60_000);
  unsubscribeSecond();
  assert.deepEqual(ticks, ['first', 'second', 'second']);
  assert.deepEqual([onActiveChange.mock.callCount(), stopListening.mock.callCount()], [1, 1]);
});
