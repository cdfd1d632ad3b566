import { applyMutation, mutationSchema } from '@porchlight/common/mutations';
import * as v from 'valibot';
import { AppError } from '../api/AppError.js';
import { getSeenEditedAt } from './editTimes.js';
import { getMutationSource, getSourceKey } from './sources.js';

const EARLIEST_EDIT_TIME = 1;

/**
 * Converts edits to queue rows. Throws an AppError, before anything is queued, if applyMutation would reject one.
 * An edit with isBaseline only copies initial values into a derived id, so it loses to any edit not yet seen here.
 */
export function createDraftRows(edits, { userId, cache, viewBuilder, clockTime, createId }) {
  const documentsBySourceKey = new Map();

  return edits.map(({ fields = {}, isBaseline = false, ...edit }) => {
    // The JSON round trip drops undefined values, so the mutation in memory equals the stored one.
    const mutation = v.parse(
      mutationSchema,
      JSON.parse(JSON.stringify({ ...edit, fields, id: createId(), editedAt: clockTime })),
    );
    const source = getMutationSource(mutation);
    const { definition } = source;
    const sourceKey = getSourceKey(source);
    if (!documentsBySourceKey.has(sourceKey))
      documentsBySourceKey.set(sourceKey, viewBuilder.getMergedDocuments(source));
    const documentsById = documentsBySourceKey.get(sourceKey);
    const shownDocument = documentsById.get(mutation.documentId) ?? null;

    const trialMutation = { ...mutation, editedAt: Math.max(clockTime, getSeenEditedAt(shownDocument, mutation) + 1) };
    const { status, errorCode, document } = applyMutation(definition, shownDocument, trialMutation, { userId });
    if (status === 'rejected') throw new AppError(errorCode);
    documentsById.set(mutation.documentId, document);

    const knownFields = { ...shownDocument, ...mutation.fields };
    return {
      id: mutation.id,
      mutation,
      orderingKey: `${mutation.spaceId}/${definition.getParentId(knownFields) ?? mutation.documentId}`,
      label: knownFields[definition.textFields[0]]?.toString() ?? null,
      clockTime: isBaseline ? EARLIEST_EDIT_TIME : clockTime,
      seenEditedAt: getSeenEditedAt(cache.getEntry(source).documentsById.get(mutation.documentId), mutation),
    };
  });
}
