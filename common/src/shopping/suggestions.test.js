import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addToItemHistory, buildSuggestionIndex, findSuggestions } from './suggestions.js';

test('suggests earlier and checked items by word prefix, most recent first, without unchecked ones', () => {
  const history = addToItemHistory(['Mint', 'Milk', 'Oat milk', 'Salami'], ['oat milk']);
  const index = buildSuggestionIndex(history, [
    { text: 'milk', checked: false },
    { text: 'Miso', checked: true },
  ]);
  assert.deepEqual(findSuggestions(index, ' MI'), ['Oat milk', 'Mint', 'Miso']);
});
