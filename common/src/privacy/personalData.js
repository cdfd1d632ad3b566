import { COLLECTION_DEFINITIONS, spaceDefinition } from '../collections/index.js';

/** Replaces a purged user's id in shared documents. It has no membership, so the app shows a former member. */
export const DELETED_USER_ID = 'deleted-user';

const SUBJECT_FIELD_NAMES = ['userId', 'childId'];

/** The collections under `spaces/{spaceId}`, sorted by name, which is the order that cursors rely on. */
export const SPACE_CONTENT_DEFINITIONS = COLLECTION_DEFINITIONS.filter(
  (definition) => definition.isSpaceScoped && definition !== spaceDefinition,
).sort((left, right) => (left.collection < right.collection ? -1 : 1));

/** Returns the field that names the person whom a document is about, or undefined for a shared collection. */
export function getSubjectField({ ownerField, documentSchema }) {
  return SUBJECT_FIELD_NAMES.find((name) => name === ownerField || name in documentSchema.entries);
}

/** A document belongs in a user's export if any of these fields holds their id. */
export function getExportFields(definition) {
  const subjectField = getSubjectField(definition);
  if (subjectField) return [subjectField];
  if (definition.ownerField === 'createdBy') return ['createdBy', 'updatedBy'];
  return definition.ownerField ? [definition.ownerField] : [];
}
