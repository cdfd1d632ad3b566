import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { splitTextLines } from '../lists/index.js';
import { parseItemLine } from './parseItemLine.js';

test('splits a leading or trailing quantity from the name, as typed', () => {
  const cases = [
    ['2 kg potatoes', '2 kg', 'potatoes'],
    ['2 KG Potatoes', '2 KG', 'Potatoes'],
    ['1½ cups flour', '1½ cups', 'flour'],
    ['1 1/2 cups of flour', '1 1/2 cups', 'flour'],
    ['1,5 kg beef', '1,5 kg', 'beef'],
    ['500g beef', '500g', 'beef'],
    ['2-3 large apples', '2-3', 'large apples'],
    ['2x milk', '2', 'milk'],
    ['2 tazas de harina', '2 tazas', 'harina'],
    ['Milk x2', '2', 'Milk'],
    ['Flour 500g', '500g', 'Flour'],
    ['Eggs: 6', '6', 'Eggs'],
  ];
  for (const [line, qty, text] of cases) assert.deepEqual(parseItemLine(line), { text, qty });
});

test('keeps the whole line when its number is not a quantity', () => {
  const lines = [
    ...['7up', '2% milk', '00 flour', '5-spice powder', '1st class stamps', '3 in 1 oil', 'Vitamin B12', 'Can opener'],
    ...['Nappies size 4', 'Juice of 2 lemons', '1/2 cup/120 ml milk', '1 000 g flour', '500g', '6', 'For the sauce:'],
  ];
  for (const line of lines) assert.deepEqual(parseItemLine(line), { text: line, qty: null });
});

test('keeps every letter and digit of any line, apart from the words that join a quantity to a name', () => {
  const tokens = [
    '2',
    '1,5',
    '½',
    '1/0',
    '-',
    ' ',
    ' ',
    ' ',
    'kg',
    'cups',
    'x',
    'of',
    'to',
    'rice',
    '(',
    ':',
    '🥛',
    '.',
  ];
  const textArbitrary = fc.string({ unit: fc.constantFrom(...tokens) });
  const getCharacters = (text) => (text.replace(/of|x/g, '').match(/[\p{L}\p{N}]/gu) ?? []).sort();
  const property = fc.property(textArbitrary, (typedText) => {
    for (const line of splitTextLines(typedText)) {
      const { text, qty } = parseItemLine(line);
      assert.notEqual(text.trim(), '');
      assert.deepEqual(getCharacters(`${qty ?? ''} ${text}`), getCharacters(line));
    }
  });
  fc.assert(property, { seed: 10, numRuns: 2000 });
});
