import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findLineLimitViolation, splitTextLines } from './textLines.js';

const PASTED_TEXTS = {
  'Windows line ends and a byte order mark': '\ufeff1.5 kg rice\r\ncafé\r\n',
  'carriage returns': '1.5 kg rice\rcafé',
  'blank lines and irregular spaces': '\n  1.5\u00a0kg   rice \n \t\ncafé\u200b\n\n',
  'a decomposed accent': '1.5 kg rice\ncafe\u0301',
  bullets: '• 1.5 kg rice\n-café\n-',
  numbering: '1. 1.5 kg rice\n2) café',
  'check boxes': '- [ ] 1.5 kg rice\n▢ café',
  'spreadsheet cells': '1.5\tkg\trice\n\t\tcafé',
};

for (const [description, text] of Object.entries(PASTED_TEXTS)) {
  test(`returns the clean lines of text with ${description}`, () => {
    assert.deepEqual(splitTextLines(text), ['1.5 kg rice', 'café']);
  });
}

test('names the exceeded limit, and accepts lines at both limits', () => {
  assert.equal(findLineLimitViolation(['a', 'x'.repeat(300)], 2), null);
  assert.deepEqual(findLineLimitViolation(['a', 'b', 'c'], 2), {
    errorCode: 'too-many-lines',
    params: { limit: 2, lineCount: 3 },
  });
  assert.deepEqual(findLineLimitViolation(['a', 'x'.repeat(301)], 2), {
    errorCode: 'line-too-long',
    params: { limit: 300, prefix: 'x'.repeat(20) },
  });
});
