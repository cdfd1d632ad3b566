import { defineCase } from '../defineCase.js';

export default defineCase({
  collection: 'inviteCodes',
  getCollectionPath: () => 'inviteCodes',
  getDocumentId: ({ userId }) => userId,
  getFields: ({ spaceId, now }) => ({ spaceId, expiresAt: now }),
  getChangedFields: () => ({ expiresAt: Number.MAX_SAFE_INTEGER }),
});
