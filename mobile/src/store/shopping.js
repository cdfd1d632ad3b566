import { listItemDefinition } from '@porchlight/common/collections';
import { LIMITS } from '@porchlight/common/limits';
import {
  comparePositions,
  computeMoveChanges,
  getAppendPosition,
  POSITION_SPACING,
  SHOPPING_LIST_ID,
} from '@porchlight/common/lists';
import { addToItemHistory, parseItemLine, planListAdditions } from '@porchlight/common/shopping';
import { getDeviceValue, setDeviceValue } from './deviceValues.js';
import {
  buildCreateEdit,
  buildRestoreEdit,
  buildUpdateEdit,
  deleteDocuments,
  enqueueEdits,
  updateDocument,
} from './documents.js';
import { parseTextLines } from './textLines.js';
import { getView } from './views.js';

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

export function getListItems(session, { spaceId, listId }) {
  const { documents } = getView(session, { spaceId, definition: listItemDefinition });
  return documents.filter((item) => item.listId === listId);
}

function buildExistingItemEdits(item, qty) {
  return [
    // Another member can have cleared a checked item, and an update of a tombstone is rejected.
    item.checked ? buildRestoreEdit(listItemDefinition, item) : null,
    buildUpdateEdit(listItemDefinition, item, { checked: false, qty: qty ?? item.qty }),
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
  const items = getListItems(session, { spaceId, listId });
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
  updateDocument(session, listItemDefinition, item, newFields);
}

export function setListItemChecked(session, item, checked) {
  updateListItem(session, item, { checked });
}

/** Returns a function that undoes the change. */
export function uncheckListItems(session, list) {
  const checkedItems = getListItems(session, list).filter(({ checked }) => checked);
  const checkedIds = new Set(checkedItems.map(({ id }) => id));
  function setChecked(checked) {
    const items = getListItems(session, list).filter(({ id }) => checkedIds.has(id));
    enqueueEdits(
      session,
      items.map((item) => buildUpdateEdit(listItemDefinition, item, { checked })),
    );
  }
  setChecked(false);
  return () => setChecked(true);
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
  const sortedItems = getListItems(session, item)
    .filter(({ checked }) => !checked)
    .sort(comparePositions);
  const index = sortedItems.findIndex(({ id }) => id === item.id);
  const hasMoved = moveListItem(session, sortedItems, index, index + indexOffset);
  return { index: hasMoved ? index + indexOffset : index, itemCount: sortedItems.length };
}

/** Returns a function that undoes the deletion. */
export function deleteListItem(session, item) {
  return deleteDocuments(session, listItemDefinition, [item]);
}

/**
 * Deletes checkedItems, which the user saw as checked, except any that is unchecked when the request arrives.
 * Returns a function that undoes the deletion.
 */
export function clearCheckedItems(session, list, checkedItems) {
  recordItemHistory(session, list, checkedItems);
  return deleteDocuments(session, listItemDefinition, checkedItems, { expectedFields: { checked: true } });
}
