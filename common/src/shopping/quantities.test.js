import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCoveringQuantity, sumQuantities } from './quantities.js';

test('adds amounts whose units convert exactly', () => {
  const cases = [
    [['2', '1'], '3'],
    [['1,5 kg', '500g'], '2 kg'],
    [['1,5 kg', '250 grams'], '1,75 kg'],
    [['1 kg', '125 g'], '1125 g'],
    [['2 litres', '300 ml'], '2.3 l'],
    [['1½ cups', '1/4 cup'], '1¾ cups'],
    [['⅓ cup', '⅓ cup', '⅓ cup'], '1 cup'],
    [['1 tbsp', '1 tsp'], '1⅓ tbsp'],
    [['1 lb', '8 oz'], '1½ lb'],
    [['1 tin', '1 tin'], '2 tins'],
    [['1-2', '1'], '2–3'],
    [[null, '2'], '2'],
    [[null, null], null],
  ];
  for (const [quantities, expectedQty] of cases) assert.equal(sumQuantities(quantities), expectedQty);
});

test('keeps incompatible, unparsable and ambiguous amounts side by side', () => {
  assert.equal(sumQuantities(['200g', '1 cup', '100 g']), '300 g + 1 cup');
  assert.equal(sumQuantities(['300 g + 1 cup', '1 cup']), '300 g + 2 cups');
  assert.equal(sumQuantities(['a few', '2']), 'a few + 2');
  assert.equal(sumQuantities(['1,500 kg', '1 kg']), '1,500 kg + 1 kg');
});

test('raises only the amounts that are below the required quantity', () => {
  assert.equal(getCoveringQuantity('1kg', '750 g'), '1kg');
  assert.equal(getCoveringQuantity('1 kg + 2', '500 g + 3'), '1 kg + 3');
  assert.equal(getCoveringQuantity(null, null), null);
});
