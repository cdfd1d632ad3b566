import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from 'zustand/vanilla';
import { eraseDeviceValues, setDeviceValue } from '../deviceValues.js';
import { appendOutboxEntry, countOutboxEntries } from './outbox.js';

test('counts the outbox entries of every space, and none of an erased space', () => {
  const session = { deviceStore: createStore(() => ({})) };
  setDeviceValue(session, { name: 'otherValue' }, ['a']);
  ['home', 'home', 'team'].forEach((spaceId, index) => appendOutboxEntry(session, { spaceId, id: `message${index}` }));
  assert.equal(countOutboxEntries(session.deviceStore.getState()), 3);
  eraseDeviceValues(session, 'home');
  assert.equal(countOutboxEntries(session.deviceStore.getState()), 1);
});
