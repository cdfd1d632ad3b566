import { safeZoneDefinition } from '@porchlight/common/collections';
import { createDocument, deleteDocuments, updateDocument } from '../documents.js';

export function saveSafeZone(session, { spaceId, zone }, fields) {
  if (zone) updateDocument(session, safeZoneDefinition, zone, fields);
  else createDocument(session, safeZoneDefinition, spaceId, fields);
}

/** Returns a function that undoes the deletion. */
export function deleteSafeZone(session, zone) {
  return deleteDocuments(session, safeZoneDefinition, [zone]);
}
