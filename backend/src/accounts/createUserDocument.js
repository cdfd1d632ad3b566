import { userDefinition } from '@porchlight/common/collections';
import * as v from 'valibot';
import { addSyncFields } from '../firestore/documents.js';

export function createUserDocument(userId, fields) {
  return addSyncFields(v.parse(userDefinition.documentSchema, { authId: userId, spaceId: null, ...fields }));
}
