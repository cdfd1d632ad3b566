import { listItemDefinition } from '@porchlight/common/collections';
import { getAppendPosition } from '@porchlight/common/lists';
import { createDocument, deleteDocuments, updateDocument } from './documents.js';
import { getView } from './views.js';

export function addListItem(session, { spaceId, listId, text }) {
  const position = getAppendPosition(getView(session, { spaceId, definition: listItemDefinition }).documents);
  return createDocument(session, listItemDefinition, spaceId, { listId, text, position });
}

export function setListItemChecked(session, item, checked) {
  updateDocument(session, listItemDefinition, item, { checked });
}

export function deleteListItem(session, item) {
  return deleteDocuments(session, listItemDefinition, [item]);
}
