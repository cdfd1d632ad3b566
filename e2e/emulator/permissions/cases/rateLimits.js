import { defineCase } from '../defineCase.js';

export default defineCase({
  collection: 'rateLimits',
  getCollectionPath: () => 'rateLimits',
  getDocumentId: ({ userId }) => userId,
  getFields: ({ now }) => ({ attempts: [{ id: 'attempt1', attemptedAt: now }], expiresAt: now }),
  getChangedFields: () => ({ attempts: [] }),
});
