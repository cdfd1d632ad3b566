import { randomUUID } from 'node:crypto';
import { userDefinition } from '@porchlight/common/collections';
import * as v from 'valibot';
import { addSyncFields } from '../firestore/documents.js';

export function createUserDocument(userId, fields) {
  const user = {
    authId: userId,
    spaceId: null,
    statusKey: randomUUID(),
    accountRevocationKey: randomUUID(),
    ...fields,
  };
  return addSyncFields(v.parse(userDefinition.documentSchema, user));
}
