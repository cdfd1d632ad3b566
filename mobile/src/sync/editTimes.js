import { getCollectionDefinition } from '@porchlight/common/collections';
import { getEditedFieldNames, getFieldEditedAt, isCommand } from '@porchlight/common/mutations';

// editedAt = max(clockTime, 1 + the highest edit time seen on the same fields, pending mutations included).
// A command can change any field of its document.

function isCommandMutation({ collection, operation }) {
  return isCommand(getCollectionDefinition(collection), operation);
}

function sharesField(left, right) {
  if (isCommandMutation(left) || isCommandMutation(right)) return true;
  const rightNames = getEditedFieldNames(right);
  return getEditedFieldNames(left).some((name) => rightNames.includes(name));
}

export function getSeenEditedAt(serverDocument, mutation) {
  const names = isCommandMutation(mutation)
    ? Object.keys(serverDocument?.fieldEditedAt ?? {})
    : getEditedFieldNames(mutation);
  return Math.max(0, ...names.map((name) => getFieldEditedAt(serverDocument, name)));
}

/** earlierRows are the pending rows for the same document. */
export function computeEditedAt({ mutation, clockTime, seenEditedAt }, earlierRows) {
  return earlierRows
    .filter((row) => sharesField(row.mutation, mutation))
    .reduce((editedAt, row) => Math.max(editedAt, row.mutation.editedAt + 1), Math.max(clockTime, seenEditedAt + 1));
}
