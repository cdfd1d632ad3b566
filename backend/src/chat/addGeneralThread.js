import { GENERAL_THREAD_ID } from '@porchlight/common/chat';
import { threadDefinition } from '@porchlight/common/collections';
import * as v from 'valibot';
import { addSyncFields } from '../firestore/documents.js';

/** createdBy is null, so no member can rename or archive this thread. The app shows its name translated. */
export function addGeneralThread({ firestore }, transaction, spaceId) {
  const thread = v.parse(threadDefinition.documentSchema, { spaceId, name: 'General', createdBy: null });
  transaction.create(firestore.doc(`spaces/${spaceId}/threads/${GENERAL_THREAD_ID}`), addSyncFields(thread));
}
