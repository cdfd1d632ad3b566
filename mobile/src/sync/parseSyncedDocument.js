import { parseDocument } from '@porchlight/common/collections';
import * as v from 'valibot';

const timeSchema = v.pipe(v.number(), v.finite());

/** Collections that are never queued carry only some of these fields. */
const syncFieldsSchema = v.object({
  id: v.string(),
  createdAt: v.optional(timeSchema),
  updatedAt: v.optional(timeSchema),
  deletedAt: v.nullish(timeSchema),
  fieldEditedAt: v.optional(v.record(v.string(), timeSchema)),
});

/** parseDocument for a document from a listener or from storage. It also checks the sync fields, tombstones included. */
export function parseSyncedDocument(definition, document) {
  return v.is(syncFieldsSchema, document) ? parseDocument(definition, document) : null;
}
