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

/** Returns the highest edit time that `row` must exceed. earlierRows are pending rows for the same document. */
function getPrecedingEditedAt({ mutation, seenEditedAt }, earlierRows) {
  return earlierRows
    .filter((row) => sharesField(row.mutation, mutation))
    .reduce((editedAt, row) => Math.max(editedAt, row.mutation.editedAt), seenEditedAt);
}

function assignEditedAt(row, earlierRows) {
  const editedAt = Math.max(row.clockTime, getPrecedingEditedAt(row, earlierRows) + 1);
  return { ...row, mutation: { ...row.mutation, editedAt } };
}

/** A sealed row can leave the queue before this one is sealed, so its edit time is recorded in seenEditedAt. */
export function createUnsealedRow(draftRow, earlierRows) {
  const seenEditedAt = getPrecedingEditedAt(
    draftRow,
    earlierRows.filter(({ isSealed }) => isSealed),
  );
  return assignEditedAt({ ...draftRow, seenEditedAt, isSealed: false }, earlierRows);
}

/** Makes the row's editedAt final, with its clock term capped at serverTime. */
export function sealRow(row, earlierRows, serverTime) {
  if (row.isSealed) return row;
  if (row.mutation.editedAt <= serverTime) return { ...row, isSealed: true };
  return assignEditedAt({ ...row, clockTime: Math.min(row.clockTime, serverTime), isSealed: true }, earlierRows);
}
