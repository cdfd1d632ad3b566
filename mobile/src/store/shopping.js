import { listItemDefinition } from '@porchlight/common/collections';
import { LIMITS } from '@porchlight/common/limits';
import {
  comparePositions,
  computeMoveChanges,
  getAppendPosition,
  POSITION_SPACING,
  SHOPPING_LIST_ID,
} from '@porchlight/common/lists';
import {
  addToItemHistory,
  combineConcurrentItems,
  getItemDocuments,
  parseItemLine,
  planListAdditions,
} from '@porchlight/common/shopping';
import { getDeviceValue, setDeviceValue } from './deviceValues.js';
import { buildCreateEdit, buildRestoreEdit, buildUpdateEdit, deleteDocuments, enqueueEdits } from './documents.js';
import { parseTextLines } from './textLines.js';
import { getView, selectView } from './views.js';

const listContentsByDocuments = new WeakMap();

/** A tombstone has no text, so the names of earlier shopping items are kept on the device. */
export function getItemHistoryKey({ spaceId, listId }) {
  return { spaceId, name: `itemHistory:${listId}` };
}

export function getItemDraftKey({ spaceId, listId }) {
  return { spaceId, name: `itemDraft:${listId}` };
}

function recordItemHistory(session, list, entries) {
  if (list.listId !== SHOPPING_LIST_ID) return;
  const key = getItemHistoryKey(list);
  const texts = entries.map(({ text }) => text);
  setDeviceValue(session, key, addToItemHistory(getDeviceValue(session, key) ?? [], texts));
}

/** Returns the documents of a list, unordered. */
export function getListItems(session, { spaceId, listId }) {
  const { documents } = getView(session, { spaceId, definition: listItemDefinition });
  return documents.filter((item) => item.listId === listId);
}

function buildListContent(documents, listId) {
  const items = combineConcurrentItems(documents.filter((item) => item.listId === listId).sort(comparePositions));
  const itemsById = new Map();
  for (const item of items) itemsById.set(item.id, item);
  return { items, itemsById, uncheckedCount: items.filter(({ checked }) => !checked).length };
}

/** Returns `{ items, itemsById, uncheckedCount }` for a list as it is shown: combined, and sorted by position. */
export function selectListContent(state, { spaceId, listId }) {
  const { documents } = selectView(state, { spaceId, definition: listItemDefinition });
  if (!listContentsByDocuments.has(documents)) listContentsByDocuments.set(documents, new Map());
  const contentsByListId = listContentsByDocuments.get(documents);
  if (!contentsByListId.has(listId)) contentsByListId.set(listId, buildListContent(documents, listId));
  return contentsByListId.get(listId);
}

export function getListContent({ documentStore }, list) {
  return selectListContent(documentStore.getState(), list);
}

const getCheckedItems = (session, list) => getListContent(session, list).items.filter(({ checked }) => checked);

/** A combined item's new `qty` goes to its ingredient, which planIngredientAdditions compares with the meals. */
function buildItemUpdateEdits(item, newFields) {
  const edit = buildUpdateEdit(listItemDefinition, item, newFields);
  if (!edit || !item.parts) return [edit];
  const [, ingredient] = item.parts;
  const typedItemFields = { ...edit.fields, ...('qty' in edit.fields && { qty: null }) };
  return [
    { ...edit, documentId: ingredient.id },
    { ...edit, fields: typedItemFields },
  ];
}

function buildExistingItemEdits(item, qty) {
  // Another member can have cleared a checked item, and an update of a tombstone is rejected.
  const restoredItems = item.checked ? getItemDocuments(item) : [];
  return [
    ...restoredItems.map((document) => buildRestoreEdit(listItemDefinition, document)),
    ...buildItemUpdateEdits(item, { checked: false, qty: qty ?? item.qty }),
  ];
}

/**
 * Adds each line of `text`. A line that names an item of the list unchecks it instead, and sets its quantity if the
 * line has one. Only the shopping list reads quantities. Returns `{ id, text, qty, item }` for each distinct line,
 * where `item` is the existing item before the change, or null.
 */
export function addListItems(session, { spaceId, listId, text: typedText }) {
  const entries = parseTextLines(typedText, LIMITS.linesPerPaste).map((line) =>
    listId === SHOPPING_LIST_ID ? parseItemLine(line) : { text: line, qty: null },
  );
  const { items } = getListContent(session, { spaceId, listId });
  const firstPosition = getAppendPosition(items);
  const additions = planListAdditions(listId, entries, items);
  enqueueEdits(
    session,
    additions.flatMap(({ id, text, qty, item }, index) => {
      if (item) return buildExistingItemEdits(item, qty);
      const position = firstPosition + index * POSITION_SPACING;
      // If another member has created this id, the merge unchecks that item, and an omitted qty keeps its quantity.
      const fields = { listId, text, position, checked: false, ...(qty && { qty }) };
      return buildCreateEdit(listItemDefinition, { spaceId, id }, fields);
    }),
  );
  recordItemHistory(session, { spaceId, listId }, additions);
  return additions;
}

export function updateListItem(session, item, newFields) {
  enqueueEdits(session, buildItemUpdateEdits(item, newFields));
}

/** Returns `{ itemCount, undoUncheck }`. */
export function uncheckListItems(session, list) {
  const checkedIds = new Set(getCheckedItems(session, list).map(({ id }) => id));
  function setChecked(checked) {
    const items = getListContent(session, list).items.filter(({ id }) => checkedIds.has(id));
    enqueueEdits(
      session,
      items.flatMap((item) => buildItemUpdateEdits(item, { checked })),
    );
  }
  setChecked(false);
  return { itemCount: checkedIds.size, undoUncheck: () => setChecked(true) };
}

/** Moves sortedItems[fromIndex] to toIndex. Returns false if either index is out of range or they are equal. */
export function moveListItem(session, sortedItems, fromIndex, toIndex) {
  const changes = computeMoveChanges(sortedItems, fromIndex, toIndex);
  enqueueEdits(
    session,
    changes.map(({ item, position }) => buildUpdateEdit(listItemDefinition, item, { position })),
  );
  return changes.length > 0;
}

/** Moves an unchecked item by indexOffset rows. Returns its `{ index, itemCount }` among the unchecked items. */
export function shiftListItem(session, item, indexOffset) {
  const sortedItems = getListContent(session, item).items.filter(({ checked }) => !checked);
  const index = sortedItems.findIndex(({ id }) => id === item.id);
  const hasMoved = moveListItem(session, sortedItems, index, index + indexOffset);
  return { index: hasMoved ? index + indexOffset : index, itemCount: sortedItems.length };
}

/** Returns a function that undoes the deletion. */
export function deleteListItem(session, item) {
  return deleteDocuments(session, listItemDefinition, getItemDocuments(item));
}

/**
 * Deletes the items that this device shows as checked, except any that is unchecked when the request arrives.
 * Returns `{ itemCount, undoClear }`.
 */
export function clearCheckedItems(session, list) {
  const items = getCheckedItems(session, list);
  recordItemHistory(session, list, items);
  const documents = items.flatMap(getItemDocuments);
  const undoClear = deleteDocuments(session, listItemDefinition, documents, { expectedFields: { checked: true } });
  return { itemCount: items.length, undoClear };
}
