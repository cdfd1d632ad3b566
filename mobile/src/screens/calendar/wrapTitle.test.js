import assert from 'node:assert/strict';
import { test } from 'node:test';
import { wrapTitle } from './wrapTitle.js';

const LIMITS = { maxLineLength: 6, maxLineCount: 3 };

test('returns null when every word fits in a line', () => {
  assert.equal(wrapTitle('Piano lesson', LIMITS), null);
});

test('keeps a word that exceeds maxLineLength on one line', () => {
  assert.deepEqual(wrapTitle('Swimming', LIMITS), ['Swimming']);
  assert.deepEqual(wrapTitle(' Go  to swimming club', LIMITS), ['Go to', 'swimming', 'club']);
});

test('puts the words beyond maxLineCount in the last line', () => {
  assert.deepEqual(wrapTitle('Swimming gala at the town pool', LIMITS), ['Swimming', 'gala', 'at the town pool']);
});
