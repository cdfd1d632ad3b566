import { eraseQueriedAttachments } from './eraseAttachments.js';

export function purgeAbandonedAttachments(context) {
  const now = context.clock.now();
  const query = context.firestore.collectionGroup('attachments').where('expiresAt', '<=', now);
  return eraseQueriedAttachments(context, query, ({ expiresAt }) => expiresAt !== null && expiresAt <= now);
}
