import * as v from 'valibot';
import { COLLECTION_DEFINITIONS, getCollectionDefinition } from '../collections/index.js';
import { epochMsSchema, idSchema } from '../schemas/index.js';

const fieldMapSchema = v.record(v.string(), v.unknown());

/** A caller's role is read from spaceId, so the target document must lie in that space. */
function isTargetInScope({ collection, spaceId, documentId }) {
  if (collection === 'spaces') return documentId === spaceId;
  return getCollectionDefinition(collection).isSpaceScoped === (spaceId !== null);
}

export const mutationSchema = v.pipe(
  v.strictObject({
    id: idSchema,
    spaceId: v.nullable(idSchema),
    collection: v.picklist(COLLECTION_DEFINITIONS.map(({ collection }) => collection)),
    documentId: idSchema,
    operation: idSchema,
    fields: fieldMapSchema,
    editedAt: epochMsSchema,
    expectedFields: v.optional(fieldMapSchema),
  }),
  v.check(isTargetInScope),
);

export function isCommand(definition, operation) {
  return Object.keys(definition.commands).includes(operation);
}
