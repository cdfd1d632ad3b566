import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventDefinition, listItemDefinition } from '../collections/index.js';
import { applyMutation } from './applyMutation.js';

const ITEM_FIELDS = { listId: 'shopping', text: 'Milk', position: 1 };
const EVENT_FIELDS = { title: 'Trip', start: '2027-05-01', end: '2027-05-03', allDay: true, timeZone: 'UTC' };
const CREATE_ITEM = ['create', 10, ITEM_FIELDS];

/** Applies `[operation, editedAt, fields, overrides]` steps in order and returns the last result. */
function applySteps(steps, definition = listItemDefinition) {
  let result = { document: null };
  for (const [operation, editedAt, fields = {}, { userId = 'author', ...overrides } = {}] of steps) {
    const mutation = { spaceId: 'space', documentId: 'document', operation, editedAt, fields, ...overrides };
    result = { document: result.document, ...applyMutation(definition, result.document, mutation, { userId }) };
  }
  return result;
}

test('fills defaults, trims text and sets the owner field on create', () => {
  const { document } = applySteps([['create', 10, { ...ITEM_FIELDS, text: ' Milk ' }]]);
  assert.deepEqual(
    [document.text, document.qty, document.checked, document.createdBy],
    ['Milk', null, false, 'author'],
  );
});

test('keeps both values when two updates change different fields out of order', () => {
  const { document } = applySteps([
    CREATE_ITEM,
    ['update', 30, { checked: true }],
    ['update', 20, { text: 'Oat milk' }],
  ]);
  assert.deepEqual([document.text, document.checked], ['Oat milk', true]);
});

test('returns superseded when editedAt is not strictly greater than fieldEditedAt', () => {
  for (const editedAt of [20, 30]) {
    const result = applySteps([CREATE_ITEM, ['update', 30, { text: 'New' }], ['update', editedAt, { text: 'Old' }]]);
    assert.deepEqual([result.status, result.document.text], ['superseded', 'New']);
  }
});

test('keeps the owner field and unsupplied fields when a create targets an existing id', () => {
  const secondCreate = ['create', 30, { ...ITEM_FIELDS, text: 'Eggs' }, { userId: 'other' }];
  const { document } = applySteps([CREATE_ITEM, ['update', 20, { qty: '2' }], secondCreate]);
  assert.deepEqual(
    [document.text, document.qty, document.createdBy, document.updatedBy],
    ['Eggs', '2', 'author', 'other'],
  );
});

test('leaves no content in a tombstone', () => {
  const { document } = applySteps([CREATE_ITEM, ['delete', 20]]);
  assert.equal(document.deletedAt, 20);
  assert.doesNotMatch(JSON.stringify(document), /Milk/);
});

test('rejects an update to a tombstone with document-deleted', () => {
  assert.equal(
    applySteps([CREATE_ITEM, ['delete', 20], ['update', 30, { checked: true }]]).errorCode,
    'document-deleted',
  );
});

test('changes nothing when a create or a delete is delivered again', () => {
  assert.equal(applySteps([CREATE_ITEM, ['delete', 20], CREATE_ITEM]).document.deletedAt, 20);
  const steps = [CREATE_ITEM, ['delete', 20], ['restore', 30, ITEM_FIELDS], ['delete', 20]];
  assert.equal(applySteps(steps).document.deletedAt, null);
});

test('applies an earlier offline update that arrives after a delete and its restore', () => {
  const steps = [CREATE_ITEM, ['delete', 30], ['restore', 40, ITEM_FIELDS], ['update', 20, { text: 'Oat milk' }]];
  assert.equal(applySteps(steps).document.text, 'Oat milk');
});

test('returns superseded when expectedFields differs from the document', () => {
  const result = applySteps([CREATE_ITEM, ['delete', 20, {}, { expectedFields: { checked: true } }]]);
  assert.deepEqual([result.status, result.document.deletedAt], ['superseded', null]);
});

test('rejects unknown fields, the owner field, wrong types and a changed immutable field', () => {
  for (const fields of [{ plan: 'paid' }, { createdBy: 'other' }, { checked: 'yes' }, { text: ' ' }]) {
    assert.equal(applySteps([CREATE_ITEM, ['update', 20, fields]]).errorCode, 'invalid-document');
  }
  assert.equal(applySteps([CREATE_ITEM, ['update', 20, { listId: 'other' }]]).errorCode, 'field-immutable');
});

test('rejects an event update with a partial field group or an end before its start', () => {
  for (const fields of [{ start: '2027-05-02' }, { ...EVENT_FIELDS, start: '2027-05-09' }]) {
    const result = applySteps(
      [
        ['create', 10, EVENT_FIELDS],
        ['update', 20, fields],
      ],
      eventDefinition,
    );
    assert.equal(result.errorCode, 'invalid-document');
  }
});
