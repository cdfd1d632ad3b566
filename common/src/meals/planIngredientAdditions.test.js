import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { planIngredientAdditions } from './planIngredientAdditions.js';

const curry = { id: '2030-07-20_dinner', dish: 'Curry', ingredients: ['2 onions', '1,5 kg chicken', 'salt to taste'] };
const soup = { id: '2030-07-21_lunch', dish: 'Soup', ingredients: ['1 Onion', '500g chicken', '1½ cups chicken'] };

const getWrites = (slots, items) => planIngredientAdditions(slots, items).flatMap(({ writes }) => writes);
const describeItems = (items) => items.map(({ text, qty, checked }) => `${checked ? '✓ ' : ''}${text}: ${qty}`);
const createItem = (text, qty, checked = false) => ({ id: text, text, qty, checked, mealSlotIds: [] });

function addSlots(slots, items = []) {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const { item, id, text, qty, mealSlotIds } of getWrites(slots, items)) {
    const newItem = { id, text, ...item, qty, mealSlotIds, checked: false };
    itemsById.set(newItem.id, newItem);
  }
  return [...itemsById.values()];
}

test('gives the same items and ids when meals are added together or one at a time', () => {
  const items = addSlots([curry, soup]);
  assert.deepEqual(describeItems(items), ['onions: 3', 'chicken: 2 kg + 1½ cups', 'salt to taste: null']);
  assert.deepEqual(addSlots([soup], addSlots([curry])), items);
  assert.deepEqual(addSlots([curry, soup], addSlots([curry])), items);
});

test('adds to the quantity of an unchecked typed item, and replaces that of a checked one', () => {
  const items = addSlots([curry], [createItem('Onion', '1'), createItem('Chicken', '3 kg', true)]);
  assert.deepEqual(describeItems(items), ['Onion: 3', 'Chicken: 1,5 kg', 'salt to taste: null']);
});

test('merges ingredients that differ only in a preparation note', () => {
  const stew = { id: '2030-07-22_dinner', ingredients: ['1 onion, finely chopped', '200 g chicken, minced'] };
  const expectedLabels = ['onions: 3', 'chicken: 1,5 kg', 'salt to taste: null', 'chicken, minced: 200 g'];
  assert.deepEqual(describeItems(addSlots([curry, stew])), expectedLabels);
  const pastedItem = createItem('onion, finely chopped', '1');
  assert.equal(describeItems(addSlots([stew], [pastedItem]))[0], 'onion, finely chopped: 2');
});

test('adds only the new meal after the first was bought', () => {
  const boughtItems = addSlots([curry]).map((item) => ({ ...item, checked: true }));
  const items = addSlots([curry, soup], boughtItems);
  assert.deepEqual(describeItems(items.slice(boughtItems.length)), ['Onion: 1', 'chicken: 500g + 1½ cups']);
});

test('raises the quantity to an edited amount without adding the earlier amount to it', () => {
  const items = addSlots([{ ...curry, ingredients: ['5 onions'] }], addSlots([curry]));
  assert.equal(describeItems(items)[0], 'onions: 5');
});

test('adds nothing for an item that was renamed on the list', () => {
  const renamedItems = addSlots([curry]).map((item) => ({ ...item, text: `organic ${item.text}` }));
  assert.deepEqual(getWrites([curry], renamedItems), []);
});

test('plans no write the second time, after any sequence of additions and purchases', () => {
  const amounts = [
    '',
    '1 ',
    '⅓ cup ',
    '1/8 tsp ',
    '1 tbsp ',
    '1,5 kg ',
    '125g ',
    '1.250 kg ',
    '1-2 ',
    '5 oz ',
    '⅓ lb ',
  ];
  const lineArbitrary = fc.tuple(fc.constantFrom(...amounts), fc.constantFrom('onion', 'Onions', 'rice'));
  const stepArbitrary = fc.record({ slotIndexes: fc.subarray([0, 1, 2]), isBought: fc.boolean() });
  const mealsArbitrary = fc.array(fc.array(lineArbitrary, { maxLength: 4 }), { minLength: 3, maxLength: 3 });
  const property = fc.property(mealsArbitrary, fc.array(stepArbitrary, { maxLength: 4 }), (meals, steps) => {
    const allSlots = meals.map((lines, index) => ({
      id: `slot${index}`,
      ingredients: lines.map((line) => line.join('')),
    }));
    let items = [];
    for (const { slotIndexes, isBought } of steps) {
      const slots = slotIndexes.map((index) => allSlots[index]);
      items = addSlots(slots, items).map((item) => ({ ...item, checked: item.checked || isBought }));
      assert.deepEqual(getWrites(slots, items), []);
    }
  });
  fc.assert(property, { seed: 10, numRuns: 300 });
});
