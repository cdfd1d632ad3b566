import { randomUUID } from 'node:crypto';
import { messageDefinition } from '@porchlight/common/collections';
import { applyMutation } from '@porchlight/common/mutations';

/**
 * Stores each `{ sender, id?, ...fields }` as if the server had received it at its sentAt, which no client can do.
 * Resolves to the ids.
 */
export async function writeBackdatedMessages({ firestore }, spaceId, messages) {
  const batch = firestore.batch();
  const ids = messages.map(({ sender, id = randomUUID(), ...fields }) => {
    const mutation = { spaceId, operation: 'create', fields, editedAt: fields.sentAt };
    const { document, errorCode } = applyMutation(messageDefinition, null, mutation, sender);
    if (errorCode) throw new Error(`Rejected messageId=${id} with errorCode=${errorCode}`);
    const createdAt = new Date(fields.sentAt);
    batch.create(firestore.doc(`spaces/${spaceId}/messages/${id}`), { ...document, createdAt, updatedAt: createdAt });
    return id;
  });
  await batch.commit();
  return ids;
}
