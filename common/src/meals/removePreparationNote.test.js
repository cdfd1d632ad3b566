import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removePreparationNote } from './removePreparationNote.js';

test('removes trailing clauses that instruct the cook', () => {
  const expectedNamesByText = {
    'onion, chopped': 'onion',
    'Onion ,Finely Chopped.': 'Onion',
    'apples, peeled, cored, and cut into 2 cm cubes': 'apples',
    'salt, to taste': 'salt',
    'cebollas, peladas y picadas finas': 'cebollas',
    'peppers, red, sliced': 'peppers, red',
    'garlic, minced': 'garlic',
  };
  for (const [text, expectedName] of Object.entries(expectedNamesByText)) {
    assert.equal(removePreparationNote(text), expectedName);
  }
});

test('keeps a clause that names or changes the product', () => {
  const texts = [
    'beef, minced',
    'cod, haddock or pollock',
    'cooked, chopped chicken',
    'stock, preferably low-salt',
    'lamb, cut into cubes or mutton',
    ', chopped',
  ];
  assert.deepEqual(texts.map(removePreparationNote), texts);
});
