import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SHOPPING_LIST_ID } from '@porchlight/common/lists';
import { SPACE_ID } from '../sync/testing/createSimulatedServer.js';
import { addListItems, clearCheckedItems, getListItems, setListItemChecked, updateListItem } from './shopping.js';
import { runOfflineEdits } from './testing/runOfflineEdits.js';

const LIST = { spaceId: SPACE_ID, listId: SHOPPING_LIST_ID };

const addText = (session, text) => addListItems(session, { ...LIST, text });
const findItem = (session, text) => getListItems(session, LIST).find((item) => item.text === text);
const checkItem = (session, text) => setListItemChecked(session, findItem(session, text), true);
const clearItem = (session, text) => clearCheckedItems(session, LIST, [findItem(session, text)]);

function assertItems(sessions, expectedLabels) {
  const formatLabel = ({ checked, qty, text }) => [checked && '✓', qty, text].filter(Boolean).join(' ');
  for (const session of sessions) assert.deepEqual(getListItems(session, LIST).map(formatLabel).sort(), expectedLabels);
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
    clearItem(session, 'eggs');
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
  const sessions = await runOfflineEdits(
    testContext,
    [(session) => clearItem(session, 'Milk'), (session) => addText(session, '2 l milk')],
    { prepareData: (session) => checkItem(session, 'Milk') },
  );
  assertItems(sessions, ['2 l Milk']);
});
