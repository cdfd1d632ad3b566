import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deriveItemId, getItemKey, mergeEqualEntries, parseItemLine, planListAdditions } from './index.js';

test('gives one key to names that differ in case, spacing, accents or number', () => {
  const equalNames = ['onions| Onion', 'Tomatoes|tomato', 'bay  leaves|Bay leaf', 'limones|Limón', 'scones|scone.'];
  for (const names of equalNames) assert.equal(...names.split('|').map(getItemKey));
  const differentNames = ['onion|red onion', 'tape|tap', 'pepper|peppers', 'Size 3|Size 4', '🥛|🍞'];
  for (const names of differentNames) assert.notEqual(...names.split('|').map(getItemKey));
});

test('merges equal lines and matches them with an existing item, unchecked if possible', () => {
  const items = [
    { id: 'item0', text: 'Milk', checked: true },
    { id: 'item1', text: 'milk', checked: false },
    { id: 'item2', text: 'Eggs', checked: true },
  ];
  assert.deepEqual(planListAdditions('list', ['MILK', '6 eggs', '1 Onion', '2 onions'].map(parseItemLine), items), [
    { id: 'item1', text: 'MILK', qty: null, item: items[1] },
    { id: 'item2', text: 'eggs', qty: '6', item: items[2] },
    { id: deriveItemId('list', 'onion'), text: 'onions', qty: '3', item: null },
  ]);
});

test('returns several entries with every amount when the amounts exceed the length of one qty', () => {
  const entries = ['a', 'b', 'c'].map((letter) => ({ text: 'rice', qty: letter.repeat(70) }));
  assert.deepEqual(mergeEqualEntries(entries), entries);
});
