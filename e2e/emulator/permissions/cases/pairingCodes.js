import { defineCase } from '../defineCase.js';

export default defineCase({
  collection: 'pairingCodes',
  getCollectionPath: () => 'pairingCodes',
  getDocumentId: ({ spaceId }) => spaceId,
  getFields: ({ userId, now }) => ({ userId, expiresAt: now }),
  getChangedFields: ({ userIds }) => ({ userId: userIds.owner }),
});
