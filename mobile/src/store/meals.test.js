import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getMealSlot, planIngredientAdditions } from '@porchlight/common/meals';
import { SPACE_ID } from '../sync/testing/createSimulatedServer.js';
import { addIngredientsToList, copyPreviousWeek, saveMeal } from './meals.js';
import { updateListItem } from './shopping.js';
import { runOfflineEdits, SLOT_SOURCE } from './testing/runOfflineEdits.js';
import { getView } from './views.js';

const getDinnerSlot = (date) => getMealSlot(new Map(), { date, meal: 'dinner' });
const curry = { ...getDinnerSlot('2030-01-07'), dish: 'Curry', ingredients: ['2 onions'] };
const soup = { ...getDinnerSlot('2030-01-08'), dish: 'Soup', ingredients: ['1 onion'] };

const addSlots = (session, slots) => addIngredientsToList(session, SPACE_ID, planIngredientAdditions(slots, []));
const getIngredientItems = ({ device }) => [...device.getItems().values()].filter(({ id }) => id !== 'milk');
const describeItems = (session) => getIngredientItems(session).map(({ qty, text }) => `${qty} ${text}`);

for (const slotLists of [
  [[curry], [curry, soup]],
  [[curry, soup], [curry]],
]) {
  const [firstCount, secondCount] = slotLists.map(({ length }) => length);
  test(`keeps the total when two offline members add ${firstCount} and ${secondCount} meals`, async (testContext) => {
    const editFunctions = slotLists.map((slots) => (session) => addSlots(session, slots));
    const sessions = await runOfflineEdits(testContext, editFunctions);
    assert.deepEqual(sessions.map(describeItems), [['3 onions'], ['3 onions']]);
  });
}

test("keeps a member's edit of an ingredient item that another member adds later offline", async (testContext) => {
  function addAndEditItem(session) {
    addSlots(session, [curry, soup]);
    updateListItem(session, getIngredientItems(session)[0], { text: 'red onions', qty: '5' });
  }
  const sessions = await runOfflineEdits(testContext, [addAndEditItem, (session) => addSlots(session, [curry, soup])]);
  assert.deepEqual(sessions.map(describeItems), [['5 red onions'], ['5 red onions']]);
});

test('copies no meal over one that another member planned before the copy arrived', async (testContext) => {
  const planDinner = (session, date, dish) =>
    saveMeal(session, SPACE_ID, getDinnerSlot(date), { dish, ingredientText: '' });
  function planAndCopyWeek(session) {
    planDinner(session, '2030-01-07', 'Curry');
    planDinner(session, '2030-01-08', 'Soup');
    copyPreviousWeek(session, SPACE_ID, '2030-01-14');
  }
  const sessions = await runOfflineEdits(testContext, [
    (session) => planDinner(session, '2030-01-14', 'Pie'),
    planAndCopyWeek,
  ]);
  for (const session of sessions) {
    const { documentsById } = getView(session, SLOT_SOURCE);
    const dishes = ['2030-01-14', '2030-01-15'].map((date) => documentsById.get(getDinnerSlot(date).id).dish);
    assert.deepEqual(dishes, ['Pie', 'Soup']);
  }
});
