import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isEmojiMessage } from './isEmojiMessage.js';

test('accepts up to three emoji, and counts a joined sequence or a flag as one', () => {
  for (const text of ['👍', '👍🏽', '❤️', '🎉 🎂 🎈', '👨‍👩‍👧‍👦👨‍👩‍👧‍👦', '🇪🇸🇬🇧🇯🇵']) assert.equal(isEmojiMessage(text), true, text);
});

test('rejects four emoji, digits and any other text', () => {
  for (const text of ['', '🎉🎉🎉🎉', '7', '#', 'Done 🎉', '🎉!']) assert.equal(isEmojiMessage(text), false, text);
});
