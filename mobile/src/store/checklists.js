import { checklistDefinition, listItemDefinition } from '@porchlight/common/collections';
import { deleteDocuments } from './documents.js';
import { getListItems } from './shopping.js';

/** Returns a Map from each listId to `{ checkedCount, itemCount }`. */
export function countItemsByList(items) {
  const countsByListId = new Map();
  for (const { listId, checked } of items) {
    const { checkedCount = 0, itemCount = 0 } = countsByListId.get(listId) ?? {};
    countsByListId.set(listId, { checkedCount: checkedCount + Number(checked), itemCount: itemCount + 1 });
  }
  return countsByListId;
}

/** Deletes the checklist and its items. Returns a function that undoes both. */
export function deleteChecklist(session, checklist) {
  const items = getListItems(session, { spaceId: checklist.spaceId, listId: checklist.id });
  const restoreItems = deleteDocuments(session, listItemDefinition, items);
  const restoreChecklist = deleteDocuments(session, checklistDefinition, [checklist]);
  return () => Promise.all([restoreChecklist(), restoreItems()]);
}
