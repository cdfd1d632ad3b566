import { getCollectionDefinition } from '@porchlight/common/collections';
import { createQueueStorage } from './createQueueStorage.js';
import { computeEditedAt } from './editTimes.js';

const getDocumentKey = ({ spaceId, collection, documentId }) => `${spaceId}/${collection}/${documentId}`;

/** Returns what the user typed in a mutation, so that a rejection can give it back. */
function getTypedText({ collection, operation, fields }) {
  if (operation === 'restore') return '';
  return getCollectionDefinition(collection)
    .textFields.flatMap((name) => fields[name] ?? [])
    .join('\n');
}

/** Calls `transformRow(row, earlier transformed rows of the same document)` for each row, in order. */
function mapRowsByDocument(rows, transformRow) {
  const rowsByDocumentKey = new Map();
  return rows.map((row) => {
    const documentKey = getDocumentKey(row.mutation);
    if (!rowsByDocumentKey.has(documentKey)) rowsByDocumentKey.set(documentKey, []);
    const transformedRow = transformRow(row, rowsByDocumentKey.get(documentKey));
    rowsByDocumentKey.get(documentKey).push(transformedRow);
    return transformedRow;
  });
}

function assignEditedAt(row, earlierRows) {
  return { ...row, mutation: { ...row.mutation, editedAt: computeEditedAt(row, earlierRows) } };
}

/**
 * The durable list of pending mutations, and of rejections that the user has not dismissed. A row may be sent once
 * it is sealed: its editedAt is final and stored. Calls onChange(rows) with the mutation rows that changed.
 */
export function createMutationQueue({ storage, freeStorage, onChange }) {
  const queueStorage = createQueueStorage(storage);
  const pendingRowsById = new Map();
  const rejectionRowsById = new Map();
  let nextSequenceNumber = 1;

  async function writeRows(rows) {
    try {
      await queueStorage.writeRows(rows);
    } catch {
      await freeStorage();
      await queueStorage.writeRows(rows);
    }
  }

  function takePendingRows(ids) {
    const rows = ids.map((id) => pendingRowsById.get(id)).filter(Boolean);
    for (const { id } of rows) pendingRowsById.delete(id);
    return rows;
  }

  function addRejectionRow(id, rejection) {
    const row = { id, sequenceNumber: nextSequenceNumber++, rejection };
    rejectionRowsById.set(id, row);
    return row;
  }

  /** `results` are `{ id, errorCode, params? }`. */
  async function rejectRows(results) {
    const resultsById = new Map(results.map((result) => [result.id, result]));
    const rows = takePendingRows([...resultsById.keys()]);
    if (rows.length === 0) return;
    const rejectionRows = rows.map(({ id, label, mutation }) => {
      const { errorCode, params } = resultsById.get(id);
      return addRejectionRow(id, {
        errorCode,
        params,
        spaceId: mutation.spaceId,
        label,
        typedText: getTypedText(mutation),
      });
    });
    onChange(rows);
    await writeRows(rejectionRows);
  }

  return {
    getPendingRows: () => [...pendingRowsById.values()],
    isPending: (id) => pendingRowsById.has(id),
    getRejections: () => [...rejectionRowsById.values()].map(({ id, rejection }) => ({ id, ...rejection })),

    async loadRows() {
      const rows = await queueStorage.readRows();
      for (const row of rows) (row.mutation ? pendingRowsById : rejectionRowsById).set(row.id, row);
      nextSequenceNumber = (rows.at(-1)?.sequenceNumber ?? 0) + 1;
      onChange([...pendingRowsById.values()]);
    },

    /** Shows the rows at once. Resolves to true when they are stored, or to false after rejecting them. */
    async appendRows(draftRows) {
      const documentIds = new Set(draftRows.map(({ mutation }) => mutation.documentId));
      const earlierRows = [...pendingRowsById.values()].filter(({ mutation }) => documentIds.has(mutation.documentId));
      const rows = mapRowsByDocument([...earlierRows, ...draftRows], (row, previousRows) =>
        row.sequenceNumber ? row : assignEditedAt({ ...row, sequenceNumber: nextSequenceNumber++ }, previousRows),
      ).slice(earlierRows.length);
      for (const row of rows) pendingRowsById.set(row.id, row);
      const writing = writeRows(rows);
      onChange(rows);
      try {
        await writing;
        return true;
      } catch {
        // The rejection is shown from memory even if it cannot be stored either.
        const ids = rows.map(({ id }) => id);
        await Promise.allSettled([
          queueStorage.removeRows(ids),
          rejectRows(ids.map((id) => ({ id, errorCode: 'storage-full' }))),
        ]);
        return false;
      }
    },

    /** Caps the clock term of every unsealed row at serverTime. */
    async sealRows(serverTime) {
      const sealRow = (row, earlierRows) =>
        row.isSealed
          ? row
          : assignEditedAt({ ...row, clockTime: Math.min(row.clockTime, serverTime), isSealed: true }, earlierRows);
      const rows = mapRowsByDocument([...pendingRowsById.values()], sealRow).filter(
        (row) => row !== pendingRowsById.get(row.id),
      );
      await writeRows(rows);
      const stillPendingRows = rows.filter(({ id }) => pendingRowsById.has(id));
      const retimedRows = stillPendingRows.filter(
        ({ id, mutation }) => pendingRowsById.get(id).mutation.editedAt !== mutation.editedAt,
      );
      for (const row of stillPendingRows) pendingRowsById.set(row.id, row);
      onChange(retimedRows);
    },

    async removeRows(ids) {
      const rows = takePendingRows(ids);
      onChange(rows);
      await queueStorage.removeRows(rows.map(({ id }) => id));
    },

    rejectRows,

    /** Replaces every row of a space with one rejection that holds only the text this user typed. */
    async rejectSpace(spaceId, { id, errorCode, params }) {
      const pendingIds = [...pendingRowsById.values()]
        .filter(({ mutation }) => mutation.spaceId === spaceId)
        .map((row) => row.id);
      const rows = takePendingRows(pendingIds);
      const rejectionRows = [...rejectionRowsById.values()].filter(({ rejection }) => rejection.spaceId === spaceId);
      for (const row of rejectionRows) rejectionRowsById.delete(row.id);
      const typedTexts = [
        ...rejectionRows.map(({ rejection }) => rejection.typedText),
        ...rows.map(({ mutation }) => getTypedText(mutation)),
      ];
      const summaryRow = addRejectionRow(id, { errorCode, params, typedText: typedTexts.filter(Boolean).join('\n') });
      onChange(rows);
      await writeRows([summaryRow]);
      await queueStorage.removeRows([...rows, ...rejectionRows].map((row) => row.id));
    },

    async dismissRejections(ids) {
      const dismissedIds = ids.filter((id) => rejectionRowsById.delete(id));
      onChange([]);
      await queueStorage.removeRows(dismissedIds);
    },
  };
}
