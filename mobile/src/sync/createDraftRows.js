import { applyMutation, mutationSchema } from '@porchlight/common/mutations';
import * as v from 'valibot';
import { AppError } from '../api/AppError.js';
import { getSeenEditedAt } from './editTimes.js';
import { getMutationSource, getSourceKey } from './sources.js';

/** Converts edits to queue rows. Throws an AppError, before anything is queued, if applyMutation would reject one. */
export function createDraftRows(edits, { userId, cache, viewBuilder, clockTime, createId }) {
  const documentsBySourceKey = new Map();

  return edits.map(({ fields = {}, ...edit }) => {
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
      clockTime,
      seenEditedAt: getSeenEditedAt(cache.getEntry(source).documentsById.get(mutation.documentId), mutation),
    };
  });
}
