import assert from 'node:assert/strict';
import { test } from 'node:test';
import { evaluateZone } from './index.js';
import { createPosition } from './testing/simulateTrack.js';

const ZONE = { ...createPosition(0), radiusM: 100, fieldEditedAt: { lat: 1, radiusM: 1 } };
const READINGS = {
  I: { ...createPosition(0), accuracyM: 100 },
  O: { ...createPosition(400), accuracyM: 10 },
  '?': { ...createPosition(400), accuracyM: 1000 },
};

/** Each letter of `pattern` is a write, recorded at its index. deliveryOrder lists the indexes of the triggers. */
function listAlerts(pattern, { deliveryOrder = [...pattern].keys(), getZone = () => ZONE } = {}) {
  const points = [...pattern].map((letter, recordedAt) => ({ ...READINGS[letter], recordedAt }));
  const alerts = [];
  let state;
  for (const index of deliveryOrder) {
    const result = evaluateZone({
      zone: getZone(index),
      state,
      point: points[index],
      replacedPoint: points[index - 1],
    });
    state = result?.state ?? state;
    if (result?.transition) alerts.push(`${state.inside ? 'arrived' : 'left'}@${result.transition.changedAt}`);
  }
  return alerts.join(' ');
}

test('reports a transition once, at the time of the first of two consecutive agreeing readings', () => {
  assert.equal(listAlerts('OOIIIOOO'), 'arrived@2 left@5');
  assert.equal(listAlerts('IOIOIO'), '');
  assert.equal(listAlerts('IIOII'), 'arrived@0');
});

test('ignores readings past the accuracy limit', () => {
  assert.equal(listAlerts('II??I'), 'arrived@0');
  assert.equal(listAlerts('II?O'), 'arrived@0');
  assert.equal(listAlerts('OI?I'), 'arrived@1');
});

test('never counts a repeated or reordered trigger as the second reading', () => {
  assert.equal(listAlerts('OI', { deliveryOrder: [0, 1, 1, 1] }), '');
  assert.equal(listAlerts('IOI', { deliveryOrder: [0, 2, 1] }), '');
  assert.equal(listAlerts('IO?I', { deliveryOrder: [0, 3, 1, 2] }), '');
  assert.equal(listAlerts('IO?I', { deliveryOrder: [0, 2, 3, 1] }), '');
  assert.equal(listAlerts('II', { deliveryOrder: [1, 0, 1, 0] }), 'arrived@0');
  assert.equal(listAlerts('OOII', { deliveryOrder: [2, 3, 0, 1] }), 'arrived@2');
});

test('reports no departure from a new or moved zone, and no second arrival in a resized one', () => {
  const editZone = (fields) => ({ getZone: (index) => (index < 2 ? ZONE : { ...ZONE, ...fields }) });
  assert.equal(listAlerts('OOO'), '');
  assert.equal(listAlerts('IIIII', editZone({ lat: 0, fieldEditedAt: { lat: 2, radiusM: 1 } })), 'arrived@0');
  assert.equal(
    listAlerts('IIIOO', editZone({ radiusM: 200, fieldEditedAt: { lat: 1, radiusM: 2 } })),
    'arrived@0 left@3',
  );
  assert.equal(listAlerts('IIOO', editZone({ name: 'Renamed' })), 'arrived@0 left@2');
});
