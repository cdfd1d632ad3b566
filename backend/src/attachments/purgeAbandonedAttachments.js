import { defineJob } from '../functions/defineJob.js';
import { eraseQueriedAttachments } from './eraseAttachments.js';

export const purgeAbandonedAttachments = defineJob({ schedule: 'every 6 hours' }, (context) => {
  const now = context.clock.now();
  const query = context.firestore.collectionGroup('attachments').where('expiresAt', '<=', now);
  return eraseQueriedAttachments(context, query, ({ expiresAt }) => expiresAt !== null && expiresAt <= now);
});
