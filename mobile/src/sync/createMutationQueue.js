import { getCollectionDefinition } from '@porchlight/common/collections';
import { createQueueStorage } from './createQueueStorage.js';
import { createSerialRunner } from './createSerialRunner.js';
import { createUnsealedRow, sealRow } from './editTimes.js';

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

/**
 * Returns the ids of the deletions that a restore directly follows. Sending one would erase the server's content,
 * and the restore would then replace other members' edits with this device's older copy.
 */
function findUndoneDeletionIds(rows) {
  const ids = [];
  mapRowsByDocument(rows, (row, earlierRows) => {
    const previousRow = earlierRows.at(-1);
    if (row.mutation.operation === 'restore' && previousRow?.mutation.operation === 'delete') ids.push(previousRow.id);
    return row;
  });
  return ids;
}

/**
 * The durable list of pending mutations, and of rejections that the user has not dismissed. A row may be sent once
 * it is sealed: its editedAt is final and stored. Calls onChange(rows) with the mutation rows that changed.
 */
export function createMutationQueue({ storage, freeStorage, onChange }) {
  const queueStorage = createQueueStorage(storage);
  // A write and its retry are one operation, so that the retry cannot overwrite a later state of its rows.
  const runInOrder = createSerialRunner();
  const pendingRowsById = new Map();
  const rejectionRowsById = new Map();
  let nextSequenceNumber = 1;

  const getPendingRows = () => [...pendingRowsById.values()];
  const getIds = (rows) => rows.map(({ id }) => id);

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

  /** Changes only the state in memory, and returns the rejection rows. */
  function convertToRejections(results) {
    const resultsById = new Map(results.map((result) => [result.id, result]));
    const rows = takePendingRows([...resultsById.keys()]);
    const rejectionRows = rows.map(({ id, label, mutation }) => {
      const { errorCode, params } = resultsById.get(id);
      const { spaceId } = mutation;
      return addRejectionRow(id, { errorCode, params, spaceId, label, typedText: getTypedText(mutation) });
    });
    if (rows.length > 0) onChange(rows);
    return rejectionRows;
  }

  async function storeNewRows(rows) {
    try {
      await writeRows(rows);
      return true;
    } catch {
      const rejectionRows = convertToRejections(rows.map(({ id }) => ({ id, errorCode: 'storage-full' })));
      // The rejection is shown from memory even if it cannot be stored either.
      await Promise.allSettled([queueStorage.removeRows(getIds(rows)), queueStorage.writeRows(rejectionRows)]);
      return false;
    }
  }

  async function sealStoredRows(ids, serverTime) {
    const getStoredRows = () => ids.map((id) => pendingRowsById.get(id)).filter(Boolean);
    const rows = mapRowsByDocument(getStoredRows(), (row, earlierRows) => sealRow(row, earlierRows, serverTime)).filter(
      (row) => row !== pendingRowsById.get(row.id),
    );
    const retimedRows = rows.filter(({ id, mutation }) => pendingRowsById.get(id).mutation !== mutation);
    // Without retimedRows the stored edit times are already final, so a device with full storage still drains.
    await (retimedRows.length > 0 ? writeRows(rows) : Promise.allSettled([queueStorage.writeRows(rows)]));
    const undoneIds = findUndoneDeletionIds(getStoredRows());
    await queueStorage.removeRows(undoneIds);
    for (const row of rows.filter(({ id }) => pendingRowsById.has(id))) pendingRowsById.set(row.id, row);
    onChange([...retimedRows, ...takePendingRows(undoneIds)]);
  }

  return {
    getPendingRows,
    getPendingCount: () => pendingRowsById.size,
    isPending: (id) => pendingRowsById.has(id),
    getRejections: () => [...rejectionRowsById.values()].map(({ id, rejection }) => ({ id, ...rejection })),

    async loadRows() {
      const rows = await queueStorage.readRows();
      for (const row of rows) (row.mutation ? pendingRowsById : rejectionRowsById).set(row.id, row);
      nextSequenceNumber = (rows.at(-1)?.sequenceNumber ?? 0) + 1;
      onChange(getPendingRows());
    },

    /** Shows the rows at once. Resolves to true when they are stored, or to false after rejecting them. */
    appendRows(draftRows) {
      const documentIds = new Set(draftRows.map(({ mutation }) => mutation.documentId));
      const earlierRows = getPendingRows().filter(({ mutation }) => documentIds.has(mutation.documentId));
      const rows = mapRowsByDocument([...earlierRows, ...draftRows], (row, previousRows) =>
        row.sequenceNumber ? row : createUnsealedRow({ ...row, sequenceNumber: nextSequenceNumber++ }, previousRows),
      ).slice(earlierRows.length);
      for (const row of rows) pendingRowsById.set(row.id, row);
      const storing = runInOrder(() => storeNewRows(rows));
      onChange(rows);
      return storing;
    },

    /** Seals the rows appended so far. */
    sealRows(serverTime) {
      const ids = [...pendingRowsById.keys()];
      return runInOrder(() => sealStoredRows(ids, serverTime));
    },

    removeRows(ids) {
      const rows = takePendingRows(ids);
      onChange(rows);
      return runInOrder(() => queueStorage.removeRows(getIds(rows)));
    },

    /** `results` are `{ id, errorCode, params? }`. */
    rejectRows(results) {
      const rows = convertToRejections(results);
      return runInOrder(() => writeRows(rows));
    },

    /**
     * Replaces every row of a space with one rejection that holds only the text this user typed. A second call, as
     * after a kill between the two writes, extends that rejection.
     */
    rejectSpace(spaceId, reason) {
      const id = `space-${spaceId}`;
      const previousSummary = rejectionRowsById.get(id)?.rejection;
      const rows = takePendingRows(getIds(getPendingRows().filter(({ mutation }) => mutation.spaceId === spaceId)));
      const rejectionRows = [...rejectionRowsById.values()].filter(({ rejection }) => rejection.spaceId === spaceId);
      for (const row of rejectionRows) rejectionRowsById.delete(row.id);
      const newTexts = [
        ...rejectionRows.map(({ rejection }) => rejection.typedText),
        ...rows.map(({ mutation }) => getTypedText(mutation)),
      ].filter((text) => !previousSummary?.typedText?.includes(text));
      const typedText = [previousSummary?.typedText, ...newTexts].filter(Boolean).join('\n');
      const summaryRow = addRejectionRow(id, { ...reason, ...previousSummary, typedText });
      onChange(rows);
      return runInOrder(async () => {
        await writeRows([summaryRow]);
        await queueStorage.removeRows(getIds([...rows, ...rejectionRows]));
      });
    },

    dismissRejections(ids) {
      const dismissedIds = ids.filter((id) => rejectionRowsById.delete(id));
      onChange([]);
      return runInOrder(() => queueStorage.removeRows(dismissedIds));
    },
  };
}
