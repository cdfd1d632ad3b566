import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SHOPPING_LIST_ID } from '@porchlight/common/lists';
import { planIngredientAdditions } from '@porchlight/common/meals';
import { SPACE_ID } from '../sync/testing/createSimulatedServer.js';
import { addIngredientsToList } from './meals.js';
import {
  addListItems,
  clearCheckedItems,
  deleteListItem,
  getListContent,
  getListItems,
  shiftListItem,
  updateListItem,
} from './shopping.js';
import { runOfflineEdits } from './testing/runOfflineEdits.js';

const LIST = { spaceId: SPACE_ID, listId: SHOPPING_LIST_ID };

const addText = (session, text) => addListItems(session, { ...LIST, text });
const findItem = (session, text) => getListContent(session, LIST).items.find((item) => item.text === text);
const checkItem = (session, text) => updateListItem(session, findItem(session, text), { checked: true });
const clearItems = (session) => clearCheckedItems(session, LIST);

function assertItems(sessions, expectedLabels) {
  const formatLabel = ({ checked, qty, text }) => [checked && '✓', qty, text].filter(Boolean).join(' ');
  for (const session of sessions)
    assert.deepEqual(getListContent(session, LIST).items.map(formatLabel).sort(), expectedLabels);
}

test('creates one item, with its quantity, when two offline members type the same name', async (testContext) => {
  const sessions = await runOfflineEdits(testContext, [
    (session) => addText(session, '2 kg potatoes'),
    (session) => addText(session, 'Potatoes\nTea'),
  ]);
  assertItems(sessions, ['2 kg Potatoes', 'Milk', 'Tea']);
});

test('adds a cleared name again, unchecked and without its earlier quantity', async (testContext) => {
  function prepareData(session) {
    addText(session, '6 eggs');
    checkItem(session, 'eggs');
    clearItems(session);
  }
  const addEggs = (session) => addText(session, 'Eggs');
  assertItems(await runOfflineEdits(testContext, [addEggs, addEggs], { prepareData }), ['Eggs', 'Milk']);
});

test('keeps a renamed item when its earlier name is added again', async (testContext) => {
  const addTea = (session) => addText(session, 'Tea');
  function prepareData(session) {
    addTea(session);
    updateListItem(session, findItem(session, 'Tea'), { text: 'Green tea' });
  }
  assertItems(await runOfflineEdits(testContext, [addTea, addTea], { prepareData }), ['Green tea', 'Milk', 'Tea']);
});

test('adds the name of a checked item that another member has already cleared', async (testContext) => {
  const sessions = await runOfflineEdits(testContext, [clearItems, (session) => addText(session, '2 l milk')], {
    prepareData: (session) => checkItem(session, 'Milk'),
  });
  assertItems(sessions, ['2 l Milk']);
});

const typeOnions = (session) => addText(session, '1 Onion');

const CURRY_SLOT = { id: '2030-01-07_dinner', dish: 'Curry', ingredients: ['2 onions'] };
const SOUP_SLOT = { id: '2030-01-08_dinner', dish: 'Soup', ingredients: ['4 onions'] };

function addMeal(session, slot, listItems = getListItems(session, LIST)) {
  addIngredientsToList(session, SPACE_ID, planIngredientAdditions([slot], listItems));
}

const addOnionIngredient = (session) => addMeal(session, CURRY_SLOT, []);
const createCombinedItem = (session) => [typeOnions, addOnionIngredient].forEach((addItem) => addItem(session));

test('shows one item with the total when it is typed and added from a meal concurrently', async (testContext) => {
  assertItems(await runOfflineEdits(testContext, [typeOnions, addOnionIngredient]), ['3 Onion', 'Milk']);
});

const checkOnions = (session) => checkItem(session, 'Onion');
const updateOnions = (fields) => (session) => updateListItem(session, findItem(session, 'Onion'), fields);
const deleteOnions = (session) => deleteListItem(session, findItem(session, 'Onion'));

function changeQuantityAndUndo(session) {
  const [{ item, qty }] = addText(session, '9 onions');
  updateListItem(session, { ...item, qty }, { qty: item.qty });
}

function editCombinedItem(testContext, editFunctions) {
  const runEdits = (session) => editFunctions.forEach((runEdit) => runEdit(session));
  return runOfflineEdits(testContext, [runEdits, () => {}], { prepareData: createCombinedItem });
}

for (const [editName, editFunctions, expectedLabels] of [
  ['a tick', [checkOnions], ['Milk', '✓ 3 Onion']],
  ['a new name', [updateOnions({ text: 'Leeks', qty: '3' })], ['3 Leeks', 'Milk']],
  ['a new quantity', [updateOnions({ qty: '1' })], ['1 Onion', 'Milk']],
  ['a typed quantity', [checkOnions, (session) => addText(session, '5 onions')], ['5 Onion', 'Milk']],
  ['Clear checked', [checkOnions, clearItems], ['Milk']],
  ['Undo of Clear checked', [checkOnions, (session) => clearItems(session).undoClear()], ['Milk', '✓ 3 Onion']],
  ['a deletion', [deleteOnions], ['Milk']],
  ['Undo of a deletion', [(session) => deleteOnions(session)()], ['3 Onion', 'Milk']],
  ['Undo of a typed quantity', [changeQuantityAndUndo, changeQuantityAndUndo], ['3 Onion', 'Milk']],
]) {
  test(`applies ${editName} to both documents of a combined item`, async (testContext) => {
    assertItems(await editCombinedItem(testContext, editFunctions), expectedLabels);
  });
}

test('keeps a combined item in one row when another meal adds to it', async (testContext) => {
  assertItems(await editCombinedItem(testContext, [(session) => addMeal(session, SOUP_SLOT)]), ['7 Onion', 'Milk']);
});

test('keeps the edited quantity of a combined item when its meal is added again', async (testContext) => {
  const editFunctions = [updateOnions({ qty: '5' }), (session) => addMeal(session, CURRY_SLOT)];
  assertItems(await editCombinedItem(testContext, editFunctions), ['5 Onion', 'Milk']);
});

test('moves and counts a combined item as one row', async (testContext) => {
  const sessions = await editCombinedItem(testContext, [
    (session) => addText(session, 'Tea'),
    (session) => shiftListItem(session, findItem(session, 'Onion'), 1),
  ]);
  for (const session of sessions) {
    const { items, uncheckedCount } = getListContent(session, LIST);
    assert.deepEqual([items.map(({ text }) => text), uncheckedCount], [['Milk', 'Tea', 'Onion'], 3]);
  }
});
