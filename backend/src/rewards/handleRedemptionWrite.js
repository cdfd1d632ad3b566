import { onDocumentWritten } from 'firebase-functions/firestore';
import { defineTrigger } from '../functions/defineTrigger.js';
import { notifyUsers } from '../notifications/notifyUsers.js';

const NOTIFICATION_TYPES = { requested: 'rewardRequested', approved: 'rewardApproved', declined: 'rewardDeclined' };

/** Notifies the owner of a request, and the child of the decision. */
export const handleRedemptionWrite = defineTrigger(
  onDocumentWritten,
  { document: 'spaces/{spaceId}/redemptions/{redemptionId}' },
  async ({ data: { before, after } }, context) => {
    const { spaceId, childId, title, cost, status, updatedBy } = after.data() ?? {};
    if (!status || status === before.data()?.status) return;
    const isRequest = status === 'requested';
    const recipientId = isRequest ? (await context.firestore.doc(`spaces/${spaceId}`).get()).get('ownerId') : childId;
    if (!recipientId || recipientId === updatedBy) return;
    await notifyUsers(context, [recipientId], {
      id: `redemption_${after.id}_${status}`,
      type: NOTIFICATION_TYPES[status],
      moduleId: 'rewards',
      spaceId,
      linkPath: `spaces/${spaceId}/rewards`,
      params: { redemptionId: after.id, title, cost },
      actorId: isRequest ? childId : updatedBy,
    });
  },
);
